import { TYPE } from '@/config/theme';

/** Each is a multiple of the theme's caption type. */
export const TEXT_SIZES = { small: 0.85, medium: 1, large: 1.25, huge: 1.55 } as const;
export type TextSize = keyof typeof TEXT_SIZES;

export const LINE_GAP = 8;
export const STRIP_PADDING = 12;

/** Beside the video the strip takes the whole height, and under a pane as little as it can. */
export type StripPlace = 'below' | 'beside' | 'underPane';

/** How many rows of text a line may take for its translation, and for its original. */
export interface Rows {
  main: number;
  original: number;
}

export interface StripLayout {
  /** The same whatever is said. */
  height: number;
  alone: Rows;
  shared: Rows;
}

/** The original grows half as fast, so that the translation stays the largest text. */
export function captionType(part: keyof Rows, size: TextSize): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = part === 'main' ? TYPE.caption : TYPE.original;
  const scale = part === 'main' ? TEXT_SIZES[size] : Math.max(1, (1 + TEXT_SIZES[size]) / 2);
  return { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) };
}

/** The strip gives up its second rows before it takes more of the window than this. */
const MOST_OF_WINDOW = 0.33;
/** From this width, a sentence mostly fits one row. */
const WIDE = 700;

/** Always has room for two speakers' lines. */
export function stripLayout(
  window: { width: number; height: number; fontScale: number },
  { textSize, showOriginal, place }: { textSize: TextSize; showOriginal: boolean; place: StripPlace },
): StripLayout {
  const mainRow = captionType('main', textSize).lineHeight;
  const originalRow = showOriginal ? captionType('original', textSize).lineHeight : 0;
  const heightWith = (rows: number) => 2 * (TYPE.label.lineHeight + rows * mainRow + originalRow) + LINE_GAP;
  const fits = window.width < WIDE && heightWith(2) * window.fontScale <= window.height * MOST_OF_WINDOW;
  const roomy = place === 'beside' || (place === 'below' && fits);
  const rows = roomy ? 2 : 1;
  // One speaker's translation takes what rows it can, and the original gets what is left over.
  const underName = heightWith(rows) - TYPE.label.lineHeight;
  const main = Math.floor((underName - rows * originalRow) / mainRow);
  const original = showOriginal ? Math.floor((underName - main * mainRow) / originalRow) : 0;
  return {
    height: heightWith(rows) * window.fontScale,
    alone: { main, original },
    shared: { main: rows, original: 1 },
  };
}
