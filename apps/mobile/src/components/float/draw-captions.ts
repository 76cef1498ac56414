import { COLORS } from '@/config/theme';
import { cutToWidth } from '@/features/captions/roll/text-width';
import { SMALL, type Word } from '@/features/captions/roll/words';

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
const font = (weight: number, scale: number) => `${weight} ${FONT_SIZE * scale}px Inter, system-ui, sans-serif`;
const PENS = {
  large: { font: font(600, 1), fillStyle: ink },
  name: { font: font(600, SMALL), fillStyle: primary },
  foreign: { font: font(400, SMALL), fillStyle: ink },
  note: { font: font(400, SMALL), fillStyle: muted },
};

interface Picture {
  /** Whose words the first row goes on with. */
  speaker: string;
  rows: (readonly Word[])[];
  /** A notice, or words that await their translation. */
  foot: string;
}

export function drawCaptions(canvas: HTMLCanvasElement, { speaker, rows, foot }: Picture): void {
  const pen = canvas.getContext('2d');
  if (!pen) return;
  const write = (words: readonly Pick<Word, 'kind' | 'text'>[], baseline: number) => {
    let left = MARGIN;
    for (const { kind, text } of words) {
      Object.assign(pen, PENS[kind]);
      pen.fillText(text, left, baseline, CANVAS.width - MARGIN - left);
      left += pen.measureText(text).width;
    }
  };

  pen.fillStyle = background;
  pen.fillRect(0, 0, CANVAS.width, CANVAS.height);
  write([{ kind: 'name', text: speaker }], SMALL_ROW_HEIGHT);
  rows.forEach((row, index) => write(row, SMALL_ROW_HEIGHT + (index + 0.9) * ROW_HEIGHT));
  write([{ kind: 'note', text: foot }], CANVAS.height - MARGIN);
}

/** As much of the end of some words as the foot holds. */
export const endOfWords = (words: string): string => cutToWidth(words, ROW_EMS / SMALL).at(-1) ?? '';
