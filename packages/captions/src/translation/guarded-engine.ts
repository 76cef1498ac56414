import { isInLatinLetters } from '@mvm/protocol/writing';
import { fullStopOf } from '../languages/rules.ts';
import type { Engine, Job } from './engine.ts';
import { passed } from './guards/fault.ts';
import { Memory } from './memory.ts';

/** Unlike a question mark, these leave a sentence's meaning as it was. */
const PLAIN_CLOSING = /[.。।,，、،]$/u;

/** Meetings share the memory, and their terms differ. */
const keyOf = ({ from, to, text, vary = false, wordings = [] }: Job) =>
  JSON.stringify([from, to, text, vary, ...wordings.map(({ said, wanted }) => [said, wanted])]);

/** A speaker of Chinese, say, may put a whole clause in English. */
const isAlreadyEnglish = ({ text, from, to, wordings }: Job) =>
  to === 'en' && !wordings && !isInLatinLetters(from) && !/(?![a-z])\p{L}/iu.test(text);

function closedLike({ text, to }: Job, answer: string): string {
  if (!/[.。।]$/u.test(text) || /\p{Sentence_Terminal}\p{P}*$/u.test(answer)) return answer;
  return answer.replace(PLAIN_CLOSING, '') + fullStopOf(to);
}

/** Asks an engine nothing twice, and gives only the answers that pass the guards. */
export class GuardedEngine {
  /** Failures too, so that a final doesn't wait for what already failed as a partial. */
  readonly #answers = new Memory<string | undefined>();
  /** A line's languages are translated side by side, and those that go through English share that step. */
  readonly #asking = new Map<string, Promise<unknown>>();

  constructor(private readonly engine: Pick<Engine, 'answer'>) {}

  async answer(job: Job, signal?: AbortSignal): Promise<string | undefined> {
    if (!/\p{L}/u.test(job.text) || isAlreadyEnglish(job)) return job.text;
    const key = keyOf(job);
    // Whoever is asking may be aborted, and then this caller asks.
    while (this.#asking.has(key)) await this.#asking.get(key)?.catch(() => undefined);
    signal?.throwIfAborted();
    const asking = this.#ask(key, job, signal).finally(() => this.#asking.delete(key));
    this.#asking.set(key, asking);
    return asking;
  }

  async #ask(key: string, job: Job, signal?: AbortSignal): Promise<string | undefined> {
    const answer = this.#answers.has(key)
      ? this.#answers.get(key)
      : (this.#closedDraft(job) ?? passed(job, await this.engine.answer(job, signal)));
    this.#answers.set(key, answer);
    return answer;
  }

  /** A text that has only gained its closing since the draft needs no model. */
  #closedDraft(job: Job): string | undefined {
    const earlier = this.#answers.get(keyOf({ ...job, text: job.text.replace(PLAIN_CLOSING, '') }));
    return earlier && earlier === job.draft ? closedLike(job, earlier) : undefined;
  }
}
