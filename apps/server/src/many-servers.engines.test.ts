import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { EMPTY_MEETING_MS } from '@mvm/protocol';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { WRONG_PASSWORDS_PER_MINUTE } from './accounts/routes.ts';
import { MeetingStore } from './meetings/store.ts';
import { JOINED_GRACE_MS, ROLL_CALL_MS } from './participants/presence.ts';
import { ParticipantStore } from './participants/store.ts';
import { Chores } from './platform/chores.ts';
import { ValkeyCluster } from './platform/cluster/valkey.ts';
import { fileForm, refused, typing } from './testing/client.ts';
import { databaseOf } from './testing/stores.ts';
import { testClusters } from './testing/test-cluster.ts';
import { wrongCode } from './testing/wrong-code.ts';

const start = testClusters();
const log = pino({ level: 'silent' });
const SOON = { timeout: 20_000 };
const chat = (sender, text) => sender.send('chat.send', { id: randomUUID(), text });
const statuses = ({ participants }) => Object.fromEntries(participants.map((each) => [each.displayName, each.status]));

async function call(settings?) {
  const cluster = await start();
  const meeting = await cluster.a.meeting(settings);
  return { ...cluster, meeting, host: await cluster.a.enterAsHost(meeting), guest: await cluster.b.enter(meeting) };
}

test('chat sent to both servers at once reaches everyone once, in the stored order', async () => {
  const { b, host, guest } = await call();
  await Promise.all(Array.from({ length: 60 }, (_, i) => chat(i % 2 ? host : guest, `${i}`)));
  const { messages } = await b.ok('chatHistory', guest);
  expect(messages.map(({ position }) => position)).toEqual(Array.from({ length: 60 }, (_, i) => i + 1));
  expect(await host.heard('chat.message')).toEqual(messages);
  expect(await guest.heard('chat.message')).toEqual(messages);
});

test('of two saves of the note one wins, and a file from one server opens on the other', async () => {
  const { a, b, host, guest } = await call();
  const save = (sender, version, text) =>
    sender.send('note.save', { version, clientId: randomUUID(), steps: [typing(text)] });
  const answers = await Promise.all([save(host, 0, 'first'), save(guest, 0, 'first')]);
  expect(answers.map(({ code }) => code ?? 'saved').sort()).toEqual(['note_outdated', 'saved']);
  expect([await save(host, 1, 'second'), await save(guest, 2, 'third')]).toEqual([{ ok: true }, { ok: true }]);
  expect((await a.ok('getNote', host)).contentJson).toContain('thirdsecondfirst');

  const file = await a.ok('uploadFile', { ...host, body: fileForm() });
  expect(await guest.heard('file.added')).toEqual([file]);
  expect(String(await b.ok('openFile', { ...guest, fileId: file.id }))).toBe('Hello');
});

test('a guest on another server gets nothing while waiting, all once admitted, and nothing once removed', async () => {
  const { b, host, guest } = await call({ autoAdmit: false });
  const participantId = guest.participant.id;
  await chat(host, 'before');
  await host.send('participant.admit', { participantId });
  await chat(host, 'during');
  expect(statuses((await guest.heard('meeting.snapshot')).at(-1))).toEqual({ Host: 'joined', Aiko: 'joined' });
  await host.send('participant.remove', { participantId });
  await chat(host, 'after');
  await guest.closed;
  expect((await guest.heard('chat.message')).map(({ text }) => text)).toEqual(['during']);
  expect((await guest.heard('participant.update')).at(-1).status).toBe('removed');
  await expect(b.connect(guest)).rejects.toMatchObject({ code: 'removed' });
});

