import { expect, test } from 'vitest';
import webvtt from 'webvtt-parser';
import entities from 'webvtt-parser/html-entities.json';
import { gapLine } from '../gap.ts';
import { clockTime, transcriptFileName, transcriptText, transcriptVtt } from './index.ts';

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
    [1, 3, '(欠落 · 0:01)'],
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
    line(90_000_000, 'x'.repeat(1000)),
  ];
  expect(readBack(transcriptVtt(transcript(lines)))).toEqual([
    [0, 1.5, 'One'],
    [0.5, 2.5, 'はい\nYes'],
    [1.5, 3.5, 'Two'],
    [90_000, 90_030, 'x'.repeat(1000)],
  ]);
  expect(readBack(transcriptVtt(transcript([])))).toEqual([]);
});

test("a file's name keeps the title's script, and fits any file system", () => {
  const day = new Date(2027, 0, 6);
  expect(transcriptFileName('../定例: Q1/Q2?', day, 'vtt')).toBe('定例 Q1 Q2 2027-01-06.vtt');
  expect(Buffer.byteLength(transcriptFileName('😀'.repeat(80), day))).toBeLessThanOrEqual(255);
});
