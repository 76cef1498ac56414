import { outsideLiveKitOf, type Settings } from '../../apps/server/src/platform/settings.ts';
import { exportApp, isExported } from '../setup/export-app.ts';
import type { Step } from './steps.ts';

/** It installs the app's dependencies first. */
const BUILD: Step = { title: 'App', args: ['scripts/bootstrap.js', 'scripts/build.ts'] };
const FETCH = ['--import', 'tsx', 'scripts/first-start/fetch.ts'];

function fetchesFor(settings: Settings): Step[] {
  const { recognizer, translator, redisUrl } = settings;
  const livekit = { title: 'Media server', args: FETCH };
  // Calls work without the models.
  const models = { title: 'Models', args: [...FETCH, JSON.stringify({ recognizer, translator })], mayFail: true };
  return [...(outsideLiveKitOf(settings) ? [] : [livekit]), ...(redisUrl ? [] : [models])];
}

/** The current web build. While one is made, all that the server would go on to download is fetched. */
export async function buildAndFetch(toServe?: Settings): Promise<string> {
  if (!isExported('web')) {
    const { runSteps } = await import('./steps.ts');
    await runSteps([BUILD, ...(toServe ? fetchesFor(toServe) : [])]);
  }
  return exportApp('web');
}
