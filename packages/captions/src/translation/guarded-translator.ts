import { type LanguageCode, LANGUAGES } from '@mvm/protocol';
import type { ChildState } from '../child/child.ts';
import { toSimplified } from '../chinese-script.ts';
import type { Engine, Job } from './engine.ts';
import { faultOf } from './guards/fault.ts';
import { halves, sentencesOf } from './sentences.ts';
import type { TranslationRequest, Translator } from './translator.ts';
import { hasWordings, masked, wordingsFor } from './wordings.ts';

const PIVOT = 'en';
const LINE_BREAK = /\r\n|[\n\v\f\r\x85\u2028\u2029]/;
/** Enough for the sentences that a few speakers have in hand, in every language. */
const REMEMBERED = 64;
const CLAUSES = /.{8}([,;]\s|[、，；]).{8}/;

/** Meetings share the memory, and their terms differ. */
const keyOf = ({ from, to, text, wordings = [] }: Job) =>
  JSON.stringify([from, to, text, ...wordings.map(({ said, wanted }) => [said, wanted])]);
const gapIn = (language: LanguageCode) => (LANGUAGES[language].spaced ? ' ' : '');

function remember(memory: Map<string, string>, key: string, value: string): void {
  memory.delete(key);
  memory.set(key, value);
  const [oldest] = memory.keys();
  if (memory.size > REMEMBERED && oldest !== undefined) memory.delete(oldest);
}

/** Gives an engine one sentence at a time, and lets through only what passes the guards. */
export class GuardedTranslator implements Translator {
  readonly name: string;
  readonly usesCores: boolean;
  /** A partial's finished sentences, a final that equals its partial, and the English of a pivot cost nothing again. */
  readonly #answers = new Map<string, string>();
  /** The English that each pivoted answer came from. When that answer returns as a draft, this is the first leg's. */
  readonly #pivots = new Map<string, string>();

  constructor(private readonly engine: Engine) {
    this.name = engine.name;
    this.usesCores = engine.usesCores;
  }

  get state(): ChildState | undefined {
    return this.engine.state?.();
  }

  async translate(request: TranslationRequest, signal?: AbortSignal): Promise<string | undefined> {
    const { text, from, to, partial, terms = [] } = request;
    signal?.throwIfAborted();
    if (from === to) return text;
    const drafts = sentencesOf(request.draft ?? '');
    const lines: string[] = [];
    for (const line of text.split(LINE_BREAK)) {
      const answers: string[] = [];
      for (const sentence of sentencesOf(line)) {
        const plain = { text: sentence, from, to, draft: drafts[0] };
        const job = { ...plain, wordings: wordingsFor(plain, terms) };
        const answer = await (partial ? this.#firstTry(job, signal) : this.#final(job, signal));
        if (answer === undefined) return undefined;
        remember(this.#answers, keyOf(job), answer);
        drafts.splice(0, sentencesOf(answer).length);
        answers.push(answer);
      }
      lines.push(answers.join(gapIn(to)));
    }
    // Models mix the two Chinese scripts, and each reader's device converts from this one.
    return to === 'zh' ? toSimplified(lines.join('\n')) : lines.join('\n');
  }

  close(): Promise<void> {
    return this.engine.close();
  }

  #isDirect({ from, to }: Job): boolean {
    return this.engine.hubs?.some((hub) => hub === from || hub === to) ?? true;
  }

  async #firstTry(job: Job, signal?: AbortSignal): Promise<string | undefined> {
    if (!/\p{L}/u.test(job.text)) return job.text;
    return (
      this.#answers.get(keyOf(job)) ?? (this.#isDirect(job) ? this.#direct(job, signal) : this.#pivoted(job, signal))
    );
  }

  /** A sound translation that lacks a term's wording is still better than none. */
  async #final(job: Job, signal?: AbortSignal): Promise<string | undefined> {
    const first = await this.#firstTry(job, signal);
    if (first !== undefined && hasWordings(job, first)) return first;
    if (!job.wordings) return this.#retry(job, signal);
    const plain = { ...job, wordings: undefined };
    const { text, unmask } = masked(job);
    const answer = await this.#firstTry({ ...plain, text, draft: undefined }, signal);
    return unmask(answer ?? '') ?? first ?? this.#final(plain, signal);
  }

  /** Asking the same again would give the same, so this goes through English, or by clauses, or samples. */
  async #retry(first: Job, signal?: AbortSignal): Promise<string | undefined> {
    const job = { ...first, draft: undefined };
    if (!this.#isDirect(job)) return this.#pivoted({ ...job, vary: true }, signal);
    if (job.from !== PIVOT && job.to !== PIVOT) return this.#pivoted(job, signal);
    if (!CLAUSES.test(job.text)) return this.#direct({ ...job, vary: true }, signal);
    const answers: string[] = [];
    for (const text of halves(job.text)) {
      const answer = await this.#firstTry({ ...job, text }, signal);
      if (answer === undefined) return undefined;
      answers.push(answer);
    }
    return passed(job, answers.join(gapIn(job.to)));
  }

  async #direct(job: Job, signal?: AbortSignal): Promise<string | undefined> {
    return passed(job, await this.engine.answer(job, signal));
  }

  async #pivoted(job: Job, signal?: AbortSignal): Promise<string | undefined> {
    const intoEnglish = job.wordings?.map(({ said, wanted, english = wanted }) => ({ said, wanted: english }));
    const outOfEnglish = job.wordings?.map(({ wanted, english = wanted }) => ({ said: english, wanted }));
    const firstLeg: Job = { ...job, to: PIVOT, wordings: intoEnglish, draft: this.#pivots.get(job.draft ?? '') };
    const english = this.#answers.get(keyOf(firstLeg)) ?? (await this.#direct(firstLeg, signal));
    if (english === undefined) return undefined;
    remember(this.#answers, keyOf(firstLeg), english);
    const answer = passed(
      job,
      await this.#direct({ ...job, from: PIVOT, text: english, wordings: outOfEnglish }, signal),
    );
    if (answer !== undefined) remember(this.#pivots, answer, english);
    return answer;
  }
}

const passed = (job: Job, answer?: string) => (answer && !faultOf(job, answer) ? answer : undefined);
