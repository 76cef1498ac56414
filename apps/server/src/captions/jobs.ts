import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Meeting, Participant } from '@mvm/protocol';
import type { MeetingStore } from '../meetings/store.ts';
import { SECOND_MS } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import type { CaptionJob, Captioner } from './captioner/captioner.ts';
import { describeJob } from './describe-job.ts';

/** The longest wait for the last words. A stuck model must not hold "End for all" past the client's timeout. */
const LAST_WORDS_MS = 10 * SECOND_MS;

/** Being in a room costs about 15 MB and some processor time, so past this many the captioner waits to be needed. */
export const ROOMS_JOINED_AHEAD = 8;

const readingOf = (participant?: Participant) =>
  participant?.status === 'joined' ? participant.captionLanguage : undefined;

/** Spares a look at the whole roster when someone mutes, or joins to read what others already do. */
function mayChangeReading(job: CaptionJob | undefined, participant: Participant, before?: Participant): boolean {
  const [now, earlier] = [readingOf(participant), readingOf(before)];
  return now !== earlier && (earlier !== undefined || !job?.readLanguages.some((language) => language === now));
}

/** Keeps the captioner listening to exactly the meetings that are live. */
export class CaptionJobs {
  /** What the captioner was last told, unless that was by another server. */
  private readonly jobs = new Map<string, CaptionJob | undefined>();
  /** Only a lone server's captioner heeds this. Workers read their jobs from the database, and join at once. */
  private readonly silent = new Set<string>();

  constructor(
    private readonly platform: Platform,
    private readonly captioner: Captioner,
    meetings: MeetingStore,
  ) {
    const { bus, cluster, inTurn } = platform;
    const refresh = async (meetingId: string) => this.follow(await meetings.find(meetingId));

    bus.on('server.started', async () => {
      for (const { id } of await meetings.live()) await inTurn(id, () => refresh(id));
    });
    bus.on('meeting.changed', (meeting, before) => {
      const starts = before.state === 'scheduled' && meeting.state === 'live';
      if (starts && this.jobs.size >= ROOMS_JOINED_AHEAD) this.silent.add(meeting.id);
      return this.follow(meeting);
    });
    bus.on('media.requested', async (id) => this.silent.delete(id) && inTurn(id, () => refresh(id)));
    bus.on('participant.changed', async (participant, before) => {
      const { meetingId } = participant;
      if (mayChangeReading(this.jobs.get(meetingId), participant, before)) await refresh(meetingId);
    });
    bus.on('terms.changed', refresh);
    bus.on('meeting.ending', ({ id }) => this.finish(id));
    bus.onEveryServer('captions.jobChanged', (meetingId) => this.jobs.set(meetingId, undefined));
    bus.onEveryServer('captions.finished', (meetingId) => {
      this.jobs.delete(meetingId);
      this.silent.delete(meetingId);
    });
    cluster.on('gap', () => this.jobs.forEach((_, meetingId) => this.jobs.set(meetingId, undefined)));
  }

  has(meetingId: string): boolean {
    return this.jobs.has(meetingId);
  }

  async finishAll(): Promise<void> {
    await Promise.allSettled([...this.jobs.keys()].map((id) => this.finish(id)));
  }

  private async follow(meeting: Meeting | undefined): Promise<void> {
    const job = await describeJob(this.platform.db, meeting);
    if (job && this.silent.has(job.meetingId)) job.isSilent = true;
    if (!job || isDeepStrictEqual(job, this.jobs.get(job.meetingId))) return;
    await this.platform.bus.publish('captions.jobChanged', job.meetingId);
    this.jobs.set(job.meetingId, job);
    this.captioner.follow(job);
  }

  private async finish(meetingId: string): Promise<void> {
    // Lines that outlast the wait still reach the transcript.
    const released = this.captioner
      .release(meetingId)
      .finally(() => this.platform.bus.publish('captions.finished', meetingId));
    await Promise.race([released, setTimeout(LAST_WORDS_MS, undefined, { ref: false })]);
  }
}
