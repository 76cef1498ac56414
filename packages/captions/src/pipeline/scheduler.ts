/** Sooner first. `unread` is a translation that nobody present is reading, and `background` is no caption at all. */
const ORDER = ['final', 'unread', 'partial', 'background'] as const;
export type Urgency = (typeof ORDER)[number];
export type QueueDepths = Record<Urgency, number>;

/** Partials can fill the cores for as long as anyone talks, so work that gives way to them does so only this long. */
const PATIENCE_MS = 3000;

export function patiently(atFirst: Urgency, later: Urgency): () => Urgency {
  const until = performance.now() + PATIENCE_MS;
  return () => (performance.now() < until ? atFirst : later);
}

/** Someone who speaks in a meeting. `far` is talk in the background of a microphone. */
export interface Voice {
  standing(): 'presenter' | 'near' | 'far';
}

export interface Claim {
  owner: string;
  voice?: Voice;
  /** It takes one thread. Any other call takes the heavy models' share. */
  isLight?: boolean;
  /** Asked again at each choice, as a pause may turn out not to be the end of the sentence. */
  urgency: () => Urgency;
}

export interface Threads {
  /** What one call of a heavy model takes. */
  heavy: number;
  /** What the budget leaves beside it. */
  spare: number;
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

function firstOf(tasks: Task[]): Task | undefined {
  const [first] = tasks.toSorted((a, b) => rank(a) - rank(b));
  const isRival = (task: Task) => task.owner === first?.owner && rank(task) === rank(first);
  return tasks.find((task) => isRival(task) && goesFirst(task)) ?? first;
}

/**
 * Keeps model calls within the thread budget, because models that compete for cores slow down manyfold. Heavy calls run
 * one at a time, and light ones side by side on the threads that are left. The most urgent call goes first. Among equals,
 * owners take turns, so that one busy meeting can't starve another, and so do an owner's voices, after its presenter. A
 * running partial, background work or a far voice's is aborted for anything more urgent that it keeps waiting.
 */
export class Scheduler {
  #waiting: Task[] = [];
  readonly #running = new Set<Task>();

  constructor(readonly threads: Threads = { heavy: 1, spare: 0 }) {}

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
    for (const running of this.#running) {
      if (!isExpendable(running) && !isFar(running)) continue;
      if (this.#waiting.some((task) => rank(task) < rank(running) && this.#holdsUp(running, task))) running.interrupt();
    }
  }

  #holdsUp(running: Task, task: Task): boolean {
    if (this.#fits(task)) return false;
    // A light call gets a spare thread sooner than a heavy one would stop.
    if (task.isLight) return running.isLight === true || this.threads.spare === 0;
    return !running.isLight || this.#lights > this.threads.spare;
  }

  get #lights(): number {
    return [...this.#running].filter((task) => task.isLight).length;
  }

  #fits(task: Task, isHeavyTaken = this.#running.size > this.#lights): boolean {
    const { heavy, spare } = this.threads;
    return task.isLight ? this.#lights < spare + (isHeavyTaken ? 0 : heavy) : !isHeavyTaken && this.#lights <= spare;
  }

  /** A heavy call that must wait keeps its threads, so the light ones behind it get only the spare. */
  #next(): Task | undefined {
    const first = firstOf(this.#waiting);
    if (!first || this.#fits(first)) return first;
    const light = firstOf(this.#waiting.filter((task) => task.isLight));
    return light && this.#fits(light, true) ? light : undefined;
  }

  /** Not at once, so that the work which follows from a result can take its place in the queue first. */
  #startNextSoon(): void {
    setImmediate(() => {
      for (let task; (task = this.#next());) void this.#start(task);
      this.review();
    });
  }

  async #start(task: Task): Promise<void> {
    this.#waiting = this.#waiting.filter((other) => other !== task);
    this.#running.add(task);
    await task.start();
    this.#running.delete(task);
    // A turn on a spare thread costs its owner no turn at the recogniser.
    const isLike = (other: Task) => !other.isLight === !task.isLight;
    const lastIf = (hadTurn: (other: Task) => boolean) =>
      this.#waiting.sort((a, b) => Number(isLike(a) && hadTurn(a)) - Number(isLike(b) && hadTurn(b)));
    lastIf((other) => sharesTurn(other, task));
    lastIf((other) => other.owner === task.owner);
    this.#startNextSoon();
  }
}
