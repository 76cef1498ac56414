export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  now(): number;
  /** Calls `task` at every interval, until the returned function is called. */
  repeat(intervalMs: number, task: () => Promise<void>): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  repeat(intervalMs, task) {
    const timer = setInterval(() => void task(), intervalMs);
    return () => clearInterval(timer);
  },
};

/** The time as it is stored: ISO 8601 in UTC, which sorts as text. */
export const timestamp = (clock: Clock, offsetMs = 0): string => new Date(clock.now() + offsetMs).toISOString();
