import type { Colors } from '@/config/theme';
import type { Paragraph } from '@/features/captions/hooks/use-paragraphs';
import { rowsOf } from '@/features/float/rows';

/** In pixels. Browsers show it at half this size or less, and a phone's window is no wider than 2.39 to 1. */
export const CANVAS = { width: 960, height: 404 };
const MARGIN = 24;
const WORDS = { size: 54, height: 72, weight: 600 };
const SMALL = { size: 36, height: 48, weight: 400 };
const BLANK = { row: '', type: SMALL, color: 'transparent' };
/** More than can be in view, since each takes a row at least. */
const MOST_PARAGRAPHS = 6;

export interface Picture {
  paragraphs: Paragraph[];
  notice?: string;
  language: string;
  colors: Colors;
}

/** Draws the newest rows that fit whole, above a row that is kept for words that await their translation. */
export function drawCaptions(canvas: HTMLCanvasElement, { paragraphs, notice, language, colors }: Picture): void {
  const pen = canvas.getContext('2d');
  if (!pen) return;
  const fontOf = ({ weight, size }: typeof WORDS) => `${weight} ${size}px Inter, system-ui, sans-serif`;
  const set = (text: string, type: typeof WORDS, color: string) => {
    pen.font = fontOf(type);
    const rows = rowsOf(text, language, (row) => pen.measureText(row).width <= CANVAS.width - 2 * MARGIN);
    return rows.map((row) => ({ row, type, color }));
  };

  const awaited = set(paragraphs.at(-1)?.tail ?? '', SMALL, colors.muted).at(-1);
  const rows = [
    ...paragraphs
      .slice(-MOST_PARAGRAPHS)
      .filter(({ text }) => text)
      .flatMap(({ name, text }) => [...set(name, SMALL, colors.primary), ...set(text, WORDS, colors.text)]),
    ...(notice === undefined ? [awaited ?? BLANK] : set(notice, SMALL, colors.muted)),
  ];

  pen.fillStyle = colors.background;
  pen.fillRect(0, 0, CANVAS.width, CANVAS.height);
  pen.textBaseline = 'middle';
  let top = CANVAS.height - MARGIN / 2;
  for (const { row, type, color } of rows.reverse()) {
    top -= type.height;
    if (top < 0) break;
    pen.font = fontOf(type);
    pen.fillStyle = color;
    pen.fillText(row, MARGIN, top + type.height / 2);
  }
}
