/** Why a list can't be taken as it is. `line` counts from 1, and `value` is the cell at fault. */
export interface TermsProblem {
  /**
   * - `ambiguous_language`: the script doesn't tell which language `value` is in. A header row or a label
   *   (`ja: 田中`) settles it; a separator that belongs to the term needs quotes (`"Acme, Inc."`).
   * - `unknown_column`: the header's cell `value` names no language.
   * - `conflict`: the term `value` has two translations into one language.
   * - `too_long`: over `LENGTHS.term`.
   * - `too_many`: over `MAX_TERMS`.
   * - `bad_quotes`: a quote is left open, or text follows a closing one.
   */
  reason: 'ambiguous_language' | 'unknown_column' | 'conflict' | 'too_long' | 'too_many' | 'bad_quotes';
  line: number;
  value: string;
}

/** Carries a problem out to `parseTerms`, which returns it. */
export class Unreadable extends Error {
  constructor(readonly problem: TermsProblem) {
    super(problem.reason);
  }
}

export function refuse(reason: TermsProblem['reason'], line: number, value: string): never {
  throw new Unreadable({ reason, line, value });
}
