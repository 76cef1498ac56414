import { once } from 'node:events';
import { createServer } from 'node:http';
import { Room } from '@livekit/rtc-node';
import { expect, onTestFinished, test } from 'vitest';
import { LISTENING_OPTIONS } from './track-listener-options.ts';

/** The path at which the SDK first tries to join. */
async function joinPath(options) {
  const paths = [];
  const server = createServer((request, reply) => {
    paths.push(request.url.split('?')[0]);
    reply.writeHead(401, { connection: 'close' }).end();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  await expect(new Room().connect(`ws://127.0.0.1:${server.address().port}`, 'token', options)).rejects.toThrow();
  return paths[0];
}

test('the SDK leaves the offers to LiveKit, so that a new microphone is heard from its first word', async () => {
  // LiveKit serves single connections at /rtc/v1.
  expect(await joinPath({ ...LISTENING_OPTIONS, singlePeerConnection: true })).toBe('/rtc/v1');
  expect(await joinPath(LISTENING_OPTIONS)).toBe('/rtc');
});
