/** A clock that moves only when told to. */
export class ManualClock {
  private readonly tasks = new Set<{ intervalMs: number; dueMs: number; task: () => Promise<void> }>();

  constructor(private nowMs = Date.now()) {}

  now() {
    return this.nowMs;
  }

  repeat(intervalMs, task) {
    const entry = { intervalMs, dueMs: this.nowMs + intervalMs, task };
    this.tasks.add(entry);
    return () => void this.tasks.delete(entry);
  }

  /** Jumps ahead, and runs each task that fell due, once and to its end. */
  async advance(ms) {
    this.nowMs += ms;
    for (const entry of this.tasks) {
      if (entry.dueMs > this.nowMs) continue;
      entry.dueMs = this.nowMs + entry.intervalMs;
      await entry.task();
    }
  }
}
