import { rename, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { Problem } from '../problem.ts';
import { cached } from './cached.ts';
import { type Checksum, matchesChecksum } from './checksum.ts';
import { impostorAt } from './impostor.ts';
import { throwIfImpostor } from './request.ts';
import { transfer } from './transfer.ts';
import { unpack } from './unpack.ts';

export interface Expected extends Checksum {
  /** It travels as gzip. The sum and the size are those of the unpacked file. */
  packed?: boolean;
}

/** A server keeps trying for its models, and would fetch a mirror's wrong copy every few minutes. */
const WRONG_COPY_PAUSE_MS = 6 * 3_600_000;
const wrongCopies = new Map<string, number>();

/** Moves what has arrived to `tempPath`, and tells whether it is the expected file. */
async function takeIn(partPath: string, tempPath: string, expected: Expected): Promise<boolean> {
  if (!expected.packed) await rename(partPath, tempPath);
  else if (!(await unpack(partPath, tempPath, expected.size))) return false;
  return matchesChecksum(tempPath, expected);
}

/** Fetches `url` to `tempPath`, by way of a file beside `path` that a later run can go on from. */
export async function fetchChecked(url: string, path: string, tempPath: string, expected: Expected): Promise<void> {
  const partPath = `${path}.part`;
  const damaged = new Problem(
    `${basename(path)} arrived damaged twice (wrong checksum). Check any proxy or mirror, then start again.`,
  );
  if (Date.now() < (wrongCopies.get(url) ?? 0)) throw damaged;
  let impostor;
  // The second pass starts from nothing, in case the bytes kept from an earlier run were the bad ones.
  for (let pass = 0; pass < 2; pass++) {
    await transfer(url, partPath, basename(path));
    impostor = await impostorAt(partPath);
    const isRight = !impostor && (await takeIn(partPath, tempPath, expected));
    await rm(partPath, { force: true });
    if (isRight) return;
  }
  throwIfImpostor(url, impostor);
  wrongCopies.set(url, Date.now() + WRONG_COPY_PAUSE_MS);
  throw damaged;
}

/** Gives `path`, and fetches it from `url` only if it is missing. */
export function download(url: string, path: string, checksum: Checksum = {}): Promise<string> {
  return cached(path, (tempPath) => fetchChecked(url, path, tempPath, checksum));
}
