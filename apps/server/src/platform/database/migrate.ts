import { Problem } from '@mvm/captions';
import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import * as firstSchema from './migrations/001-first-schema.ts';
import * as handsAndListeners from './migrations/002-hands-and-listeners.ts';
import * as lastingLinks from './migrations/003-lasting-links.ts';
import type { Database } from './tables.ts';

/** Run in the order of their names. One that has been released is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-first-schema': firstSchema,
  '002-hands-and-listeners': handsAndListeners,
  '003-lasting-links': lastingLinks,
};

export async function hasSchema(db: Database): Promise<boolean> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  return tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE);
}

export async function refuseNewerSchema(db: Database, location: string): Promise<void> {
  if (!(await hasSchema(db))) return;
  const applied = await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  if (applied.rows.every(({ name }) => name in MIGRATIONS)) return;
  throw new Problem(`The database ${location} is from a newer release. Upgrade mvm, or use another database.`);
}

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
