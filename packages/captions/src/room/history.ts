import { joinAudio } from '../voice/audio.ts';
import { type Step, STEP_MS } from '../voice/detector.ts';
import { harmonicsOf, patternOf } from './pattern.ts';

/** A tick is a step's place on the meeting's clock, which all microphones share. */
export const ticksIn = (ms: number): number => Math.round(ms / STEP_MS);

export const decibels = (power: number): number => 10 * Math.log10(power + Number.EPSILON);

/** Enough to compare with a microphone whose detector has fallen a few seconds behind. */
const KEPT_TICKS = ticksIn(5000);
/** Offsets waver by less than this. More is a gap in the sound. */
const WAVER_TICKS = 2;
const NEARLY_DB = 10;

interface Moment {
  step: Step;
  power: number;
  harmonics?: Float64Array;
  pattern?: Float64Array;
}

/** What one microphone has lately picked up. Ranges of ticks include both ends. */
export class History {
  readonly #moments = new Map<number, Moment>();
  #newest = -Infinity;

  get newest(): number {
    return this.#newest;
  }

  /** Gives the step's tick. */
  add(step: Step, offsetMs: number): number {
    const tick = ticksIn(offsetMs);
    this.#newest = Math.abs(tick - this.#newest - 1) > WAVER_TICKS ? tick : this.#newest + 1;
    const power = step.pcm.reduce((sum, sample) => sum + sample * sample, 0) / step.pcm.length;
    this.#moments.set(this.#newest, { step, power });
    for (const oldest of this.#moments.keys()) {
      if (this.#moments.size <= KEPT_TICKS) break;
      this.#moments.delete(oldest);
    }
    return this.#newest;
  }

  powerAt(tick: number): number {
    return this.#moments.get(tick)?.power ?? 0;
  }

  speechTicks(from: number, to: number): number[] {
    const ticks = [];
    for (let tick = from; tick <= to; tick++) if (this.#moments.get(tick)?.step.isSpeech) ticks.push(tick);
    return ticks;
  }

  /** The speech, and whatever is nearly as loud, since the detector hears a faint voice only in patches. */
  soundTicks(from: number, to: number): number[] {
    const floorDb = this.peakDb(from, to) - NEARLY_DB;
    const ticks = [];
    for (let tick = from; tick <= to; tick++) {
      const moment = this.#moments.get(tick);
      if (moment && (moment.step.isSpeech || decibels(moment.power) > floorDb)) ticks.push(tick);
    }
    return ticks;
  }

  /** The level of the loudest speech, or -Infinity if there was none. */
  peakDb(from: number, to: number): number {
    let peak = -1;
    for (let tick = from; tick <= to; tick++) {
      const moment = this.#moments.get(tick);
      if (moment?.step.isSpeech) peak = Math.max(peak, moment.power);
    }
    return peak < 0 ? -Infinity : decibels(peak);
  }

  /** Worked out when first asked for, so that someone who talks alone costs nothing. */
  patternAt(tick: number): Float64Array | undefined {
    const moment = this.#moments.get(tick);
    if (!moment || moment.pattern) return moment?.pattern;
    const [earlier, later] = [this.#harmonicsAt(tick - 2), this.#harmonicsAt(tick)];
    return (moment.pattern = earlier && later && patternOf(earlier, later));
  }

  #harmonicsAt(tick: number): Float64Array | undefined {
    const [previous, moment] = [this.#moments.get(tick - 1), this.#moments.get(tick)];
    if (!previous || !moment) return undefined;
    return (moment.harmonics ??= harmonicsOf(joinAudio([previous.step.pcm, moment.step.pcm])));
  }
}
