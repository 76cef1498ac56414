// Takes a picture of every screen of the running product, at four sizes and with text at 200%, light and dark.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { Problem } from '@mvm/captions';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { inOwnNetwork } from './setup/own-network.ts';
import { succeeds, tool } from './setup/run.ts';

await runToExit(async () => {
  const { values } = parseArgs({
    options: {
      out: { type: 'string', default: 'screenshots' },
      languages: { type: 'string', default: 'en,ja,de' },
      sizes: { type: 'string' },
    },
  });
  const folder = resolve(process.env.INIT_CWD ?? '.', values.out);
  const env = {
    ...(await prepareTests()),
    SCREENSHOTS: folder,
    SCREENSHOT_LANGUAGES: values.languages,
    SCREENSHOT_SIZES: values.sizes,
  };
  const playwright = inOwnNetwork(tool('playwright'), ['test', 'e2e/screens.spec.ts']);
  if (!(await succeeds(...playwright, { stdio: 'inherit', env }))) throw new Problem('The tour failed: see above.');
  console.log(folder);
});
