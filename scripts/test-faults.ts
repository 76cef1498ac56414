// The fault tests at their full length. Arguments go to Playwright, as in `-- -g UDP`.
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { runTests } from './setup/run-tests.ts';

await runToExit(async () => {
  const env = { ...(await prepareTests()), LONG_FAULTS: 'true' };
  await runTests('playwright', ['test', 'e2e/faults/', ...process.argv.slice(2)], env);
});
