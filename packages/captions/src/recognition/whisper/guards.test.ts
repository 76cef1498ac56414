import { expect, test } from 'vitest';
import { fitsClip, trustedText } from './guards.ts';

const shown = (text, language = 'en', signs = {}) =>
  trustedText({
    text,
    match: language,
    noSpeechProbability: 0.1,
    meanLogProbability: -0.3,
    ...signs,
  });

test('a "thank you" made of noise is dropped, and one that was said is kept', () => {
  expect(shown('Thank you.', 'en', { noSpeechProbability: 0.9, meanLogProbability: -1.2 })).toBeUndefined();
  expect(shown('Thank you.')).toBe('Thank you.');
});

test.each(['', '...', '♪', '(applause)', '（拍手）', '谢谢'])('%j is no English line', (text) => {
  expect(shown(text)).toBeUndefined();
});

test('names and numbers pass in any language', () => {
  expect(shown('OK', 'ja')).toBe('OK');
  expect(shown('8', 'zh')).toBe('8');
});

test('a loop is cut off, but a real repetition is not', () => {
  expect(shown('We agreed. And so, and so, and so, and so, and so, and', 'en', { ranAway: true })).toBe('We agreed.');
  expect(shown('No, no, no, no, no.')).toBe('No, no, no, no, no.');
});

test.each([
  ['a click', 'Thank you.', 128, 0.85, 0.83, -0.57, false],
  ['a click', 'ご視聴ありがとうございました', 320, 0.9, 0.7, -0.3, false],
  ['a sneeze', 'えいっ!', 576, 0.77, 0.31, -0.63, false],
  ['a word after a pause', 'link.', 480, 0.9, 0.79, -0.44, true],
  ['a mumble', 'Right.', 800, 0.77, 0.35, -0.55, true],
  ['a quick word', 'Yeah.', 160, 0.82, 0.32, -0.48, true],
])('%s, heard as %j', (_, text, speechMs, voice, noSpeechProbability, meanLogProbability, isShown) => {
  expect(fitsClip({ text, noSpeechProbability, meanLogProbability }, { speechMs, voice })).toBe(isShown);
});
