import { cpSync } from 'node:fs';
import { RETENTION_MS } from '@mvm/protocol';
import { DatabaseSync } from '@photostructure/sqlite';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../platform/clock.ts';
import { databaseFile } from '../platform/database/sqlite.ts';
import { PASSWORD, refused } from '../testing/client.ts';
import { KINDS, markedMeeting, marksIn } from '../testing/marked-meeting.ts';
import { IN_A_FOLDER } from '../testing/stores.ts';
import { bytesIn, temporaryFolder, testServers } from '../testing/test-server.ts';

const start = testServers();

async function endedMeeting(mvm, mark) {
  const marked = await markedMeeting(mvm, mark);
  await marked.meeting.asHost('endMeeting');
  return marked;
}

const stored = async (mvm, mark) => marksIn(await mvm.readStored(), mark);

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
    // The terms are the host's own, and last as long as the meeting.
    expect(await stored(mvm, 'old')).toEqual(['term']);
    expect(await stored(mvm, 'recent')).toEqual(KINDS);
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
    expect(await stored(mvm, 'deleted')).toEqual([]);
    expect(await stored(mvm, 'other')).toEqual(KINDS);
  });

  test('are scrubbed at the start, if a crash came between deleting and scrubbing', async () => {
    const mvm = await start(IN_A_FOLDER);
    await endedMeeting(mvm, 'old');
    const database = new DatabaseSync(databaseFile(mvm.dataDir));
    database.exec('pragma secure_delete = ON; delete from chatMessages');
    database.close();
    // A running server's files are what a crash leaves.
    const dataDir = temporaryFolder();
    cpSync(mvm.dataDir, dataDir, { recursive: true });
    expect(bytesIn(dataDir)).toContain('old-chat-');
    expect(await stored(await start({ dataDir }), 'old')).not.toContain('chat');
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
    expect(await mvm.readStored()).not.toContain('planted');
  });
});
