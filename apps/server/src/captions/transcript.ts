import type { CaptionLine, CaptionPage } from '@mvm/protocol';
import { timestamp } from '../platform/clock.ts';
import type { Core } from '../platform/platform.ts';

export const PAGE_LINES = 500;

const parse = (json: string) => JSON.parse(json) as CaptionLine;

/** The final lines of every meeting. Each change to a line gives it a cursor above all earlier ones. */
export class Transcript {
  private lastCursor = 0;

  constructor(private readonly core: Core) {}

  /**
   * A line as it is stored, and the cursor for its next version. Undefined if the meeting has been deleted, or was a rehearsal.
   * Cursors keep pace with the clock, so one that was sent but never stored is not given out again.
   */
  async lookUp(meetingId: string, id: string): Promise<{ stored?: CaptionLine; cursor: number } | undefined> {
    const { db, clock } = this.core;
    const lines = db.selectFrom('captionLines').where('meetingId', '=', meetingId);
    const row = await db
      .selectFrom('meetings')
      .select([
        lines.select('line').where('captionLines.id', '=', id).as('line'),
        lines.select('cursor').orderBy('cursor', 'desc').limit(1).as('highest'),
      ])
      .where('id', '=', meetingId)
      .where('state', '!=', 'scheduled')
      .executeTakeFirst();
    if (!row) return undefined;
    this.lastCursor = Math.max(this.lastCursor + 1, (row.highest ?? 0) + 1, clock.now());
    return { stored: row.line ? parse(row.line) : undefined, cursor: this.lastCursor };
  }

  /** Throws if a later version is stored, as when this process was paused for longer than its turn lasts. */
  async put(line: CaptionLine, cursor: number): Promise<void> {
    const version = { cursor, line: JSON.stringify(line) };
    await this.core.db
      .insertInto('captionLines')
      .values({ meetingId: line.meetingId, id: line.id, firstSentAt: timestamp(this.core.clock), ...version })
      .onConflict((conflict) =>
        conflict.columns(['meetingId', 'id']).doUpdateSet(version).where('captionLines.cursor', '<', cursor),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
  }

  /** In one write. It brings back no line that was deleted meanwhile, and no earlier version of one. */
  async replaceAll(versions: [line: CaptionLine, cursor: number][]): Promise<void> {
    await this.core.db.transaction().execute(async (db) => {
      for (const [line, cursor] of versions) {
        await db
          .updateTable('captionLines')
          .set({ cursor, line: JSON.stringify(line) })
          .where('meetingId', '=', line.meetingId)
          .where('id', '=', line.id)
          .where('cursor', '<', cursor)
          .execute();
      }
    });
  }

  /** `until` leaves out later lines. */
  async page(meetingId: string, after: number, until: string | null): Promise<CaptionPage> {
    let query = this.core.db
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
      lines: rows.map(({ line }) => parse(line)),
      cursor: rows.at(-1)?.cursor ?? after,
      more: found.length > PAGE_LINES,
    };
  }
}
