import { captionFont } from './caption-font';

/** Firefox has it from version 125. Without it, Thai breaks at its spaces, or between letters where a row is full. */
const segmenter = 'Segmenter' in Intl ? new Intl.Segmenter('th', { granularity: 'word' }) : undefined;

/** Where Thai words may begin. */
export const thaiWordStarts = (text: string): number[] =>
  Array.from(segmenter?.segment(text) ?? [], ({ index }) => index);

const PIXELS = 100;
/** Small type is rounded to whole pixels, and a page's language may pick another of the system's fonts. */
const ALLOWANCE = 1.03;
const pen = document.createElement('canvas').getContext('2d');

/** In the fonts of this system, which may be half as wide again as another's. */
export function measureEms(text: string): number | undefined {
  if (!pen) return undefined;
  pen.font = captionFont(600, PIXELS);
  return (pen.measureText(text).width / PIXELS) * ALLOWANCE;
}
