import { expect, test } from 'vitest';
import { chooseLanguage } from './language-choice.ts';

const choose = (probabilities, audioMs, habit) =>
  chooseLanguage(new Map(Object.entries(probabilities)), { languages: ['en', 'ja'], habit }, audioMs);

test('the choice is among the meeting’s languages, even when another is likelier', () => {
  expect(choose({ ko: 0.5, ja: 0.4, en: 0.1 }, 3000)).toEqual({ spoken: 'ja', match: 'ja' });
});

test('a sentence in another language has no match, and keeps its own', () => {
  expect(choose({ de: 0.9, nl: 0.02, en: 0.08 }, 3000, 'en')).toEqual({ spoken: 'de' });
});

test('a single word leans on what the speaker spoke last, and a sentence does not', () => {
  const probabilities = { en: 0.3, ja: 0.1, ko: 0.6 };
  expect(choose(probabilities, 700, 'ja').match).toBe('ja');
  expect(choose(probabilities, 3000, 'ja').match).toBe('en');
});
