import { emptyLog, openSqlite } from './sqlite.ts';
import type { Database } from './tables.ts';

export interface DatabaseOptions {
  dataDir: string;
}

/** Opens the database, and brings its schema up to date. */
export const openDatabase = ({ dataDir }: DatabaseOptions): Promise<Database> => openSqlite(dataDir);

/** Removes what remains of deleted rows. False if it must be tried again. */
export const scrubDeleted = (db: Database): Promise<boolean> => emptyLog(db);
