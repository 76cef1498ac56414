import { directedRow, directionOf } from '../direction.ts';
import { UNDETERMINED } from '../languages.ts';
import { singleLine } from '../text.ts';
import { entriesOf, type Entry, type Transcript } from './entries.ts';
import { widthOf, wrappable } from './rows.ts';

const ROWS_PER_CUE = 2;
/** Less can't be read, however short the speech was. */
const SHORTEST_LINE_MS = 1000;
const SHORTEST_CUE_MS = 200;
/** A line that doesn't know its length lasts as long as unhurried speech would. */
const ESTIMATE = { msPerWidth: 80, minMs: 2000, maxMs: 30_000 };

interface Cue {
  startMs: number;
  text: string;
}

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

function timestamp(ms: number): string {
  const hours = String(Math.floor(ms / 3_600_000)).padStart(2, '0');
  return `${hours}:${new Date(ms).toISOString().slice(14, 23)}`;
}

function lengthMs({ durationMs, passages: [said] }: Entry): number {
  if (durationMs !== undefined) return Math.max(SHORTEST_LINE_MS, durationMs);
  return Math.min(ESTIMATE.maxMs, Math.max(ESTIMATE.minMs, widthOf(said?.text ?? '') * ESTIMATE.msPerWidth));
}

/** What each of a line's cues shows: two rows of it, or one row of it over one of its translation. */
function screensOf({ passages, marks }: Entry): { rows: string[]; weight: number }[] {
  const shown = passages.length > 0 ? passages : [{ language: UNDETERMINED, text: '' } as const];
  const parts = shown.map(({ language, text }, index) => ({
    language,
    direction: directionOf(text, language),
    ...wrappable(index === shown.length - 1 ? `${text} ${marks}` : text),
  }));
  const rowCount = Math.max(...parts.map(({ fewestRows }) => fewestRows));
  const rowsOfEach = ROWS_PER_CUE / parts.length;
  const columns = parts.map((part) => ({ ...part, all: part.rows(rowCount) }));
  return Array.from({ length: Math.ceil(rowCount / rowsOfEach) }, (_, screen) => {
    const onScreen = columns.flatMap(({ all, language, direction }) =>
      all.slice(screen * rowsOfEach, (screen + 1) * rowsOfEach).map((row) => {
        const text = escaped(directedRow(row, direction));
        return { text: passages.length > 0 ? `<lang ${language}>${text}</lang>` : text, width: widthOf(row) };
      }),
    );
    return { rows: onScreen.map(({ text }) => text), weight: onScreen.reduce((sum, { width }) => sum + width + 1, 0) };
  });
}

/** A line's cues share its time by their length, and give way to the speaker's next line. */
function cuesOf(entry: Entry, nextMs = Infinity): Cue[] {
  const { offsetMs, name } = entry;
  const screens = screensOf(entry);
  const wholeMs = Math.min(lengthMs(entry), nextMs > offsetMs ? nextMs - offsetMs : Infinity);
  const total = screens.reduce((sum, { weight }) => sum + weight, 0);
  let [endMs, passed] = [offsetMs, 0];
  return screens.map(({ rows, weight }) => {
    const startMs = endMs;
    passed += weight;
    endMs = Math.max(startMs + SHORTEST_CUE_MS, Math.round(offsetMs + (wholeMs * passed) / total));
    const said = name ? `<v ${escaped(name)}>${rows.join('\n')}</v>` : rows.join('\n');
    return { startMs, text: `\n${timestamp(startMs)} --> ${timestamp(endMs)}\n${said}\n` };
  });
}

/** WebVTT, in parts, so that a server can pause. The cues of people who spoke at the same time overlap. */
export function* vttParts(transcript: Transcript): Generator<string> {
  // A comment knows no escapes, and only an arrow or a blank line would end it.
  const heading = transcript.heading.map((line) => singleLine(line).replaceAll('-->', '→')).filter(Boolean);
  yield heading.length > 0 ? `WEBVTT\n\nNOTE\n${heading.join('\n')}\n` : 'WEBVTT\n';

  const entries: Entry[] = [];
  const latestOf = new Map<string, Entry>();
  const nextMs = new Map<Entry | undefined, number>();
  for (const entry of entriesOf(transcript)) {
    entries.push(entry);
    if (entry.speakerId !== undefined) {
      nextMs.set(latestOf.get(entry.speakerId), entry.offsetMs);
      latestOf.set(entry.speakerId, entry);
    }
    yield '';
  }

  const cues: Cue[] = [];
  for (const entry of entries) {
    cues.push(...cuesOf(entry, nextMs.get(entry)));
    yield '';
  }
  for (const { text } of cues.sort((a, b) => a.startMs - b.startMs)) yield text;
}

export const transcriptVtt = (transcript: Transcript): string => [...vttParts(transcript)].join('');
