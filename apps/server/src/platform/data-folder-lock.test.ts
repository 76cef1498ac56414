import { fork } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { IN_A_FOLDER } from '../testing/stores.ts';
import { temporaryFolder, testServers } from '../testing/test-server.ts';
import { lockDataFolder } from './data-folder-lock.ts';
import { openDatabase } from './database/database.ts';

const start = testServers();

test('a second server on a data folder is refused, while the first and the operator’s commands carry on', async () => {
  const mvm = await start(IN_A_FOLDER);
  const guest = await mvm.enter(await mvm.meeting());
  await expect(start({ dataDir: mvm.dataDir })).rejects.toThrow(
    `Another server is using the data folder ${mvm.dataDir}`,
  );

  const operators = await openDatabase(mvm, { mustExist: true });
  onTestFinished(() => operators.destroy());
  await operators.insertInto('switches').values({ name: 'signUpClosed' }).execute();
  expect(await guest.send('hand.set', { raised: true })).toEqual({ ok: true });
});

test('servers may share a folder if their databases differ by more than a password', () => {
  const dataDir = temporaryFolder();
  for (const databaseUrl of [undefined, 'postgres://mvm:old@db/one', 'postgres://mvm:old@db/two'])
    onTestFinished(lockDataFolder({ dataDir, databaseUrl }));
  expect(() => lockDataFolder({ dataDir, databaseUrl: 'postgres://mvm:new@db/one' })).toThrow('Another server');
});

test('a server that is killed leaves no lock', { timeout: 120_000 }, async () => {
  const { livekit, webDir } = await start();
  const dataDir = temporaryFolder();
  const options = { access: livekit.access, dataDir, webDir, logLevel: 'silent', reservesDisk: false };
  const child = fork(new URL('../testing/lone-server.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, SERVER_OPTIONS: JSON.stringify(options) },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  await once(child, 'message');
  await expect(start({ dataDir })).rejects.toThrow('Another server');

  child.kill('SIGKILL');
  expect((await (await start({ dataDir })).meeting()).state).toBe('live');
});
