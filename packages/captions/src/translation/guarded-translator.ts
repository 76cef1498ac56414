import type { LanguageCode } from '@mvm/protocol';
import { toSimplified } from '../chinese-script.ts';
import { fluent } from './disfluencies.ts';
import { Earlier } from './earlier.ts';
import type { Engine, Job } from './engine.ts';
import { GuardedEngine } from './guarded-engine.ts';
import { passed } from './guards/fault.ts';
import { weightOf } from './guards/length.ts';
import { Memory } from './memory.ts';
import { clausesOf, joinedIn, sentencesOf } from './sentences.ts';
import { GAP, type TranslationRequest } from './translator.ts';
import { hasWordings, masked, wordingsFor } from './wordings.ts';

const PIVOT = 'en';
const LINE_BREAK = /\r\n|[\n\v\f\r\x85\u2028\u2029]/;
/** How often a failed sentence is halved. Each time, readers wait for up to twice as many more answers. */
const MAX_HALVINGS = 2;

/** A translation in order, with undefined for each part that failed. */
type Parts = (string | undefined)[];

const isWhole = (parts: Parts) => !parts.includes(undefined);

function joined(parts: Parts, to: LanguageCode): string {
  const marked = parts.map((part) => part ?? GAP);
  const withoutRepeats = marked.filter((part, index) => part !== GAP || marked[index - 1] !== GAP);
  return joinedIn(to, withoutRepeats);
}

/** What is shown can be the start of the first clause's translation, unless it says more than that clause. */
function clauseOf(job: Job, text: string, index: number): Job {
  const fits = index === 0 && weightOf(job.shown ?? '') <= weightOf(text);
  return { ...job, text, shown: fits ? job.shown : undefined };
}

/** Gives an engine one sentence at a time, and finds another way for one that fails the guards. */
export class GuardedTranslator {
  readonly #guarded: GuardedEngine;
  /** The English that each pivoted answer came from. When that answer returns as a draft, this is the first leg's. */
  readonly #pivots = new Memory<string>();

  constructor(private readonly engine: Pick<Engine, 'modelFor' | 'answer'>) {
    this.#guarded = new GuardedEngine(engine);
  }

  async translate(request: TranslationRequest, signal?: AbortSignal): Promise<string | undefined> {
    const { text, from, to, partial, hurried, spoken, terms = [] } = request;
    signal?.throwIfAborted();
    if (from === to) return text;
    const earlier = new Earlier(request);
    const source = text.split(LINE_BREAK).map(sentencesOf);
    let left = source.flat().length;
    const lines: Parts[] = [];
    for (const sentences of source) {
      const line: Parts = [];
      for (const sentence of sentences) {
        const said = spoken ? fluent(sentence, from) : sentence;
        const plain = { text: said, from, to, ...earlier.for(said, --left === 0) };
        const job = { ...plain, wordings: wordingsFor(plain, terms) };
        const parts = partial || hurried ? [await this.#firstTry(job, signal)] : await this.#final(job, signal);
        if (!isWhole(parts) && (partial || hurried || !spoken)) return undefined;
        if (hurried && !hasWordings(job, joined(parts, to))) return undefined;
        earlier.pass(joined(parts, to));
        line.push(...parts);
      }
      lines.push(line);
    }
    const translation = lines.map((line) => joined(line, to)).join('\n');
    if (!lines.every(isWhole) && !/\p{L}/u.test(translation)) return undefined;
    // Models mix the two Chinese scripts, and each reader's device converts from this one.
    return to === 'zh' ? toSimplified(translation) : translation;
  }

  #firstTry(job: Job, signal?: AbortSignal): Promise<string | undefined> {
    return this.engine.modelFor(job) ? this.#guarded.answer(job, signal) : this.#throughEnglish(job, signal);
  }

  /** A sound translation that lacks a term's wording is still better than none. */
  async #final(job: Job, signal?: AbortSignal): Promise<Parts> {
    const first = await this.#firstTry(job, signal);
    if (first !== undefined && hasWordings(job, first)) return [first];
    if (!job.wordings) return this.#retry({ ...job, draft: undefined }, MAX_HALVINGS, signal);
    const plain = { ...job, wordings: undefined };
    const { text, unmask } = masked(job);
    const answer = await this.#firstTry({ ...plain, text, draft: undefined, shown: undefined }, signal);
    const best = unmask(answer ?? '') ?? first;
    return best === undefined ? this.#final(plain, signal) : [best];
  }

  /** Through English if the pair lacks it, then by clauses, or by sampling if there is only one. */
  async #retry(job: Job, halvings: number, signal?: AbortSignal): Promise<Parts> {
    const answer = await this.#throughEnglish(job, signal);
    if (answer !== undefined) return [answer];
    const clauses = halvings > 0 ? clausesOf(job.text) : undefined;
    // A clause on its own gets no sampling, which then mostly gives nonsense that the guards can't see.
    if (!clauses && halvings < MAX_HALVINGS) return [undefined];
    if (!clauses) return [await this.#throughEnglish({ ...job, shown: undefined, vary: true }, signal)];
    const parts: Parts = [];
    for (const [index, clause] of clauses.entries()) {
      parts.push(...(await this.#retry(clauseOf(job, clause, index), halvings - 1, signal)));
    }
    // Parts that each passed may still be too long or short together.
    return isWhole(parts) ? [passed(job, joined(parts, job.to))] : parts;
  }

  /** A pair that holds English takes one step, and so does a text without words. */
  async #throughEnglish(job: Job, signal?: AbortSignal): Promise<string | undefined> {
    if (job.from === PIVOT || job.to === PIVOT || !/\p{L}/u.test(job.text)) return this.#guarded.answer(job, signal);
    const intoEnglish = job.wordings?.map(({ said, wanted, english = wanted }) => ({ said, wanted: english }));
    const outOfEnglish = job.wordings?.map(({ wanted, english = wanted }) => ({ said: english, wanted }));
    const draft = this.#pivots.get(job.draft ?? '');
    const firstLeg: Job = { ...job, to: PIVOT, wordings: intoEnglish, draft, shown: undefined };
    const english = await this.#guarded.answer(firstLeg, signal);
    if (english === undefined) return undefined;
    const secondLeg: Job = { ...job, from: PIVOT, text: english, wordings: outOfEnglish };
    const answer = passed(job, await this.#guarded.answer(secondLeg, signal));
    if (answer !== undefined) this.#pivots.set(answer, english);
    return answer;
  }
}
