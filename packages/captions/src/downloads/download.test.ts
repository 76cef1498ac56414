import { createHash } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { Problem } from '../problem.ts';
import { download } from './download.ts';
import { hubFile } from './hub-file.ts';
import { serve, serveHub, tempFolder } from './testing/loopback.ts';

const CONTENT = Array.from({ length: 3000 }, (_, index) => index).join(',');
const sha256 = createHash('sha256').update(CONTENT).digest('hex');
const target = async () => join(await tempFolder(), 'file.bin');

/** Serves `file.content` by ranges, and cuts each connection once `file.cutAfter` bytes have reached `file.path`. */
async function fileServer(settings = {}) {
  const file = { content: CONTENT, etag: '"1"', cutAfter: Infinity, ranges: true, starts: [], ...settings };
  const server = await serve(({ headers }, response) => {
    const resumed = file.ranges && headers.range && (headers['if-range'] ?? file.etag) === file.etag;
    const start = resumed ? Number(/\d+/.exec(headers.range)[0]) : 0;
    const { length } = file.content;
    file.starts.push(start);
    if (start >= length) return response.writeHead(416).end();
    if (resumed) response.setHeader('content-range', `bytes ${start}-${length - 1}/${length}`);
    response.writeHead(resumed ? 206 : 200, { etag: file.etag, 'content-length': length - start });
    if (start + file.cutAfter >= length) return response.end(file.content.slice(start));
    response.write(file.content.slice(start, start + file.cutAfter));
    // When a connection breaks, `fetch` throws away what it has not yet handed over.
    const part = () => statSync(`${file.path}.part`);
    const askedAt = part().mtimeMs;
    const arrived = () => part().mtimeMs > askedAt && part().size === start + file.cutAfter;
    const cut = () => response.destroy();
    vi.waitUntil(arrived, 3000).then(cut, cut);
  });
  return Object.assign(file, server);
}

describe('download', () => {
  test('goes on from where each cut connection ended, and then needs no network', async () => {
    const path = await target();
    const server = await fileServer({ cutAfter: 2500, path });
    await download(server.url, path, { sha256 });
    expect(await readFile(path, 'utf8')).toBe(CONTENT);
    expect(server.starts.filter((start) => start === 0)).toHaveLength(1);
    expect(await readdir(dirname(path))).toEqual(['file.bin']);
    server.stop();
    expect(await download(server.url, path)).toBe(path);
  });

  test('gives up when tries gain nothing, and a later run resumes', async () => {
    const path = await target();
    const server = await fileServer({ cutAfter: 2500, ranges: false, path });
    await expect(download(server.url, path)).rejects.toThrow(Problem);
    expect(existsSync(path)).toBe(false);
    Object.assign(server, { cutAfter: Infinity, ranges: true });
    await download(server.url, path, { sha256 });
    expect(server.starts.at(-1)).toBe(2500);
  });

  test('starts again if the file changed between runs', async () => {
    const [server, path] = [await fileServer({ etag: '"2"' }), await target()];
    await writeFile(`${path}.part`, 'old');
    await writeFile(`${path}.part.version`, '"1"');
    expect(await readFile(await download(server.url, path), 'utf8')).toBe(CONTENT);
  });

  test.each(['damaged', CONTENT + 'too long'])('recovers from bad kept bytes (%#)', async (kept) => {
    const [server, path] = [await fileServer(), await target()];
    await writeFile(`${path}.part`, kept);
    expect(await readFile(await download(server.url, path, { sha256 }), 'utf8')).toBe(CONTENT);
  });

  test('keeps nothing of a file with the wrong checksum', async () => {
    const [server, path] = [await fileServer({ content: 'something else' }), await target()];
    await expect(download(server.url, path, { sha256 })).rejects.toThrow(/wrong checksum/);
    expect(await readdir(dirname(path))).toEqual([]);
  });

  test.each([401, 403, 404])('asks only once after HTTP %i', async (status) => {
    let requests = 0;
    const { url } = await serve((_, response) => response.writeHead(status).end(String(++requests)));
    const path = await target();
    await expect(download(url, path)).rejects.toThrow(`HTTP ${status}`);
    expect(requests).toBe(1);
    expect(await readdir(dirname(path))).toEqual([]);
  });

  test('names a server that is not there', async () => {
    const server = await fileServer();
    server.stop();
    await expect(download(server.url, await target())).rejects.toThrow(/ECONNREFUSED.*Check the network/);
  });
});

function goToTomorrow() {
  vi.setSystemTime(Date.now() + 24 * 3_600_000);
  onTestFinished(() => void vi.useRealTimers());
}

describe('hubFile', () => {
  test("checks a large file against the sum on the hub's redirect", async () => {
    const storage = await fileServer({ content: 'tampered' });
    await serveHub(({ url }, response) => {
      if (url !== '/owner/model/resolve/main/weights.bin') return response.writeHead(404).end();
      response.writeHead(302, { location: storage.url, 'x-linked-etag': `"${sha256}"` }).end();
    });
    await expect(hubFile('owner/model', 'weights.bin')).rejects.toThrow(/wrong checksum/);
    storage.content = CONTENT;
    // A wrong copy is left alone for some hours.
    await expect(hubFile('owner/model', 'weights.bin')).rejects.toThrow(/wrong checksum/);
    goToTomorrow();
    const path = await hubFile('owner/model', 'weights.bin');
    expect(path.startsWith(process.env.XDG_CACHE_HOME)).toBe(true);
    expect(await readFile(path, 'utf8')).toBe(CONTENT);
  });

  test('checks a small file against its Git id', async () => {
    let body = 'goodbye\n';
    // From `echo hello | git hash-object --stdin`.
    const etag = '"ce013625030ba8dba906f756967f9e9ca394464a"';
    await serveHub((_, response) => response.writeHead(200, { etag }).end(body));
    await expect(hubFile('owner/model', 'config.json')).rejects.toThrow(/wrong checksum/);
    body = 'hello\n';
    goToTomorrow();
    expect(await readFile(await hubFile('owner/model', 'config.json'), 'utf8')).toBe(body);
  });

  test.each([
    [503, {}, []],
    [429, { 'retry-after': '1' }, [1, 1]],
    [429, { ratelimit: '"resolvers";r=0;t=0' }, [1, 1]],
  ])('asks again after HTTP %i with %o, for the sum and for the file', async (status, headers, waits) => {
    const said = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => said.mockRestore());
    const methods = [];
    await serveHub(({ method }, response) => {
      if (!methods.includes(method)) response.writeHead(status, headers);
      methods.push(method);
      response.end('content');
    });
    expect(await readFile(await hubFile('owner/model', 'config.json'), 'utf8')).toBe('content');
    expect(methods).toEqual(['HEAD', 'HEAD', 'GET', 'GET']);
    expect(said.mock.calls.flatMap(([line]) => /^Waiting (\d+) s/.exec(line)?.[1] ?? []).map(Number)).toEqual(waits);
  });

  test('gives up at once when asked to wait an hour', async () => {
    await serveHub((_, response) => response.writeHead(429, { 'retry-after': '3600' }).end());
    await expect(hubFile('owner/model', 'config.json')).rejects.toThrow('HTTP 429');
  });

  test.each(['../up', 'a/../../b', '/root', 'a b', ''])('refuses the name %j', async (repo) => {
    await serveHub((_, response) => response.end('content'));
    await expect(hubFile(repo, 'config.json')).rejects.toThrow(/OWNER\/MODEL/);
  });
});
