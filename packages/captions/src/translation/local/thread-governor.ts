import { readFileSync } from 'node:fs';
import { cpus } from 'node:os';

/** How long after a stall, or after the last raise, one more thread is tried. */
const RECOVERY_MS = 3000;
/** On one thread, a token in a batch takes up to about half as long as a token alone. */
const BATCHED_TOKEN_COST = 0.5;
const CORES = cpus().length;

/** The cores that nothing else is running on at this instant. Only Linux tells. */
function idleCores(): number {
  try {
    const runnable = Number(/(\d+)\//.exec(readFileSync('/proc/loadavg', 'ascii'))?.[1]);
    // This thread is one of those that run.
    return runnable && CORES ? CORES - runnable + 1 : Infinity;
  } catch {
    return Infinity;
  }
}

/**
 * Chooses the threads for each pass through the model. The prebuilt llama.cpp has no OpenMP, so its threads meet at
 * ggml's own barrier, which spins and never yields, hundreds of times a token. If one of them has to share a core,
 * each meeting can cost a whole time slice, and no setting changes that. Fewer threads are then far faster.
 */
export class ThreadGovernor {
  #ceiling: number;
  #changedAt = 0;

  constructor(
    private readonly budget: number,
    /** What one token takes on one thread, which can't stall. */
    private readonly loneTokenMs: number,
    private readonly machine = { idleCores, now: () => performance.now() },
  ) {
    this.#ceiling = budget;
  }

  choose(): number {
    const regained = Math.floor((this.machine.now() - this.#changedAt) / RECOVERY_MS);
    if (regained > 0) this.#setCeiling(Math.min(this.budget, this.#ceiling + regained));
    return Math.max(1, Math.min(this.#ceiling, this.machine.idleCores()));
  }

  /** Catches what `idleCores` can't see: other systems, CPU quotas, and cores shared by affinity. */
  record(pass: { threads: number; tokens: number; ms: number }): void {
    const stalled = pass.ms > this.loneTokenMs * (1.5 + BATCHED_TOKEN_COST * pass.tokens);
    if (stalled && pass.threads > 1) this.#setCeiling(Math.ceil(pass.threads / 2));
  }

  #setCeiling(threads: number): void {
    this.#ceiling = threads;
    this.#changedAt = this.machine.now();
  }
}
