import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { testClusters } from '../testing/test-cluster.ts';
import { CATCH_UP_EVERY_MS } from './catch-up.ts';

const start = testClusters();
const echo = async ({ text, to }) => `${to}(${text})`;

/** The host, on the first server, has sent a message that the worker's translator never finishes. */
async function inMidTranslation() {
  const cluster = await start();
  const { a, b, clock } = cluster;
  const worker = await cluster.addWorker();
  const meeting = await a.meeting();
  const [host, guest] = [await a.enterAsHost(meeting), await b.enter(meeting)];
  const soon = (read) => expect.poll(() => clock.advance(CATCH_UP_EVERY_MS / 5).then(read));
  await soon(async () => (await guest.heard('caption.status')).at(-1)).toBe('ready');

  const say = (text) => host.send('chat.send', { id: randomUUID(), text });
  const translations = async () => (await b.ok('chatHistory', guest)).messages.map((each) => each.translations);
  worker.translate = vi.fn(() => new Promise(() => {}));
  await say('Hello');
  await expect.poll(() => worker.translate).toHaveBeenCalled();
  return { ...cluster, worker, soon, say, translations };
}

test('other servers leave alone what one is translating, and finish it when that one goes', async () => {
  const { a, clock, worker, soon, translations } = await inMidTranslation();
  // The round goes to the first server that asks, so they take turns at asking first.
  for (let round = 0; round < 4; round++) {
    clock.tasks = new Set([...clock.tasks].reverse());
    for (let i = 0; i < 5; i++) await clock.advance(CATCH_UP_EVERY_MS / 5).then(translations);
  }
  expect(worker.translate).toHaveBeenCalledTimes(1);

  worker.translate = echo;
  await a.server.close();
  await soon(translations).toEqual([{ ja: 'ja(Hello)' }]);
});

test('the next worker translates what one that stops had in hand, and what it refuses is asked for once', async () => {
  const { addWorker, clock, worker, soon, say, translations } = await inMidTranslation();
  const next = await addWorker();
  next.translate = vi.fn(async (request) => (request.text === 'Hard' ? undefined : echo(request)));
  await say('Hard');
  await worker.close();
  await soon(translations).toEqual([{}, { ja: 'ja(Hello)' }]);
  for (let i = 0; i < 30; i++) await clock.advance(CATCH_UP_EVERY_MS / 5).then(translations);
  expect(next.translate).toHaveBeenCalledTimes(2);
});
