import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Problem } from '@mvm/captions';
import { expect, onTestFinished, test } from 'vitest';
import { fileForm, refused } from '../../testing/client.ts';
import { freePort } from '../../testing/engines/engine.ts';
import { emptyStores, IN_A_FOLDER, storedKeys } from '../../testing/stores.ts';
import { temporaryFolder, testServers } from '../../testing/test-server.ts';
import { MINUTE_MS } from '../clock.ts';
import { openFileStore } from './open.ts';

const start = testServers();
const changed = (url, parts) => Object.assign(new URL(url), parts).href;

const FAULTS = {
  cut: (incoming) => incoming.socket.destroy(),
  slowDown: (incoming, reply) => incoming.resume().on('end', () => reply.writeHead(503).end()),
};

/** The real store, behind a relay that answers requests with `faults` for as long as there are any. */
async function unreliableStore() {
  const stores = await emptyStores();
  const faults = [];
  const relay = createServer((incoming, reply) => {
    if (faults.length > 0) return void FAULTS[faults.shift()](incoming, reply);
    const { url, method, headers } = incoming;
    const onward = request(new URL(stores.s3Url).origin + url, { method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    incoming.pipe(onward);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => relay.close().closeAllConnections());
  return { faults, stores: { ...stores, s3Url: changed(stores.s3Url, { port: relay.address().port }) } };
}

test.each([
  ['a wrong secret', async () => ({ password: 'planted' }), 'SignatureDoesNotMatch'],
  ['a missing bucket', async () => ({ pathname: '/missing' }), 'no such bucket'],
  ['a store that is down', async () => ({ port: await freePort() }), 'ECONNREFUSED'],
])('the operator is told of %s, without the secret', async (_, change, cause) => {
  const s3Url = changed((await emptyStores()).s3Url, await change());
  const error = await start({ s3Url }).catch((error) => error);
  expect(error).toBeInstanceOf(Problem);
  expect(error.message).toMatch(new RegExp(`^Can't use the bucket .*${cause}.*MVM_S3_URL.$`));
  expect(error.message).not.toContain(new URL(s3Url).password);
});

test('a bucket is refused while files are left in the data folder', async () => {
  const mvm = await start(IN_A_FOLDER);
  await (await mvm.meeting()).asHost('uploadFile', fileForm());
  await expect(openFileStore({ ...mvm, ...(await emptyStores()) })).rejects.toThrow('holds shared files');
});

test('a lost connection and a "slow down" are tried again, with all of the bytes', async () => {
  const { stores, faults } = await unreliableStore();
  const store = await openFileStore({ ...stores, dataDir: temporaryFolder() });
  const content = randomBytes(3_000_000);
  faults.push('cut', 'slowDown');
  await store.put('a', [content]);
  faults.push('cut', 'slowDown');
  expect((await buffer(await store.get('a'))).equals(content)).toBe(true);
  expect(faults).toEqual([]);
});

test('while the store is down, uploads fail, chat goes on, and what is deleted goes once it is back', async () => {
  const { stores, faults } = await unreliableStore();
  const mvm = await start(stores);
  const [live, deleted] = [await mvm.meeting(), await mvm.meeting({ start: false })];
  await deleted.asHost('uploadFile', fileForm());
  const guest = await mvm.enter(live);

  faults.push(...Array(100).fill('cut'));
  expect(await mvm.call('uploadFile', { ...guest, body: fileForm() })).toEqual(refused('internal'));
  expect(await guest.send('chat.send', { id: 'a', text: 'Hello' })).toEqual({ ok: true });
  await deleted.asHost('deleteMeeting');
  faults.length = 0;

  expect(await storedKeys(mvm)).toHaveLength(1);
  await mvm.clock.advance(MINUTE_MS);
  expect([await storedKeys(mvm), await mvm.ok('listFiles', guest)]).toEqual([[], []]);
  expect(mvm.logs.join('')).not.toContain(new URL(mvm.s3Url).password);
});
