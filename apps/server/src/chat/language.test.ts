import { expect, test } from 'vitest';
import { languageOfMessage } from './language.ts';

test.each([
  ['Can you hear me?', 'en ja zh', 'ja', 'en'],
  ['資料を送ります', 'en ja zh', 'zh', 'ja'],
  ['네', 'en ko', 'en', 'ko'],
  ['Google Cloud Platformの件', 'en ja', 'en', 'ja'],
  ['Please ask 田中 about the price', 'en ja', 'ja', 'en'],
  ['https://example.com/the/new/price/list を見て', 'en ja', 'en', 'ja'],
  ['我们明天下午三点开会', 'en ja zh', 'ja', 'zh'],
  ['我們明天下午三點開會', 'en ja zh', 'en', 'zh'],
  ['El precio es muy alto', 'en es fr', 'en', 'es'],
  ['Je suis d’accord', 'en es fr', 'es', 'fr'],
  ['Hört ihr mich?', 'en de ja', 'ja', 'de'],
  ['See you tomorrow', 'de fr en', 'de', 'en'],
])('“%s”, among %s, from a reader of %s, is in %s', (text, languages, reads, expected) => {
  expect(languageOfMessage(text, languages.split(' '), reads)).toBe(expected);
});

test.each([
  ['No', 'en es'],
  ['Hello', 'en es'],
  ['Budget 2027 final version', 'en fr'],
  ['了解', 'ja zh'],
])('“%s” is too short or unclear, so it is in whichever of %s its sender reads', (text, pair) => {
  const languages = pair.split(' ');
  expect(languages.map((reads) => languageOfMessage(text, languages, reads))).toEqual(languages);
});

test.each([
  '👍🎉',
  '14:30',
  '$5k',
  ':D',
  'https://example.com/a?b=c',
  'www.example.com 👀',
  'aiko@example.com',
  'Привет',
])('“%s” is in none of the languages', (text) => expect(languageOfMessage(text, ['en', 'ja'], 'en')).toBeUndefined());
