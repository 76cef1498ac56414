import { type LanguageCode, languageNamed, languagesByScript } from '../languages.ts';
import { LENGTHS, MAX_TERMS } from '../limits.ts';
import type { Term } from '../records.ts';
import { fitsLength } from '../text.ts';
import { type Column, splitHeader } from './header.ts';
import { refuse, type TermsProblem, Unreadable } from './problem.ts';
import { readRows, type Row } from './rows.ts';

export type ParsedTerms = { ok: true; terms: Term[] } | ({ ok: false } & TermsProblem);

/** A cell, with the languages that it could be in. */
interface Wording {
  text: string;
  candidates: readonly LanguageCode[];
  /** A header or a label has named its language. */
  stated: boolean;
}

const LABELLED = /^([^:：]{1,24})[:：] ?(.+)$/;

function wordingOf(cell: string, column: Column | undefined, languages: readonly LanguageCode[]): Wording {
  if (column && column !== 'term' && column !== 'translation')
    return { text: cell, candidates: [column], stated: true };
  const [, label = '', text = ''] = LABELLED.exec(cell) ?? [];
  const labelled = languageNamed(label);
  if (labelled) return { text, candidates: [labelled], stated: true };
  return { text: cell, candidates: languagesByScript(cell, languages), stated: false };
}

/** A spreadsheet's column is in one language, so a cell with kana settles its neighbours that have only kanji. */
function languagesOfColumn(rows: Row[], index: number, languages: readonly LanguageCode[]): readonly LanguageCode[] {
  const fits = rows.flatMap(({ cells }) => (cells[index] ? [languagesByScript(cells[index], languages)] : []));
  const common = languages.filter((language) => fits.every((candidates) => candidates.includes(language)));
  return common.length > 0 ? common : languages;
}

/** Gives each translation its language, the surest first, since a language that is taken is open to no other cell. */
function addTranslations(term: Term, wordings: Wording[], termLanguages: readonly LanguageCode[], line: number): void {
  const taken = new Set(termLanguages.length === 1 ? termLanguages : []);
  const sureness = ({ stated, candidates }: Wording) => (stated ? 0 : candidates.length);
  for (const { text, candidates, stated } of [...wordings].sort((a, b) => sureness(a) - sureness(b))) {
    const [language, ...others] = stated ? candidates : candidates.filter((candidate) => !taken.has(candidate));
    if (!language || others.length > 0) refuse('ambiguous_language', line, text);
    if ((term.translations[language] ?? text) !== text) refuse('conflict', line, term.text);
    term.translations[language] = text;
    taken.add(language);
  }
}

function readTerms(input: string, languages: readonly LanguageCode[]): Term[] {
  const { rows, typed } = readRows(input);
  const { columns = [], body } = splitHeader(rows);
  const columnLanguages: (readonly LanguageCode[] | undefined)[] = [];
  const languagesAt = (index: number) =>
    typed ? languages : (columnLanguages[index] ??= languagesOfColumn(body, index, languages));

  const terms = new Map<string, Term>();
  for (const { line, cells } of body) {
    const termIndex = cells[columns.indexOf('term')] ? columns.indexOf('term') : cells.findIndex(Boolean);
    const text = cells[termIndex] ?? '';
    const wordings = cells.flatMap((cell, i) =>
      cell && i !== termIndex ? [wordingOf(cell, columns[i], languagesAt(i))] : [],
    );
    for (const value of [text, ...wordings.map((wording) => wording.text)]) {
      if (!fitsLength(value, LENGTHS.term)) refuse('too_long', line, value);
    }
    const term = terms.get(text) ?? { text, translations: {} };
    addTranslations(term, wordings, wordingOf(text, columns[termIndex], languagesAt(termIndex)).candidates, line);
    if (terms.set(text, term).size > MAX_TERMS) refuse('too_many', line, text);
  }
  return [...terms.values()];
}

/**
 * Reads names and terms as a host types them (`term = translation`, one on a line) or takes them from a spreadsheet.
 * A translation's language comes from a header row, from a label (`ja: 田中`), or from its script if that leaves no doubt.
 */
export function parseTerms(text: string, languages: readonly LanguageCode[]): ParsedTerms {
  try {
    return { ok: true, terms: readTerms(text, languages) };
  } catch (error) {
    if (error instanceof Unreadable) return { ok: false, ...error.problem };
    throw error;
  }
}
