import type { StripPlace } from '@/features/captions/strip-layout';
import type { Size } from './tile-layout';

export type PaneName = 'subtitles' | 'chat' | 'files' | 'note' | 'participants';

export const TOOLBAR_ROW = 48;
export const TOOLBAR_GAP = 6;
const GAP = 8;
/** From this width there is room for a pane beside the video. */
const WIDE = 880;
/** What one row of the toolbar needs on a phone: a capsule around five 44-point tabs, then six round buttons. */
const ONE_ROW = 4 + 5 * 44 + 6 * (TOOLBAR_GAP + TOOLBAR_ROW);
/** A phone on its side. An upright one is as low with its keyboard open, but narrower. */
const ON_ITS_SIDE = { height: 460, width: 520 };
/** A pane's heading, its field and a few lines between them, and the least strip that goes under it. */
const LEAST = { pane: 260, strip: 110 };

/** What the stage has to show. A `fullStage` is a presentation in full screen. */
export type StageWish = Exclude<StripPlace['neighbour'], 'pane'>;

interface Showing {
  pane: PaneName | undefined;
  stage: StageWish;
  hasCaptions: boolean;
}

export interface MeetingLayout {
  pane: 'aside' | 'forStage' | 'none';
  strip: StripPlace | 'folded' | 'none';
  toolbar: 'oneRow' | 'twoRows' | 'none';
}

/** What fits in the room that the system's bars and the keyboard leave. The toolbar gives way before the captions do. */
export function meetingLayout({ width, height }: Size, { pane, stage, hasCaptions }: Showing): MeetingLayout {
  const toolbar = width >= ONE_ROW ? 'oneRow' : 'twoRows';
  const beside = height < ON_ITS_SIDE.height && width >= ON_ITS_SIDE.width;
  if (stage === 'fullStage') {
    const strip = hasCaptions ? ({ neighbour: 'fullStage', beside: false } as const) : 'none';
    return { pane: 'none', strip, toolbar: 'none' };
  }
  if (!pane || (pane !== 'subtitles' && width >= WIDE && !beside)) {
    const common = { pane: pane ? 'aside' : 'none', toolbar } as const;
    if (!hasCaptions) return { ...common, strip: 'folded' };
    return { ...common, strip: { neighbour: stage, beside: beside && stage !== 'foldedStage' } };
  }
  const strip = hasCaptions && pane !== 'subtitles' ? ({ neighbour: 'pane', beside } as const) : 'none';
  const needed = LEAST.pane + (strip !== 'none' && !beside ? LEAST.strip : 0);
  const fits = height >= needed + (toolbar === 'oneRow' ? 1 : 2) * (TOOLBAR_ROW + GAP);
  return { pane: 'forStage', strip, toolbar: fits ? toolbar : 'none' };
}
