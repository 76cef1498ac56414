import { setImmediate } from 'node:timers/promises';
import {
  isBeforeStart,
  isWellBeforeStart,
  Refusal,
  SKIPPED_AFTER_MS,
  type Meeting,
  type PresentedFile,
  type RouteBody,
} from '@mvm/protocol';
import { timestamp } from '../platform/clock.ts';
import { scrubDeleted } from '../platform/database/database.ts';
import type { Write } from '../platform/database/tables.ts';
import type { Platform } from '../platform/platform.ts';
import { deleteLongContent, WORDS } from './long-content.ts';
import { castOf, strikeRehearsal } from './rehearsals.ts';
import { NOT_BEGUN, requireLive, requireNotEnded } from './rules.ts';
import { isSameSchedule, makesUpForSkipped, rescheduled } from './schedule.ts';
import { Sequels } from './sequels.ts';
import { MeetingStore } from './store.ts';

/** Each write waits for the disk, which for one meeting takes far longer than the deleting. */
export const ERASED_AT_ONCE = 50;

/** A meeting's life: scheduled, live, ended. Methods that take a meeting are called in its turn. */
export class Meetings {
  readonly store: MeetingStore;
  readonly sequels: Sequels;

  constructor(private readonly platform: Platform) {
    this.store = new MeetingStore(platform.db, platform.origin);
    this.sequels = new Sequels(platform.clock, this.store);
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

  edit(meeting: Meeting, { startAt, repeats, ...settings }: RouteBody<'editMeeting'>): Promise<Meeting> {
    requireNotEnded(meeting);
    const schedule = rescheduled(meeting, { startAt, repeats }, this.platform.clock.now());
    const series = isSameSchedule(meeting, schedule)
      ? undefined
      : { firstStartAt: schedule.startAt, formerStartAt: this.startToRemember(meeting) };
    return this.change(meeting, { ...settings, ...schedule }, this.store.revision(meeting.id, series));
  }

  /** A new time must not make a rehearsal of a meeting that is under way. Undefined keeps what an earlier edit noted. */
  private startToRemember(meeting: Meeting): string | null | undefined {
    if (meeting.state !== 'live') return null;
    return isWellBeforeStart(meeting, this.platform.clock.now()) ? undefined : (meeting.startAt ?? meeting.startedAt);
  }

  /** The time to come that a meeting was given while under way, which is then the next one's. */
  private async timeSetAhead(meeting: Meeting): Promise<string | null> {
    const wasMoved = (await this.store.seriesOf(meeting.id))?.formerStartAt;
    return wasMoved && isBeforeStart(meeting, this.platform.clock.now()) ? meeting.startAt : null;
  }

  /** Moves a repeating meeting that was not held to its next time, with its prepared files and whoever waits. */
  async skip(meeting: Meeting): Promise<Meeting> {
    // After a long stop, the server may come back while one is due.
    const due = await this.sequels.nextInSeries(meeting, this.platform.clock.now() - SKIPPED_AFTER_MS);
    const revision = this.store.revision(meeting.id, { formerStartAt: meeting.startAt });
    return due ? this.change(meeting, { startAt: due.startAt }, revision) : meeting;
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
    const { clock } = this.platform;
    // Held late, it takes its own time back. It would else pass for a rehearsal of the next.
    const skippedAt = (await this.store.seriesOf(meeting.id))?.formerStartAt;
    const startAt = skippedAt && makesUpForSkipped(meeting, clock.now()) ? skippedAt : meeting.startAt;
    const changes = { state: 'live', startAt, startedAt: timestamp(clock) } as const;
    return this.change(meeting, changes, this.store.forgetFormerStart(meeting.id));
  }

  /** A repeating meeting's next is stored in the same write, so its link never says that it has ended. */
  async end(meeting: Meeting): Promise<Meeting> {
    return meeting.repeats ? this.endWithSequel(meeting) : this.finish(meeting, {});
  }

  /** Not even a repeating meeting is followed by another. */
  endForGood(meeting: Meeting, endedAs?: 'deleted'): Promise<Meeting> {
    return this.finish(meeting, { endedAs });
  }

  /** If the start time has come while the host chose, this may be the real meeting, and its record is kept. */
  async endKeepingLink(meeting: Meeting): Promise<Meeting> {
    // A client that missed the reply.
    if (meeting.state === 'scheduled') return meeting;
    const isEarly = meeting.state === 'live' && isBeforeStart(meeting, this.platform.clock.now());
    return isEarly && !(await this.timeSetAhead(meeting)) ? this.endRehearsal(meeting) : this.endWithSequel(meeting);
  }

  private async endWithSequel(meeting: Meeting): Promise<Meeting> {
    const { write } = await this.sequels.of(meeting, await this.timeSetAhead(meeting));
    return this.finish(meeting, {}, write);
  }

  private async finish(meeting: Meeting, changes: Partial<Meeting>, alongside?: Write): Promise<Meeting> {
    if (meeting.state === 'ended') return meeting;
    requireLive(meeting);
    await this.platform.bus.publish('meeting.ending', meeting);
    return this.change(meeting, { ...changes, state: 'ended', endedAt: timestamp(this.platform.clock) }, alongside);
  }

  /** For a live meeting that nobody has entered. */
  async takeBackStart(meeting: Meeting): Promise<Meeting> {
    await this.platform.bus.publish('meeting.ending', meeting);
    return this.change(meeting, { state: 'scheduled', startedAt: null }, this.store.forgetFormerStart(meeting.id));
  }

  /** Schedules a live meeting again, with what its host prepared and nothing of what was said. */
  private async endRehearsal(before: Meeting): Promise<Meeting> {
    const { bus, clock, db } = this.platform;
    const meeting = { ...before, ...NOT_BEGUN };
    await bus.publish('meeting.ending', before);
    const castIds = (await castOf(db, before.id).execute()).map(({ id }) => id);
    // First, so that no crash leaves them for the real meeting's guests to read.
    await deleteLongContent(db, [before.id], WORDS);
    await this.store.save(meeting, (db) => strikeRehearsal(db, before));
    // A last line may have been stored in between.
    await deleteLongContent(db, [before.id], WORDS);
    const ended: Meeting = { ...before, state: 'ended', endedAt: timestamp(clock), endedAs: 'rehearsal' };
    await bus.publish('meeting.rehearsed', ended, castIds);
    await bus.publish('meeting.changed', meeting, before);
    await bus.publish('content.expired');
    await scrubDeleted(db);
    return meeting;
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
      const meeting = found?.state === 'live' ? await this.endForGood(found, 'deleted') : found;
      await this.endAndErase(later, meeting ? [...held, meeting] : held);
    });
  }

  private async erase(meetings: Meeting[]): Promise<void> {
    if (meetings.length > 0) await this.store.delete(meetings.map(({ id }) => id));
    for (const meeting of meetings)
      await this.platform.bus.publish('meeting.deleted', { ...meeting, endedAs: 'deleted' });
  }

  private async change(before: Meeting, changes: Partial<Meeting>, alongside?: Write): Promise<Meeting> {
    const meeting = { ...before, ...changes };
    await this.store.save(meeting, alongside);
    await this.platform.bus.publish('meeting.changed', meeting, before);
    return meeting;
  }
}
