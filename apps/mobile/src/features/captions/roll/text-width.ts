/** Inter Semibold's widths in ems, rounded up. */
const INTER: [number, string][] = [
  [0.28, ' ijlI'],
  [0.33, ",.:;!'¡’‘"],
  [0.4, '`t|()/[\\]fr'],
  [0.5, '1{}-_^–'],
  [0.57, '"*?s¿Lkxz'],
  [0.6, '7JaFcvye'],
  [0.63, 'Eo5hnu2bdgpq'],
  [0.68, '369«»#8Pß$0BRSZ&4T+<=>~€'],
  [0.78, 'KXYADVCUGHNOQ'],
  [0.93, 'wmM'],
  [1.03, 'W%ÆŒ'],
];
const WIDTHS = new Map(
  INTER.flatMap(([width, letters]) => Array.from(letters).map((letter) => [letter, width] as const)),
);
const EMOJI = 1.4;
/** As in WenQuanYi, which Linux falls back on. */
const KANA = 1.025;

function letterWidth(letter: string): number {
  const known = WIDTHS.get(letter) ?? WIDTHS.get(letter.normalize('NFD').charAt(0));
  if (known !== undefined) return known;
  if (/\p{Mn}/u.test(letter)) return 0;
  if (/[\u3040-\u30ff]/.test(letter)) return KANA;
  return /\p{Extended_Pictographic}/u.test(letter) ? EMOJI : 1;
}

/** At least as many ems as the text takes. A phone can measure text only after drawing it, too late to plan rows. */
export const textWidth = (text: string): number =>
  Array.from(text).reduce((sum, letter) => sum + letterWidth(letter), 0);

/** The text in pieces that each fit the width. */
export function cutToWidth(text: string, width: number): string[] {
  const pieces = [''];
  for (const letter of text) {
    const piece = pieces.pop() ?? '';
    const fits = piece === '' || textWidth((piece + letter).trimEnd()) <= width;
    pieces.push(...(fits ? [piece + letter] : [piece, letter]));
  }
  return pieces;
}
