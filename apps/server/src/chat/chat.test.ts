import { randomUUID } from 'node:crypto';
import { RETENTION_MS } from '@mvm/protocol';
import { expect, test } from 'vitest';
import { testServers } from '../testing/test-server.ts';
import { PAGE_MESSAGES } from './store.ts';

const start = testServers();

async function scene(settings?) {
  const mvm = await start();
  const meeting = await mvm.meeting(settings);
  const host = await mvm.enterAsHost(meeting);
  const guest = await mvm.enter(meeting, { captionLanguage: meeting.languages.at(-1) });
  const history = async (seat = host) => (await mvm.ok('chatHistory', seat)).messages;
  return { mvm, meeting, host, guest, history };
}

const say = (person, text, id = randomUUID()) => person.send('chat.send', { id, text });
const textsOf = (messages) => messages.map(({ text }) => text);

test('a message reaches everyone as typed, is acknowledged to its sender alone, and outlasts a restart', async () => {
  const { mvm, meeting, host, guest } = await scene();
  expect(await say(guest, ' <b>Hello</b>\n  again ', 'one')).toEqual({ ok: true });

  const message = {
    id: 'one',
    meetingId: meeting.id,
    senderParticipantId: guest.participant.id,
    text: '<b>Hello</b>\n  again',
    language: 'en',
    sentAt: new Date(mvm.clock.now()).toISOString(),
    status: 'sent',
    position: 1,
    translations: {},
  };
  expect(await guest.heard('chat.ack')).toEqual([message]);
  expect(await host.heard('chat.message')).toEqual([message]);
  expect(await host.heard('chat.ack')).toEqual([]);
  expect(mvm.logs.join()).not.toContain('Hello');

  const restarted = await mvm.restart();
  await say(await restarted.connect(guest), 'Later');
  expect((await restarted.ok('chatHistory', host)).messages).toMatchObject([message, { text: 'Later', position: 2 }]);
});

test('a repeat is answered alike and changes nothing, while the same id from another sender is a new message', async () => {
  const { host, guest, history } = await scene();
  await Promise.all([say(guest, 'First', 'same'), say(guest, 'Changed', 'same')]);
  expect(await say(host, 'Mine', 'same')).toEqual({ ok: true });

  const [first, repeat] = await guest.heard('chat.ack');
  expect(repeat).toEqual(first);
  expect(textsOf(await host.heard('chat.ack'))).toEqual(['Mine']);
  expect(textsOf(await host.heard('chat.message'))).toEqual(['First', 'Mine']);
  expect(textsOf(await history())).toEqual(['First', 'Mine']);
});

test('people who send at once all see one order, and history gives it page by page', async () => {
  const { mvm, host, guest } = await scene();
  const each = PAGE_MESSAGES / 2 + 1;
  await Promise.all(Array.from({ length: each }, (_, i) => [say(host, `${i}`), say(guest, `${-i}`)]).flat());

  const heard = await host.heard('chat.message');
  expect(heard.map(({ position }) => position)).toEqual(Array.from({ length: 2 * each }, (_, i) => i + 1));
  expect(await guest.heard('chat.message')).toEqual(heard);
  const first = await mvm.ok('chatHistory', guest);
  const second = await mvm.ok('chatHistory', { ...guest, query: `?after=${first.cursor}` });
  expect([first.more, second.more]).toEqual([true, false]);
  expect([...first.messages, ...second.messages]).toEqual(heard);
});

test('a message holds 1 to 2,000 characters as people count them', async () => {
  const { guest, history } = await scene();
  for (const text of ['', ' \n ', '\u200b', 'a'.repeat(2001), 7]) {
    expect(await say(guest, text)).toMatchObject({ ok: false, code: 'invalid_request' });
  }
  await say(guest, '👨‍👩‍👧‍👦'.repeat(2000));
  expect(textsOf(await history())).toEqual(['👨‍👩‍👧‍👦'.repeat(2000)]);
});

test('there is no chat before the start, none for those who wait, and no more for those who left', async () => {
  const { mvm, meeting, host, guest, history } = await scene({ start: false });
  expect(await say(host, 'Early')).toMatchObject({ code: 'meeting_not_started' });
  await meeting.asHost('startMeeting');
  await meeting.asHost('editMeeting', { autoAdmit: false });
  const waiting = await mvm.enter(meeting);
  expect(await say(waiting, 'Let me in')).toMatchObject({ code: 'forbidden' });

  await say(host, 'Before');
  await guest.send('participant.leave');
  await mvm.clock.advance(1);
  await say(host, 'After');
  expect(await waiting.heard('chat.message')).toEqual([]);
  expect(textsOf(await guest.heard('chat.message'))).toEqual(['Before']);
  expect(textsOf(await history(guest))).toEqual(['Before']);
});

test('chat is gone from the disk a day after the end', async () => {
  const { mvm, meeting, guest, history } = await scene();
  await say(guest, 'A secret price');
  await meeting.asHost('endMeeting');
  expect(textsOf(await history(guest))).toEqual(['A secret price']);
  expect(await (await mvm.restart(RETENTION_MS)).readStored()).not.toContain('secret price');
});

test('Traditional Chinese stays as typed, and travels in Simplified too', async () => {
  const { guest, history } = await scene({ languages: ['en', 'ja', 'zh'] });
  await say(guest, '這個價格太貴了');
  await say(guest, '東京で会議です');
  const [chinese, japanese] = await history();
  expect(chinese).toMatchObject({ text: '這個價格太貴了', language: 'zh', simplified: '这个价格太贵了' });
  expect(japanese).not.toHaveProperty('simplified');
});
