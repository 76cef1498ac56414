import { languageOfTag, LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { matchesName } from '@/features/call/name-search';
import { languageName } from './language-name';

/**
 * The languages whose own name, English name or name in the reader's language holds what was typed, or is in it, as in
 * "русский язык". A tag such as `pt-BR` comes first, then the names that begin so.
 */
export function findLanguages(typed: string, among: readonly LanguageCode[], reader: string): LanguageCode[] {
  const isFound = matchesName(typed);
  function rank(code: LanguageCode): number {
    const names = [LANGUAGES[code].nativeName, languageName(code, reader), languageName(code, 'en')];
    const known = names.filter((name) => name !== undefined);
    if (languageOfTag(typed) === code) return 3;
    if (known.some((name) => isFound(name.slice(0, typed.trim().length)))) return 2;
    return known.some((name) => isFound(name) || matchesName(name)(typed)) ? 1 : 0;
  }
  return among
    .map((code) => ({ code, rank: rank(code) }))
    .filter((found) => found.rank > 0)
    .sort((a, b) => b.rank - a.rank)
    .map(({ code }) => code);
}
