import { fileURLToPath } from 'node:url';
import { readRecording } from '../recordings/read-recording.ts';
import { joinAudio } from '../voice/audio.ts';

export const SAMPLE_TEXT = 'The price is a little too high.';

/** That sentence, in Piper's public-domain LJ Speech voice. The file ends as the speech does. */
export async function readSample(): Promise<Float32Array> {
  const pieces = [];
  for await (const piece of readRecording(fileURLToPath(new URL('sentence.wav', import.meta.url)))) pieces.push(piece);
  return joinAudio(pieces);
}
