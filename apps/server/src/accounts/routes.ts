import { usernameKey, type RouteBody } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import type { Api } from '../platform/api.ts';
import type { Platform } from '../platform/platform.ts';
import type { Accounts } from './accounts.ts';

/** Enough for a classroom behind one address. */
export const SIGN_UPS_PER_MINUTE = 120;
const FAILED_SIGN_INS_PER_MINUTE = 120;
/** Counted for each address, so that a stranger elsewhere can't lock a host out. */
export const WRONG_PASSWORDS_PER_MINUTE = 10;

export function accountRoutes(
  _: Platform,
  { route, rateLimit }: Api,
  { accounts }: { accounts: Accounts; meetings: Meetings },
): void {
  const signUps = rateLimit(SIGN_UPS_PER_MINUTE);
  const signInLimits = [
    rateLimit(WRONG_PASSWORDS_PER_MINUTE, ({ body }) => usernameKey((body as RouteBody<'signIn'>).username)),
    rateLimit(FAILED_SIGN_INS_PER_MINUTE),
  ];

  route('signUp', async ({ body, request }) => {
    await signUps.spend(request);
    return accounts.signUp(body);
  });

  route('signIn', async ({ body, request }) => {
    // Counted first and refunded on success, or guesses sent all at once would pass before the first had failed.
    for (const limit of signInLimits) await limit.spend(request);
    const signedIn = await accounts.signIn(body);
    for (const limit of signInLimits) await limit.refund(request);
    return signedIn;
  });

  route('signOut', ({ caller }) => accounts.signOut(caller));
  route('me', ({ caller }) => caller.user);
}
