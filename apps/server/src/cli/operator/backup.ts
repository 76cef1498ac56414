import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { messageOf, Problem } from '@mvm/captions';
import { sql } from 'kysely';
import { systemClock, timestamp } from '../../platform/clock.ts';
import { openDatabase } from '../../platform/database/database.ts';
import { databaseFile } from '../../platform/database/sqlite.ts';
import type { Database, Tables } from '../../platform/database/tables.ts';
import { withDatabase } from './database.ts';
import { print, type OperatorOptions } from './output.ts';

/** Owners before what they own. Sessions stay out, or a restore would bring back those that were ended since. */
const KEPT = ['users', 'meetings', 'languageRequests', 'switches'] as const satisfies (keyof Tables)[];

interface Counts {
  accounts: number;
  meetings: number;
}

/** One transaction sees the source at one moment, and holds up no writer. */
async function copyInto(copy: Database, source: string): Promise<Counts> {
  await sql`attach database ${source} as source`.execute(copy);
  return copy.transaction().execute(async (db) => {
    const rows: Partial<Record<keyof Tables, number>> = {};
    for (const table of KEPT) {
      const insert = sql`insert into ${sql.id('main', table)} select * from ${sql.id('source', table)}`;
      rows[table] = Number((await insert.execute(db)).numAffectedRows);
    }
    await db.updateTable('meetings').set({ presenterParticipantId: null, presentedFile: 'null' }).execute();
    const ended = { state: 'ended', endedAt: timestamp(systemClock) } as const;
    await db.updateTable('meetings').set(ended).where('state', '=', 'live').execute();
    return { accounts: rows.users ?? 0, meetings: rows.meetings ?? 0 };
  });
}

/** The copy is a new database, so no byte of the rest is ever in it. It gets its name only once it is whole. */
async function writeBackup(source: string, folder: string): Promise<Counts> {
  await mkdir(dirname(folder), { recursive: true });
  const draft = await mkdtemp(`${folder}.unfinished-`);
  try {
    const copy = await openDatabase({ dataDir: draft });
    const counts = await copyInto(copy, source).finally(() => copy.destroy());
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
  const counts = await withDatabase(options.dataDir, () =>
    writeBackup(databaseFile(options.dataDir), folder).catch((error: unknown) => {
      throw new Problem(`Can't write the backup ${folder} (${messageOf(error)}).`);
    }),
  );
  print({ folder, ...counts }, options, ({ accounts, meetings }) => [
    `Backed up to ${folder} (accounts: ${accounts}, meetings: ${meetings}).`,
    'Left out, since they must go after 24 hours: transcripts, chat, notes, files, terms and participants.',
    'Also left out: sessions, error reports and certificates. Live meetings are recorded as ended.',
    'To restore, start the server with a copy of that folder as MVM_DATA_DIR.',
  ]);
}
