import Papa from 'papaparse';
import type { LanguageCode } from '../languages.ts';
import { singleLine } from '../text.ts';
import { languagesByScript } from '../writing/scripts.ts';
import { hasTwoHeadings } from './headings.ts';

export interface Row {
  line: number;
  cells: string[];
  badQuotes: boolean;
}

const BULLET = /^([-*+–] |[•・●■①-⑳]|[(（]?\d{1,3}([)）．]|\.(?![!-~])))/gm;
/** Excel's note of its delimiter, and Markdown's fences, titles, rules and bold type. */
const DECORATION = /^("?sep=.?"?|```\w*|#+ [^\t|,;=＝\n]*|[|:-]*-[ |:-]*|\| [ |:-]*)$|\*\*/gm;
const EQUALS = /=>|->|[=＝→⇒]/;
const BETWEEN_NAMES = /[、，،]/;

const isLatin = (text: string) => languagesByScript(text, ['en']).length > 0;

/** These also stand inside terms, as in `Tanaka, Aiko`, so they part only what could be a translation. */
function marksIn(text: string): RegExp[] {
  // On one line a full-width comma lists names. On several, it may part columns.
  const wideComma = text.split('\n').filter((line) => line.includes('，')).length > 1 ? [/，/] : [];
  // Whoever writes `=` elsewhere means `Re:ゼロ` as one name.
  const colon = EQUALS.test(text) ? /：|: / : /[:：](?!\/)/;
  return [...wideComma, /[;；]|,(?!\d)/, colon, / [-–—] /];
}

/** A typed line is a term with its translations, or a list of names. */
function readLine(line: string, languages: readonly LanguageCode[], marks: RegExp[]): string[][] {
  const split = ({ source }: RegExp) =>
    line
      .replace(/^\d+、/, '')
      .replace(new RegExp(`"[^"]*"|(${source})`, 'g'), (found, mark) => (mark ? '\n' : found))
      .split('\n')
      .map((cell) => singleLine(cell.replace(/^\s*"(.*)"\s*$/, '$1').replaceAll('""', '"')));
  const cells = split(new RegExp(`\\t|${EQUALS.source}`));
  if (cells.length > 1) return [cells];
  const pair = marks.map(split).find(([term = '', next = '']) => {
    const own = languagesByScript(term, languages).join();
    const differs = languagesByScript(next, languages).some((code) => code !== own);
    const couldTranslate = differs && /\p{L}/u.test(term) && !(isLatin(term) && isLatin(next));
    return !BETWEEN_NAMES.test(term) && (couldTranslate || next === term || hasTwoHeadings([term, next]));
  });
  const listed = split(/[、，،;；؛]|,(?!\d)/);
  return pair ? [pair] : (listed.length > 2 ? listed : split(BETWEEN_NAMES)).map((name) => [name]);
}

/** Papa Parse's own guess needs rows of one length. Undefined for typed lines. */
function delimiterOf(text: string): string | undefined {
  const lines = text.replace(/"[^"]*"|\d,\d{3}\b/g, '_').match(/.+/g) ?? [];
  const most = (pattern: RegExp) => lines.filter((line) => pattern.test(line)).length * 2 >= lines.length;
  const heads = (delimiter: string) => Papa.parse<string[]>(text, { delimiter, preview: 10 }).data.some(hasTwoHeadings);
  const ofHeader = ['\t', '|', ';', ','].find(heads);
  if (ofHeader || lines.some((line) => EQUALS.test(line) && !/[\t|]/.test(line))) return ofHeader;
  if (/\S *\t/.test(text)) return '\t';
  return most(/^\|| \| /) ? '|' : [';', ','].find((mark) => most(new RegExp(`${mark}(?! )`)));
}

/** `isTyped` if the lines are typed as `term = translation`. */
export function readRows(input: string, languages: readonly LanguageCode[]): { rows: Row[]; isTyped: boolean } {
  const spaced = input.replace(/\r\n?/g, '\n').replace(/[^\S\t\n]+/g, ' ');
  const text = spaced.replace(/^ | $/gm, '').replace(DECORATION, '').replace(BULLET, '');
  const delimiter = delimiterOf(text);
  if (!delimiter) {
    const marks = marksIn(text);
    const rows = text.split('\n').flatMap((typed, i) => {
      const badQuotes = /^"[^"]*$/.test(typed);
      return readLine(typed, languages, marks).map((cells) => ({ line: i + 1, cells, badQuotes }));
    });
    return { rows, isTyped: EQUALS.test(text) };
  }
  const sheet = text.replaceAll(`${delimiter} "`, `${delimiter}"`);
  const { data, errors } = Papa.parse<string[]>(sheet, { delimiter, newline: '\n' });
  let next = 1;
  const rows = data.map((cells, i) => {
    const line = next;
    next += cells.join('').split('\n').length;
    return { line, cells: cells.map(singleLine), badQuotes: errors[0]?.row === i };
  });
  return { rows, isTyped: false };
}
