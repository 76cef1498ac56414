import { readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { expect, test } from 'vitest';
import { OPERATOR_CHECK_MS } from '../../platform/chores.ts';
import { PASSWORD, refused } from '../../testing/client.ts';
import { runMvm } from '../../testing/command.ts';
import { temporaryFolder, testServers } from '../../testing/test-server.ts';

const start = testServers();
const run = ({ dataDir, databaseUrl }, ...args) =>
  runMvm(dirname(dataDir), [...args, '--data-dir', basename(dataDir)], { MVM_DATABASE_URL: databaseUrl });

const HOSTILE = '\u001b[2J\u009b31m\u202eok\r\u007f\nsecond line';
const SPELT_OUT = '    \\u001b[2J\\u009b31m\\u202eok\\u000d\\u007f\n    second line\n';

test('a running server’s requests and errors are listed, and what people wrote stays text', async () => {
  const mvm = await start();
  const { token } = await mvm.signUp('Aiko');
  const request = await mvm.ok('requestLanguage', { token, body: { language: 'Tiếng Việt', note: HOSTILE } });
  const report = { id: 'a', kind: 'media', code: 'ice_failed', message: HOSTILE, appVersion: '1\n2' };
  await mvm.ok('reportError', { body: { ...report, at: '2030-01-01T09:00:00+09:00' } });

  const [requests, errors, requestsJson, errorsJson] = await Promise.all([
    run(mvm, 'requests'),
    run(mvm, 'errors'),
    run(mvm, 'requests', '--json'),
    run(mvm, 'errors', '--json'),
  ]);
  const printed = (stdout) => ({ stdout, stderr: '', code: 0 });
  expect(requests).toEqual(printed(`${request.sentAt.slice(0, 19)}Z  Tiếng Việt  from Aiko\n${SPELT_OUT}`));
  expect(errors).toEqual(printed(`2030-01-01T00:00:00Z  media  ice_failed  app 1\\u000a2\n${SPELT_OUT}`));
  expect(JSON.parse(requestsJson.stdout)).toEqual({ ...request, username: 'Aiko' });
  expect(JSON.parse(errorsJson.stdout)).toMatchObject(report);
  expect(errorsJson.stdout).toMatch(/^[ -~]+\n$/);
});

test('an empty list says so, outside the output, and is no failure', async () => {
  const mvm = await start();
  expect(await run(mvm, 'requests')).toEqual({ stdout: '', stderr: 'No language requests.\n', code: 0 });
});

test('a reset locks out the old password, sessions and host’s seat, while the meeting goes on', async () => {
  const mvm = await start();
  const [meeting, other] = await Promise.all([mvm.meeting(), mvm.meeting()]);
  const { displayName: username } = await meeting.asHost('me');
  const [host, guest] = [await mvm.enterAsHost(meeting), await mvm.enter(meeting)];

  const { stdout, code } = await run(mvm, 'reset-password', username.toUpperCase(), '--json');
  expect(code).toBe(0);
  expect(await mvm.call('me', { token: meeting.hostToken })).toEqual(refused('unauthorized'));
  expect(await mvm.call('mediaToken', host)).toEqual(refused('unauthorized'));
  expect((await mvm.join(meeting, { seatToken: host.token })).participant.role).toBe('attendee');
  expect(await mvm.call('signIn', { body: { username, password: PASSWORD } })).toEqual(refused('wrong_credentials'));

  await mvm.clock.advance(OPERATOR_CHECK_MS);
  await host.closed;
  expect(await guest.heard('participant.update')).toContainEqual(
    expect.objectContaining({ role: 'host', status: 'left' }),
  );
  const { token } = await mvm.ok('signIn', { body: JSON.parse(stdout) });
  expect((await mvm.enter(meeting, { token })).participant.role).toBe('host');
  await other.asHost('me');
});

test('an unknown name, and a folder with no database, fail in one line and change nothing', async () => {
  const dataDir = temporaryFolder();
  const [unknown, missing] = await Promise.all([
    run(await start(), 'reset-password', 'nobody'),
    run({ dataDir }, 'errors'),
  ]);
  expect(unknown).toEqual({ stdout: '', stderr: 'There is no account named "nobody".\n', code: 1 });
  expect(missing).toEqual({ stdout: '', stderr: expect.stringMatching(/^There is no database.*\n$/), code: 1 });
  expect(readdirSync(dataDir)).toEqual([]);
});

test('sign-up can be closed and opened, and hosts sign in meanwhile', async () => {
  const mvm = await start();
  await mvm.signUp('aiko');
  expect(await run(mvm, 'close-signup')).toMatchObject({ stdout: expect.stringMatching('is closed'), code: 0 });
  expect(await mvm.call('signUp', { body: { username: 'ben', password: PASSWORD } })).toEqual(refused('signup_closed'));
  await mvm.ok('signIn', { body: { username: 'aiko', password: PASSWORD } });
  await run(mvm, 'open-signup');
  await mvm.signUp('ben');
});

test('live meetings are listed, and one is ended for everyone', async () => {
  const mvm = await start();
  const [meeting, other, scheduled] = [await mvm.meeting(), await mvm.meeting(), await mvm.meeting({ start: false })];
  const guest = await mvm.enter(meeting);
  const { displayName: host } = await meeting.asHost('me');
  const { id, code, title, startedAt } = meeting;

  const [listed, notLive] = await Promise.all([run(mvm, 'meetings', '--json'), run(mvm, 'end-meeting', scheduled.id)]);
  const records = listed.stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(records).toHaveLength(2);
  expect(records).toContainEqual({ id, code, title, startedAt, host, people: 1 });
  expect(notLive).toEqual({ stdout: '', stderr: expect.stringMatching(/^No live meeting.*\n$/), code: 1 });

  expect((await run(mvm, 'end-meeting', meeting.link)).code).toBe(0);
  await mvm.clock.advance(OPERATOR_CHECK_MS);
  await guest.closed;
  expect(await guest.heard('meeting.update')).toMatchObject([{ state: 'ended' }]);
  expect((await other.asHost('getMeeting')).state).toBe('live');
});

test('a disabled host is signed out and kept out, and their meeting ends, until they are enabled', async () => {
  const mvm = await start();
  const [meeting, other] = await Promise.all([mvm.meeting(), mvm.meeting()]);
  const { displayName: username } = await meeting.asHost('me');
  const [host, guest] = [await mvm.enterAsHost(meeting), await mvm.enter(meeting)];
  const signIn = (password) => mvm.call('signIn', { body: { username, password } });

  expect((await run(mvm, 'disable-account', username)).code).toBe(0);
  expect(await mvm.call('me', { token: meeting.hostToken })).toEqual(refused('unauthorized'));
  expect(await signIn(PASSWORD)).toEqual(refused('account_disabled'));
  expect(await signIn('a wrong guess')).toEqual(refused('wrong_credentials'));
  await mvm.clock.advance(OPERATOR_CHECK_MS);
  await Promise.all([host.closed, guest.closed]);
  expect((await other.asHost('getMeeting')).state).toBe('live');

  await run(mvm, 'enable-account', username);
  expect(await mvm.ok('listMeetings', (await signIn(PASSWORD)).body)).toMatchObject([{ state: 'ended' }]);
  expect(await mvm.call('captionHistory', host)).toEqual(refused('unauthorized'));
});
