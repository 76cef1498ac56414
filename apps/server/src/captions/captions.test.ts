import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { testServers } from '../testing/test-server.ts';
import { TRANSLATED_BACK_LINES } from './catch-up.ts';
import { AMENDED_AT_ONCE } from './delivery.ts';
import { ROOMS_JOINED_AHEAD } from './jobs.ts';
import { PAGE_LINES } from './transcript.ts';

const start = testServers();
const texts = ({ lines }) => lines.map(({ sourceText }) => sourceText);

async function call() {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const guest = await mvm.enter(meeting, { captionLanguage: 'ja' });
  return { mvm, meeting, guest, say: (text, fields?) => mvm.captioner.say(guest.participant, text, fields) };
}

test('the captioner follows live meetings and what is read in them, also after a restart', async () => {
  const { mvm, meeting, guest } = await call();
  await mvm.meeting({ start: false });
  const job = {
    meetingId: meeting.id,
    startedAt: meeting.startedAt,
    languages: ['en', 'ja'],
    readLanguages: ['ja'],
    terms: [],
  };
  expect([...mvm.captioner.jobs.values()]).toEqual([job]);

  await guest.send('participant.update', { captionLanguage: 'en' });
  await meeting.asHost('editMeeting', { languages: ['en', 'zh'] });
  const changed = { ...job, languages: ['en', 'zh'], readLanguages: ['en'] };
  expect([...mvm.captioner.jobs.values()]).toEqual([changed]);

  const restarted = await mvm.restart();
  expect([...restarted.captioner.jobs.values()]).toEqual([changed]);
  await restarted.ok('endMeeting', { id: meeting.id, token: meeting.hostToken });
  expect(restarted.captioner.jobs.size).toBe(0);
});

test('the job names the presenter, and the languages of only those who speak', async () => {
  const { mvm, meeting, guest } = await call();
  const { id } = guest.participant;
  const host = await mvm.enterAsHost(meeting);
  const job = () => mvm.captioner.jobs.get(meeting.id);
  expect(job().presenterId).toBe(host.participant.id);
  mvm.captioner.emit('hearing', meeting.id, { sinceMs: 0, untilMs: 0, speakerIds: [id] });
  await expect.poll(() => job().ownLanguages).toEqual({ [id]: 'ja' });
  await guest.send('participant.update', { captionLanguage: 'en' });
  await host.send('presenter.set', { participantId: id });
  expect([job().presenterId, job().ownLanguages]).toEqual([id, { [id]: 'en' }]);
});

test('on a busy server, a room is joined only once someone asks for its media', async () => {
  const mvm = await start();
  for (let i = 0; i < ROOMS_JOINED_AHEAD; i++) await mvm.meeting();
  const guest = await mvm.enter(await mvm.meeting());
  const silent = () => [...mvm.captioner.jobs.values()].filter(({ isSilent }) => isSilent);
  expect(silent()).toMatchObject([{ meetingId: guest.id }]);
  await mvm.ok('mediaToken', guest);
  expect(silent()).toEqual([]);
});

test('partials, finals, drops and status reach the meeting in order, and lines reach no other', async () => {
  const { mvm, meeting, guest, say } = await call();
  const stranger = await mvm.enter(await mvm.meeting());
  const partial = say('Good', { isFinal: false });
  const final = say('Good morning', { id: partial.id });
  const noise = say('Uh', { isFinal: false });
  mvm.captioner.emit('drop', meeting.id, noise.id);
  mvm.captioner.emit('status', meeting.id, 'unavailable');

  const history = await mvm.ok('captionHistory', guest);
  expect(history.lines).toEqual([final]);
  await guest.heard('caption.status');
  expect(guest.events.slice(1)).toEqual([
    { name: 'caption.partial', details: [partial] },
    { name: 'caption.final', details: [final, history.cursor] },
    { name: 'caption.partial', details: [noise] },
    { name: 'caption.drop', details: [noise.id] },
    { name: 'caption.status', details: ['unavailable'] },
  ]);
  expect(await stranger.heard('caption.final')).toEqual([]);
  expect(texts(await mvm.ok('captionHistory', stranger))).toEqual([]);
});

test('a line that changes comes again after the cursor, and is stored once', async () => {
  const { mvm, guest, say } = await call();
  const { id } = say('One');
  say('Two');
  const { cursor } = await mvm.ok('captionHistory', guest);
  const translated = say('One', { id, translations: { ja: '一' } });
  expect((await mvm.ok('captionHistory', { ...guest, query: `?after=${cursor}` })).lines).toEqual([translated]);
  expect(texts(await mvm.ok('captionHistory', guest))).toEqual(['Two', 'One']);
});

