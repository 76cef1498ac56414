import { singleLine } from '../text.ts';
import { entriesOf, type Transcript } from './entries.ts';

/** A span of time as a clock shows it: 4:07, or 1:04:07. */
export function clockTime(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const pad = (count: number) => String(count).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}

/** Each line under its time and speaker: what was said, then its translation. */
export function transcriptText(transcript: Transcript): string {
  const blocks = entriesOf(transcript).map(({ offsetMs, name, marks, passages }) => {
    const label = [`[${clockTime(offsetMs)}]`, name, marks].filter(Boolean).join(' ');
    return [label, ...passages.map(({ text }) => text)].join('\n');
  });
  return `${[transcript.heading.map(singleLine).join('\n'), ...blocks].filter(Boolean).join('\n\n')}\n`;
}
