import { existsSync } from 'node:fs';
import { Problem } from '@mvm/captions';
import { WEB_DIR } from '../platform/installation.ts';

/** Gives an up-to-date web build, which a later build leaves as it is. Only a checkout can. */
export type BuildWeb = () => Promise<string>;

/** The web build's folder. */
export async function prepareWebBuild(buildWeb?: BuildWeb): Promise<string> {
  if (buildWeb) return buildWeb();
  if (existsSync(WEB_DIR)) return WEB_DIR;
  throw new Problem('The web app has not been built. Run "npm run build".');
}
