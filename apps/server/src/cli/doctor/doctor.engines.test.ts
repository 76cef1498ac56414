import { Redis } from 'ioredis';
import { expect, onTestFinished, test } from 'vitest';
import { startLiveKit } from '../../media/livekit/start.ts';
import { runMvm } from '../../testing/command.ts';
import { startValkey } from '../../testing/engines.ts';
import { emptyStores, storedKeys } from '../../testing/stores.ts';
import { temporaryFolder } from '../../testing/test-server.ts';
import { checkValkey } from './stores.ts';

test('mvm doctor tries the engines of many machines, and names the setting of each that fails', async () => {
  const [stores, valkey, livekit] = await Promise.all([emptyStores(), startValkey(), startLiveKit()]);
  const stop = () => Promise.all([valkey.stop(), livekit.stop()]);
  onTestFinished(stop);
  const settings = {
    MVM_DATABASE_URL: stores.databaseUrl,
    MVM_S3_URL: stores.s3Url,
    MVM_REDIS_URL: valkey.url,
    MVM_LIVEKIT_URL: livekit.access.url,
    MVM_LIVEKIT_KEY: livekit.access.apiKey,
    MVM_LIVEKIT_SECRET: livekit.access.apiSecret,
  };
  const doctor = async (changes?) => (await runMvm(temporaryFolder(), ['doctor'], { ...settings, ...changes })).stdout;

  expect(await doctor()).toMatch(
    /^ok +Database +PostgreSQL.*\nok +Files.*bucket\nok +Valkey.*\n.*\nok +LiveKit +http/m,
  );
  expect(await storedKeys({ ...stores, dataDir: temporaryFolder() })).toEqual([]);

  const client = new Redis(valkey.url);
  await client.config('SET', 'maxmemory-policy', 'allkeys-lru');
  await client.quit();
  await expect(checkValkey(valkey.url)).rejects.toThrow('noeviction');

  await stop();
  const printed = await doctor({
    MVM_DATABASE_URL: Object.assign(new URL(stores.databaseUrl), { pathname: '/missing' }).href,
    MVM_S3_URL: Object.assign(new URL(stores.s3Url), { password: 'wrong-secret' }).href,
  });
  for (const setting of ['DATABASE', 'S3', 'REDIS', 'LIVEKIT']) {
    expect(printed).toMatch(new RegExp(`^FAIL .*MVM_${setting}_URL`, 'm'));
  }
  expect(printed).not.toContain('wrong-secret');
}, 120_000);
