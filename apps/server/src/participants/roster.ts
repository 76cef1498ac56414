import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { isPresenter, mayUnmute, Refusal, type Meeting, type Participant } from '@mvm/protocol';
import { requireLive } from '../meetings/rules.ts';
import { timestamp } from '../platform/clock.ts';
import type { Write } from '../platform/database/tables.ts';
import type { Platform } from '../platform/platform.ts';
import { ParticipantStore } from './store.ts';

export const isPresent = ({ status }: Participant): boolean => status === 'waiting' || status === 'joined';

export const isAdmission = ({ status }: Participant, before: Participant | undefined): boolean =>
  before?.status === 'waiting' && status === 'joined';

const opensDirectly = (meeting: Meeting) => meeting.state === 'live' && meeting.autoAdmit;

/** SQLite never lets go of the thread, so a change to a whole crowd would stop every meeting's captions and pings. */
const giveWay = () => setImmediate();

/** Who is in a meeting, and how they come and go. Every method is called in the meeting's turn. */
export class Roster {
  readonly store: ParticipantStore;

  constructor(private readonly platform: Platform) {
    this.store = new ParticipantStore(platform.db);
    platform.bus.on('meeting.changed', (meeting) => this.followSettings(meeting));
  }

  /** Brings in a newcomer, or someone who is back. The host, and anyone who was let in before, never waits. */
  async enter(meeting: Meeting, person: Omit<Participant, 'status'>, alongside?: Write): Promise<Participant> {
    const before = await this.store.find(person.id);
    if (before?.status === 'removed') throw new Refusal('removed');
    if (!before && person.role !== 'host') await this.requireRoom(meeting);
    const { admittedAt } = await this.store.attendance(person.id);
    const direct = person.role === 'host' || admittedAt !== null || opensDirectly(meeting);
    const back = withLanguageOf(meeting, { ...person, status: direct ? 'joined' : 'waiting', away: undefined });
    const participant = await this.save(back, before, alongside);
    await this.showIn(participant, before);
    return participant;
  }

  update(before: Participant, changes: Partial<Participant>): Promise<Participant> {
    return this.save({ ...before, ...changes }, before);
  }

  /** As `update`, for changes that the meeting's settings may forbid. */
  updateWithin(meeting: Meeting, before: Participant, changes: Partial<Participant>): Promise<Participant> {
    return this.saveWithin(meeting, { ...before, ...changes }, before);
  }

  async leave(participant: Participant): Promise<void> {
    if (isPresent(participant)) await this.depart(participant, 'left');
  }

  async admit(meeting: Meeting, participantId: string): Promise<void> {
    const guest = await this.get(meeting.id, participantId);
    requireLive(meeting);
    if (!isPresent(guest)) throw new Refusal('participant_not_found');
    await this.showIn(await this.update(guest, { status: 'joined' }), guest);
  }

  async remove(meetingId: string, participantId: string): Promise<void> {
    const guest = await this.get(meetingId, participantId);
    if (guest.role === 'host') throw new Refusal('forbidden');
    await this.depart(guest, 'removed');
  }

  /** Published even if the record says muted already, since only the person's own device vouches for that. */
  async mute(before: Participant): Promise<void> {
    await this.update(before, { micOn: false });
    await this.platform.bus.publish('participant.muted', before);
  }

  onDeparture(listener: (participant: Participant) => Promise<void>): void {
    this.platform.bus.on('participant.changed', (participant) => isPresent(participant) || listener(participant));
  }

  async getJoined(meetingId: string, id: string): Promise<Participant> {
    const participant = await this.get(meetingId, id);
    if (participant.status !== 'joined') throw new Refusal('participant_not_found');
    return participant;
  }

  private async requireRoom({ id }: Meeting): Promise<void> {
    const { peopleAtOnce, peopleInAll } = this.platform.capacity;
    const { atOnce, inAll } = await this.store.headcount(id);
    if (atOnce >= peopleAtOnce || inAll >= peopleInAll) throw new Refusal('meeting_full');
  }

