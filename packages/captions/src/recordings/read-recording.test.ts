import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { clipPath, readAll } from '../testing/clips.ts';

const folder = mkdtempSync(join(tmpdir(), 'mvm-recordings-'));
afterAll(() => rmSync(folder, { recursive: true }));
function saved(name, bytes) {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}
function firstPart(name) {
  const bytes = readFileSync(clipPath(name));
  return bytes.subarray(0, bytes.length * 0.7);
}
const loudness = (pcm) => Math.sqrt(pcm.reduce((sum, sample) => sum + sample * sample, 0));

test.each([
  'en-8k.flac',
  'en-stereo-44k.mp3',
  'en.m4a',
  'en-video.mov',
  'en-fragmented.mp4',
  'en-live.webm',
  'en-vorbis.webm',
  'en.ogg',
  'en.opus',
])('%s has the length and loudness of the same speech as WAV', async (name) => {
  const [original, other] = [await readAll(clipPath('en.wav')), await readAll(clipPath(name))];
  expect(other.length / original.length).toBeCloseTo(1, 1);
  expect(loudness(other) / loudness(original)).toBeGreaterThan(0.85);
  expect(loudness(other) / loudness(original)).toBeLessThan(1.05);
});

test('the format is told by the contents, not the name', async () => {
  expect(await readAll(saved('録音.MP3', readFileSync(clipPath('en.wav'))))).toEqual(await readAll(clipPath('en.wav')));
  expect(await readAll(saved('a.wav', readFileSync(clipPath('en.m4a'))))).toEqual(await readAll(clipPath('en.m4a')));
});

test.each(['en-fragmented.mp4', 'en-video.mov', 'en-live.webm', 'en.opus'])(
  '%s, cut off, is read as far as it goes',
  async (name) => {
    const [whole, part] = [await readAll(clipPath(name)), await readAll(saved(name, firstPart(name)))];
    expect(part.length).toBeGreaterThan(whole.length / 3);
    expect(part.slice(0, 8000)).toEqual(whole.slice(0, 8000));
  },
);

test('a pause in which nothing was recorded keeps its length', async () => {
  const [plain, paused] = [await readAll(clipPath('en-live.webm')), await readAll(clipPath('en-pause.webm'))];
  expect((paused.length - plain.length) / 16_000).toBeCloseTo(5, 0);
});

test.each([
  ['there is no such file', () => join(folder, 'missing.wav')],
  ['it is a folder', () => folder],
  ['it is in no format that can be read', () => saved('notes.wav', 'These are the minutes of the meeting.')],
  ['it has no sound track', () => clipPath('no-sound.mp4')],
  ['it is damaged, or was cut off before its index was written', () => saved('cut.m4a', firstPart('en.m4a'))],
  ['it holds no sound', () => saved('empty.wav', '')],
  ['it holds no sound', () => saved('header.wav', readFileSync(clipPath('en.wav')).subarray(0, 44))],
])('a refusal says that %s', async (cause, make) => {
  const path = make();
  await expect(readAll(path)).rejects.toThrow(`Can't read ${path}: ${cause}.`);
});

test('a float WAV whose header leaves its samples unaligned is read, even if it was cut short', async () => {
  const samples = Float32Array.from({ length: 40_000 }, (_, i) => Math.sin(i / 9) / 2);
  // As sox writes it: an 18-byte format chunk, for mono 32-bit floats at 16 kHz.
  const format = Buffer.from('12000000' + '03000100' + '803e0000' + '00fa0000' + '040020000000', 'hex');
  const size = Buffer.from(Uint32Array.of(samples.byteLength).buffer);
  const parts = ['RIFF', size, 'WAVEfmt ', format, 'data', size, samples.buffer];
  const wav = Buffer.concat(parts.map((part) => Buffer.from(part)));
  expect(await readAll(saved('float.wav', wav))).toEqual(samples);
  expect(await readAll(saved('cut.wav', wav.subarray(0, -6)))).toEqual(samples.slice(0, -2));
});
