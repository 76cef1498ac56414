// The real server, LiveKit and web app, with a captioner that hears nothing. Several of these fit on a machine at once.
import { runToExit, stopRequest } from '../../apps/server/src/cli/exit.ts';
import { startLiveKit } from '../../apps/server/src/media/livekit/start.ts';
import { startServer } from '../../apps/server/src/server.ts';
import { ScriptedCaptioner } from '../../apps/server/src/testing/scripted-captioner.ts';
import { exportApp } from '../../scripts/setup/export-app.ts';

await runToExit(async () => {
  const [webDir, livekit] = await Promise.all([exportApp('web'), startLiveKit()]);
  const server = await startServer({
    host: '127.0.0.1',
    port: Number(process.env.MVM_PORT),
    dataDir: process.env.MVM_DATA_DIR,
    webDir,
    livekit,
    captioner: new ScriptedCaptioner(),
    logLevel: 'warn',
  });
  console.log(`Ready: http://localhost:${server.port}`);
  await stopRequest();
  await server.close();
  await livekit.stop();
});
