export interface Language {
  englishName: string;
  nativeName: string;
  /** Matches a letter that only this language's writing, or its close kin's, would hold. */
  script: RegExp;
  /** Whether spaces stand between words. */
  spaced: boolean;
}

const LATIN = /[A-Za-z\u00c0-\u024f]/;

/** Every caption language, by its BCP-47 code. Adding a language is adding a row. */
export const LANGUAGES = {
  en: { englishName: 'English', nativeName: 'English', script: LATIN, spaced: true },
  ja: { englishName: 'Japanese', nativeName: '日本語', script: /[\u3040-\u30ff\u3400-\u9fff]/, spaced: false },
  zh: { englishName: 'Chinese', nativeName: '中文', script: /[\u3400-\u9fff]/, spaced: false },
  ko: { englishName: 'Korean', nativeName: '한국어', script: /[\uac00-\ud7af]/, spaced: true },
  es: { englishName: 'Spanish', nativeName: 'Español', script: LATIN, spaced: true },
  fr: { englishName: 'French', nativeName: 'Français', script: LATIN, spaced: true },
  de: { englishName: 'German', nativeName: 'Deutsch', script: LATIN, spaced: true },
} as const satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as [LanguageCode, ...LanguageCode[]];

/** BCP-47's "undetermined": the language of a line marked "?". */
export const UNDETERMINED = 'und';

/** The supported language that a tag such as `ja-JP`, `zh_TW` or `ＥＮ` names. */
export function languageOfTag(tag: string): LanguageCode | undefined {
  const [primary] = tag.normalize('NFKC').trim().toLowerCase().split(/[-_]/);
  return LANGUAGE_CODES.find((code) => code === primary);
}
