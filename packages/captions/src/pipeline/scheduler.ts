/** Sooner first. `unread` is a translation that nobody present is reading, and `background` is no caption at all. */
const ORDER = ['final', 'unread', 'partial', 'background'] as const;
export type Urgency = (typeof ORDER)[number];
export type QueueDepths = Record<Urgency, number>;

export interface Claim {
  owner: string;
  /** Asked again at each choice, as a pause may turn out not to be the end of the sentence. */
  urgency: () => Urgency;
}

const rank = (claim: Claim) => ORDER.indexOf(claim.urgency());

interface Task extends Claim {
  start: () => Promise<void>;
  interrupt: () => void;
}

/**
 * Gives the thread budget to one model call at a time, because models that compete for cores slow down manyfold.
 * The most urgent call goes first. Among equals, owners take turns, so that one busy meeting can't starve another.
 * A running partial, or background work, is aborted for anything more urgent.
 */
export class Scheduler {
  #waiting: Task[] = [];
  #running?: Task;

  /** How many calls are waiting. */
  get depths(): QueueDepths {
    const depths = { final: 0, unread: 0, partial: 0, background: 0 };
    for (const task of this.#waiting) depths[task.urgency()]++;
    return depths;
  }

  run<Result>(claim: Claim, signal: AbortSignal, work: (signal: AbortSignal) => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      const interruption = new AbortController();
      const start = async () => {
        signal.throwIfAborted();
        resolve(await work(AbortSignal.any([signal, interruption.signal])));
      };
      this.#waiting.push({ ...claim, start: () => start().catch(reject), interrupt: () => interruption.abort() });
      this.review();
      this.#startNextSoon();
    });
  }

  /** Like `run`, for work that is begun again after each interruption. */
  async runToEnd<Result>(claim: Claim, work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    for (;;) {
      const outcome = await this.run(claim, new AbortController().signal, (signal) =>
        work(signal).then(
          (result) => ({ result }),
          (error: unknown) => {
            if (!signal.aborted) throw error;
          },
        ),
      );
      if (outcome) return outcome.result;
    }
  }

  /** To be called when an urgency has changed. */
  review(): void {
    const running = this.#running;
    if (!running || rank(running) < ORDER.indexOf('partial')) return;
    if (this.#waiting.some((task) => rank(task) < rank(running))) running.interrupt();
  }

  /** Not at once, so that the work which follows from a result can take its place in the queue first. */
  #startNextSoon(): void {
    setImmediate(() => {
      if (this.#running) return;
      const [task] = this.#waiting.toSorted((a, b) => rank(a) - rank(b));
      this.#waiting = this.#waiting.filter((other) => other !== task);
      this.#running = task;
      void task?.start().then(() => {
        this.#running = undefined;
        this.#waiting.sort((a, b) => Number(a.owner === task.owner) - Number(b.owner === task.owner));
        this.#startNextSoon();
      });
    });
  }
}
