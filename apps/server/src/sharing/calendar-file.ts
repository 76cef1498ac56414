import { formatCode, type Meeting, type Repeats } from '@mvm/protocol';
import { WORDING } from '@mvm/protocol/invitation-wording';
import ical, { ICalEventRepeatingFreq } from 'ical-generator';
import { tzlib_get_ical_block } from 'timezones-ical-library';
import { onTheClocksOf } from '../meetings/schedule.ts';
import type { Series } from '../meetings/store.ts';
import { HOUR_MS } from '../platform/clock.ts';

type TimedMeeting = Meeting & { startAt: string };

const FREQUENCIES = { day: ICalEventRepeatingFreq.DAILY, week: ICalEventRepeatingFreq.WEEKLY };

/** A meeting has no set length, so calendars get the usual one. */
const LENGTH_MS = HOUR_MS;

/** The time is left to the calendar, which shows it in its reader's zone. */
function description({ languages, code, link }: Meeting): string {
  const paragraphs = languages.map((language) => WORDING[language].join('\n') + formatCode(code));
  return [...paragraphs, link].join('\n\n');
}

/** The library may know the zone under a newer name. For one that it lacks, calendars go by the name alone. */
function zoneOf({ timeZone }: Repeats): { name: string; rules: string | null } {
  const [rules = null, nameLine] = tzlib_get_ical_block(timeZone);
  return { name: nameLine?.replace('TZID=', '') ?? timeZone, rules };
}

function repeatingTimes(repeats: Repeats, startAt: string, firstStartAt: string) {
  const [next, first] = [onTheClocksOf(repeats, startAt), onTheClocksOf(repeats, firstStartAt)];
  // A calendar repeats the start's time of day, and the next one's may have been moved by a clock change.
  const start = next.toPlainTime().equals(first.toPlainTime()) ? next : first;
  return { start, end: start.add({ milliseconds: LENGTH_MS }), repeating: { freq: FREQUENCIES[repeats.every] } };
}

export function calendarFile(meeting: TimedMeeting, { firstStartAt, revision }: Series, nowMs: number): string {
  const { title, code, link, startAt, repeats } = meeting;
  const calendar = ical({ prodId: '//multilingual-video-meeting//EN' });
  const zone = repeats && zoneOf(repeats);
  if (zone) calendar.timezone({ name: null, generator: () => zone.rules });
  calendar.createEvent({
    // The same each time, so that adding an edited meeting again replaces the first entry.
    id: `${code}@${new URL(link).hostname}`,
    sequence: revision,
    stamp: new Date(nowMs),
    ...(repeats
      ? { ...repeatingTimes(repeats, startAt, firstStartAt ?? startAt), timezone: zone?.name }
      : { start: new Date(startAt), end: new Date(Date.parse(startAt) + LENGTH_MS) }),
    summary: title,
    description: description(meeting),
    location: link,
    url: link,
  });
  // The library leaves the last line without the line break that the format asks for.
  return `${calendar.toString()}\r\n`;
}
