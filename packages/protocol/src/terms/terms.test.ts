import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { LANGUAGE_CODES, LANGUAGES } from '../languages.ts';
import { LENGTHS, MAX_TERMS } from '../limits.ts';
import { singleLine } from '../text.ts';
import { addTerms, readTable, termsOf } from './index.ts';
import { LANGUAGE_NAMES } from '../writing/names.ts';

const THREE = ['en', 'ja', 'zh'];
const SEEDED = { seed: 7, numRuns: 500 };
const term = (text, translations = {}) => ({ text, translations });
const parseTerms = (text, languages) => termsOf(readTable(text, languages));
const names = (...texts) => texts.map((text) => term(text));
const BUDGET = [term('budget', { ja: '予算' })];
const SERVER = [term('server', { ja: 'サーバー' })];

test.each([
  ['English\tJapanese\nbudget\t予算', BUDGET],
  ['Product,Japanese\nbudget,予算', BUDGET],
  ['Inglés;Japonés\nbudget;予算', BUDGET],
  ['영어，일본어\nbudget，予算', BUDGET],
  ['| English | 日本語 |\n|:--|--:|\n| **budget** | 予算 |', BUDGET],
  ['日本語\t英語\n予算\tbudget', [term('予算', { en: 'budget' })]],
  ['中文\t英文\n预算\tbudget', [term('预算', { en: 'budget' })]],
  ['用語,備考\nKintone,社内ツール', names('Kintone')],
  ['Term,Notes\nKintone,our tool', names('Kintone')],
  ['No.,Name\n1,Kintone', names('Kintone')],
  ['Name\nKintone', names('Kintone')],
  ['Word\nExcel', names('Word', 'Excel')],
  ['Kintone、サイボウズ', names('Kintone', 'サイボウズ')],
  ['Kintone，サイボウズ', names('Kintone', 'サイボウズ')],
  ['金蝶，用友，Slack\nserver：サーバー', [...names('金蝶', '用友', 'Slack'), ...SERVER]],
  ['Glossary\nKept by Ann\nEnglish,Japanese\nbudget,予算', BUDGET],
  ['Glossary\t2027\nEnglish\tJapanese\tNotes\nbudget\t予算\tnew', BUDGET],
  ['sep=;\nserver;サーバー\nbudget;予算', [...SERVER, ...BUDGET]],
  ['# Glossary\n# of units = ja: 台数', [term('# of units', { ja: '台数' })]],
  ['Glossary\nProduct,Japanese\nbudget,予算', BUDGET],
  ['Re:ゼロ\nserver = サーバー', [term('Re:ゼロ'), ...SERVER]],
  ['10:30 sync', names('10:30 sync')],
  ['ＫＰＩ\tKPI', names('ＫＰＩ')],
  ['Kintone, Slack, Zoom', names('Kintone', 'Slack', 'Zoom')],
  ['- Kintone\n• Slack\n・サイボウズ', names('Kintone', 'Slack', 'サイボウズ')],
  ['1. Kintone\n2) Slack\n3.サイボウズ\n2.5D', names('Kintone', 'Slack', 'サイボウズ', '2.5D')],
  ['1\tKintone\n2\tSlack', names('Kintone', 'Slack')],
  ['server: サーバー', SERVER],
  ['- server → サーバー', SERVER],
  ['Kintone\nserver = サーバー\nAcme\tアクメ', [term('Kintone'), ...SERVER, term('Acme', { ja: 'アクメ' })]],
  ['No.\tEN\tJP\n1\tbudget\t予算', BUDGET],
  ['1、金蝶\n2、用友', names('金蝶', '用友')],
  ['1,000 yen', names('1,000 yen')],
  ['Acme,Inc. = アクメ', [term('Acme,Inc.', { ja: 'アクメ' })]],
  ['1,server,サーバー', SERVER],
  ['Term,Translation\nserver,サーバー', SERVER],
  ['target,ターゲット', [term('target', { ja: 'ターゲット' })]],
  ['KPI\tKPI', names('KPI')],
  ['KPI\tKPI\nserver\tサーバー', [term('KPI', { ja: 'KPI' }), ...SERVER]],
  ['Tanaka, Aiko\nMission: Impossible\nAcme, Inc.', names('Tanaka, Aiko', 'Mission: Impossible', 'Acme, Inc.')],
  ['server = サーバー\n田中 = Tanaka', [...SERVER, term('田中', { en: 'Tanaka' })]],
  [
    'Ng Wei\n"Acme, Inc." = アクメ\nroadmap = ja: 工程表 = zh: 路线图',
    [term('Ng Wei'), term('Acme, Inc.', { ja: 'アクメ' }), term('roadmap', { ja: '工程表', zh: '路线图' })],
  ],
  ['English,Japanese,Chinese,Notes\nAcme,アクメ,顶点,our client', [term('Acme', { ja: 'アクメ', zh: '顶点' })]],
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
  ['Acme\n\nTanaka = 田中', 'unknown', 3, '田中'],
  ['budget\t予算', 'unknown', 1, '予算'],
  ['用語,読み\n納期,のうき', 'unknown', 2, 'のうき'],
  ['Term,Owner\nKintone,Ann', 'unknown', 2, 'Ann'],
  ['Seoul = 서울', 'unknown', 1, '서울'],
  ['en,ja,Tagalog\nAcme,アクメ,Akme', 'unknown', 2, 'Akme'],
  ['"Ng\nWei",ング\nAcme,アクメ\nAcme,アクミ', 'conflict', 4, 'Acme'],
  ['Acme\n"Bolt,ボルト\nCog', 'bad_quotes', 2, '"Bolt ボルト'],
  ['x'.repeat(LENGTHS.term.max + 1), 'too_long', 1, 'x'.repeat(LENGTHS.term.max + 1)],
  [Array.from({ length: 999 }, (_, i) => i).join('\n'), 'over_limit', MAX_TERMS + 1, String(MAX_TERMS)],
])('refusal %# names its reason, line and cell', (text, reason, line, value) => {
  expect(parseTerms(text, THREE)).toEqual({ ok: false, reason, line, value });
});

