import { existsSync } from 'node:fs';
import { Problem } from '@mvm/captions';
import { WEB_DIR } from '../platform/installation.ts';
import type { Settings } from '../platform/settings.ts';

/**
 * Gives an up-to-date web build, which a later build leaves as it is. Only a checkout can. While it builds, it fetches
 * what a server with the settings `toServe` will need.
 */
export type BuildWeb = (toServe?: Settings) => Promise<string>;

/** The web build's folder. */
export async function prepareWebBuild(buildWeb?: BuildWeb, toServe?: Settings): Promise<string> {
  if (buildWeb) return buildWeb(toServe);
  if (existsSync(WEB_DIR)) return WEB_DIR;
  throw new Problem('The web app has not been built. Run "npm run build".');
}
