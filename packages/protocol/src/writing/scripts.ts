import { type LanguageCode, LANGUAGES } from '../languages.ts';

export const isInLatinLetters = (language: LanguageCode): boolean => LANGUAGES[language].script.test('a');

/**
 * Those of `languages` whose script fits a name or term best. Several fit `Tokyo` or `東京`, and none fits `2027`.
 * Latin letters turn up in the writing of every language, so they count only where there are no others.
 */
export function languagesByScript(text: string, languages: readonly LanguageCode[]): LanguageCode[] {
  const letters = Array.from(text.normalize('NFKC').match(/\p{L}/gu) ?? []);
  const others = letters.filter((letter) => !LANGUAGES.en.script.test(letter));
  const telling = others.length > 0 ? others : letters;
  const fits = languages.map((code) => telling.filter((letter) => LANGUAGES[code].script.test(letter)).length);
  const best = Math.max(1, ...fits);
  return languages.filter((_, i) => fits[i] === best);
}
