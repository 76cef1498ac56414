import { LENGTHS, MAX_TERMS } from '../limits.ts';
import type { Term } from '../records.ts';
import { fitsLength } from '../text.ts';
import { isLanguage } from './headings.ts';
import type { Table } from './table.ts';

/** Why a table can't be taken as it is. `line` counts from 1, and `value` is the cell at fault. */
export interface TermsProblem {
  /** `unknown`: its column has no role yet. `conflict`: a term has two translations into one language. */
  reason: 'unknown' | 'conflict' | 'too_long' | 'over_limit' | 'bad_quotes';
  line: number;
  value: string;
}

/** A row's translations belong to its first term. A row with no term is listed under its first translation. */
export function termsOf({ rows, columns }: Table): { ok: true; terms: Term[] } | ({ ok: false } & TermsProblem) {
  const terms = new Map<string, Term>();
  const used = columns.filter(({ role }) => role !== 'ignore');
  for (const [row, { line, cells: raw, badQuotes }] of rows.entries()) {
    const refuse = (reason: TermsProblem['reason'], value: string) => ({ ok: false, reason, line, value }) as const;
    if (badQuotes) return refuse('bad_quotes', raw.join(' '));
    const cells = used.flatMap(({ role, cells }) => (cells[row] ? { role, text: cells[row] } : []));
    const main = cells.find(({ role }) => role === 'term') ?? cells[0];
    for (const cell of cells) {
      const { role, text } = cell;
      if (!role) return refuse('unknown', text);
      if (!fitsLength(text, LENGTHS.term)) return refuse('too_long', text);
      const name = role === 'term' ? text : (main?.text ?? text);
      const term = terms.get(name) ?? { text: name, translations: {} };
      if (terms.set(name, term).size > MAX_TERMS) return refuse('over_limit', name);
      if (cell !== main && isLanguage(role) && (term.translations[role] ??= text) !== text)
        return refuse('conflict', name);
    }
  }
  return { ok: true, terms: [...terms.values()] };
}