test('a seat moves to another server, with its roster and a mute that was not answered', async () => {
  const { a, b, meeting, host, guest } = await call();
  await b.enter(meeting, { displayName: 'Later' });
  await guest.send('participant.update', { micOn: true });
  await host.send('participant.mute', {});
  const moved = await a.connect(guest);
  await guest.closed;
  expect(guest.events.slice(-2).map(({ name }) => name)).toEqual(['participant.muted', 'seat.replaced']);
  expect(statuses(moved.snapshot)).toEqual({ Host: 'joined', Aiko: 'joined', Later: 'joined' });
  expect(await moved.heard('participant.muted')).toHaveLength(1);
  expect(await (await b.connect(guest)).heard('participant.muted')).toEqual([]);
});

test('those who never come back from a server that stopped have left, and nobody else has', async () => {
  const { a, b, clock, addServer, meeting, host } = await call();
  const third = await addServer();
  await third.join(meeting, { token: meeting.hostToken, displayName: 'Host' });
  const other = await third.enter(meeting, { displayName: 'Other' });
  await b.server.close();
  for (const ms of [0, ROLL_CALL_MS, JOINED_GRACE_MS, JOINED_GRACE_MS]) {
    await clock.advance(ms);
    for (const present of [other, host, other]) await present.heard('participant.update');
  }
  expect(statuses((await a.connect(host)).snapshot)).toEqual({ Host: 'joined', Aiko: 'left', Other: 'joined' });
});

test('signing out and ending reach connections on the other server', async () => {
  const { a, b, clock, meeting, host, guest } = await call({ autoAdmit: false });
  await b.ok('signOut', { token: meeting.hostToken });
  await host.closed;
  await expect(a.connect(host)).rejects.toMatchObject({ code: 'unauthorized' });
  await clock.advance(EMPTY_MEETING_MS);
  await guest.closed;
  expect((await guest.heard('meeting.update')).filter(({ state }) => state === 'ended')).toHaveLength(1);
});

test('a rehearsal ends on both servers, and meeting again on both makes one meeting', async () => {
  const { a, b, meeting, guest } = await call({ startAt: '2130-01-01T09:00:00Z' });
  const host = { token: meeting.hostToken, id: meeting.id };
  await guest.send('note.save', { version: 0, clientId: 'a', steps: [typing('Trial')] });
  await a.ok('endMeeting', { ...host, body: { keepLink: true } });
  await guest.closed;
  expect((await guest.heard('meeting.update')).at(-1)).toMatchObject({ state: 'ended', endedAs: 'rehearsal' });

  await b.ok('startMeeting', host);
  const real = await b.enter(meeting, { displayName: 'Ben' });
  expect(statuses(real.snapshot)).toEqual({ Host: 'left', Ben: 'joined' });
  expect(await real.send('note.save', { version: 0, clientId: 'b', steps: [typing('Real')] })).toEqual({ ok: true });

  await a.ok('endMeeting', host);
  const [first, second] = await Promise.all([a, b].map((server) => server.ok('meetAgain', host)));
  expect(second.id).toBe(first.id);
});

test('a rate limit counts requests to every server, apart from other limits', async () => {
  const { a, b } = await start();
  const guess = (server) => server.call('signIn', { body: { username: 'nobody', password: 'not the password' } });
  for (let i = 0; i < WRONG_PASSWORDS_PER_MINUTE; i++) expect(await guess(a)).toEqual(refused('wrong_credentials'));
  expect(await guess(b)).toEqual(refused('rate_limited'));
  for (let i = 0; i < 121; i++) await a.tryJoin({ code: wrongCode(i) });
  expect(await b.tryJoin({ code: 'AAAAAAAAA' })).toEqual(refused('rate_limited'));
  expect(await b.signUp()).toHaveProperty('token');
});

test('a shared timer runs once in each interval', async () => {
  const { valkey, clock } = await start();
  let runs = 0;
  for (let i = 0; i < 3; i++) {
    const cluster = await ValkeyCluster.join(valkey.url, log);
    onTestFinished(() => cluster.close());
    const chores = new Chores(clock, cluster, log);
    chores.everyOnOneServer(60_000, 'count', async () => runs++);
    await chores.start();
  }
  await clock.advance(60_000);
  expect(runs).toBe(2);
});

