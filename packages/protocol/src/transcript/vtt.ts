import { LANGUAGES, UNDETERMINED } from '../languages.ts';
import { characterCount, singleLine } from '../text.ts';
import { entriesOf, type Entry, type Transcript } from './entries.ts';

/** A line records only when it began, so its cue lasts as long as unhurried speech of its length would. */
const MS_PER_CHARACTER = { spaced: 80, unspaced: 220 };
const CUE_MS = { min: 2000, max: 30_000 };

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

function timestamp(ms: number): string {
  const hours = String(Math.floor(ms / 3_600_000)).padStart(2, '0');
  return `${hours}:${new Date(ms).toISOString().slice(14, 23)}`;
}

function durationMs({ passages, gapMs }: Entry): number {
  if (gapMs !== undefined) return Math.max(CUE_MS.min, gapMs);
  const needs = passages.map(({ language, text }) => {
    const spaced = language === UNDETERMINED || LANGUAGES[language].spaced;
    return characterCount(text) * MS_PER_CHARACTER[spaced ? 'spaced' : 'unspaced'];
  });
  return Math.min(CUE_MS.max, Math.max(CUE_MS.min, ...needs));
}

function cueOf(entry: Entry, endMs: number): string {
  const { offsetMs, name, marks, passages } = entry;
  const said = passages.map(({ language, text }) => `<lang ${language}>${escaped(text)}</lang>`).join('\n');
  const text = [said, escaped(marks)].filter(Boolean).join(' ');
  return `${timestamp(offsetMs)} --> ${timestamp(endMs)}\n${name ? `<v ${escaped(name)}>${text}</v>` : text}`;
}

/** WebVTT. A cue gives way to its speaker's next one, and overlaps those of people who spoke at the same time. */
export function transcriptVtt(transcript: Transcript): string {
  const nextStartMs = new Map<string, number>();
  const cues = entriesOf(transcript)
    .reverse()
    .map((entry) => {
      const { name, offsetMs } = entry;
      const endMs = Math.min(offsetMs + durationMs(entry), nextStartMs.get(name) ?? Infinity);
      nextStartMs.set(name, offsetMs);
      return cueOf(entry, endMs > offsetMs ? endMs : offsetMs + CUE_MS.min);
    })
    .reverse();
  // A comment knows no escapes, and only an arrow or a blank line would end it.
  const heading = transcript.heading.map((line) => singleLine(line).replaceAll('-->', '→')).filter(Boolean);
  const note = heading.length > 0 ? [['NOTE', ...heading].join('\n')] : [];
  return `${['WEBVTT', ...note, ...cues].join('\n\n')}\n`;
}
