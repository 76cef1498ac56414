import { usernameKey, type RouteBody } from '@mvm/protocol';
import type { FastifyRequest } from 'fastify';
import type { Meetings } from '../meetings/meetings.ts';
import type { Api } from '../platform/api.ts';
import type { Session } from '../platform/callers.ts';
import type { Platform } from '../platform/platform.ts';
import type { Accounts } from './accounts.ts';

/** Enough for a classroom behind one address. */
export const SIGN_UPS_PER_MINUTE = 120;
const FAILED_SIGN_INS_PER_MINUTE = 120;
/** Counted for each address, so that a stranger elsewhere can't lock a host out. */
export const WRONG_PASSWORDS_PER_MINUTE = 10;

/** Whose password a request tries: the caller's, or at sign-in the named account's. */
const accountTried = (request: FastifyRequest): string =>
  request.getDecorator<Session | undefined>('caller')?.user.providerSubject ??
  usernameKey((request.body as RouteBody<'signIn'>).username);

export function accountRoutes(
  _: Platform,
  { route, rateLimit }: Api,
  { accounts, meetings }: { accounts: Accounts; meetings: Meetings },
): void {
  const signUps = rateLimit(SIGN_UPS_PER_MINUTE);
  const guessLimits = [rateLimit(WRONG_PASSWORDS_PER_MINUTE, accountTried), rateLimit(FAILED_SIGN_INS_PER_MINUTE)];

  /** Counted first and refunded on success, or guesses sent all at once would pass before the first had failed. */
  async function tryPassword<Result>(request: FastifyRequest, attempt: () => Promise<Result>): Promise<Result> {
    for (const limit of guessLimits) await limit.spend(request);
    const result = await attempt();
    for (const limit of guessLimits) await limit.refund(request);
    return result;
  }

  route('signUp', async ({ body, request }) => {
    await signUps.spend(request);
    return accounts.signUp(body);
  });

  route('signIn', ({ body, request }) => tryPassword(request, () => accounts.signIn(body)));
  route('signOut', ({ caller }) => accounts.signOut(caller));
  route('me', ({ caller }) => caller.user);

  route('changePassword', async ({ caller, body, request }) => {
    const account = await tryPassword(request, () => accounts.confirm(caller.user, body.password));
    await accounts.changePassword(account, body.newPassword, caller);
  });

  route('deleteAccount', async ({ caller, body, request }) => {
    const account = await tryPassword(request, () => accounts.confirm(caller.user, body.password));
    // The account goes last, so that its owner can ask again if this is cut short.
    await meetings.deleteHostedBy(account.id);
    await accounts.delete(account);
  });
}
