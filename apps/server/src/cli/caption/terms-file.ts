import { readFile } from 'node:fs/promises';
import { messageOf, Problem } from '@mvm/captions';
import { type LanguageCode, LENGTHS, MAX_TERMS, type Term } from '@mvm/protocol';
import { readTable, termsOf, type TermsProblem } from '@mvm/protocol/terms';

const EXPLANATIONS: Record<TermsProblem['reason'], string> = {
  unknown:
    'could be in more than one language, or in none of these. Add a header row such as "en,ja,zh", label it as in "ja: 田中", or put a term that holds a separator in quotes',
  conflict: 'has two translations into one language. Keep one',
  too_long: `is longer than ${LENGTHS.term.max} characters. Shorten it`,
  over_limit: `is one more than the ${MAX_TERMS} terms allowed. Shorten the list`,
  bad_quotes: 'has a quote that is not closed at the end of its cell. Close it',
};
const TITLE = 'stands above the header row, and is left out';
const unknownHeading = (heading: string) =>
  `is under the heading "${heading}", which names no language. Rename that column, as to "ja" or "Notes", or remove it`;

/** By their first byte, the marks of Excel's "Unicode text". */
const UTF_16: Partial<Record<number, string>> = { 0xff: 'utf-16le', 0xfe: 'utf-16be' };

export async function readTermsFile(path: string, languages: LanguageCode[]): Promise<Term[]> {
  let text: string;
  try {
    const bytes = await readFile(path);
    text = new TextDecoder(UTF_16[bytes[0] ?? 0], { fatal: true }).decode(bytes);
    if (text.includes('\0')) throw new Error('it is not text');
  } catch (error) {
    throw new Problem(`Can't read ${path} (${messageOf(error)}). Give --terms a text or CSV file, saved as UTF-8.`);
  }
  const about = (line: number, value: string, remark: string) =>
    `${path}, line ${line}: "${value.slice(0, 80)}" ${remark}.`;

  const table = readTable(text, languages);
  // Nobody sees a preview here.
  for (const { line, cells } of table.titles) console.error(about(line, cells.join(' ').trim(), TITLE));
  const read = termsOf(table);
  if (read.ok) return read.terms;
  const unknown =
    read.reason === 'unknown' && table.columns.find(({ role, cells }) => !role && cells.includes(read.value));
  const cause = unknown && unknown.heading ? unknownHeading(unknown.heading) : EXPLANATIONS[read.reason];
  throw new Problem(about(read.line, read.value, cause));
}
