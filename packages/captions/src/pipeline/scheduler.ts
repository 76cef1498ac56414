/** Sooner first. `unread` is a translation that nobody present is reading, and `background` is no caption at all. */
const ORDER = ['final', 'unread', 'partial', 'background'] as const;
export type Urgency = (typeof ORDER)[number];
export type QueueDepths = Record<Urgency, number>;

/** Someone who speaks in a meeting. `far` is talk in the background of a microphone. */
export interface Voice {
  standing(): 'presenter' | 'near' | 'far';
}

export interface Claim {
  owner: string;
  voice?: Voice;
  /** Asked again at each choice, as a pause may turn out not to be the end of the sentence. */
  urgency: () => Urgency;
}

interface Task extends Claim {
  start: () => Promise<void>;
  interrupt: () => void;
}

const isFar = (claim: Claim) => claim.voice?.standing() === 'far';
const isExpendable = (claim: Claim) => ORDER.indexOf(claim.urgency()) >= ORDER.indexOf('partial');
const goesFirst = (claim: Claim) => claim.voice?.standing() === 'presenter' && !isExpendable(claim);
/** A meeting's far voices share one turn. */
const sharesTurn = (a: Claim, b: Claim) => a.owner === b.owner && (a.voice === b.voice || (isFar(a) && isFar(b)));

/** A far voice's final lines take turns with the others' partials, so neither can starve the other. */
function rank(claim: Claim): number {
  if (!isFar(claim)) return ORDER.indexOf(claim.urgency());
  return ORDER.indexOf(isExpendable(claim) ? 'background' : 'partial');
}

/**
 * Gives the thread budget to one model call at a time, because models that compete for cores slow down manyfold.
 * The most urgent call goes first. Among equals, owners take turns, so that one busy meeting can't starve another,
 * and so do an owner's voices, after its presenter. A running partial, background work or a far voice's is aborted
 * for anything more urgent.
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

  /** Like `run`, for work that is begun again after each interruption, while it is still wanted. */
  async runToEnd<Result>(
    claim: Claim,
    work: (signal: AbortSignal) => Promise<Result>,
    { cancel = new AbortController().signal, isWanted = (): boolean => true } = {},
  ): Promise<Result> {
    for (;;) {
      const outcome = await this.run(claim, cancel, (signal) =>
        work(signal).then(
          (result) => ({ result }),
          (error: unknown) => {
            if (!signal.aborted || !isWanted()) throw error;
          },
        ),
      );
      if (outcome) return outcome.result;
    }
  }

  /** To be called when an urgency has changed. */
  review(): void {
    const running = this.#running;
    if (!running || !(isExpendable(running) || isFar(running))) return;
    if (this.#waiting.some((task) => rank(task) < rank(running))) running.interrupt();
  }

  #next(): Task | undefined {
    const [first] = this.#waiting.toSorted((a, b) => rank(a) - rank(b));
    const isRival = (task: Task) => task.owner === first?.owner && rank(task) === rank(first);
    return this.#waiting.find((task) => isRival(task) && goesFirst(task)) ?? first;
  }

  /** Not at once, so that the work which follows from a result can take its place in the queue first. */
  #startNextSoon(): void {
    setImmediate(() => {
      if (this.#running) return;
      const task = this.#next();
      this.#waiting = this.#waiting.filter((other) => other !== task);
      this.#running = task;
      void task?.start().then(() => {
        this.#running = undefined;
        this.#waiting.sort((a, b) => Number(sharesTurn(a, task)) - Number(sharesTurn(b, task)));
        this.#waiting.sort((a, b) => Number(a.owner === task.owner) - Number(b.owner === task.owner));
        this.#startNextSoon();
      });
    });
  }
}
