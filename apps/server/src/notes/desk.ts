import { type NoteSave, Refusal, type SharedNote } from '@mvm/protocol';
import { type Accepted, applySave, parseNote } from '@mvm/protocol/note';
import type { Clock } from '../platform/clock.ts';
import { SaveQueue } from './save-queue.ts';
import { MEETING_WORK, PERSON_WORK, WorkAllowance } from './work-allowance.ts';

/** A step that proves invalid goes unmeasured, and may have touched the whole note. */
const INVALID_SAVE_WORK = 50_000;

/** What is kept in memory about one live meeting's note. */
export class Desk {
  readonly queue: SaveQueue;
  /** Parsing and checking a large note anew would take most of the time of each keystroke. */
  private parsed: Pick<Accepted, 'doc' | 'version'> | undefined;
  private readonly meetingAllowance: WorkAllowance;
  /** By participant, so that connecting again brings no new one. */
  private readonly allowances = new Map<string, WorkAllowance>();

  constructor(private readonly clock: Clock) {
    this.queue = new SaveQueue(clock);
    this.meetingAllowance = new WorkAllowance(clock, MEETING_WORK);
  }

  requireAllowance(participantId: string): void {
    if (this.allowancesOf(participantId).some(({ isSpent }) => isSpent)) throw new Refusal('rate_limited');
  }

  charge(participantId: string, work: number): void {
    for (const allowance of this.allowancesOf(participantId)) allowance.spend(work);
  }

  /** What a save makes of the note, at its sender's cost. */
  apply(participantId: string, { contentJson, version }: SharedNote, request: NoteSave): Accepted {
    if (this.parsed?.version !== version) this.parsed = { doc: parseNote(contentJson), version };
    const meter = { work: 0 };
    try {
      return applySave(this.parsed, request, meter);
    } catch (error) {
      if (error instanceof Refusal && error.code === 'invalid_note') meter.work += INVALID_SAVE_WORK;
      throw error;
    } finally {
      this.charge(participantId, meter.work);
    }
  }

  stored(accepted: Accepted): void {
    this.parsed = accepted;
  }

  private allowancesOf(participantId: string): WorkAllowance[] {
    const own = this.allowances.get(participantId) ?? new WorkAllowance(this.clock, PERSON_WORK);
    this.allowances.set(participantId, own);
    return [own, this.meetingAllowance];
  }
}
