import { randomBytes } from 'node:crypto';
import { liveKitConfig, LOOPBACK, type MediaAddress } from './config.ts';
import type { LiveKit } from './livekit.ts';
import { obtainLiveKit } from './obtain.ts';
import { tryPort } from './ports.ts';
import { LiveKitProcess } from './process.ts';
import { Supervisor } from './supervisor.ts';

export interface LiveKitOptions {
  /** Opens media to other devices. By default it stays on loopback, on a free port. Its API always does. */
  media?: MediaAddress;
  /** The `livekit-server` to run. By default one is found or fetched. */
  program?: string;
  onProblem?: (message: string) => void;
}

/** Starts a LiveKit with fresh keys, and keeps it running until `stop`. */
export async function startLiveKit(options: LiveKitOptions = {}): Promise<LiveKit> {
  const program = options.program ?? (await obtainLiveKit());
  const access = {
    url: `http://${LOOPBACK}:${await tryPort('tcp', LOOPBACK)}`,
    apiKey: `API${randomBytes(6).toString('hex')}`,
    apiSecret: randomBytes(32).toString('hex'),
  };
  const config = liveKitConfig(access, options.media ?? { loopbackUdpPort: await tryPort('udp', LOOPBACK) });
  const supervisor = new Supervisor(access, () => new LiveKitProcess(program, config, access.url), options.onProblem);
  await supervisor.start();
  return supervisor;
}
