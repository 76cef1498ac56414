import { RETRY_DELAYS_MS } from '@mvm/protocol';
import type { Clock } from './ports';

/** Once the retries are spent, `failing`, which has never been up, is `blocked`, and `retrying`, which has, is `lost`. */
export type LinkStatus = 'idle' | 'connecting' | 'up' | 'failing' | 'blocked' | 'retrying' | 'lost';

/** Once the retries are spent, the link is still tried this often, while its status stays as it is. */
export const QUIET_RETRY_MS = 5000;

/** One try at connecting. Once it is over, calls on it are ignored, so a stale close can't touch a newer one. */
export interface Attempt {
  isCurrent: () => boolean;
  up: () => void;
  down: (code: string) => void;
  /** Like `down`, for a connection that came up but turned out not to work, and so earns no fresh set of retries. */
  relapse: (code: string) => void;
}

interface LinkOptions {
  clock: Clock;
  /** Starts an attempt, and may return what undoes it. It must not settle the attempt before returning. */
  open(attempt: Attempt): (() => void) | undefined;
  onStatus(status: LinkStatus): void;
  /** `isQuiet` for the tries that follow once the retries are spent. */
  onFailure(code: string, isQuiet: boolean): void;
  /** The call can do without it, so one that has never been up isn't tried for ever. */
  isOptional: boolean;
}

/** Keeps one connection up, under the retry policy that events, media and caption history share. */
export class Link {
  private status: LinkStatus = 'idle';
  private failures = 0;
  private wasUp = false;
  private attempt: Attempt | undefined;
  private undo: (() => void) | undefined;

  constructor(private readonly options: LinkOptions) {}

  get isUp(): boolean {
    return this.status === 'up';
  }

  start(): void {
    if (this.status !== 'idle') return;
    this.setStatus('connecting');
    this.open();
  }

  /** If the link is down, tries at once, with a fresh set of retries. */
  retry(): void {
    if (!this.isUp) this.renew();
  }

  /** The same, even for a link that still seems to be up. */
  renew(): void {
    if (this.status === 'idle' || this.status === 'connecting') return;
    this.failures = 0;
    this.setStatus(this.wasUp ? 'retrying' : 'failing');
    this.open();
  }

  stop(): void {
    this.release();
    this.failures = 0;
    this.wasUp = false;
    this.setStatus('idle');
  }

  private open(): void {
    this.release();
    const attempt: Attempt = {
      isCurrent: () => this.attempt === attempt,
      up: () => {
        if (!attempt.isCurrent()) return;
        this.wasUp = true;
        this.setStatus('up');
      },
      down: (code) => {
        if (attempt.isCurrent() && this.isUp) this.failures = 0;
        attempt.relapse(code);
      },
      relapse: (code) => {
        if (attempt.isCurrent()) this.fail(code);
      },
    };
    this.attempt = attempt;
    this.undo = this.options.open(attempt);
  }

  private fail(code: string): void {
    const { clock, isOptional } = this.options;
    // Trying on with one that comes up and doesn't work would make the banner blink.
    const isWorthTrying = !this.isUp && (this.wasUp || !isOptional);
    const isQuiet = this.failures > RETRY_DELAYS_MS.length;
    this.release();
    const delay = RETRY_DELAYS_MS[this.failures++];
    if (delay === undefined) {
      if (isWorthTrying) this.undo = clock.after(QUIET_RETRY_MS, () => this.open());
      this.setStatus(this.wasUp ? 'lost' : 'blocked');
    } else {
      this.undo = clock.after(delay, () => this.open());
      this.setStatus(this.wasUp ? 'retrying' : 'failing');
    }
    this.options.onFailure(code, isQuiet);
  }

  private release(): void {
    const { undo } = this;
    this.attempt = undefined;
    this.undo = undefined;
    undo?.();
  }

  private setStatus(status: LinkStatus): void {
    this.status = status;
    this.options.onStatus(status);
  }
}