test.each([
  ['Tanaka, Aiko\nMission: Impossible', names('Tanaka, Aiko', 'Mission: Impossible')],
  ['name = es: nombre', [term('name', { es: 'nombre' })]],
  ['budget = en: budget = es: presupuesto', [term('budget', { en: 'budget', es: 'presupuesto' })]],
])('%j is read among languages that share a script', (text, terms) => {
  expect(parseTerms(text, ['en', 'es', 'ja'])).toEqual({ ok: true, terms });
});

test('the host can overrule the header and the columns', () => {
  const table = readTable('Ours\tTheirs\tWho\nbudget\t予算\tAnn', THREE, true);
  const read = (...roles) => termsOf({ ...table, columns: table.columns.map((c, i) => ({ ...c, role: roles[i] })) });
  expect(table.columns.map(({ role }) => role)).toEqual(['term', undefined, undefined]);
  expect(read('term', 'ja', 'ignore').terms).toEqual(BUDGET);
  expect(read('en', 'term', 'term').terms).toEqual([term('予算', { en: 'budget' }), term('Ann')]);
  expect(termsOf(readTable('Name\nKintone', THREE, false)).terms).toEqual(names('Name', 'Kintone'));
});

test('a language’s code or country is a term, unless the meeting or the other headings say otherwise', () => {
  expect(parseTerms('IT\tInformatik', ['en', 'de'])).toMatchObject({ ok: false, reason: 'unknown' });
  expect(parseTerms('Vietnam\nIndonesia', THREE).terms).toEqual(names('Vietnam', 'Indonesia'));
  expect(parseTerms('en,id\nbudget,anggaran', ['en', 'id']).terms).toEqual([term('budget', { id: 'anggaran' })]);
  expect(parseTerms('ID,en,ja\nA1,budget,予算', THREE).terms).toEqual(BUDGET);
});

test.each(LANGUAGE_CODES)('the names of %s are those of Intl', (code) => {
  const inEach = [...LANGUAGE_CODES, 'zh-Hant'].map((tag) =>
    `${tag === 'id' ? 'bahasa ' : ''}${new Intl.DisplayNames(tag, { type: 'language' }).of(code)}`.toLocaleLowerCase(
      tag,
    ),
  );
  expect(LANGUAGE_NAMES[code]).toBe([...new Set(inEach)].join('|'));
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

  test('a paste never removes or changes a saved term, and adds all the others', () => {
    const pastes = listIn(THREE).chain((saved) => {
      const known = fc.constantFrom('Term', ...saved.map(({ text }) => text));
      return fc.tuple(fc.constant(saved), fc.array(fc.array(fc.oneof(cell, known), { maxLength: 3 })));
    });
    const role = fc.constantFrom('term', 'ignore', ...THREE);
    const choices = [fc.constantFrom('\t', ',', ' = '), fc.boolean(), fc.infiniteStream(role)];
    const property = fc.property(pastes, ...choices, ([saved, rows], separator, header, roles) => {
      const before = structuredClone(saved);
      const table = readTable(rows.map((cells) => cells.join(separator)).join('\n'), THREE, header);
      const read = termsOf({ ...table, columns: table.columns.map((c) => ({ ...c, role: roles.next().value })) });
      fc.pre(read.ok);
      const { terms, added, skipped } = addTerms(saved, read.terms);
      expect(terms).toEqual([...added, ...before]);
      expect(new Set(terms.map(({ text }) => text)).size).toBe(terms.length);
      expect(added.length + skipped.length).toBe(read.terms.length);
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
      naming: fc.constantFrom(
        (code) => new Intl.DisplayNames('en', { type: 'language' }).of(code),
        (code) => LANGUAGES[code].nativeName,
        (code) => code,
      ),
    });
    const sheet = languages.chain((codes) => fc.tuple(fc.constant(codes), listIn(codes)));
    const property = fc.property(sheet, saving, ([codes, terms], { bom, above, naming, ...options }) => {
      const header = ['Term', ...codes.map((code) => naming(code).toUpperCase())];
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
