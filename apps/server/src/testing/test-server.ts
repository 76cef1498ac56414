import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startLiveKit } from '../media/livekit/start.ts';
import { startServer } from '../server.ts';
import { Client } from './client.ts';
import { ManualClock } from './manual-clock.ts';
import { ScriptedCaptioner } from './scripted-captioner.ts';
import { dumpOf, emptyStores, emptyValkey } from './stores.ts';

/** The first run on a machine may have to build LiveKit. */
const LIVEKIT_TIMEOUT_MS = 600_000;

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'mvm-server-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Every byte of every file in a folder, as text. */
export const bytesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'latin1'))
    .join('');

/** Runs one LiveKit for the test file. The returned function starts a server on it for the current test. */
export function testServers() {
  let livekit;
  beforeAll(async () => void (livekit = await startLiveKit()), LIVEKIT_TIMEOUT_MS);
  afterAll(() => livekit?.stop());

  return async function start(overrides = {}) {
    const folder = temporaryFolder();
    const logs = [];
    const options = {
      host: '127.0.0.1',
      port: 0,
      dataDir: join(folder, 'data'),
      webDir: join(folder, 'web'),
      livekit,
      reservesDisk: false,
      captioner: new ScriptedCaptioner(),
      clock: new ManualClock(),
      logStream: { write: (line) => logs.push(line) },
      // A test that brings a data folder or a database brings all of its stores.
      ...(overrides.dataDir || 'databaseUrl' in overrides
        ? {}
        : { ...(await emptyStores()), ...(await emptyValkey()) }),
      ...overrides,
    };
    mkdirSync(options.webDir, { recursive: true });
    const server = await startServer(options);
    onTestFinished(() => server.close());

    return Object.assign(new Client(`http://127.0.0.1:${server.port}`), options, {
      server,
      logs,
      /** Stops this server, and starts another on the same data after `downMs`. */
      async restart(downMs = 0) {
        await server.close();
        await options.clock.advance(downMs);
        return start({ ...options, captioner: new ScriptedCaptioner() });
      },
      readStored: async () => (options.databaseUrl ? dumpOf(options) : bytesIn(options.dataDir)),
    });
  };
}
