import type { CaptionLine, LanguageCode } from '@mvm/protocol';
import { type Frame, WORD } from './reading-frames.ts';

export interface Sent {
  /** On `Date.now()`. */
  at: number;
  line: CaptionLine;
}

function finishedText(line: CaptionLine, reader: LanguageCode): string | undefined {
  if (!line.isFinal) return undefined;
  const staysAsSaid = line.sourceLanguage === reader || line.uncertain;
  if (staysAsSaid) return line.sourceText;
  return line.translations[reader] ?? (line.untranslated?.includes(reader) ? line.sourceText : undefined);
}

function keysOf(lineId: string, text: string): string[] {
  const names = (text.match(WORD) ?? []).map((word) => `${lineId} ${word.toLowerCase()}`);
  return names.map((name, index) => `${name} ${names.slice(0, index + 1).filter((one) => one === name).length}`);
}

/** The words of each line's last finished wording, and since when each has been in its finished wordings. */
function finishedWords(sent: Sent[], reader: LanguageCode): [string, number][] {
  const lines = new Map<string, Map<string, number>>();
  for (const { at, line } of sent) {
    const text = finishedText(line, reader);
    if (text === undefined) continue;
    const before = lines.get(line.id);
    lines.set(line.id, new Map(keysOf(line.id, text).map((key) => [key, before?.get(key) ?? at])));
  }
  return [...lines.values()].flatMap((words) => [...words]);
}

/** When each word was in view, as pairs of times. */
function spellsInView(frames: Frame[], endedAt: number): Map<string, [number, number][]> {
  const spells = new Map<string, [number, number][]>();
  frames.forEach(({ at, words }, index) => {
    for (const { key } of words) {
      const known = spells.get(key) ?? [];
      known.push([at, frames[index + 1]?.at ?? endedAt]);
      spells.set(key, known);
    }
  });
  return spells;
}

function movesIn(frames: Frame[]) {
  const moves = { revised: 0, unexplained: [] as string[] };
  frames.forEach(({ words, jumped }, index) => {
    const before = new Map(frames[index - 1]?.words.map((word) => [word.key, word]));
    for (const { key, x, y, upTo } of words) {
      const was = before.get(key);
      if (!was || (!jumped && Math.hypot(x - was.x, y - was.y) < 1)) continue;
      if (jumped || upTo === was.upTo) moves.unexplained.push(key);
      else moves.revised++;
    }
  });
  return moves;
}

/** What a reader got of the lines that were sent. */
export function scoreReading(frames: Frame[], sent: Sent[], reader: LanguageCode, endedAt: number) {
  const spells = spellsInView(frames, endedAt);
  const words = finishedWords(sent, reader).map(([key, finishedAt]) => {
    const shown = spells.get(key) ?? [];
    const timeFrom = (start: number) =>
      shown.reduce((sum, [from, to]) => sum + Math.max(0, to - Math.max(from, start)), 0);
    const waitedMs = Math.max(0, (shown[0]?.[0] ?? endedAt) - finishedAt);
    return { key, inViewMs: timeFrom(0), onceFinishedMs: timeFrom(finishedAt), waitedMs };
  });
  const { revised, unexplained } = movesIn(frames);
  return {
    words,
    neverShown: words.filter(({ inViewMs }) => inViewMs === 0).map(({ key }) => key),
    framesWithCutRows: frames.filter(({ cutRows }) => cutRows > 0).length,
    moved: unexplained,
    movedByRevisions: revised,
  };
}
