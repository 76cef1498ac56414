import type { LanguageCode } from '@mvm/protocol';
import { millisecondsOf } from '../voice/audio.ts';
import { type Step, STEP_MS, type VoiceDetector } from '../voice/detector.ts';
import { Utterance } from '../voice/utterance.ts';
import type { Conversation } from './conversation.ts';
import { Line } from './line.ts';
import type { Models } from './models.ts';
import { pauseThatEnds, SHORTEST_PAUSE_MS } from './sentence-end.ts';

/** The detector notices speech a little late, so an utterance starts this long before. */
const LEAD_IN_STEPS = Math.round(200 / STEP_MS);
/** How much new speech a reading at a hush waits for. Most hushes are gaps between words. */
const HUSH_READING_AFTER_MS = 256;
/** How much new speech a partial waits for. */
const PARTIAL_EVERY_MS = 480;
/** Speech with no pause at all is cut here. */
const MAX_LINE_MS = 13_000;

/**
 * - `live`: partials are shown, and `hear` never waits for a model.
 * - `recorded`: only finals, and `hear` waits for them, so a long file takes no more memory than a short one.
 */
export type Pace = 'live' | 'recorded';

/** Turns one person's audio into lines: decides where each starts and ends, and when it is read. */
export class Speaker {
  readonly #detect: VoiceDetector;
  /** Lines that have ended and are not yet final and translated, with the time at which each ended. */
  readonly #finishing = new Map<Promise<void>, number>();
  /** Steps are taken in order, and queue up while a pause waits for its reading. */
  #queue = Promise.resolve();
  /** When the step that is being taken arrived. */
  #arrivedAt?: number;
  #leadIn: Step[] = [];
  #line?: Line;
  #unreadMs = 0;
  /** The audio that has queued up because even listening takes longer than it lasts. */
  #unheardMs = 0;
  #isReadingAtHush = false;
  #habit?: LanguageCode;

  constructor(
    private readonly models: Models,
    private readonly conversation: Conversation,
    private readonly pace: Pace,
  ) {
    this.#detect = models.newVoiceDetector();
  }

  /** How long ago the oldest speech that still waits for the models ended. */
  get backlogMs(): number {
    const [endedAt = this.#arrivedAt] = this.#finishing.values();
    return this.#unheardMs + (endedAt === undefined ? 0 : performance.now() - endedAt);
  }

  /** Where in the meeting the oldest speech began that is not yet in a final line or a gap. */
  get unwrittenFromMs(): number | undefined {
    return this.#line?.offsetMs;
  }

  /** Takes the next 16 kHz samples, which begin `offsetMs` into the meeting. Calls must not overlap. */
  async hear(pcm: Float32Array, offsetMs: number): Promise<void> {
    const startMs = performance.now();
    let count = 0;
    for await (const step of this.#detect(pcm)) {
      const stepOffsetMs = offsetMs + count++ * STEP_MS;
      this.#enqueue(() => this.#take(step, stepOffsetMs));
      if (this.pace === 'recorded') await this.#untilIdle();
    }
    this.#unheardMs = Math.max(0, this.#unheardMs + performance.now() - startMs - millisecondsOf(pcm.length));
  }

  /** Ends the open line, as when the audio stops. Resolves once every line is final and translated. */
  async flush(): Promise<void> {
    this.#unheardMs = 0;
    this.#enqueue(() => this.#close());
    await this.#untilIdle();
  }

  #enqueue(work: () => Promise<void> | void): void {
    const arrivedAt = performance.now();
    this.#queue = this.#queue.then(async () => {
      this.#arrivedAt = arrivedAt;
      await work();
      this.#arrivedAt = undefined;
    });
  }

  async #untilIdle(): Promise<void> {
    await this.#queue;
    await Promise.all(this.#finishing.keys());
  }

  async #take(step: Step, offsetMs: number): Promise<void> {
    const line = this.#line;
    line?.utterance.add(step);
    this.#unreadMs += STEP_MS;
    if (!step.isSpeech) {
      this.#leadIn = [...this.#leadIn, step].slice(-LEAD_IN_STEPS);
      if (line) await this.#inPause(line);
    } else {
      if (line) this.#inSpeech(line);
      else this.#open(new Utterance([...this.#leadIn, step]), offsetMs);
      this.#leadIn = [];
    }
  }

  #open(utterance: Utterance, offsetMs: number): void {
    this.#line = new Line(utterance, Math.max(0, Math.round(offsetMs)), this.models, this.conversation, this.#habit);
    this.#unreadMs = 0;
  }

  #inSpeech(line: Line): void {
    const isHushed = this.pace === 'live' && line.utterance.isHushed;
    if (!isHushed) line.speechResumed();
    if (!isHushed && line.utterance.lengthMs >= MAX_LINE_MS) {
      const rest = line.utterance.cut();
      this.#close();
      this.#open(rest, line.offsetMs + line.utterance.lengthMs);
    } else if (isHushed) {
      // One never cancels another, or on a slow machine none would finish.
      if (line.upToDate || this.#isReadingAtHush || this.#unreadMs < HUSH_READING_AFTER_MS) return;
      this.#isReadingAtHush = true;
      this.#read(line, true);
      void line.untilRead().then(() => (this.#isReadingAtHush = false));
    } else if (this.pace === 'live' && this.#unreadMs >= PARTIAL_EVERY_MS && !line.busy) {
      this.#read(line, false);
    }
  }

  #read(line: Line, mayBeFinal: boolean): void {
    this.#unreadMs = 0;
    line.read(mayBeFinal);
  }

  async #inPause(line: Line): Promise<void> {
    const { pauseMs, lengthMs } = line.utterance;
    const mayEnd = pauseMs >= SHORTEST_PAUSE_MS;
    // Live, the reading overlaps the wait for the end of the sentence, and becomes a partial if speech goes on.
    if (!line.upToDate && (mayEnd || this.pace === 'live')) this.#read(line, true);
    // Only the words tell whether this is the end. Going on without them would run sentences together on a slow machine.
    if (mayEnd) await line.untilRead();
    if (pauseMs >= pauseThatEnds(lengthMs - pauseMs, line.speech)) this.#close();
  }

  #close(): void {
    const line = this.#line;
    if (!line) return;
    this.#line = undefined;
    const endedAt = this.#arrivedAt ?? performance.now();
    const finished = line.finish(endedAt).then(() => {
      this.#habit = line.speech?.language ?? this.#habit;
      this.#finishing.delete(finished);
    });
    this.#finishing.set(finished, endedAt);
  }
}
