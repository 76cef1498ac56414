import { expect, test } from 'vitest';
import { clipPath, readAll } from '../testing/clips.ts';
import { joinAudio, samplesIn } from './audio.ts';
import { loadVoiceDetectors } from './detector.ts';

const newDetector = await loadVoiceDetectors();
const [en, ja] = await Promise.all(['en.wav', 'ja.wav'].map((name) => readAll(clipPath(name))));
const pause = new Float32Array(samplesIn(1200));

/** The detector's summed belief in `pcm`, once it has heard the sounds before. */
async function voiceIn(pcm, before) {
  const detect = newDetector();
  for await (const step of detect(joinAudio(before))) void step;
  let sum = 0;
  for await (const step of detect(pcm)) sum += step.isSpeech ? step.voice : 0;
  return sum;
}

test.each([30, 40])('a voice %i dB quieter is heard as well after loud ones as alone', async (db) => {
  for (const clip of [en, ja]) {
    const quiet = clip.map((sample) => sample * 10 ** (-db / 20));
    const alone = await voiceIn(quiet, [pause]);
    expect(alone).toBeGreaterThan(20);
    expect(await voiceIn(quiet, [ja, pause, en, pause])).toBeGreaterThan(0.95 * alone);
  }
});
