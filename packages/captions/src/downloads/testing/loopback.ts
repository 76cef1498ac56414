import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';

// A developer's proxy can't reach this machine's loopback.
for (const name of ['http_proxy', 'HTTP_PROXY']) Reflect.deleteProperty(process.env, name);

/** A server on loopback that lasts as long as the test. */
export async function serve(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const stop = () => void server.close().closeAllConnections();
  onTestFinished(stop);
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop };
}

export async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'mvm-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Points the hub at a loopback server, and the cache at an empty folder. */
export async function serveHub(listener: RequestListener) {
  const hub = await serve(listener);
  vi.stubEnv('HF_ENDPOINT', hub.url);
  vi.stubEnv('XDG_CACHE_HOME', await tempFolder());
  onTestFinished(() => void vi.unstubAllEnvs());
  return hub;
}
