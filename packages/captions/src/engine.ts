import { availableParallelism } from 'node:os';
import type { CaptionStatus } from '@mvm/protocol';
import { Child } from './child/child.ts';
import { retryPause } from './child/retry-pause.ts';
import type { Conversation } from './pipeline/conversation.ts';
import type { Models } from './pipeline/models.ts';
import { type Claim, type QueueDepths, Scheduler } from './pipeline/scheduler.ts';
import { type Pace, Speaker } from './pipeline/speaker.ts';
import { messageOf, Problem } from './problem.ts';
import { prepareRecognizer, unusableRecognizer, type WhisperModel } from './recognition/model-files.ts';
import type { RecognizerApi, RecognizerSetup } from './recognition/recognizer-process.ts';
import { openTranslator, prepareTranslator } from './translation/open.ts';
import { Mistranslation } from './translation/self-check.ts';
import { sentencesOf } from './translation/sentences.ts';
import type { TranslationRequest, Translator } from './translation/translator.ts';
import { loadVoiceDetectors } from './voice/detector.ts';

export interface ModelSettings {
  /** A Whisper size, hub name or folder. */
  recognizer?: string;
  /** A model's name, file or folder, an OpenAI-compatible address, or `none`. */
  translator?: string;
  threads?: number;
}

const NO_TRANSLATOR = 'none';
/** The longest line takes a few seconds on one slow core. */
const RECOGNITION_LIMIT_MS = 30_000;
/** Partials fill the cores while anyone talks, so background work that has waited this long takes turns with them. */
const BACKGROUND_PATIENCE_MS = 3000;
/** Beyond this, the models gain nothing from more threads. */
const MAX_THREADS = 8;

/** All cores but one, which is left for media. */
const defaultThreads = () => Math.min(MAX_THREADS, Math.max(1, availableParallelism() - 1));

/** Downloads and builds the models without loading them. */
export async function prepareModels({ recognizer, translator }: ModelSettings): Promise<void> {
  await prepareRecognizer(recognizer);
  if (translator !== NO_TRANSLATOR) await prepareTranslator(translator);
}

async function startRecognizer(model: WhisperModel, threads: number) {
  const entry = new URL('recognition/recognizer-process.ts', import.meta.url);
  const setup: RecognizerSetup = { model, threads };
  const child = new Child<RecognizerApi>(entry, { setup, callLimitMs: RECOGNITION_LIMIT_MS });
  await child.start().catch((error: unknown) => {
    throw unusableRecognizer(model.name, messageOf(error));
  });
  return child;
}

type TranslatorOutcome = Translator | Problem | undefined;

async function startTranslator(source: string | undefined, threads: number): Promise<TranslatorOutcome> {
  if (source === NO_TRANSLATOR) return undefined;
  return openTranslator({ source, threads }).catch((error: unknown) =>
    error instanceof Problem ? error : new Problem(messageOf(error)),
  );
}

/** The loaded models, each in a child process, under one thread budget. */
export class Engine {
  readonly #models: Models;
  #isClosed = false;

  private constructor(
    readonly recognizerName: string,
    private readonly recognizer: Child<RecognizerApi>,
    newVoiceDetector: Models['newVoiceDetector'],
    private translator: TranslatorOutcome,
    private readonly tryTranslatorAgain: () => Promise<TranslatorOutcome>,
  ) {
    const usableTranslator = () =>
      this.translator instanceof Problem || this.translatorProblem ? undefined : this.translator;
    this.#models = {
      newVoiceDetector,
      recognize: (request, signal) => recognizer.call('recognize', request, signal),
      get translator() {
        return usableTranslator();
      },
      scheduler: new Scheduler(),
    };
  }

  /** Throws a `Problem` if the recogniser can't start. A translator that can't is left out: see `translatorProblem`. */
  static async start(settings: ModelSettings): Promise<Engine> {
    const threads = settings.threads ?? defaultThreads();
    const model = await prepareRecognizer(settings.recognizer);
    const open = () => startTranslator(settings.translator, threads);
    // Loading keeps each to about one core, so they load side by side.
    const translator = open();
    try {
      const [recognizer, newVoiceDetector] = await Promise.all([startRecognizer(model, threads), loadVoiceDetectors()]);
      return new Engine(model.name, recognizer, newVoiceDetector, await translator, open);
    } catch (error) {
      void translator.then((started) => (started instanceof Problem ? undefined : started?.close()));
      throw error;
    }
  }

  get status(): CaptionStatus {
    const { translator } = this.#models;
    if (this.recognizerProblem) return 'unavailable';
    if (this.recognizer.state.name === 'starting' || translator?.state?.name === 'starting') return 'starting';
    return translator ? 'ready' : 'english_only';
  }

  get queueDepths(): QueueDepths {
    return this.#models.scheduler.depths;
  }

  get translatorName(): string | undefined {
    return this.#models.translator?.name;
  }

  /** Why the recogniser, which has worked, can't be started again. */
  get recognizerProblem(): string | undefined {
    const { state } = this.recognizer;
    return state.name === 'stuck' ? unusableRecognizer(this.recognizerName, state.cause).message : undefined;
  }

  /** Why the translator that was asked for is not in use. */
  get translatorProblem(): string | undefined {
    if (this.translator instanceof Problem) return this.translator.message;
    const state = this.translator?.state;
    return state?.name === 'stuck' ? `The translator can't be started again (${state.cause}).` : undefined;
  }

  /** For a server, which outlasts a failed download or a translator's late start. Resolves when there is no more to try. */
  async keepTryingTranslator(): Promise<void> {
    const isWorthTrying = () =>
      this.translator instanceof Problem && !(this.translator.cause instanceof Mistranslation);
    for (let failures = 1; isWorthTrying(); failures++) {
      await retryPause(failures);
      if (this.#isClosed) return;
      this.translator = await this.tryTranslatorAgain();
    }
    if (this.#isClosed) await this.close();
  }

  speaker(conversation: Conversation, pace: Pace): Speaker {
    return new Speaker(this.#models, conversation, pace);
  }

  /**
   * Translates typed text, in turn with the captions, or in the `background`, where it always gives way to final lines.
   * Undefined when there is no trustworthy translation.
   */
  async translate(
    request: TranslationRequest,
    conversationId: string,
    { background = false } = {},
  ): Promise<string | undefined> {
    const { translator, scheduler } = this.#models;
    if (!translator?.usesCores) return translator?.translate(request);
    const patientUntil = performance.now() + BACKGROUND_PATIENCE_MS;
    const inBackground = () => (performance.now() < patientUntil ? 'background' : 'partial');
    const claim: Claim = { owner: conversationId, urgency: background ? inBackground : () => 'unread' };
    const inTurn = (text: string) =>
      scheduler.runToEnd(claim, (signal) => translator.translate({ ...request, text }, signal));
    // A turn for each sentence, so that a long text holds up no caption. The translator remembers them for the whole.
    for (const sentence of sentencesOf(request.text)) if ((await inTurn(sentence)) === undefined) return undefined;
    return inTurn(request.text);
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    const translator = this.translator instanceof Problem ? undefined : this.translator;
    await Promise.all([this.recognizer.close(), translator?.close()]);
  }
}
