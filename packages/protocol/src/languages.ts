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

const LANGUAGE_TAG = /^[a-z]{2}([-_]([a-z]{2}|han[st]|\d{3}))*$/;

/** The language that a person means by `ja`, `zh-TW`, `JAPANESE`, `日本語`, `简体中文` or `Chinese (Simplified)`. */
export function languageNamed(name: string): LanguageCode | undefined {
  const plain = name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|simplified|traditional|[简簡繁][体體]/g, '')
    .trim();
  if (LANGUAGE_TAG.test(plain)) return languageOfTag(plain);
  return LANGUAGE_CODES.find((code) =>
    [LANGUAGES[code].englishName, LANGUAGES[code].nativeName].some((known) => known.toLowerCase() === plain),
  );
}

/** The last code point of the Latin letters, which turn up in the writing of every language. */
const LAST_LATIN = '\u024f';

/** Those of `languages` whose script fits the text best. Several fit `Tokyo` or `東京`, and none fits `2027`. */
export function languagesByScript(text: string, languages: readonly LanguageCode[]): LanguageCode[] {
  const letters = Array.from(text.normalize('NFKC').match(/\p{L}/gu) ?? []);
  const telling = letters.some((letter) => letter > LAST_LATIN) ? letters.filter((l) => l > LAST_LATIN) : letters;
  const fits = languages.map((code) => telling.filter((letter) => LANGUAGES[code].script.test(letter)).length);
  const best = Math.max(1, ...fits);
  return languages.filter((_, i) => fits[i] === best);
}
