import { expect, test } from 'vitest';
import { faultOf } from './guards/fault.ts';
import { searchIn } from './occurrences.ts';
import { BASE, CPU_DEFAULT, GPU_DEFAULT, INSTRUCTED } from './rows.ts';
import { prefilled, wordingsFor } from './wordings.ts';

const TERMS = [
  { text: 'art', translations: { ja: 'アート', ko: '아트' } },
  { text: 'art fair', translations: { ja: '美術展', zh: '藝術展' } },
  { text: 'Kintone', translations: {} },
  { text: '田中', translations: {} },
];
function jobFor(from, to, text) {
  const job = { from, to, text };
  return { ...job, wordings: wordingsFor(job, TERMS) };
}

test.each([
  ['en', 'ja', 'ＡＲＴ and Art at KINTONE', 'アート and アート at Kintone'],
  ['en', 'ja', 'Start the party, artists', 'Start the party, artists'],
  ['en', 'ja', 'Art at the art fair', 'アート at the 美術展'],
  ['en', 'zh', 'Art at the art fair', 'Art at the 艺术展'],
  ['ja', 'en', 'kintoneのｱｰﾄです', 'Kintoneのartです'],
  ['zh', 'ja', '去艺术展吧', '去美術展吧'],
  ['ja', 'zh', 'アートです', 'アートです'],
  ['ko', 'en', '스마아트 아트를', '스마아트 art를'],
])('from %s to %s, "%s" is given as "%s"', (from, to, text, expected) => {
  expect(prefilled(jobFor(from, to, text))).toBe(expected);
});

test('a sentence without terms has no wordings', () => {
  expect(jobFor('en', 'ja', 'Good morning.').wordings).toBeUndefined();
});

test("Hy-MT2 gets its maker's form for terms, and the other rows get the wording in the source", () => {
  const job = jobFor('en', 'ja', 'I like art.');
  expect(GPU_DEFAULT.prompt(job)).toBe(
    'Reference the following translations:\nart translates to アート\n\nTranslate the following text into Japanese. ' +
      'Note that you must ONLY output the translated result without any additional explanation:\n\nI like art.',
  );
  for (const row of [CPU_DEFAULT, INSTRUCTED, BASE]) expect(row.prompt(job)).toContain('I like アート.');
});

test('the guards let a kept name through in any script, and nothing else with it', () => {
  expect(faultOf(jobFor('ja', 'en', '田中です。'), 'I am 田中.')).toBeUndefined();
  expect(faultOf(jobFor('ja', 'en', '田中。'), '田中.')).toBeUndefined();
  expect(faultOf(jobFor('ja', 'en', '田中です。'), '田中です。')).toBe('script');
});

test.each([
  ['ru', 'Северная верфь', 'Мы были на Северной верфи.', ['Северной верфи']],
  ['ru', 'Иван', 'Иванов написал Ивану.', ['Ивану']],
  ['ru', 'Газпром', 'Договор с Газпромом.', ['Газпромом']],
  ['pl', 'Jan', 'Jana i Janina', []],
  ['ar', 'العقد', 'والعقد والعقدة', ['العقد']],
  ['hi', 'राम', 'विराम के बाद राम और रामू', ['राम']],
  ['th', 'ตา', 'ตามที่ตาพูด', ['ตา']],
  ['th', 'Zoom', 'ใช้Zoomได้', ['Zoom']],
  ['en', 'C++', 'C++ or C', ['C++']],
])('in %s, %s is found in %s as %j', (language, term, text, forms) => {
  expect(searchIn(text, language)(term).map(({ start, end }) => text.slice(start, end))).toEqual(forms);
});
