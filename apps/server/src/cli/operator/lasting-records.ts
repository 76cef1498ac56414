import { Problem } from '@mvm/captions';
import { isBeforeStart } from '@mvm/protocol';
import { sql } from 'kysely';
import { systemClock, timestamp } from '../../platform/clock.ts';
import type { Database } from '../../platform/database/tables.ts';

/** With their keys, owners first. Sessions stay out, or a restore would bring back those that were ended since. */
const LASTING = [
  ['installation', 'id'],
  ['users', 'id'],
  ['meetings', 'id'],
  ['termLists', 'meetingId'],
  ['languageRequests', 'id'],
  ['switches', 'name'],
] as const;

const PAGE_ROWS = 500;

export interface Counts {
  accounts: number;
  meetings: number;
}

async function copyTable(source: Database, target: Database, [table, key]: (typeof LASTING)[number]): Promise<number> {
  let count = 0;
  for (let after: unknown = ''; ;) {
    const rows = await source
      .selectFrom(table)
      .selectAll()
      .where(sql.ref(key), '>', after)
      .orderBy(sql.ref(key))
      .limit(PAGE_ROWS)
      .execute();
    const last: Record<string, unknown> | undefined = rows.at(-1);
    if (!last) return count;
    await target
      .insertInto(table)
      .values(rows)
      // Both may have a switch on.
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    count += rows.length;
    after = last[key];
  }
}

/** Those that repeat, or whose time has yet to come, keep their links open. */
async function closeLiveMeetings(db: Database): Promise<void> {
  const live = await db
    .selectFrom('meetings')
    .select(['id', 'startAt', 'repeats'])
    .where('state', '=', 'live')
    .execute();
  const scheduled = { state: 'scheduled', startedAt: null } as const;
  const ended = { state: 'ended', endedAt: timestamp(systemClock) } as const;
  for (const meeting of live) {
    const isToCome = meeting.repeats !== null || isBeforeStart(meeting, systemClock.now());
    await db
      .updateTable('meetings')
      .set(isToCome ? scheduled : ended)
      .where('id', '=', meeting.id)
      .execute();
  }
}

async function copyTables(source: Database, target: Database): Promise<Counts> {
  if (await target.selectFrom('users').select('id').limit(1).executeTakeFirst())
    throw new Problem('The database has accounts already. Set MVM_DATABASE_URL or MVM_DATA_DIR to an empty one.');
  await target.deleteFrom('installation').execute();
  const rows: Record<string, number> = {};
  for (const each of LASTING) rows[each[0]] = await copyTable(source, target, each);

  await target.updateTable('meetings').set({ presenterParticipantId: null, presentedFile: 'null' }).execute();
  await closeLiveMeetings(target);
  return { accounts: rows.users ?? 0, meetings: rows.meetings ?? 0 };
}

/** Copies what outlasts the 24 hours into an empty database: all or nothing, as of one moment, holding up no writer. */
export const copyLastingRecords = (from: Database, to: Database): Promise<Counts> =>
  from
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((source) => to.transaction().execute((target) => copyTables(source, target)));
