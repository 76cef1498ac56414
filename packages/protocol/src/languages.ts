export interface Language {
  nativeName: string;
  /** Matches a letter that only this language's writing, or its close kin's, would hold. */
  script: RegExp;
  /** Whether spaces stand between words. */
  spaced: boolean;
  rightToLeft?: true;
  /** Whisper small gets over 30% of it wrong, as docs/languages.md shows. */
  heardPoorly?: true;
}

const LATIN = /[A-Za-z\u00c0-\u024f\u1e00-\u1eff]/;

/** Every caption language, by its BCP-47 code. The first page loads this, so the server keeps its own rules. */
const ROWS = {
  en: { nativeName: 'English', script: LATIN, spaced: true },
  ja: { nativeName: '日本語', script: /[\u3040-\u30ff\u3400-\u9fff]/, spaced: false },
  zh: { nativeName: '中文', script: /[\u3400-\u9fff]/, spaced: false },
  ko: { nativeName: '한국어', script: /[\uac00-\ud7af]/, spaced: true },
  es: { nativeName: 'Español', script: LATIN, spaced: true },
  fr: { nativeName: 'Français', script: LATIN, spaced: true },
  de: { nativeName: 'Deutsch', script: LATIN, spaced: true },
  pt: { nativeName: 'Português', script: LATIN, spaced: true },
  it: { nativeName: 'Italiano', script: LATIN, spaced: true },
  ru: { nativeName: 'Русский', script: /[\u0400-\u04ff]/, spaced: true },
  id: { nativeName: 'Bahasa Indonesia', script: LATIN, spaced: true },
  vi: { nativeName: 'Tiếng Việt', script: LATIN, spaced: true, heardPoorly: true },
  th: { nativeName: 'ไทย', script: /[\u0e01-\u0e4e]/, spaced: false },
  tr: { nativeName: 'Türkçe', script: LATIN, spaced: true, heardPoorly: true },
  ar: { nativeName: 'العربية', script: /[\u0621-\u06d3]/, spaced: true, rightToLeft: true, heardPoorly: true },
  hi: { nativeName: 'हिन्दी', script: /[\u0900-\u0963]/, spaced: true, heardPoorly: true },
  nl: { nativeName: 'Nederlands', script: LATIN, spaced: true },
  pl: { nativeName: 'Polski', script: LATIN, spaced: true },
  sv: { nativeName: 'Svenska', script: LATIN, spaced: true },
} as const satisfies Record<string, Language>;

export type LanguageCode = keyof typeof ROWS;
export const LANGUAGES: Record<LanguageCode, Language> = ROWS;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as [LanguageCode, ...LanguageCode[]];

/** BCP-47's "undetermined": the language of a line marked "?". */
export const UNDETERMINED = 'und';

/** The supported language that a tag such as `ja-JP`, `zh_TW` or `ＥＮ` names. */
export function languageOfTag(tag: string): LanguageCode | undefined {
  const [primary] = tag.normalize('NFKC').trim().toLowerCase().split(/[-_]/);
  return LANGUAGE_CODES.find((code) => code === primary);
}

/** What stands between two sentences. Thai has no spaces between its words, but has one there. */
export const sentenceGap = (language: LanguageCode): string => (language === 'ja' || language === 'zh' ? '' : ' ');
