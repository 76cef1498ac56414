import { EventEmitter } from 'node:events';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { startLiveKit } from '../media/livekit/start.ts';
import { testServers } from '../testing/test-server.ts';
import { healthRoutes } from './health.ts';

const start = testServers();

async function ask({ url }, path) {
  const response = await fetch(url + path);
  return [response.status, await response.json()];
}

test('a server is ready until its LiveKit is gone, and alive even then', async () => {
  const livekit = await startLiveKit();
  onTestFinished(() => livekit.stop());
  const mvm = await start({ livekit });
  expect(await ask(mvm, '/readyz')).toEqual([200, { status: 'ready' }]);

  await livekit.stop();
  expect(await ask(mvm, '/readyz')).toEqual([503, { status: 'failing', failing: ['livekit'] }]);
  expect(await ask(mvm, '/healthz')).toEqual([200, { status: 'alive' }]);
});

test('a server that waits for the last captions before it stops is not ready', async () => {
  const mvm = await start();
  await mvm.meeting();
  let answer;
  mvm.captioner.lastWords = async () => (answer = await ask(mvm, '/readyz'));
  await mvm.server.close();
  expect(answer).toEqual([503, { status: 'stopping' }]);
});

test('a check that hangs has failed, and a crowd that asks at once causes one', async () => {
  const [app, bus] = [Fastify(), new EventEmitter()];
  let asked = 0;
  healthRoutes(app, { bus }, { database: () => new Promise(() => asked++), livekit: async () => {} });
  bus.emit('server.started');
  const answers = await Promise.all(Array.from({ length: 5 }, () => app.inject('/readyz')));
  for (const answer of answers) expect(answer.json()).toEqual({ status: 'failing', failing: ['database'] });
  expect(asked).toBe(1);
});
