import type { CaptionLine } from '@mvm/protocol';

/** A line that was said while this person was there. */
export interface LiveLine {
  id: string;
  /** When it began or was put right, on the device's clock. */
  heardAt: number;
}

/** Enough to fill the tallest strip with short lines. */
const KEPT_LINES = 120;

/** In order of arrival, so that a late line is still shown. Returns `live` itself unless the line is news. */
export function withLiveLine(
  live: readonly LiveLine[],
  line: CaptionLine,
  known: CaptionLine | undefined,
  now: number,
): readonly LiveLine[] {
  // An old line comes again with each new translation, and a gap as it grows.
  const isReworded = known?.sourceText !== line.sourceText;
  const isNews = line.corrected ? isReworded : isReworded && !live.some(({ id }) => id === line.id);
  if (!isNews || line.withdrawn) return live;
  return [...live.filter(({ id }) => id !== line.id), { id: line.id, heardAt: now }].slice(-KEPT_LINES);
}
