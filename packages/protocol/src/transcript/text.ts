import { directedRow, directionOf, isolated } from '../direction.ts';
import { singleLine } from '../text.ts';
import { clockTime } from './clock-time.ts';
import { entriesOf, type Transcript } from './entries.ts';

/** Each line under its time and speaker: what was said, then its translation. In parts, so that a server can pause. */
export function* textParts(transcript: Transcript): Generator<string> {
  const heading = transcript.heading.map(singleLine).join('\n');
  let gap = heading ? '\n\n' : '';
  yield heading;
  for (const { offsetMs, name, marks, passages } of entriesOf(transcript)) {
    const label = [`[${clockTime(offsetMs)}]`, isolated(name), marks].filter(Boolean).join(' ');
    const rows = passages.map(({ text, language }) => directedRow(text, directionOf(text, language)));
    yield gap + [label, ...rows].join('\n');
    gap = '\n\n';
  }
  yield '\n';
}

export const transcriptText = (transcript: Transcript): string => [...textParts(transcript)].join('');
