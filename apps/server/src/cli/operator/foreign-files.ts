import { FileKeys } from '../../files/keys.ts';
import { openFileStore } from '../../platform/file-store/open.ts';
import { withDatabase } from './database.ts';
import { print, type OperatorOptions } from './output.ts';

export async function foreignFiles(options: OperatorOptions & { s3Url?: string }, deleted: boolean): Promise<void> {
  const keys = await withDatabase(options, (db) => FileKeys.load(db));
  const store = await openFileStore(options);
  let files = 0;
  for await (const page of store.keys()) {
    const { foreignKeys } = keys.sort(page);
    files += foreignKeys.length;
    if (deleted) for (const key of foreignKeys) await store.delete(key);
  }
  print({ files, deleted }, options, () => [
    `Files that a server on another database stored: ${files}.`,
    ...(files === 0 ? [] : [deleted ? 'They are deleted.' : 'If that database is gone for good, add --delete.']),
  ]);
}
