import type { SavedStep, SharedNote } from '@mvm/protocol';
import { EMPTY_NOTE_JSON, MAX_SAVE_BYTES } from '@mvm/protocol/note';
import type { Database } from '../platform/database/tables.ts';

const PAGE_STEPS = 2000;

export class NoteStore {
  constructor(private readonly db: Database) {}

  /** A note has no row until its first edit. */
  async get(meetingId: string): Promise<SharedNote> {
    const note = await this.db
      .selectFrom('sharedNotes')
      .selectAll()
      .where('meetingId', '=', meetingId)
      .executeTakeFirst();
    return note ?? { meetingId, contentJson: EMPTY_NOTE_JSON, updatedBy: null, updatedAt: null, version: 0 };
  }

  /** Stores a note together with the steps that led to it. */
  async put(note: SharedNote, steps: SavedStep[]): Promise<void> {
    const { meetingId, ...content } = note;
    const first = note.version - steps.length + 1;
    const rows = steps.map((step, index) => ({ meetingId, version: first + index, step: JSON.stringify(step) }));
    await this.db.transaction().execute(async (db) => {
      await db.insertInto('noteSteps').values(rows).execute();
      await db
        .insertInto('sharedNotes')
        .values(note)
        .onConflict((conflict) => conflict.column('meetingId').doUpdateSet(content))
        .execute();
    });
  }

  /** The steps from a version towards `note`. They stop short of it once they are many or large. */
  async stepsAfter({ meetingId, version }: SharedNote, after: number): Promise<SavedStep[]> {
    const rows = this.db
      .selectFrom('noteSteps')
      .select('step')
      .where('meetingId', '=', meetingId)
      .where('version', '>', after)
      .where('version', '<=', Math.min(version, after + PAGE_STEPS))
      .orderBy('version');
    const steps: SavedStep[] = [];
    let bytes = 0;
    for await (const { step } of rows.stream()) {
      steps.push(JSON.parse(step) as SavedStep);
      bytes += Buffer.byteLength(step);
      if (bytes >= MAX_SAVE_BYTES) break;
    }
    return steps;
  }

  /** In characters. It reads every step, so it is too slow for a keystroke. */
  async historyLength(meetingId: string): Promise<number> {
    const { length } = await this.db
      .selectFrom('noteSteps')
      .select(({ fn }) => fn.sum<number | null>(fn('length', ['step'])).as('length'))
      .where('meetingId', '=', meetingId)
      .executeTakeFirstOrThrow();
    return length ?? 0;
  }
}
