import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { messageOf, Problem } from '@mvm/captions';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/tables.ts';
import { withDatabase } from './database.ts';
import { copyLastingRecords, type Counts } from './lasting-records.ts';
import { print, type OperatorOptions } from './output.ts';

async function fill(copy: Database, source: Database): Promise<Counts> {
  // With no log beside it, the backup is one file.
  await sql`pragma journal_mode = DELETE`.execute(copy);
  return copyLastingRecords(source, copy);
}

/** The copy is a new database, so no byte of the rest is ever in it. It gets its name only once it is whole. */
async function writeBackup(source: Database, folder: string): Promise<Counts> {
  await mkdir(dirname(folder), { recursive: true });
  const draft = await mkdtemp(`${folder}.unfinished-`);
  try {
    const counts = await withDatabase({ dataDir: draft }, (copy) => fill(copy, source), { mustExist: false });
    await rename(draft, folder);
    return counts;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

export async function backUp(target: string, options: OperatorOptions): Promise<void> {
  const folder = resolve(target);
  if (existsSync(folder)) throw new Problem(`${folder} exists already. Name a new folder for the backup.`);
  // Opening the source checks it, and brings it to the copy's schema.
  const counts = await withDatabase(options, (db) =>
    writeBackup(db, folder).catch((error: unknown) => {
      throw new Problem(`Can't write the backup ${folder} (${messageOf(error)}).`);
    }),
  );
  print({ folder, ...counts }, options, ({ accounts, meetings }) => [
    `Backed up to ${folder} (accounts: ${accounts}, meetings: ${meetings}).`,
    'Left out, since they must go after 24 hours: transcripts, chat, notes, files and participants.',
    'Also left out: sessions, error reports and certificates. Live meetings are recorded as ended, unless they repeat or are still to come.',
    '"mvm restore" puts it into an empty database.',
  ]);
}
