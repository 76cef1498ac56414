import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

const GZIP_MAGIC = Buffer.from([0x1f, 0x8b]);
/** Many times the largest model that is published packed. */
const LARGEST_BYTES = 1e9;

/** Unpacks a `.gz` file, and tells whether it could. Browsers and servers may have unpacked it already, under its name. */
export async function unpack(from: string, to: string, maxOutputLength = LARGEST_BYTES): Promise<boolean> {
  const bytes = await readFile(from);
  const isPacked = bytes.subarray(0, GZIP_MAGIC.length).equals(GZIP_MAGIC);
  const content = isPacked ? await promisify(gunzip)(bytes, { maxOutputLength }).catch(() => undefined) : bytes;
  if (content) await writeFile(to, content, { flush: true });
  return content !== undefined;
}
