import { readFileSync } from 'node:fs';
import { Problem } from '@mvm/captions';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { AccountStore } from '../../accounts/store.ts';
import { refused } from '../../testing/client.ts';
import { freePort } from '../../testing/engines/engine.ts';
import { queryOnce, startPostgres } from '../../testing/engines/postgres.ts';
import { ManualClock } from '../../testing/manual-clock.ts';
import { databaseOf, emptyStores } from '../../testing/stores.ts';
import { testServers } from '../../testing/test-server.ts';
import { openDatabase } from './database.ts';
import * as firstSchema from './migrations/001-first-schema.ts';
import { createPool } from './postgres-pool.ts';

const start = testServers();
const changed = (url, parts) => Object.assign(new URL(url), parts).href;
const tablesIn = (url) => queryOnce(url, "select tablename from pg_tables where schemaname = 'public'");
const waitingFor = (url, event) => () =>
  queryOnce(url, `select 1 from pg_stat_activity where datname = current_database() and wait_event = '${event}'`);

test.each([
  ['a wrong password', async () => ({ password: 'planted' }), 'authentication failed'],
  ['a missing database', async () => ({ pathname: '/missing' }), 'does not exist'],
  ['a PostgreSQL that is down', async () => ({ port: await freePort() }), 'ECONNREFUSED'],
])('the operator is told of %s, without the password', async (_, change, cause) => {
  const databaseUrl = changed((await emptyStores()).databaseUrl, await change());
  const error = await openDatabase({ databaseUrl }).catch((error) => error);
  expect(error).toBeInstanceOf(Problem);
  expect(error.message).toMatch(new RegExp(`^Can't use the database .*${cause}.*MVM_DATABASE_URL.$`));
  expect(error.message).not.toContain(new URL(databaseUrl).password);
});

test('a database that can’t hold every language is refused', async () => {
  const { databaseUrl } = await emptyStores();
  await queryOnce(databaseUrl, 'create database latin encoding latin1 template template0');
  await expect(openDatabase({ databaseUrl: changed(databaseUrl, { pathname: '/latin' }) })).rejects.toThrow('UTF8');
});

test('an operator’s command leaves an unused database untouched, and a server one from a newer release', async () => {
  const stores = await emptyStores();
  await expect(openDatabase(stores, { mustExist: true })).rejects.toThrow('No server has used');
  await queryOnce(stores.databaseUrl, "create table kysely_migration as select '999-later' as name");
  await expect(openDatabase(stores)).rejects.toThrow('newer release');
  expect(await tablesIn(stores.databaseUrl)).toEqual([{ tablename: 'kysely_migration' }]);
});

test('servers that start together make the schema once', async () => {
  const stores = await emptyStores();
  const [db] = await Promise.all(Array.from({ length: 6 }, () => databaseOf(stores)));
  expect(await db.selectFrom('installation').selectAll().execute()).toHaveLength(1);
});

test('a database in the first schema opens with its records, and its meeting goes on', async () => {
  const stores = await emptyStores();
  const db = new Kysely({ dialect: new PostgresDialect({ pool: createPool(stores.databaseUrl) }) });
  const provider = { getMigrations: async () => ({ '001-first-schema': firstSchema }) };
  await new Migrator({ db, provider }).migrateToLatest();
  await db.destroy();
  const dump = readFileSync(new URL('../../testing/first-schema.sql', import.meta.url), 'utf8');
  const rows = dump.match(/^INSERT INTO "(?!kysely|installation).*/gm);
  // The dump has its tables by name, not owners first.
  await queryOnce(stores.databaseUrl, `set session_replication_role = replica; ${rows.join('')}`);

  const mvm = await start({ ...stores, clock: new ManualClock(Date.parse('2027-01-04T09:00:00Z')) });
  const { snapshot, send } = await mvm.connect({ token: 'YiWMNna6VyObf8T76Ut5NelxQEo4l4-YbFiMK1djhx4' });
  expect(snapshot).toMatchObject({ meeting: { code: 'JR92MRY1Y' }, self: { displayName: 'first-name-' } });
  expect(await send('hand.set', { raised: true })).toEqual({ ok: true });
});

test('a crash of PostgreSQL fails what is in hand, loses nothing, and needs no restart of the server', async () => {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.stop());
  const mvm = await start({ databaseUrl: postgres.url });
  const guest = await mvm.enter(await mvm.meeting());
  const say = (text) => guest.send('chat.send', { id: text, text });
  await say('before');
  const db = await databaseOf(mvm);
  const inHand = db
    .transaction()
    .execute((db) => sql`select pg_sleep(25)`.execute(db))
    .catch((error) => error);
  await expect.poll(waitingFor(postgres.url, 'PgSleep')).toHaveLength(1);

  await postgres.restart(async () => {
    expect(await inHand).toBeInstanceOf(Error);
    expect(await say('during')).toMatchObject({ ok: false, code: 'internal' });
    expect((await fetch(`${mvm.url}/readyz`)).status).toBe(503);
  });
  expect(await say('after')).toEqual({ ok: true });
  expect((await mvm.ok('chatHistory', guest)).messages.map(({ text }) => text)).toEqual(['before', 'after']);
  expect(await db.selectFrom('users').select('id').execute()).toHaveLength(1);
});

test('the log has the code of PostgreSQL’s error, and not the values that it quotes', async () => {
  const mvm = await start();
  const { token } = await mvm.signUp();
  const body = { title: 'planted', languages: ['en'], autoAdmit: true };
  // The first quotes the row in its detail, and the second the value in its message.
  for (const rule of ['b check (false)', 'a check (title::integer > 0)']) {
    await queryOnce(mvm.databaseUrl, `alter table meetings add constraint ${rule}`);
    expect(await mvm.call('createMeeting', { token, body })).toEqual(refused('internal'));
  }
  expect(mvm.logs.map((line) => JSON.parse(line).err.code)).toEqual(['23514', '22P02']);
  expect(mvm.logs.join('')).not.toContain('planted');
});

test('a sign-in doesn’t outrun a change of password that is not committed yet', async () => {
  const mvm = await start();
  await mvm.signUp('aiko');
  const db = await databaseOf(mvm);
  const store = new AccountStore(db);
  const account = await store.findAccount('aiko');
  let isSignedIn;
  await db.transaction().execute(async (change) => {
    await change.updateTable('users').set({ passwordHash: 'new' }).execute();
    isSignedIn = store.addSession(account, 'hash', '2099-01-01');
    await expect.poll(waitingFor(mvm.databaseUrl, 'transactionid')).toHaveLength(1);
  });
  expect(await isSignedIn).toBe(false);
});
