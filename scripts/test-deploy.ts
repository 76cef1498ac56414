// Runs the files in deploy/ for real, between machines made of network namespaces. See docs/deploying.md.
import { Problem } from '@mvm/captions';
import which from 'which';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { succeeds, tool } from './setup/run.ts';

const PROGRAMS = ['traefik', 'pebble', 'docker-compose', 'nft', 'ip', 'unshare', 'openssl', 'curl'];

await runToExit(async () => {
  const missing = PROGRAMS.filter((name) => !which.sync(name, { nothrow: true }));
  if (missing.length > 0) throw new Problem(`This test needs Linux, and on PATH: ${missing.join(', ')}.`);
  const args = ['test', '--config', 'deploy/testing', ...process.argv.slice(2)];
  const passed = await succeeds(tool('playwright'), args, { stdio: 'inherit', env: await prepareTests() });
  if (!passed) throw new Problem('The deployment failed its test: see above.');
});
