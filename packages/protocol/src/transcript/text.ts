import { singleLine } from '../text.ts';
import { clockTime } from './clock-time.ts';
import { entriesOf, type Transcript } from './entries.ts';

/** Each line under its time and speaker: what was said, then its translation. */
export function transcriptText(transcript: Transcript): string {
  const blocks = entriesOf(transcript).map(({ offsetMs, name, marks, passages }) => {
    const label = [`[${clockTime(offsetMs)}]`, name, marks].filter(Boolean).join(' ');
    return [label, ...passages.map(({ text }) => text)].join('\n');
  });
  return `${[transcript.heading.map(singleLine).join('\n'), ...blocks].filter(Boolean).join('\n\n')}\n`;
}
