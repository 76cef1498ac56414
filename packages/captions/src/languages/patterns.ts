// Shorthands for the rows. Each takes its words with spaces between them, and _ for a space inside one.
import type { NumberWords } from './row.ts';

export const anyOf = (words: string): string => words.replaceAll(' ', '|').replaceAll('_', ' ');

export const lastWord = (words: string): RegExp => new RegExp(`(?:^|\\s)(?:${anyOf(words)})$`, 'iu');

export const wholeWords = (words: string): RegExp =>
  new RegExp(`(?<![\\p{L}\\p{M}])(?:${anyOf(words)})(?![\\p{L}\\p{M}])`, 'giu');

export const beforeWords = (words: string): RegExp => new RegExp(`(?<= )(?=(?:${anyOf(words)}) )`, 'gu');

/** For `unread`, where the same words after a figure are no part of it. */
export const afterUnit = (words: string): string => `(?<=[\\p{L}\\p{M}] ?)(?:${anyOf(words)})`;

export const counted = (words: string, step = 1, first = 1): NumberWords =>
  Object.fromEntries(words.split(' ').map((word, index) => [first + index * step, word.replaceAll('_', ' ')]));

export const tens = (words: string): NumberWords => counted(words, 10, 20);

/** The stem by itself and with each ending. */
export const declined = (stem: string, endings: string): string =>
  ['', ...endings.split(' ')].map((ending) => stem + ending).join('|');
