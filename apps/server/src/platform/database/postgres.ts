import { messageOf, Problem } from '@mvm/captions';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { hasSchema, migrate, refuseNewerSchema } from './migrate.ts';
import { createPool } from './postgres-pool.ts';
import type { Database, Tables } from './tables.ts';

/** Without the password, which may also be among the parameters. */
function placeOf(url: string): string {
  const { host, pathname } = new URL(url);
  return host + pathname;
}

async function requireUnicode(db: Database, place: string): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  if (rows[0]?.server_encoding === 'UTF8') return;
  throw new Problem(`The database ${place} can't hold every language. Create it with the encoding UTF8.`);
}

function problemOf(error: unknown, place: string): Problem {
  if (error instanceof Problem) return error;
  // A name with several addresses fails with one error for each, and no message.
  const cause = messageOf(error instanceof AggregateError ? error.errors[0] : error);
  return new Problem(`Can't use the database ${place} (${cause}). Check PostgreSQL, and MVM_DATABASE_URL.`);
}

/** Connects, and brings the schema up to date. Kysely's lock lets one of several servers do that. */
export async function openPostgres(url: string, mustExist: boolean): Promise<Database> {
  const place = placeOf(url);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: createPool(url) }) });
  try {
    await requireUnicode(db, place);
    if (mustExist && !(await hasSchema(db)))
      throw new Problem(`No server has used the database ${place}. Set MVM_DATABASE_URL to the one that yours uses.`);
    await refuseNewerSchema(db, place);
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw problemOf(error, place);
  }
}
