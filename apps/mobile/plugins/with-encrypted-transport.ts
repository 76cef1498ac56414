import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withFinalizedMod,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

const policy = (cleartext: boolean, authorities: string[]) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${String(cleartext)}">
    <trust-anchors>
${authorities.map((source) => `      <certificates src="${source}" />`).join('\n')}
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Metro speaks plain HTTP, and `mvm serve --lan` has an authority of its own, which the developer installs. */
const DEVELOPMENT = policy(true, ['system', 'user']);
/** By source set. Gradle lays a build type's files over those of `main`. */
const ANDROID_POLICIES = { main: policy(false, ['system']), debug: DEVELOPMENT, debugOptimized: DEVELOPMENT };

const withAndroidPolicyFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [sourceSet, xml] of Object.entries(ANDROID_POLICIES)) {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(join(folder, 'network_security_config.xml'), xml);
      }
      return mod;
    },
  ]);

const withAndroidPolicy: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });

/** The part of the `xcode` package that is used here. It has no types. */
interface XcodeProject {
  pbxXCBuildConfigurationSection(): Record<string, { name?: string; buildSettings?: Record<string, string> }>;
}

/** Paths within `ios/`. CocoaPods adds React Native's keys to every file of this name. */
const plistsOf = (app = '') => ({ release: `${app}/Info.plist`, debug: `${app}/Debug/Info.plist` });

const withIosPolicy: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false };
    return mod;
  });

/** Metro's exception gets a file of its own. A script that edits the built one makes a cycle with the extension. */
const withDebugPlistFile: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const { platformProjectRoot: root, projectName } = mod.modRequest;
      const { release, debug } = plistsOf(projectName);
      const plist = await readFile(join(root, release), 'utf8');
      await mkdir(dirname(join(root, debug)), { recursive: true });
      await writeFile(
        join(root, debug),
        plist.replace(/(?<=<key>NSAllowsLocalNetworking<\/key>\s*)<false\/>/, '<true/>'),
      );
      return mod;
    },
  ]);

const withDebugPlist: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { release, debug } = plistsOf(mod.modRequest.projectName);
    const configurations = (mod.modResults as XcodeProject).pbxXCBuildConfigurationSection();
    for (const { name, buildSettings } of Object.values(configurations)) {
      if (name === 'Debug' && buildSettings?.INFOPLIST_FILE === release) buildSettings.INFOPLIST_FILE = debug;
    }
    return mod;
  });

/** A release speaks only HTTPS and WSS. One prebuild serves it and a development build alike. */
const withEncryptedTransport: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidPolicyFiles, withAndroidPolicy, withIosPolicy, withDebugPlistFile, withDebugPlist]);

export default withEncryptedTransport;
