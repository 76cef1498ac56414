import { availableParallelism } from 'node:os';
import type { CaptionStatus } from '@mvm/protocol';
import { Child } from './child/child.ts';
import type { Conversation } from './pipeline/conversation.ts';
import type { Models } from './pipeline/models.ts';
import { type Claim, type QueueDepths, Scheduler } from './pipeline/scheduler.ts';
import { type Pace, Speaker } from './pipeline/speaker.ts';
import { messageOf, Problem } from './problem.ts';
import { prepareRecognizer, unusableRecognizer, type WhisperModel } from './recognition/model-files.ts';
import type { RecognizerApi, RecognizerSetup } from './recognition/recognizer-process.ts';
import { openTranslator, prepareTranslator } from './translation/open.ts';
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

async function startTranslator(source: string | undefined, threads: number) {
  if (source === NO_TRANSLATOR) return undefined;
  return openTranslator({ source, threads }).catch((error: unknown) => new Problem(messageOf(error)));
}

/** The loaded models, each in a child process, under one thread budget. */
export class Engine {
  readonly #models: Models;
  #isRestarting = false;

  private constructor(
    readonly recognizerName: string,
    private readonly recognizer: Child<RecognizerApi>,
    newVoiceDetector: Models['newVoiceDetector'],
    private readonly translator: Translator | Problem | undefined,
  ) {
    this.#models = {
      newVoiceDetector,
      recognize: (request, signal) => recognizer.call('recognize', request, signal),
      translator: translator instanceof Problem ? undefined : translator,
      scheduler: new Scheduler(),
    };
    recognizer.on('down', () => (this.#isRestarting = true)).on('up', () => (this.#isRestarting = false));
  }

  /** Throws a `Problem` if the recogniser can't start. A translator that can't is left out: see `translatorProblem`. */
  static async start(settings: ModelSettings): Promise<Engine> {
    const threads = settings.threads ?? defaultThreads();
    const model = await prepareRecognizer(settings.recognizer);
    // Loading keeps each to about one core, so they load side by side.
    const translator = startTranslator(settings.translator, threads);
    try {
      const [recognizer, newVoiceDetector] = await Promise.all([startRecognizer(model, threads), loadVoiceDetectors()]);
      return new Engine(model.name, recognizer, newVoiceDetector, await translator);
    } catch (error) {
      void translator.then((started) => (started instanceof Problem ? undefined : started?.close()));
      throw error;
    }
  }

  get status(): CaptionStatus {
    if (this.#isRestarting) return 'starting';
    return this.#models.translator ? 'ready' : 'english_only';
  }

  get queueDepths(): QueueDepths {
    return this.#models.scheduler.depths;
  }

  get translatorName(): string | undefined {
    return this.#models.translator?.name;
  }

  /** Why the translator that was asked for is not in use. */
  get translatorProblem(): string | undefined {
    return this.translator instanceof Problem ? this.translator.message : undefined;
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
    await Promise.all([this.recognizer.close(), this.#models.translator?.close()]);
  }
}
