import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { type FileStore, PAGE_KEYS } from './file-store.ts';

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
    async *keys() {
      const names = (await readdir(folder).catch(unlessMissing)) ?? [];
      for (let at = 0; at < names.length; at += PAGE_KEYS) yield names.slice(at, at + PAGE_KEYS);
    },
  };
}
