import type { Term } from '@mvm/protocol';
import { scrubDeleted } from '../platform/database/database.ts';
import type { Database } from '../platform/database/tables.ts';
import type { Platform } from '../platform/platform.ts';

export async function termsOf(db: Database, meetingId: string): Promise<Term[]> {
  const row = await db.selectFrom('termLists').select('terms').where('meetingId', '=', meetingId).executeTakeFirst();
  return row ? (JSON.parse(row.terms) as Term[]) : [];
}

/** The names and terms that a host has listed for each meeting. */
export class Terms {
  constructor(private readonly platform: Platform) {}

  of(meetingId: string): Promise<Term[]> {
    return termsOf(this.platform.db, meetingId);
  }

  /** Called in the meeting's turn. */
  async replace(meetingId: string, list: Term[]): Promise<void> {
    const { db, bus, storage } = this.platform;
    await storage.requireRoomForRecord();
    const terms = JSON.stringify(list);
    await db
      .insertInto('termLists')
      .values({ meetingId, terms })
      .onConflict((conflict) => conflict.column('meetingId').doUpdateSet({ terms }))
      .execute();
    await bus.publish('terms.changed', meetingId);
    await scrubDeleted(db);
  }
}
