import { ticksIn } from './history.ts';

/** About how much of the latest speech makes the level. */
const AVERAGED_TICKS = ticksIn(3000);
/** A scrap says too little. */
const MIN_TICKS = ticksIn(600);
/** People move, and change microphones. */
const FORGOTTEN_AFTER_TICKS = ticksIn(60_000);

/** How loud a kind of speech has lately been in one microphone. */
export class UsualLevel {
  #db = 0;
  #count = 0;
  #notedAt = -Infinity;

  note(db: number, tick: number): void {
    this.#count = Math.min(AVERAGED_TICKS, this.#countAt(tick) + 1);
    this.#db += (db - this.#db) / this.#count;
    this.#notedAt = tick;
  }

  /** In decibels, if it is known. */
  at(tick: number): number | undefined {
    return this.#countAt(tick) >= MIN_TICKS ? this.#db : undefined;
  }

  #countAt(tick: number): number {
    return tick - this.#notedAt > FORGOTTEN_AFTER_TICKS ? 0 : this.#count;
  }
}
