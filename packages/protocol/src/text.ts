import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { LengthLimit } from './limits.ts';

/** The longest emoji takes 15 UTF-16 units. Only a pile of combining marks needs more. */
const MAX_UNITS_PER_CHARACTER = 16;

/** How many characters a person sees: a family emoji is one. */
export const characterCount = (text: string): number => countGraphemes(text);

export function fitsLength(text: string, { min, max }: LengthLimit): boolean {
  if (text.length > max * MAX_UNITS_PER_CHARACTER) return false;
  const count = characterCount(text);
  return count >= min && count <= max;
}

/** A name or title as one line: no stray spaces, and none of the marks that hide or reorder text. */
export function singleLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\u202a-\u202e\u2060\u2066-\u2069\u3164\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** A username as it is compared, so that case and width make no difference. */
export const usernameKey = (username: string): string => singleLine(username.normalize('NFKC')).toLowerCase();
