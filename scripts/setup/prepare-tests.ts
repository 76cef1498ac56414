import { prepareModels } from '@mvm/captions';
import { obtainLiveKit } from '../../apps/server/src/media/livekit/obtain.ts';
import { testTranslator } from '../test-translator-file.ts';
import { obtainBrowser } from './browser.ts';
import { obtainEngines } from './engines.ts';
import { exportApp } from './export-app.ts';
import { obtainNetworkTools } from './network-tools.ts';

/** Fetches and builds all that the tests need, since they have no network. Gives the environment to run them in. */
export async function prepareTests(): Promise<NodeJS.ProcessEnv> {
  const translator = await testTranslator();
  await obtainLiveKit();
  await obtainEngines({ required: false });
  await obtainNetworkTools({ required: false });
  // The tests of the models themselves always load the default.
  for (const recognizer of new Set([undefined, process.env.MVM_RECOGNIZER]))
    await prepareModels({ recognizer, translator });
  await exportApp('web');
  await obtainBrowser();
  return { ...process.env, NODE_ENV: 'test', MVM_TRANSLATOR: translator };
}
