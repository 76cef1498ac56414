import { directionOf, hasRightToLeft, type Direction } from '@mvm/protocol';
import type { Word } from './words';

/** The words of a row that are drawn as one: a name, a note, or a part of one sentence. */
export interface Run {
  kind: Word['kind'];
  text: string;
  lineId?: string;
  language?: string;
  /** That of its whole sentence, whatever words fell into this row. */
  direction: Direction;
}

export function runsOf(row: readonly Word[]): Run[] {
  const runs: Run[] = [];
  for (const { kind, text, said } of row) {
    const last = runs.at(-1);
    const { lineId, language, text: whole = text } = said?.sentence ?? {};
    if (last?.kind === kind && last.lineId === lineId) last.text += text;
    else runs.push({ kind, text, lineId, language, direction: directionOf(whole, language) });
  }
  return runs;
}

/** Whether a row's runs would mingle, unless each is isolated. */
export const mixesDirections = (runs: readonly Run[], direction: Direction): boolean =>
  direction === 'rtl' || runs.some((run) => run.direction === 'rtl' || hasRightToLeft(run.text));
