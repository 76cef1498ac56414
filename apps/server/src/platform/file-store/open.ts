import { Problem } from '@mvm/captions';
import type { FileStore } from './file-store.ts';
import { folderStore } from './folder.ts';

export interface FileStoreOptions {
  dataDir: string;
  /** A bucket, in place of the data folder. */
  s3Url?: string;
}

/** A bucket that can't be used is thrown as a `Problem`. */
export async function openFileStore({ dataDir, s3Url }: FileStoreOptions): Promise<FileStore> {
  const folder = folderStore(dataDir);
  if (!s3Url) return folder;
  // They could be neither opened nor deleted any more.
  if (!(await folder.keys().next()).done)
    throw new Problem(`MVM_S3_URL is set, but ${dataDir} holds shared files. Move all in its "files" to the bucket.`);
  return (await import('./s3.ts')).openS3(s3Url, dataDir);
}
