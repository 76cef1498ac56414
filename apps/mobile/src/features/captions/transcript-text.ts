import type { CaptionLine, LanguageCode } from '@mvm/protocol';
import { readingOf } from './reading';

/** A span of time as a clock shows it: 4:07, or 1:04:07. */
export function clockTime(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const pad = (count: number) => String(count).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}

interface Transcript {
  heading: readonly string[];
  lines: readonly CaptionLine[];
  language: LanguageCode;
  nameOf: (participantId: string) => string;
}

/** Each line under its time and speaker: what was said, then its translation. */
export function transcriptText({ heading, lines, language, nameOf }: Transcript): string {
  const blocks = lines.map((line) => {
    const { main, original, mark } = readingOf({ line, drafts: {} }, language);
    const label = `[${clockTime(line.offsetMs)}] ${nameOf(line.speakerParticipantId)}${mark === 'uncertain' ? ' (?)' : ''}`;
    return [label, ...(original ? [original.text] : []), main.text].join('\n');
  });
  return `${[heading.join('\n'), ...blocks].join('\n\n')}\n`;
}

/** At four bytes each, this many characters fit the 255 bytes that file systems allow a name. */
const MAX_NAME_CHARACTERS = 56;

/** A file name that keeps the title's own script, and that no file system refuses. */
export function transcriptFileName(title: string, startedAt: Date): string {
  const safe = Array.from(title.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, ' ')).slice(0, MAX_NAME_CHARACTERS);
  const day = [startedAt.getFullYear(), startedAt.getMonth() + 1, startedAt.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return `${`${safe.join('')} ${day}`.replace(/\s+/g, ' ').replace(/^[. ]+/, '')}.txt`;
}
