import { execFile } from 'node:child_process';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT, tool } from '../setup/run.ts';

const APP = join(ROOT, 'apps', 'mobile');
/** All that app.config.ts and its plugins read. */
const INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'targets', 'src/config/palette.json'];
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

const run = promisify(execFile);

/** Generates `android/` and `ios/` in a temporary copy of the app, and returns its folder. Nothing is compiled. */
export async function prebuild(variables: Record<string, string>): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'mvm-prebuild-'));
  for (const path of INPUTS) await cp(join(APP, path), join(folder, path), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  await run(tool('expo'), ['prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, ...OFFLINE, ...variables },
  });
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
