import type { User } from '@mvm/protocol';
import type { Database, Tables } from '../platform/database/tables.ts';

export class AccountStore {
  constructor(private readonly db: Database) {}

  /** False if the username is taken. */
  async addUser(user: User, passwordHash: string): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await this.db
      .insertInto('users')
      .values({ ...user, passwordHash })
      .onConflict((conflict) => conflict.column('providerSubject').doNothing())
      .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows === 1n;
  }

  findAccount(providerSubject: string): Promise<Tables['users'] | undefined> {
    return this.db.selectFrom('users').selectAll().where('providerSubject', '=', providerSubject).executeTakeFirst();
  }

  async addSession(session: Tables['sessions']): Promise<void> {
    await this.db.insertInto('sessions').values(session).execute();
  }

  findSessionUser(tokenHash: string, now: string): Promise<User | undefined> {
    return this.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['id', 'providerSubject', 'displayName', 'createdAt'])
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '>', now)
      .executeTakeFirst();
  }

  async deleteSession(tokenHash: string): Promise<void> {
    await this.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  }

  async deleteExpiredSessions(now: string): Promise<void> {
    await this.db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  }
}
