import which from 'which';
import { installFolder } from '../../apps/server/src/testing/engines/programs.ts';
import { succeeds } from './run.ts';

/** Installs a package into a folder of its own in the cache, where micromamba or its kin is at hand. */
export async function installFromCondaForge(name: string): Promise<void> {
  const installer = ['micromamba', 'mamba', 'conda'].find((each) => which.sync(each, { nothrow: true }));
  if (!installer) return;
  console.error(`Installing ${name} from conda-forge for the tests.`);
  const from = ['--override-channels', '--channel', 'conda-forge'];
  await succeeds(installer, ['create', '--yes', '--quiet', '--prefix', installFolder(name), ...from, name]);
}
