import { retryPause } from '../child/retry-pause.ts';
import { messageOf } from '../problem.ts';
import type { Engine } from './engine.ts';
import { isLasting } from './self-check.ts';

/** Longer than the gap between two meetings in a row. */
export const IDLE_LIMIT_MS = 10 * 60_000;

/** A model that is opened when it is first wanted, closed when idle, and tried again now and then after a failure. */
export class OnDemand {
  /** Only while it is loaded. */
  engine?: Engine;
  #failure?: unknown;
  #failures = 0;
  #opening?: Promise<void>;
  #idle?: NodeJS.Timeout;
  #isClosed = false;

  constructor(private readonly open: () => Promise<Engine>) {}

  /** Why it can't be used for now. */
  get problem(): string | undefined {
    const state = this.engine?.state?.();
    if (state?.name === 'stuck') return `It can't be started again (${state.cause}).`;
    return this.#failures > 0 ? messageOf(this.#failure) : undefined;
  }

  /** Undefined if it can't be used. Only the first try is waited for. */
  async want(): Promise<Engine | undefined> {
    this.#idle?.refresh();
    if (!this.engine && !this.problem && !this.#isClosed) await (this.#opening ??= this.#try());
    return this.problem ? undefined : this.engine;
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    await this.#unload();
  }

  async #try(): Promise<void> {
    try {
      this.engine = await this.open();
      this.#failures = 0;
      this.#idle = setTimeout(() => void this.#unload(), IDLE_LIMIT_MS).unref();
      if (this.#isClosed) await this.#unload();
    } catch (error) {
      this.#failure = error;
      this.#failures++;
      if (!isLasting(error)) void retryPause(this.#failures).then(() => (this.#isClosed ? undefined : this.#try()));
    }
  }

  async #unload(): Promise<void> {
    const { engine } = this;
    clearTimeout(this.#idle);
    this.engine = this.#opening = this.#idle = undefined;
    await engine?.close();
  }
}
