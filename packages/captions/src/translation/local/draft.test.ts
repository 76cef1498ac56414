import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Draft } from './draft.ts';

/** Each letter stands for a token. */
function after(written, text, setting = {}) {
  const draft = new Draft([...text], { shown: 0, favoursDraft: false, isClosing: (it) => it === '.', ...setting });
  for (const token of written) draft.follow(token);
  return draft.ahead;
}
const tokensOf = ({ guesses }) => guesses.map(({ token }) => token).join('');
const favoured = ({ guesses }) => tokensOf({ guesses: guesses.filter(({ favour }) => favour > 0) });

test('what is shown is favoured and checked at once, until the answer leaves it', () => {
  expect(favoured(after('', 'abcdefghij.', { shown: 6 }))).toBe('abcdef');
  expect(after('', 'abcdefghij.', { shown: 6 }).worthChecking).toBeGreaterThan(6);
  expect(favoured(after('aXcd', 'abcdefghij.', { shown: 6 }))).toBe('');
});

test.each([{ shown: 9 }, { favoursDraft: true }])('no full stop or closing word is favoured with %j', (setting) => {
  expect(favoured(after('', 'ab.cdefg.', setting))).toBe('abcde');
});

test('the draft is taken up again where two tokens agree', () => {
  expect(tokensOf(after('aXYc', 'abcdef.'))).toBe('');
  expect(tokensOf(after('aXYcd', 'abcdef.'))).toBe('ef.');
});

test('a part of the draft that was used is never offered again, so favour makes no loop', () => {
  const letters = fc.string({ unit: fc.constantFrom(...'abc'), maxLength: 20 });
  const property = fc.property(letters, letters, (text, written) => {
    const left = [...written].map((_, end) => after(written.slice(0, end), text).guesses.length).filter(Boolean);
    expect(left).toEqual([...new Set(left)].sort((a, b) => b - a));
  });
  fc.assert(property, { seed: 1 });
});
