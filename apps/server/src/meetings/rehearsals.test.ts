import { EMPTY_MEETING_MS, REHEARSAL_LEAD_MS } from '@mvm/protocol';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../platform/clock.ts';
import { fileForm, refused, typing } from '../testing/client.ts';
import { markedMeeting, marksIn } from '../testing/marked-meeting.ts';
import { testServers } from '../testing/test-server.ts';

const start = testServers();
const inMs = (mvm, ms) => new Date(mvm.clock.now() + ms).toISOString();
const stateOf = async (meeting) => (await meeting.asHost('getMeeting')).state;

async function byItself(mvm, _meeting, people) {
  for (const { send } of people) await send('participant.leave');
  await mvm.clock.advance(EMPTY_MEETING_MS);
}
const byTheHost = (_mvm, meeting) => meeting.asHost('endMeeting', { keepLink: true });

test.each([
  ['by itself', byItself],
  ['with the link kept', byTheHost],
])('a rehearsal that ends %s leaves only what the host prepared', async (_, end) => {
  const mvm = await start();
  const startAt = inMs(mvm, 7 * DAY_MS);
  const { meeting, guest } = await markedMeeting(mvm, 'trial', { startAt });
  const host = await mvm.enterAsHost(meeting);
  const slides = await meeting.asHost('uploadFile', fileForm({ content: 'Slides' }));
  await meeting.asHost('captionHistory');
  await end(mvm, meeting, [guest, host]);

  expect(await meeting.asHost('listMeetings')).toMatchObject([
    { id: meeting.id, state: 'scheduled', startAt, startedAt: null, endedAt: null, presenterParticipantId: null },
  ]);
  expect(marksIn(await mvm.readStored(), 'trial')).toEqual(['term']);
  expect(mvm.captioner.jobs.has(meeting.id)).toBe(false);
  for (const seat of [guest, host]) expect(await mvm.call('listFiles', seat)).toEqual(refused('unauthorized'));

  await meeting.asHost('startMeeting');
  const real = await mvm.enter(meeting, { displayName: 'Ben' });
  const listed = real.snapshot.participants.map(({ displayName, status }) => `${displayName} ${status}`);
  expect(listed.sort()).toEqual(['Ben joined', 'Host left']);
  expect(await mvm.ok('listFiles', real)).toEqual([slides]);
  expect(String(await mvm.ok('openFile', { ...real, fileId: slides.id }))).toBe('Slides');
  expect(await real.send('note.save', { version: 0, clientId: 'b', steps: [typing('Real')] })).toEqual({ ok: true });
  expect((await mvm.ok('getNote', real)).contentJson).not.toContain('trial');
  mvm.captioner.say(real.participant, 'Welcome');
  expect((await mvm.ok('captionHistory', real)).lines).toMatchObject([{ sourceText: 'Welcome' }]);
  expect((await mvm.enterAsHost(meeting)).snapshot.meeting.presenterParticipantId).toBe(host.participant.id);
  expect(mvm.logs).toEqual([]);
});

test('those in a rehearsal are told that it is over, and those who wait go on waiting', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ startAt: inMs(mvm, 5 * MINUTE_MS) });
  const inside = await mvm.enter(meeting);
  await meeting.asHost('editMeeting', { autoAdmit: false });
  const early = await mvm.enter(meeting);
  expect(await Promise.all([byTheHost(mvm, meeting), byTheHost(mvm, meeting)])).toMatchObject([
    { id: meeting.id, state: 'scheduled' },
    { id: meeting.id, state: 'scheduled' },
  ]);

  await inside.closed;
  expect((await inside.heard('meeting.update')).at(-1)).toMatchObject({ state: 'ended', endedAs: 'rehearsal' });
  expect(await early.heard('meeting.update')).toMatchObject([{ state: 'scheduled' }]);
  await meeting.asHost('startMeeting');
  const host = await mvm.enterAsHost(meeting);
  expect(await host.send('participant.admit', { participantId: early.participant.id })).toEqual({ ok: true });
  expect((await mvm.join(meeting, { seatToken: inside.token })).participant.status).toBe('waiting');
});

test('words that outlast a rehearsal’s end are not kept for the real meeting', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ startAt: inMs(mvm, DAY_MS) });
  const guest = await mvm.enter(meeting);
  mvm.captioner.lastWords = async () => mvm.captioner.say(guest.participant, 'Last');
  await byTheHost(mvm, meeting);
  mvm.captioner.say(guest.participant, 'Late');
  await meeting.asHost('startMeeting');
  expect((await meeting.asHost('captionHistory')).lines).toEqual([]);
});

test('a meeting that empties just before its time stays open for the invited', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ startAt: inMs(mvm, EMPTY_MEETING_MS + REHEARSAL_LEAD_MS) });
  await byItself(mvm, meeting, [await mvm.enterAsHost(meeting)]);
  await mvm.clock.advance(REHEARSAL_LEAD_MS + EMPTY_MEETING_MS - MINUTE_MS);
  expect(await stateOf(meeting)).toBe('live');
  await mvm.clock.advance(MINUTE_MS);
  expect(await stateOf(meeting)).toBe('ended');
});

test('once the start time has come, keeping the link keeps the record too', async () => {
  const mvm = await start();
  const { meeting, guest } = await markedMeeting(mvm, 'real', { startAt: inMs(mvm, 0) });
  expect(await byTheHost(mvm, meeting)).toMatchObject({ state: 'ended' });
  expect((await mvm.ok('chatHistory', guest)).messages).toHaveLength(1);
  expect(await mvm.ok('previewMeeting', { body: { code: meeting.code } })).toMatchObject({ state: 'scheduled' });
});

test('a start that nobody follows keeps the prepared files, and the next start has its own ten minutes', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ start: false });
  const slides = await meeting.asHost('uploadFile', fileForm());
  await mvm.clock.advance(MINUTE_MS);
  for (let round = 0; round < 2; round++) {
    await meeting.asHost('startMeeting');
    await mvm.clock.advance(EMPTY_MEETING_MS - MINUTE_MS);
    expect(await stateOf(meeting)).toBe('live');
    await mvm.clock.advance(MINUTE_MS);
    expect(await stateOf(meeting)).toBe('scheduled');
  }
  expect(await meeting.asHost('listFiles')).toEqual([slides]);
});
