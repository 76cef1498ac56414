import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PASSWORD, refused } from '../../testing/client.ts';
import { runMvm } from '../../testing/command.ts';
import { KINDS, markedMeeting, marksIn } from '../../testing/marked-meeting.ts';
import { emptyStores } from '../../testing/stores.ts';
import { bytesIn, temporaryFolder, testServers } from '../../testing/test-server.ts';

const start = testServers();
const run = ({ dataDir, databaseUrl }, folder, ...args) =>
  runMvm(folder, args, { MVM_DATA_DIR: dataDir, MVM_DATABASE_URL: databaseUrl });
const backUp = (mvm, folder, target) => run(mvm, folder, 'backup', target);

test('a backup of a busy server restores accounts and meetings, and holds nothing that must go', async () => {
  const mvm = await start();
  const { meeting, guest } = await markedMeeting(mvm, 'live');
  const { displayName: username } = await meeting.asHost('me');
  const { id, code } = await meeting.asHost('createMeeting', { title: '来週', languages: ['ja'], autoAdmit: true });
  const folder = temporaryFolder();
  const dataDir = join(folder, 'backups', 'monday');

  let result;
  void backUp(mvm, folder, 'backups/monday').then((done) => (result = done));
  for (let count = 0; !result; count++) await meeting.asHost('editMeeting', { title: `Edit ${count}` });
  expect(result).toEqual({
    stdout: expect.stringMatching(/accounts: 1, meetings: 2.*after 24 hours/s),
    stderr: '',
    code: 0,
  });
  expect(marksIn(await mvm.readStored(), 'live')).toEqual(KINDS);
  expect(marksIn(bytesIn(folder), 'live')).toEqual(['term']);
  expect(readdirSync(join(folder, 'backups'), { recursive: true })).toEqual(['monday', 'monday/mvm.sqlite']);
  expect(statSync(dataDir).mode & 0o077).toBe(0);
  expect(await guest.send('chat.send', { id: 'b', text: 'Still here' })).toEqual({ ok: true });
  await mvm.server.close();

  const stores = { dataDir: join(folder, 'restored'), ...(await emptyStores()) };
  expect(await Promise.all([run(stores, folder, 'restore', dataDir), run(mvm, folder, 'restore', dataDir)])).toEqual([
    { stdout: expect.stringMatching('accounts: 1, meetings: 2'), stderr: '', code: 0 },
    { stdout: '', stderr: expect.stringMatching(/^The database has accounts already.*\n$/), code: 1 },
  ]);
  const restored = await start(stores);
  expect(await restored.call('me', { token: meeting.hostToken })).toEqual(refused('unauthorized'));
  const { token } = await restored.ok('signIn', { body: { username, password: PASSWORD } });
  expect(await restored.ok('listMeetings', { token })).toMatchObject([
    { id, code, title: '来週', state: 'scheduled' },
    { id: meeting.id, title: expect.stringMatching(/^Edit/), state: 'ended' },
  ]);
  expect((await restored.ok('getTerms', { token, id: meeting.id })).terms).toMatchObject([{ text: 'live-term-' }]);
  await restored.ok('startMeeting', { token, id });
  expect((await restored.enter({ id, code }, { captionLanguage: 'ja' })).snapshot.self.status).toBe('joined');
});

test('a series that was live at the backup goes on under its link', async () => {
  const mvm = await start();
  const repeats = { every: 'week', timeZone: 'Asia/Tokyo' };
  const first = await mvm.meeting({ startAt: new Date(mvm.clock.now()).toISOString(), repeats });
  await first.asHost('endMeeting');
  const { id, startAt } = await first.asHost('meetAgain');
  await mvm.ok('startMeeting', { token: first.hostToken, id });
  const folder = temporaryFolder();
  await backUp(mvm, folder, 'backup');

  const stores = { dataDir: join(folder, 'restored'), ...(await emptyStores()) };
  await run(stores, folder, 'restore', 'backup');
  const restored = await start(stores);
  const preview = await restored.ok('previewMeeting', { body: { code: first.code } });
  expect(preview).toMatchObject({ state: 'scheduled', startAt, repeats });
});

test('a backup overwrites nothing, and says in one line why it can’t be written', async () => {
  const mvm = await start();
  const folder = temporaryFolder();
  writeFileSync(join(folder, 'taken'), 'mine');
  expect(await Promise.all([backUp(mvm, folder, 'taken'), backUp(mvm, folder, 'taken/below')])).toEqual([
    { stdout: '', stderr: expect.stringMatching(/^.*exists already.*\n$/), code: 1 },
    { stdout: '', stderr: expect.stringMatching(/^Can't write the backup.*\n$/), code: 1 },
  ]);
  expect(bytesIn(folder)).toBe('mine');
});
