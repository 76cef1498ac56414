import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  EMPTY_MEETING_MS,
  meetingLink,
  Refusal,
  type Meeting,
  type PresentedFile,
  type RouteBody,
} from '@mvm/protocol';
import { SECOND_MS, timestamp } from '../platform/clock.ts';
import { scrubDeleted } from '../platform/database/database.ts';
import type { Platform } from '../platform/platform.ts';
import { newCode, requireLive, requireNotEnded } from './rules.ts';
import { MeetingStore } from './store.ts';

const EMPTY_CHECK_MS = 5 * SECOND_MS;
/** Each write waits for the disk, which for one meeting takes far longer than the deleting. */
export const ERASED_AT_ONCE = 50;

/** A meeting's life: scheduled, live, ended. Methods that take a meeting are called in its turn. */
export class Meetings {
  readonly store: MeetingStore;

  constructor(private readonly platform: Platform) {
    this.store = new MeetingStore(platform.db, platform.origin);
    platform.chores.everyOnOneServer(EMPTY_CHECK_MS, 'end empty meetings', () => this.endEmpty());
  }

  async get(id: string): Promise<Meeting> {
    const meeting = await this.store.find(id);
    if (!meeting) throw new Refusal('meeting_not_found');
    return meeting;
  }

  /** To another host, a meeting does not exist. */
  async getOwn(id: string, hostUserId: string): Promise<Meeting> {
    const meeting = await this.get(id);
    if (meeting.hostUserId !== hostUserId) throw new Refusal('meeting_not_found');
    return meeting;
  }

  /** One at a time for each host, or several could pass the count together. */
  create(hostUserId: string, settings: RouteBody<'createMeeting'>): Promise<Meeting> {
    return this.platform.inTurn(hostUserId, () => this.add(hostUserId, settings));
  }

  private async add(hostUserId: string, settings: RouteBody<'createMeeting'>): Promise<Meeting> {
    const { capacity, storage } = this.platform;
    if ((await this.store.count('hostUserId', hostUserId)) >= capacity.meetingsPerHost)
      throw new Refusal('too_many_meetings');
    await storage.requireRoomForRecord();
    const code = newCode();
    const meeting: Meeting = {
      ...settings,
      id: randomUUID(),
      code,
      link: meetingLink(this.platform.origin(), code),
      hostUserId,
      startAt: settings.startAt ?? null,
      everyoneContributes: settings.everyoneContributes ?? true,
      state: 'scheduled',
      presenterParticipantId: null,
      presentedFile: null,
      createdAt: timestamp(this.platform.clock),
      startedAt: null,
      endedAt: null,
    };
    return (await this.store.add(meeting)) ? meeting : this.add(hostUserId, settings);
  }

  edit(meeting: Meeting, settings: RouteBody<'editMeeting'>): Promise<Meeting> {
    requireNotEnded(meeting);
    return this.change(meeting, settings);
  }

  muteListeners(meeting: Meeting, muted: boolean): Promise<Meeting> {
    requireNotEnded(meeting);
    return this.change(meeting, { listenersMuted: muted || undefined });
  }

  setPresenter(meeting: Meeting, presenterParticipantId: string | null): Promise<Meeting> {
    return this.change(meeting, { presenterParticipantId, presentedFile: null });
  }

  present(meeting: Meeting, presentedFile: PresentedFile | null): Promise<Meeting> {
    return this.change(meeting, { presentedFile });
  }

  /** Like ending, it may be repeated by a client that missed the reply. */
  async start(meeting: Meeting): Promise<Meeting> {
    requireNotEnded(meeting);
    if (meeting.state === 'live') return meeting;
    // Meetings that start in the same instant may pass together, which is cheaper than making each wait for all others.
    if ((await this.store.count('state', 'live')) >= this.platform.capacity.liveMeetings)
      throw new Refusal('server_busy');
    return this.change(meeting, { state: 'live', startedAt: timestamp(this.platform.clock) });
  }

  async end(meeting: Meeting): Promise<Meeting> {
    if (meeting.state === 'ended') return meeting;
    requireLive(meeting);
    await this.platform.bus.publish('meeting.ending', meeting);
    return this.change(meeting, { state: 'ended', endedAt: timestamp(this.platform.clock) });
  }

  async delete(meeting: Meeting): Promise<void> {
    if (meeting.state === 'live') throw new Refusal('meeting_is_live');
    await this.erase([meeting]);
    await scrubDeleted(this.platform.db);
  }

  /** Ends those that are live, and deletes all. It takes each one's turn itself, and leaves scrubbing to the caller. */
  async deleteHostedBy(hostUserId: string): Promise<void> {
    const hosted = await this.store.hostedBy(hostUserId);
    if (hosted.length === 0) return;
    // Together, since each waits for its last captions.
    await Promise.all(hosted.filter(({ state }) => state === 'live').map(({ id }) => this.endAndErase([id])));
    // Sorted, so that two of these at once can't each hold a turn that the other waits for.
    const ids = hosted.map(({ id }) => id).sort();
    while (ids.length > 0) {
      await this.endAndErase(ids.splice(0, ERASED_AT_ONCE));
      // SQLite's writes hold the thread, and other meetings' captions must pass between them.
      await setImmediate();
    }
    // Another device may have created one meanwhile.
    await this.deleteHostedBy(hostUserId);
  }

  /** Takes each meeting's turn, and keeps them all until one write has erased the meetings. */
  private endAndErase([id, ...later]: string[], held: Meeting[] = []): Promise<void> {
    if (!id) return this.erase(held);
    return this.platform.inTurn(id, async () => {
      const found = await this.store.find(id);
      const meeting = found?.state === 'live' ? await this.end(found) : found;
      await this.endAndErase(later, meeting ? [...held, meeting] : held);
    });
  }

  private async erase(meetings: Meeting[]): Promise<void> {
    if (meetings.length > 0) await this.store.delete(meetings.map(({ id }) => id));
    for (const meeting of meetings) await this.platform.bus.publish('meeting.deleted', meeting);
  }

  private async change(before: Meeting, changes: Partial<Meeting>): Promise<Meeting> {
    const meeting = { ...before, ...changes };
    await this.store.save(meeting);
    await this.platform.bus.publish('meeting.changed', meeting, before);
    return meeting;
  }

  /** The wait is read from stored times, so it carries on across a restart. */
  private async endEmpty(): Promise<void> {
    const empty = () => this.store.emptySince(timestamp(this.platform.clock, -EMPTY_MEETING_MS));
    for (const id of await empty()) {
      await this.platform.inTurn(id, async () => {
        // Someone may have joined while this waited for its turn.
        if ((await empty()).includes(id)) await this.end(await this.get(id));
      });
    }
  }
}
