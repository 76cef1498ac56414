import type { Meeting } from '@mvm/protocol';
import type { Presence } from '../participants/presence.ts';
import type { Database } from '../platform/database/tables.ts';
import type { Platform } from '../platform/platform.ts';

/** Everyone who was let in, the host too. Those who still wait are waiting for the real meeting. */
export const castOf = (db: Database, meetingId: string) =>
  db.selectFrom('participants').select('id').where('meetingId', '=', meetingId).where('admittedAt', 'is not', null);

/** Deletes a rehearsal's note and seats, and its guests' files. The host's record stays, since their files name it. */
export async function strikeRehearsal(db: Database, { id, createdAt }: Meeting): Promise<void> {
  const cast = castOf(db, id);
  const guests = cast.where('role', '!=', 'host');
  const statements = [
    db.deleteFrom('noteSteps').where('meetingId', '=', id),
    db.deleteFrom('sharedNotes').where('meetingId', '=', id),
    db.deleteFrom('sharedFiles').where('meetingId', '=', id).where('uploaderParticipantId', 'in', guests),
    db.deleteFrom('seatTokens').where('participantId', 'in', cast),
    db.deleteFrom('participants').where('id', 'in', guests),
    db
      .updateTable('participants')
      .set({ status: 'left', leftAt: createdAt, micOn: 0, camOn: 0, handRaisedAt: null, alsoReads: null, away: 0 })
      .set({ asksFor: null, declinedLanguages: null })
      .where('id', 'in', cast),
  ];
  for (const statement of statements) await statement.execute();
}

/** To those who were in it, a rehearsal is a meeting that has ended. */
export function dismissRehearsals({ bus }: Platform, presence: Presence): void {
  bus.onEveryServer('meeting.rehearsed', (ended, castIds) => {
    for (const id of castIds) {
      presence.socketOf(id)?.emit('meeting.update', ended);
      presence.close(id);
    }
  });
}
