import type { Database } from '../platform/database/tables.ts';

// A link leads to one meeting: the one whose `code` it is. An earlier one has its id there, and the code in `formerCode`.

/** The ended meeting gives up its code. Throws if it has done so already. */
export async function releaseCode(db: Database, id: string): Promise<{ revision: number }> {
  return db
    .updateTable('meetings')
    .set((eb) => ({ formerCode: eb.ref('code'), code: id }))
    .where('id', '=', id)
    .where('formerCode', 'is', null)
    .returning('revision')
    .executeTakeFirstOrThrow();
}

/** Gives a deleted meeting's code to the one before it, if there is one. A calendar must never see the revision fall. */
export async function handCodeBack(db: Database, { code, revision }: { code: string; revision: number }) {
  const latest = db
    .selectFrom('meetings')
    .select('id')
    .where('formerCode', '=', code)
    .orderBy('revision', 'desc')
    .limit(1);
  await db.updateTable('meetings').set({ code, formerCode: null, revision }).where('id', 'in', latest).execute();
}

/** Meetings after which another under the same link had ended by `time`. A weekly one would else fill its host's list. */
export const outlivedBy = (db: Database, time: string) =>
  db
    .selectFrom('meetings as earlier')
    .select('earlier.id')
    .where('earlier.formerCode', 'is not', null)
    .where((earlier) =>
      earlier.exists(
        earlier
          .selectFrom('meetings as later')
          .select('later.id')
          .where((eb) =>
            eb('later.code', '=', eb.ref('earlier.formerCode')).or(
              'later.formerCode',
              '=',
              eb.ref('earlier.formerCode'),
            ),
          )
          .whereRef('later.revision', '>', 'earlier.revision')
          .where('later.endedAt', '<=', time),
      ),
    );
