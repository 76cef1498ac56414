import type { Term } from '../records.ts';
import { folded } from '../writing/fold.ts';

/** Terms are found in any case or width. */
const keyOf = ({ text }: Term) => folded(text).trim();

/** Puts the new terms first. One that is listed already stays as it is. */
export function addTerms(listed: readonly Term[], pasted: readonly Term[]) {
  const known = new Set(listed.map(keyOf));
  const added = pasted.filter((term) => !known.has(keyOf(term)));
  return { terms: [...added, ...listed], added, skipped: pasted.filter((term) => known.has(keyOf(term))) };
}
