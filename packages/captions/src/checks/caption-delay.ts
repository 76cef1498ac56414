import { setTimeout as sleep } from 'node:timers/promises';
import type { Engine } from '../engine.ts';
import { joinAudio, millisecondsOf, samplesIn } from '../voice/audio.ts';
import { readSample } from './sample.ts';

/** Outlasts the longest pause that ends a line. */
const SILENCE_MS = 1500;
const PACKET_MS = 20;
const TAKES = 3;

/** Infinite if no line came. */
async function playOnce(engine: Engine, speech: Float32Array): Promise<number> {
  let finalAt = Infinity;
  const ignore = () => undefined;
  const speaker = engine.speaker(
    {
      id: 'check',
      languages: () => ['en', 'ja'],
      readLanguages: () => ['ja'],
      terms: () => [],
      // A final line comes again with its translation.
      onCaption: ({ isFinal }) => isFinal && (finalAt = performance.now()),
      onDrop: ignore,
      onError: ignore,
    },
    'live',
  );
  const pcm = joinAudio([speech, new Float32Array(samplesIn(SILENCE_MS))]);
  const startedAt = performance.now();
  for (let ms = 0; samplesIn(ms) < pcm.length; ms += PACKET_MS) {
    await sleep(Math.max(0, startedAt + ms + PACKET_MS - performance.now()));
    await speaker.hear(pcm.subarray(samplesIn(ms), samplesIn(ms + PACKET_MS)), ms);
  }
  await speaker.flush();
  speaker.leave();
  return Math.max(0, finalAt - startedAt - millisecondsOf(speech.length));
}

/** The median milliseconds from the end of a sentence, spoken at its own pace, to its line in another language. */
export async function measureCaptionDelay(engine: Engine): Promise<number> {
  const speech = await readSample();
  const delays = [];
  for (let take = 0; take < TAKES; take++) delays.push(await playOnce(engine, speech));
  return delays.sort((a, b) => a - b)[TAKES >> 1] ?? Infinity;
}
