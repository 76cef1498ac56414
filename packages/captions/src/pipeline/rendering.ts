import type { LanguageCode } from '@mvm/protocol';
import { weightOf } from '../translation/guards/length.ts';
import type { Urgency } from './scheduler.ts';
import { SteadyText } from './steady-text.ts';
import type { Speech, Turns } from './turns.ts';

/** In `weightOf`'s letters, about two words: a partial is translated again when it has grown by this much. */
const WORTHWHILE_GROWTH = 10;

const RETRY_PATIENCE_MS = 3000;

interface Job {
  text: string;
  urgency: Urgency;
  cancel: AbortController;
  done?: Promise<unknown>;
}

/** One line in one other language: sketched as the words come, each answer the draft of the next, then finished. */
export class Rendering {
  readonly #steady: SteadyText;
  #job?: Job;
  #sketched = '';
  #draft?: string;
  /** What readers have of the line that this one extends, up to where the added words begin. */
  #base: string;

  constructor(
    from: LanguageCode,
    private readonly to: LanguageCode,
    private readonly turns: Turns,
    extended = '',
  ) {
    this.#steady = new SteadyText(to, from);
    this.#draft = extended || undefined;
    this.#base = extended.replace(/\p{P}+$/u, '');
  }

  /** What the partial shows. */
  get text(): string {
    return this.#steady.text;
  }

  get isBusy(): boolean {
    return this.#job !== undefined;
  }

  get sketchedLength(): number {
    return weightOf(this.#sketched);
  }

  /** `isWhole`: these may be the line's last words. */
  isDue({ text }: Speech, isWhole: boolean): boolean {
    if (text === (this.#job?.text ?? this.#sketched)) return false;
    return isWhole || (!this.#job && weightOf(text) >= this.sketchedLength + WORTHWHILE_GROWTH);
  }

  /** A sketch that fails or is interrupted loses nothing. */
  async sketch(speech: Speech, isWhole: boolean): Promise<void> {
    const answer = await this.#translate(speech, 'partial').catch(() => undefined);
    if (answer?.startsWith(this.#base))
      this.#steady.update(answer.slice(this.#base.length).replace(/^[\s,、，.。]+/u, ''), isWhole);
  }

  /** Undefined when the first way fails. */
  async finish(speech: Speech, urgency: Urgency): Promise<string | undefined> {
    // The translator remembers its answers, so a sketch of these very words is half the work or all of it.
    if (this.#job?.text === speech.text) {
      this.#job.urgency = urgency;
      await this.#job.done;
    }
    return this.#translate(speech, urgency);
  }

  /** Other ways can take seconds, so at first they give way to the next lines. Undefined when none is trustworthy. */
  retry(speech: Speech): Promise<string | undefined> {
    const patientUntil = performance.now() + RETRY_PATIENCE_MS;
    const job: Job = (this.#job = { text: speech.text, urgency: 'partial', cancel: new AbortController() });
    const urgency = () => (performance.now() < patientUntil ? 'partial' : 'unread');
    const request = { to: this.to, draft: this.#draft, shown: this.#shown, spoken: true };
    return this.turns.translate(speech, request, { urgency, signal: job.cancel.signal, isResumed: true });
  }

  cancel(): void {
    this.#job?.cancel.abort();
  }

  async #translate(speech: Speech, urgency: Urgency): Promise<string | undefined> {
    this.cancel();
    const job: Job = (this.#job = { text: speech.text, urgency, cancel: new AbortController() });
    const request = {
      to: this.to,
      draft: this.#draft,
      shown: this.#shown,
      spoken: true,
      ...(urgency === 'partial' ? { partial: true } : { hurried: true }),
    };
    const translated = this.turns.translate(speech, request, { urgency: () => job.urgency, signal: job.cancel.signal });
    job.done = translated.catch(() => undefined);
    try {
      const answer = await translated;
      job.cancel.signal.throwIfAborted();
      this.#sketched = speech.text;
      this.#draft = answer ?? this.#draft;
      return answer;
    } finally {
      if (this.#job === job) this.#job = undefined;
    }
  }

  get #shown(): string | undefined {
    const at = this.text ? (this.#draft?.indexOf(this.text, this.#base.length) ?? -1) : -1;
    const lead = at >= 0 && this.#base ? this.#draft?.slice(0, at) : this.#base;
    return `${lead ?? ''}${this.text}` || undefined;
  }
}
