import type { CaptionLine } from '@mvm/protocol';
import type { Meeting } from '../../bench/captions/meeting.ts';

/** The gaps among `lines` that hold a moment on `performance.now()`. */
export const gapsAround = (lines: CaptionLine[], meeting: Meeting, at: number) =>
  lines.filter((line) => line.gap && meeting.startOf(line) <= at && at <= meeting.startOf(line) + line.gap.durationMs);
