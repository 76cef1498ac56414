import { LANGUAGE_CODES, type LanguageCode } from '../languages.ts';
import type { Term } from '../records.ts';
import { parseTerms } from './parse.ts';
import { needsQuotes } from './rows.ts';

const quoted = (cell: string) => (needsQuotes(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);

function lineOf({ text, translations }: Term, labelled: boolean): string {
  const cells = LANGUAGE_CODES.flatMap((language) => {
    const translation = translations[language];
    return translation ? [labelled ? `${language}: ${translation}` : translation] : [];
  });
  return [text, ...cells].map(quoted).join(' = ');
}

/** The text that `parseTerms` reads back as these terms. Languages are labelled only where the script wouldn't tell. */
export function formatTerms(terms: readonly Term[], languages: readonly LanguageCode[]): string {
  const lines = terms.map((term) => {
    const [bare, labelled] = [lineOf(term, false), lineOf(term, true)];
    const parsed = parseTerms(bare, languages);
    return parsed.ok && parsed.terms[0] && lineOf(parsed.terms[0], true) === labelled ? bare : labelled;
  });
  return lines.join('\n');
}
