import { findCode, Refusal, type Meeting } from '@mvm/protocol';
import type { FastifyRequest } from 'fastify';
import type { Accounts } from '../accounts/accounts.ts';
import type { SeatTokens } from '../participants/seat-tokens.ts';
import type { Api } from '../platform/api.ts';
import { bearerToken } from '../platform/http/route.ts';
import type { MeetingStore } from './store.ts';

/** Room for a crowd's typing slips. There are 32⁹ codes, so at this rate one among 10,000 takes 55 years to hit. */
export const WRONG_CODES_PER_MINUTE = 120;

/** Finds the meeting for whatever someone typed or pasted. A seat's token may also be the request's bearer token. */
export type LookUpCode = (pasted: string, request: FastifyRequest, seatToken?: string) => Promise<Meeting>;

interface Parts {
  meetings: MeetingStore;
  accounts: Accounts;
  seatTokens: SeatTokens;
}

/**
 * Each wrong code counts once, since trying it again tells nothing new. Past the limit right ones are refused too, or the
 * answers would still tell them apart, except to the meeting's host and those with a seat in it, who know its code.
 */
export function codeLookup({ rateLimit }: Api, { meetings, accounts, seatTokens }: Parts): LookUpCode {
  const wrongGuesses = rateLimit(WRONG_CODES_PER_MINUTE);
  const codeTried = new WeakMap<FastifyRequest, string>();
  const triesOfCode = rateLimit(1, (request) => codeTried.get(request) ?? '');

  async function countOnce(code: string, request: FastifyRequest): Promise<void> {
    codeTried.set(request, code);
    if (await triesOfCode.allows(request)) await wrongGuesses.spend(request);
  }

  return async (pasted, request, seatToken = bearerToken(request)) => {
    const search = findCode(pasted);
    if (search.found === 'several') throw new Refusal('several_codes');
    const code = search.found === 'one' ? search.code : '';
    // Whether or not the meeting exists, or the time taken would tell.
    const accountToken = bearerToken(request);
    const session = accountToken ? await accounts.findSession(accountToken) : undefined;
    const seat = seatToken ? await seatTokens.find(seatToken) : undefined;

    const meeting = await meetings.findByCode(code);
    if (meeting && (meeting.hostUserId === session?.user.id || meeting.id === seat?.participant.meetingId))
      return meeting;
    // Only after the search, or guesses sent all at once would pass before the first had counted.
    await wrongGuesses.check(request);
    if (meeting) return meeting;
    await countOnce(code, request);
    throw new Refusal('meeting_not_found');
  };
}
