import { type Step, STEP_MS } from '../voice/detector.ts';
import { Utterance } from '../voice/utterance.ts';
import type { Conversation } from './conversation.ts';
import { pauseThatEnds, SHORTEST_PAUSE_MS } from './line-end.ts';
import type { InHand, Scribe } from './scribe.ts';
import type { Turns } from './turns.ts';

/** The detector notices speech a little late, so an utterance starts this long before. */
const LEAD_IN_STEPS = Math.round(200 / STEP_MS);
/** How much new speech a reading at a hush waits for. Most hushes are gaps between words. */
const HUSH_READING_AFTER_MS = 256;
/** How much new speech a partial waits for. */
const PARTIAL_EVERY_MS = 480;
/** Speech with this many false ends is choppy, and only a pause this long is then worth giving up a reading for. */
const CHOPPY_FALSE_ENDS = 2;
const CHOPPY_PAUSE_MS = 96;
/** Where partials haven't kept the window short, speech waits here for a reading. */
const LONGEST_WINDOW_MS = 13_000;
/** If that reading frees less than this, the line ends where it is. */
const LEAST_FREED_MS = 1000;

/**
 * - `live`: partials are shown, and `hear` never waits for a model.
 * - `recorded`: only finals, and `hear` waits for them, so a long file takes no more memory than a short one.
 */
export type Pace = 'live' | 'recorded';

/** A step, with its time in the meeting and the `performance.now()` at which it came. */
export interface Arrival {
  step: Step;
  offsetMs: number;
  at: number;
}

interface Attempt {
  /** Whether it covers all the speech, and the speaker is in a pause. */
  mayBeFinal: boolean;
  cancel: AbortController;
  /** Absent once its words are known. */
  pending?: Promise<void>;
  isAtHush: boolean;
  hasFailed?: boolean;
}

/** Follows one person's steps, and decides when their speech is read and when a pause ends a line. */
export class Dictation {
  #leadIn: Step[] = [];
  #current?: InHand;
  #reading?: Attempt;
  #unreadMs = 0;
  /** How often the speech in hand has gone on after a reading began as its last. */
  #falseEnds = 0;

  constructor(
    private readonly scribe: Scribe,
    private readonly turns: Turns,
    private readonly conversation: Conversation,
    private readonly pace: Pace,
  ) {}

  /** Where the line in hand began. */
  get openFromMs(): number | undefined {
    return this.#current?.line.offsetMs;
  }

  /** Calls must not overlap. It waits for the models only where the words decide what happens next. */
  async take({ step, offsetMs, at }: Arrival): Promise<void> {
    this.scribe.arrivedAt = at;
    this.#unreadMs += STEP_MS;
    const current = this.#current;
    current?.passage.utterance.add(step);
    if (!step.isSpeech) {
      this.#leadIn = [...this.#leadIn, step].slice(-LEAD_IN_STEPS);
      if (current) await this.#inPause(current);
    } else {
      if (current) await this.#inSpeech(current);
      else this.#open(step, offsetMs);
      this.#leadIn = [];
    }
  }

  /** Ends the line in hand, whatever its words. */
  async close(): Promise<void> {
    const current = this.#current;
    if (!current) return;
    const reading = this.#reading?.mayBeFinal ? this.#reading : this.#read(current, true);
    await reading.pending;
    this.#current = this.#reading = undefined;
    this.scribe.close(current, reading.hasFailed ?? false);
  }

  get #isChoppy(): boolean {
    return this.#falseEnds >= CHOPPY_FALSE_ENDS;
  }

  #open(step: Step, offsetMs: number): void {
    const utterance = new Utterance([...this.#leadIn, step], offsetMs - this.#leadIn.length * STEP_MS);
    this.#current = this.scribe.open(utterance, offsetMs);
    this.#unreadMs = this.#falseEnds = 0;
  }

  async #inSpeech(current: InHand): Promise<void> {
    const { passage, line } = current;
    const reading = this.#reading;
    const isHushed = this.pace === 'live' && passage.utterance.isHushed;
    if (!isHushed && reading?.mayBeFinal) {
      reading.mayBeFinal = false;
      this.#falseEnds++;
      this.turns.review();
    }
    if (passage.windowMs >= LONGEST_WINDOW_MS) return this.#catchUp(current);
    if (this.pace === 'recorded' || (line.isBusy && this.turns.translatesInTurn)) return;
    if (isHushed) {
      // One never cancels another, or on a slow machine none would finish.
      const isInHand = reading && (reading.mayBeFinal || ((reading.isAtHush || this.#isChoppy) && reading.pending));
      if (!isInHand && this.#unreadMs >= HUSH_READING_AFTER_MS) this.#read(current, true).isAtHush = true;
    } else if (this.#unreadMs >= PARTIAL_EVERY_MS && !reading?.pending) {
      this.#read(current, false);
    }
  }

  async #inPause(current: InHand): Promise<void> {
    const { pauseMs } = current.passage.utterance;
    const mayEnd = pauseMs >= SHORTEST_PAUSE_MS;
    // Live, the reading overlaps the wait for the end of the sentence, and becomes a partial if speech goes on.
    const isEarly = this.pace === 'recorded' || (this.#isChoppy && this.#reading?.pending && pauseMs < CHOPPY_PAUSE_MS);
    if (!this.#reading?.mayBeFinal && (mayEnd || !isEarly)) this.#read(current, true);
    if (!mayEnd) return;
    // Only the words tell whether this is the end. Going on without them would run sentences together on a slow machine.
    await this.#reading?.pending;
    if (pauseMs >= pauseThatEnds(current.passage.heard)) await this.close();
  }

  /** Reads a long window once, and takes that reading's word for where lines end. */
  async #catchUp(current: InHand): Promise<void> {
    await this.#read(current, true, false).pending;
    this.scribe.endLines(current, true);
    const { passage } = current;
    passage.shorten(true);
    if (passage.windowMs >= LONGEST_WINDOW_MS - LEAST_FREED_MS) await this.close();
  }

  #read(current: InHand, mayBeFinal: boolean, isPaused = mayBeFinal): Attempt {
    this.#reading?.cancel.abort();
    this.#unreadMs = 0;
    const reading: Attempt = { mayBeFinal, cancel: new AbortController(), isAtHush: false };
    reading.pending = this.scribe
      .read(current, {
        urgency: () => (reading.mayBeFinal ? 'final' : 'partial'),
        signal: reading.cancel.signal,
        isPaused: () => isPaused && reading.mayBeFinal,
      })
      .catch((error: unknown) => {
        // Partials are aborted all the time, and lose nothing by it.
        reading.hasFailed = reading.mayBeFinal && !reading.cancel.signal.aborted;
        if (reading.hasFailed) this.conversation.onError(error);
      })
      .finally(() => (reading.pending = undefined));
    return (this.#reading = reading);
  }
}
