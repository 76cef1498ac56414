import { type DatabaseOptions, openDatabase } from '../../platform/database/database.ts';
import type { Database } from '../../platform/database/tables.ts';

/** Opens a server's database, whether it runs or not. A mistyped place must not pass for one with nothing in it. */
export async function withDatabase<Result>(
  options: DatabaseOptions,
  use: (db: Database) => Promise<Result>,
  { mustExist = true } = {},
): Promise<Result> {
  const db = await openDatabase(options, { mustExist });
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}
