import { existsSync } from 'node:fs';
import { Problem } from '@mvm/captions';
import { isPostgres } from './dialect.ts';
import { databaseFile, emptyLog, openSqlite } from './sqlite.ts';
import { storableText } from './storable-text.ts';
import type { Database } from './tables.ts';

export interface DatabaseOptions {
  dataDir: string;
  /** PostgreSQL, in place of SQLite in the data folder. */
  databaseUrl?: string;
}

async function connect({ dataDir, databaseUrl }: DatabaseOptions, mustExist: boolean): Promise<Database> {
  if (databaseUrl) return (await import('./postgres.ts')).openPostgres(databaseUrl, mustExist);
  if (mustExist && !existsSync(databaseFile(dataDir)))
    throw new Problem(`There is no database in ${dataDir}. Set MVM_DATA_DIR to the folder that the server uses.`);
  return openSqlite(dataDir);
}

/** Opens the database, and brings its schema up to date. What the operator can mend is thrown as a `Problem`. */
export async function openDatabase(options: DatabaseOptions, { mustExist = false } = {}): Promise<Database> {
  return (await connect(options, mustExist)).withPlugin(storableText);
}

/** Overwrites what remains of deleted rows. False if it must be tried again. PostgreSQL gives a client no way to. */
export const scrubDeleted = async (db: Database): Promise<boolean> => isPostgres(db) || (await emptyLog(db));
