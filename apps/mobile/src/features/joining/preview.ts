import type { MeetingPreview } from '@mvm/protocol';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { seatTokenOf } from '@/features/call/services/seat-tokens';
import { failureCode, request } from '@/services/api';
import { accountTokenFor } from '@/state/session';
import type { Destination } from './destination';

/** Long enough to type a name, so that Continue needn't ask the server again. */
const PREVIEW_FRESH_MS = 20_000;

/** The tokens from this server that may show that the meeting is one's own. */
async function tokensFor(server: string, code: string): Promise<string[]> {
  const seats = await Promise.all([seatTokenOf(server, code).read(), seatTokenOf(server, code, 'projector').read()]);
  return [...seats, accountTokenFor(server)].filter((token) => token !== undefined);
}

/** Tokens count only while the address is locked out for wrong codes, so the usual request waits for no secure store. */
export async function previewMeeting(server: string | undefined, code: string): Promise<MeetingPreview> {
  let tokens: string[] | undefined;
  for (let token: string | undefined; ;) {
    try {
      return await request('previewMeeting', { server, token, body: { code } });
    } catch (error) {
      if (!server || failureCode(error) !== 'rate_limited') throw error;
      tokens ??= await tokensFor(server, code);
      token = tokens.shift();
      if (!token) throw error;
    }
  }
}

export const previewQuery = (to: Destination) =>
  queryOptions({
    queryKey: ['preview', to],
    queryFn: to.kind === 'meeting' ? () => previewMeeting(to.server, to.code) : skipToken,
    staleTime: PREVIEW_FRESH_MS,
    gcTime: PREVIEW_FRESH_MS,
    // A wrong code counts against the server's guessing limit again in each minute that it is sent.
    refetchOnWindowFocus: false,
    retryOnMount: false,
  });
