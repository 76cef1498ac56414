import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { JOINED_WIDTHS, WIDTHS } from './letter-widths';
import { measureEms } from './script-engine';

const EMOJI = 1.4;
/** As in WenQuanYi, which Linux falls back on. */
const KANA = 1.025;
/** From Hebrew and Arabic to Thai and Lao. The app brings no font for these. */
const IN_SYSTEM_FONT = /[\u0590-\u0eff]/;
const JOINS_THE_LAST = /[\u0622-\u064a]/;
const TAKES_NO_ROOM = /[\p{Mn}\p{Cf}]/gu;

/** All but the horn, which makes Vietnamese ơ wider than o. */
const ACCENTS = /(?!\u031b)\p{Mn}/gu;

function letterWidth(letter: string, next = ''): number {
  const bare = WIDTHS.has(letter) ? letter : letter.normalize('NFD').replace(ACCENTS, '').normalize('NFC');
  const known = (JOINS_THE_LAST.test(next) ? JOINED_WIDTHS.get(bare) : undefined) ?? WIDTHS.get(bare);
  if (known !== undefined) return known;
  if (/[\u3040-\u30ff]/.test(letter)) return KANA;
  return /\p{Extended_Pictographic}/u.test(letter) ? EMOJI : 1;
}

function estimate(text: string): number {
  const letters = Array.from(text.normalize('NFC').replace(TAKES_NO_ROOM, ''));
  return letters.reduce((sum, letter, index) => sum + letterWidth(letter, letters[index + 1]), 0);
}

/** At least as many ems as the text takes. */
export const textWidth = (text: string): number =>
  (IN_SYSTEM_FONT.test(text) ? measureEms(text) : undefined) ?? estimate(text);

/** The text in pieces that each fit the width. A letter keeps its marks. */
export function cutToWidth(text: string, width: number): string[] {
  const pieces = [''];
  for (const letter of splitGraphemes(text)) {
    const piece = pieces.pop() ?? '';
    const fits = piece === '' || textWidth((piece + letter).trimEnd()) <= width;
    pieces.push(...(fits ? [piece + letter] : [piece, letter]));
  }
  return pieces;
}
