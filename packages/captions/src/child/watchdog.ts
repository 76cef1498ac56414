import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { activityOf, type Threads } from './activity.ts';

const CHECK_EVERY_MS = 250;

/** How long a process may go without answering. */
export interface Patience {
  /** While it does nothing. */
  idleMs: number;
  /** While it works, since an endless loop looks like work. */
  busyMs: number;
}

export const USUAL_PATIENCE: Patience = { idleMs: 2000, busyMs: 30_000 };

/**
 * Kills a process that hangs. Silence alone is no proof of that, because an overloaded machine answers late too. But a
 * slow process is running or waiting for a core, and a hung one is not. Time is counted in checks, so that a pause of
 * this process or of the whole machine isn't held against the other.
 */
export class Watchdog {
  #patience = USUAL_PATIENCE;
  #isAsking = false;
  #silentMs = 0;
  #idleMs = 0;
  #processorTime?: string;

  constructor(
    private readonly child: ChildProcess,
    private readonly threads: Threads,
    /** Resolves when the process has answered. */
    private readonly ask: () => Promise<unknown>,
  ) {}

  /** Counts from now on. */
  allow(patience: Patience): void {
    this.#patience = patience;
    this.#silentMs = this.#idleMs = 0;
  }

  /** Goes on until the process has ended. */
  async watch(): Promise<void> {
    const { child } = this;
    while (child.pid !== undefined && child.exitCode === null && child.signalCode === null) {
      this.#silentMs += CHECK_EVERY_MS;
      this.#askOnce();
      await sleep(CHECK_EVERY_MS, undefined, { ref: false });
      const isIdle = this.#silentMs > 0 && (await this.#hasDoneNothing(child.pid));
      this.#idleMs = isIdle ? this.#idleMs + CHECK_EVERY_MS : 0;
      if (this.#idleMs >= this.#patience.idleMs || this.#silentMs >= this.#patience.busyMs) child.kill('SIGKILL');
    }
  }

  #askOnce(): void {
    if (this.#isAsking) return;
    this.#isAsking = true;
    void this.ask()
      .then(() => (this.#silentMs = this.#idleMs = 0))
      .catch(() => undefined)
      .finally(() => (this.#isAsking = false));
  }

  async #hasDoneNothing(pid: number): Promise<boolean> {
    const before = this.#processorTime;
    const activity = await activityOf(pid, this.threads);
    this.#processorTime = activity?.processorTime;
    return activity?.isBusy === false && activity.processorTime === before;
  }
}
