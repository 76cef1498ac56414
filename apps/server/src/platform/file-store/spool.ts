import { randomUUID } from 'node:crypto';
import { type FileHandle, open, rm } from 'node:fs/promises';
import { join } from 'node:path';

const CHUNK_BYTES = 64 * 1024;

/** Unlike the handle's own stream, it leaves the file open when its reader gives up. */
async function* chunksOf(file: FileHandle): AsyncIterable<Uint8Array> {
  for (let position = 0; ;) {
    const { buffer, bytesRead } = await file.read({ buffer: Buffer.allocUnsafe(CHUNK_BYTES), position });
    if (bytesRead === 0) return;
    position += bytesRead;
    yield buffer.subarray(0, bytesRead);
  }
}

/** Holds bytes on the disk while `use` reads them, as often as it likes. The file has no name, so no crash leaves it. */
export async function spool<Result>(
  folder: string,
  bytes: AsyncIterable<Uint8Array>,
  use: (size: number, read: () => AsyncIterable<Uint8Array>) => Promise<Result>,
): Promise<Result> {
  const path = join(folder, `upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await rm(path);
    for await (const chunk of bytes) await file.writeFile(chunk);
    return await use((await file.stat()).size, () => chunksOf(file));
  } finally {
    await file.close();
  }
}
