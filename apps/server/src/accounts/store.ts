import type { User } from '@mvm/protocol';
import type { Database, Tables } from '../platform/database/tables.ts';

/** A user, with the hash of their password as it was when this was read. */
export type Account = Tables['users'];

const LONG_AGO = new Date(0).toISOString();

export class AccountStore {
  constructor(private readonly db: Database) {}

  /** False if the username is taken. */
  async addUser(account: Account): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await this.db
      .insertInto('users')
      .values(account)
      .onConflict((conflict) => conflict.column('providerSubject').doNothing())
      .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows === 1n;
  }

  findAccount(providerSubject: string): Promise<Account | undefined> {
    return this.db.selectFrom('users').selectAll().where('providerSubject', '=', providerSubject).executeTakeFirst();
  }

  async deleteUser(id: string): Promise<void> {
    await this.db.deleteFrom('users').where('id', '=', id).execute();
  }

  /**
   * Ends every session but `keep`, and expires the seats that they took. False, with nothing changed, if the password
   * has changed since the account was read.
   */
  replacePassword(account: Account, passwordHash: string, keep = ''): Promise<boolean> {
    return this.db.transaction().execute(async (db) => {
      const { numUpdatedRows } = await db
        .updateTable('users')
        .set({ passwordHash })
        .where('id', '=', account.id)
        .where('passwordHash', '=', account.passwordHash)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) return false;
      const others = db
        .selectFrom('sessions')
        .select('tokenHash')
        .where('userId', '=', account.id)
        .where('tokenHash', '!=', keep);
      await db.updateTable('seatTokens').set({ expiresAt: LONG_AGO }).where('sessionHash', 'in', others).execute();
      await db.deleteFrom('sessions').where('tokenHash', 'in', others).execute();
      return true;
    });
  }

  /** False if the password has changed since the account was read, so that a sign-in can't outrun a change. */
  async addSession(account: Account, tokenHash: string, expiresAt: string): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await this.db
      .insertInto('sessions')
      .columns(['userId', 'tokenHash', 'expiresAt'])
      .expression(
        this.db
          .selectFrom('users')
          .select((eb) => ['id', eb.val(tokenHash).as('tokenHash'), eb.val(expiresAt).as('expiresAt')])
          .where('id', '=', account.id)
          .where('passwordHash', '=', account.passwordHash),
      )
      .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows === 1n;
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

  /** One that took a seat stays as long as the seat's token, or its expiry would end its host's call. */
  async deleteExpiredSessions(now: string): Promise<void> {
    await this.db
      .deleteFrom('sessions')
      .where('expiresAt', '<=', now)
      .where('tokenHash', 'not in', this.seatedSessions())
      .execute();
  }

  /** The hashes of sessions that are gone, but whose seats have not been revoked. */
  async endedSeatedSessions(): Promise<string[]> {
    const rows = await this.seatedSessions()
      .distinct()
      .where('sessionHash', 'not in', this.db.selectFrom('sessions').select('tokenHash'))
      .execute();
    return rows.map(({ sessionHash }) => sessionHash);
  }

  private seatedSessions() {
    return this.db
      .selectFrom('seatTokens')
      .select('sessionHash')
      .where('sessionHash', 'is not', null)
      .$narrowType<{ sessionHash: string }>();
  }
}
