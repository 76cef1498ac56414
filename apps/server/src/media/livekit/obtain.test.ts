import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { create } from 'tar';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { obtainLiveKit } from './obtain.ts';
import { buildFromSource, fetchRelease, LIVEKIT_VERSION } from './sources.ts';

const ARCHIVE = `livekit_${LIVEKIT_VERSION}_linux_amd64.tar.gz`;
let folder, path;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'mvm-obtain-'));
  path = join(folder, 'cache', 'livekit-server');
  mkdirSync(join(folder, 'bin'));
  vi.stubEnv('PATH', join(folder, 'bin'));
  for (const name of ['http_proxy', 'HTTP_PROXY']) vi.stubEnv(name, '');
});

afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(folder, { recursive: true });
});

const writeScript = (file, body) => writeFileSync(join(folder, file), `#!/bin/sh\n${body}\n`, { mode: 0o755 });

/** A release as LiveKit's makers lay it out. */
async function publishRelease({ checksum } = {}) {
  writeScript('livekit-server', 'echo released');
  writeFileSync(join(folder, 'LICENSE'), 'Apache');
  await create({ gzip: true, cwd: folder, file: join(folder, ARCHIVE) }, ['LICENSE', 'livekit-server']);
  const archive = readFileSync(join(folder, ARCHIVE));
  checksum ??= createHash('sha256').update(archive).digest('hex');
  const files = {
    [`/${ARCHIVE}`]: archive,
    '/checksums.txt': Buffer.from(`${'1'.repeat(64)}  other.zip\n${checksum}  ${ARCHIVE}\n`),
  };
  const requests = [];
  const server = createServer(({ url }, reply) => {
    requests.push(url);
    // As a proxy, it is asked for whole addresses.
    const file = files[url.replace(/^http:\/\/[^/]+/, '')];
    reply.writeHead(file ? 200 : 404, { 'content-length': file?.length ?? 0 }).end(file);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const releaseUrl = `http://127.0.0.1:${server.address().port}`;
  const source = (options) => (to) => fetchRelease(to, { releaseUrl, system: 'linux-x64', ...options });
  return { releaseUrl, requests, source };
}

describe('obtainLiveKit', () => {
  test('prefers the one on PATH', async () => {
    const { source, requests } = await publishRelease();
    writeScript('bin/livekit-server', 'echo livekit-server version 1.100.0');
    expect(await obtainLiveKit({ path, sources: [source()] })).toBe(join(folder, 'bin/livekit-server'));
    expect(requests).toEqual([]);
  });

  test.each(['echo livekit-server version 1.9.12', 'exit 1'])('passes over one on PATH that does: %s', async (body) => {
    const { source } = await publishRelease();
    writeScript('bin/livekit-server', body);
    expect(await obtainLiveKit({ path, sources: [source()] })).toBe(path);
  });

  test('unpacks the release once, and keeps only the program', async () => {
    const { source, requests } = await publishRelease();
    const program = await obtainLiveKit({ path, sources: [source()] });
    expect(execFileSync(program, { encoding: 'utf8' })).toBe('released\n');
    expect(readdirSync(join(folder, 'cache'))).toEqual(['livekit-server']);

    requests.length = 0;
    expect(await obtainLiveKit({ path, sources: [source()] })).toBe(program);
    expect(requests).toEqual([]);
  });

  test('fetches the checksums and the archive through a proxy', async () => {
    const { source, releaseUrl, requests } = await publishRelease();
    vi.stubEnv('http_proxy', releaseUrl);
    const url = 'http://releases.invalid';
    expect(await obtainLiveKit({ path, sources: [source({ releaseUrl: url })] })).toBe(path);
    expect(requests).toEqual([`${url}/checksums.txt`, `${url}/${ARCHIVE}`]);
  });

  test('keeps nothing of an archive with the wrong checksum', async () => {
    const { source } = await publishRelease({ checksum: '0'.repeat(64) });
    await expect(obtainLiveKit({ path, sources: [source()] })).rejects.toThrow("Can't get LiveKit");
    expect(existsSync(path)).toBe(false);
  });

  test('turns to Go where there is no archive', async () => {
    const { source } = await publishRelease();
    writeScript('bin/go', 'echo "$@" > "$GOBIN/server"');
    const program = await obtainLiveKit({ path, sources: [source({ system: 'darwin-arm64' }), buildFromSource] });
    expect(readFileSync(program, 'utf8')).toContain(`livekit-server/cmd/server@v${LIVEKIT_VERSION}`);
  });

  test('names every cause and a remedy in one line when nothing works', async () => {
    const { source, releaseUrl } = await publishRelease();
    const sources = [source({ releaseUrl: `${releaseUrl}/gone` }), buildFromSource];
    await expect(obtainLiveKit({ path, sources })).rejects.toThrow(
      /^Can't get LiveKit.*HTTP 404.*out of reach; Go is not installed\)\. (Put|Run) .*$/,
    );
  });
});
