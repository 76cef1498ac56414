import type { Expression } from 'kysely';
import type { Database } from '../platform/database/tables.ts';

export const WORDS = ['captionLines', 'chatMessages'] as const;
/** The tables in which one meeting may have many thousands of rows. */
const LONG = [...WORDS, 'participants'] as const;

/** One statement holds SQLite's thread until it is done, and needs room on the disk for each page that it changes. */
export const DELETED_AT_ONCE = 200;

/** Deletes the bulk of these meetings' content a little at a time. True if there was any. */
export async function deleteLongContent(
  db: Database,
  meetingIds: string[] | Expression<{ id: string }>,
  tables: readonly (typeof LONG)[number][] = LONG,
) {
  let hadAny = false;
  for (const table of tables) {
    const some = db
      .selectFrom(table)
      .select(['meetingId', 'id'])
      .where('meetingId', 'in', meetingIds as string[])
      .limit(DELETED_AT_ONCE)
      .$asTuple('meetingId', 'id');
    const deletion = db.deleteFrom(table).where((eb) => eb(eb.refTuple('meetingId', 'id'), 'in', some));
    while ((await deletion.executeTakeFirstOrThrow()).numDeletedRows > 0n) hadAny = true;
  }
  return hadAny;
}
