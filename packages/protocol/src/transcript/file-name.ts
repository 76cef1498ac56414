/** At four bytes each, this many characters leave room for the rest in the 255 bytes that file systems allow a name. */
const MAX_TITLE_CHARACTERS = 56;

function dayOf(date: Date, timeZone: string | undefined): string {
  const parts = new Intl.DateTimeFormat('en', { year: 'numeric', month: '2-digit', day: '2-digit', timeZone });
  const [month, day, year] = parts.format(date).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
}

/**
 * A file name that keeps the title's own script, and that no file system refuses. `ending` is such as `ja.vtt`, by which
 * players know a subtitle's language.
 */
export function transcriptFileName(title: string, startedAt: Date, ending = 'txt', timeZone?: string): string {
  const safe = Array.from(title.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, ' ')).slice(0, MAX_TITLE_CHARACTERS);
  return `${`${safe.join('')} ${dayOf(startedAt, timeZone)}`.replace(/\s+/g, ' ').replace(/^[. ]+/, '')}.${ending}`;
}
