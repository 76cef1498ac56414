import { sql } from 'kysely';
import type { Chores } from '../chores.ts';
import { MINUTE_MS } from '../clock.ts';
import { isPostgres } from './dialect.ts';
import type { Database } from './tables.ts';

/** Of a larger table, pages are drawn at random. */
const SAMPLE_BYTES = 16 * 1024 ** 2;
/** A row's entries in two indexes. */
const INDEX_BYTES = 200;

async function pagesInUse(db: Database): Promise<number> {
  const { rows } = await sql<{ bytes: number }>`
    select (page_count - freelist_count) * page_size as bytes
    from pragma_page_count, pragma_freelist_count, pragma_page_size`.execute(db);
  return rows[0]?.bytes ?? 0;
}

/** PostgreSQL's files don't shrink when rows go, so by their size a database that was full once would stay so. */
async function weighRows(db: Database): Promise<number> {
  const tables = await sql<{ name: string; fileBytes: number }>`
    select relname as name, pg_table_size(oid) as "fileBytes" from pg_class
    where relkind = 'r' and has_table_privilege(oid, 'select')
      and relnamespace = (select relnamespace from pg_class where oid = 'installation'::regclass)`.execute(db);
  let total = 0;
  for (const { name, fileBytes } of tables.rows) {
    const share = Math.min(1, SAMPLE_BYTES / fileBytes);
    const { rows } = await sql<{ bytes: number | null }>`
      select sum(pg_column_size(sample.*) + ${INDEX_BYTES}) as bytes
      from ${sql.id(name)} as sample tablesample system (${100 * share})`.execute(db);
    total += (rows[0]?.bytes ?? 0) / share;
  }
  return Math.round(total);
}

/** Gives a quick way to ask how many bytes the records take. On PostgreSQL the answer is up to a minute old. */
export function watchSize(db: Database, chores: Chores): () => Promise<number> {
  if (!isPostgres(db)) return () => pagesInUse(db);
  chores.everyOnOneServer(MINUTE_MS, 'weigh the database', async () =>
    db
      .updateTable('installation')
      .set({ recordBytes: await weighRows(db) })
      .execute(),
  );
  return async () => (await db.selectFrom('installation').select('recordBytes').executeTakeFirstOrThrow()).recordBytes;
}
