import { RETENTION_MS } from '@mvm/protocol';
import { MINUTE_MS, timestamp } from '../platform/clock.ts';
import { scrubDeleted } from '../platform/database/sqlite.ts';
import type { Platform } from '../platform/platform.ts';

/** The tables that hold what was said in a meeting, and by whom. The meeting itself stays in its host's list. */
const CONTENT = [
  'captionLines',
  'chatMessages',
  'noteSteps',
  'participants',
  'sharedFiles',
  'sharedNotes',
  'termLists',
] as const;

async function deleteOlderThan({ db, bus }: Platform, time: string): Promise<void> {
  const expired = db.selectFrom('meetings').select('id').where('endedAt', '<=', time);
  const deletions = [
    ...CONTENT.map((table) => db.deleteFrom(table).where('meetingId', 'in', expired)),
    // A meeting may never start, and so never end. The names of those who gave up or were declined go all the same.
    db.deleteFrom('participants').where('admittedAt', 'is', null).where('leftAt', '<=', time),
  ];
  let deletedRows = 0n;
  for (const deletion of deletions) deletedRows += (await deletion.executeTakeFirstOrThrow()).numDeletedRows;
  if (deletedRows === 0n) return;
  await scrubDeleted(db);
  await bus.publish('content.expired');
}

export function enforceRetention(platform: Platform): void {
  const { chores, clock } = platform;
  chores.every(MINUTE_MS, 'delete expired content', () => deleteOlderThan(platform, timestamp(clock, -RETENTION_MS)));
}
