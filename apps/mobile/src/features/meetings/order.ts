import type { Meeting } from '@mvm/protocol';

const time = (instant: string | null) => (instant ? Date.parse(instant) : 0);

/** Live meetings, those still to come, those with no time, and last those whose time passed without a start. */
function rank({ state, startAt }: Meeting, now: number): number {
  if (state === 'live') return 0;
  if (!startAt) return 2;
  return time(startAt) >= now - LATE_START_MS ? 1 : 3;
}

/** A meeting that is this late is still the next one. */
const LATE_START_MS = 60 * 60_000;

export function orderMeetings(meetings: Meeting[], now: number): { upcoming: Meeting[]; ended: Meeting[] } {
  const upcoming = meetings
    .filter(({ state }) => state !== 'ended')
    .sort(
      (a, b) =>
        rank(a, now) - rank(b, now) || time(a.startAt) - time(b.startAt) || time(b.createdAt) - time(a.createdAt),
    );
  const ended = meetings.filter(({ state }) => state === 'ended').sort((a, b) => time(b.endedAt) - time(a.endedAt));
  return { upcoming, ended };
}

/** Meetings that follow one another share a code. This is the one that it leads to: the open one, or the last. */
export function meetingAt(meetings: Meeting[], code: string): Meeting | undefined {
  const { upcoming, ended } = orderMeetings(
    meetings.filter((meeting) => meeting.code === code),
    0,
  );
  return upcoming[0] ?? ended[0];
}
