import { Problem } from '@mvm/captions';
import { inOwnNetwork } from './own-network.ts';
import { ROOT, succeeds, tool } from './run.ts';

/** Runs a test runner with no way out to the network, and fails if its tests do. */
export async function runTests(runner: string, args: string[], env: NodeJS.ProcessEnv, cwd = ROOT): Promise<void> {
  const passed = await succeeds(...inOwnNetwork(tool(runner), args), { stdio: 'inherit', env, cwd });
  if (!passed) throw new Problem(`Tests failed in "${[runner, ...args].join(' ')}": see above.`);
}
