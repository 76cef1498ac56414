import { fileURLToPath } from 'node:url';
import { readRecording } from '../recordings/read-recording.ts';
import { joinAudio } from '../voice/audio.ts';

export const clipPath = (name: string) => fileURLToPath(new URL(`clips/${name}`, import.meta.url));

export async function readAll(path: string) {
  const pieces = [];
  for await (const piece of readRecording(path)) pieces.push(piece);
  return joinAudio(pieces);
}
