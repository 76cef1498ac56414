/** The longest gap that systems take for a double tap. */
const DOUBLE_TAP_MS = 500;
/** Nobody answers what they see sooner, so an earlier tap was meant for what was there before. */
const REACTION_MS = 250;
/** In points, each way: how far a finger strays between two taps. */
export const STRAY = 40;

export interface Tap {
  x: number;
  y: number;
  /** In milliseconds, by `performance.now()`. */
  at: number;
}

/** When the screen changes, the place of the last tap is deaf until this moment. The rest answers at once. */
export const deafUntil = (tap: Tap, changedAt: number): number =>
  Math.max(tap.at + DOUBLE_TAP_MS, changedAt + REACTION_MS);
