// Takes a picture of every screen of the running product, at four sizes and with text at 200%, light and dark.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { runTests } from './setup/run-tests.ts';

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
  await runTests('playwright', ['test', 'e2e/screens.spec.ts'], env);
  console.log(folder);
});
