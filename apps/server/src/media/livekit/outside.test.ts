import { RoomServiceClient } from 'livekit-server-sdk';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { liveKitConfig, LOOPBACK } from './config.ts';
import { obtainLiveKit } from './obtain.ts';
import { useOutsideLiveKit } from './outside.ts';
import { tryPort } from './ports.ts';
import { LiveKitProcess } from './process.ts';

let program;
beforeAll(async () => void (program = await obtainLiveKit()), 600_000);

async function operatorsLiveKit(rtc = {}) {
  const access = {
    url: `http://${LOOPBACK}:${await tryPort('tcp', LOOPBACK)}`,
    apiKey: 'key',
    apiSecret: 's'.repeat(32),
  };
  const config = liveKitConfig(access, { loopbackUdpPort: await tryPort('udp', LOOPBACK) });
  const livekit = new LiveKitProcess(program, { ...config, rtc: { ...config.rtc, ...rtc } }, access.url);
  onTestFinished(() => livekit.stop());
  await livekit.ready();
  return { access, livekit };
}

test('an outside LiveKit is tried without a trace, and a wrong key is told from a wrong address', async () => {
  const { access, livekit } = await operatorsLiveKit();
  await useOutsideLiveKit(access);
  expect(await new RoomServiceClient(access.url, access.apiKey, access.apiSecret).listRooms()).toEqual([]);
  await expect(useOutsideLiveKit({ ...access, apiSecret: 'wrong' })).rejects.toThrow('MVM_LIVEKIT_SECRET');
  await livekit.stop();
  await expect(useOutsideLiveKit(access)).rejects.toThrow('MVM_LIVEKIT_URL');
});

test("one that names third parties' STUN servers, as LiveKit does by default, is refused", async () => {
  const { access } = await operatorsLiveKit({ stun_servers: [] });
  await expect(useOutsideLiveKit(access)).rejects.toThrow('rtc.stun_servers');
});
