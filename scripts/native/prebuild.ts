import { execFile } from 'node:child_process';
import { cp, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT, tool } from '../setup/run.ts';

const APP = join(ROOT, 'apps', 'mobile');
/** All that app.config.ts and its plugins read. */
const INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'targets', 'src/config/palette.json'];
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

const run = promisify(execFile);

/**
 * Generates `android/` and `ios/` in a copy of the app within `root`, and returns its folder. Nothing is compiled. As
 * under EAS, the plugins first run without writing, and before any font is cut.
 */
export async function prebuild(root: string, variables: Record<string, string>): Promise<string> {
  const folder = join(root, 'apps', 'mobile');
  const options = { recursive: true, filter: (path: string) => !path.endsWith('.ttf') };
  for (const path of INPUTS) await cp(join(APP, path), join(folder, path), options);
  for (const name of ['node_modules', 'scripts']) await symlink(join(ROOT, name), join(root, name));
  const inCopy = { cwd: folder, env: { ...process.env, ...OFFLINE, ...variables } };
  await run(tool('expo'), ['config', '--type', 'introspect', '--json'], inCopy);
  await run(tool('expo'), ['prebuild', '--no-install'], inCopy);
  return folder;
}

async function autolinking<Reply>(command: string, platform: string): Promise<Reply> {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse((await run(tool('expo-modules-autolinking'), args, { cwd: APP })).stdout) as Reply;
}

/** The packages whose native code Gradle or CocoaPods would build into the app. */
export async function linkedPackages(platform: 'android' | 'ios'): Promise<string[]> {
  const [expo, reactNative] = await Promise.all([
    autolinking<{ modules: { packageName: string }[] }>('resolve', platform === 'ios' ? 'apple' : platform),
    autolinking<{ dependencies: object }>('react-native-config', platform),
  ]);
  return [...expo.modules.map(({ packageName }) => packageName), ...Object.keys(reactNative.dependencies)];
}
