import { expect, test } from 'vitest';
import { SteadyText } from './steady-text.ts';

function shown(language, readings) {
  const steady = new SteadyText(language);
  return readings.map((text) => (steady.update(text, false), steady.text));
}

test('the word that speech was cut off in is held back, so the text only grows', () => {
  expect(shown('en', ['We can.', 'We can shi.', 'We can ship on fry.', 'We can ship on Friday if'])).toEqual([
    'We',
    'We can',
    'We can ship on',
    'We can ship on Friday',
  ]);
  expect(shown('ja', ['金曜日には。', '金曜日に発送し。'])).toEqual(['金曜日', '金曜日に発']);
});

test('words on screen survive one reading that differs, and give way to two that agree', () => {
  expect(shown('en', ['The ship is in', 'The sheep is in the', 'The ship is in the port'])).toEqual([
    'The ship is',
    'The ship is',
    'The ship is in the',
  ]);
  expect(shown('en', ['The ship is in', 'The sheep is in the', 'The sheep is in the field']).at(-1)).toBe(
    'The sheep is in the',
  );
});

test('readings that never agree do not leave old words standing', () => {
  expect(shown('en', ['a b', 'c d e', 'f g h', 'i j k'])).toEqual(['a', 'a', 'a', 'i j']);
});
