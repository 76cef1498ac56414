export interface Language {
  englishName: string;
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

/** Every caption language, by its BCP-47 code. Adding a language is adding a row. */
const ROWS = {
  en: { englishName: 'English', nativeName: 'English', script: LATIN, spaced: true },
  ja: { englishName: 'Japanese', nativeName: '日本語', script: /[\u3040-\u30ff\u3400-\u9fff]/, spaced: false },
  zh: { englishName: 'Chinese', nativeName: '中文', script: /[\u3400-\u9fff]/, spaced: false },
  ko: { englishName: 'Korean', nativeName: '한국어', script: /[\uac00-\ud7af]/, spaced: true },
  es: { englishName: 'Spanish', nativeName: 'Español', script: LATIN, spaced: true },
  fr: { englishName: 'French', nativeName: 'Français', script: LATIN, spaced: true },
  de: { englishName: 'German', nativeName: 'Deutsch', script: LATIN, spaced: true },
  pt: { englishName: 'Portuguese', nativeName: 'Português', script: LATIN, spaced: true },
  it: { englishName: 'Italian', nativeName: 'Italiano', script: LATIN, spaced: true },
  ru: { englishName: 'Russian', nativeName: 'Русский', script: /[\u0400-\u04ff]/, spaced: true },
  id: { englishName: 'Indonesian', nativeName: 'Bahasa Indonesia', script: LATIN, spaced: true },
  vi: { englishName: 'Vietnamese', nativeName: 'Tiếng Việt', script: LATIN, spaced: true },
  th: { englishName: 'Thai', nativeName: 'ไทย', script: /[\u0e01-\u0e4e]/, spaced: false },
  tr: { englishName: 'Turkish', nativeName: 'Türkçe', script: LATIN, spaced: true },
  ar: {
    englishName: 'Arabic',
    nativeName: 'العربية',
    script: /[\u0621-\u06d3]/,
    spaced: true,
    rightToLeft: true,
    heardPoorly: true,
  },
  hi: { englishName: 'Hindi', nativeName: 'हिन्दी', script: /[\u0900-\u0963]/, spaced: true, heardPoorly: true },
  nl: { englishName: 'Dutch', nativeName: 'Nederlands', script: LATIN, spaced: true },
  pl: { englishName: 'Polish', nativeName: 'Polski', script: LATIN, spaced: true },
  sv: { englishName: 'Swedish', nativeName: 'Svenska', script: LATIN, spaced: true },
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
