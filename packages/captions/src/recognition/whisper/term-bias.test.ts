import { expect, test } from 'vitest';
import { spellingsOf, TermBias, TermTries } from './term-bias.ts';

const tokensOf = (text) => Array.from(text.trim(), (letter) => letter.charCodeAt(0));
const BONUS = { start: 2, further: 4 };
const OTHER = 0;
const name = (text) => ({ text, translations: {} });
const biasFor = (text) => new TermBias(new TermTries(tokensOf).of([name(text)], 'en'), BONUS);

/** One step at which Whisper likes another token better than `letter`, by `gap`. */
function offer(bias, letter, gap) {
  const logits = new Float32Array(128).fill(-50);
  logits[OTHER] = 0;
  logits[letter.charCodeAt(0)] = -gap;
  return bias.choose(logits, OTHER) !== OTHER;
}

test('a close call goes to the term, and a clear one does not', () => {
  expect(offer(biasFor('AB'), 'A', BONUS.start + 0.1)).toBe(false);
  const bias = biasFor('AB');
  expect(offer(bias, 'A', BONUS.start - 0.1)).toBe(true);
  expect(offer(bias, 'B', BONUS.further - 0.1)).toBe(true);
  offer(bias, 'C', 9);
  expect(bias.retreat()).toBeUndefined();
});

test('a term begun against the odds and left unfinished is taken back, and not begun there again', () => {
  const bias = biasFor('AB');
  offer(bias, 'C', 9);
  expect(offer(bias, 'A', 0.1)).toBe(true);
  expect(bias.retreat()).toBeUndefined();
  expect(offer(bias, 'B', BONUS.further + 0.1)).toBe(false);
  expect(bias.retreat()).toBe(1);
  expect(offer(bias, 'A', 0.1)).toBe(false);
  expect(offer(bias, 'A', 0.1)).toBe(true);
});

test('each language listens for its own form of a term, and for Latin names', () => {
  const terms = [{ text: 'budget', translations: { ja: '予算' } }, name('田中'), name('Ito')];
  expect(spellingsOf(terms, 'en')).toEqual([' budget', ' Budget', ' Ito']);
  expect(spellingsOf(terms, 'ja')).toEqual(['予算', ' 予算', '田中', ' 田中', 'Ito', ' Ito']);
  expect(spellingsOf(terms, 'fi')).toEqual([]);
});
