import { expect, test } from 'vitest';
import { refused } from '../../testing/client.ts';
import { databaseOf } from '../../testing/stores.ts';
import { testServers } from '../../testing/test-server.ts';

const start = testServers();

test('text that a database can’t hold is stored with those characters replaced, and is found again', async () => {
  const db = await databaseOf(await start());
  const name = 'a\0b\ud800c😀';
  await db.transaction().execute((db) => db.insertInto('switches').values({ name }).execute());
  expect(await db.selectFrom('switches').selectAll().where('name', '=', name).execute()).toEqual([
    { name: 'a\ufffdb\ufffdc😀' },
  ]);
});

test('such text in an id, and the largest cursor, are no failure', async () => {
  const mvm = await start();
  const { id, hostToken: token } = await mvm.meeting();
  expect(await mvm.call('getMeeting', { id: `${id}%00`, token })).toEqual(refused('meeting_not_found'));
  expect(await mvm.call('openFile', { id, token, fileId: '%00' })).toEqual(refused('file_not_found'));
  for (const name of ['captionHistory', 'chatHistory', 'getNote'])
    await mvm.ok(name, { id, token, query: `?after=${Number.MAX_SAFE_INTEGER}` });
});
