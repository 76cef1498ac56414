import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { cachePath } from './cache-path.ts';
import { matchesChecksum } from './checksum.ts';
import { hubFile } from './hub-file.ts';
import { impostorIn } from './impostor.ts';
import { serveHub } from './testing/loopback.ts';

vi.mock('./checksum.ts', { spy: true });

const sumOf = (content) => createHash('sha256').update(content).digest('hex');
const CONTENT = 'the weights';
const PIN = { sha256: sumOf(CONTENT), size: CONTENT.length, revision: 'abc123' };
const PAGE = '<!DOCTYPE html>\n<html><body>Please sign in</body></html>';

const place = () => cachePath('models', 'owner/model', 'weights.bin');
const fetched = async (pin?) => readFile(await hubFile('owner/model', 'weights.bin', pin), 'utf8');

async function put(content, path = place()) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

describe.each([
  ['pinned', PIN],
  ['unpinned', undefined],
])('a file that is %s', (_, pin) => {
  const IMPOSTORS = [
    ['a web page', PAGE],
    ['a web page', `\ufeff\r\n<HTML>${PAGE}`],
    ['a web page', 'Blocked. <script>location = "/login"</script>'],
    ['a Git LFS pointer', `version https://git-lfs.github.com/spec/v1\noid sha256:${PIN.sha256}\n`],
    ['an error message', '{"error": "Too many requests"}'],
    ['an empty file', ''],
  ];

  test.each(IMPOSTORS)('is not kept when it is %s, even with a fitting ETag', async (name, impostor) => {
    let body = impostor;
    await serveHub((_, response) => response.writeHead(200, { etag: `"${sumOf(body)}"` }).end(body));
    await expect(fetched(pin)).rejects.toThrow(`gave ${name} in place of the file`);
    expect(await readdir(dirname(place()))).toEqual([]);
    body = CONTENT;
    expect(await fetched(pin)).toBe(CONTENT);
  });

  test.each(IMPOSTORS)('is fetched again when the cache holds %s', async (_, impostor) => {
    await serveHub((_, response) => response.end(CONTENT));
    await put(impostor);
    expect(await Promise.all([fetched(pin), fetched(pin)])).toEqual([CONTENT, CONTENT]);
  });

  test('keeps the bytes that it has when a sign-in page comes between', async () => {
    await serveHub((_, response) => response.end(PAGE));
    await put('the wei', `${place()}.part`);
    await expect(fetched(pin)).rejects.toThrow('a web page');
    expect(await readFile(`${place()}.part`, 'utf8')).toBe('the wei');
  });
});

describe('a pin', () => {
  test("outranks the mirror's own sum", async () => {
    await serveHub((_, response) => response.writeHead(200, { etag: `"${sumOf('the WEIGHTS')}"` }).end('the WEIGHTS'));
    await expect(fetched(PIN)).rejects.toThrow('wrong checksum');
  });

  test('names a revision, and a mirror that has only the newest will do', async () => {
    const urls = [];
    await serveHub(({ url }, response) => {
      urls.push(url);
      response.writeHead(url.includes('/main/') ? 200 : 404).end(CONTENT);
    });
    expect(await fetched(PIN)).toBe(CONTENT);
    expect(urls).toEqual(['abc123', 'main'].map((revision) => `/owner/model/resolve/${revision}/weights.bin`));
  });

  test.each(['the wei', 'the WEIGHTS'])('replaces the cached %j, but not before the hub answers', async (cached) => {
    let status = 403;
    await serveHub((_, response) => response.writeHead(status).end(CONTENT));
    await put(cached);
    await expect(fetched(PIN)).rejects.toThrow('HTTP 403');
    expect(await readFile(place(), 'utf8')).toBe(cached);
    status = 200;
    expect(await fetched(PIN)).toBe(CONTENT);
  });

  test('takes a file that was put in the cache with no network, and hashes it only once', async () => {
    (await serveHub(() => {})).stop();
    await put(CONTENT);
    vi.mocked(matchesChecksum).mockClear();
    for (let start = 0; start < 3; start++) expect(await fetched(PIN)).toBe(CONTENT);
    expect(matchesChecksum).toHaveBeenCalledOnce();
  });

  test('notices a change to a file that it has checked', async () => {
    await serveHub((_, response) => response.end(CONTENT));
    await fetched(PIN);
    await put('the weights, and more');
    expect(await fetched(PIN)).toBe(CONTENT);
  });

  test.each([
    ['gzip', gzipSync(CONTENT), {}],
    ['a content encoding', gzipSync(CONTENT), { 'content-encoding': 'gzip' }],
  ])('is of the unpacked file, when that travels as %s', async (_, body, headers) => {
    await serveHub(({ url }, response) => response.writeHead(url.endsWith('.gz') ? 200 : 404, headers).end(body));
    expect(await fetched({ ...PIN, packed: true })).toBe(CONTENT);
  });
});

test('no safetensors file is taken for a page, whatever the length of its header', () => {
  const isTaken = (length) => {
    const start = Buffer.alloc(8);
    start.writeUInt32LE(length);
    return impostorIn(Buffer.concat([start, Buffer.from('{"__metadata__":{"card":"<html>"}}')])) !== undefined;
  };
  expect(isTaken(Buffer.from('<a').readUInt16LE())).toBe(false);
  fc.assert(
    fc.property(fc.nat(), (length) => !isTaken(length)),
    { seed: 1 },
  );
});
