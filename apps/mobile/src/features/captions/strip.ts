import type { CaptionLine } from '@mvm/protocol';

/** When a line was first and last heard of, live. */
export interface Touch {
  id: string;
  speakerId: string;
  firstAt: number;
  lastAt: number;
}

export interface Strip {
  /** At most two lines, the earlier first. */
  ids: readonly string[];
  /** Two people are speaking at once, so their lines share the strip equally. Otherwise the later has first claim. */
  shared: boolean;
}

export const EMPTY_STRIP: Strip = { ids: [], shared: false };

const REMEMBERED_LINES = 8;

/** Returns the touches with this line's in front. */
export function withTouch(touches: readonly Touch[], line: CaptionLine, now: number): readonly Touch[] {
  const firstAt = touches.find(({ id }) => id === line.id)?.firstAt ?? now;
  const touch = { id: line.id, speakerId: line.speakerParticipantId, firstAt, lastAt: now };
  return [touch, ...touches.filter(({ id }) => id !== line.id)].slice(0, REMEMBERED_LINES);
}

const overlap = (a: Touch, b: Touch) => a.speakerId !== b.speakerId && a.lastAt > b.firstAt && b.lastAt > a.firstAt;

/**
 * The line that changed last, with that of someone who spoke over it, or else with the one before. Going by arrival
 * means that a late line is still shown. Returns `current` itself when the choice stands.
 */
export function chooseStrip([newest, ...others]: readonly Touch[], current: Strip): Strip {
  if (!newest) return EMPTY_STRIP;
  const rival = others.find((other) => overlap(newest, other));
  const second = rival ?? others[0];
  const ids = (second ? [second, newest] : [newest]).sort((a, b) => a.firstAt - b.firstAt).map(({ id }) => id);
  const shared = rival !== undefined;
  return shared === current.shared && ids.join() === current.ids.join() ? current : { ids, shared };
}