test('after a server dies in a meeting’s turn, that meeting’s clients are made to catch up before it goes on', async () => {
  const { a, b, valkey, meeting, host, guest } = await call();
  const bystander = await b.enter(await b.meeting());
  const dying = await ValkeyCluster.join(valkey.url, log);
  await new Promise((inTurn) => void dying.turns('meeting')(meeting.id, () => new Promise(() => inTurn(true))));
  await dying.close();

  const newcomer = await a.enter(meeting);
  expect(await Promise.all([host.closed, guest.closed])).toEqual(['transport close', 'transport close']);
  expect([await chat(newcomer, 'On we go'), await chat(bystander, 'Still here')]).toEqual([{ ok: true }, { ok: true }]);
});

test('while Valkey is away servers say so, and afterwards the meeting goes on with no line lost', async () => {
  const { a, b, valkey, clock, addWorker, meeting, host, guest } = await call();
  const worker = await addWorker();
  await expect.poll(() => worker.jobs.size, SOON).toBe(1);
  const readiness = (server) => fetch(`${server.url}/readyz`).then((reply) => reply.json());
  await valkey.restart(async () => {
    await Promise.all([host.closed, guest.closed]);
    expect(await readiness(a)).toEqual({ status: 'failing', failing: ['valkey'] });
    worker.say(guest.participant, 'Meanwhile', { translations: { ja: 'その間' } });
    // It can't tell whether another has taken the meeting.
    await expect.poll(() => worker.jobs.size, SOON).toBe(0);
  });

  for (const server of [a, b]) await expect.poll(() => readiness(server), SOON).toEqual({ status: 'ready' });
  const back = [await a.connect(host), await b.connect(guest)];
  await chat(back[0], 'Again');
  expect(await back[1].heard('chat.message')).toMatchObject([{ text: 'Again' }]);
  await expect
    .poll(async () => (await b.ok('captionHistory', guest)).lines, SOON)
    .toMatchObject([{ sourceText: 'Meanwhile' }]);
  // Its job went with Valkey's memory, and is made again.
  await expect.poll(() => clock.advance(1000).then(() => [...worker.jobs.keys()]), SOON).toEqual([meeting.id]);
});

test('a server that wakes from a pause with stale records undoes no removal and no ending', async () => {
  const { a, meeting, host, guest } = await call();
  const db = await databaseOf(a);
  const [meetings, participants] = [new MeetingStore(db, () => a.url), new ParticipantStore(db)];
  const live = await meetings.find(meeting.id);
  await host.send('participant.remove', { participantId: guest.participant.id });
  await meeting.asHost('endMeeting');
  await expect(participants.save(guest.participant, { admittedAt: null, leftAt: null })).rejects.toThrow();
  await expect(meetings.save(live)).rejects.toThrow();
  expect([await participants.find(guest.participant.id), await meetings.find(meeting.id)]).toMatchObject([
    { status: 'removed' },
    { state: 'ended' },
  ]);
});

test('a message that was stored as the link to the database broke makes everyone catch up', async () => {
  const { a, b, addServer, meeting, guest } = await call();
  const url = new URL(a.databaseUrl);
  const databasePort = Number(url.port);
  const link = createServer((near) => {
    const far = connect(databasePort, '127.0.0.1');
    for (const socket of [near, far]) socket.on('error', () => {});
    near.on(
      'data',
      (bytes) =>
        bytes.includes('Unanswered') &&
        far
          .unpipe()
          .once('data', () => near.destroy())
          .resume(),
    );
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void link.close());
  await once(link, 'listening');
  url.port = link.address().port;

  const sender = await (await addServer({ databaseUrl: url.href })).enter(meeting);
  chat(sender, 'Unanswered').catch(() => {});
  expect(await guest.closed).toBe('transport close');
  expect((await b.ok('chatHistory', guest)).messages).toMatchObject([{ text: 'Unanswered' }]);
});
