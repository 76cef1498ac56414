import type { Word } from './words';

/** One row's smooth scroll, and the least time from one to the next. */
export const GLIDE_MS = 220;
const STEP_MS = GLIDE_MS + 40;
/** A finished row of `FULL_ROW_EMS` stays this long. A shorter one is read sooner. */
const HOLD_MS = 4200;
const FULL_ROW_EMS = 15;
/** New words cut a hold short once they have waited this long: less in a low strip, which could never catch up. */
const WAIT_MS = { forEachRow: 600, most: 3000 };
/** No row is shown for less. */
const LEAST_MS = 900;
/** Words that have waited this long are left to the subtitle screen, as after a spell in another app. */
const STALE_MS = 15_000;
/** The roll goes back this far for words that a final translation has put above it. */
export const ROLL_BACK_ROWS = 8;

interface Times {
  cameAt: number;
  shownAt?: number;
  finishedAt?: number;
}

const LONG_READ: Times = { cameAt: -Infinity, shownAt: -Infinity, finishedAt: -Infinity };

/** Decides when the rows scroll on, so that every word is shown, and stays long enough to be read. */
export class Pace {
  /** The number of the first row in view. */
  top = 0;
  private count: number | undefined;
  private movedAt = -Infinity;
  private times = new Map<string, Times>();
  private readonly holdMs: number;

  constructor(rowEms: number) {
    this.holdMs = HOLD_MS * Math.min(1, rowEms / FULL_ROW_EMS);
  }

  /** `rows` are numbered from `first`, and `count` of them fit. Returns when to call again, if rows are waiting. */
  advance(rows: readonly Word[][], first: number, count: number, now: number): number | undefined {
    const lowest = first + Math.max(0, rows.length - count);
    if (this.count === undefined) this.top = Math.min(lowest, first + startOfNewest(rows));
    // The strip grows and shrinks at its top, so the newest rows keep their place.
    else if (count !== this.count) this.top = Math.min(lowest, this.top + this.count - count);
    if (this.top >= first + rows.length) this.top = lowest;
    this.top = Math.max(first, this.top);

    const timed = this.time(rows, first, this.top - (count === this.count ? ROLL_BACK_ROWS : 0), now);
    this.count = count;
    const between = (from: number, to?: number) => timed.slice(from - first, to === undefined ? to : to - first).flat();
    const show = (top: number) => {
      if (top !== this.top) this.movedAt = now;
      this.top = top;
      for (const times of between(top, top + count)) times.shownAt ??= Math.max(now, this.movedAt + GLIDE_MS);
    };
    const waitingSince = () => Math.min(...between(this.top + count).map((one) => (isUnseen(one) ? one.cameAt : now)));
    const leavesAt = () => {
      const leaving = between(this.top, this.top + 1);
      const shownAt = Math.max(...leaving.map((times) => times.shownAt ?? now));
      const finishedAt = Math.max(shownAt, ...leaving.map((times) => times.finishedAt ?? -Infinity));
      const held = Math.min(
        finishedAt + this.holdMs,
        waitingSince() + Math.min(WAIT_MS.most, count * WAIT_MS.forEachRow),
      );
      return Math.max(held, shownAt + LEAST_MS, this.movedAt + STEP_MS);
    };

    const missed = first + timed.findIndex((row) => row.some((one) => isUnseen(one) && one.finishedAt !== undefined));
    show(missed >= first && missed < this.top ? missed : this.top);
    if (now - waitingSince() > STALE_MS) {
      for (const times of between(first, lowest)) Object.assign(times, LONG_READ);
      show(lowest);
    }
    if (this.top < lowest && leavesAt() <= now) show(this.top + 1);
    return this.top < lowest ? leavesAt() : undefined;
  }

  /** Each word's times, row by row. Words above the row `reach` will never be shown, and count as read. */
  private time(rows: readonly Word[][], first: number, reach: number, now: number): Times[][] {
    const known = this.times;
    this.times = new Map();
    return rows.map((row, index) =>
      row.flatMap(({ said }) => {
        if (!said) return [];
        const times = first + index < reach ? { ...LONG_READ } : (known.get(said.key) ?? { cameAt: now });
        if (said.sentence.finished) times.finishedAt ??= now;
        this.times.set(said.key, times);
        return times;
      }),
    );
  }
}

const isUnseen = ({ shownAt }: Times) => shownAt === undefined;

function startOfNewest(rows: readonly Word[][]): number {
  const newest = rows.at(-1)?.at(-1)?.said?.sentence;
  return Math.max(
    0,
    rows.findIndex((row) => row.some(({ said }) => said?.sentence === newest)),
  );
}
