import { decibels, type History, ticksIn } from './history.ts';
import { likeness } from './pattern.ts';

/** Each copy of a voice comes over its own network path, and either may be first. */
export const MAX_LAG_TICKS = ticksIn(350);
/** With less speech than this, voices match by chance. */
export const MIN_COMPARED_TICKS = ticksIn(200);
/** Unrelated voices pass 1 about once in 1,000 comparisons. Losing words is worse than an echo, so this is higher. */
const SAME_VOICE = 1.25;
/** Unrelated voices are mostly under this, and copies hardly ever. */
const OTHER_VOICE = 0.5;
/** Two steps this alike hold mostly the same sound. */
const SAME_SOUND = 0.35;
const MIN_MATCHES = 3;

/** A bare room's reverberation dies away faster than this: 60 dB in a second. */
const DECAY_DB_PER_TICK = 2;
/** The detector goes on into the noise after a word, so the echo is never expected to be further under it than this. */
const MAX_DECAY_DB = 20;
const REVERBERATION_TICKS = ticksIn(600);
/** A room makes some sounds this much louder than others. */
const ROOM_SPREAD_DB = 7;

/** How a voice in one microphone turns up in another. */
export interface Echo {
  /** How much later the copy arrives, which may be negative. */
  lagTicks: number;
  /** How much louder the copy is. */
  gainDb: number;
}

export type Comparison = Echo | 'different' | 'unsure';

/** Whether the speech at these ticks of `copy` is also in `source`. */
export function compare(copy: History, source: History, ticks: readonly number[]): Comparison {
  const patterns = ticks.map((tick) => ({ tick, pattern: copy.patternAt(tick) }));
  let best = { score: -Infinity, lagTicks: 0, matches: [] as number[] };
  for (let lagTicks = -MAX_LAG_TICKS; lagTicks <= MAX_LAG_TICKS; lagTicks++) {
    let [sum, count] = [0, 0];
    const matches = [];
    for (const { tick, pattern } of patterns) {
      const other = source.patternAt(tick - lagTicks);
      if (!pattern || !other) continue;
      const alike = likeness(pattern, other);
      if (alike >= SAME_SOUND) matches.push(tick);
      sum += alike;
      count++;
    }
    // Chance likeness grows with the root of the count, so one threshold serves every length.
    const score = sum / Math.sqrt(count);
    if (count >= MIN_COMPARED_TICKS && score > best.score) best = { score, lagTicks, matches };
  }
  const { score, lagTicks, matches } = best;
  const comparedAtEveryLag = ticks.filter((tick) => tick + MAX_LAG_TICKS <= source.newest);
  if (score < OTHER_VOICE && comparedAtEveryLag.length >= 2 * MIN_COMPARED_TICKS) return 'different';
  if (score < SAME_VOICE || matches.length < MIN_MATCHES) return 'unsure';

  // Only where the sounds match, since either microphone may have another voice in the rest.
  const gains = matches.map((tick) => decibels(copy.powerAt(tick)) - decibels(source.powerAt(tick - lagTicks)));
  return { lagTicks, gainDb: gains.sort((a, b) => a - b)[gains.length >> 1] ?? 0 };
}

/** Whether `copy` is louder at this tick than the echo of `source` can make it. */
export function exceedsEcho(copy: History, source: History, { lagTicks, gainDb }: Echo, tick: number): boolean {
  let sourceDb = -Infinity;
  // From one tick ahead, as two microphones' steps don't start together.
  for (let age = -1; age <= REVERBERATION_TICKS; age++) {
    const decayDb = Math.min(MAX_DECAY_DB, Math.max(0, age - 1) * DECAY_DB_PER_TICK);
    sourceDb = Math.max(sourceDb, decibels(source.powerAt(tick - lagTicks - age)) - decayDb);
  }
  return decibels(copy.powerAt(tick)) > sourceDb + gainDb + ROOM_SPREAD_DB;
}