  private async depart(participant: Participant, status: 'left' | 'removed'): Promise<void> {
    const role = participant.role === 'host' ? 'host' : 'attendee';
    const lapsed = { handRaisedAt: undefined, allowedToSpeak: undefined, alsoReads: undefined, away: undefined };
    await this.update(participant, { status, role, micOn: false, camOn: false, ...lapsed });
  }

  private async get(meetingId: string, id: string): Promise<Participant> {
    const participant = await this.store.find(id);
    if (participant?.meetingId !== meetingId) throw new Refusal('participant_not_found');
    return participant;
  }

  /**
   * Starting the meeting, or opening it, lets in those who wait. Dropping a language moves its readers to another.
   * Whoever may no longer speak is muted, and an exception lasts only as long as the listeners are kept muted.
   */
  private async followSettings(meeting: Meeting): Promise<void> {
    const saved: [now: Participant, before: Participant][] = [];
    try {
      for (const before of (await this.store.roster(meeting.id)).filter(isPresent)) {
        const status = opensDirectly(meeting) ? 'joined' : before.status;
        const allowedToSpeak = meeting.listenersMuted && before.allowedToSpeak;
        const now = { ...before, status, role: roleIn(meeting, before), allowedToSpeak };
        saved.push([await this.saveWithin(meeting, now, before), before]);
      }
    } finally {
      // Only afterwards, or each guest of a crowd would be told of every later one.
      for (const [now, before] of saved) await this.showIn(now, before);
    }
  }

  private async showIn(participant: Participant, before: Participant | undefined): Promise<void> {
    if (!isAdmission(participant, before)) return;
    await giveWay();
    await this.platform.bus.publish('participant.admitted', participant);
  }

  private async saveWithin(meeting: Meeting, wished: Participant, before: Participant): Promise<Participant> {
    const micOn = wished.micOn && mayUnmute(meeting, wished);
    const participant = await this.save(withLanguageOf(meeting, { ...wished, micOn }), before);
    if (micOn !== wished.micOn) await this.platform.bus.publish('participant.muted', wished);
    return participant;
  }

  private async save(changed: Participant, before: Participant | undefined, alongside?: Write): Promise<Participant> {
    const participant = withoutUnset(changed);
    if (isDeepStrictEqual(participant, before)) {
      await alongside?.(this.platform.db);
      return participant;
    }
    await giveWay();
    const now = timestamp(this.platform.clock);
    const { admittedAt, leftAt } = await this.store.attendance(participant.id);
    const attendance = {
      admittedAt: admittedAt ?? (participant.status === 'joined' ? now : null),
      leftAt: isPresent(participant) ? null : (leftAt ?? now),
    };
    await this.store.save(participant, attendance, alongside);
    await this.platform.bus.publish('participant.changed', participant, before, attendance.admittedAt !== null);
    return participant;
  }
}

/** The host is the host whether or not they present. */
function roleIn(meeting: Meeting, participant: Participant): Participant['role'] {
  if (participant.role === 'host') return 'host';
  return isPresenter(meeting, participant) ? 'presenter' : 'attendee';
}

function withLanguageOf({ languages }: Meeting, participant: Participant): Participant {
  const [first = participant.captionLanguage] = languages;
  const captionLanguage = languages.includes(participant.captionLanguage) ? participant.captionLanguage : first;
  const alsoReads = languages.filter((language) => participant.alsoReads?.includes(language));
  return { ...participant, captionLanguage, alsoReads: alsoReads.length > 0 ? alsoReads : undefined };
}

/** As the store would give it back, so that a change that changes nothing is seen as none. */
const withoutUnset = (participant: Participant) =>
  Object.fromEntries(Object.entries<unknown>(participant).filter(([, value]) => value !== undefined)) as Participant;
