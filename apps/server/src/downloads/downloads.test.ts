import { randomUUID } from 'node:crypto';
import { RETENTION_MS } from '@mvm/protocol';
import { TICKET_MINUTES } from '@mvm/protocol/transcript';
import { expect, test } from 'vitest';
import { SEAT_TOKEN_MS } from '../participants/seat-tokens.ts';
import { MINUTE_MS } from '../platform/clock.ts';
import { fileForm, refused, typing } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';
import { USES_PER_MINUTE } from './downloads.ts';

const start = testServers();

const TEXT = { kind: 'txt', language: 'ja' };
const PAGE = { kind: 'html', language: 'ja' };

const ticketFor = (mvm, { token, id }, body) => mvm.ok('createDownload', { token, id, body });

async function fetched(mvm, { path }) {
  const response = await fetch(mvm.url + path);
  return { status: response.status, headers: response.headers, text: await response.text() };
}

const saved = async (mvm, seat, body) => (await fetched(mvm, await ticketFor(mvm, seat, body))).text;

async function talk(settings = {}, options = {}) {
  const mvm = await start(options);
  const meeting = await mvm.meeting(settings);
  const guest = await mvm.enter(meeting);
  mvm.captioner.say(guest.participant, 'Hello', { translations: { ja: 'こんにちは' }, durationMs: 1400 });
  await guest.heard('caption.final');
  return { mvm, meeting, guest };
}

test('a ticket gives one named file without a token, more than once, and after a restart', async () => {
  const { mvm, meeting, guest } = await talk({ title: '定例' }, { logLevel: 'trace' });
  const ticket = await ticketFor(mvm, guest, { kind: 'vtt', language: 'JA' });
  expect(ticket).toMatchObject({ name: `定例 ${meeting.startedAt.slice(0, 10)}.ja.vtt`, mimeType: 'text/vtt' });
  const [, secret] = /^\/downloads\/meeting\.vtt\?ticket=([\w-]{43})$/.exec(ticket.path);

  const first = await fetched(mvm, ticket);
  expect(first.text).toContain('00:00:00.000 --> 00:00:01.400\n<v Aiko><lang en>Hello</lang>\n<lang ja>こんにちは');
  expect(Object.fromEntries(first.headers)).toMatchObject({
    'content-disposition': expect.stringContaining(`filename*=UTF-8''${encodeURIComponent(ticket.name)}`),
    'content-length': String(Buffer.byteLength(first.text)),
    'content-type': 'application/octet-stream',
    'cache-control': 'no-store',
  });
  expect(await mvm.call('captionHistory', { token: secret, id: meeting.id })).toEqual(refused('unauthorized'));
  expect(mvm.logs.join('')).toContain('/downloads/:name');
  expect(mvm.logs.join('') + (await mvm.readStored())).not.toContain(secret);
  expect((await fetched(await mvm.restart(), ticket)).text).toBe(first.text);
});

test('a ticket ends with its time, its holder’s removal or sign-out, and its file', async () => {
  const { mvm, meeting, guest } = await talk();
  const host = await mvm.enterAsHost(meeting);
  const account = { token: meeting.hostToken, id: meeting.id };
  const file = await meeting.asHost('uploadFile', fileForm({ name: 'price.csv', content: '3,000' }));
  const statusOf = async (ticket) => (await fetched(mvm, ticket)).status;

  const ofFile = await ticketFor(mvm, guest, { kind: 'file', fileId: file.id });
  expect(await fetched(mvm, ofFile)).toMatchObject({ status: 200, text: '3,000' });
  await mvm.ok('removeFile', { ...account, fileId: file.id });
  expect(await statusOf(ofFile)).toBe(404);

  const ofGuest = await ticketFor(mvm, guest, TEXT);
  await host.send('participant.remove', { participantId: guest.participant.id });
  expect(await fetched(mvm, ofGuest)).toMatchObject({ status: 403, text: expect.stringContaining('save again') });

  const early = await ticketFor(mvm, account, TEXT);
  await mvm.clock.advance(TICKET_MINUTES * MINUTE_MS - 1);
  expect(await statusOf(early)).toBe(200);
  const late = await ticketFor(mvm, account, TEXT);
  await mvm.clock.advance(1);
  expect([await statusOf(early), await statusOf(late)]).toEqual([404, 200]);
  await mvm.ok('signOut', account);
  expect(await statusOf(late)).toBe(401);
  expect(await statusOf({ path: '/downloads/meeting.txt' })).toBe(404);
});

