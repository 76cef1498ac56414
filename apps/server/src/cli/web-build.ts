import { realpath } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Problem } from '@mvm/captions';

const INDEX_PAGE = new URL('../../../mobile/dist/web/index.html', import.meta.url);

/** Brings the web build up to date. Only a checkout can. */
export type BuildWeb = () => Promise<void>;

/** The web build's real folder, which a later build leaves as it is. */
export async function prepareWebBuild(buildWeb?: BuildWeb): Promise<string> {
  await buildWeb?.();
  try {
    return dirname(await realpath(INDEX_PAGE));
  } catch {
    throw new Problem('The web app has not been built. Run "npm run build".');
  }
}
