import { hashFiles } from './hash-files.ts';
import { ROOT } from './run.ts';

const INPUTS = ['apps/mobile', 'packages/protocol', 'package-lock.json', 'tsconfig.base.json', 'scripts/setup'];
/** The variables that app.config.ts and Expo build into the app. */
const BUILD_VARIABLE = /^(MVM_APP_|EXPO_PUBLIC_)/;

/** Changes whenever anything that goes into the app's bundles does. */
export function hashAppInputs(root = ROOT, inputs = INPUTS): string {
  const variables = Object.entries(process.env).filter(([name]) => BUILD_VARIABLE.test(name));
  return hashFiles(root, inputs, JSON.stringify(variables.sort()));
}
