import { Problem } from '@mvm/captions';
import { findCode } from '@mvm/protocol';
import type { Database } from '../../platform/database/tables.ts';
import { withDatabase } from './database.ts';
import { inert, print, toTheSecond, type OperatorOptions } from './output.ts';

const liveMeetings = (db: Database) =>
  db
    .selectFrom('meetings')
    .innerJoin('users', 'users.id', 'hostUserId')
    .select(['meetings.id', 'code', 'title', 'startedAt', 'displayName as host'])
    .select((eb) =>
      eb
        .selectFrom('participants')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('meetingId', '=', 'meetings.id')
        .where('status', '=', 'joined')
        .as('people'),
    )
    .where('state', '=', 'live')
    .orderBy('startedAt')
    .$narrowType<{ startedAt: string; people: number }>();

export async function listLiveMeetings(options: OperatorOptions): Promise<void> {
  const meetings = await withDatabase(options, (db) => liveMeetings(db).execute());
  if (meetings.length === 0 && !options.json) console.error('No live meetings.');
  for (const meeting of meetings) {
    print(meeting, options, ({ startedAt, code, people, host, title }) => [
      `${toTheSecond(startedAt)}  ${code}  ${people} in the call  hosted by ${host}`,
      `    ${title}`,
    ]);
  }
}

/** Only the server can tell the people in a meeting, so this leaves it an order. */
export async function endMeeting(named: string, options: OperatorOptions): Promise<void> {
  const search = findCode(named);
  const meeting = await withDatabase(options, async (db) => {
    const found = await liveMeetings(db)
      .where((eb) => eb('meetings.id', '=', named).or('code', '=', search.found === 'one' ? search.code : named))
      .executeTakeFirst();
    if (!found) throw new Problem(`No live meeting matches "${inert(named)}". "mvm meetings" lists them.`);
    await db
      .insertInto('endOrders')
      .values({ meetingId: found.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return found;
  });
  print(meeting, options, ({ code }) => [`The server ends ${code} within seconds, or when it next starts.`]);
}
