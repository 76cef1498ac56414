import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import webvtt from 'webvtt-parser';
import entities from 'webvtt-parser/html-entities.json';
import { gapLine } from '../gap.ts';
import { clockTime, transcriptFileName, transcriptText, transcriptVtt } from './index.ts';
import { ROW_WIDTH, widthOf } from './rows.ts';

const line = (offsetMs, sourceText, fields = {}) => ({
  speakerParticipantId: 'Ann',
  sourceLanguage: 'en',
  translations: {},
  isFinal: true,
  offsetMs,
  sourceText,
  ...fields,
});
const transcript = (lines, rest = {}) => ({
  heading: ['Weekly sync'],
  lines,
  language: 'en',
  nameOf: (id) => id,
  marks: { uncertain: '?', corrected: '訂正', untranslated: '未翻訳', gap: (length) => `欠落 · ${length}` },
  ...rest,
});

function readBack(vtt) {
  const { cues, errors } = new webvtt.WebVTTParser(entities).parse(vtt, 'subtitles');
  expect(errors).toEqual([]);
  const textOf = (node) => (node.type === 'text' ? node.value : node.children.map(textOf).join(''));
  return cues.map(({ startTime, endTime, tree }) => [startTime, endTime, textOf(tree)]);
}

test('the text gives final lines in spoken order, with their marks and the chosen language', () => {
  const lines = [
    line(3_847_000, 'Obrigado', { sourceLanguage: 'und', uncertain: true }),
    line(0, 'Hello', { translations: { ja: 'こんにちは', zh: '你好' }, corrected: true }),
    line(1000, '', { withdrawn: true }),
    line(2000, 'So', { isFinal: false }),
    line(3000, '会议', { sourceLanguage: 'zh' }),
    line(4000, '会議', { sourceLanguage: 'ja' }),
  ];
  const convertChinese = (text) => text.replace('会', '會').replace('议', '議');
  expect(transcriptText(transcript(lines, { language: 'ja', convertChinese })).split('\n\n')).toEqual([
    'Weekly sync',
    '[0:00] Ann (訂正)\nHello\nこんにちは',
    '[0:03] Ann (未翻訳)\n會議',
    '[0:04] Ann\n会議',
    '[1:04:07] Ann (?)\nObrigado\n',
  ]);
  expect(clockTime(-5)).toBe('0:00');
});

test('both formats mark each gap, and say when more is still to come', () => {
  const gap = (offsetMs, details) => gapLine({ speakerParticipantId: 'Ann', offsetMs }, details);
  const lines = [gap(5000, { durationMs: 65_000, everyone: true }), gap(1000, { durationMs: 400 }), line(80_000, 'Hi')];
  const unfinished = transcript(lines, { unfinishedNote: '作成中' });
  expect(transcriptText(unfinished).split('\n\n').slice(1)).toEqual([
    '[0:01] Ann (欠落 · 0:01)',
    '[0:05] (欠落 · 1:05)',
    '[1:20] Ann\nHi',
    '[1:20] (作成中)\n',
  ]);
  expect(readBack(transcriptVtt(unfinished))).toEqual([
    [1, 2, '(欠落 · 0:01)'],
    [5, 70, '(欠落 · 1:05)'],
    [80, 82, 'Hi'],
    [80, 82, '(作成中)'],
  ]);
});

test('in WebVTT, what people say and are called stays text', () => {
  const hostile = 'a --> b\n\n00:00.000 --> 00:01.000\n<i>&amp; c';
  const lines = [line(0, hostile, { speakerParticipantId: hostile })];
  expect(readBack(transcriptVtt(transcript(lines, { heading: [hostile, ''] })))).toEqual([
    [0, expect.any(Number), 'a --> b 00:00.000 --> 00:01.000 <i>&amp; c'],
  ]);
});

test("a cue ends when its speaker goes on, but not at another's words, and doesn't linger", () => {
  const lines = [
    line(0, 'One'),
    line(500, 'はい', { speakerParticipantId: 'Ben', sourceLanguage: 'ja', translations: { en: 'Yes' } }),
    line(1500.4, 'Two'),
    line(90_000_000, 'x'.repeat(420)),
  ];
  expect(readBack(transcriptVtt(transcript(lines)))).toEqual([
    [0, 1.5, 'One'],
    [0.5, 2.5, 'はい\nYes'],
    [1.5, 3.5, 'Two'],
    ...[0, 6, 12, 18, 24].map((second) => [90_000 + second, 90_006 + second, `${'x'.repeat(42)}\n${'x'.repeat(42)}`]),
  ]);
  expect(readBack(transcriptVtt(transcript([])))).toEqual([]);
});

