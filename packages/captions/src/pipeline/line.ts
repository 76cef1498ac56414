import { randomUUID } from 'node:crypto';
import { type LanguageCode, UNDETERMINED } from '@mvm/protocol';
import type { Heard } from '../recognition/whisper.ts';
import type { Utterance } from '../voice/utterance.ts';
import type { Caption, Conversation, Stage } from './conversation.ts';
import type { Models } from './models.ts';
import { Reading, type Speech } from './reading.ts';
import { SteadyText } from './steady-text.ts';

type Translations = Caption['translations'];

/** A reading, with what has come of it so far. */
interface Attempt {
  reading: Reading;
  recognized: Promise<Speech | undefined>;
  speech?: Speech;
  started: Map<LanguageCode, Promise<void>>;
  translations: Translations;
  untranslated: LanguageCode[];
  busy: boolean;
}

/** The caption of one utterance: read again as the utterance grows, each reading the draft of the next, then made final. */
export class Line {
  readonly #id = randomUUID();
  #attempt?: Attempt;
  #draft?: Heard;
  #draftTranslations: Translations = {};
  /** What the partial shows in each language, the spoken one included. */
  readonly #partial = new Map<LanguageCode, SteadyText>();
  #state: 'unseen' | 'partial' | 'final' = 'unseen';

  constructor(
    readonly utterance: Utterance,
    readonly offsetMs: number,
    private readonly models: Models,
    private readonly conversation: Conversation,
    private readonly habit: LanguageCode | undefined,
  ) {}

  /** Whether a reading is waiting or running. */
  get busy(): boolean {
    return this.#attempt?.busy ?? false;
  }

  /** Whether the newest reading covers all the speech. */
  get upToDate(): boolean {
    return this.#attempt?.reading.mayBeFinal ?? false;
  }

  /** What the newest reading heard, once it is known. */
  get speech(): Speech | undefined {
    return this.#attempt?.speech;
  }

  /** The pause was not the end. The reading in hand goes on as a partial. */
  speechResumed(): void {
    if (!this.#attempt?.reading.mayBeFinal) return;
    this.#attempt.reading.mayBeFinal = false;
    this.models.scheduler.review();
  }

  /** Starts a new reading. */
  read(mayBeFinal: boolean): void {
    this.#begin(mayBeFinal);
  }

  /** Resolves once the newest reading's words are known. Their translation into what people read goes on. */
  async untilRead(): Promise<void> {
    await this.#attempt?.recognized;
  }

  /** Sends the final line as soon as its original is known, and again with each translation. */
  async finish(endedAt: number): Promise<void> {
    const speechEnd = endedAt - this.utterance.pauseMs;
    const reached = (stage: Stage) => this.conversation.onDelay?.(stage, performance.now() - speechEnd);
    reached('ended');
    const attempt = this.#attempt?.reading.mayBeFinal ? this.#attempt : this.#begin(true);
    const speech = await attempt.recognized;
    if (!speech) {
      if (this.#state === 'partial') this.conversation.onDrop(this.#id);
      return;
    }
    const translated = this.#translate(attempt, speech, this.conversation.languages());
    this.#state = 'final';
    this.#publishFinal(attempt);
    reached('original');
    for (const to of this.conversation.readLanguages())
      void attempt.started.get(to)?.then(() => to in attempt.translations && reached('translated'));
    await translated;
  }

  #begin(mayBeFinal: boolean): Attempt {
    this.#attempt?.reading.cancel();
    const reading = new Reading(this.models, this.conversation, mayBeFinal);
    const context = { languages: [...this.conversation.languages()], habit: this.habit };
    const recognized = reading.recognize(this.utterance, context, this.#draft).then(
      (speech) => (attempt.speech = speech),
      (error: unknown) => this.#failed(attempt, error),
    );
    const attempt: Attempt = {
      reading,
      recognized,
      started: new Map(),
      translations: {},
      untranslated: [],
      busy: true,
    };
    void recognized.then((speech) => speech && this.#showPartial(attempt, speech)).then(() => (attempt.busy = false));
    return (this.#attempt = attempt);
  }

  async #showPartial(attempt: Attempt, speech: Speech): Promise<void> {
    if (speech.language !== this.#draft?.match) {
      this.#draftTranslations = {};
      this.#partial.clear();
    }
    this.#draft = speech.heard;
    // The first second of a sentence often seems to be in another language, so only a final line may say so.
    if (speech.language) this.#publishPartial(attempt, speech.language, speech.text);
    await this.#translate(attempt, speech, this.conversation.readLanguages());
  }

  async #translate(attempt: Attempt, speech: Speech, languages: readonly LanguageCode[]): Promise<void> {
    const targets = speech.language ? languages.filter((language) => language !== speech.language) : [];
    for (const to of targets) {
      if (!attempt.started.has(to)) attempt.started.set(to, this.#translateInto(attempt, speech, to));
    }
    await Promise.all(attempt.started.values());
  }

  async #translateInto(attempt: Attempt, speech: Speech, to: LanguageCode): Promise<void> {
    const urgency = this.conversation.readLanguages().includes(to) ? 'final' : 'unread';
    const text = await attempt.reading
      .translate(speech, to, urgency, this.#draftTranslations[to])
      .catch((error: unknown) => this.#failed(attempt, error));
    if (text === undefined) attempt.untranslated.push(to);
    else attempt.translations[to] = this.#draftTranslations[to] = text;
    if (this.#state === 'final') this.#publishFinal(attempt);
    else if (text !== undefined) this.#publishPartial(attempt, to, text);
  }

  /** Partials are aborted all the time, and lose nothing by it. */
  #failed(attempt: Attempt, error: unknown): undefined {
    if (attempt === this.#attempt && attempt.reading.mayBeFinal) this.conversation.onError(error);
  }

  #publishPartial(attempt: Attempt, language: LanguageCode, text: string): void {
    const sourceLanguage = attempt.speech?.language;
    if (attempt !== this.#attempt || !sourceLanguage) return;
    const steady = this.#partial.get(language) ?? new SteadyText(language);
    this.#partial.set(language, steady);
    const before = steady.text;
    steady.update(text, attempt.reading.mayBeFinal);
    if (steady.text === before) return;

    const texts: Translations = Object.fromEntries([...this.#partial].map(([code, shown]) => [code, shown.text]));
    const { [sourceLanguage]: sourceText = '', ...translations } = texts;
    this.#state = 'partial';
    this.#publish({ sourceLanguage, sourceText, translations, isFinal: false, uncertain: false });
  }

  #publishFinal(attempt: Attempt): void {
    const { speech, translations, untranslated } = attempt;
    if (attempt !== this.#attempt || !speech) return;
    this.#publish({
      sourceLanguage: speech.language ?? UNDETERMINED,
      sourceText: speech.text,
      translations: { ...translations },
      isFinal: true,
      uncertain: !speech.language,
      ...(untranslated.length > 0 && { untranslated: [...untranslated] }),
    });
  }

  #publish(content: Omit<Caption, 'id' | 'offsetMs'>): void {
    this.conversation.onCaption({ id: this.#id, offsetMs: this.offsetMs, ...content });
  }
}
