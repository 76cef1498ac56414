import { isPlainlySpeech, type Utterance } from '../voice/utterance.ts';
import type { Conversation } from './conversation.ts';
import { Habits } from './habits.ts';
import { isWithinReach, join, TELLING_MS } from './junction.ts';
import { Line } from './line.ts';
import { type Earlier, Passage, type Said } from './passage.ts';
import { isComplete, isHesitation } from './sentence-end.ts';
import type { Errand, Turns } from './turns.ts';

/** The speech since the last long pause, and the line that it has reached. A reading may replace either. */
export interface InHand {
  passage: Passage;
  line: Line;
}

export interface Reading extends Errand {
  /** Whether the speaker is in a pause, and the reading covers all the speech before it. */
  isPaused: () => boolean;
}

/** Writes one person's lines: reads their speech when told to, and ends, extends or shows what comes of it. */
export class Scribe {
  /** The `performance.now()` at which the newest sound in hand arrived. */
  arrivedAt = 0;
  /** Lines that are final and not yet translated, with the time at which each ended. */
  readonly #finishing = new Map<Line, { endedAt: number; done: Promise<unknown> }>();
  readonly #habits = new Habits();
  /** The last line, while the speech after it may still turn out to extend it. */
  #previous?: InHand;
  #earlier?: Earlier;

  constructor(
    private readonly turns: Turns,
    private readonly conversation: Conversation,
    private readonly showsPartials: boolean,
  ) {}

  /** When the oldest line ended that still waits its turn to be translated. */
  get awaitedSince(): number | undefined {
    return [...this.#finishing].find(([line]) => line.isAwaited)?.[1].endedAt;
  }

  async untilTranslated(): Promise<void> {
    await Promise.all([...this.#finishing.values()].map(({ done }) => done));
  }

  open(utterance: Utterance, offsetMs: number): InHand {
    if (this.#previous && !isWithinReach(this.#previous.passage, offsetMs)) this.#previous = undefined;
    return { passage: new Passage(utterance, this.#earlier), line: this.#newLine(offsetMs) };
  }

  /** Only one reading may be under way. One that is aborted changes nothing more. */
  async read(current: InHand, reading: Reading): Promise<void> {
    const heardToMs = await this.#hear(current, reading);
    if (current.passage.leaveOverlap()) return this.read(current, reading);
    this.endLines(current, false);
    const skipped = current.passage.skipToUnwritten(heardToMs, reading.urgency() === 'final');
    if (skipped?.ended) this.#endLine(current, skipped.ended);
    if (skipped) return this.read(current, reading);

    const { passage, line } = current;
    passage.shorten(false);
    const said = passage.line();
    if (!this.showsPartials || isHesitation(said.added, said.language)) return;
    const isPaused = reading.isPaused();
    const mayEnd = isPaused && said.language !== undefined && isComplete(said.text, said.language);
    line.show(said, { isPaused, whole: passage.likelyLine ?? (mayEnd ? said : undefined) });
  }

  /** Sends the lines that have ended inside the speech. `isLastWord`: no later reading is waited for. */
  endLines(current: InHand, isLastWord: boolean): void {
    for (let said; (said = current.passage.advance(isLastWord));) this.#endLine(current, said);
  }

  /** Sends all that has been read, and marks speech after it that got no words. */
  close(current: InHand, hasFailed: boolean): void {
    this.endLines(current, true);
    const { passage, line } = current;
    if (this.#finish(current, passage.line())) this.#previous = current;
    this.#earlier = passage.said;

    const offsetMs = Math.round(passage.heard.words.at(-1)?.endMs ?? line.offsetMs);
    const durationMs = Math.round(passage.utterance.speechEndMs - offsetMs);
    const isLost = hasFailed || isPlainlySpeech(passage.utterance.clip(offsetMs));
    if (!isLost || durationMs <= 0) return;
    this.#previous = undefined;
    this.conversation.onGap?.({ offsetMs, durationMs });
  }

  /** Gives the passage new words, and says up to when its own sound was read for them. */
  async #hear(current: InHand, reading: Reading): Promise<number> {
    const isTelling = () => reading.isPaused() || current.passage.windowMs >= TELLING_MS;
    let heardToMs = current.passage.utterance.endMs;
    // Once its language is known, the joined reading may be the only one needed.
    const language = current.passage.sureLanguage;
    const isKnown = language !== undefined && language === this.#previous?.passage.heard.language;
    if (isKnown && isTelling() && (await this.#join(current, reading))) return heardToMs;

    const takeSound = () => {
      heardToMs = current.passage.utterance.endMs;
      const habits = this.#habits.shares(this.conversation.ownLanguage?.());
      return { ...current.passage.sound, habits, partial: reading.urgency() === 'partial' };
    };
    const recognition = await this.turns.recognize(takeSound, reading);
    reading.signal.throwIfAborted();
    current.passage.take(recognition);
    if (isTelling()) await this.#join(current, reading);
    return heardToMs;
  }

  /** Asks once whether the speech extends the line before it. True if that gave the passage new words. */
  async #join(current: InHand, reading: Reading): Promise<boolean> {
    const previous = this.#previous;
    const { added, language } = current.passage.line();
    if (!previous || isHesitation(added, language)) return false;
    const verdict = await join(previous.passage, current.passage, this.turns, reading);
    this.#previous = undefined;
    if (verdict.isOneSentence) {
      current.passage = verdict.joined;
      current.line.extend(previous.line);
      return true;
    }
    if (!verdict.after) return false;
    current.passage.takeWords(verdict.after);
    return true;
  }

  #endLine(current: InHand, said: Said): void {
    this.#previous = undefined;
    this.#finish(current, said);
    current.line = this.#newLine(said.endMs);
  }

  /** False if there were no words to send. */
  #finish({ passage, line }: InHand, said: Said): boolean {
    if (isHesitation(said.added, said.language)) {
      line.drop();
      return false;
    }
    this.#habits.note(said.language);
    const { arrivedAt } = this;
    const waitedMs = passage.utterance.endMs - said.endMs;
    this.conversation.onDelay?.('ended', waitedMs);
    const done = line.finish(said, arrivedAt - waitedMs).then(() => this.#finishing.delete(line));
    this.#finishing.set(line, { endedAt: arrivedAt, done });
    return true;
  }

  #newLine(offsetMs: number): Line {
    return new Line(offsetMs, this.turns, this.conversation);
  }
}
