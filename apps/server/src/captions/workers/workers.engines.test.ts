import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Redis } from 'ioredis';
import { expect, onTestFinished, test } from 'vitest';
import { testClusters } from '../../testing/test-cluster.ts';

const start = testClusters();
const soon = (read) => expect.poll(read, { timeout: 20_000 });

async function call() {
  const cluster = await start();
  const worker = await cluster.addWorker();
  const meeting = await cluster.a.meeting();
  const [host, guest] = [
    await cluster.a.enterAsHost(meeting),
    await cluster.b.enter(meeting, { captionLanguage: 'ja' }),
  ];
  await soon(() => worker.jobs.get(meeting.id)?.readLanguages).toEqual(['en', 'ja']);
  return { ...cluster, worker, meeting, host, guest };
}

test('a worker’s lines reach both servers, and a correction outlasts its late versions', async () => {
  const { worker, host, guest } = await call();
  const line = worker.say(guest.participant, 'Misheard');
  for (const viewer of [host, guest]) await soon(() => viewer.heard('caption.final')).toEqual([line]);

  expect(await guest.send('caption.correct', { lineId: line.id, text: 'Right' })).toEqual({ ok: true });
  await soon(() => worker.retranslating).toMatchObject([{ sourceText: 'Right' }]);
  const translated = { ...worker.retranslating[0], translations: { ja: '正' } };
  for (const version of [{ ...line, translations: { ja: '誤' } }, translated]) worker.emit('line', version);
  await soon(() => host.heard('caption.final')).toEqual([line, worker.retranslating[0], translated]);
});

test('the worker follows changes made on either server, translates chat, and leaves none of it in Valkey', async () => {
  const { valkey, worker, meeting, host, guest } = await call();
  const job = () => worker.jobs.get(meeting.id);
  await host.send('participant.update', { captionLanguage: 'ja' });
  await soon(() => job().readLanguages).toEqual(['ja']);
  await guest.send('participant.update', { captionLanguage: 'en' });
  await soon(() => job().readLanguages).toEqual(['en', 'ja']);
  await meeting.asHost('setTerms', { terms: [{ text: 'planted-term', translations: {} }] });
  await soon(() => job().terms).toHaveLength(1);

  worker.translate = async () => '目印';
  await guest.send('chat.send', { id: randomUUID(), text: 'planted-chat' });
  await soon(async () => (await host.heard('chat.message')).at(-1).translations).toEqual({ ja: '目印' });

  const client = new Redis(valkey.url);
  onTestFinished(() => client.disconnect());
  await client.config('SET', 'rdbcompression', 'no');
  const stored = await Promise.all((await client.keys('*')).map(async (key) => key + (await client.dump(key))));
  expect(stored.join()).toContain(meeting.id);
  expect(stored.join()).not.toMatch(/planted|Aiko|127\.0\.0\.1/);
});

test('hosts learn what any idle worker can’t translate, and every worker hears what they will need', async () => {
  const { a, clock, addWorker } = await start();
  const workers = [await addWorker(), await addWorker()];
  const { hostToken: token } = await a.meeting({ start: false });
  const languages = ['en', 'ja', 'ko'];
  const untranslated = async () => {
    await clock.advance(1000);
    return (await a.ok('checkLanguages', { token, body: { languages } })).untranslated;
  };
  workers[0].lacks = [{ from: 'en', to: 'ja' }];
  workers[1].lacks = [{ from: 'en', to: 'ko' }];
  await soon(untranslated).toEqual([...workers[0].lacks, ...workers[1].lacks]);
  for (const worker of workers) await soon(() => worker.expected).toContainEqual(languages);

  const offered = async () => {
    await clock.advance(1000);
    return (await a.ok('listLanguages', {})).languages;
  };
  workers[1].declared = ['en', 'ja'];
  await soon(offered).toEqual(['en', 'ja']);

  workers[0].lacks = [];
  await workers[1].close();
  await soon(untranslated).toEqual([]);
  await soon(offered).toContain('sv');
});

test('a worker extends lines, and keeps apart what is added to a corrected one', async () => {
  const { worker, host, guest } = await call();
  const [longer] = worker.extend(worker.say(guest.participant, 'One'), 'two');
  const texts = async () => (await host.heard('caption.final')).map(({ sourceText }) => sourceText);
  await soon(texts).toEqual(['One', 'One two']);
  await guest.send('caption.correct', { lineId: longer.id, text: 'Won two', additionsSeen: 1 });
  worker.extend(longer, 'three');
  await soon(texts).toEqual(['One', 'One two', 'Won two', 'three']);
  await soon(() => worker.retranslating.map(({ sourceText }) => sourceText).sort()).toEqual(['Won two', 'three']);
});

