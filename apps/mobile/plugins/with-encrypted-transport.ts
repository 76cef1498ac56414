import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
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
  getFirstTarget(): { uuid: string; firstTarget: { buildPhases: { comment?: string }[] } };
  addBuildPhase(files: [], type: string, name: string, target: string, options: object): void;
}

const PHASE = 'Allow only HTTPS in a release';
const BUILT_PLIST = '${TARGET_BUILD_DIR}/${INFOPLIST_PATH}';

/** Every configuration shares one Info.plist, so Metro's exception is taken out of the built copy. */
const withIosPolicy: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults as XcodeProject;
    const { uuid, firstTarget } = project.getFirstTarget();
    if (firstTarget.buildPhases.some(({ comment }) => comment === PHASE)) return mod;
    project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, uuid, {
      shellPath: '/bin/sh',
      inputPaths: ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'],
      shellScript: `[ "$CONFIGURATION" = Debug ] || /usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" "${BUILT_PLIST}"`,
    });
    return mod;
  });

/** A release speaks only HTTPS and WSS. One prebuild serves it and a development build alike. */
const withEncryptedTransport: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidPolicyFiles, withAndroidPolicy, withIosPolicy]);

export default withEncryptedTransport;
