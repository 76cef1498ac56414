import type { Engine, Job, PairModel } from './engine.ts';
import { OnDemand } from './on-demand.ts';
import { inWords, legsThroughEnglish, type Pair } from './translator.ts';

export interface Openers {
  /** A model for one direction to or from English. It rejects if there is none, or it fails its check. */
  direction: (pair: Pair) => Promise<Engine>;
  /** A model for every pair. */
  reserve: () => Promise<Engine>;
  /** The reserve needs no download, so it stands in for a direction that is slow to come. */
  isReserveAtHand?: boolean;
  languages?: Engine['languages'];
}

/** Several times what a load takes on a busy machine. */
export const PATIENCE_MS = 15_000;

/** Sends each pair to its own model, and to the reserve where that one fails. Nothing is loaded until a pair needs it. */
export class PairRouter implements Engine {
  readonly #directions = new Map<string, OnDemand>();
  readonly #reserve: OnDemand;
  #lastName = '';

  constructor(private readonly open: Openers) {
    this.#reserve = new OnDemand(open.reserve);
  }

  /** Of the models in use, or last in use. */
  get name(): string {
    const names = this.#all.flatMap(({ engine }) => engine?.name ?? []);
    return (this.#lastName = [...new Set(names)].join(' and ') || this.#lastName);
  }

  get languages(): Engine['languages'] {
    return this.open.languages;
  }

  problem(): string | undefined {
    const failed = [...this.#directions].filter(([, { problem }]) => problem);
    const cause = failed[0]?.[1].problem;
    if (!cause) return undefined;
    const pairs = failed.map(([name]) => name).join(', ');
    const { problem } = this.#reserve;
    return problem
      ? `${pairs} can't be translated for now. ${cause} ${problem}`
      : `A slower model translates ${pairs} for now. ${cause}`;
  }

  lacks(pair: Pair): boolean {
    return this.#needsReserve(pair) && this.#reserve.problem !== undefined;
  }

  modelFor(pair: Pair): PairModel | undefined {
    const model = this.#needsReserve(pair) ? this.#reserve : this.#directions.get(inWords(pair));
    return model?.problem ? undefined : model?.engine?.modelFor(pair);
  }

  async prepare(pair: Pair): Promise<void> {
    await Promise.all(legsThroughEnglish(pair).map((leg) => this.#engineFor(leg)));
  }

  async answer(job: Job, signal?: AbortSignal): Promise<string | undefined> {
    const engine = await this.#engineFor(job);
    if (!engine) throw new Error(`no model translates ${inWords(job)}`);
    return engine.answer(job, signal);
  }

  async close(): Promise<void> {
    await Promise.all(this.#all.map((model) => model.close()));
  }

  get #all(): OnDemand[] {
    return [...this.#directions.values(), this.#reserve];
  }

  #needsReserve(pair: Pair): boolean {
    return legsThroughEnglish(pair).some((leg) => this.#directions.get(inWords(leg))?.problem);
  }

  /** Only the reserve takes a pair without English in one step. */
  async #engineFor({ from, to }: Pair): Promise<Engine | undefined> {
    const pair = { from, to };
    if (legsThroughEnglish(pair).length > 1) return this.#reserve.want();
    const patienceMs = this.open.isReserveAtHand ? PATIENCE_MS : undefined;
    const direction = this.#directions.get(inWords(pair)) ?? new OnDemand(() => this.open.direction(pair), patienceMs);
    this.#directions.set(inWords(pair), direction);
    return (await direction.want()) ?? this.#reserve.want();
  }
}
