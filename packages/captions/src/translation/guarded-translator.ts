import type { LanguageCode } from '@mvm/protocol';
import { linesOf } from '@mvm/protocol/verbatim';
import { fluent } from './disfluencies.ts';
import { Earlier } from './earlier.ts';
import type { Engine, Job } from './engine.ts';
import { passed } from './guards/fault.ts';
import { weightOf } from './guards/length.ts';
import { MaskedEngine, type Way } from './masked-engine.ts';
import { Memory } from './memory.ts';
import { clausesOf, joinedIn, sentencesOf } from './sentences.ts';
import { GAP, type TranslationRequest } from './translator.ts';
import { hasWordings, throughEnglish, wordingsFor } from './wordings.ts';

const PIVOT = 'en';
/** How often a failed sentence is halved. Each time, readers wait for up to twice as many more answers. */
const MAX_HALVINGS = 2;

/** A translation in order, with undefined for each part that failed. */
type Parts = (string | undefined)[];

/** Some Vietnamese keyboards type accents apart. Only Latin letters are composed, since NFC also changes kanji in names. */
const composed = (text: string) => text.replace(/\p{sc=Latin}\p{M}+/gu, (letter) => letter.normalize('NFC'));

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
  readonly #masked: MaskedEngine;
  /** The English that each pivoted answer came from. When that answer returns as a draft, this is the first leg's. */
  readonly #pivots = new Memory<string>();

  constructor(private readonly engine: Pick<Engine, 'modelFor' | 'answer'>) {
    this.#masked = new MaskedEngine(engine);
  }

  async translate(request: TranslationRequest, signal?: AbortSignal): Promise<string | undefined> {
    const { text, from, to, partial, hurried, spoken, terms = [] } = request;
    signal?.throwIfAborted();
    if (from === to) return text;
    const way = { terms, signal };
    const earlier = new Earlier(request);
    const source = linesOf(composed(text)).map(sentencesOf);
    let left = source.flat().length;
    const lines: Parts[] = [];
    for (const sentences of source) {
      const line: Parts = [];
      for (const sentence of sentences) {
        const said = spoken ? fluent(sentence, from) : sentence;
        const plain = { text: said, from, to, ...earlier.for(said, --left === 0) };
        const job = { ...plain, wordings: wordingsFor(plain, terms) };
        const parts = partial || hurried ? [await this.#firstTry(job, way)] : await this.#final(job, way);
        if (!isWhole(parts) && (partial || hurried || !spoken)) return undefined;
        if (hurried && !hasWordings(job, joined(parts, to))) return undefined;
        earlier.pass(joined(parts, to));
        line.push(...parts);
      }
      lines.push(line);
    }
    const translation = lines.map((line) => joined(line, to)).join('\n');
    return lines.every(isWhole) || /\p{L}/u.test(translation) ? translation : undefined;
  }

  #firstTry(job: Job, way: Way): Promise<string | undefined> {
    return this.engine.modelFor(job) ? this.#masked.answer(job, way) : this.#throughEnglish(job, way);
  }

  /** A way that makes no difference to this sentence costs nothing, since no question is put to a model twice. */
  async #final(job: Job, way: Way): Promise<Parts> {
    const first = await this.#firstTry(job, way);
    if (first !== undefined && hasWordings(job, first)) return [first];
    const afresh = { ...job, draft: undefined };
    const hidden =
      job.wordings && (await this.#firstTry({ ...afresh, shown: undefined }, { ...way, hidesTerms: true }));
    const best = hidden ?? first ?? (await this.#firstTry(afresh, { ...way, isSecondTry: true }));
    if (best !== undefined) return [best];
    // A sound translation that lacks a term's wording is still better than none.
    if (job.wordings) return this.#final({ ...job, wordings: undefined }, { ...way, terms: [] });
    return this.#retry(afresh, MAX_HALVINGS, way);
  }

  /** Through English if the pair lacks it, then by clauses, or by sampling if there is only one. */
  async #retry(job: Job, halvings: number, way: Way): Promise<Parts> {
    const answer = await this.#throughEnglish(job, way);
    if (answer !== undefined) return [answer];
    const clauses = halvings > 0 ? clausesOf(job.text, job.from) : undefined;
    // A clause on its own gets no sampling, which then mostly gives nonsense that the guards can't see.
    if (!clauses && halvings < MAX_HALVINGS) return [undefined];
    if (!clauses) return [await this.#throughEnglish({ ...job, shown: undefined, vary: true }, way)];
    const parts: Parts = [];
    for (const [index, clause] of clauses.entries()) {
      parts.push(...(await this.#retry(clauseOf(job, clause, index), halvings - 1, way)));
    }
    // Parts that each passed may still be too long or short together.
    return isWhole(parts) ? [passed(job, joined(parts, job.to))] : parts;
  }

  /** A pair that holds English takes one step, and so does a text without words. */
  async #throughEnglish(job: Job, way: Way): Promise<string | undefined> {
    if (job.from === PIVOT || job.to === PIVOT || !/\p{L}/u.test(job.text)) return this.#masked.answer(job, way);
    const [intoEnglish, outOfEnglish] = throughEnglish(job, way.terms);
    const draft = this.#pivots.get(job.draft ?? '');
    const firstLeg: Job = { ...job, to: PIVOT, wordings: intoEnglish, draft, shown: undefined };
    const english = await this.#masked.answer(firstLeg, way);
    if (english === undefined) return undefined;
    const secondLeg: Job = { ...job, from: PIVOT, text: english, wordings: outOfEnglish };
    const answer = passed(job, await this.#masked.answer(secondLeg, way));
    if (answer !== undefined) this.#pivots.set(answer, english);
    return answer;
  }
}
