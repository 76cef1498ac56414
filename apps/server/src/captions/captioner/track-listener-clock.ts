/** Frames come this unevenly even on a quiet machine. */
const JITTER_MS = 50;

export interface Instant {
  nowMs: number;
  /** How long the event loop has had nothing to do, in all. */
  idleMs: number;
}

/**
 * Tells when each of a track's frames arrived. They carry no time, and a busy event loop is handed them late, so time
 * is counted in sound. It skips ahead only when the loop sat idle without a frame, which shows that there was none.
 */
export class ArrivalClock {
  #heardUntilMs: number;

  constructor(private previous: Instant) {
    this.#heardUntilMs = previous.nowMs;
  }

  /** When the next frame's sound began. */
  stamp(lengthMs: number, instant: Instant): number {
    const waitedMs = instant.idleMs - this.previous.idleMs;
    const earliestMs = waitedMs > 0 ? this.previous.nowMs + waitedMs - lengthMs : -Infinity;
    const countedMs = earliestMs > this.#heardUntilMs + JITTER_MS ? earliestMs : this.#heardUntilMs;
    const startMs = Math.min(countedMs, instant.nowMs + JITTER_MS);
    this.previous = instant;
    this.#heardUntilMs = startMs + lengthMs;
    return startMs;
  }
}
