import { onTestFinished } from 'vitest';
import { startWorker } from '../worker.ts';
import { startValkey } from './engines.ts';
import { ManualClock } from './manual-clock.ts';
import { ScriptedCaptioner } from './scripted-captioner.ts';
import { emptyStores } from './stores.ts';
import { temporaryFolder, testServers } from './test-server.ts';

/** The returned function starts two servers on one database, bucket, Valkey and clock. */
export function testClusters() {
  const start = testServers();

  return async () => {
    const valkey = await startValkey();
    onTestFinished(() => valkey.stop());
    const shared = { ...(await emptyStores()), redisUrl: valkey.url, clock: new ManualClock(), captioner: undefined };
    const addServer = (overrides?) => start({ ...shared, ...overrides, dataDir: temporaryFolder() });
    const [a, b] = await Promise.all([addServer(), addServer()]);

    async function addWorker(meetings = 1) {
      const captioner = new ScriptedCaptioner();
      const worker = await startWorker({ ...shared, captioner, meetings, logLevel: 'silent' });
      onTestFinished(() => worker.close());
      return Object.assign(captioner, worker);
    }
    return { a, b, valkey, clock: shared.clock, addServer, addWorker };
  };
}
