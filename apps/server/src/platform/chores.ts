import { type Clock, SECOND_MS } from './clock.ts';
import type { Cluster } from './cluster/cluster.ts';
import type { Log } from './log.ts';

/** How soon the server acts on what an operator's command, in a process of its own, has stored. */
export const OPERATOR_CHECK_MS = 2 * SECOND_MS;

/** Work that no request waits for. Its failures are logged, and stopping waits for what is in hand. */
export class Chores {
  private readonly running = new Set<Promise<void>>();
  private readonly repeating: { intervalMs: number; task: () => Promise<void> }[] = [];
  /** Long work that can be taken up at the next start should look at this. */
  isStopping = false;
  private cancels: (() => void)[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly cluster: Cluster,
    private readonly log: Log,
  ) {}

  /** The returned promise never rejects. */
  run(name: string, task: () => Promise<unknown>): Promise<void> {
    const done: Promise<void> = task()
      .then(
        () => undefined,
        (err: unknown) => this.log.error({ err, chore: name }, 'A background task failed'),
      )
      .finally(() => this.running.delete(done));
    this.running.add(done);
    return done;
  }

  /** Runs `task` at the start, to catch up on what fell due while the server was down, and then at each interval. */
  every(intervalMs: number, name: string, task: () => Promise<unknown>): void {
    let current: Promise<void> | undefined;
    this.repeating.push({
      intervalMs,
      task: () => (current ??= this.run(name, task).finally(() => (current = undefined))),
    });
  }

  /** Like `every`, for work on what servers share. Each interval goes to the first of them that asks. */
  everyOnOneServer(intervalMs: number, name: string, task: () => Promise<unknown>): void {
    this.every(intervalMs, name, async () => {
      const round = Math.floor(this.clock.now() / intervalMs);
      if (await this.cluster.claim(`${name}:${round}`, 2 * intervalMs)) await task();
    });
  }

  async start(): Promise<void> {
    this.cancels = this.repeating.map(({ intervalMs, task }) => this.clock.repeat(intervalMs, task));
    await Promise.all(this.repeating.map(({ task }) => task()));
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    for (const cancel of this.cancels) cancel();
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
