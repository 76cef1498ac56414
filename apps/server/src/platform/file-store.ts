import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { Readable } from 'node:stream';

/** Bytes under keys that the server chooses, never under a user's name for them. */
export interface FileStore {
  /** Resolves to the size once the bytes would survive a power cut. After a failure, some of them may remain. */
  put(key: string, bytes: AsyncIterable<Uint8Array>): Promise<number>;
  get(key: string): Promise<Readable | undefined>;
  delete(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

function unlessMissing(error: unknown): undefined {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
}

/** A new file is lost in a power cut unless the folder that names it is synced too. */
async function syncFolder(path: string): Promise<void> {
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Keeps files in `files/` in the data folder, for its owner's eyes only. */
export function folderStore(dataDir: string): FileStore {
  const folder = resolve(dataDir, 'files');
  const pathOf = (key: string) => resolve(folder, key);

  return {
    async put(key, bytes) {
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(dirname(folder));
      const file = await open(pathOf(key), 'wx', 0o600);
      try {
        for await (const chunk of bytes) await file.writeFile(chunk);
        await file.sync();
        await syncFolder(folder);
        return (await file.stat()).size;
      } finally {
        await file.close();
      }
    },
    get: (key) => open(pathOf(key), 'r').then((file) => file.createReadStream(), unlessMissing),
    delete: (key) => rm(pathOf(key), { force: true }),
    keys: async (prefix) => (await readdir(folder).catch(unlessMissing))?.filter((key) => key.startsWith(prefix)) ?? [],
  };
}
