// The fault tests at their full length. Arguments go to Playwright, as in `-- -g UDP`.
import { Problem } from '@mvm/captions';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { inOwnNetwork } from './setup/own-network.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { ROOT, succeeds, tool } from './setup/run.ts';

await runToExit(async () => {
  const env = { ...(await prepareTests()), LONG_FAULTS: 'true' };
  const playwright = inOwnNetwork(tool('playwright'), ['test', 'e2e/faults/', ...process.argv.slice(2)]);
  if (!(await succeeds(...playwright, { stdio: 'inherit', env, cwd: ROOT })))
    throw new Problem('Tests failed: see above.');
});
