// The logic, the phone's screens, the pages and a real translated call.
import { join } from 'node:path';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { exportApp } from './setup/export-app.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { ROOT } from './setup/run.ts';
import { runTests } from './setup/run-tests.ts';

async function testPhones(env: NodeJS.ProcessEnv) {
  await runTests('jest', [], env, join(ROOT, 'apps', 'mobile'));
  // These catch imports that only the web accepts.
  await exportApp('ios');
  await exportApp('android');
}

await runToExit(async () => {
  const env = await prepareTests();
  const together = [runTests('vitest', ['run', '--project', 'logic'], env), testPhones(env)];
  // Each ends its own servers and prints its own failures first.
  await Promise.allSettled(together);
  await Promise.all(together);
  await runTests('playwright', ['test', '--project', 'pages'], env);
  // The models have the cores to themselves.
  await runTests('vitest', ['run', '--project', 'models'], env);
  await runTests('playwright', ['test', '--project', 'models'], env);
});
