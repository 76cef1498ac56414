import { Problem } from '@mvm/captions';
import which from 'which';
import { installFolder, missingEngines } from '../../apps/server/src/testing/engines/programs.ts';
import { succeeds } from './run.ts';

/** Installs what the tests of many machines run on. */
export async function obtainEngines(): Promise<void> {
  const installer = ['micromamba', 'mamba', 'conda'].find((name) => which.sync(name, { nothrow: true }));
  if (installer) {
    for (const engine of missingEngines()) {
      console.error(`Installing ${engine} from conda-forge for the tests.`);
      const from = ['--override-channels', '--channel', 'conda-forge'];
      await succeeds(installer, ['create', '--yes', '--quiet', '--prefix', installFolder(engine), ...from, engine]);
    }
  }
  const missing = missingEngines().join(', ');
  if (!missing) return;
  throw new Problem(`Engines for the tests are missing. Put these on PATH, or install micromamba: ${missing}.`);
}
