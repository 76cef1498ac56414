// The server on PostgreSQL, Valkey and S3, and calls across machines and through short faults.
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { obtainEngines } from './setup/engines.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { runTests } from './setup/run-tests.ts';

await runToExit(async () => {
  await obtainEngines();
  const env = await prepareTests();
  await runTests('vitest', ['run', '--project', 'engines'], env);
  await runTests('playwright', ['test', '--project', 'system'], env);
});
