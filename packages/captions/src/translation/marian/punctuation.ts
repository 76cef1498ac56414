/** How far the full-width forms lie from ASCII. */
const FULL_WIDTH_OFFSET = 0xfee0;
const WIDE = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー」』]`;
const NARROW_MARK = new RegExp(`(?<=${WIDE})[,:;?!]+ ?|[,:;?!]+ ?(?=${WIDE})`, 'gu');

const widened = (marks: string) =>
  String.fromCharCode(...Array.from(marks, (mark) => mark.charCodeAt(0) + FULL_WIDTH_OFFSET));

/** The models learnt from normalised text, so they write "," and "?" where Chinese and Japanese have "，" and "？". */
export const withWideMarks = (text: string): string => text.replace(NARROW_MARK, (marks) => widened(marks.trimEnd()));
