/** At four bytes each, this many characters fit the 255 bytes that file systems allow a name. */
const MAX_NAME_CHARACTERS = 56;

/** A file name that keeps the title's own script, and that no file system refuses. */
export function transcriptFileName(title: string, startedAt: Date, extension: 'txt' | 'vtt' = 'txt'): string {
  const safe = Array.from(title.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, ' ')).slice(0, MAX_NAME_CHARACTERS);
  const day = [startedAt.getFullYear(), startedAt.getMonth() + 1, startedAt.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return `${`${safe.join('')} ${day}`.replace(/\s+/g, ' ').replace(/^[. ]+/, '')}.${extension}`;
}
