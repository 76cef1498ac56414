// The server, started again whenever its sources change, and the app from Metro, with Fast Refresh.
import { join } from 'node:path';
import { Problem } from '@mvm/captions';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { LOOPBACK } from '../apps/server/src/media/livekit/config.ts';
import { tryPort } from '../apps/server/src/media/livekit/ports.ts';
import { readValues, SETTINGS } from '../apps/server/src/platform/settings.ts';
import { SERVER_SOURCES } from './bundle/inputs.ts';
import { openFront } from './dev/front.ts';
import { EXPO_OFFLINE } from './setup/export-app.ts';
import { ROOT, succeeds, tool } from './setup/run.ts';

await runToExit(async () => {
  const { port } = readValues({ port: SETTINGS.port }, {}, process.env);
  if (port === 0) throw new Problem('MVM_PORT must name a port, so that the app finds the server after a restart.');
  const ports = { server: port, front: port + 1, metro: await tryPort('tcp', LOOPBACK) };
  await openFront(ports);
  console.log(`The app, with reloading: http://localhost:${ports.front}`);

  const watched = SERVER_SOURCES.flatMap((folder) => ['--include', `${folder}/**/*.ts`]);
  const server = ['watch', '--clear-screen=false', ...watched, '--exclude', '**/*.test.ts', 'scripts/dev/server.ts'];
  await Promise.race([
    succeeds(tool('tsx'), [...server, 'serve'], { env: { ...process.env, FRONT_PORT: String(ports.front) } }),
    succeeds(tool('expo'), ['start', '--localhost', '--port', String(ports.metro)], {
      cwd: join(ROOT, 'apps', 'mobile'),
      // In CI, Metro watches nothing.
      env: { ...process.env, ...EXPO_OFFLINE, CI: '0' },
    }),
  ]);
  throw new Problem('Stopped: see above.');
});
