import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import { expect, test } from 'vitest';
import { fileForm, PASSWORD, typing } from '../../testing/client.ts';
import { ManualClock } from '../../testing/manual-clock.ts';
import { temporaryFolder, testServers } from '../../testing/test-server.ts';

const start = testServers();

/** What the people in the fixture hold. */
const WRITTEN_AT = Date.parse('2027-01-04T09:00:00Z');
const USERNAME = '21ea37d4-3f0b-4697';
const INSTALLATION = '3c1f6b0e-52a7-4d19-8e44-b7a09d2c6f15';
const id = '968e91ab-37e0-422c-9663-1e790f68df4d';
const fileId = '7dc9299a-436b-4ac4-a61e-c048426d6506';
const host = { id, token: 'S8psaaI8atJTEi4xnend-923gbQW97eusriQZ5xS8gw' };
const guest = { id, token: 'YiWMNna6VyObf8T76Ut5NelxQEo4l4-YbFiMK1djhx4' };

function firstDataFolder() {
  const dataDir = temporaryFolder();
  const dump = readFileSync(new URL('../../testing/first-schema.sql', import.meta.url), 'utf8');
  const database = new DatabaseSync(join(dataDir, 'mvm.sqlite'));
  database.exec(`pragma foreign_keys = OFF; ${dump}`);
  database.close();
  mkdirSync(join(dataDir, 'files'));
  writeFileSync(join(dataDir, 'files', `mvm.${INSTALLATION}.${fileId}`), 'first-file-');
  return dataDir;
}

test('a data folder in the first schema opens with all that it held, and its meeting goes on', async () => {
  const mvm = await start({ dataDir: firstDataFolder(), clock: new ManualClock(WRITTEN_AT) });
  await mvm.ok('signIn', { body: { username: USERNAME, password: PASSWORD } });
  expect(await mvm.ok('listMeetings', host)).toMatchObject([
    { id, code: 'JR92MRY1Y', state: 'live' },
    { title: '来週の会議', languages: ['ja', 'zh'], autoAdmit: false, startAt: '2027-01-11T09:00:00Z' },
  ]);
  expect((await mvm.ok('getTerms', host)).terms).toMatchObject([{ text: 'first-term-' }]);
  expect((await mvm.ok('captionHistory', guest)).lines).toMatchObject([{ sourceText: 'first-speech-' }]);
  expect((await mvm.ok('chatHistory', guest)).messages).toMatchObject([{ text: 'first-chat-' }]);
  expect((await mvm.ok('getNote', guest)).contentJson).toContain('first-note-');
  expect(String(await mvm.ok('openFile', { ...guest, fileId }))).toBe('first-file-');

  const { snapshot, send } = await mvm.connect(guest);
  expect(snapshot.self).toMatchObject({ displayName: 'first-name-', status: 'joined' });
  expect(await send('chat.send', { id: 'b', text: 'Again' })).toEqual({ ok: true });
  expect(await send('note.save', { version: 1, clientId: 'b', steps: [typing('Again')] })).toEqual({ ok: true });
  expect(await send('hand.set', { raised: true })).toEqual({ ok: true });
  await mvm.ok('uploadFile', { ...guest, body: fileForm() });
  await mvm.enterAsHost(await mvm.meeting());
  await mvm.ok('endMeeting', host);
  const next = await mvm.ok('meetAgain', host);
  expect(next).toMatchObject({ code: 'JR92MRY1Y', state: 'scheduled' });
  expect((await mvm.ok('getTerms', { ...host, id: next.id })).terms).toMatchObject([{ text: 'first-term-' }]);
  expect(mvm.logs).toEqual([]);
});
