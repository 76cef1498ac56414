import { directionOf, withNumbersInPlace, type Direction } from '@mvm/protocol';
import { COLORS } from '@/config/theme';
import { captionFont } from '@/features/captions/roll/caption-font';
import { runsOf, type Run } from '@/features/captions/roll/runs';
import { rowsOf, SMALL, type Word } from '@/features/captions/roll/words';

const FONT_SIZE = 54;
const ROW_HEIGHT = 72;
const SMALL_ROW_HEIGHT = 48;
const MARGIN = 20;
export const ROWS = 4;
/** In pixels. Browsers show it at half this size or less, and a phone's window is no wider than 2.39 to 1. */
export const CANVAS = { width: 960, height: ROWS * ROW_HEIGHT + 2 * SMALL_ROW_HEIGHT + MARGIN };
export const ROW_EMS = (CANVAS.width - 2 * MARGIN) / FONT_SIZE;

/** In either theme, since browsers shade a floating video to show their own buttons on it. */
const { background, text: ink, primary, muted } = COLORS.dark;
const font = (weight: number, scale: number) => captionFont(weight, FONT_SIZE * scale);
const PENS = {
  large: { font: font(600, 1), fillStyle: ink },
  name: { font: font(600, SMALL), fillStyle: primary },
  foreign: { font: font(400, SMALL), fillStyle: ink },
  note: { font: font(400, SMALL), fillStyle: muted },
};

interface Picture {
  /** The reader's language's. */
  direction: Direction;
  /** Whose words the first row goes on with. */
  speaker: string;
  rows: (readonly Word[])[];
  /** A notice, or words that await their translation. */
  foot: string;
}

/** Writes a row from its start, each run in its own direction. */
function write(pen: CanvasRenderingContext2D, runs: readonly Run[], direction: Direction, baseline: number) {
  const room = CANVAS.width - 2 * MARGIN;
  let used = 0;
  for (const { kind, text, direction: own } of runs) {
    Object.assign(pen, PENS[kind], { direction: own, textAlign: direction === 'rtl' ? 'right' : 'left' });
    pen.fillText(
      withNumbersInPlace(text.trimEnd(), own),
      MARGIN + (direction === 'rtl' ? room - used : used),
      baseline,
      room - used,
    );
    used += pen.measureText(text).width;
  }
}

export function drawCaptions(canvas: HTMLCanvasElement, { direction, speaker, rows, foot }: Picture): void {
  const pen = canvas.getContext('2d');
  if (!pen) return;
  pen.fillStyle = background;
  pen.fillRect(0, 0, CANVAS.width, CANVAS.height);
  write(pen, [{ kind: 'name', text: speaker, direction: directionOf(speaker) }], direction, SMALL_ROW_HEIGHT);
  rows.forEach((row, index) => write(pen, runsOf(row), direction, SMALL_ROW_HEIGHT + (index + 0.9) * ROW_HEIGHT));
  write(pen, [{ kind: 'note', text: foot, direction: directionOf(foot) }], directionOf(foot), CANVAS.height - MARGIN);
}

/** As much of the end of some words as the foot holds. */
export const endOfWords = (words: string): string => rowsOf(words, ROW_EMS / SMALL).at(-1) ?? '';
