import { obtainLiveKit } from '../../media/livekit/obtain.ts';
import { useOutsideLiveKit } from '../../media/livekit/outside.ts';
import { startLiveKit } from '../../media/livekit/start.ts';
import { openTurnGate } from '../../media/turn/gate.ts';
import { serveMetrics } from '../../monitoring/metrics-port.ts';
import { outsideLiveKitOf, type Settings } from '../../platform/settings.ts';
import { checkPorts } from '../preflight.ts';
import { planReach, type Reach } from '../reach.ts';
import { checkCertificate, checkMediaAddress, checkPublicAddress, checkTurn } from './as-a-guest.ts';
import { isServing, openStandIn } from './health.ts';
import { check, reportFailure } from './report.ts';

async function checkAsAGuest({ publicUrl, tls, media }: Reach, hasLiveKit: boolean): Promise<void> {
  if (!publicUrl) return;
  await check('Public address', () => checkPublicAddress(publicUrl));
  await check('Certificate', () => checkCertificate(publicUrl, tls?.authority));
  if (!media || !hasLiveKit) return;
  const { turn } = media;
  await check('Media address', () => checkMediaAddress(media));
  if (turn) await check('TURN', () => checkTurn(`https://${turn.domain}`));
}

/** Checks the server that is running or, if none is, opens its ports for a moment and checks those. */
export async function checkNetwork(settings: Settings): Promise<void> {
  const reach = await planReach(settings).catch((error: unknown) => reportFailure('Public address', error));
  const running = reach && (await isServing(reach)) ? reach : undefined;
  const closers: (() => unknown)[] = [];
  let rehearsed: Reach | undefined;

  if (reach) {
    await check('Ports', async () => {
      if (running) return `a server is running on ${reach.host}:${reach.port}`;
      await checkPorts(reach);
      await serveMetrics(settings);
      closers.push(await openStandIn(reach));
      rehearsed = reach;
      const ports = [reach.port, reach.media?.port, reach.media?.turn?.port, settings.metricsPort];
      return `free: ${ports.filter((port) => port !== undefined).join(', ')}`;
    });
  }
  const hasLiveKit = await check('LiveKit', async () => {
    const outside = outsideLiveKitOf(settings);
    if (outside) return (await useOutsideLiveKit(outside)).access.url;
    const program = await obtainLiveKit();
    const media = rehearsed?.media;
    const livekit = await startLiveKit({ program, media });
    closers.push(() => livekit.stop());
    if (media?.turn) closers.push(await openTurnGate(media, media.turn));
    return program;
  });

  const open = running ?? rehearsed;
  if (open) await checkAsAGuest(open, hasLiveKit);
  for (const close of closers) await close();
}
