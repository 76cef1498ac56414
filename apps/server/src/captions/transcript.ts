import type { CaptionLine, CaptionPage } from '@mvm/protocol';
import { setImmediate } from 'node:timers/promises';
import { timestamp } from '../platform/clock.ts';
import { scrubDeleted } from '../platform/database/database.ts';
import type { Platform } from '../platform/platform.ts';
import { createTurns } from '../platform/turns.ts';

export const PAGE_LINES = 500;

/** The final lines of every meeting. Each change to a line gives it a cursor above all earlier ones. */
export class Transcript {
  /** A queue of its own, since lines must be stored while a meeting's ending holds its turn. */
  private readonly inOrder = createTurns();
  private lastCursor = 0;

  constructor(private readonly platform: Platform) {
    platform.bus.on('server.started', async () => {
      const { highest } = await platform.db
        .selectFrom('captionLines')
        .select(({ fn }) => fn.max<number | null>('cursor').as('highest'))
        .executeTakeFirstOrThrow();
      this.lastCursor = Math.max(this.lastCursor, highest ?? 0);
    });
  }

  /**
   * Returns the line's cursor at once and writes afterwards, so that no viewer waits for the disk.
   * Cursors keep pace with the clock, so one that was sent but lost in a crash is never given out again.
   */
  add(line: CaptionLine): number {
    const { cursor, stored } = this.write(line);
    void this.platform.chores.run('store a caption', () => stored);
    return cursor;
  }

  /** Like `add`, but `stored` resolves once the line's earlier words are gone from the disk. */
  overwrite(line: CaptionLine): { cursor: number; stored: Promise<unknown> } {
    const { cursor, stored } = this.write(line);
    return { cursor, stored: stored.then(() => scrubDeleted(this.platform.db)) };
  }

  find(meetingId: string, id: string): Promise<CaptionLine | undefined> {
    return this.inOrder(meetingId, async () => {
      const row = await this.platform.db
        .selectFrom('captionLines')
        .select('line')
        .where('meetingId', '=', meetingId)
        .where('id', '=', id)
        .executeTakeFirst();
      return row && (JSON.parse(row.line) as CaptionLine);
    });
  }

  private write(line: CaptionLine): { cursor: number; stored: Promise<void> } {
    const { db, clock } = this.platform;
    const cursor = (this.lastCursor = Math.max(this.lastCursor + 1, clock.now()));
    const firstSentAt = timestamp(clock);
    const version = { cursor, line: JSON.stringify(line) };
    const stored = this.inOrder(line.meetingId, async () => {
      await setImmediate();
      await db
        .insertInto('captionLines')
        .values({ meetingId: line.meetingId, id: line.id, firstSentAt, ...version })
        .onConflict((conflict) => conflict.columns(['meetingId', 'id']).doUpdateSet(version))
        .execute();
    });
    return { cursor, stored };
  }

  /** Waits for the writes in hand, so that it holds every line that was sent. `until` leaves out later lines. */
  page(meetingId: string, after: number, until: string | null): Promise<CaptionPage> {
    return this.inOrder(meetingId, async () => {
      let query = this.platform.db
        .selectFrom('captionLines')
        .select(['cursor', 'line'])
        .where('meetingId', '=', meetingId)
        .where('cursor', '>', after);
      if (until) query = query.where('firstSentAt', '<=', until);
      const found = await query
        .orderBy('cursor')
        .limit(PAGE_LINES + 1)
        .execute();
      const rows = found.slice(0, PAGE_LINES);
      return {
        lines: rows.map(({ line }) => JSON.parse(line) as CaptionLine),
        cursor: rows.at(-1)?.cursor ?? after,
        more: found.length > PAGE_LINES,
      };
    });
  }
}
