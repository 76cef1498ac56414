import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { Problem } from '@mvm/captions';
import { databaseFile } from '../../platform/database/sqlite.ts';
import { withDatabase } from './database.ts';
import { copyLastingRecords } from './lasting-records.ts';
import { print, type OperatorOptions } from './output.ts';

export async function restore(source: string, options: OperatorOptions): Promise<void> {
  const folder = resolve(source);
  if (!existsSync(databaseFile(folder))) throw new Problem(`There is no backup in ${folder}.`);
  const counts = await withDatabase({ dataDir: folder }, (backup) =>
    withDatabase(options, (db) => copyLastingRecords(backup, db), { mustExist: false }),
  );
  print({ folder, ...counts }, options, ({ accounts, meetings }) => [
    `Restored from ${folder} (accounts: ${accounts}, meetings: ${meetings}). Hosts must sign in again.`,
  ]);
}
