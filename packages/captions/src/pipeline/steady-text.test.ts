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

function translated(language, source, answers, isWhole = false) {
  const steady = new SteadyText(language, source);
  return answers.map((text) => (steady.update(text, isWhole), steady.text));
}

test("a translation's words wait for the next one to agree, or for a pause", () => {
  const answers = ['Teacher roles.', 'The role of teachers.', 'The role of a teacher is new.'];
  expect(translated('en', 'zh', answers)).toEqual(['', '', 'The role of']);
  expect(translated('en', 'zh', ['The role of teachers.'], true)).toEqual(['The role of']);
});

test('more is held back where the word order differs', () => {
  const answers = ['We saw the new plan.', 'We saw the new plan.'];
  expect(translated('en', 'zh', answers).at(-1)).toBe('We saw the new');
  expect(translated('en', 'ja', answers).at(-1)).toBe('We saw the');
});

test('a translation loses no word that still stands, and gives way only to what two agree on', () => {
  const start = ['We saw the plan.', 'We saw the plan today.'];
  expect(translated('en', 'zh', [...start, 'We saw the plan.']).at(-1)).toBe('We saw the plan');
  expect(translated('en', 'zh', [...start, 'We never saw it.', 'We never saw the plan.']).slice(2)).toEqual([
    'We saw the plan',
    'We never saw',
  ]);
});

test('a Latin word among Chinese characters is never cut', () => {
  expect(shown('zh', ['我用的是Spotify吧'])).toEqual(['我用的是']);
});
