import { prepareModels } from '@mvm/captions';
import { obtainLiveKit } from '../../apps/server/src/media/livekit/obtain.ts';
import { obtainFonts } from '../native/fonts.ts';
import { testTranslator } from '../test-translator-file.ts';
import { obtainBrowser } from './browser.ts';
import { exportApp } from './export-app.ts';
import { obtainNetworkTools } from './network-tools.ts';

async function obtainModels(): Promise<string> {
  const translator = await testTranslator();
  // The tests of the models themselves always load the default.
  for (const recognizer of new Set([undefined, process.env.MVM_RECOGNIZER]))
    await prepareModels({ recognizer, translator });
  return translator;
}

/** In turn, since apt runs only once at a time. */
async function obtainPrograms(): Promise<void> {
  await obtainNetworkTools({ required: false });
  await obtainBrowser();
}

/** Fetches and builds all that the tests need, since they have no network. Gives the environment to run them in. */
export async function prepareTests(): Promise<NodeJS.ProcessEnv> {
  const [translator] = await Promise.all([
    obtainModels(),
    obtainLiveKit(),
    obtainFonts(),
    obtainPrograms(),
    exportApp('web'),
  ]);
  return { ...process.env, NODE_ENV: 'test', MVM_TRANSLATOR: translator };
}
