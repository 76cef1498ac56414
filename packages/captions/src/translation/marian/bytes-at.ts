import { readSync } from 'node:fs';

/** Part of an open file, in a buffer of its own. */
export function bytesAt(fd: number, from: number, length: number): Buffer {
  const bytes = Buffer.alloc(length);
  if (readSync(fd, bytes, 0, length, from) !== length) throw new Error('a file is cut short');
  return bytes;
}
