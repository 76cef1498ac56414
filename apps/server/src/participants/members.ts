import { Refusal } from '@mvm/protocol';
import type { Accounts } from '../accounts/accounts.ts';
import type { Meetings } from '../meetings/meetings.ts';
import type { Identify, Member } from '../platform/callers.ts';
import { hashToken } from '../platform/tokens.ts';
import type { SeatTokens } from './seat-tokens.ts';
import type { ParticipantStore } from './store.ts';

interface Parts {
  accounts: Accounts;
  meetings: Meetings;
  participants: ParticipantStore;
  seatTokens: SeatTokens;
}

export type MemberOf = (tokenHash: string, meetingId: string) => Promise<Member>;

/** Who may read a meeting's transcript, chat, note and files: its host, and the guests who were let in. */
export const memberOfHash =
  ({ accounts, meetings, participants, seatTokens }: Parts): MemberOf =>
  async (tokenHash, meetingId) => {
    const session = await accounts.findSessionByHash(tokenHash);
    if (session) {
      await meetings.getOwn(meetingId, session.user.id);
      return { meetingId, participant: await participants.findHost(meetingId), until: null };
    }
    const seat = await seatTokens.trace(tokenHash);
    if (!seat) throw new Refusal('unauthorized');
    const { participant } = seat;
    if (participant.status === 'removed') throw new Refusal('removed');
    const { admittedAt, leftAt } = await participants.attendance(participant.id);
    const until = participant.role === 'host' ? null : leftAt;
    // A guest who has left can no longer enter on an expired token, but keeps what they were there for.
    const outlasts = async () => admittedAt && until && (await seatTokens.isRecordKept(participant.meetingId));
    if (seat.expired && !(await outlasts())) throw new Refusal('unauthorized');
    if (participant.meetingId !== meetingId || !admittedAt) throw new Refusal('forbidden');
    return { meetingId, participant, until };
  };

export const identifyMember =
  (parts: Parts): Identify['member'] =>
  (token, meetingId) =>
    memberOfHash(parts)(hashToken(token), meetingId);
