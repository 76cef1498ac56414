import type { SavedStep, SharedNote } from '@mvm/protocol';
import { EMPTY_NOTE_JSON, MAX_SAVE_BYTES } from '@mvm/protocol/note';
import { sql } from 'kysely';
import type { Database } from '../platform/database/tables.ts';

const PAGE_STEPS = 2000;

/** Steps are kept for whoever is offline: the last 30,000 keystrokes or so. Someone further behind merges by content. */
export const MAX_HISTORY_BYTES = 8 * 1024 * 1024;
/** So that old steps are dropped now and then, not at every keystroke. */
const TRIMMED_HISTORY_BYTES = MAX_HISTORY_BYTES * 0.9;
/** A row's keys, in the table and in its index. */
const ROW_BYTES = 100;
/** Far more than one trim drops. */
const MOST_TRIMMED = 20_000;

const sizeOf = (stepBytes: number) => stepBytes + ROW_BYTES;

const STEP_BYTES = sql<number>`octet_length(step)`;

async function bytesAfter(db: Database, meetingId: string, version: number): Promise<number> {
  const { bytes } = await db
    .selectFrom('noteSteps')
    .select(sql<number | null>`sum(${STEP_BYTES} + ${ROW_BYTES})`.as('bytes'))
    .where('meetingId', '=', meetingId)
    .where('version', '>', version)
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
}

/** Drops the oldest steps, and says how many bytes are left. */
async function trim(db: Database, meetingId: string): Promise<number> {
  const oldest = db
    .selectFrom('noteSteps')
    .select(['version', STEP_BYTES.as('stepBytes')])
    .where('meetingId', '=', meetingId)
    .orderBy('version');
  // Counted afresh, since another server may have trimmed them already.
  let left = await bytesAfter(db, meetingId, 0);
  if (left <= MAX_HISTORY_BYTES) return left;
  let lastDropped = 0;
  for (const { version, stepBytes } of await oldest.limit(MOST_TRIMMED).execute()) {
    left -= sizeOf(stepBytes);
    lastDropped = version;
    if (left <= TRIMMED_HISTORY_BYTES) break;
  }
  await db.deleteFrom('noteSteps').where('meetingId', '=', meetingId).where('version', '<=', lastDropped).execute();
  return left;
}

export class NoteStore {
  /** By meeting, as of this server's last save, since adding up every step is too slow for a keystroke. */
  private readonly historyBytes = new Map<string, { version: number; bytes: number }>();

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

  /** Stores a note together with the steps that led to it, and drops the oldest steps if they are too many. */
  async put(note: SharedNote, steps: SavedStep[]): Promise<void> {
    const { meetingId, ...content } = note;
    const first = note.version - steps.length + 1;
    const rows = steps.map((step, index) => ({ meetingId, version: first + index, step: JSON.stringify(step) }));
    const known = this.historyBytes.get(meetingId) ?? { version: 0, bytes: 0 };
    const before =
      known.bytes + (known.version === first - 1 ? 0 : await bytesAfter(this.db, meetingId, known.version));
    const bytes = rows.reduce((sum, { step }) => sum + sizeOf(Buffer.byteLength(step)), before);
    const kept = await this.db.transaction().execute(async (db) => {
      await db.insertInto('noteSteps').values(rows).execute();
      await db
        .insertInto('sharedNotes')
        .values(note)
        .onConflict((conflict) => conflict.column('meetingId').doUpdateSet(content))
        .execute();
      return bytes > MAX_HISTORY_BYTES ? trim(db, meetingId) : bytes;
    });
    this.historyBytes.set(meetingId, { version: note.version, bytes: kept });
  }

  /** Frees the memory of a note that will change no more. */
  forget(meetingId: string): void {
    this.historyBytes.delete(meetingId);
  }

  /** The steps from a version towards `note`. They stop short of it once they are many or large, and are none if the first is gone. */
  async stepsAfter({ meetingId, version }: SharedNote, after: number): Promise<SavedStep[]> {
    const page = this.db
      .selectFrom('noteSteps')
      .select(['version', 'step', sql<number>`sum(${STEP_BYTES}) over (order by version) - ${STEP_BYTES}`.as('before')])
      .where('meetingId', '=', meetingId)
      .where('version', '>', after)
      .where('version', '<=', Math.min(version, after + PAGE_STEPS))
      .as('page');
    const rows = await this.db
      .selectFrom(page)
      .selectAll()
      .where('before', '<', MAX_SAVE_BYTES)
      .orderBy('version')
      .execute();
    const steps = rows[0]?.version === after + 1 ? rows.map(({ step }) => JSON.parse(step) as SavedStep) : [];
    return steps;
  }
}