test('history comes by pages, with no gap or repeat across a restart', async () => {
  const { mvm, guest, say } = await call();
  const said = Array.from({ length: PAGE_LINES }, (_, i) => say(`Line ${i}`, { translations: { ja: '行' } }));
  const restarted = await mvm.restart();
  const last = restarted.captioner.say(guest.participant, 'Last');

  const first = await restarted.ok('captionHistory', guest);
  expect(first).toMatchObject({ lines: said, more: true });
  const second = await restarted.ok('captionHistory', { ...guest, query: `?after=${first.cursor}` });
  expect(second).toMatchObject({ lines: [last], more: false });
  const third = await restarted.ok('captionHistory', { ...guest, query: `?after=${second.cursor}` });
  expect(third).toEqual({ lines: [], cursor: second.cursor, more: false });
});

test('someone who left reads only what came before, with its later translations', async () => {
  const { mvm, guest, say } = await call();
  const { id } = say('Before');
  await guest.send('participant.leave');
  await mvm.clock.advance(1);
  say('After');
  const translated = say('Before', { id, translations: { ja: '前' } });
  expect((await mvm.ok('captionHistory', guest)).lines).toEqual([translated]);
});

test('pending speech is finished before the transcript closes', async () => {
  const { mvm, meeting, guest, say } = await call();
  mvm.captioner.lastWords = () => setTimeout(20).then(() => say('Goodbye'));
  await meeting.asHost('endMeeting');
  say('Too late');
  await guest.closed;
  expect(guest.events.slice(1).map(({ name }) => name)).toEqual(['caption.final', 'meeting.update']);
  expect(texts(await mvm.ok('captionHistory', guest))).toEqual(['Goodbye']);
});

test('pending speech is finished before the server stops', async () => {
  const { mvm, guest, say } = await call();
  mvm.captioner.lastWords = () => setTimeout(20).then(() => say('One moment'));
  const restarted = await mvm.restart();
  expect(texts(await restarted.ok('captionHistory', guest))).toEqual(['One moment']);
});

test('a line that a crash left untranslated is finished after the restart', async () => {
  const { mvm, say } = await call();
  say('Finished', { translations: { ja: '済' } });
  const unfinished = say('Unfinished');
  expect((await mvm.restart()).captioner.retranslating).toEqual([unfinished]);
});

test('a captioner that fails does not keep a meeting from ending', async () => {
  const { mvm, meeting } = await call();
  mvm.captioner.lastWords = () => Promise.reject(new Error('gone'));
  expect((await meeting.asHost('endMeeting')).state).toBe('ended');
});

test('a language added during the meeting reaches recent lines, and older ones say that it will not', async () => {
  const { mvm, meeting, guest, say } = await call();
  const said = Array.from({ length: TRANSLATED_BACK_LINES + 1 }, (_, offsetMs) =>
    say(`Line ${offsetMs}`, { offsetMs, translations: { ja: '行' } }),
  );
  await meeting.asHost('editMeeting', { languages: ['en', 'ja', 'zh'] });
  expect(mvm.captioner.retranslating).toEqual(said.slice(1).reverse());
  expect((await mvm.ok('captionHistory', guest)).lines.at(-1)).toEqual({ ...said[0], untranslated: ['zh'] });
});

test('marking a long past holds up neither the meeting nor new lines, and a restart takes it up', async () => {
  const { mvm, meeting, guest, say } = await call();
  const older = 10 * AMENDED_AT_ONCE;
  for (let offsetMs = 0; offsetMs < older + TRANSLATED_BACK_LINES; offsetMs++)
    say('Earlier', { offsetMs, translations: { ja: '前' } });
  await guest.heard('caption.final');
  const marked = (lines) => lines.filter(({ untranslated }) => untranslated?.includes('zh'));
  // Said in the same turn as the marking begins.
  mvm.captioner.retranslate = () =>
    queueMicrotask(() => (live ??= say('Now', { translations: { ja: '今', zh: '现在' } })));
  let live;

  await meeting.asHost('editMeeting', { languages: ['en', 'ja', 'zh'] });
  const heard = await guest.heard('caption.final');
  expect(
    marked(
      heard.slice(
        0,
        heard.findIndex(({ id }) => id === live.id),
      ),
    ),
  ).toHaveLength(AMENDED_AT_ONCE);

  const again = await mvm.restart();
  await expect.poll(async () => marked((await again.ok('captionHistory', guest)).lines).length).toBe(older);
});
