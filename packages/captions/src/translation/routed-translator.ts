import { LANGUAGE_CODES, type LanguageCode } from '@mvm/protocol';
import type { ChildState } from '../child/child.ts';
import type { Engine } from './engine.ts';
import { GuardedTranslator } from './guarded-translator.ts';
import {
  inWords,
  legsThroughEnglish,
  type Load,
  type Pair,
  type TranslationRequest,
  type Translator,
} from './translator.ts';

const HEAVIEST_FIRST: Load[] = ['heavy', 'light', 'none'];

/** An engine as the pipeline sees it: guarded, and by whole pairs, however many steps they take. */
export class RoutedTranslator implements Translator {
  readonly #guarded: GuardedTranslator;

  constructor(private readonly engine: Engine) {
    this.#guarded = new GuardedTranslator(engine);
  }

  get name(): string {
    return this.engine.name;
  }

  get languages(): readonly LanguageCode[] {
    return this.engine.languages ?? LANGUAGE_CODES;
  }

  get state(): ChildState | undefined {
    return this.engine.state?.();
  }

  get problem(): string | undefined {
    return this.engine.problem?.();
  }

  lacks(pair: Pair): boolean {
    return !this.#declares(pair) || (this.engine.lacks?.(pair) ?? false);
  }

  loadOf(pair: Pair): Load | undefined {
    if (!this.#declares(pair)) return undefined;
    const legs = this.engine.modelFor(pair) ? [pair] : legsThroughEnglish(pair);
    const loads = legs.map((leg) => this.engine.modelFor(leg)?.load);
    return loads.includes(undefined) ? undefined : HEAVIEST_FIRST.find((load) => loads.includes(load));
  }

  async prepare(pair: Pair): Promise<void> {
    if (this.#declares(pair)) await this.engine.prepare?.(pair);
  }

  async translate(request: TranslationRequest, signal?: AbortSignal): Promise<string | undefined> {
    if (request.from === request.to) return request.text;
    // Waiting here for a model would hold a thread of the budget.
    if (!this.loadOf(request)) throw new Error(`no model translates ${inWords(request)} for now`);
    return this.#guarded.translate(request, signal);
  }

  close(): Promise<void> {
    return this.engine.close();
  }

  #declares({ from, to }: Pair): boolean {
    return this.languages.includes(from) && this.languages.includes(to);
  }
}
