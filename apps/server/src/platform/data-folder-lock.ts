import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { messageOf, Problem } from '@mvm/captions';
import { DatabaseSync, type DatabaseSyncInstance } from '@photostructure/sqlite';
import type { DatabaseOptions } from './database/database.ts';
import { hashToken } from './tokens.ts';

/** A server that was killed a moment ago may not be quite gone. */
const WAIT_MS = 1000;

/** Never opens a file that exists: closing it would end this process's own lock on it. */
function createIfMissing(file: string): void {
  try {
    writeFileSync(file, '', { flag: 'wx', mode: 0o600 });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  }
}

/** Servers on different databases have no people in common, so each database has a lock. Its password is left out. */
const lockName = (databaseUrl?: string) =>
  databaseUrl ? `server-${hashToken(databaseUrl.replace(/:[^:@/]*@/, '@')).slice(0, 8)}.lock` : 'server.lock';

/**
 * Keeps a second server off the folder, which would take the first one's people for gone. Gives the function that lets
 * go. The lock is the operating system's, taken through SQLite on an empty file, so it ends with its process.
 */
export function lockDataFolder({ dataDir, databaseUrl }: DatabaseOptions): () => void {
  const file = resolve(dataDir, lockName(databaseUrl));
  let holder: DatabaseSyncInstance | undefined;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    createIfMissing(file);
    holder = new DatabaseSync(file, { timeout: WAIT_MS });
    holder.exec('pragma journal_mode = MEMORY; begin exclusive');
  } catch (error) {
    holder?.close();
    throw new Problem(
      messageOf(error).includes('database is locked')
        ? `Another server is using the data folder ${dataDir}. Stop it, or set MVM_DATA_DIR to another.`
        : `Can't write to the data folder ${dataDir} (${messageOf(error)}). Make it writable, or set MVM_DATA_DIR to another.`,
    );
  }
  return () => holder.close();
}
