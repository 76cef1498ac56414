import { constants, existsSync } from 'node:fs';
import { access, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { type Checksum, matchesChecksum } from './checksum.ts';
import { impostorAt } from './impostor.ts';

const receiptPath = (path: string) => `${path}.checked`;

async function receiptFor(path: string, sha256: string): Promise<string> {
  const { size, mtimeMs } = await stat(path);
  return `${sha256} ${size} ${mtimeMs}\n`;
}

/** Notes that the file now at `madePath`, and soon at `path`, has this sum. Without the note it is only hashed again. */
export async function keepReceipt(path: string, sha256: string, madePath = path): Promise<void> {
  await writeFile(receiptPath(path), await receiptFor(madePath, sha256)).catch(() => undefined);
}

const isReadOnly = (folder: string) =>
  access(folder, constants.W_OK).then(
    () => false,
    () => true,
  );

/** Whether the cache holds the file, and not something in its place. A file is hashed once, and again if it changes. */
export async function isIntact(path: string, { sha256, size }: Checksum = {}): Promise<boolean> {
  if (!existsSync(path) || (await impostorAt(path))) return false;
  // A read-only cache keeps no receipt, so there the size has to do.
  if (!sha256 || (await isReadOnly(dirname(path)))) return matchesChecksum(path, { size });
  if ((await readFile(receiptPath(path), 'utf8').catch(() => '')) === (await receiptFor(path, sha256))) return true;
  if (!(await matchesChecksum(path, { sha256, size }))) return false;
  await keepReceipt(path, sha256);
  return true;
}
