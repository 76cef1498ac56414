import Papa from 'papaparse';
import { singleLine } from '../text.ts';
import { isHeader } from './header.ts';
import { refuse } from './problem.ts';

export interface Row {
  line: number;
  cells: string[];
}

/** Each delimiter with its full-width kin. Of two that stand on as many lines, the earlier wins. */
const DELIMITERS = { '\t': /\t/, '=': /[=＝]/, ';': /[;；]/, ',': /[,，、]/ };
type Delimiter = keyof typeof DELIMITERS;

const HEADER_WITHIN_ROWS = 10;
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

/** A spreadsheet's header shows its delimiter beyond doubt. */
function delimiterOfHeader(text: string): Delimiter | undefined {
  return (['\t', ';', ','] as const).find((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_WITHIN_ROWS }).data.some(isHeader),
  );
}

/** Makes every form of the delimiter, outside quotes, the plain one with no space around it. */
function unify(line: string, delimiter: Delimiter, isSheet: boolean): string {
  // A spreadsheet writes its own delimiter on every row, and leaves a full-width one in a cell unquoted.
  const form = isSheet && line.includes(delimiter) ? delimiter : DELIMITERS[delimiter].source;
  const separators = new RegExp(`${QUOTED.source}| ?${form} ?`, 'g');
  return line.replace(separators, (found) => (found.startsWith('"') ? found : delimiter));
}

/** The rows that hold anything, and whether they were typed as `term = translation`. */
export function readRows(input: string): { rows: Row[]; typed: boolean } {
  const plain = input
    .replace(/^\ufeff+/, '')
    .replace(/\r\n?/g, '\n')
    // Excel's note of its delimiter.
    .replace(/^"?sep=[,;\t]"?$/m, '')
    // The fence around a list that was copied from a chat.
    .replace(/^```\w*$/gm, '')
    .replace(/[^\S\t\n]+/g, ' ')
    .replace(/^ | $/gm, '');
  const ofHeader = delimiterOfHeader(plain);
  const delimiter = ofHeader ?? delimiterOf(plain);
  const text = plain.replace(/[^\n]+/g, (line) => unify(line, delimiter, ofHeader !== undefined));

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
