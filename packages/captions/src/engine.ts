import { availableParallelism } from 'node:os';
import { type CaptionStatus, LANGUAGE_CODES, type LanguageCode } from '@mvm/protocol';
import { retryPause } from './child/retry-pause.ts';
import type { Conversation } from './pipeline/conversation.ts';
import type { Pace } from './pipeline/dictation.ts';
import type { Models } from './pipeline/models.ts';
import { type QueueDepths, Scheduler, type Threads } from './pipeline/scheduler.ts';
import { Speaker } from './pipeline/speaker.ts';
import { type TextOptions, translateText } from './pipeline/typed-text.ts';
import { messageOf, Problem } from './problem.ts';
import type { Recognizer } from './recognition/recognizer.ts';
import { prepareRecognizer, unusableRecognizer } from './recognition/whisper/model-files.ts';
import { openWhisper } from './recognition/whisper/open.ts';
import { Room } from './room/room.ts';
import { openTranslator, prepareTranslator } from './translation/open.ts';
import { isLasting } from './translation/self-check.ts';
import { type Pair, pairsAmong, type TranslationRequest, type Translator } from './translation/translator.ts';
import { loadVoiceDetectors } from './voice/detector.ts';

export interface ModelSettings {
  /** A Whisper size, hub name or folder. */
  recognizer?: string;
  /** A model's name, file or folder, an OpenAI-compatible address, or `none`. */
  translator?: string;
  threads?: number;
}

const NO_TRANSLATOR = 'none';
/** Beyond this, the models gain nothing from more threads. */
const MAX_THREADS = 8;

/** Unless the budget is set, a heavy model leaves one core, which media shares with a light model's short calls. */
function threadsOf(budget?: number): Threads {
  if (budget) return { heavy: budget, spare: 0 };
  const cores = availableParallelism();
  const heavy = Math.min(MAX_THREADS, Math.max(1, cores - 1));
  return { heavy, spare: cores - heavy };
}

/** Downloads and builds the models without loading them. */
export async function prepareModels({ recognizer, translator }: ModelSettings): Promise<void> {
  await prepareRecognizer(recognizer);
  if (translator !== NO_TRANSLATOR) await prepareTranslator(translator);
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
  readonly #rooms = new Map<string, Room>();
  #isClosed = false;

  private constructor(
    private readonly recognizer: Recognizer,
    newVoiceDetector: Models['newVoiceDetector'],
    private translator: TranslatorOutcome,
    private readonly tryTranslatorAgain: () => Promise<TranslatorOutcome>,
    threads: Threads,
  ) {
    const usableTranslator = () =>
      this.translator instanceof Problem || this.translator?.state?.name === 'stuck' ? undefined : this.translator;
    this.#models = {
      newVoiceDetector,
      recognizer,
      get translator() {
        return usableTranslator();
      },
      scheduler: new Scheduler(threads),
    };
  }

  /** Throws a `Problem` if the recogniser can't start. A translator that can't is left out: see `translatorProblem`. */
  static async start(settings: ModelSettings): Promise<Engine> {
    const threads = threadsOf(settings.threads);
    const model = await prepareRecognizer(settings.recognizer);
    const open = () => startTranslator(settings.translator, threads.heavy);
    // Loading keeps each to about one core, so they load side by side.
    const translator = open();
    try {
      const [recognizer, newVoiceDetector] = await Promise.all([
        openWhisper(model, threads.heavy),
        loadVoiceDetectors(),
      ]);
      return new Engine(recognizer, newVoiceDetector, await translator, open, threads);
    } catch (error) {
      void translator.then((started) => (started instanceof Problem ? undefined : started?.close()));
      throw error;
    }
  }

  get status(): CaptionStatus {
    const { translator } = this.#models;
    if (this.recognizerProblem) return 'unavailable';
    if (this.recognizer.state?.name === 'starting' || translator?.state?.name === 'starting') return 'starting';
    return translator ? 'ready' : 'english_only';
  }

  get queueDepths(): QueueDepths {
    return this.#models.scheduler.depths;
  }

  get recognizerName(): string {
    return this.recognizer.name;
  }

  /** Why the recogniser, which works for recordings, can't keep up with a meeting. */
  get liveProblem(): string | undefined {
    const { name, slowness } = this.recognizer;
    const remedy = 'It suits mvm caption. For meetings, unset MVM_RECOGNIZER.';
    return slowness && `The recogniser ${name} can't keep up with live speech: ${slowness}. ${remedy}`;
  }

  get translatorName(): string | undefined {
    return this.#models.translator?.name;
  }

  /** Why the recogniser, which has worked, can't be started again. */
  get recognizerProblem(): string | undefined {
    const { state } = this.recognizer;
    return state?.name === 'stuck' ? unusableRecognizer(this.recognizerName, state.cause).message : undefined;
  }

  /** Why the translator that was asked for is not in use, for all pairs or for some. */
  get translatorProblem(): string | undefined {
    if (this.translator instanceof Problem) return this.translator.message;
    const state = this.translator?.state;
    return state?.name === 'stuck'
      ? `The translator can't be started again (${state.cause}).`
      : this.translator?.problem;
  }

  /** Those to offer. With no translator that is all of them, and `untranslated` tells the rest. */
  get languages(): readonly LanguageCode[] {
    return this.#models.translator?.languages ?? LANGUAGE_CODES;
  }

  /** The directions that are known to go without translation for now. The recogniser stands in for those into English. */
  get untranslated(): Pair[] {
    const { translator } = this.#models;
    return pairsAmong(LANGUAGE_CODES).filter((pair) => pair.to !== 'en' && (translator?.lacks(pair) ?? true));
  }

  /** Fetches and loads these languages' models ahead of their first sentence, and keeps them for a minute. */
  async expect(languages: readonly LanguageCode[]): Promise<void> {
    await Promise.all(pairsAmong(languages).map(async (pair) => this.#models.translator?.prepare(pair)));
  }

  /** For a server, which outlasts a failed download or a translator's late start. Resolves when there is no more to try. */
  async keepTryingTranslator(): Promise<void> {
    for (let failures = 1; this.translator instanceof Problem && !isLasting(this.translator); failures++) {
      await retryPause(failures);
      if (this.#isClosed) return;
      this.translator = await this.tryTranslatorAgain();
    }
    if (this.#isClosed) await this.close();
  }

  /** Live speakers of one conversation share a room, until each calls `leave`. */
  speaker(conversation: Conversation, pace: Pace): Speaker {
    for (const [id, room] of this.#rooms) if (room.isEmpty) this.#rooms.delete(id);
    const room = this.#rooms.get(conversation.id) ?? new Room();
    if (pace === 'live') this.#rooms.set(conversation.id, room);
    return new Speaker(this.#models, room, conversation, pace);
  }

  /** See `translateText`. */
  translate(request: TranslationRequest, conversationId: string, options?: TextOptions): Promise<string | undefined> {
    return translateText(this.#models, request, conversationId, options);
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    const translator = this.translator instanceof Problem ? undefined : this.translator;
    await Promise.all([this.recognizer.close(), translator?.close()]);
  }
}
