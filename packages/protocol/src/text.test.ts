import { expect, test } from 'vitest';
import { LENGTHS } from './limits.ts';
import { fitsLength, singleLine, usernameKey } from './text.ts';

test('length counts the characters that a person sees', () => {
  expect(fitsLength('👨‍👩‍👧‍👦'.repeat(40), LENGTHS.displayName)).toBe(true);
  expect(fitsLength('𠮷'.repeat(41), LENGTHS.displayName)).toBe(false);
});

test('a pile of combining marks does not pass for one character', () => {
  expect(fitsLength('a' + '\u0301'.repeat(1000), LENGTHS.displayName)).toBe(false);
});

test('a single line keeps its words and emoji, and loses what hides or reorders them', () => {
  expect(singleLine(' \u202e山田\u3000太郎\r\n<b>👨‍👩‍👧\0')).toBe('山田 太郎 <b>👨‍👩‍👧');
  expect(singleLine('\u200b\u3164')).toBe('');
});

test('usernames compare without case or width', () => {
  expect(usernameKey(' Ａｉｋｏ ')).toBe('aiko');
});
