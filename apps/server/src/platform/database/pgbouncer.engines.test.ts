import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { freePort, HOST, startEngine } from '../../testing/engines/engine.ts';
import { asAnotherUser, queryOnce } from '../../testing/engines/postgres.ts';
import { databaseOf, emptyStores } from '../../testing/stores.ts';
import { testServers } from '../../testing/test-server.ts';

const start = testServers();
const pgbouncer = which.sync('pgbouncer', { nothrow: true });

/** With its default settings, but for `setting`. */
async function behindPgBouncer(databaseUrl, setting) {
  const { port: databasePort, username, password } = new URL(databaseUrl);
  const bouncer = await startEngine(async (folder) => {
    const port = await freePort();
    const url = Object.assign(new URL(databaseUrl), { port }).href;
    const settings = [`listen_addr=${HOST}`, `listen_port=${port}`, 'unix_socket_dir=', 'auth_file=users', setting];
    const lines = ['[databases]', `* = host=${HOST} port=${databasePort}`, '[pgbouncer]', ...settings];
    await writeFile(join(folder, 'users'), `"${username}" "${password}"\n`);
    await writeFile(join(folder, 'pgbouncer.ini'), lines.join('\n'));
    const command = [...(await asAnotherUser(folder)), pgbouncer, 'pgbouncer.ini'];
    return { url, command, signal: 'KILL', probe: () => queryOnce(url, 'select 1') };
  });
  onTestFinished(() => bouncer.stop());
  return bouncer.url;
}

async function expectLimits(db) {
  const limits = sql`select current_setting('statement_timeout') as statement,
    current_setting('idle_in_transaction_session_timeout') as idle`;
  const expected = [{ statement: '30s', idle: '30s' }];
  await expect(sql`select 1 / 0`.execute(db)).rejects.toThrow('division by zero');
  await expect(db.transaction().execute((db) => sql`select 1 / 0`.execute(db))).rejects.toThrow('division by zero');
  expect((await limits.execute(db)).rows).toEqual(expected);
  expect((await db.transaction().execute((db) => limits.execute(db))).rows).toEqual(expected);
}

test('a direct connection has the limits', async () => expectLimits(await databaseOf(await emptyStores())));

test('a limit in the URL wins', async () => {
  const url = new URL((await emptyStores()).databaseUrl);
  url.searchParams.set('statement_timeout', '7000');
  const { rows } = await sql`show statement_timeout`.execute(await databaseOf({ databaseUrl: url.href }));
  expect(rows).toEqual([{ statement_timeout: '7s' }]);
});

test.runIf(pgbouncer).each(['', 'pool_mode=transaction'])(
  'behind PgBouncer (%s) a meeting is held, within limits that reach no other client',
  async (setting) => {
    const databaseUrl = await behindPgBouncer((await emptyStores()).databaseUrl, setting);
    const mvm = await start({ databaseUrl });
    const meeting = await mvm.meeting();
    const guests = await Promise.all(Array.from({ length: 5 }, () => mvm.enter(meeting)));
    for (const guest of guests) expect(await guest.send('chat.send', { id: 'a', text: 'Hello' })).toEqual({ ok: true });
    expect((await meeting.asHost('chatHistory')).messages).toHaveLength(5);
    await meeting.asHost('endMeeting');
    await meeting.asHost('deleteMeeting');

    await expectLimits(await databaseOf({ databaseUrl }));
    expect(await queryOnce(databaseUrl, 'show statement_timeout')).toEqual([{ statement_timeout: '0' }]);
  },
);
