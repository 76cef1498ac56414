/** Sooner first. `unread` is a translation that nobody present is reading. */
const ORDER = ['final', 'unread', 'partial'] as const;
export type Urgency = (typeof ORDER)[number];

interface Task {
  urgency: () => Urgency;
  start: () => Promise<void>;
  interrupt: () => void;
}

/**
 * Gives the thread budget to one model call at a time, because models that compete for cores slow down manyfold.
 * The most urgent call goes first, then the oldest. A running partial is aborted for anything more urgent.
 */
export class Scheduler {
  readonly #waiting: Task[] = [];
  #running?: Task;

  /** `urgency` is asked again at each choice, as a pause may turn out not to be the end of the sentence. */
  run<Result>(urgency: () => Urgency, signal: AbortSignal, work: (signal: AbortSignal) => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      const interruption = new AbortController();
      const start = async () => {
        signal.throwIfAborted();
        resolve(await work(AbortSignal.any([signal, interruption.signal])));
      };
      this.#waiting.push({ urgency, start: () => start().catch(reject), interrupt: () => interruption.abort() });
      if (urgency() !== 'partial' && this.#running?.urgency() === 'partial') this.#running.interrupt();
      this.#startNextSoon();
    });
  }

  /** Not at once, so that the work which follows from a result can take its place in the queue first. */
  #startNextSoon(): void {
    setImmediate(() => {
      if (this.#running) return;
      this.#waiting.sort((a, b) => ORDER.indexOf(a.urgency()) - ORDER.indexOf(b.urgency()));
      this.#running = this.#waiting.shift();
      void this.#running?.start().then(() => {
        this.#running = undefined;
        this.#startNextSoon();
      });
    });
  }
}
