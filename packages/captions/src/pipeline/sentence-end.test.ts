import { expect, test } from 'vitest';
import { pauseThatEnds, SHORTEST_PAUSE_MS } from './sentence-end.ts';

const pause = (language, text) => pauseThatEnds(3000, { language, text, heard: { meanLogProbability: -0.3 } });

test.each([
  ['en', 'We can ship on Friday.'],
  ['en', 'What is it made of?'],
  ['ja', '金曜日に発送します'],
  ['ja', 'こんにちは。'],
  ['zh', '我们星期五发货'],
])('a short pause ends %s %j', (language, text) => {
  expect(pause(language, text)).toBe(SHORTEST_PAUSE_MS);
});

test.each([
  ['en', 'We can ship on Friday, but.'],
  ['en', 'We can ship'],
  ['en', 'If it is ready,'],
  ['ja', '金曜日に発送しますが。'],
  ['ja', '私たちは'],
  ['zh', '我们星期五发货，但是'],
  ['de', 'Wir liefern am Freitag und.'],
])('%s %j is given time to go on', (language, text) => {
  expect(pause(language, text)).toBeGreaterThan(2 * SHORTEST_PAUSE_MS);
});
