import { holdsPair, type Pair } from '@mvm/captions';
import type { LanguageCode } from '@mvm/protocol';

/** Those of `pairs` that lie between `languages`: each once, and in the languages' order. */
export const pairsWithin = (languages: readonly LanguageCode[], pairs: readonly Pair[]): Pair[] =>
  languages.flatMap((to) => languages.map((from) => ({ from, to }))).filter((pair) => holdsPair(pairs, pair));
