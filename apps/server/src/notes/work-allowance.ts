import { type Clock, SECOND_MS } from '../platform/clock.ts';

export interface WorkLimit {
  /** What can be spent at once. */
  burst: number;
  perSecond: number;
}

/** A twentieth of a core. Typing without a pause in a full note takes about half of it. */
export const PERSON_WORK: WorkLimit = { burst: 150_000, perSecond: 50_000 };
/** One person can take several seats. */
export const MEETING_WORK: WorkLimit = { burst: 300_000, perSecond: 150_000 };

/** The work that saves may cause, which comes back with time. A save's cost is known only afterwards, so it can overdraw. */
export class WorkAllowance {
  private spent = { work: 0, atMs: 0 };

  constructor(
    private readonly clock: Clock,
    private readonly limit: WorkLimit,
  ) {}

  get isSpent(): boolean {
    return this.owed >= this.limit.burst;
  }

  spend(work: number): void {
    this.spent = { work: this.owed + work, atMs: this.clock.now() };
  }

  private get owed(): number {
    const seconds = Math.max(0, this.clock.now() - this.spent.atMs) / SECOND_MS;
    return Math.max(0, this.spent.work - seconds * this.limit.perSecond);
  }
}
