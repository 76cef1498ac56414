import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { LANGUAGE_CODES, LANGUAGES } from '../languages.ts';
import { LENGTHS, MAX_TERMS } from '../limits.ts';
import { singleLine } from '../text.ts';
import { formatTerms, parseTerms } from './index.ts';

const THREE = ['en', 'ja', 'zh'];
const SEEDED = { seed: 7, numRuns: 500 };
const term = (text, translations = {}) => ({ text, translations });

test.each([
  ['\n \n', []],
  ['Acme\n\n  Ng  Wei \nAcme', [term('Acme'), term('Ng Wei')]],
  ['Acme, Inc. = アクメ\nBolt, Ltd.', [term('Acme, Inc.', { ja: 'アクメ' }), term('Bolt, Ltd.')]],
  ['田中＝Tanaka', [term('田中', { en: 'Tanaka' })]],
  ['Acme = 顶点 = アクメ社', [term('Acme', { ja: 'アクメ社', zh: '顶点' })]],
  ['Tanaka = ja: 田中 = Chinese：田中', [term('Tanaka', { ja: '田中', zh: '田中' })]],
  ['Acme，アクメ\nTanaka，田中', [term('Acme', { ja: 'アクメ' }), term('Tanaka', { ja: '田中' })]],
  ['Japanese = 日本語 = にほんご', [term('Japanese', { zh: '日本語', ja: 'にほんご' })]],
  ['```csv\nNo.,en,ja,Notes\n1,Acme,アクメ,new\n2,,,\n```', [term('Acme', { ja: 'アクメ' })]],
  ['27" screen\n15" screen', [term('27" screen'), term('15" screen')]],
  ['sep=;\nJA;Term\n田中;Tanaka\nJA;Term\n山;', [term('Tanaka', { ja: '田中' }), term('山')]],
  ['en\tKorean\n"Ng\nWei"\t응', [term('Ng Wei', { ko: '응' })]],
])('%j is read', (text, terms) => {
  expect(parseTerms(text, THREE)).toEqual({ ok: true, terms });
});

test.each([
  ['Acme\n\nTanaka = 田中', 'ambiguous_language', 3, '田中'],
  ['Acme, Inc.', 'ambiguous_language', 1, 'Inc.'],
  ['Seoul = 서울', 'ambiguous_language', 1, '서울'],
  ['en,ja,Tagalog\nAcme,アクメ,Akme', 'unknown_column', 1, 'Tagalog'],
  ['"Ng\nWei",ング\nAcme,アクメ\nAcme,アクミ', 'conflict', 4, 'Acme'],
  ['Acme\n"Bolt,ボルト\nCog', 'bad_quotes', 2, '"Bolt,ボルト'],
  ['x'.repeat(LENGTHS.term.max + 1), 'too_long', 1, 'x'.repeat(LENGTHS.term.max + 1)],
  [Array.from({ length: 999 }, (_, i) => i).join('\n'), 'too_many', MAX_TERMS + 1, String(MAX_TERMS)],
])('refusal %# names its reason, line and cell', (text, reason, line, value) => {
  expect(parseTerms(text, THREE)).toEqual({ ok: false, reason, line, value });
});

describe('for any list', () => {
  const piece = fc.constantFrom(...'aZé7 "\',;=＝，、:田ア한😀<', 'ja', 'ja: ', 'English', 'Term');
  const cell = fc.string({ unit: piece, minLength: 1, maxLength: 6 }).map(singleLine).filter(Boolean);
  const languages = fc.shuffledSubarray(LANGUAGE_CODES, { minLength: 1, maxLength: 3 });
  const listIn = (codes) =>
    fc.uniqueArray(
      fc.record({
        text: cell,
        translations: fc.dictionary(fc.constantFrom(...codes), cell, { noNullPrototype: true }),
      }),
      {
        selector: ({ text }) => text,
      },
    );

  test('what is formatted is read back the same', () => {
    const property = fc.property(listIn(LANGUAGE_CODES), languages, (terms, codes) => {
      expect(parseTerms(formatTerms(terms, codes), codes)).toEqual({ ok: true, terms });
    });
    fc.assert(property, SEEDED);
  });

  test('a spreadsheet with a header is read the same however it was saved', () => {
    const saving = fc.record({
      delimiter: fc.constantFrom('\t', ',', ';'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      bom: fc.constantFrom('', '\ufeff'),
      above: fc.constantFrom([], [['Glossary'], []], [['', '', '']]),
      naming: fc.constantFrom('englishName', 'nativeName', 'code'),
    });
    const sheet = languages.chain((codes) => fc.tuple(fc.constant(codes), listIn(codes)));
    const property = fc.property(sheet, saving, ([codes, terms], { bom, above, naming, ...options }) => {
      const header = ['Term', ...codes.map((code) => (LANGUAGES[code][naming] ?? code).toUpperCase())];
      const rows = terms.map(({ text, translations }) => [text, ...codes.map((code) => translations[code] ?? '')]);
      expect(parseTerms(bom + Papa.unparse([...above, header, ...rows], options), codes)).toEqual({ ok: true, terms });
    });
    fc.assert(property, SEEDED);
  });

  test('any text gives terms, or a line that it has', () => {
    const property = fc.property(fc.string({ unit: fc.oneof(piece, fc.constantFrom('\n', '\t')) }), (text) => {
      const parsed = parseTerms(text, THREE);
      expect(parsed.ok || (parsed.line >= 1 && parsed.line <= text.split('\n').length)).toBe(true);
    });
    fc.assert(property, SEEDED);
  });
});
