import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CAPACITY, RETENTION_MS } from '@mvm/protocol';
import { describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { MINUTE_MS } from './platform/clock.ts';
import { MAX_BACKLOG } from './platform/realtime/backlog.ts';
import { fileForm, PASSWORD, refused, typing } from './testing/client.ts';
import { testServers } from './testing/test-server.ts';

const start = testServers();
const MEGABYTE = 1024 ** 2;
const SETTINGS = { title: 'Another', languages: ['en'], autoAdmit: true };
const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

test('the limits are above real use', () => {
  expect(CAPACITY.peopleAtOnce).toBeGreaterThanOrEqual(2 * 1000);
  expect(CAPACITY.liveMeetings).toBeGreaterThanOrEqual(2 * 200);
  expect(CAPACITY.meetingsPerHost).toBeGreaterThanOrEqual(2000);
});

test('a full meeting refuses newcomers, but not its host or those who come back', async () => {
  const mvm = await start({ capacity: { peopleAtOnce: 3, peopleInAll: 5 } });
  const meeting = await mvm.meeting();
  const [first, second] = [await mvm.enter(meeting), await mvm.enter(meeting)];
  expect(await statuses([mvm.tryJoin(meeting), mvm.tryJoin(meeting)])).toEqual([200, 409]);
  await mvm.join(await mvm.meeting());

  await first.send('participant.leave');
  const third = await mvm.enter(meeting);
  expect(await mvm.tryJoin(meeting)).toEqual(refused('meeting_full'));
  const back = await mvm.enter(meeting, { seatToken: first.token });
  const host = await mvm.enterAsHost(meeting);

  for (const each of [back, second, third, host]) await each.send('participant.leave');
  expect(await mvm.tryJoin(meeting)).toEqual(refused('meeting_full'));
});

test('a host holds a limited number of meetings, and deleting one makes room', async () => {
  const mvm = await start({ capacity: { meetingsPerHost: 2 } });
  const meeting = await mvm.meeting({ start: false });
  const create = () => mvm.call('createMeeting', { token: meeting.hostToken, body: SETTINGS });
  expect(await statuses([create(), create(), create()])).toEqual([200, 409, 409]);
  expect(await create()).toEqual(refused('too_many_meetings'));
  await mvm.meeting();
  await meeting.asHost('deleteMeeting');
  expect((await create()).status).toBe(200);
});

test('a busy server starts no more meetings until one ends', async () => {
  const mvm = await start({ capacity: { liveMeetings: 1 } });
  const [live, next] = [await mvm.meeting(), await mvm.meeting({ start: false })];
  expect(await mvm.call('startMeeting', { id: next.id, token: next.hostToken })).toEqual(refused('server_busy'));
  await live.asHost('startMeeting');
  await live.asHost('endMeeting');
  expect((await next.asHost('startMeeting')).state).toBe('live');
});

describe('storage', () => {
  const upload = (mvm, { id, hostToken }, bytes) =>
    mvm.call('uploadFile', { id, token: hostToken, body: fileForm({ content: Buffer.alloc(bytes) }) });

  test('for files is shared by all meetings, leaves room for chat, and comes back after 24 hours', async () => {
    const mvm = await start({ capacity: { storageBytes: 10 * MEGABYTE } });
    const meetings = await Promise.all([mvm.meeting(), mvm.meeting(), mvm.meeting()]);
    expect(await statuses(meetings.map((meeting) => upload(mvm, meeting, 4 * MEGABYTE)))).toEqual([200, 200, 507]);
    expect(await (await mvm.enter(meetings[0])).send('chat.send', { id: 'a', text: 'Hi' })).toEqual({ ok: true });

    for (const meeting of meetings) await meeting.asHost('endMeeting');
    await mvm.clock.advance(RETENTION_MS);
    expect((await upload(mvm, await mvm.meeting(), 8 * MEGABYTE)).status).toBe(200);
  });

  test('for files leaves some of the disk free', async () => {
    const mvm = await start({ capacity: { spareDiskBytes: Number.MAX_SAFE_INTEGER } });
    expect(await upload(mvm, await mvm.meeting(), 1)).toEqual(refused('storage_full'));
  });

  test('for records refuses more content when full, while the call goes on and deleting makes room', async () => {
    const mvm = await start({ capacity: { storageBytes: 3 * MEGABYTE } });
    const meeting = await mvm.meeting();
    const guest = await mvm.enter(meeting);
    // PostgreSQL compresses what repeats, and is weighed once a minute.
    const text = String.fromCharCode(...Array.from({ length: 2000 }, () => randomInt(0x4e00, 0x9fff)));
    const chat = () => guest.send('chat.send', { id: randomUUID(), text });
    let sent = 0;
    for (; sent < 50 && (await chat()).ok; sent++) await mvm.clock.advance(MINUTE_MS);

    expect((await chat()).code).toBe('storage_full');
    expect((await guest.send('note.save', { version: 0, clientId: 'a', steps: [typing('Hi')] })).code).toBe(
      'storage_full',
    );
    for (const [name, body] of Object.entries({
      signUp: { username: 'aiko', password: PASSWORD },
      createMeeting: SETTINGS,
      setTerms: { terms: [] },
      requestLanguage: { language: 'Tagalog' },
      reportError: { id: 'a', kind: 'network', code: 'lost', message: '', at: meeting.createdAt, appVersion: '1' },
    })) {
      expect(await mvm.call(name, { id: meeting.id, token: meeting.hostToken, body })).toEqual(refused('storage_full'));
    }

    const newcomer = await mvm.enter(meeting);
    const line = mvm.captioner.say(guest.participant, 'Hello');
    expect(await newcomer.heard('caption.final')).toEqual([line]);
    expect((await mvm.ok('chatHistory', newcomer)).messages).toHaveLength(sent);
    await meeting.asHost('endMeeting');
    await meeting.asHost('deleteMeeting');
    await mvm.clock.advance(MINUTE_MS);
    await meeting.asHost('createMeeting', SETTINGS);
  });
});

test('a viewer who stops reading but answers pings is cut off, and the others miss nothing', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const [reader, seat] = [await mvm.enter(meeting), await mvm.join(meeting)];
  const stalled = new WebSocket(`${mvm.url}/socket.io/?EIO=4&transport=websocket`);
  onTestFinished(() => stalled.terminate());
  let isCut = false;
  stalled.on('error', () => {}).on('close', () => (isCut = true));
  await once(stalled, 'message');
  stalled.send(`40${JSON.stringify({ token: seat.token })}`);
  await new Promise((resolve) => stalled.on('message', (data) => data.includes('meeting.snapshot') && resolve(data)));
  stalled.pause();

  // The system's own buffers take some megabytes before the server queues any.
  const text = 'x'.repeat(MEGABYTE / 2);
  let lines = 0;
  for (; !isCut && lines * text.length < 8 * MAX_BACKLOG; lines++) {
    mvm.captioner.say(reader.participant, text, { isFinal: false });
    stalled.send('3', (error) => (isCut ||= !!error));
    await reader.send('participant.update');
  }
  expect(isCut).toBe(true);
  expect(lines * text.length).toBeGreaterThan(MAX_BACKLOG);
  expect((await reader.heard('caption.partial')).length).toBe(lines);
});
