import type { CaptionStatus, Meeting } from '@mvm/protocol';
import type { MeetingStore } from '../../meetings/store.ts';
import { ParticipantStore } from '../../participants/store.ts';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Captioner } from '../captioner/captioner.ts';
import { RENEW_EVERY_MS } from './gap-watch.ts';
import { type Gaps, openGap } from './gaps.ts';

const CHECK_EVERY_MS = SECOND_MS;
/** A pending gap that hasn't been renewed for this long has nobody working on it. */
export const LAPSES_AFTER_MS = 3 * RENEW_EVERY_MS;

const isAway = (status: CaptionStatus) => status === 'starting' || status === 'unavailable';

/** The servers' part, for when no captioner is there to speak for a meeting. */
export class Outages {
  private readonly participants: ParticipantStore;

  constructor(
    private readonly platform: Platform,
    private readonly gaps: Gaps,
    private readonly captioner: Captioner,
    private readonly meetings: MeetingStore,
  ) {
    this.participants = new ParticipantStore(platform.db);
    platform.chores.everyOnOneServer(CHECK_EVERY_MS, 'look for gaps', () => this.check());
  }

  /** Whether earlier speech may still be written down. If whoever was doing that is gone, the rest is marked as a gap. */
  async isTranscribing(meetingId: string): Promise<boolean> {
    const meeting = await this.meetings.find(meetingId);
    if (!meeting || !(await this.review(meeting))) return false;
    return meeting.state === 'ended' || ['behind', 'starting'].includes(this.captioner.statusOf(meetingId));
  }

  private async check(): Promise<void> {
    for (const id of await this.meetings.liveIds()) {
      const meeting = isAway(this.captioner.statusOf(id)) && (await this.meetings.find(id));
      if (!meeting || (await this.review(meeting))) continue;
      const speakerId = await this.participants.anyOpenMicrophone(id);
      if (speakerId) await this.gaps.pending.put(openGap(id, speakerId, this.elapsedMs(meeting) - CHECK_EVERY_MS));
    }
  }

  /** Shows a pending gap that has lapsed. True if the meeting still has one. */
  private async review(meeting: Meeting): Promise<boolean> {
    const { gaps } = this;
    const pending = await gaps.pending.find(meeting.id);
    if (!pending) return false;
    if (this.platform.clock.now() - pending.renewedAtMs < LAPSES_AFTER_MS) return true;
    if (meeting.state === 'ended') {
      await gaps.close(meeting.id, this.elapsedMs(meeting));
      return false;
    }
    if (isAway(this.captioner.statusOf(meeting.id))) {
      await gaps.pending.renew(meeting.id);
      await gaps.mark(pending.line, this.elapsedMs(meeting));
    }
    return true;
  }

  private elapsedMs({ startedAt, createdAt, endedAt }: Meeting): number {
    return (endedAt ? Date.parse(endedAt) : this.platform.clock.now()) - Date.parse(startedAt ?? createdAt);
  }
}
