import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Engine } from '../engine.ts';
import { readRecording } from '../recordings/read-recording.ts';
import { joinAudio, millisecondsOf, samplesIn } from '../voice/audio.ts';

/** "The price is a little too high", in Piper's public-domain LJ Speech voice. The file ends as the speech does. */
const SENTENCE = fileURLToPath(new URL('sentence.wav', import.meta.url));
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
  return Math.max(0, finalAt - startedAt - millisecondsOf(speech.length));
}

/** The median milliseconds from the end of a sentence, spoken at its own pace, to its line in another language. */
export async function measureCaptionDelay(engine: Engine): Promise<number> {
  const pieces = [];
  for await (const piece of readRecording(SENTENCE)) pieces.push(piece);
  const delays = [];
  for (let take = 0; take < TAKES; take++) delays.push(await playOnce(engine, joinAudio(pieces)));
  return delays.sort((a, b) => a - b)[TAKES >> 1] ?? Infinity;
}
