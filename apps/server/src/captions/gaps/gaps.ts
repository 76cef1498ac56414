import { randomUUID } from 'node:crypto';
import { type CaptionLine, gapLine } from '@mvm/protocol';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Core } from '../../platform/platform.ts';
import type { Delivery } from '../delivery.ts';
import { PendingGaps } from './pending.ts';

/** Joining a room takes a moment in any meeting, and so does an open microphone's track. */
const SHORTEST_GAP_MS = 2 * SECOND_MS;

/** A gap that has begun, and whose end isn't known. */
export const openGap = (meetingId: string, speakerParticipantId: string, offsetMs: number, id: string = randomUUID()) =>
  gapLine({ id, meetingId, speakerParticipantId, offsetMs: Math.max(0, offsetMs) }, { durationMs: 0, everyone: true });

/** Marks the times in which a meeting's captioner was away, or whose speech it took with it. */
export class Gaps {
  readonly pending: PendingGaps;

  constructor(
    private readonly core: Core,
    private readonly delivery: Delivery,
  ) {
    this.pending = new PendingGaps(core);
  }

  /** Stores and sends a gap as far as `untilMs`. It may be marked again as it grows. */
  async mark(line: CaptionLine, untilMs: number, shortestMs = SHORTEST_GAP_MS): Promise<void> {
    const durationMs = Math.max(0, Math.round(untilMs - line.offsetMs));
    if (durationMs < shortestMs) return;
    this.delivery.send({ ...line, gap: { ...line.gap, durationMs } });
    await this.delivery.flush(line.meetingId);
  }

  /** Ends the pending gap, if there is one. All before `writtenUntilMs` is known not to be part of it. */
  async close(
    meetingId: string,
    untilMs: number,
    { writtenUntilMs = 0, shortestMs = SHORTEST_GAP_MS } = {},
  ): Promise<void> {
    const { line } = (await this.pending.find(meetingId)) ?? {};
    if (!line) return;
    await this.mark({ ...line, offsetMs: Math.max(line.offsetMs, writtenUntilMs) }, untilMs, shortestMs);
    await this.pending.clear(meetingId);
  }

  /** What `task` stores speaks for the lines that were reported before it, so those are stored first. */
  afterLines(meetingId: string, task: () => Promise<void>): Promise<void> {
    return this.core.chores.run('keep track of a gap', () => this.delivery.flush(meetingId).then(task));
  }
}
