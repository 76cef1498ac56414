import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { emptyStores, storedKeys } from '../../testing/stores.ts';
import { temporaryFolder } from '../../testing/test-server.ts';
import { PAGE_KEYS } from './file-store.ts';
import { openFileStore } from './open.ts';

async function emptyStore() {
  const options = { dataDir: temporaryFolder(), ...(await emptyStores()) };
  return { options, store: await openFileStore(options) };
}

test.each([0, 1, 9_000_000])('%i bytes come back as they were put, until they are deleted', async (size) => {
  const { store } = await emptyStore();
  const content = randomBytes(size);
  expect(await store.put('a', [content.subarray(0, 70_000), content.subarray(70_000)])).toBe(size);
  expect((await buffer(await store.get('a'))).equals(content)).toBe(true);
  await store.delete('a');
  await store.delete('a');
  expect(await store.get('a')).toBeUndefined();
});

test('a source that fails gives its own error, and deleting leaves nothing', async () => {
  const { store, options } = await emptyStore();
  const cut = new Error('cut');
  async function* cutShort() {
    yield Buffer.alloc(6_000_000);
    throw cut;
  }
  await expect(store.put('a', cutShort())).rejects.toBe(cut);
  await store.delete('a');
  expect(await storedKeys(options)).toEqual([]);
  expect(readdirSync(options.dataDir).filter((name) => name !== 'files')).toEqual([]);
});

test('keys come in pages, and none is missed while earlier ones are deleted', { timeout: 120_000 }, async () => {
  const { store } = await emptyStore();
  const keys = Array.from({ length: PAGE_KEYS + 2 }, (_, index) => `key-${index}`);
  for (let at = 0; at < keys.length; at += 20)
    await Promise.all(keys.slice(at, at + 20).map((key) => store.put(key, [])));
  const pages = [];
  for await (const page of store.keys()) {
    pages.push(page);
    for (const key of [page[0], page.at(-1)]) await store.delete(key);
  }
  expect(pages.map(({ length }) => length)).toEqual([PAGE_KEYS, 2]);
  expect(pages.flat().sort()).toEqual(keys.sort());
});
