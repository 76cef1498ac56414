import { STEP_MS } from '../voice/detector.ts';
import type { Gap } from './conversation.ts';
import type { Arrival } from './dictation.ts';

/** A caption later than this is of no use to a conversation, and holding its sound costs 64 kB a second. */
export const LONGEST_BACKLOG_MS = 30_000;

/** The sound stopped here, or some was dropped. */
export const BREAK = Symbol('break');

/** One speaker's steps that wait for the models. */
export class Backlog {
  #waiting: (Arrival | typeof BREAK)[] = [];

  constructor(private readonly onGap: (gap: Gap) => void) {}

  /** Where the oldest waiting speech began. */
  get fromMs(): number | undefined {
    return this.#waiting.find(isSpeech)?.offsetMs;
  }

  /** When it is full, its older half is given up, so that the speaker's next lines are recent ones. */
  push(next: Arrival | typeof BREAK): void {
    if (this.#waiting.push(next) * STEP_MS <= LONGEST_BACKLOG_MS) return;
    const lost = this.#waiting.splice(0, this.#waiting.length >> 1, BREAK).filter(isSpeech);
    const [first, last] = [lost[0], lost.at(-1)];
    if (!first || !last) return;
    this.onGap({
      offsetMs: Math.round(first.offsetMs),
      durationMs: Math.round(last.offsetMs - first.offsetMs + STEP_MS),
    });
  }

  shift(): Arrival | typeof BREAK | undefined {
    return this.#waiting.shift();
  }
}

const isSpeech = (each: Arrival | typeof BREAK): each is Arrival => each !== BREAK && each.step.isSpeech;
