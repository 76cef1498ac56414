import { expect, it } from 'vitest';
import { directionOf, isolate, isolated, marked, withNumbersInPlace } from './direction.ts';

it.each([
  ['Zoom لا يعمل اليوم', undefined, 'rtl'],
  ['Zoom لا يعمل اليوم', 'und', 'rtl'],
  ['محمد will send it', 'en', 'ltr'],
  ['Thanks, محمد!', 'en', 'ltr'],
  ['عمرさんに送ってください。', 'ja', 'ltr'],
  ['iPhone 15 Pro', 'ar-EG', 'rtl'],
  ['שלום', undefined, 'rtl'],
  ['12:30', undefined, 'ltr'],
  ['', undefined, 'ltr'],
])('“%s” in %s runs %s', (text, language, direction) => expect(directionOf(text, language)).toBe(direction));

it('marks only the paragraphs whose first letter would mislead', () => {
  expect(marked('مرحبا\n3 Zoom لا\n\n200 وحدة', 'rtl')).toBe('مرحبا\n\u200f3 Zoom لا\n\n200 وحدة');
  expect(marked('محمد will\nsend it', 'ltr')).toBe('\u200eمحمد will\nsend it');
});

it.each([
  ['Ask عمر 25 questions', 'ltr', 'Ask عمر\u200e 25 questions'],
  ['He said لدينا 200 وحدة today', 'ltr', 'He said لدينا 200 وحدة today'],
  ['اتصل على +81 90 1234 الآن', 'rtl', 'اتصل على \u200e+81 90 1234 الآن'],
  ['Call +81 90 1234', 'ltr', 'Call +81 90 1234'],
])('keeps the numbers of “%s” in place', (text, direction, placed) =>
  expect(withNumbersInPlace(text, direction)).toBe(placed),
);

it('leaves a name’s space outside its isolate, and other names alone', () => {
  expect(isolate('Ann  ', 'ltr')).toBe('\u2066Ann\u2069  ');
  expect(isolated('علي 2')).toBe('\u200e\u2067علي 2\u2069');
  expect(isolated('<Ann & "Bo">')).toBe('<Ann & "Bo">');
});
