import { isDeepStrictEqual } from 'node:util';
import type { Meeting, Participant } from '@mvm/protocol';
import type { MeetingStore } from '../meetings/store.ts';
import type { Platform } from '../platform/platform.ts';
import type { CaptionJob, Captioner } from './captioner/captioner.ts';
import { describeJob, hasNewSpeaker } from './describe-job.ts';
import { GapWatch } from './gaps/gap-watch.ts';
import type { Gaps } from './gaps/gaps.ts';
import { lastWordsLimit } from './last-words.ts';

/** Being in a room costs about 15 MB and some processor time, so past this many the captioner waits to be needed. */
export const ROOMS_JOINED_AHEAD = 8;

const readingOf = (participant?: Participant) =>
  participant?.status === 'joined' ? [participant.captionLanguage, ...(participant.alsoReads ?? [])] : [];

/** Spares a look at the whole roster when someone mutes, or joins to read what others already do. */
function mayChangeReading(job: CaptionJob | undefined, participant: Participant, before?: Participant): boolean {
  const [now, earlier] = [readingOf(participant), readingOf(before)];
  if (isDeepStrictEqual(now, earlier)) return false;
  return earlier.length > 0 || !now.every((language) => job?.readLanguages.includes(language));
}

/** Keeps the captioner listening to exactly the meetings that are live. */
export class CaptionJobs {
  /** What the captioner was last told, unless that was by another server. */
  private readonly jobs = new Map<string, CaptionJob | undefined>();
  /** Only a lone server's captioner heeds this. Workers read their jobs from the database, and join at once. */
  private readonly silent = new Set<string>();
  /** Only a lone server has these, since workers keep their own. */
  private readonly watches = new Map<string, GapWatch>();
  private isStopping = false;

  constructor(
    private readonly platform: Platform,
    private readonly captioner: Captioner,
    private readonly gaps: Gaps,
    meetings: MeetingStore,
  ) {
    const { bus, chores, cluster, inTurn } = platform;
    const refresh = async (meetingId: string) => this.follow(await meetings.find(meetingId));

    captioner.on('hearing', (id, hearing) => {
      const watch = this.watches.get(id);
      if (!watch) return;
      if (hasNewSpeaker(hearing, watch.speakerIds))
        void chores.run('describe a speaker', () => inTurn(id, () => refresh(id)));
      watch.note(hearing);
    });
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
      // Only the worker knows who speaks, and so whether this changes its job.
      const readsAnother = before && participant.captionLanguage !== before.captionLanguage;
      if (captioner.isShared && readsAnother && this.jobs.has(meetingId)) this.jobs.set(meetingId, undefined);
      if (mayChangeReading(this.jobs.get(meetingId), participant, before)) await refresh(meetingId);
    });
    bus.on('terms.changed', refresh);
    bus.on('meeting.ending', ({ id }) => this.finish(id));
    bus.onEveryServer('captions.jobChanged', (meetingId) => this.jobs.set(meetingId, undefined));
    bus.onEveryServer('captions.finished', (meetingId) => {
      this.jobs.delete(meetingId);
      this.silent.delete(meetingId);
      this.watches.delete(meetingId);
    });
    // After a rehearsal, its host may have started it again by now.
    bus.on(
      'captions.finished',
      (id) => void chores.run('follow a restarted meeting', () => inTurn(id, () => refresh(id))),
    );
    cluster.on('gap', () => this.jobs.forEach((_, meetingId) => this.jobs.set(meetingId, undefined)));
  }

  has(meetingId: string): boolean {
    return this.jobs.has(meetingId);
  }

  /** For a lone server that is stopping. What isn't written down in time is marked as a gap. */
  async finishAll(): Promise<void> {
    this.isStopping = true;
    const limit = lastWordsLimit();
    const leave = async ([meetingId, watch]: [string, GapWatch]) => {
      watch.release();
      await Promise.race([Promise.allSettled([this.captioner.release(meetingId)]), limit]);
      this.jobs.delete(meetingId);
      await watch.leave();
    };
    await Promise.all([...this.watches].map(leave));
  }

  private async follow(meeting: Meeting | undefined): Promise<void> {
    const job = await describeJob(this.platform.db, meeting, meeting && this.watches.get(meeting.id)?.speakerIds);
    if (job && this.silent.has(job.meetingId)) job.isSilent = true;
    if (!job || this.isStopping || isDeepStrictEqual(job, this.jobs.get(job.meetingId))) return;
    await this.platform.bus.publish('captions.jobChanged', job.meetingId);
    this.jobs.set(job.meetingId, job);
    if (!this.captioner.isShared && !this.watches.has(job.meetingId))
      this.watches.set(job.meetingId, new GapWatch(this.platform, this.gaps, job));
    this.captioner.follow(job);
  }

  private async finish(meetingId: string): Promise<void> {
    const watch = this.watches.get(meetingId);
    watch?.release({ isEnd: true });
    // Lines that outlast the wait still reach the transcript.
    const released = this.captioner
      .release(meetingId)
      .finally(() => watch?.leave())
      .finally(() => this.platform.bus.publish('captions.finished', meetingId));
    await Promise.race([released, lastWordsLimit()]);
  }
}
