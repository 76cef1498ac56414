import type { LanguageCode } from '@mvm/protocol';
import { weightOf } from '../translation/guards/length.ts';
import { patiently, type Urgency } from './scheduler.ts';
import { SteadyText } from './steady-text.ts';
import type { Speech, Turns } from './turns.ts';

/** In `weightOf`'s letters, about two words: a partial is translated again when it has grown by this much. */
const WORTHWHILE_GROWTH = 10;

interface Job {
  text: string;
  /** These may be the line's last words, so the answer is good for the final line. */
  isWhole: boolean;
  urgency: Urgency;
  cancel: AbortController;
}

/** One line in one other language: sketched as the words come, each answer the draft of the next, then finished. */
export class Rendering {
  readonly #steady: SteadyText;
  /** The latest job that wasn't given up. */
  #latest?: { job: Job; answer: Promise<string | undefined> };
  #running?: Job;
  #sketched = '';
  #draft?: string;
  /** What readers have of the line that this one extends, up to where the added words begin. */
  readonly #base: string;

  constructor(
    from: LanguageCode,
    private readonly to: LanguageCode,
    private readonly turns: Turns,
    extended?: string,
  ) {
    this.#steady = new SteadyText(to, from);
    this.#draft = extended;
    this.#base = extended?.replace(/\p{P}+$/u, '') ?? '';
  }

  /** What the partial shows. */
  get text(): string {
    return this.#steady.text;
  }

  get isBusy(): boolean {
    return this.#running !== undefined;
  }

  get sketchedLength(): number {
    return weightOf(this.#sketched);
  }

  isDue({ text }: Speech, isWhole: boolean): boolean {
    if (isWhole) return !this.#wholeOf(text);
    return !this.#running && weightOf(text) >= this.sketchedLength + WORTHWHILE_GROWTH;
  }

  /** A sketch that fails or is interrupted loses nothing. */
  async sketch(speech: Speech, isWhole: boolean): Promise<void> {
    const answer = await this.#start(speech, isWhole, 'partial').catch(() => undefined);
    if (!answer?.startsWith(this.#base)) return;
    this.#steady.update(answer.slice(this.#base.length).replace(/^[\s,、，.。]+/u, ''), isWhole);
  }

  /** Undefined when the first way fails. */
  finish(speech: Speech, urgency: Urgency): Promise<string | undefined> {
    const sketch = this.#wholeOf(speech.text);
    if (!sketch) return this.#start(speech, true, urgency);
    sketch.job.urgency = urgency;
    // It may have been interrupted already.
    return sketch.answer.catch(() => {
      sketch.job.cancel.signal.throwIfAborted();
      return this.#start(speech, true, urgency);
    });
  }

  /** Other ways can take seconds, so at first they give way to the next lines. Undefined when none is trustworthy. */
  retry(speech: Speech): Promise<string | undefined> {
    const { cancel } = (this.#running = {
      text: speech.text,
      isWhole: true,
      urgency: 'partial',
      cancel: new AbortController(),
    });
    const urgency = patiently('partial', 'unread');
    return this.turns.translate(speech, this.#request, { urgency, signal: cancel.signal, isResumed: true });
  }

  cancel(): void {
    this.#running?.cancel.abort();
  }

  #wholeOf(text: string) {
    return this.#latest?.job.isWhole && this.#latest.job.text === text ? this.#latest : undefined;
  }

  #start(speech: Speech, isWhole: boolean, urgency: Urgency): Promise<string | undefined> {
    this.cancel();
    const job = (this.#running = { text: speech.text, isWhole, urgency, cancel: new AbortController() });
    this.#latest = { job, answer: this.#translate(speech, job) };
    return this.#latest.answer;
  }

  async #translate(speech: Speech, job: Job): Promise<string | undefined> {
    const { signal } = job.cancel;
    const request = { ...this.#request, ...(job.isWhole ? { hurried: true } : { partial: true }) };
    try {
      const answer = await this.turns.translate(speech, request, { urgency: () => job.urgency, signal });
      signal.throwIfAborted();
      this.#sketched = speech.text;
      this.#draft = answer ?? this.#draft;
      return answer;
    } catch (error) {
      if (this.#latest?.job === job) this.#latest = undefined;
      throw error;
    } finally {
      if (this.#running === job) this.#running = undefined;
    }
  }

  get #request() {
    const at = this.text ? (this.#draft?.indexOf(this.text, this.#base.length) ?? -1) : -1;
    const lead = at >= 0 && this.#base ? this.#draft?.slice(0, at) : this.#base;
    return { to: this.to, draft: this.#draft, shown: `${lead ?? ''}${this.text}` || undefined, spoken: true };
  }
}
