import { randomUUID } from 'node:crypto';
import { liveKitConfig } from '../../apps/server/src/media/livekit/config.ts';
import { obtainLiveKit } from '../../apps/server/src/media/livekit/obtain.ts';
import { LiveKitProcess } from '../../apps/server/src/media/livekit/process.ts';
import { startPostgres, startS3, startValkey } from '../../apps/server/src/testing/engines.ts';
import { freePort, HOST } from '../../apps/server/src/testing/engines/engine.ts';

/** All that many machines share, with two LiveKits that act as one. Each of `settings` leads to one of those. */
export async function startSharedEngines({ durable = false } = {}) {
  const [postgres, s3, valkey] = await Promise.all([startPostgres({ durable }), startS3(), startValkey()]);
  const keys = { apiKey: 'mvm', apiSecret: randomUUID() };

  async function startLiveKitNode() {
    const url = `http://${HOST}:${await freePort()}`;
    const config = liveKitConfig({ url, ...keys }, { loopbackUdpPort: await freePort() });
    const node = new LiveKitProcess(
      await obtainLiveKit(),
      { ...config, redis: { address: new URL(valkey.url).host } },
      url,
    );
    await node.ready();
    const settings = {
      MVM_DATABASE_URL: postgres.url,
      MVM_S3_URL: s3.url,
      MVM_REDIS_URL: valkey.url,
      MVM_LIVEKIT_URL: url,
      MVM_LIVEKIT_KEY: keys.apiKey,
      MVM_LIVEKIT_SECRET: keys.apiSecret,
    };
    return { settings, stop: () => node.stop() };
  }
  const [first, second] = await Promise.all([startLiveKitNode(), startLiveKitNode()]);

  return {
    settings: [first.settings, second.settings] as const,
    stop: () => Promise.all([first, second, postgres, s3, valkey].map((engine) => engine.stop())),
  };
}
