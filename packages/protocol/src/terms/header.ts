import { type LanguageCode, languageNamed } from '../languages.ts';
import { refuse } from './problem.ts';
import type { Row } from './rows.ts';

/** What a column holds: one language, the terms themselves, or translations whose script must tell their language. */
export type Column = LanguageCode | 'term' | 'translation';

const TERM = /^(terms?|names?|words?|source|用語|名前|术语|術語|名称|名稱|용어|términos?|termes?|begriffe?)$/i;
const TRANSLATION = /^(translations?|target|訳語?|翻訳|翻译|翻譯|번역|traducción|traduction|übersetzung)$/i;
/** Columns that glossaries have for their keepers' own use. */
const ASIDE =
  /^(#|no\.?|id|notes?|remarks?|comments?|description|備考|メモ|备注|備註|비고|notas?|remarques?|anmerkung(en)?)$/i;

function columnNamed(cell: string): Column | undefined {
  const name = cell.normalize('NFKC');
  if (TERM.test(name)) return 'term';
  return TRANSLATION.test(name) ? 'translation' : languageNamed(name);
}

/** `Japanese = 日本語` names one language twice, and is a term. */
export const isHeader = (cells: string[]): boolean => new Set(cells.map(columnNamed).filter(Boolean)).size > 1;

/** Finds the header, if the first row of several cells is one. What stands above it is a title. */
export function splitHeader(rows: Row[]): { columns?: (Column | undefined)[]; body: Row[] } {
  const index = rows.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const header = rows[index];
  if (!header || !isHeader(header.cells)) return { body: rows };

  const columns = header.cells.map(columnNamed);
  const unknown = header.cells.find((cell, i) => cell && !columns[i] && !ASIDE.test(cell));
  if (unknown) refuse('unknown_column', header.line, unknown);
  const isRepeat = ({ cells }: Row) => cells.join() === header.cells.join();
  const withoutAsides = ({ line, cells }: Row) => ({
    line,
    cells: cells.map((cell, i) => (ASIDE.test(header.cells[i] ?? '') ? '' : cell)),
  });
  const body = rows.slice(index + 1).filter((row) => !isRepeat(row));
  return { columns, body: body.map(withoutAsides).filter(({ cells }) => cells.some(Boolean)) };
}
