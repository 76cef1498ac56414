import { createEvent } from 'ics';

interface CalendarEntry {
  title: string;
  description: string;
  startAt: string;
  code: string;
  link: string;
}

/** Loaded on demand, so it imports nothing of the app. A meeting has no set length; calendars get the usual hour. */
export function calendarFile({ title, description, startAt, code, link }: CalendarEntry): string {
  const { value, error } = createEvent({
    // The same each time, so that adding an edited meeting again replaces the first entry.
    uid: `${code}@${new URL(link).hostname}`,
    productId: 'multilingual-video-meeting',
    start: Date.parse(startAt),
    startInputType: 'utc',
    duration: { hours: 1 },
    title,
    description,
    // Not `url`, whose check in this library refuses hosts without a dot.
    location: link,
  });
  if (!value) throw error ?? new Error('The calendar entry is empty');
  return value;
}
