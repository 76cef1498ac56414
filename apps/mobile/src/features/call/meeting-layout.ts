import type { Size } from './tile-layout';

export type PaneName = 'subtitles' | 'chat' | 'files' | 'note' | 'participants';

export const TOOLBAR_ROW = 48;
export const TOOLBAR_GAP = 6;
const GAP = 8;
/** From this width there is room for a pane beside the video. */
const WIDE = 880;
/** What one row of the toolbar needs on a phone: a capsule around five 44-point tabs, then six round buttons. */
const ONE_ROW = 4 + 5 * 44 + 6 * (TOOLBAR_GAP + TOOLBAR_ROW);
/** Below this height, as on a phone on its side, the captions stand beside the video. */
const LOW = 460;
/** A pane's heading, its field and a few lines between them. */
const LEAST_PANE = 280;

export interface MeetingLayout {
  /** False while a pane takes the video's place. */
  stage: boolean;
  strip: 'below' | 'beside' | 'underPane' | 'none';
  toolbar: 'oneRow' | 'twoRows' | 'none';
}

/** What fits in the room that the system's bars and the keyboard leave. A pane displaces the strip, then the toolbar. */
export function meetingLayout({ width, height }: Size, pane: PaneName | undefined, stripHeight: number): MeetingLayout {
  const toolbar = width >= ONE_ROW ? 'oneRow' : 'twoRows';
  if (!pane || width >= WIDE) {
    return { stage: true, strip: height < LOW && width > height ? 'beside' : 'below', toolbar };
  }
  const spare = height - LEAST_PANE - (toolbar === 'oneRow' ? 1 : 2) * (TOOLBAR_ROW + GAP);
  const captioned = pane !== 'subtitles' && spare >= stripHeight + GAP;
  return { stage: false, strip: captioned ? 'underPane' : 'none', toolbar: spare >= 0 ? toolbar : 'none' };
}
