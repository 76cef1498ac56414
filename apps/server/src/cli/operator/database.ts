import { existsSync } from 'node:fs';
import { Problem } from '@mvm/captions';
import { openDatabase } from '../../platform/database/database.ts';
import { databaseFile } from '../../platform/database/sqlite.ts';
import type { Database } from '../../platform/database/tables.ts';

/** Opens a server's database, whether it runs or not. A mistyped folder must not pass for one with nothing in it. */
export async function withDatabase<Result>(dataDir: string, use: (db: Database) => Promise<Result>): Promise<Result> {
  if (!existsSync(databaseFile(dataDir))) {
    throw new Problem(`There is no database in ${dataDir}. Set MVM_DATA_DIR to the folder that the server uses.`);
  }
  const db = await openDatabase({ dataDir });
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}
