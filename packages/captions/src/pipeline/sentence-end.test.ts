import { expect, test } from 'vitest';
import { pauseThatEnds } from './line-end.ts';
import { boundaryAfter, capitalised, isHesitation } from './sentence-end.ts';

const pause = (language, text, closure = 0.85) =>
  pauseThatEnds({ language, words: [{ text, startMs: 0, endMs: 3000 }], confidence: 0.8, closure });
const wordsOf = (text) => text.split('|').map((word) => ({ text: word, startMs: 0, endMs: 0 }));

test.each([
  ['en', 'We can ship on Friday.'],
  ['en', 'What is it made of?'],
  ['ja', '金曜日に発送します。'],
  ['ja', 'こんにちは。'],
  ['zh', '我们星期五发货。'],
])('a short pause ends %s %j, unless its full stop was in doubt', (language, text) => {
  expect(pause(language, text)).toBeLessThan(300);
  expect(pause(language, text, 0.4)).toBeGreaterThan(600);
});

test.each([
  ['en', 'We can ship on Friday, but.'],
  ['en', 'We can ship'],
  ['en', 'We can ship...'],
  ['en', 'If it is ready,'],
  ['ja', '金曜日に発送しますが。'],
  ['ja', '私たちは'],
  ['zh', '我们星期五发货，但是。'],
  ['de', 'Wir liefern am Freitag und.'],
])('%s %j is given time to go on', (language, text) => {
  expect(pause(language, text)).toBeGreaterThan(600);
});

test('a short pause at a comma ends a line that is long, which in Chinese is sooner', () => {
  expect(pause('zh', '我们星期五发货,')).toBeLessThan(300);
  expect(pause('zh', '我们星期五发货,但是,')).toBeGreaterThan(600);
});

test.each([
  ['en', ' Friday.| Then', 'sentence'],
  ['en', ' "Why?"| She', 'sentence'],
  ['en', ' Friday,| then', 'clause'],
  ['en', ' Dr.| Sato', undefined],
  ['en', ' U.S.| dollars', undefined],
  ['en', ' and,| then', undefined],
  ['en', ' um,| then', undefined],
  ['en', ' will...| I', undefined],
  ['en', ' 3.5| percent', undefined],
  ['de', ' um.| Dann', 'sentence'],
  ['ja', 'ます。|それ', 'sentence'],
  ['ja', 'ですが、|牛', 'clause'],
  ['zh', '吧| 然后', 'clause'],
  ['zh', '鲁.|阿', undefined],
  ['zh', '叫| copyright', undefined],
])('in %s, what ends at the bar of %j: %s', (language, text, boundary) => {
  expect(boundaryAfter(wordsOf(text), 1, language)).toBe(boundary);
});

test.each([
  ['en', 'Uh...', true],
  ['en', 'Um, uh.', true],
  ['ja', 'えーと、', true],
  ['zh', '呃', true],
  ['en', 'Uh-uh.', false],
  ['en', 'Hmm?', false],
  ['de', 'Er.', false],
  ['zh', '嗯', false],
  ['ja', 'ええ', false],
])('in %s, %j is only a hesitation: %s', (language, text, expected) => {
  expect(isHesitation(text, language)).toBe(expected);
});

test('a sentence starts with a capital, unless its first word has its own spelling', () => {
  expect(['she is', 'él es', 'iPhone is', 'h264 is'].map(capitalised)).toEqual([
    'She is',
    'Él es',
    'iPhone is',
    'h264 is',
  ]);
});

test('in Thai a space ends a clause, and after a polite particle a sentence', () => {
  const words = wordsOf('ได้|เลย| เรา|ตกลง|ครับ| ต่อไป');
  expect([1, 2, 5].map((count) => boundaryAfter(words, count, 'th'))).toEqual([undefined, 'clause', 'sentence']);
});

test('a Turkish sentence starts with a dotted capital', () => {
  expect(capitalised('iyi günler.', 'tr')).toBe('İyi günler.');
});
