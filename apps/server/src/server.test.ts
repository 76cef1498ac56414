import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { Problem } from '@mvm/captions';
import { ROUTES } from '@mvm/protocol';
import { DatabaseSync } from '@photostructure/sqlite';
import { describe, expect, test } from 'vitest';
import { refused } from './testing/client.ts';
import { IN_A_FOLDER } from './testing/stores.ts';
import { temporaryFolder, testServers } from './testing/test-server.ts';

const start = testServers();

async function problemOf(options) {
  const error = await start(options).catch((error) => error);
  expect(error).toBeInstanceOf(Problem);
  expect(error.message).not.toContain('\n');
  return error.message;
}

describe('the operator is told of', () => {
  test('a port in use', async () => {
    const { port } = (await start()).server;
    expect(await problemOf({ port })).toMatch(`Port ${port} is in use`);
  });

  test('a data folder that can’t be written', async () => {
    const file = join(temporaryFolder(), 'file');
    writeFileSync(file, '');
    expect(await problemOf({ dataDir: join(file, 'data') })).toMatch(/Can't write .* MVM_DATA_DIR/);
  });

  test('a damaged database', async () => {
    const dataDir = temporaryFolder();
    writeFileSync(join(dataDir, 'mvm.sqlite'), 'not a database'.repeat(100));
    expect(await problemOf({ dataDir })).toMatch('is damaged');
  });

  test('a database from a newer release, which is left untouched', async () => {
    const { server, dataDir } = await start(IN_A_FOLDER);
    await server.close();
    const file = join(dataDir, 'mvm.sqlite');
    const database = new DatabaseSync(file);
    database.exec("insert into kysely_migration values ('999-later', '2099-01-01'); pragma wal_checkpoint");
    database.close();
    const before = readFileSync(file);
    expect(await problemOf({ dataDir })).toMatch('newer release');
    expect(readFileSync(file).equals(before)).toBe(true);
  });
});

test('every bad request gets a code and a message', async () => {
  const { url } = await start();
  async function send(path, body?, type = 'application/json') {
    const response = await fetch(
      url + path,
      body === undefined ? {} : { method: 'POST', headers: { 'content-type': type }, body },
    );
    return { status: response.status, body: await response.json() };
  }
  for (const body of ['{"username":', '', 'null', '[]', '{"__proto__":{}}', '['.repeat(30_000) + ']'.repeat(30_000)]) {
    expect(await send('/auth/signup', body)).toEqual(refused('invalid_request'));
  }
  expect(await send('/auth/signup', `"${'x'.repeat(100_000)}"`)).toEqual(refused('too_large'));
  expect(await send('/auth/signup', 'a=b', 'text/plain')).toEqual(refused('unsupported_media_type'));
  expect(await send('/meetings/%E0%A4')).toEqual(refused('invalid_request'));
  expect(await send('/nowhere')).toEqual(refused('not_found'));
  expect(await send('/nowhere', '{}')).toEqual(refused('not_found'));
});

test('a route without a body accepts an empty one of any type', async () => {
  const mvm = await start();
  const { id, hostToken } = await mvm.meeting({ start: false });
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const headers = { authorization: `Bearer ${hostToken}`, 'content-type': type };
    expect((await fetch(`${mvm.url}/meetings/${id}/start`, { method: 'POST', headers })).status).toBe(200);
  }
});

test('the OpenAPI document holds the protocol’s routes and no others', async () => {
  const { paths } = await (await fetch(`${(await start()).url}/openapi.json`)).json();
  const names = Object.values(paths).flatMap((methods) => Object.values(methods).map(({ operationId }) => operationId));
  expect(names.sort()).toEqual(Object.keys(ROUTES).sort());
  expect(paths['/meetings'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: expect.arrayContaining(['title']),
    properties: {
      title: { minLength: 1, maxLength: 80 },
      languages: { items: { pattern: expect.stringMatching('ja') } },
    },
  });
});

describe('the web app', () => {
  const SCRIPT = `/_expo/static/js/web/index-${'0a'.repeat(16)}.js`;

  async function site() {
    const mvm = await start();
    mkdirSync(dirname(join(mvm.webDir, SCRIPT)), { recursive: true });
    writeFileSync(join(mvm.webDir, 'index.html'), '<p>page');
    writeFileSync(join(mvm.webDir, SCRIPT), 'script');
    writeFileSync(join(mvm.webDir, `${SCRIPT}.br`), brotliCompressSync('script'));
    return (path, encoding = 'br') => fetch(mvm.url + path, { headers: { 'accept-encoding': encoding } });
  }

  test('has one page for its paths, never cached, under a strict policy', async () => {
    const get = await site();
    for (const path of ['/', '/j/ABCDEFGHJ/?from=mail', '/app/meetings/1']) {
      const page = await get(path);
      expect(await page.text()).toBe('<p>page');
      expect(page.headers.get('cache-control')).toBe('no-cache');
      expect(page.headers.get('content-security-policy')).toMatch(/script-src 'self'( 'sha256-[^']+')?;/);
      expect(page.headers.get('content-security-policy')).not.toMatch(/upgrade-insecure|https:/);
    }
  });

  test('has hashed files that are compressed if the browser can take it, and cached for good', async () => {
    const get = await site();
    for (const [accepted, used] of [
      ['br', 'br'],
      ['identity', null],
    ]) {
      const script = await get(SCRIPT, accepted);
      expect(await script.text()).toBe('script');
      expect(script.headers.get('content-encoding')).toBe(used);
      expect(script.headers.get('content-type')).toMatch('javascript');
      expect(script.headers.get('cache-control')).toMatch('immutable');
    }
  });

  test('serves nothing from outside its folder, and lists none', async () => {
    const get = await site();
    for (const path of ['/..%2Fdata%2Fmvm.sqlite', '/%2e%2e%5Cdata%5Cmvm.sqlite', '/_expo/', '/missing.js']) {
      expect(await (await get(path)).json()).toMatchObject({ code: 'not_found' });
    }
  });
});
