import { TYPE } from '@/config/theme';

/** How many rows of text a line may take for its translation, and for its original. */
export interface Rows {
  main: number;
  original: number;
}

export const LINE_GAP = 8;

export interface StripLayout {
  /** The same whatever is said. */
  height: number;
  alone: Rows;
  shared: Rows;
}

/** A wide strip needs few rows, and a low window can spare no more. */
const ROWS = {
  few: { alone: { main: 3, original: 1 }, shared: { main: 1, original: 1 } },
  many: { alone: { main: 4, original: 2 }, shared: { main: 2, original: 1 } },
};

export function stripLayout(
  window: { width: number; height: number; fontScale: number },
  beside: boolean,
): StripLayout {
  const tight = window.width >= 700 || window.height / window.fontScale < 620;
  const { alone, shared } = tight && !beside ? ROWS.few : ROWS.many;
  const line =
    TYPE.label.lineHeight + shared.main * TYPE.caption.lineHeight + shared.original * TYPE.original.lineHeight;
  return { height: 2 * line * window.fontScale + LINE_GAP, alone, shared };
}

export type TextSize = 'small' | 'medium' | 'large' | 'huge';
