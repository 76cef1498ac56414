// Whisper's encoder expects 30 s, so a sentence is mostly padding, and cutting the padding off makes it loop and invent.
// But padding rows differ only in their position, so a few rows, each weighted by how many it stands for, can replace them.

export const HOP_SAMPLES = 160;
/** The encoder's convolutions make one frame of two hops: 50 a second. */
export const FRAME_SAMPLES = 2 * HOP_SAMPLES;
export const POSITIONS = 1500;

/** Half a second of real silence. With 12 frames or fewer, errors rise to 40% and more. */
const SILENT_FRAMES = 25;
/** Half as many cost 1 to 2 points of error in Japanese and Chinese, and save under 10% of the time. */
const BUCKETS = 24;
/** Sets how narrow the first buckets are, in frames. */
const KNEE = 8;

export interface Row {
  /** The frame of audio that it copies. */
  frame: number;
  position: number;
  /** How many of the 1,500 positions it stands for. The log of this is added to every attention score on it. */
  size: number;
}

/** Some models can't do with the sparse one. */
export type WindowKind = 'sparse' | 'full';

/** The encoder's rows for a clip, and how many frames of it, silence included, are to be computed. */
export function sparseWindow(samples: number, kind: WindowKind = 'sparse'): { frames: number; rows: Row[] } {
  const needed = Math.ceil(samples / FRAME_SAMPLES) + SILENT_FRAMES;
  if (needed > POSITIONS) throw new RangeError('An utterance can last 29.5 s at most');
  const frames = kind === 'full' ? POSITIONS : needed;
  const rows = Array.from({ length: frames }, (_, i) => ({ frame: i, position: i, size: 1 }));

  // Silence has no fixed features, as their floor follows the clip's peak. The very last frame sees the edge.
  const silentFrame = frames - Math.ceil(SILENT_FRAMES / 2);
  const edge = (i: number) => Math.round(frames - KNEE + KNEE * ((POSITIONS + KNEE - frames) / KNEE) ** (i / BUCKETS));
  for (let i = 0; i < BUCKETS; i++) {
    const [from, to] = [edge(i), edge(i + 1)];
    if (to > from) rows.push({ frame: silentFrame, position: Math.floor((from + to) / 2), size: to - from });
  }
  return { frames, rows };
}
