import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Meeting, Participant } from '@mvm/protocol';
import type { MeetingStore } from '../meetings/store.ts';
import type { ParticipantStore } from '../participants/store.ts';
import { SECOND_MS } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import type { CaptionJob, Captioner } from './captioner/captioner.ts';
import type { Terms } from './terms.ts';

/** The longest wait for the last words. A stuck model must not hold "End for all" past the client's timeout. */
const LAST_WORDS_MS = 10 * SECOND_MS;

const readingOf = (participant?: Participant) =>
  participant?.status === 'joined' ? participant.captionLanguage : undefined;

/** Spares a look at the whole roster when someone mutes, or joins to read what others already do. */
function mayChangeReading({ readLanguages }: CaptionJob, participant: Participant, before?: Participant): boolean {
  const [now, earlier] = [readingOf(participant), readingOf(before)];
  return now !== earlier && (earlier !== undefined || !readLanguages.some((language) => language === now));
}

/** Keeps the captioner listening to exactly the meetings that are live. */
export class CaptionJobs {
  private readonly jobs = new Map<string, CaptionJob>();

  constructor(
    private readonly platform: Platform,
    private readonly captioner: Captioner,
    meetings: MeetingStore,
    private readonly participants: ParticipantStore,
    private readonly terms: Terms,
  ) {
    const { bus, inTurn } = platform;
    const refresh = async (meetingId: string) => this.follow(await meetings.find(meetingId));

    bus.on('server.started', async () => {
      for (const { id } of await meetings.live()) await inTurn(id, () => refresh(id));
    });
    bus.on('meeting.changed', (meeting) => this.follow(meeting));
    bus.on('participant.changed', async (participant, before) => {
      const job = this.jobs.get(participant.meetingId);
      if (job && mayChangeReading(job, participant, before)) await refresh(job.meetingId);
    });
    bus.on('terms.changed', refresh);
    bus.on('meeting.ending', ({ id }) => this.finish(id));
  }

  has(meetingId: string): boolean {
    return this.jobs.has(meetingId);
  }

  meetingIds(): string[] {
    return [...this.jobs.keys()];
  }

  async finishAll(): Promise<void> {
    await Promise.allSettled(this.meetingIds().map((id) => this.finish(id)));
  }

  private async follow(meeting: Meeting | undefined): Promise<void> {
    if (meeting?.state !== 'live' || !meeting.startedAt) return;
    const { id: meetingId, startedAt, languages } = meeting;
    const job = {
      meetingId,
      startedAt,
      languages,
      terms: await this.terms.of(meetingId),
      readLanguages: await this.participants.readLanguages(meetingId),
    };
    if (isDeepStrictEqual(job, this.jobs.get(meetingId))) return;
    this.jobs.set(meetingId, job);
    this.captioner.follow(job);
  }

  private async finish(meetingId: string): Promise<void> {
    // Lines that outlast the wait still reach the transcript.
    const released = this.captioner.release(meetingId).finally(() => {
      this.jobs.delete(meetingId);
      return this.platform.bus.publish('captions.finished', meetingId);
    });
    await Promise.race([released, setTimeout(LAST_WORDS_MS, undefined, { ref: false })]);
  }
}
