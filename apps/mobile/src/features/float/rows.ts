/** Closing marks, which never begin a row. */
const CLINGS = /^[\s\p{Pe}\p{Pf}\p{Po}]/u;

/** Breaks text into rows that fit, from its start, so that words added at its end move none before them. */
export function rowsOf(text: string, language: string, fits: (row: string) => boolean): string[] {
  const split = (part: string, granularity: 'word' | 'grapheme') =>
    [...new Intl.Segmenter(language, { granularity }).segment(part)].map(({ segment }) => segment);

  const words: string[] = [];
  for (const segment of split(text, 'word')) words.push((CLINGS.test(segment) ? (words.pop() ?? '') : '') + segment);

  const rows: string[] = [];
  for (const piece of words.flatMap((word) => (fits(word.trimEnd()) ? word : split(word, 'grapheme')))) {
    const last = rows.at(-1);
    if (last !== undefined && fits((last + piece).trimEnd())) rows[rows.length - 1] = last + piece;
    else rows.push(piece);
  }
  return rows;
}
