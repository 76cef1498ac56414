import type { LanguageCode } from '@mvm/protocol';
import type { Recognition, RecognitionRequest } from '../recognition/recognizer.ts';
import { pairsAmong, type TranslationRequest } from '../translation/translator.ts';
import { soundsLikeSpeech } from '../voice/utterance.ts';
import { awaitModel } from './await-model.ts';
import type { Conversation } from './conversation.ts';
import type { Models } from './models.ts';
import type { Urgency, Voice } from './scheduler.ts';

/** Enough to fetch a direction's model on an ordinary line. A later translation is of use to no reader. */
const MODEL_WAIT_MS = 30_000;

/** One piece of work's hold on the models. */
export interface Errand {
  urgency: () => Urgency;
  signal: AbortSignal;
  /** It begins again after giving way to more urgent work, as all but a partial does. */
  isResumed?: boolean;
}

export type Sound = Omit<RecognitionRequest, 'languages' | 'terms'>;

/** Words in one of the meeting's languages, or with none, and the sound that they were heard in. */
export interface Speech {
  text: string;
  language?: LanguageCode;
  pcm: Float32Array;
}

/** One speaker's calls on the shared models, each in its turn. */
export class Turns {
  /** A translator remembers its answers, and a recogniser that stands in for one doesn't. */
  #inEnglish?: { text: string; answer?: string };

  constructor(
    private readonly models: Models,
    private readonly conversation: Conversation,
    private readonly voice: Voice,
  ) {}

  /** Whether translations and readings wait for each other. */
  get translatesInTurn(): boolean {
    const { translator, scheduler } = this.models;
    const loads = pairsAmong(this.conversation.languages()).map((pair) => translator?.loadOf(pair));
    return !translator || loads.includes('heavy') || (loads.includes('light') && scheduler.threads.spare === 0);
  }

  /** Undefined for noise. The sound is taken when its turn comes, so a partial that had to wait is not stale. */
  recognize(takeSound: () => Sound, errand: Errand): Promise<Recognition | undefined> {
    const { conversation, models } = this;
    return this.#inTurn(errand, async (signal) => {
      const sound = takeSound();
      if (!soundsLikeSpeech(sound.clip)) return undefined;
      const languages = conversation.languages().filter((code) => models.recognizer.languages.includes(code));
      const request = { ...sound, languages, terms: conversation.terms() };
      return models.recognizer.recognize(request, signal);
    });
  }

  /** Undefined when there is no trustworthy translation. */
  async translate(
    { text, language: from, pcm }: Speech,
    request: Omit<TranslationRequest, 'text' | 'from' | 'terms'>,
    errand: Errand,
  ): Promise<string | undefined> {
    const { translator } = this.models;
    if (!from) return undefined;
    const pair = { from, to: request.to };
    if (translator && !translator.loadOf(pair) && !translator.lacks(pair)) {
      void translator.prepare(pair);
      // Only a final's later try waits for a model to arrive, as nothing waits for that one.
      if (!errand.isResumed) return undefined;
      await awaitModel(translator, pair, MODEL_WAIT_MS, errand.signal);
    }
    const load = translator?.loadOf(pair);
    if (!translator || !load) return pair.to === 'en' ? this.#byRecognizer(text, { pcm, from }, errand) : undefined;
    const work = (signal: AbortSignal) =>
      translator.translate({ ...request, text, from, terms: this.conversation.terms() }, signal);
    return load === 'none' ? work(errand.signal) : this.#inTurn(errand, work, load === 'light');
  }

  /** To be called when an errand's urgency has changed. */
  review(): void {
    this.models.scheduler.review();
  }

  async #byRecognizer(text: string, speech: { pcm: Float32Array; from: LanguageCode }, errand: Errand) {
    if (this.#inEnglish?.text === text) return this.#inEnglish.answer;
    const answer = await this.#inTurn(errand, async (signal) => this.models.recognizer.inEnglish?.(speech, signal));
    this.#inEnglish = { text, answer };
    return answer;
  }

  #inTurn<Result>(
    { urgency, signal, isResumed }: Errand,
    work: (signal: AbortSignal) => Promise<Result>,
    isLight = false,
  ): Promise<Result> {
    const claim = { owner: this.conversation.id, voice: this.voice, urgency, isLight };
    const isWanted = () => isResumed ?? urgency() !== 'partial';
    return this.models.scheduler.runToEnd(claim, work, { cancel: signal, isWanted });
  }
}
