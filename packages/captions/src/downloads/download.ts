import { rename, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { Problem } from '../problem.ts';
import { cached } from './cached.ts';
import { type Checksum, matchesChecksum } from './checksum.ts';
import { transfer } from './transfer.ts';

/** Fetches `url` to `tempPath`, by way of a file beside `path` that a later run can go on from. */
export async function fetchChecked(url: string, path: string, tempPath: string, checksum: Checksum): Promise<void> {
  const partPath = `${path}.part`;
  // The second pass starts from nothing, in case the bytes kept from an earlier run were the bad ones.
  for (let pass = 0; pass < 2; pass++) {
    await transfer(url, partPath, basename(path));
    if (await matchesChecksum(partPath, checksum)) return rename(partPath, tempPath);
    await rm(partPath);
  }
  throw new Problem(
    `${basename(path)} arrived damaged twice (wrong checksum). Check any proxy or mirror, then try again.`,
  );
}

/** Gives `path`, and fetches it from `url` only if it is missing. */
export function download(url: string, path: string, checksum: Checksum = {}): Promise<string> {
  return cached(path, (tempPath) => fetchChecked(url, path, tempPath, checksum));
}
