import { RETENTION_MS } from '@mvm/protocol';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../platform/clock.ts';
import { fileForm, PASSWORD, refused, typing } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';

const start = testServers();

const KINDS = ['chat', 'file', 'filename', 'name', 'note', 'speech', 'term'];

/** An ended meeting that holds one of each kind of content, marked `mark-kind-`. */
async function endedMeeting(mvm, mark) {
  const text = (kind) => `${mark}-${kind}-`;
  const meeting = await mvm.meeting();
  await meeting.asHost('setTerms', { terms: [{ text: text('term'), translations: {} }] });
  const guest = await mvm.enter(meeting, { displayName: text('name') });
  mvm.captioner.say(guest.participant, text('speech'));
  await guest.send('chat.send', { id: 'a', text: text('chat') });
  await guest.send('note.save', { version: 0, clientId: 'a', steps: [typing(text('note'))] });
  await mvm.ok('uploadFile', { ...guest, body: fileForm({ name: text('filename'), content: text('file') }) });
  await meeting.asHost('endMeeting');
  return { meeting, guest };
}

/** The kinds of which any byte is in the data folder. */
function stored(mvm, mark) {
  const bytes = mvm.storedBytes();
  return KINDS.filter((kind) => bytes.includes(`${mark}-${kind}-`));
}

describe('what a meeting held, and who was there,', () => {
  test.each([
    ['while the server runs', (mvm) => mvm.clock.advance(MINUTE_MS).then(() => mvm)],
    ['if the server was down', (mvm) => mvm.restart(MINUTE_MS)],
  ])('can be read for 24 hours, then leave no byte behind, %s', async (_, lastMinute) => {
    let mvm = await start();
    const { meeting, guest } = await endedMeeting(mvm, 'old');
    const host = { id: meeting.id, token: meeting.hostToken };
    await mvm.clock.advance(RETENTION_MS - MINUTE_MS);
    await endedMeeting(mvm, 'recent');
    for (const reader of [host, guest]) {
      expect((await mvm.ok('captionHistory', reader)).lines).toHaveLength(1);
      expect((await mvm.ok('chatHistory', reader)).messages).toHaveLength(1);
      expect((await mvm.ok('getNote', reader)).contentJson).toContain('old-note');
      const [file] = await mvm.ok('listFiles', reader);
      expect(String(await mvm.ok('openFile', { ...reader, fileId: file.id }))).toBe('old-file-');
    }

    mvm = await lastMinute(mvm);
    expect(stored(mvm, 'old')).toEqual([]);
    expect(stored(mvm, 'recent')).toEqual(KINDS);
    expect(await mvm.call('captionHistory', guest)).toEqual(refused('unauthorized'));
    expect((await mvm.ok('getMeeting', host)).state).toBe('ended');
  });

  test.each([
    ['meeting', 'deleteMeeting', undefined],
    ['account', 'deleteAccount', { password: PASSWORD }],
  ])('go at once with a deleted %s', async (_, route, body) => {
    const mvm = await start();
    const { meeting } = await endedMeeting(mvm, 'deleted');
    await endedMeeting(mvm, 'other');
    await meeting.asHost(route, body);
    expect(stored(mvm, 'deleted')).toEqual([]);
    expect(stored(mvm, 'other')).toEqual(KINDS);
  });

  test('are not kept for a meeting that never starts', async () => {
    const mvm = await start();
    const meeting = await mvm.meeting({ start: false });
    const guest = await mvm.enter(meeting, { displayName: 'planted-name' });
    await guest.send('participant.leave');
    const { participant: declined } = await mvm.join(meeting, { displayName: 'planted-declined' });
    const host = await mvm.enterAsHost(meeting);
    expect(await host.send('participant.remove', { participantId: declined.id })).toEqual({ ok: true });
    await mvm.clock.advance(RETENTION_MS);
    expect(mvm.storedBytes()).not.toContain('planted');
  });
});