test('what can’t be saved is refused at once, and one person’s tickets can’t be used without end', async () => {
  const { mvm, meeting, guest } = await talk();
  const other = await (await mvm.meeting()).asHost('uploadFile', fileForm());
  const tried = (body) => mvm.call('createDownload', { token: guest.token, id: guest.id, body });
  expect(await tried({ kind: 'file', fileId: other.id })).toEqual(refused('file_not_found'));
  expect(await tried({ ...TEXT, language: 'fr' })).toEqual(refused('language_not_in_meeting'));
  for (const bad of [{ kind: 'pdf' }, { locale: '"><b>' }, { words: { chat: '' } }]) {
    expect(await tried({ ...TEXT, ...bad })).toEqual(refused('invalid_request'));
  }

  const tickets = [await ticketFor(mvm, guest, TEXT), await ticketFor(mvm, guest, TEXT)];
  const uses = await Promise.all(
    Array.from({ length: USES_PER_MINUTE + 1 }, (_, use) => fetched(mvm, tickets[use % 2])),
  );
  expect(uses.map(({ status }) => status).sort()).toEqual([...Array(USES_PER_MINUTE).fill(200), 429]);
  const next = await mvm.join(meeting);
  expect(await saved(mvm, next, { ...TEXT, timeZone: 'Etc/Unknown' })).toMatch(/^Weekly sync\n.* UTC\n/);
});

test('a guest who left keeps what came before, for as long as the record lasts', async () => {
  const { mvm, meeting, guest } = await talk();
  const host = await mvm.enterAsHost(meeting);
  await guest.send('participant.leave');
  await mvm.clock.advance(1000);
  mvm.captioner.say(host.participant, 'Said later');
  await host.send('chat.send', { id: randomUUID(), text: 'Typed later' });
  await host.send('note.save', { version: 0, clientId: 'a', steps: [typing('Noted later')] });
  await meeting.asHost('uploadFile', fileForm({ name: 'later.txt' }));
  await meeting.asHost('endMeeting');
  await mvm.clock.advance(2 * SEAT_TOKEN_MS);

  const page = await saved(mvm, guest, PAGE);
  expect(page).toMatch(/before you left[^]*こんにちは[^]*Hello/);
  expect(page).not.toContain('later');
  expect((await saved(mvm, host, PAGE)).match(/later/g)).toHaveLength(4);
  expect(await mvm.call('createDownload', { ...guest, body: { kind: 'note' } })).toEqual(refused('forbidden'));
  expect(await saved(mvm, host, { kind: 'note' })).toBe('Noted later\n');

  // The same link, but another meeting.
  const next = await meeting.asHost('meetAgain');
  expect(await mvm.ok('getRecord', guest)).toMatchObject({ id: meeting.id, state: 'ended', until: expect.any(String) });
  expect(await mvm.call('getRecord', { ...guest, id: next.id })).toEqual(refused('forbidden'));
  await mvm.clock.advance(RETENTION_MS);
  expect(await mvm.call('getRecord', guest)).toEqual(refused('unauthorized'));
});

test('a long transcript is saved whole, in the reader’s words, script and time', async () => {
  const { mvm, meeting, guest } = await talk({ languages: ['en', 'zh'] });
  for (let number = 600; number > 0; number--) {
    mvm.captioner.say(guest.participant, `Line ${number}`, { offsetMs: number * 1000, translations: { zh: '会议' } });
  }
  const timeZone = 'Pacific/Kiritimati';
  const wording = { locale: 'zh-Hant', timeZone, traditionalChinese: true, words: { untranslated: '未翻譯' } };
  const ticket = await ticketFor(mvm, guest, { kind: 'txt', language: 'zh', ...wording });
  const day = new Date(Date.parse(meeting.startedAt) + 14 * 60 * MINUTE_MS).toISOString().slice(0, 10);
  expect(ticket.name).toBe(`Weekly sync ${day}.zh-Hant.txt`);
  const { text } = await fetched(mvm, ticket);
  expect(text).toContain('[0:00] Aiko (未翻譯)\nHello\n\n[0:01] Aiko\nLine 1\n會議\n');
  expect(text.match(/^Line \d+$/gm)).toEqual(Array.from({ length: 600 }, (_, index) => `Line ${index + 1}`));
});

test('a file saved while speech is still being written down says so', async () => {
  const { mvm, meeting, guest } = await talk();
  const speakerId = guest.participant.id;
  await mvm.clock.advance(30_000);
  mvm.captioner.status = 'behind';
  mvm.captioner.emit('hearing', meeting.id, {
    sinceMs: 0,
    untilMs: 30_000,
    speakerIds: [speakerId],
    unwritten: { speakerId, fromMs: 12_000 },
  });
  await expect.poll(() => mvm.ok('captionHistory', guest)).toMatchObject({ transcribing: true });
  const ticket = await ticketFor(mvm, guest, TEXT);
  expect([ticket.transcribing, (await fetched(mvm, ticket)).text]).toEqual([
    true,
    expect.stringMatching(/Still transcribing/),
  ]);
  mvm.captioner.status = 'ready';
  expect(await saved(mvm, guest, PAGE)).not.toContain('Still transcribing');
});
