import { readFile } from 'node:fs/promises';
import { messageOf, Problem } from '@mvm/captions';
import { type LanguageCode, LENGTHS, MAX_TERMS, type Term } from '@mvm/protocol';
import { parseTerms, type TermsProblem } from '@mvm/protocol/terms';

const EXPLANATIONS: Record<TermsProblem['reason'], string> = {
  ambiguous_language:
    'could be in more than one language, or in none of these. Add a header row such as "en,ja,zh", label it as in "ja: 田中", or put a term that holds a separator in quotes',
  unknown_column: 'names no language. Rename or remove that column',
  conflict: 'has two translations into one language. Keep one',
  too_long: `is longer than ${LENGTHS.term.max} characters. Shorten it`,
  too_many: `is one more than the ${MAX_TERMS} terms allowed. Shorten the list`,
  bad_quotes: 'has a quote that is not closed at the end of its cell. Close it',
};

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
  const parsed = parseTerms(text, languages);
  if (parsed.ok) return parsed.terms;
  throw new Problem(`${path}, line ${parsed.line}: "${parsed.value.slice(0, 80)}" ${EXPLANATIONS[parsed.reason]}.`);
}
