import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { WRONG_PASSWORDS_PER_MINUTE } from './accounts/routes.ts';
import { PASSWORD } from './testing/client.ts';
import { markedMeeting } from './testing/marked-meeting.ts';
import { IN_A_FOLDER } from './testing/stores.ts';
import { testServers } from './testing/test-server.ts';

const start = testServers();

const BEHIND_A_PROXY = { publicUrl: 'https://meet.example.org' };
/** Only ever the text of a header. They are from the range that is kept for examples. */
const [OWNER, STRANGER] = ['192.0.2.1', '192.0.2.2'];

function signInVia({ url }, forwardedFor, username, password) {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
  const body = JSON.stringify({ username, password });
  return fetch(`${url}/auth/signin`, { method: 'POST', headers, body }).then(({ status }) => status);
}

/** A meeting from start to end, with refusals and failures. Returns its secrets; all that people wrote says `planted`. */
async function wholeMeeting(mvm) {
  await mvm.signUp('planted-user');
  await signInVia(mvm, STRANGER, 'planted-user', 'planted-password');
  mvm.captioner.translate = ({ text }) => Promise.reject(new Error(text));
  const { meeting, guest, file } = await markedMeeting(mvm, 'planted', { title: 'planted-title' });
  await guest.send('chat.send', { id: 'b', text: 'These are the planted words of a message in English' });
  await guest.send('note.save', { version: 1, clientId: 'planted', steps: [{ stepType: 'planted-step' }] });
  await guest.send('planted-event');
  await mvm.connect({ token: 'planted-token' }).catch(() => {});
  await mvm.ok('openFile', { ...guest, fileId: file.id });
  await meeting.asHost('requestLanguage', { language: 'planted-language' });

  const media = await mvm.ok('mediaToken', guest);
  const signalling = new WebSocket(`${mvm.url}/rtc?protocol=15&access_token=${media.token}`);
  await once(signalling, 'message');
  signalling.terminate();
  for (const path of [
    `/j/${meeting.code}`,
    `/rtc/validate?access_token=${media.token}`,
    '/rtc?access_token=planted-token',
    '/pdf-viewer/planted-path',
    '/planted-path',
    '/planted%E0',
  ]) {
    await (await fetch(mvm.url + path)).text();
  }
  mvm.captioner.lastWords = () => Promise.reject(new Error('planted-error\n    at planted-line (in a message)'));
  await meeting.asHost('endMeeting');
  return [PASSWORD, meeting.code, meeting.hostToken, guest.token, media.token, mvm.livekit.access.apiSecret];
}

describe('through a whole meeting,', () => {
  test('even the fullest log holds no names, speech, chat, codes, tokens or addresses', async () => {
    const mvm = await start({ ...BEHIND_A_PROXY, logLevel: 'trace' });
    mvm.logs.length = 0;
    const secrets = await wholeMeeting(mvm);
    const log = mvm.logs.join('');
    for (const line of ['/meetings/:id/media-token', 'A listener failed', 'could not be translated', 'privacy.test']) {
      expect(log).toContain(line);
    }
    for (const secret of ['planted', '127.0.0.1', STRANGER, ...secrets]) expect(log).not.toContain(secret);
  });

  test('the server connects to nothing but LiveKit and its stores', async () => {
    const mvm = await start();
    const reached = new Set();
    const watch = ({ socket }) =>
      socket
        .on('lookup', (_error, _address, _family, host) => reached.add(host))
        .on('connectionAttempt', (ip, port) => reached.add(`http://${ip}:${port}`));
    subscribe('net.client.socket', watch);
    onTestFinished(() => void unsubscribe('net.client.socket', watch));
    await wholeMeeting(mvm);
    for (const url of [mvm.databaseUrl, mvm.s3Url, mvm.redisUrl].filter(Boolean))
      reached.delete(`http://${new URL(url).host}`);
    // The first is this test's own client.
    expect(reached).toEqual(new Set([mvm.url, mvm.livekit.access.url]));
  });

  test('all in the data folder is for its owner only', async () => {
    const mvm = await start(IN_A_FOLDER);
    await wholeMeeting(mvm);
    const paths = ['.', ...readdirSync(mvm.dataDir, { recursive: true })];
    expect(paths).toEqual(expect.arrayContaining(['mvm.sqlite', 'mvm.sqlite-wal', 'files']));
    expect(paths.filter((path) => statSync(join(mvm.dataDir, path)).mode & 0o077)).toEqual([]);
  });

  test('no token or address is stored', async () => {
    const mvm = await start(BEHIND_A_PROXY);
    const [password, , ...tokens] = await wholeMeeting(mvm);
    const stored = await mvm.readStored();
    expect([password, ...tokens, STRANGER, '127.0.0.1'].filter((secret) => stored.includes(secret))).toEqual([]);
  });
});

describe('guessing a password', () => {
  async function guess(mvm, forwardedFor) {
    await mvm.signUp('aiko');
    const tries = Array.from({ length: WRONG_PASSWORDS_PER_MINUTE + 5 }, (_, index) =>
      signInVia(mvm, forwardedFor(index), 'aiko', 'a wrong guess'),
    );
    expect((await Promise.all(tries)).filter((status) => status === 429)).toHaveLength(5);
  }

  test('without a proxy is limited, whatever a forwarding header says', async () => {
    await guess(await start(), (index) => `198.51.100.${index}`);
  });

  test('behind a proxy is limited by the address that the proxy adds, and locks no host out', async () => {
    const mvm = await start(BEHIND_A_PROXY);
    const forgeries = [OWNER, '127.0.0.1', 'nonsense', '', '::1'];
    await guess(mvm, (index) => `${forgeries[index] ?? `198.51.100.${index}`}, ${STRANGER}`);
    expect(await signInVia(mvm, STRANGER, 'aiko', PASSWORD)).toBe(429);
    expect(await signInVia(mvm, OWNER, 'aiko', PASSWORD)).toBe(200);
  });

  test('from the addresses of one IPv6 network counts as from one', async () => {
    await guess(await start(BEHIND_A_PROXY), (index) => `2001:db8::${index + 1}`);
  });

  test('counts as from one address when the proxy adds its port', async () => {
    await guess(await start(BEHIND_A_PROXY), (index) => `${STRANGER}:${50_000 + index}`);
  });
});
