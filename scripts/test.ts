import { prepareModels, Problem } from '@mvm/captions';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { obtainLiveKit } from '../apps/server/src/media/livekit/obtain.ts';
import { obtainBrowser } from './setup/browser.ts';
import { exportApp } from './setup/export-app.ts';
import { inOwnNetwork } from './setup/own-network.ts';
import { succeeds, tool } from './setup/run.ts';
import { testTranslator } from './test-translator-file.ts';

await runToExit(async () => {
  const translator = await testTranslator();
  await obtainLiveKit();
  // The tests of the models themselves always load the default.
  for (const recognizer of new Set([undefined, process.env.MVM_RECOGNIZER]))
    await prepareModels({ recognizer, translator });
  await exportApp('web');
  await obtainBrowser();

  const options = { stdio: 'inherit', env: { ...process.env, NODE_ENV: 'test', MVM_TRANSLATOR: translator } } as const;
  if (!(await succeeds(...inOwnNetwork(tool('vitest'), ['run']), options)))
    throw new Problem('Tests failed in Vitest: see above.');
  // These catch imports that only the web accepts.
  await exportApp('ios');
  await exportApp('android');
  if (!(await succeeds(...inOwnNetwork(tool('playwright'), ['test']), options)))
    throw new Problem('Browser tests failed: see above.');
});
