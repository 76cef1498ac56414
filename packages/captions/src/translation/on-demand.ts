import { retryPause } from '../child/retry-pause.ts';
import { messageOf } from '../problem.ts';
import type { Engine } from './engine.ts';
import { isLasting } from './self-check.ts';

/** A meeting asks for its models for as long as it lasts, and loading one again takes less time than joining. */
export const IDLE_LIMIT_MS = 60_000;

/** A model that is opened when it is first wanted, closed when idle, and tried again now and then after a failure. */
export class OnDemand {
  /** Only while it is loaded. */
  engine?: Engine;
  #problem?: string;
  #failures = 0;
  #opening?: Promise<void>;
  #idle?: NodeJS.Timeout;
  #isClosed = false;

  constructor(
    private readonly open: () => Promise<Engine>,
    /** After this, an opening that still goes on counts as a problem. */
    private readonly patienceMs?: number,
  ) {}

  /** Why it can't be used for now. */
  get problem(): string | undefined {
    const state = this.engine?.state?.();
    if (state?.name === 'stuck') return `It can't be started again (${state.cause}).`;
    return this.#problem;
  }

  /** Undefined if it can't be used. Only the first try is waited for. */
  async want(): Promise<Engine | undefined> {
    this.#idle?.refresh();
    if (!this.engine && !this.problem && !this.#isClosed) await (this.#opening ??= this.#firstTry());
    return this.problem ? undefined : this.engine;
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    await this.#unload();
  }

  #firstTry(): Promise<void> {
    return new Promise((resolve) => {
      const goOnWithout = () => {
        this.#problem = 'Its own model is slow to come.';
        resolve();
      };
      const late = this.patienceMs === undefined ? undefined : setTimeout(goOnWithout, this.patienceMs);
      void this.#try().then(() => {
        clearTimeout(late);
        resolve();
      });
    });
  }

  async #try(): Promise<void> {
    try {
      this.engine = await this.open();
      this.#problem = undefined;
      this.#failures = 0;
      this.#idle = setTimeout(() => void this.#unload(), IDLE_LIMIT_MS).unref();
      if (this.#isClosed) await this.#unload();
    } catch (error) {
      this.#problem = messageOf(error);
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