const rowsOf = (lines, rest) => readBack(transcriptVtt(transcript(lines, rest))).map(([, , text]) => text.split('\n'));

test('a long line is shown in step with its translation, from the start of its speech to the end', () => {
  const said = 'We can ship 3,000 units by Friday, if the customs papers arrive tomorrow.';
  const translations = { ja: '通関書類が明日までに届けば、金曜日までに3,000個を出荷できます。' };
  const cues = readBack(
    transcriptVtt(transcript([line(1000, said, { translations, durationMs: 4321 })], { language: 'ja' })),
  );
  expect(cues).toEqual([
    [1, expect.any(Number), 'We can ship 3,000 units by Friday,\n通関書類が明日までに届けば、'],
    [cues[0][1], 5.321, 'if the customs papers arrive tomorrow.\n金曜日までに3,000個を出荷できます。'],
  ]);
});

test('Thai rows end between words', () => {
  const words = 'เรา สามารถ ส่ง สินค้า ได้ ภายใน สัปดาห์ หน้า ถ้า เอกสาร มา ถึง ก่อน เวลา ประชุม'.split(' ');
  const [[first, second], ...more] = rowsOf([line(0, words.join(''), { sourceLanguage: 'th' })], { language: 'th' });
  expect([first + second, more]).toEqual([words.join(''), []]);
  expect(words.map((_, count) => words.slice(0, count).join(''))).toContain(first);
});

test.each([true, false])('any cue has two short rows at most, and nothing is lost (word segmenter: %s)', (has) => {
  const { Segmenter } = Intl;
  onTestFinished(() => void Object.assign(Intl, { Segmenter }));
  if (!has) Object.assign(Intl, { Segmenter: undefined });
  const word = fc.constantFrom(
    ...'the |price, |3,000|円|。|「|会議は|価格|สินค้า|ที่|가격은 |मूल्य |👨‍👩‍👧|<&> |x'.split('|'),
    'y'.repeat(50),
  );
  const text = fc.array(word, { minLength: 1, maxLength: 60, size: 'max' }).map((words) => words.join(''));
  const squeezed = (rows) => rows.join('').replaceAll(' ', '');
  const property = fc.property(
    text,
    fc.option(text),
    fc.option(fc.nat(20_000), { nil: undefined }),
    (said, ja, durationMs) => {
      const lines = [
        line(0, said, { translations: { ja }, durationMs }),
        line(10, 'Yes', { speakerParticipantId: 'Ben', translations: { ja: 'はい' } }),
      ];
      const vtt = transcriptVtt(transcript(lines, { language: ja ? 'ja' : 'en' }));
      for (const [, , cue] of readBack(vtt)) {
        expect(cue.split('\n').length).toBeLessThanOrEqual(2);
        expect(Math.max(...cue.split('\n').map(widthOf))).toBeLessThanOrEqual(ROW_WIDTH);
      }
      const ofAnn = vtt.replace(/<v Ben>.*?<\/v>/s, '');
      const shown = (code) => [...ofAnn.matchAll(new RegExp(`<lang ${code}>(.*)</lang>`, 'g'))].map(([, row]) => row);
      const plain = (rows) => squeezed(rows).replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
      expect([plain(shown('en')), plain(shown('ja'))]).toEqual([squeezed([said]), squeezed([ja])]);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('right-to-left rows say so, and a name or number inside a row keeps its place', () => {
  const said = { sourceLanguage: 'ar', speakerParticipantId: 'عمر', translations: { en: 'Send عمر 25' } };
  const lines = [line(0, 'Zoom على +81 90 1234', said)];
  const rows = ['\u200f\u2067Zoom على \u200e+81 90 1234\u2069', '\u200eSend عمر\u200e 25'];
  expect(transcriptText(transcript(lines)).split('\n').slice(2, 5)).toEqual(['[0:00] \u200e\u2067عمر\u2069', ...rows]);
  expect(rowsOf(lines)).toEqual([rows]);
  // A mark inside the quoted phrase would turn its words round.
  expect(rowsOf([line(0, 'He said لدينا 200 وحدة today')])).toEqual([['\u200eHe said لدينا 200 وحدة today']]);
});

test("a file's name keeps the title's script, and fits any file system", () => {
  const day = new Date(2027, 0, 6);
  expect(transcriptFileName('../定例: Q1/Q2?', day, 'vtt')).toBe('定例 Q1 Q2 2027-01-06.vtt');
  expect(Buffer.byteLength(transcriptFileName('😀'.repeat(80), day, 'zh-Hant+en+ja.html'))).toBeLessThanOrEqual(255);
});
