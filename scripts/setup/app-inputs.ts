import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.ts';

const INPUTS = ['apps/mobile', 'packages/protocol', 'package-lock.json', 'tsconfig.base.json', 'scripts/setup'];
const NOT_INPUTS = /\/(node_modules|\.[^/]+)$|^apps\/mobile\/(dist|android|ios)$|\.test\.tsx?$/;
/** The variables that app.config.ts and Expo build into the app. */
const BUILD_VARIABLE = /^(MVM_APP_|EXPO_PUBLIC_)/;

function filesIn(root: string, path: string): string[] {
  if (NOT_INPUTS.test(path)) return [];
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path)).flatMap((name) => filesIn(root, `${path}/${name}`));
}

/** Changes whenever anything that goes into the app's bundles does. */
export function hashAppInputs(root = ROOT, inputs = INPUTS): string {
  const variables = Object.entries(process.env).filter(([name]) => BUILD_VARIABLE.test(name));
  const hash = createHash('sha256').update(JSON.stringify(variables.sort()));
  for (const path of inputs.flatMap((input) => filesIn(root, input)).sort()) {
    hash.update(`\0${path}\0`).update(readFileSync(join(root, path)));
  }
  return hash.digest('hex').slice(0, 16);
}
