import { languageOfTag, LANGUAGES } from './languages.ts';

export type Direction = 'ltr' | 'rtl';

/** Unseen letters of each direction. Many programs take a paragraph's direction from its first letter. */
export const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' } as const;
const ISOLATES = { ltr: '\u2066', rtl: '\u2067', end: '\u2069' };

/** Hebrew, Arabic and their neighbours. A name may be in any of them, whatever the meeting's languages. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const WORD = /\p{L}[\p{L}\p{M}]*/gu;

export const hasRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text);

export function directionOfLanguage(tag: string | undefined): Direction {
  const code = tag && languageOfTag(tag);
  return code && LANGUAGES[code].rightToLeft ? 'rtl' : 'ltr';
}

/** Its language's, or else that of most of its words: not the first letter's, since Arabic may well open with "Zoom". */
export function directionOf(text: string, language?: string): Direction {
  if (language && languageOfTag(language)) return directionOfLanguage(language);
  if (!hasRightToLeft(text)) return 'ltr';
  const words = text.match(WORD) ?? [];
  return words.filter(hasRightToLeft).length * 2 >= words.length ? 'rtl' : 'ltr';
}

/** A number that follows a right-to-left word, with no other such word after it. */
const NUMBER_AFTER = new RegExp(
  `(${RIGHT_TO_LEFT.source})(?=[ ,]+\\d[\\d ,.:]*(?![\\d ,.:]|${RIGHT_TO_LEFT.source}))`,
  'g',
);
const PHONE_NUMBER = /\+\d[\d ()-]{5,}/g;

/** Unmarked, "ask عمر 25 questions" shows the number first, and the groups of "+81 90 1234" are reversed in Arabic. */
export const withNumbersInPlace = (text: string, direction: Direction): string =>
  direction === 'rtl'
    ? text.replace(PHONE_NUMBER, `${DIRECTION_MARKS.ltr}$&`)
    : text.replace(NUMBER_AFTER, `$1${DIRECTION_MARKS.ltr}`);

/** Keeps its words in their own order, and those around it in theirs. A space after it belongs to those. */
export function isolate(text: string, direction: Direction): string {
  const words = text.trimEnd();
  return ISOLATES[direction] + withNumbersInPlace(words, direction) + ISOLATES.end + text.slice(words.length);
}

/** A name or title among left-to-right words. A browser looks into an isolate for the first letter, hence the mark. */
export const isolated = (text: string): string =>
  hasRightToLeft(text) ? DIRECTION_MARKS.ltr + isolate(text, directionOf(text)) : text;

/**
 * A row of a format that can't state a direction. The mark is for programs that go by a row's first letter, and the
 * isolate for those that set every row from the left. Text with nothing right-to-left in it stays as it is.
 */
export function directedRow(text: string, direction: Direction): string {
  if (direction === 'rtl') return DIRECTION_MARKS.rtl + isolate(text, direction);
  return hasRightToLeft(text) ? DIRECTION_MARKS.ltr + withNumbersInPlace(text, direction) : text;
}

/** Opens with a mark each paragraph whose first letter would give it the other direction, and places numbers. */
export function marked(text: string, direction: Direction): string {
  if (direction === 'ltr' && !hasRightToLeft(text)) return text;
  return withNumbersInPlace(text, direction).replace(/^.+/gm, (paragraph) =>
    hasRightToLeft(/\p{L}/u.exec(paragraph)?.[0] ?? '') === (direction === 'rtl')
      ? paragraph
      : DIRECTION_MARKS[direction] + paragraph,
  );
}
