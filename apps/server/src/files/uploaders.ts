import { randomUUID } from 'node:crypto';
import { mayContribute, Refusal, type Meeting, type Participant } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import { requireNotEnded } from '../meetings/rules.ts';
import type { ParticipantStore } from '../participants/store.ts';
import type { Member } from '../platform/callers.ts';
import { timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';

/** Who may upload, and under whose name. */
export class Uploaders {
  constructor(
    private readonly platform: Platform,
    private readonly meetings: Meetings,
    private readonly participants: ParticipantStore,
  ) {}

  /** The host may upload until the meeting ends, in the call or not. A guest must be in it. */
  async check({ meetingId, participant }: Member): Promise<Meeting> {
    const meeting = await this.meetings.get(meetingId);
    requireNotEnded(meeting);
    if (!participant || participant.role === 'host') return meeting;
    const guest = await this.participants.find(participant.id);
    if (guest?.status !== 'joined') throw new Refusal(guest?.status === 'removed' ? 'removed' : 'forbidden');
    if (!mayContribute(meeting, guest)) throw new Refusal('presenters_only');
    return meeting;
  }

  /** Called in the meeting's turn once the bytes are in, since much can change during an upload. */
  async confirm(caller: Member): Promise<Participant> {
    const meeting = await this.check(caller);
    return (await this.seatOf(caller)) ?? this.seatAbsentHost(meeting);
  }

  async seatOf({ meetingId, participant }: Member): Promise<Participant | undefined> {
    return participant ?? this.participants.findHost(meetingId);
  }

  /** A file needs an uploader, so a host who has never joined gets their seat now. It takes their name when they do. */
  private async seatAbsentHost({ id: meetingId, hostUserId, languages, createdAt }: Meeting): Promise<Participant> {
    const host: Participant = {
      id: randomUUID(),
      meetingId,
      userId: hostUserId,
      // Not the username, which is half of their sign-in.
      displayName: 'Host',
      captionLanguage: languages[0] ?? 'en',
      role: 'host',
      status: 'left',
      micOn: false,
      camOn: false,
      joinedAt: timestamp(this.platform.clock),
    };
    // Dated back, so that it doesn't put off the end of a meeting that nobody joined.
    await this.participants.save(host, { admittedAt: createdAt, leftAt: createdAt });
    await this.platform.bus.publish('participant.changed', host, undefined, true);
    return host;
  }
}
