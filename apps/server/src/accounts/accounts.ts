import { randomUUID } from 'node:crypto';
import { Refusal, usernameKey, type RouteBody, type RouteReply, type User } from '@mvm/protocol';
import { hash, verify } from '@node-rs/argon2';
import type { Session } from '../platform/callers.ts';
import { DAY_MS, HOUR_MS, timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import { hashToken, newToken } from '../platform/tokens.ts';
import { AccountStore } from './store.ts';

export const SESSION_MS = 30 * DAY_MS;

/** OWASP's figures for argon2id, the library's default algorithm. The memory is in KiB. */
const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

type Credentials = RouteBody<'signIn'>;
type SignedIn = RouteReply<'signIn'>;

export class Accounts {
  private readonly store: AccountStore;

  constructor(private readonly platform: Platform) {
    this.store = new AccountStore(platform.db);
    platform.chores.every(HOUR_MS, 'forget sessions', () =>
      this.store.deleteExpiredSessions(timestamp(platform.clock)),
    );
  }

  async signUp({ username, password }: Credentials): Promise<SignedIn> {
    const user: User = {
      id: randomUUID(),
      providerSubject: usernameKey(username),
      displayName: username,
      createdAt: timestamp(this.platform.clock),
    };
    if (!(await this.store.addUser(user, await hash(password, ARGON2)))) throw new Refusal('username_taken');
    return this.openSession(user);
  }

  /** An unknown name is refused sooner than a wrong password. That tells nothing that sign-up doesn't. */
  async signIn({ username, password }: Credentials): Promise<SignedIn> {
    const account = await this.store.findAccount(usernameKey(username));
    if (!account || !(await verify(account.passwordHash, password))) throw new Refusal('wrong_credentials');
    const { passwordHash, ...user } = account;
    return this.openSession(user);
  }

  async signOut(session: Session): Promise<void> {
    await this.store.deleteSession(session.tokenHash);
    await this.platform.bus.publish('session.ended', session.tokenHash);
  }

  async findSession(token: string): Promise<Session | undefined> {
    const tokenHash = hashToken(token);
    const user = await this.store.findSessionUser(tokenHash, timestamp(this.platform.clock));
    return user && { user, tokenHash };
  }

  async identify(token: string): Promise<Session> {
    const session = await this.findSession(token);
    if (!session) throw new Refusal('unauthorized');
    return session;
  }

  private async openSession(user: User): Promise<SignedIn> {
    const token = newToken();
    const expiresAt = timestamp(this.platform.clock, SESSION_MS);
    await this.store.addSession({ tokenHash: hashToken(token), userId: user.id, expiresAt });
    return { token, user };
  }
}
