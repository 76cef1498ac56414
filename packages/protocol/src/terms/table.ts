import type { LanguageCode } from '../languages.ts';
import { languagesByScript } from '../writing/scripts.ts';
import { hasTwoHeadings, isHeader, isLanguage, meaningAlone, meaningOf, type Role } from './headings.ts';
import { readRows, type Row } from './rows.ts';

export interface Column {
  heading: string;
  cells: string[];
  /** Undefined where it can't be known, and someone has to say. */
  role?: Role;
}

export type Table = ReturnType<typeof readTable>;
type Languages = readonly LanguageCode[];
const only = (languages: Languages) => (languages.length === 1 ? languages[0] : undefined);
const isSame = (a = '', b = '') => a.normalize('NFKC') === b.normalize('NFKC');

/** The language of a cell's label, or else those of its script that the rest of its row has left free. */
function readCell(cell: string, others: string[], languages: Languages): { text: string; fits: Languages } {
  const [, label = '', text = ''] = /^([^:：]{1,24})[:：] ?(.+)$/.exec(cell) ?? [];
  const labelled = meaningAlone(label, languages);
  if (isLanguage(labelled)) return { text, fits: [labelled] };
  const taken = others.map((other) => only(readCell(other, [], languages).fits));
  return { text: cell, fits: languagesByScript(cell, languages).filter((code) => !taken.includes(code)) };
}

/** Tells the language of a column with no heading. One that holds several becomes a column for each. */
function byLanguage(column: Column, terms: Column, all: Column[], languages: Languages, isTyped: boolean): Column[] {
  const others = all.filter((other) => other !== column && other.role !== 'ignore');
  const beside = (row: number) => others.map(({ cells }) => cells[row] ?? '');
  const cells = column.cells.map((cell, row) => readCell(cell, beside(row), languages));
  const telling = cells.filter(({ text }, row) => text && !isSame(column.cells[row], terms.cells[row]));
  // A sheet's column is in one language, so a cell with kana settles those with only kanji, and those like `KPI`.
  const voters = telling.filter(({ text, fits }) => fits.length > 0 || /[^ -~]/.test(text));
  const shared = languages.filter((code) => voters[0] && voters.every(({ fits }) => fits.includes(code)));
  const common = isTyped ? undefined : only(shared);
  if (common) return [{ ...column, role: common, cells: cells.map(({ text }) => text) }];
  return [...new Set(telling.map(({ fits }) => only(fits)))].map((role) => {
    return { ...column, role, cells: cells.map((c) => (only(c.fits) === role && telling.includes(c) ? c.text : '')) };
  });
}

const filled = (row?: Row) => row?.cells.filter(Boolean) ?? [];

/** Where a header would be: on the first row, unless one stands below titles, which are narrower than it. */
function headerPlace(rows: string[][], heads: (cells: string[]) => boolean): number {
  const place = rows.findIndex((cells) => cells.length > 1 && heads(cells));
  const width = rows[place]?.length ?? 0;
  return place > 0 && rows.slice(0, place).every(({ length }) => length < width) ? place : 0;
}

/** Lays out typed or pasted text, with a role for each column that leaves no doubt. `header` overrules that guess. */
export function readTable(text: string, languages: Languages, header?: boolean) {
  const { rows: read, isTyped } = readRows(text, languages);
  const all = read.filter(({ cells }) => cells.some(Boolean));
  // `name = es: nombre` is a term.
  const heads = (cells: string[]) => (isTyped && cells.length > 1 ? hasTwoHeadings(cells) : isHeader(cells, languages));
  const first = headerPlace(all.map(filled), heads);
  const hasHeader = header ?? heads(filled(all[first]));
  const headings = hasHeader ? (all[first]?.cells ?? []) : [];
  const rows = hasHeader ? all.slice(first + 1).filter(({ cells }) => cells.join() !== headings.join()) : all;

  const length = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const found = Array.from({ length }, (_, i): Column => {
    const [heading = '', meaning] = [headings[i], meaningOf(headings[i] ?? '', languages)];
    const cells = rows.map((row) => row.cells[i] ?? '');
    return { heading, cells, role: meaning === 'translation' ? undefined : meaning };
  }).filter(({ cells }) => cells.some(Boolean));

  if (!isTyped && found[1] && found[0]?.cells.every((cell) => /^\d*$/.test(cell)))
    found[0].role = found[0].role === 'id' ? 'ignore' : (found[0].role ?? 'ignore');
  const terms = found.find(({ role }) => role === 'term') ?? found.find(({ role }) => role !== 'ignore');
  if (terms) terms.role = 'term';
  const isOpen = ({ role, heading }: Column) => !role && (!heading || meaningOf(heading));
  const columns = found.flatMap((c) => (terms && isOpen(c) ? byLanguage(c, terms, found, languages, isTyped) : c));
  return { hasHeader, titles: hasHeader ? all.slice(0, first) : [], rows, columns };
}
