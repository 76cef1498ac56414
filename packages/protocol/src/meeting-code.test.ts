import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CODE_ALPHABET, CODE_LENGTH, findCode, formatCode, meetingLink } from './meeting-code.ts';

const SERVER = 'https://meet.example.com';
const seeded = { seed: 9, numRuns: 300 };
const codes = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: CODE_LENGTH, maxLength: CODE_LENGTH });
const fullWidth = (text) => text.replace(/[!-~]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));

describe('a typed code', () => {
  const habits = [
    (text) => text.toLowerCase(),
    fullWidth,
    (text) => ` ${text}\n`,
    (text) => text.replaceAll('-', ' '),
    (text) => text.replaceAll('-', 'ー'),
    (text) => text.replaceAll('-', ' – '),
    (text) => text.replaceAll('-', ''),
    (text) => text.replaceAll('0', 'O').replaceAll('1', 'l'),
    (text) => text.replaceAll('A', 'А').replaceAll('P', 'Ρ'),
    (text) => `\u200b${text}\u200e`,
  ];

  test('is the same in any case, width, spacing or look-alike letters', () => {
    fc.assert(
      fc.property(codes, fc.shuffledSubarray(habits), (code, chosen) => {
        const typed = chosen.reduce((text, habit) => habit(text), formatCode(code));
        expect(findCode(typed)).toEqual({ found: 'one', code });
      }),
      seeded,
    );
  });

  test.each(['', 'ABC-DEF-GH', 'ABC-DEF-GHJK', 'ABC-DEF-GHU', 'see you on wednesday'])('%j holds no code', (text) => {
    expect(findCode(text)).toEqual({ found: 'none' });
  });
});

describe('a pasted link', () => {
  const wrappings = [
    (link) => link,
    (link) => `${link}/`,
    (link) => `${link}?openExternalBrowser=1#top`,
    (link) => `<${link}>.`,
    (link) => `会議はこちら${link}です。`,
    (link) => `Weekly sync\nWednesday 10:00 GMT\n${link}\nNo account is needed.`,
    (link) => `https://filter.example.net/?url=${encodeURIComponent(link)}&data=05%7C02`,
    (link) => `https://filter.example.net/?url=${encodeURIComponent(encodeURIComponent(link))}`,
    (link) => `https://filter.example.net/v2/url?u=${link.replace(':', '-3A').replaceAll('/', '_')}&d=DwMF`,
    (link) => `https://filter.example.net/v3/__${link}__;!!AbCdEf`,
    fullWidth,
  ];

  test('gives its code and its server, however it is wrapped', () => {
    fc.assert(
      fc.property(codes, fc.constantFrom(...wrappings), (code, wrap) => {
        expect(findCode(wrap(meetingLink(SERVER, code)))).toEqual({ found: 'one', code, server: SERVER });
      }),
      seeded,
    );
  });

  test('is ambiguous beside a link to another meeting', () => {
    expect(findCode(`${SERVER}/j/ABCDEFGHJ or ${SERVER}/j/ABCDEFGHK`)).toEqual({ found: 'several' });
  });
});

test.each([
  'Code: abc-def-gh7.',
  'コード：ＡＢＣーＤＥＦーＧＨ７です',
  'use ABC DEF GH7 on wednesday',
  'it is abcdefgh7, ok?',
])('a code is found in the sentence %j', (text) => {
  expect(findCode(text)).toEqual({ found: 'one', code: 'ABCDEFGH7' });
});
