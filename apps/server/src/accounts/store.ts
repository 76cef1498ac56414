import type { User } from '@mvm/protocol';
import type { Database, Tables } from '../platform/database/tables.ts';

/** A user, with the hash of their password as it was when this was read. */
export type Account = Tables['users'];

const LONG_AGO = new Date(0).toISOString();

/** Ends a user's sessions but `keep`, and expires the seats that they took. */
async function endSessions(db: Database, userId: string, keep = ''): Promise<void> {
  const others = db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keep);
  await db.updateTable('seatTokens').set({ expiresAt: LONG_AGO }).where('sessionHash', 'in', others).execute();
  await db.deleteFrom('sessions').where('tokenHash', 'in', others).execute();
}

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

  /** Ends every session but `keep`. False, with nothing changed, if the password has changed since it was read. */
  replacePassword(account: Account, passwordHash: string, keep?: string): Promise<boolean> {
    return this.db.transaction().execute(async (db) => {
      const { numUpdatedRows } = await db
        .updateTable('users')
        .set({ passwordHash })
        .where('id', '=', account.id)
        .where('passwordHash', '=', account.passwordHash)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) return false;
      await endSessions(db, account.id, keep);
      return true;
    });
  }

  /** Disabling ends every session. Null enables the account again. */
  setDisabled({ id }: Account, disabledAt: string | null): Promise<void> {
    return this.db.transaction().execute(async (db) => {
      await db.updateTable('users').set({ disabledAt }).where('id', '=', id).execute();
      if (disabledAt) await endSessions(db, id);
    });
  }

  async isSignUpClosed(): Promise<boolean> {
    return !!(await this.db.selectFrom('switches').selectAll().where('name', '=', 'signUpClosed').executeTakeFirst());
  }

  async setSignUpClosed(closed: boolean): Promise<void> {
    const name = 'signUpClosed';
    const write = closed
      ? this.db
          .insertInto('switches')
          .values({ name })
          .onConflict((conflict) => conflict.doNothing())
      : this.db.deleteFrom('switches').where('name', '=', name);
    await write.execute();
  }

  /** False if the password has changed or the account been disabled since it was read. A sign-in outruns neither. */
  addSession({ id, passwordHash }: Account, tokenHash: string, expiresAt: string): Promise<boolean> {
    return this.db.transaction().execute(async (db) => {
      // A write, so that the row is locked: either change then waits, and sees the session that it must end.
      const { numUpdatedRows } = await db
        .updateTable('users')
        .set({ passwordHash })
        .where('id', '=', id)
        .where('passwordHash', '=', passwordHash)
        .where('disabledAt', 'is', null)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) return false;
      await db.insertInto('sessions').values({ userId: id, tokenHash, expiresAt }).execute();
      return true;
    });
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
      .where((eb) =>
        eb.not(eb.exists(eb.selectFrom('seatTokens').selectAll().whereRef('sessionHash', '=', 'sessions.tokenHash'))),
      )
      .execute();
  }

  /** The hashes of sessions that are gone, but whose seats have not been revoked. */
  async endedSeatedSessions(): Promise<string[]> {
    const rows = await this.db
      .selectFrom('seatTokens')
      .leftJoin('sessions', 'sessions.tokenHash', 'sessionHash')
      .select('sessionHash')
      .distinct()
      .where('sessionHash', 'is not', null)
      .where('sessions.tokenHash', 'is', null)
      .$narrowType<{ sessionHash: string }>()
      .execute();
    return rows.map(({ sessionHash }) => sessionHash);
  }
}
