import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

export interface Checksum {
  sha256?: string;
  /** Git's id for the content, which is what the hub gives for small files. */
  gitBlob?: string;
  /** In bytes. */
  size?: number;
}

async function digest(path: string, algorithm: string, header = ''): Promise<string> {
  const hash = createHash(algorithm).update(header);
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** True also when there is no sum to compare with. */
export async function matchesChecksum(path: string, { sha256, gitBlob, size }: Checksum): Promise<boolean> {
  const bytes = (await stat(path)).size;
  if (bytes !== (size ?? bytes)) return false;
  if (sha256) return (await digest(path, 'sha256')) === sha256.toLowerCase();
  if (gitBlob) return (await digest(path, 'sha1', `blob ${bytes}\0`)) === gitBlob;
  return true;
}
