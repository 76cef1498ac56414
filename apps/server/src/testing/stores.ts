import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { inject, onTestFinished } from 'vitest';
import { openDatabase } from '../platform/database/database.ts';
import { openFileStore } from '../platform/file-store/open.ts';
import { newDatabase, queryOnce } from './engines/postgres.ts';
import { startValkey } from './engines/valkey.ts';

const engines = inject('engines');

/** For a test of the data folder itself. */
export const IN_A_FOLDER = { databaseUrl: undefined, s3Url: undefined, redisUrl: undefined };

/** The server's options for empty stores. Outside Vitest's project "engines" there are none. */
export async function emptyStores() {
  if (!engines) return {};
  const databaseUrl = await newDatabase(engines.postgres);
  const name = new URL(databaseUrl).pathname.slice(1);
  onTestFinished(() => queryOnce(engines.postgres, `drop database "${name}" with (force)`));
  return { databaseUrl, s3Url: `${engines.s3}?prefix=${randomUUID()}/` };
}

/** The server's option for a Valkey of this test's own, in the project "engines". */
export async function emptyValkey() {
  if (!engines) return {};
  const valkey = await startValkey();
  onTestFinished(() => valkey.stop());
  return { redisUrl: valkey.url };
}

/** Every row and object in a server's PostgreSQL and bucket, as text. */
export async function dumpOf(options) {
  const ask = (query) => queryOnce(options.databaseUrl, query);
  const parts = [];
  for (const { tablename } of await ask('select tablename from pg_tables where schemaname = current_schema'))
    parts.push(`select each::text as row from "${tablename}" as each`);
  const rows = await ask(parts.join(' union all '));
  const store = await openFileStore(options);
  const objects = await Promise.all((await storedKeys(options)).map(async (key) => text(await store.get(key))));
  return [...rows.map(({ row }) => row), ...objects].join('\n');
}

/** A server's database, open until the test ends. */
export async function databaseOf(options) {
  const db = await openDatabase(options);
  onTestFinished(() => db.destroy());
  return db;
}

export async function storedKeys(options) {
  const keys = [];
  for await (const page of (await openFileStore(options)).keys()) keys.push(...page);
  return keys;
}
