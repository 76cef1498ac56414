const CLOSING_MARKS = /[\s\p{Po}]+$/u;
const LEADING_MARKS = /^[\s\p{Po}]+/u;
/** In writing with spaces, "health" goes on in "healthy" as another word. */
const WITHIN_A_WORD = /^[\p{sc=Latin}\p{sc=Hangul}\d]/u;

/** What is left to read aloud of a line that has grown. If its start has changed too, as a translation's may, all is. */
export function unheardPart(text: string, heard: string): string {
  const start = heard.replace(CLOSING_MARKS, '');
  const rest = text.slice(start.length);
  if (!text.startsWith(start) || WITHIN_A_WORD.test(rest)) return text;
  return rest.replace(LEADING_MARKS, '');
}
