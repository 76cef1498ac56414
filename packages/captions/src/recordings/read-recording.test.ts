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
const loudness = (pcm) => Math.sqrt(pcm.reduce((sum, sample) => sum + sample * sample, 0));

test.each(['en-8k.flac', 'en-stereo-44k.mp3'])(
  '%s has the length and loudness of the same speech as WAV',
  async (name) => {
    const [original, other] = [await readAll(clipPath('en.wav')), await readAll(clipPath(name))];
    expect(other.length / original.length).toBeCloseTo(1, 1);
    expect(loudness(other) / loudness(original)).toBeGreaterThan(0.85);
    expect(loudness(other) / loudness(original)).toBeLessThan(1.05);
  },
);

test('the format is told by the contents, not the name', async () => {
  expect(await readAll(saved('録音.MP3', readFileSync(clipPath('en.wav'))))).toEqual(await readAll(clipPath('en.wav')));
});

test.each([
  ['there is no such file', () => join(folder, 'missing.wav')],
  ['it is a folder', () => folder],
  ['it is not WAV, FLAC or MP3', () => saved('notes.wav', 'These are the minutes of the meeting.')],
  ['it holds no sound', () => saved('empty.wav', '')],
  ['it holds no sound', () => saved('header.wav', readFileSync(clipPath('en.wav')).subarray(0, 44))],
])('a refusal says that %s', async (cause, make) => {
  const path = make();
  await expect(readAll(path)).rejects.toThrow(`Can't read ${path}: ${cause}.`);
});
