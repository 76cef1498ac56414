import { randomUUID } from 'node:crypto';
import { Refusal, type Meeting, type Participant, type RouteBody, type RouteReply } from '@mvm/protocol';
import type { Accounts } from '../accounts/accounts.ts';
import type { LookUpCode } from '../meetings/code-lookup.ts';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLanguage, requireNotEnded } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import type { Session } from '../platform/callers.ts';
import { timestamp } from '../platform/clock.ts';
import { bearerToken } from '../platform/http/route.ts';
import type { Platform } from '../platform/platform.ts';
import { hashToken } from '../platform/tokens.ts';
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

const isRemoved = ({ status }: Participant) => status === 'removed';

export function joinRoute({ clock, inTurn, storage }: Platform, { route }: Api, parts: Parts): void {
  const { accounts, meetings, lookUpCode, roster, seatTokens, presence } = parts;

  async function earlierSeat(meeting: Meeting, host: Session | undefined, seatToken: string | undefined) {
    if (host) return { participant: await roster.store.findHost(meeting.id), sessionHash: host.tokenHash };
    const seat = seatToken ? await seatTokens.find(seatToken) : undefined;
    return seat?.participant.meetingId === meeting.id ? seat : undefined;
  }

  /** The guests' seats that these tokens were drawn for, expired ones included. */
  async function guestsOf(tokens: string[]): Promise<Participant[]> {
    const seats = await Promise.all(tokens.map((token) => seatTokens.trace(hashToken(token))));
    return seats.flatMap((seat) => (seat && seat.participant.role !== 'host' ? seat.participant : []));
  }

  /** Another seat that a guest's device holds in this meeting. Its tokens are all that tells a device, and they go with the meeting. */
  async function otherSeatOf(person: Omit<Participant, 'status'>, form: RouteBody<'joinMeeting'>) {
    if (person.role === 'host') return undefined;
    const held = await guestsOf([form.seatToken ?? [], form.otherSeatTokens ?? []].flat());
    const others = held.filter(({ id, meetingId }) => meetingId === person.meetingId && id !== person.id);
    // A seat that was let in outlives the decline of another. A removal has reached it already.
    if (others.some(isRemoved) && !(await roster.store.attendance(person.id)).admittedAt) throw new Refusal('removed');
    return others[0];
  }

  async function join(
    meeting: Meeting,
    session: Session | undefined,
    form: RouteBody<'joinMeeting'>,
  ): Promise<RouteReply<'joinMeeting'>> {
    requireNotEnded(meeting);
    requireLanguage(meeting, form.captionLanguage);
    await storage.requireRoomForSeat();
    const isHost = session?.user.id === meeting.hostUserId;
    const earlier = await earlierSeat(meeting, isHost ? session : undefined, form.seatToken);
    const person: Omit<Participant, 'status'> = {
      id: randomUUID(),
      meetingId: meeting.id,
      userId: isHost ? meeting.hostUserId : null,
      role: isHost ? 'host' : 'attendee',
      micOn: false,
      camOn: false,
      joinedAt: timestamp(clock),
      ...earlier?.participant,
      displayName: form.displayName,
      captionLanguage: form.captionLanguage,
      alsoReads: undefined,
    };
    const { token, write } = seatTokens.draw(person.id, earlier?.sessionHash ?? null);
    const other = await otherSeatOf(person, form);
    const participant = await roster.enter(meeting, person, async (db) => {
      await write(db);
      if (other) await roster.store.linkSeats(db, person.id, other.id);
    });
    await presence.expect(participant);
    const presents = isHost && !meeting.presenterParticipantId;
    return {
      token,
      participant,
      meeting: presents ? await meetings.setPresenter(meeting, participant.id) : meeting,
    };
  }

  route('joinMeeting', async ({ body, request }) => {
    const { id } = await lookUpCode(body.code, request, body.seatToken);
    const accountToken = bearerToken(request);
    return inTurn(id, async () => {
      const session = accountToken ? await accounts.findSession(accountToken) : undefined;
      return join(await meetings.get(id), session, body);
    });
  });

  route('checkSeats', async ({ body }) => {
    const seats: Participant[] = [];
    for (const guest of await guestsOf(body.seatTokens)) {
      if ((await meetings.store.find(guest.meetingId))?.endedAt === null) seats.push(guest);
    }
    if (seats.length === 0) return { standing: 'gone' };
    return { standing: seats.some(isRemoved) ? 'removed' : 'allowed' };
  });
}
