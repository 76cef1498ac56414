const DIGIT = /\p{Nd}/u;

/** Unicode lays out each script's digits in a run from zero. */
function valueOf(digit: string): number {
  let before = 0;
  while (DIGIT.test(String.fromCharCode(digit.charCodeAt(0) - before - 1))) before++;
  return before % 10;
}

/** The same length, with 0 to 9 for any script's own digits. */
export const withPlainDigits = (text: string): string =>
  text.replace(/[^\0-\u05ff]/g, (unit) => (DIGIT.test(unit) ? String(valueOf(unit)) : unit));

/** Arabic's vowel signs and stretching, Hindi's dot for foreign sounds, and the dot that Turkish İ leaves in lower case. */
const OPTIONAL_MARKS = /[\u064b-\u0652]|\u0640|\u0670|\u093c|\u0307/g;

/** Letters that writers put for each other. Turkish ı is among them because its capital is I. */
const ALIKE: Record<string, string> = {
  '’': "'",
  ı: 'i',
  ё: 'е',
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ى: 'ي',
  ة: 'ه',
  '\u0901': '\u0902',
};
const ANY_ALIKE = new RegExp(Object.keys(ALIKE).join('|'), 'g');

/** Without the differences that make no other word: of case, width, digits, apostrophe and optional marks. */
export const folded = (text: string): string =>
  withPlainDigits(text.normalize('NFKC').toLowerCase())
    .replace(OPTIONAL_MARKS, '')
    .replace(ANY_ALIKE, (letter) => ALIKE[letter] ?? letter)
    .replace(/\s/g, ' ');
