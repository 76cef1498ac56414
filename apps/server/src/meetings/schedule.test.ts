import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../platform/clock.ts';
import { nextStart } from './schedule.ts';

function following(every, timeZone, first, count) {
  const starts = [first];
  while (starts.length <= count) starts.push(nextStart({ every, timeZone }, first, Date.parse(starts.at(-1))));
  return starts.slice(1).map((start) => start.slice(0, 16));
}

test.each([
  ['keeps 9:00 into summer time', 'week', 'America/New_York', '2031-03-03T14:00', ['2031-03-10T13:00']],
  ['keeps 9:00 out of summer time', 'week', 'Europe/Berlin', '2031-10-20T07:00', ['2031-10-27T08:00']],
  ['follows a half-hour change', 'day', 'Australia/Lord_Howe', '2031-10-03T22:30', ['2031-10-04T22:00']],
  [
    'is at 3:30 on the day without a 2:30, and at 2:30 after it',
    'day',
    'Europe/Berlin',
    '2031-03-29T01:30',
    ['2031-03-30T01:30', '2031-03-31T00:30'],
  ],
  [
    'is held once on the day with two 2:30s',
    'day',
    'Europe/Berlin',
    '2031-10-25T00:30',
    ['2031-10-26T00:30', '2031-10-27T01:30'],
  ],
])('a series %s', (_, every, timeZone, first, expected) => {
  expect(following(every, timeZone, `${first}:00Z`, expected.length)).toEqual(expected);
});

test('whenever it is asked, the next start is the nearest to come, on the first one’s weekday and time', () => {
  const zones = fc.constantFrom('America/Santiago', 'Europe/London', 'Asia/Kolkata', 'Australia/Sydney', 'UTC');
  const minutes = fc.integer({ min: 0, max: 3 * 365 * 24 * 60 }).map((count) => count * 60_000);
  const property = fc.property(zones, minutes, minutes, (timeZone, sinceMs, laterMs) => {
    const clock = new Intl.DateTimeFormat('en', { timeZone, weekday: 'short', hour: 'numeric', minute: 'numeric' });
    const firstMs = Date.UTC(2030, 0) + sinceMs;
    const nextMs = Date.parse(
      nextStart({ every: 'week', timeZone }, new Date(firstMs).toISOString(), firstMs + laterMs),
    );
    expect(nextMs - firstMs - laterMs).toBeGreaterThan(0);
    expect(nextMs - firstMs - laterMs).toBeLessThanOrEqual(7 * DAY_MS + HOUR_MS);
    // The time differs only where the clocks have just skipped it.
    const offset = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    const offsetAt = (ms) => offset.formatToParts(ms).at(-1).value;
    if (offsetAt(nextMs) === offsetAt(nextMs - HOUR_MS)) expect(clock.format(nextMs)).toBe(clock.format(firstMs));
  });
  fc.assert(property, { seed: 15 });
});
