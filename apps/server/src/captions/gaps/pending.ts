import type { CaptionLine } from '@mvm/protocol';
import { timestamp } from '../../platform/clock.ts';
import type { Core } from '../../platform/platform.ts';
import { asRefusal } from '../../platform/refusals.ts';

/** It lies among the meeting's lines, and so is deleted with them. No page of the history reaches down to cursor 0. */
const ROW = { id: 'pending gap', cursor: 0 };

/**
 * For each meeting, the gap that it would have if nothing more were written down. It is stored ahead of any fault, since
 * a process that is killed can't say what it had in hand.
 */
export class PendingGaps {
  constructor(private readonly core: Core) {}

  async find(meetingId: string): Promise<{ line: CaptionLine; renewedAtMs: number } | undefined> {
    const row = await this.core.db
      .selectFrom('captionLines')
      .select(['line', 'firstSentAt'])
      .where('meetingId', '=', meetingId)
      .where('id', '=', ROW.id)
      .executeTakeFirst();
    return row && { line: JSON.parse(row.line) as CaptionLine, renewedAtMs: Date.parse(row.firstSentAt) };
  }

  async put(line: CaptionLine): Promise<void> {
    const { db, clock, log } = this.core;
    const { meetingId } = line;
    // Its host may have deleted it, or ended a rehearsal, while its last words were being written.
    const held = db.selectFrom('meetings').select('id').where('id', '=', meetingId).where('state', '!=', 'scheduled');
    if (!(await held.executeTakeFirst())) return;
    const content = { line: JSON.stringify(line), firstSentAt: timestamp(clock) };
    await db
      .insertInto('captionLines')
      .values({ meetingId, ...ROW, ...content })
      .onConflict((conflict) => conflict.columns(['meetingId', 'id']).doUpdateSet(content))
      .execute()
      .catch((error: unknown) => {
        if (asRefusal(error, log).code !== 'storage_full') throw error;
      });
  }

  /** Unlike `put`, it never brings back one that has been cleared meanwhile. */
  async renew(meetingId: string): Promise<void> {
    await this.core.db
      .updateTable('captionLines')
      .set({ firstSentAt: timestamp(this.core.clock) })
      .where('meetingId', '=', meetingId)
      .where('id', '=', ROW.id)
      .execute();
  }

  async clear(meetingId: string): Promise<void> {
    await this.core.db.deleteFrom('captionLines').where('meetingId', '=', meetingId).where('id', '=', ROW.id).execute();
  }
}
