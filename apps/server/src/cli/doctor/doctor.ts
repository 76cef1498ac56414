import { checkModels } from '@mvm/captions';
import type { Settings } from '../../platform/settings.ts';
import { checkNode } from '../node-version.ts';
import { checkDataFolder } from '../preflight.ts';
import { type BuildWeb, prepareWebBuild } from '../web-build.ts';
import { checkNetwork } from './network.ts';
import { check, report } from './report.ts';
import { checkDatabase, checkFileStore, checkValkey } from './stores.ts';

/** Tries each thing that `serve` needs, fetching what it would, and goes on past any that fails. */
export async function doctor(settings: Settings, buildWeb?: BuildWeb): Promise<void> {
  const { dataDir, redisUrl, recognizer, translator, threads } = settings;
  await check('Node.js', checkNode);
  await check('Data folder', () => checkDataFolder(dataDir).then(() => dataDir));
  await check('Database', () => checkDatabase(settings));
  await check('Files', () => checkFileStore(settings));
  if (redisUrl) await check('Valkey', () => checkValkey(redisUrl));
  await checkNetwork(settings);
  await check('Web app', () => prepareWebBuild(buildWeb));
  for await (const finding of checkModels({ recognizer, translator, threads })) report(finding);
}
