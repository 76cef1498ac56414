import { Refusal } from '@mvm/protocol';
import type { Accounts } from '../accounts/accounts.ts';
import type { Meetings } from '../meetings/meetings.ts';
import type { Identify } from '../platform/callers.ts';
import type { SeatTokens } from './seat-tokens.ts';
import type { ParticipantStore } from './store.ts';

interface Parts {
  accounts: Accounts;
  meetings: Meetings;
  participants: ParticipantStore;
  seatTokens: SeatTokens;
}

/** Who may read a meeting's transcript, chat, note and files: its host, and the guests who were let in. */
export const identifyMember =
  ({ accounts, meetings, participants, seatTokens }: Parts): Identify['member'] =>
  async (token, meetingId) => {
    const session = await accounts.findSession(token);
    if (session) {
      await meetings.getOwn(meetingId, session.user.id);
      return { meetingId, participant: await participants.findHost(meetingId), until: null };
    }
    const { participant } = await seatTokens.identify(token);
    const { admittedAt, leftAt } = await participants.attendance(participant.id);
    if (participant.meetingId !== meetingId || !admittedAt) throw new Refusal('forbidden');
    return { meetingId, participant, until: participant.role === 'host' ? null : leftAt };
  };
