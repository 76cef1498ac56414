import type { Term } from '@mvm/protocol';
import { mended } from './amounts/mend.ts';
import type { Engine, Job } from './engine.ts';
import { GuardedEngine } from './guarded-engine.ts';
import { masked } from './masks.ts';
import { STAND_IN } from './stand-ins.ts';
import { inScriptOf } from './wordings.ts';

/** How one try at a sentence goes, on each of its steps. */
export interface Way {
  terms: readonly Term[];
  signal?: AbortSignal;
  /** Even from a model whose prompt could ask for them. */
  hidesTerms?: boolean;
  /** The model lost a stand-in, so it gets amounts as they were said, and the other stand-ins in quotation marks. */
  isSecondTry?: boolean;
}

/** One step of a translation: mask, ask, mend, guard and unmask. No stand-in gets out of it. */
export class MaskedEngine {
  readonly #guarded: GuardedEngine;

  constructor(private readonly engine: Pick<Engine, 'modelFor' | 'answer'>) {
    this.#guarded = new GuardedEngine({
      answer: async (job, signal) => {
        const answer = await engine.answer(job, signal);
        return answer && mended(job, answer);
      },
    });
  }

  async answer(plain: Job, { signal, hidesTerms = false, isSecondTry = false }: Way): Promise<string | undefined> {
    const terms = hidesTerms || !this.engine.modelFor(plain)?.isPrompted;
    const { job, unmask } = masked(plain, { terms, amounts: !isSecondTry, inQuotes: isSecondTry });
    const hasWords = /\p{L}/u.test(job.text.replace(STAND_IN, ''));
    const answer = hasWords ? await this.#guarded.answer(job, signal) : job.text;
    return answer && unmask(inScriptOf(job.to, answer));
  }
}
