import type { Meeting } from './records.ts';

/** A meeting that ends by itself longer than this before its start time was a rehearsal. */
export const REHEARSAL_LEAD_MS = 15 * 60_000;

/** Someone may set up a meeting that should have begun a little while ago. */
export const PAST_START_MS = 60 * 60_000;

/** A repeating meeting that has not been started this long after its time moves on to the next. Half a daily one's round. */
export const SKIPPED_AFTER_MS = 12 * 60 * 60_000;

type Timed = Pick<Meeting, 'startAt'>;

/** While this holds, the invited have yet to come, so "End for all" asks whether to keep the link. */
export const isBeforeStart = ({ startAt }: Timed, nowMs: number): boolean =>
  startAt !== null && nowMs < Date.parse(startAt);

export const isWellBeforeStart = (meeting: Timed, nowMs: number): boolean =>
  isBeforeStart(meeting, nowMs + REHEARSAL_LEAD_MS);

/** Such a time is refused as `start_in_past`, unless the meeting has it already. */
export const isTooLongAgo = (startAt: string, nowMs: number): boolean => Date.parse(startAt) < nowMs - PAST_START_MS;

/** Not under `/j/`, which a phone opens in the app. */
export const CALENDAR_PATH = '/calendar/';

/** Where anyone who holds the code gets the meeting's calendar file. */
export const calendarLink = (origin: string, code: string): string => `${origin}${CALENDAR_PATH}${code}.ics`;
