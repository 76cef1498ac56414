import { join } from 'node:path';
import { Problem } from '@mvm/captions';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { hasEngines } from '../apps/server/src/testing/engines/programs.ts';
import { exportApp } from './setup/export-app.ts';
import { inOwnNetwork } from './setup/own-network.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { ROOT, succeeds, tool } from './setup/run.ts';

await runToExit(async () => {
  const env = await prepareTests();
  async function runTests(runner: string, args: string[], cwd = ROOT) {
    const passed = await succeeds(...inOwnNetwork(tool(runner), args), { stdio: 'inherit', env, cwd });
    if (!passed) throw new Problem(`Tests failed in ${runner}: see above.`);
  }

  await runTests('vitest', ['run', ...(hasEngines() ? [] : ['--project', '!engines'])]);
  await runTests('jest', [], join(ROOT, 'apps', 'mobile'));
  // These catch imports that only the web accepts.
  await exportApp('ios');
  await exportApp('android');
  await runTests('playwright', ['test']);
});
