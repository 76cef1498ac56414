import { expect, test } from 'vitest';
import { Mixer } from './mixer.ts';

const tone = (period) => Float32Array.from({ length: 16_000 }, (_, i) => Math.sin(i / period) / 2);
const voice = tone(9);
const [inverted, silent] = [voice.map((sample) => -sample), new Float32Array(voice.length)];
const distance = (a, b) => Math.max(...a.map((sample, i) => Math.abs(sample - b[i])));

test.each([
  ['the same', [voice, voice]],
  ['inverted', [voice, inverted]],
  ['silent on the left', [silent, voice]],
  ['silent and inverted', [voice, silent, inverted, silent]],
])('channels that are %s give the voice at its own level', (_, channels) => {
  expect(distance(new Mixer().mix(channels), voice)).toBeLessThan(1e-6);
});

test('two voices on two channels are both heard', () => {
  const other = tone(14);
  const both = voice.map((sample, i) => (sample + other[i]) / 2);
  expect(distance(new Mixer().mix([voice, other]), both)).toBeLessThan(1e-6);
});

test('a channel that is inverted only later is followed', () => {
  const mixer = new Mixer();
  for (let second = 0; second < 20; second++) mixer.mix([voice, second < 15 ? voice : inverted]);
  expect(distance(mixer.mix([voice, inverted]), voice)).toBeLessThan(1e-6);
});
