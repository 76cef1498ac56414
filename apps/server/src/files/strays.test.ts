import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { RETENTION_MS } from '@mvm/protocol';
import { expect, test } from 'vitest';
import { copyLastingRecords } from '../cli/operator/lasting-records.ts';
import { MINUTE_MS, timestamp } from '../platform/clock.ts';
import { openFileStore } from '../platform/file-store/open.ts';
import { fileForm } from '../testing/client.ts';
import { runMvm } from '../testing/command.ts';
import { databaseOf, emptyStores, storedKeys } from '../testing/stores.ts';
import { temporaryFolder, testServers } from '../testing/test-server.ts';
import { FileKeys } from './keys.ts';
import { Ledger } from './ledger.ts';
import { SLOT_MS } from './shelf.ts';

const start = testServers();

async function serverWithFile() {
  const mvm = await start();
  const file = await (await mvm.meeting({ start: false })).asHost('uploadFile', fileForm());
  return { mvm, file };
}

/** An empty database, with the files of `mvm`. */
async function onSameFiles({ dataDir, s3Url }) {
  const options = { ...(await emptyStores()), dataDir: temporaryFolder(), s3Url };
  if (!s3Url) cpSync(join(dataDir, 'files'), join(options.dataDir, 'files'), { recursive: true });
  return options;
}

test('an upload whose server died goes once it can’t be arriving any more, and can then get no record', async () => {
  const { mvm, file } = await serverWithFile();
  const db = await databaseOf(mvm);
  const id = randomUUID();
  await new Ledger(db).add([{ id, meetingId: file.meetingId, bytes: 9, keepUntil: timestamp(mvm.clock, SLOT_MS) }]);
  await (await openFileStore(mvm)).put((await FileKeys.load(db)).of(id), [Buffer.from('half')]);

  await mvm.restart(SLOT_MS - MINUTE_MS);
  expect(await storedKeys(mvm)).toHaveLength(2);
  await mvm.clock.advance(MINUTE_MS);
  expect(await storedKeys(mvm)).toEqual([expect.stringContaining(file.id)]);
  await expect(new Ledger(db).settle(id, 4)).rejects.toThrow();
  expect(mvm.logs).toEqual([]);
});

test('files that a restored backup has forgotten go after a warning and 24 hours', async () => {
  const { mvm } = await serverWithFile();
  const options = await onSameFiles(mvm);
  await copyLastingRecords(await databaseOf(mvm), await databaseOf(options));

  const restored = await start(options);
  await restored.clock.advance(RETENTION_MS - MINUTE_MS);
  expect(await storedKeys(restored)).toHaveLength(1);
  await restored.clock.advance(MINUTE_MS);
  expect(await storedKeys(restored)).toEqual([]);
  expect(restored.logs).toEqual([expect.stringMatching(/"files":1.*go in 24 hours/)]);
});

test('another database’s files stay until the operator deletes them, and other things stay for good', async () => {
  const other = await start(await onSameFiles((await serverWithFile()).mvm));
  const own = await (await other.meeting({ start: false })).asHost('uploadFile', fileForm());
  await (await openFileStore(other)).put('mvm.tar', [Buffer.from('not a shared file')]);
  for (let day = 0; day < 3; day++) await other.clock.advance(RETENTION_MS);
  expect(other.logs[0]).toMatch(/"files":1.*mvm foreign-files/);

  const settings = { MVM_DATA_DIR: '.', MVM_DATABASE_URL: other.databaseUrl, MVM_S3_URL: other.s3Url };
  const run = async (...flags) => (await runMvm(other.dataDir, ['foreign-files', ...flags], settings)).stdout;
  expect(await run()).toMatch(/: 1\.\n.*--delete/);
  expect(await storedKeys(other)).toHaveLength(3);
  expect(JSON.parse(await run('--delete', '--json'))).toEqual({ files: 1, deleted: true });
  expect((await storedKeys(other)).sort()).toEqual([expect.stringContaining(own.id), 'mvm.tar']);
});
