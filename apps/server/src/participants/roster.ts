import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { isPresenter, mayUnmute, Refusal, type Meeting, type Participant } from '@mvm/protocol';
import { requireLive } from '../meetings/rules.ts';
import { timestamp } from '../platform/clock.ts';
import type { Write } from '../platform/database/tables.ts';
import type { Platform } from '../platform/platform.ts';
import { ParticipantStore, type Attendance } from './store.ts';

export const isPresent = ({ status }: Participant): boolean => status === 'waiting' || status === 'joined';

export const isAdmission = ({ status }: Participant, before: Participant | undefined): boolean =>
  before?.status === 'waiting' && status === 'joined';

/** What anyone but the host may know of these people: not who waits, and so not that someone who left is back. */
export const withoutWaiting = (people: Participant[]): Participant[] =>
  people.flatMap((person) => {
    if (person.status !== 'waiting') return person;
    const { returning, ...rest } = person;
    return returning ? { ...rest, status: 'left', micOn: false, camOn: false } : [];
  });

const opensDirectly = (meeting: Meeting) => meeting.state === 'live' && meeting.autoAdmit;

const isWelcome = ({ state }: Meeting, { admittedAt, admission }: Attendance) =>
  admission ? admission === 'granted' && state === 'live' : admittedAt !== null;

/** SQLite never lets go of the thread, so a change to a whole crowd would stop every meeting's captions and pings. */
const giveWay = () => setImmediate();

/** Who is in a meeting, and how they come and go. Every method is called in the meeting's turn. */
export class Roster {
  readonly store: ParticipantStore;

  constructor(private readonly platform: Platform) {
    this.store = new ParticipantStore(platform.db);
    platform.bus.on('meeting.changed', (meeting) => this.followSettings(meeting));
  }

  /** Brings in a newcomer, or someone who is back. The host never waits, nor does anyone whose admission stands. */
  async enter(meeting: Meeting, person: Omit<Participant, 'status'>, alongside?: Write): Promise<Participant> {
    const before = await this.store.find(person.id);
    if (before?.status === 'removed') throw new Refusal('removed');
    if (!before && person.role !== 'host') await this.requireRoom(meeting);
    const attendance = await this.store.attendance(person.id);
    const direct = person.role === 'host' || isWelcome(meeting, attendance) || opensDirectly(meeting);
    const returning = attendance.admittedAt ? true : undefined;
    const back = withLanguageOf(meeting, {
      ...person,
      status: direct ? 'joined' : 'waiting',
      away: undefined,
      returning,
    });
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

  /** For someone whose connection never came back. A removal in the meantime found them gone already. */
  async giveUpOn(participant: Participant, lastSeenAt: string): Promise<void> {
    const { id, meetingId } = participant;
    await this.leave(participant);
    if (await this.store.anyRemoved(meetingId, lastSeenAt)) await this.store.withdrawAdmissions(meetingId, id);
  }

  async admit(meeting: Meeting, participantId: string): Promise<void> {
    const guest = await this.get(meeting.id, participantId);
    requireLive(meeting);
    if (!isPresent(guest)) throw new Refusal('participant_not_found');
    await this.showIn(await this.update(guest, { status: 'joined' }), guest);
  }

  /**
   * Takes every seat that the guest's device is known to hold. Any seat that was left earlier may be theirs too, and
   * nothing tells which, so all of those wait on their return. Declining spares the seats that were let in: the host
   * who turns away an unknown "Projector" doesn't mean its owner.
   */
  async remove(meetingId: string, participantId: string): Promise<void> {
    const guest = await this.get(meetingId, participantId);
    if (guest.role === 'host') throw new Refusal('forbidden');
    const isDecline = !(await this.store.attendance(guest.id)).admittedAt;
    if (!isDecline) await this.store.withdrawAdmissions(meetingId);
    for (const { id } of await this.store.seatsOfDevice(guest)) {
      if (isDecline && (await this.store.attendance(id)).admittedAt) continue;
      // Read afresh, since one seat's departure can change another's role.
      await this.depart(await this.get(meetingId, id), 'removed');
    }
  }

  /** Undoes `remove`. The seats are as if left: nobody is in the meeting until they choose to be. */
  async allowBack(meetingId: string, participantId: string): Promise<void> {
    const seats = await this.store.seatsOfDevice(await this.get(meetingId, participantId));
    for (const before of seats.filter(({ status }) => status === 'removed')) {
      await this.store.allowBack(before.id);
      const { admittedAt } = await this.store.attendance(before.id);
      await this.platform.bus.publish(
        'participant.changed',
        { ...before, status: 'left' },
        before,
        admittedAt !== null,
      );
    }
    if (!(await this.store.anyRemoved(meetingId))) await this.store.reinstateAdmissions(meetingId);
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
    await this.update(participant, { status, role, micOn: false, camOn: false, asksFor: undefined, ...lapsed });
  }

  private async get(meetingId: string, id: string): Promise<Participant> {
    const participant = await this.store.find(id);
    if (participant?.meetingId !== meetingId) throw new Refusal('participant_not_found');
    return participant;
  }

  /**
   * Starting the meeting, or opening it, lets in those who wait. Dropping a language moves its readers to another,
   * and adding one moves those who asked for it.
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
    // `enter` is the only way from having left to waiting, and says whether it is a return.
    const participant = withoutUnset({
      ...changed,
      returning: changed.status === 'waiting' ? changed.returning : undefined,
    });
    if (isDeepStrictEqual(participant, before)) {
      await alongside?.(this.platform.db);
      return participant;
    }
    await giveWay();
    const now = timestamp(this.platform.clock);
    const attendance = attendanceOf(participant, await this.store.attendance(participant.id), now);
    await this.store.save(participant, attendance, alongside);
    await this.platform.bus.publish('participant.changed', participant, before, attendance.admittedAt !== null);
    return participant;
  }
}

function attendanceOf({ status, returning }: Participant, before: Attendance, now: string): Attendance {
  if (status === 'joined') return { admittedAt: before.admittedAt ?? now, leftAt: null, admission: null };
  // Until they are let in again, someone who is back reads only what came before they left.
  return { ...before, leftAt: status === 'waiting' && !returning ? null : (before.leftAt ?? now) };
}

/** The host is the host whether or not they present. */
function roleIn(meeting: Meeting, participant: Participant): Participant['role'] {
  if (participant.role === 'host') return 'host';
  return isPresenter(meeting, participant) ? 'presenter' : 'attendee';
}

function withLanguageOf({ languages }: Meeting, participant: Participant): Participant {
  const [first = participant.captionLanguage] = languages;
  const granted = languages.find((language) => language === participant.asksFor);
  const asksFor = granted ? undefined : participant.asksFor;
  const captionLanguage =
    granted ?? (languages.includes(participant.captionLanguage) ? participant.captionLanguage : first);
  const alsoReads = languages.filter((language) => participant.alsoReads?.includes(language));
  return { ...participant, captionLanguage, asksFor, alsoReads: alsoReads.length > 0 ? alsoReads : undefined };
}

/** As the store would give it back, so that a change that changes nothing is seen as none. */
const withoutUnset = (participant: Participant) =>
  Object.fromEntries(Object.entries<unknown>(participant).filter(([, value]) => value !== undefined)) as Participant;
