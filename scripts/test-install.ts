// Installs the package outside the checkout in each way that the manual gives, and runs browser tests on each `mvm`.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { installFromGit, installGlobally, pack } from './install/ways.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { runTests } from './setup/run-tests.ts';

await runToExit(async () => {
  const env = await prepareTests();
  const scratch = mkdtempSync(join(tmpdir(), 'mvm-install-'));
  process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

  const file = await pack(join(scratch, 'packed'));
  const ways = {
    'file-with-scripts': (prefix: string) => installGlobally(prefix, file, '--dangerously-allow-all-scripts'),
    'file-without-scripts': (prefix: string) => installGlobally(prefix, file, '--ignore-scripts'),
    git: installFromGit,
  };
  for (const [name, install] of Object.entries(ways)) {
    console.error(`Installing: ${name}`);
    const INSTALLED_IN = join(scratch, name);
    const INSTALLED_MVM = await install(INSTALLED_IN);
    await runTests('playwright', ['test'], { ...env, INSTALLED_IN, INSTALLED_MVM });
  }
});
