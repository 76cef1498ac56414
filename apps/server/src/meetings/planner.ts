import { randomUUID } from 'node:crypto';
import { meetingLink, Refusal, type Meeting, type RouteBody } from '@mvm/protocol';
import { timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import type { Meetings } from './meetings.ts';
import { newCode, NOT_BEGUN } from './rules.ts';
import { rescheduled, UNSCHEDULED } from './schedule.ts';

/** Makes the meetings that a host asks for, under a new link or an old one. Asking twice makes one. */
export class Planner {
  constructor(
    private readonly platform: Platform,
    private readonly meetings: Meetings,
  ) {}

  async create(hostUserId: string, { requestId, ...settings }: RouteBody<'createMeeting'>): Promise<Meeting> {
    const { inTurn } = this.platform;
    // One at a time for each host, or several could pass the count together, and a retry overtake its first try.
    const made = await inTurn(
      hostUserId,
      async () =>
        (requestId && (await this.meetings.store.createdBy(hostUserId, requestId))) ??
        this.add(hostUserId, settings, requestId),
    );
    if (typeof made !== 'string') return made;
    // The host saw the first try fail, and may have changed the form since.
    return inTurn(made, async () => {
      const meeting = await this.meetings.get(made);
      return meeting.state === 'scheduled'
        ? this.meetings.edit(meeting, { startAt: null, repeats: null, ...settings })
        : meeting;
    });
  }

  private async add(hostUserId: string, settings: RouteBody<'createMeeting'>, requestId?: string): Promise<Meeting> {
    const { clock, origin } = this.platform;
    const schedule = rescheduled(UNSCHEDULED, settings, clock.now());
    await this.requireRoom(hostUserId);
    const code = newCode();
    const { title, languages, autoAdmit, everyoneContributes = true } = settings;
    const meeting: Meeting = {
      ...{ title, languages, autoAdmit, everyoneContributes },
      ...schedule,
      ...NOT_BEGUN,
      id: randomUUID(),
      code,
      link: meetingLink(origin(), code),
      hostUserId,
      createdAt: timestamp(clock),
    };
    return (await this.meetings.store.add(meeting, requestId)) ? meeting : this.add(hostUserId, settings, requestId);
  }

  private async requireRoom(hostUserId: string): Promise<void> {
    const { capacity, storage } = this.platform;
    if ((await this.meetings.store.count('hostUserId', hostUserId)) >= capacity.meetingsPerHost)
      throw new Refusal('too_many_meetings');
    await storage.requireRoomForRecord();
  }

  /** Goes on from the link's latest meeting, whose turn it takes itself. */
  async meetAgain(ended: Meeting, startAt?: string | null): Promise<Meeting> {
    if (ended.state !== 'ended') throw new Refusal('meeting_not_ended');
    const found = await this.meetings.store.findByCode(ended.code);
    if (found?.hostUserId !== ended.hostUserId) throw new Refusal('meeting_not_found');
    const next = await this.platform.inTurn(found.id, async () => {
      const latest = await this.meetings.store.findByCode(ended.code);
      if (latest?.id !== found.id) return undefined;
      if (latest.state === 'scheduled' && startAt) return this.meetings.edit(latest, { startAt });
      if (latest.state !== 'ended') return latest;
      await this.requireRoom(latest.hostUserId);
      const { meeting, write } = await this.meetings.sequels.of(latest, startAt);
      await this.platform.db.transaction().execute(write);
      return meeting;
    });
    return next ?? this.meetAgain(ended, startAt);
  }
}
