// On the way of every start, so it imports no library.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { markUsed } from '../setup/old-builds.ts';
import { succeeds } from '../setup/run.ts';
import { bundleFolder } from './inputs.ts';

/** The address of the checkout's bundled `mvm`, which is made again whenever its sources change. */
export async function currentBundle(): Promise<string> {
  const folder = bundleFolder();
  const build = ['--import', 'tsx', 'scripts/bundle/for-checkout.ts', folder];
  if (!existsSync(folder) && !(await succeeds(process.execPath, build))) process.exit(1);
  await markUsed(folder);
  return pathToFileURL(join(folder, 'mvm.js')).href;
}
