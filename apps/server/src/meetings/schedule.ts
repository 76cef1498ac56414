import { isDeepStrictEqual } from 'node:util';
import { isBeforeStart, isTooLongAgo, Refusal, type Meeting, type Repeats, type RouteBody } from '@mvm/protocol';
import { Temporal } from 'temporal-polyfill';
import { DAY_MS } from '../platform/clock.ts';

export type Schedule = Pick<Meeting, 'startAt' | 'repeats'>;
type Wish = Pick<RouteBody<'editMeeting'>, 'startAt' | 'repeats'>;

export const UNSCHEDULED: Schedule = { startAt: null };

const DAYS: Record<Repeats['every'], number> = { day: 1, week: 7 };

const timeOf = ({ startAt }: Schedule) => startAt && Date.parse(startAt);

export const isSameSchedule = (a: Schedule, b: Schedule): boolean =>
  timeOf(a) === timeOf(b) && isDeepStrictEqual(a.repeats, b.repeats);

export const onTheClocksOf = ({ timeZone }: Repeats, instant: string): Temporal.ZonedDateTime =>
  Temporal.Instant.fromEpochMilliseconds(Date.parse(instant)).toZonedDateTimeISO(timeZone);

/** With the zone's name in its usual case. Judged by what will count the repeats, since Intl takes more names ("JST"). */
function inKnownZone(repeats: Repeats, startAt: string): Repeats {
  try {
    return { ...repeats, timeZone: onTheClocksOf(repeats, startAt).timeZoneId };
  } catch {
    throw new Refusal('invalid_request', 'The time zone must be one such as Asia/Tokyo');
  }
}

/** The last part of a round, 42 hours of a week and 6 of a day, belongs to the meeting to come. */
const LEAD_IN_SHARE = 1 / 4;

/** Whether a series' meeting that starts now, after a skipped one, is that one held late. */
export const makesUpForSkipped = ({ startAt, repeats }: Schedule, nowMs: number): boolean =>
  !!repeats && isBeforeStart({ startAt }, nowMs + LEAD_IN_SHARE * DAYS[repeats.every] * DAY_MS);

/** What a host's wish makes of a schedule. Whatever it leaves out stays. */
export function rescheduled(before: Schedule, wish: Wish, nowMs: number): Schedule {
  const { startAt = before.startAt, repeats = before.repeats } = wish;
  if (!startAt) {
    if (wish.repeats) throw new Refusal('invalid_request', 'A meeting that repeats needs a start time');
    return { startAt: null, repeats: undefined };
  }
  if (timeOf({ startAt }) !== timeOf(before) && isTooLongAgo(startAt, nowMs)) throw new Refusal('start_in_past');
  if (!repeats) return { startAt, repeats: undefined };
  // In UTC, so that the store can find overdue ones by comparing text.
  return { startAt: new Date(startAt).toISOString(), repeats: inKnownZone(repeats, startAt) };
}

/**
 * A series' first start after a moment. Each is counted from the very first, not from the one before, so an hour that
 * the clocks skip moves only that day's meeting.
 */
export function nextStart(repeats: Repeats, firstStartAt: string, afterMs: number): string {
  const first = onTheClocksOf(repeats, firstStartAt);
  const days = DAYS[repeats.every];
  // One round short, since not every day has 24 hours.
  const roundsPast = Math.floor((afterMs - first.epochMilliseconds) / (days * DAY_MS)) - 1;
  for (let round = Math.max(roundsPast, 0); ; round++) {
    const { epochMilliseconds } = first.add({ days: round * days });
    if (epochMilliseconds > afterMs) return new Date(epochMilliseconds).toISOString();
  }
}
