import { randomUUID } from 'node:crypto';
import type { Meeting, RouteBody, RouteReply } from '@mvm/protocol';
import type { Accounts } from '../accounts/accounts.ts';
import type { LookUpCode } from '../meetings/code-lookup.ts';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLanguage, requireNotEnded } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import { timestamp } from '../platform/clock.ts';
import { bearerToken } from '../platform/http/route.ts';
import type { Platform } from '../platform/platform.ts';
import type { Presence } from './presence.ts';
import type { Roster } from './roster.ts';
import type { SeatTokens } from './seat-tokens.ts';

interface Parts {
  accounts: Accounts;
  meetings: Meetings;
  lookUpCode: LookUpCode;
  roster: Roster;
  seatTokens: SeatTokens;
  presence: Presence;
}

export function joinRoute({ clock, inTurn }: Platform, { route }: Api, parts: Parts): void {
  const { accounts, meetings, lookUpCode, roster, seatTokens, presence } = parts;

  async function earlierSeat(meeting: Meeting, isHost: boolean, seatToken: string | undefined) {
    if (isHost) return roster.store.findHost(meeting.id);
    const seat = seatToken ? await seatTokens.find(seatToken) : undefined;
    return seat?.participant.meetingId === meeting.id ? seat.participant : undefined;
  }

  async function join(
    meeting: Meeting,
    isHost: boolean,
    form: RouteBody<'joinMeeting'>,
  ): Promise<RouteReply<'joinMeeting'>> {
    requireNotEnded(meeting);
    requireLanguage(meeting, form.captionLanguage);
    const participant = await roster.enter(meeting, {
      id: randomUUID(),
      meetingId: meeting.id,
      userId: isHost ? meeting.hostUserId : null,
      role: isHost ? 'host' : 'attendee',
      micOn: false,
      camOn: false,
      joinedAt: timestamp(clock),
      ...(await earlierSeat(meeting, isHost, form.seatToken)),
      displayName: form.displayName,
      captionLanguage: form.captionLanguage,
    });
    presence.expect(participant);
    const presents = isHost && !meeting.presenterParticipantId;
    return {
      token: await seatTokens.issue(participant.id),
      participant,
      meeting: presents ? await meetings.setPresenter(meeting, participant.id) : meeting,
    };
  }

  route('joinMeeting', async ({ body, request }) => {
    const { id, hostUserId } = await lookUpCode(body.code, request);
    const accountToken = bearerToken(request);
    const session = accountToken ? await accounts.findSession(accountToken) : undefined;
    return inTurn(id, async () => join(await meetings.get(id), session?.user.id === hostUserId, body));
  });
}
