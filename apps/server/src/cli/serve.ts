import { openTurnGate } from '../media/turn/gate.ts';
import { serveMetrics } from '../monitoring/metrics-port.ts';
import { GIGABYTE, outsideLiveKitOf, type Settings } from '../platform/settings.ts';
import { announcement } from './announcement.ts';
import { stopRequest } from './exit.ts';
import { checkDataFolder, checkNoOtherServer, checkPorts } from './preflight.ts';
import { planReach } from './reach.ts';
import { type BuildWeb, prepareWebBuild } from './web-build.ts';

const onProblem = (message: string) => console.error(message);

/** Runs the server until it is asked to stop. */
export async function serve(settings: Settings, buildWeb?: BuildWeb): Promise<void> {
  // What can be refused at once comes before anything is built, fetched or even loaded.
  const { dataDir, logLevel, redisUrl, liveMeetings, recognizer, translator, threads } = settings;
  await checkDataFolder(dataDir);
  if (!redisUrl) await checkNoOtherServer(settings);
  const reach = await planReach(settings);
  await checkPorts(reach);
  const metrics = await serveMetrics(settings);

  const webDir = await prepareWebBuild(buildWeb, settings);
  const [{ startLiveKit }, { useOutsideLiveKit }, { startCaptioner }] = await Promise.all([
    import('../media/livekit/start.ts'),
    import('../media/livekit/outside.ts'),
    import('../captions/captioner/start.ts'),
  ]);

  const { host, port, publicUrl, tls, media } = reach;
  const closeTurnGate = media?.turn && (await openTurnGate(media, media.turn));
  const outside = outsideLiveKitOf(settings);
  const livekit = await (outside ? useOutsideLiveKit(outside) : startLiveKit({ media, onProblem }));
  const stopped = stopRequest();
  const captioner = redisUrl
    ? undefined
    : startCaptioner({
        livekit: livekit.access,
        models: { recognizer, translator, threads },
        onProblem,
        onMeasure: metrics?.noteCaptions,
      });
  let server;
  try {
    // Only now, so that the models, which take longest, load meanwhile.
    const { startServer } = await import('../server.ts');
    const { iosApp, androidApp, androidFingerprints } = settings;
    const apps = { iosApp, androidApp, androidFingerprints };
    const { databaseUrl, s3Url } = settings;
    const storage = {
      dataDir,
      databaseUrl,
      s3Url,
      capacity: { liveMeetings, storageBytes: settings.storageGb * GIGABYTE },
    };
    server = await startServer({
      ...apps,
      ...storage,
      host,
      port,
      publicUrl,
      tls,
      trustedProxies: settings.trustedProxies,
      webDir,
      livekit,
      captioner,
      metrics,
      redisUrl,
      logLevel,
    });
    const isReady = await Promise.race([captioner?.settled.then(() => true) ?? true, stopped.then(() => false)]);
    if (isReady) console.log(announcement(reach, server.port));
    await stopped;
  } finally {
    // The server first waits for the last captions, which need the other two.
    await server?.close();
    await captioner?.close();
    await livekit.stop();
    closeTurnGate?.();
  }
}
