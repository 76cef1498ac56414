import type { LanguageCode } from '@mvm/protocol';
import { TYPE } from '@/config/theme';
import type { Size } from '@/features/call/tile-layout';
import { leadingOfLanguage } from '@/utils/leading';

/** Each is a multiple of the theme's caption type. */
export const TEXT_SIZES = { small: 0.85, medium: 1, large: 1.25, huge: 1.55 } as const;
export type TextSize = keyof typeof TEXT_SIZES;

/** The original grows half as fast, so that the translation stays the largest text. */
export function captionType(part: 'main' | 'original', multiple: number): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = part === 'main' ? TYPE.caption : TYPE.original;
  const scale = part === 'main' ? multiple : Math.max(1, (1 + multiple) / 2);
  return { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) };
}

/** Large type needs less leading: 20 on 28, and 40 on 50. A language with tall marks needs more. */
const ROW = { ems: 1.1, points: 6 };
export const rowHeightOf = (fontSize: number, language?: LanguageCode): number =>
  Math.floor(Math.max(fontSize * ROW.ems + ROW.points, fontSize * leadingOfLanguage(language)));

/** Closer than the captions, so that two rows of it clear the strip's lower edge. */
export const ORIGINAL_LEADING = 1.3;

/** A speaker's coloured bar stands in this margin, where the rows begin. It widens with a projector's type. */
export const marginOf = (fontSize: number): number => Math.max(10, Math.round(fontSize / 4));
const STRIP_SIDE = 14;
export const STRIP_FOOT = 44;
const BORDERS = 2;
/** Under the rows of a strip that has no foot. */
const BOTTOM = 6;
const GAP = 8;
/** The stage's height while it has only names to show, and the least that dragging leaves of video. */
const FOLDED_STAGE = 72;
const LEAST_STAGE = 150;

/** About six seconds of speech, which leaves a sentence in view while the next is said, and a few turns. */
const WANTED = { ems: 90, rows: 4 };
/** The rows' width in ems: a few words at the least, and no more than the eye can follow. */
const ROW_EMS = { least: 7.5, most: 44 };
/** From this width the reader sits at a desk, further from the screen. */
const DESK = { width: 1000, scale: 1.25 };

/** The most of the height that the strip takes unasked. With nothing to watch, it takes all that is left. */
const SHARES = { video: 0.66, fewCameras: 0.66, presentation: 0.45, pane: 0.25, fullStage: 0.2 };
/** And the least, while half of the cameras or more are off. */
const SPARED_SHARE = 0.5;

export interface StripPlace {
  neighbour: keyof typeof SHARES | 'foldedStage';
  beside: boolean;
}

export interface StripLayout extends Size {
  fontSize: number;
  rowWidth: number;
  rows: number;
  /** Above the rows, for the speaker's name and the status. */
  head: number;
  /** Below them, the original and the buttons. */
  hasFoot: boolean;
  /** How far it can be dragged, where it can. */
  mostRows?: number;
}

interface Wishes {
  language?: LanguageCode;
  textSize: TextSize;
  fontScale: number;
  /** What it has been dragged to. */
  rows?: number;
}

export const LEAST_ROWS = 2;

/** Whole rows only, and never fewer than two. `area` is what the strip shares with its neighbour. */
export function stripLayout(area: Size, { neighbour, beside }: StripPlace, wishes: Wishes): StripLayout {
  const width = beside ? Math.floor((area.width - GAP) / 2) : area.width;
  const inner = width - 2 * STRIP_SIDE - BORDERS;
  const head = wishes.fontScale > 1 ? 32 : 26;
  const bare = head + BOTTOM + BORDERS;
  const wished = TYPE.caption.fontSize * TEXT_SIZES[wishes.textSize] * wishes.fontScale;
  const highestRow = ((beside ? area.height : area.height / 2) - bare) / LEAST_ROWS;
  const tallest = Math.min((highestRow - ROW.points) / ROW.ems, highestRow / (leadingOfLanguage(wishes.language) || 1));
  const fitting = Math.min(wished * (width >= DESK.width ? DESK.scale : 1), inner / ROW_EMS.least, tallest);
  const fontSize = Math.max(TYPE.original.fontSize, Math.floor(fitting));
  const rowWidth = Math.min(inner, fontSize * ROW_EMS.most);
  const rowHeight = rowHeightOf(fontSize, wishes.language);

  const fills = beside || neighbour === 'foldedStage';
  const room = beside
    ? area.height
    : neighbour === 'foldedStage'
      ? area.height - FOLDED_STAGE - GAP
      : area.height * SHARES[neighbour];
  const footed = head + STRIP_FOOT + BORDERS;
  const hasFoot = room >= footed + LEAST_ROWS * rowHeight;
  const frame = hasFoot ? footed : bare;
  const rowsIn = (height: number) => Math.max(LEAST_ROWS, Math.floor((height - frame) / rowHeight));
  const common = { width, fontSize, rowWidth, head, hasFoot };
  if (fills) return { ...common, rows: rowsIn(room), height: Math.max(room, frame + LEAST_ROWS * rowHeight) };

  const spared = neighbour === 'fewCameras' ? rowsIn(area.height * SPARED_SHARE) : 0;
  const usual = Math.min(rowsIn(room), Math.max(WANTED.rows, spared, Math.ceil((WANTED.ems * fontSize) / rowWidth)));
  const drags = neighbour !== 'pane' && neighbour !== 'fullStage';
  const mostRows = drags ? Math.max(usual, rowsIn(area.height - LEAST_STAGE - GAP)) : undefined;
  const rows = mostRows ? Math.min(mostRows, wishes.rows ?? usual) : usual;
  return { ...common, rows, mostRows, height: frame + rows * rowHeight };
}
