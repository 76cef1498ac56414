import { RETENTION_MS } from '@mvm/protocol';
import { MINUTE_MS, timestamp } from '../platform/clock.ts';
import { scrubDeleted } from '../platform/database/database.ts';
import type { Platform } from '../platform/platform.ts';
import { outlivedBy } from './links.ts';
import { deleteLongContent } from './long-content.ts';

/** With the long content, all that was said in a meeting, and by whom. The meeting and its terms are the host's, and stay. */
const CONTENT = ['noteSteps', 'sharedFiles', 'sharedNotes'] as const;

/** True if there was anything to delete. */
async function deleteOlderThan({ db }: Platform, time: string): Promise<boolean> {
  const expired = db.selectFrom('meetings').select('id').where('endedAt', '<=', time);
  const deletions = [
    ...CONTENT.map((table) => db.deleteFrom(table).where('meetingId', 'in', expired)),
    // A meeting may never start, and so never end. The names of those who gave up or were declined go all the same.
    db.deleteFrom('participants').where('admittedAt', 'is', null).where('leftAt', '<=', time),
    db.deleteFrom('meetings').where('id', 'in', outlivedBy(db, time)),
  ];
  const hadLongContent = await deleteLongContent(db, expired);
  let deletedRows = 0n;
  for (const deletion of deletions) deletedRows += (await deletion.executeTakeFirstOrThrow()).numDeletedRows;
  return hadLongContent || deletedRows > 0n;
}

export function enforceRetention(platform: Platform): void {
  const { bus, chores, clock, db } = platform;
  // Not at first, since a crash may have come between deleting and scrubbing.
  let isScrubbed = false;

  chores.everyOnOneServer(MINUTE_MS, 'delete expired content', async () => {
    if (await deleteOlderThan(platform, timestamp(clock, -RETENTION_MS))) {
      isScrubbed = false;
      await bus.publish('content.expired');
    }
    isScrubbed ||= await scrubDeleted(db);
  });
}
