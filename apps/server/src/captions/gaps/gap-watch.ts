import { randomUUID } from 'node:crypto';
import type { CaptionLine } from '@mvm/protocol';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Core } from '../../platform/platform.ts';
import type { CaptionJob, Hearing } from '../captioner/captioner.ts';
import { type Gaps, openGap } from './gaps.ts';

/** One write for each meeting with an open microphone. After a crash, a gap begins up to this much too early. */
export const RENEW_EVERY_MS = 3 * SECOND_MS;

/** Keeps one meeting's pending gap just behind its captioner, for as long as this process has the meeting. */
export class GapWatch {
  private hearing?: Hearing;
  private gapId = randomUUID();
  private stored?: { line: CaptionLine; atMs: number };
  private isReleased = false;
  private endMs?: number;
  private hasLeft = false;
  private writing = Promise.resolve();

  constructor(
    private readonly core: Core,
    private readonly gaps: Gaps,
    private readonly job: Pick<CaptionJob, 'meetingId' | 'startedAt'>,
  ) {}

  /** Whose microphones were open at the last report. */
  get speakerIds(): string[] {
    return this.hearing?.speakerIds ?? [];
  }

  note(hearing: Hearing): void {
    if (this.hasLeft) return;
    if (hearing.sinceMs !== this.hearing?.sinceMs) this.closeGap(hearing.sinceMs);
    this.hearing = hearing;

    const { stored } = this;
    const line = this.pendingGap();
    const isDue = !stored || this.core.clock.now() - stored.atMs >= RENEW_EVERY_MS;
    // One that is no longer renewed is shown, as it should be while the captioner is neither hearing nor writing.
    const isAtWork = hearing.unwritten !== undefined || this.isReleased || line?.offsetMs !== stored?.line.offsetMs;
    if (line ? isDue && isAtWork : stored) this.store(line);
  }

  /** The captioner is about to stop listening. At a meeting's end, what is said from now on isn't missed. */
  release({ isEnd = false } = {}): void {
    this.isReleased = true;
    if (isEnd) this.endMs ??= this.nowMs();
  }

  /** The captioner has finished, or is no longer waited for. If the meeting goes on, its gap stays open for the next. */
  async leave(): Promise<void> {
    if (!this.hasLeft) {
      if (this.endMs === undefined) this.handOver();
      else this.closeGap(this.endMs);
    }
    this.hasLeft = true;
    await this.writing;
  }

  private handOver(): void {
    const line = this.pendingGap();
    if (line) this.store(line);
    if (!line || !this.hearing?.unwritten) return;
    const untilMs = this.nowMs();
    this.logLoss(untilMs);
    this.write(() => this.gaps.mark(line, untilMs, 0));
  }

  private pendingGap(): CaptionLine | undefined {
    if (!this.hearing) return undefined;
    const { unwritten, speakerIds, untilMs } = this.hearing;
    const speakerId = unwritten?.speakerId ?? speakerIds[0];
    return speakerId ? openGap(this.job.meetingId, speakerId, unwritten?.fromMs ?? untilMs, this.gapId) : undefined;
  }

  /** With no report of its own, it closes the gap that an earlier process left. */
  private closeGap(untilMs: number): void {
    const line = this.pendingGap();
    const lostSpeech = this.hearing?.unwritten;
    if (line) this.store(line);
    if (lostSpeech) this.logLoss(untilMs);
    const known = lostSpeech ? { shortestMs: 0 } : { writtenUntilMs: this.hearing?.untilMs };
    this.write(() => this.gaps.close(this.job.meetingId, untilMs, known));
    this.stored = undefined;
    this.gapId = randomUUID();
  }

  private logLoss(untilMs: number): void {
    const seconds = Math.ceil((untilMs - (this.hearing?.unwritten?.fromMs ?? untilMs)) / SECOND_MS);
    this.core.log.warn({ seconds }, 'Speech was not written down, and is marked as a gap');
  }

  private store(line: CaptionLine | undefined): void {
    this.stored = line && { line, atMs: this.core.clock.now() };
    this.write(() => (line ? this.gaps.pending.put(line) : this.gaps.pending.clear(this.job.meetingId)));
  }

  private write(task: () => Promise<void>): void {
    const earlier = this.writing;
    this.writing = this.gaps.afterLines(this.job.meetingId, () => earlier.then(task));
  }

  private nowMs(): number {
    return this.core.clock.now() - Date.parse(this.job.startedAt);
  }
}
