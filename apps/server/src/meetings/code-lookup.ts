import { findCode, Refusal, type Meeting } from '@mvm/protocol';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../platform/api.ts';
import type { MeetingStore } from './store.ts';

/** Room for a crowd's typing slips. There are 32⁹ codes, so at this rate one among 10,000 takes 55 years to hit. */
export const WRONG_CODES_PER_MINUTE = 120;

/** Finds the meeting for whatever someone typed or pasted. */
export type LookUpCode = (pasted: string, request: FastifyRequest) => Promise<Meeting>;

/** Only wrong guesses count. Past the limit right ones are refused too, or the answers would still tell them apart. */
export function codeLookup({ rateLimit }: Api, meetings: MeetingStore): LookUpCode {
  const wrongGuesses = rateLimit(WRONG_CODES_PER_MINUTE);

  return async (pasted, request) => {
    await wrongGuesses.check(request);
    const search = findCode(pasted);
    if (search.found === 'several') throw new Refusal('several_codes');
    const meeting = search.found === 'one' ? await meetings.findByCode(search.code) : undefined;
    if (meeting) return meeting;
    await wrongGuesses.spend(request);
    throw new Refusal('meeting_not_found');
  };
}
