import { randomUUID } from 'node:crypto';
import { Refusal, usernameKey, type RouteBody, type RouteReply, type User } from '@mvm/protocol';
import { verify } from '@node-rs/argon2';
import type { Session } from '../platform/callers.ts';
import { OPERATOR_CHECK_MS } from '../platform/chores.ts';
import { DAY_MS, HOUR_MS, timestamp } from '../platform/clock.ts';
import { scrubDeleted } from '../platform/database/database.ts';
import type { Platform } from '../platform/platform.ts';
import { hashToken, newToken } from '../platform/tokens.ts';
import { hashPassword } from './passwords.ts';
import { AccountStore, type Account } from './store.ts';

export const SESSION_MS = 30 * DAY_MS;

type Credentials = RouteBody<'signIn'>;
type SignedIn = RouteReply<'signIn'>;

export class Accounts {
  private readonly store: AccountStore;

  constructor(private readonly platform: Platform) {
    this.store = new AccountStore(platform.db);
    platform.chores.everyOnOneServer(HOUR_MS, 'forget sessions', () =>
      this.store.deleteExpiredSessions(timestamp(platform.clock)),
    );
    platform.chores.everyOnOneServer(OPERATOR_CHECK_MS, 'notice ended sessions', () => this.announceEndedSessions());
  }

  async signUp({ username, password }: Credentials): Promise<SignedIn> {
    if (await this.store.isSignUpClosed()) throw new Refusal('signup_closed');
    await this.platform.storage.requireRoomForRecord();
    const account: Account = {
      id: randomUUID(),
      providerSubject: usernameKey(username),
      displayName: username,
      passwordHash: await hashPassword(password),
      createdAt: timestamp(this.platform.clock),
      disabledAt: null,
    };
    if (!(await this.store.addUser(account))) throw new Refusal('username_taken');
    return this.openSession(account);
  }

  /** An unknown name is refused sooner than a wrong password. That tells nothing that sign-up doesn't. */
  async signIn({ username, password }: Credentials): Promise<SignedIn> {
    const account = await this.store.findAccount(usernameKey(username));
    if (!account || !(await verify(account.passwordHash, password))) throw new Refusal('wrong_credentials');
    if (account.disabledAt) throw new Refusal('account_disabled');
    return this.openSession(account);
  }

  async signOut(session: Session): Promise<void> {
    await this.store.deleteSession(session.tokenHash);
    await this.platform.bus.publish('session.ended', session.tokenHash);
  }

  /** Refuses unless this is the user's current password. */
  async confirm(user: User, password: string): Promise<Account> {
    const account = await this.store.findAccount(user.providerSubject);
    if (account?.id !== user.id) throw new Refusal('unauthorized');
    if (!(await verify(account.passwordHash, password))) throw new Refusal('wrong_password');
    return account;
  }

  /** Only the session that asks stays signed in. */
  async changePassword(account: Account, newPassword: string, session: Session): Promise<void> {
    const replaced = await this.store.replacePassword(account, await hashPassword(newPassword), session.tokenHash);
    if (!replaced) throw new Refusal('wrong_password');
    await this.announceEndedSessions();
  }

  /** Its sessions and language requests go with it. */
  async delete({ id }: Account): Promise<void> {
    await this.store.deleteUser(id);
    await scrubDeleted(this.platform.db);
  }

  findSession(token: string): Promise<Session | undefined> {
    return this.findSessionByHash(hashToken(token));
  }

  async findSessionByHash(tokenHash: string): Promise<Session | undefined> {
    const user = await this.store.findSessionUser(tokenHash, timestamp(this.platform.clock));
    return user && { user, tokenHash };
  }

  async identify(token: string): Promise<Session> {
    const session = await this.findSession(token);
    if (!session) throw new Refusal('unauthorized');
    return session;
  }

  private async openSession(account: Account): Promise<SignedIn> {
    const token = newToken();
    const expiresAt = timestamp(this.platform.clock, SESSION_MS);
    if (!(await this.store.addSession(account, hashToken(token), expiresAt))) throw new Refusal('wrong_credentials');
    const { passwordHash, disabledAt, ...user } = account;
    return { token, user };
  }

  private async announceEndedSessions(): Promise<void> {
    for (const hash of await this.store.endedSeatedSessions()) await this.platform.bus.publish('session.ended', hash);
  }
}
