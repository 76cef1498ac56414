import fc from 'fast-check';
import { expect, it } from 'vitest';
import { rowsOf } from './rows';

const within = (letters) => (row) => [...row].length <= letters;

it('breaks between words, and begins no row with a full stop', () => {
  expect(rowsOf('The price is too high.', 'en', within(12))).toEqual(['The price is ', 'too high.']);
  expect(rowsOf('明日送ります。価格は同じです。', 'ja', within(6)).filter((row) => row.startsWith('。'))).toEqual([]);
});

it('loses no letter, and lets no row overflow', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'ab 価格です。,「」한'), maxLength: 80 });
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 20 }), (text, letters) => {
      const rows = rowsOf(text, 'ja', within(letters));
      expect(rows.join('')).toBe(text);
      expect(rows.filter((row) => !within(letters)(row.trimEnd()))).toEqual([]);
    }),
    { seed: 1 },
  );
});