test('a worker learns what its speakers read, also when the meeting’s read languages stay the same', async () => {
  const { a, worker, meeting, guest } = await call();
  const { id } = guest.participant;
  await a.enter(meeting, { captionLanguage: 'ja' });
  worker.emit('hearing', meeting.id, { sinceMs: 0, untilMs: 0, speakerIds: [id] });
  await soon(() => worker.jobs.get(meeting.id).ownLanguages).toEqual({ [id]: 'ja' });
  await guest.send('participant.update', { captionLanguage: 'en' });
  await soon(() => worker.jobs.get(meeting.id).ownLanguages).toEqual({ [id]: 'en' });
});

test('a worker that stops in a backlog leaves a gap, which the next one ends', async () => {
  const { a, clock, addWorker, worker, meeting, guest } = await call();
  const next = await addWorker();
  const speakerId = guest.participant.id;
  const hearing = { sinceMs: 0, untilMs: 0, speakerIds: [speakerId] };
  worker.emit('hearing', meeting.id, { ...hearing, unwritten: { speakerId, fromMs: 500 } });
  worker.lastWords = () => new Promise(() => {});
  await worker.close();
  await soon(() => clock.advance(1000).then(() => next.jobs.size)).toBe(1);
  next.emit('hearing', meeting.id, { ...hearing, sinceMs: 60_000, untilMs: 60_000 });
  await soon(async () => (await a.ok('captionHistory', guest)).lines).toMatchObject([
    { offsetMs: 500, gap: { durationMs: 59_500 } },
  ]);
});

test('a meeting that never gets a worker has a gap for its open microphone', async () => {
  const { a, clock } = await start();
  const meeting = await a.meeting();
  const guest = await a.enter(meeting);
  await guest.send('participant.update', { micOn: true });
  await soon(() => clock.advance(1000).then(() => guest.heard('caption.final'))).toMatchObject([{ gap: {} }]);
});

test('ending waits for the worker’s last words, and a server that stops takes no captions with it', async () => {
  const { a, b, worker, meeting, guest } = await call();
  await a.server.close();
  expect(worker.jobs.size).toBe(1);
  worker.lastWords = async () => worker.say(guest.participant, 'Goodbye');
  await b.ok('endMeeting', { id: meeting.id, token: meeting.hostToken });
  await guest.closed;
  expect(guest.events.slice(-2).map(({ name }) => name)).toEqual(['caption.final', 'meeting.update']);
  expect(worker.jobs.size).toBe(0);
});

test('a meeting past the workers’ capacity is told so, and is taken once there is room', async () => {
  const { b, clock, worker, meeting } = await call();
  const second = await b.meeting();
  const viewer = await b.enter(second);
  const status = () => clock.advance(1000).then(async () => (await viewer.heard('caption.status')).at(-1));
  await soon(status).toBe('unavailable');
  expect([...worker.jobs.keys()]).toEqual([meeting.id]);

  await meeting.asHost('endMeeting');
  await soon(status).toBe('ready');
  expect([...worker.jobs.keys()]).toEqual([second.id]);
});

test('a worker that stops hands over its meeting, and the next finishes its lines', async () => {
  const { clock, addWorker, worker, guest } = await call();
  const next = await addWorker();
  worker.say(guest.participant, 'Finished', { translations: { ja: '済' } });
  const unfinished = worker.say(guest.participant, 'Unfinished');
  await worker.close();
  await soon(() => clock.advance(1000).then(() => next.retranslating)).toEqual([unfinished]);
});

test('a worker that is behind takes no more meetings until it has caught up', async () => {
  const { a, addWorker } = await start();
  const worker = await addWorker(5);
  await a.meeting();
  await soon(() => worker.jobs.size).toBe(1);
  worker.status = 'behind';
  // Past the wait for a job that it had already begun.
  await sleep(9000);
  await a.meeting();
  await sleep(500);
  expect(worker.jobs.size).toBe(1);
  worker.status = 'ready';
  await soon(() => worker.jobs.size).toBe(2);
});

test('a worker whose models break gives its meeting to another, which clears its half lines', async () => {
  const { clock, addWorker, worker, guest } = await call();
  const next = await addWorker();
  worker.say(guest.participant, 'Half a', { isFinal: false });
  await soon(() => guest.heard('caption.partial')).toHaveLength(1);
  worker.status = 'unavailable';
  await soon(() => clock.advance(1000).then(() => [worker.jobs.size, next.jobs.size])).toEqual([0, 1]);
  const sincePartial = () => guest.events.slice(guest.events.findIndex(({ name }) => name === 'caption.partial'));
  await soon(sincePartial).toContainEqual({ name: 'caption.drop', details: [null] });
});
