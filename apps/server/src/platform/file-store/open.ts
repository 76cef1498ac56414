import type { FileStore } from './file-store.ts';
import { folderStore } from './folder.ts';

export interface FileStoreOptions {
  dataDir: string;
  /** A bucket, in place of the data folder. */
  s3Url?: string;
}

/** A bucket that can't be used is thrown as a `Problem`. */
export async function openFileStore({ dataDir, s3Url }: FileStoreOptions): Promise<FileStore> {
  return s3Url ? (await import('./s3.ts')).openS3(s3Url, dataDir) : folderStore(dataDir);
}
