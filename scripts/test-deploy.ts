// Runs the files in deploy/ for real, between machines made of network namespaces. See docs/deploying.md.
import { delimiter, join } from 'node:path';
import { Problem } from '@mvm/captions';
import which from 'which';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { installFolder } from '../apps/server/src/testing/engines/programs.ts';
import { installFromCondaForge } from './setup/conda.ts';
import { canUseApt, installFromDebian } from './setup/debian.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { succeeds, tool } from './setup/run.ts';

const FROM_CONDA_FORGE = ['traefik', 'docker-compose'];
const FROM_DEBIAN = ['pebble', 'openssl', 'curl'];
const PATH = [process.env.PATH, ...FROM_CONDA_FORGE.map((name) => join(installFolder(name), 'bin'))].join(delimiter);

const missingOf = (programs: string[]) => programs.filter((name) => !which.sync(name, { path: PATH, nothrow: true }));

await runToExit(async () => {
  const env = { ...(await prepareTests()), PATH };
  for (const name of missingOf(FROM_CONDA_FORGE)) await installFromCondaForge(name);
  if (missingOf(FROM_DEBIAN).length > 0 && canUseApt()) await installFromDebian(...missingOf(FROM_DEBIAN));
  const missing = missingOf([...FROM_CONDA_FORGE, ...FROM_DEBIAN, 'nft', 'ip', 'unshare']);
  if (missing.length > 0) throw new Problem(`This test needs Linux, and on PATH: ${missing.join(', ')}.`);

  const args = ['test', '--config', 'deploy/testing', ...process.argv.slice(2)];
  const passed = await succeeds(tool('playwright'), args, { stdio: 'inherit', env });
  if (!passed) throw new Problem('The deployment failed its test: see above.');
});
