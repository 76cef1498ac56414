import { readFile, writeFile } from 'node:fs/promises';
import { clipPath } from '@mvm/captions/testing';
import { test } from '@playwright/test';

const HEADER_BYTES = 44;
const BYTES_PER_SECOND = 2 * 16_000;

/** A person who says one test clip again and again, with a pause between. */
export async function saying(clip: string, pauseSeconds = 5) {
  const wav = Buffer.concat([await readFile(clipPath(clip)), Buffer.alloc(pauseSeconds * BYTES_PER_SECOND)]);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - HEADER_BYTES, HEADER_BYTES - 4);
  const speech = test.info().outputPath(clip);
  await writeFile(speech, wav);
  return { speech, repeatSpeech: true };
}
