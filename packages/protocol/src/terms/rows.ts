import Papa from 'papaparse';
import { singleLine } from '../text.ts';
import { refuse } from './problem.ts';

export interface Row {
  line: number;
  cells: string[];
}

/** Each delimiter with its full-width kin. Of two that stand on as many lines, the earlier wins. */
const DELIMITERS = { '\t': /\t/, '=': /[=＝]/, ';': /[;；]/, ',': /[,，、]/ };
type Delimiter = keyof typeof DELIMITERS;

const QUOTED = /"[^"\n]*"/g;

export const needsQuotes = (cell: string): boolean =>
  cell.includes('"') || Object.values(DELIMITERS).some((pattern) => pattern.test(cell));

/** Papa Parse's own guess needs rows of one length, which typed lists don't have. */
function delimiterOf(text: string): Delimiter {
  const lines = text.replace(QUOTED, '""').split('\n');
  if (lines.some((line) => /\S *\t *\S/.test(line))) return '\t';
  if (lines.some((line) => / = /.test(line))) return '=';
  const uses = (delimiter: Delimiter) => lines.filter((line) => DELIMITERS[delimiter].test(line)).length;
  return (['=', ';', ','] as const).reduce((best, next) => (uses(next) > uses(best) ? next : best));
}

/** The rows that hold anything, and whether they were typed as `term = translation`. */
export function readRows(input: string): { rows: Row[]; typed: boolean } {
  const plain = input
    .replace(/^\ufeff+/, '')
    .replace(/\r\n?/g, '\n')
    // Excel's note of its delimiter.
    .replace(/^"?sep=."?$/im, '')
    .replace(/[^\S\t\n]+/g, ' ')
    .replace(/^ | $/gm, '');
  const delimiter = delimiterOf(plain);
  const separators = new RegExp(`${QUOTED.source}| ?${DELIMITERS[delimiter].source} ?`, 'g');
  const text = plain.replace(separators, (found) => (found.startsWith('"') ? found : delimiter));

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const rows: Row[] = [];
  let line = 1;
  for (const [index, raw] of data.entries()) {
    if (errors[0]?.row === index) refuse('bad_quotes', line, plain.split('\n')[line - 1] ?? '');
    const cells = raw.map(singleLine);
    if (cells.some(Boolean)) rows.push({ line, cells });
    line += raw.join('').split('\n').length;
  }
  return { rows, typed: delimiter === '=' };
}
