// Bundles the checkout's `mvm` into the folder that is named.
import { dirname, join, relative } from 'node:path';
import { cached } from '@mvm/captions';
import { runToExit } from '../../apps/server/src/cli/exit.ts';
import { dropOldBuilds } from '../setup/old-builds.ts';
import { ROOT } from '../setup/run.ts';
import { bundle } from './bundle.ts';

const [, , folder = ''] = process.argv;
const root = relative(folder, ROOT);

await runToExit(() =>
  cached(folder, async (tempPath) => {
    await bundle('scripts/mvm.ts', tempPath, { root, libraries: join(root, 'node_modules') });
    await dropOldBuilds(dirname(folder));
  }),
);
