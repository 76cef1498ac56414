import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { create as readFont } from 'fontkitten';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ROOT } from '../setup/run.ts';
import { linkedPackages, prebuild } from './prebuild.ts';

const APP_ID = 'org.example.check';
const GROUPS = { 'com.apple.security.application-groups': [`group.${APP_ID}`] };
const LOCALES = readdirSync(join(ROOT, 'apps/mobile/assets/locales')).map((name) => basename(name, '.json'));
const WEBRTC = join(ROOT, 'node_modules/@livekit/react-native-webrtc');

// The readers that Expo itself uses for these files.
const fromExpo = createRequire(join(ROOT, 'node_modules/@expo/config-plugins/package.json'));
const { AndroidConfig, XML } = fromExpo('@expo/config-plugins');
const plist = fromExpo('@expo/plist').default;
const xcode = fromExpo('xcode');

const root = mkdtempSync(join(tmpdir(), 'mvm-prebuild-'));
let built;
beforeAll(async () => {
  built = await prebuild(root, { MVM_APP_ID: APP_ID, MVM_APP_SERVER: 'https://meet.example.org', MVM_APP_BUILD: '7' });
}, 300_000);
afterAll(() => rmSync(root, { recursive: true }));

const text = (path, folder = built) => readFileSync(join(folder, path), 'utf8');
const kotlin = (name) => text(`android/app/src/main/java/${APP_ID.replaceAll('.', '/')}/${name}.kt`);
const attributes = (elements = []) => elements.map(({ $ }) => $);

it('has the system’s prompts in every language of the interface', () => {
  const catalogues = readdirSync(join(ROOT, 'apps/mobile/src/config/locales'));
  const wanted = catalogues.flatMap((code) => (code === 'zh' ? ['zh-Hans', 'zh-Hant'] : [code]));
  expect(LOCALES).toEqual(expect.arrayContaining(wanted));
});

it('has a WebRTC that trusts the system’s authorities for TURN, as it does from 144.7559.13', () => {
  const builds = ['android/build.gradle', 'livekit-react-native-webrtc.podspec'].map(
    (path) => /\d{3}\.\d{4}\.\d+/.exec(text(path, WEBRTC))[0],
  );
  expect(builds.filter((build) => build.localeCompare('144.7559.13', 'en', { numeric: true }) < 0)).toEqual([]);
});

it('has one copy of each LiveKit library, though the Expo plugin asks for an older one', () => {
  const paths = Object.keys(JSON.parse(text('package-lock.json', ROOT)).packages);
  expect(paths.filter((path) => /@livekit\/react-native(-webrtc)?$/.test(path))).toEqual([
    'node_modules/@livekit/react-native',
    'node_modules/@livekit/react-native-webrtc',
  ]);
});

describe('the Android project', () => {
  const MANIFEST = 'src/main/AndroidManifest.xml';
  const readManifest = async (path) => (await XML.readXMLAsync({ path })).manifest;
  let manifest, application;
  beforeAll(async () => {
    manifest = await readManifest(join(built, 'android/app', MANIFEST));
    [application] = manifest.application;
  });

  it('ends up with only the permissions that the app uses, the libraries’ included', async () => {
    const paths = (await linkedPackages('android')).map((name) =>
      join(ROOT, 'node_modules', name, 'android', MANIFEST),
    );
    const libraries = await Promise.all(paths.filter(existsSync).map(readManifest));
    const asked = [manifest, ...libraries].flatMap((each) => attributes(each['uses-permission']));
    const removed = asked.filter((each) => each['tools:node'] === 'remove').map((each) => each['android:name']);
    const kept = new Set(asked.map((each) => each['android:name']).filter((name) => !removed.includes(name)));

    expect([...kept].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('has a microphone service for the call, private to the app', () => {
    expect(attributes(application.service)).toEqual([
      {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'microphone|mediaPlayback',
      },
    ]);
  });

  it('turns on WebRTC’s projection service, and gives its notification an icon and words in every language', async () => {
    const [{ service }] = (await readManifest(join(WEBRTC, 'android', MANIFEST))).application;
    expect(attributes(service)).toMatchObject([{ 'android:foregroundServiceType': 'mediaProjection' }]);
    expect(attributes(application['meta-data'])).toContainEqual({
      'android:name': 'io.livekit.reactnative.expo.ENABLE_SCREEN_SHARE_SERVICE',
      'android:value': 'true',
    });
    expect(readdirSync(join(built, 'android/app/src/main/res/drawable-xxhdpi'))).toContain('ic_notification.png');

    const names = (xml) => [...xml.matchAll(/<string name="(\w+)"/g)].map(([, name]) => name);
    const shown = names(text('android/src/main/res/values/strings.xml', WEBRTC));
    for (const folder of ['values', ...LOCALES.map((locale) => `values-b+${locale.replace('-', '+')}`)]) {
      const strings = names(text(`android/app/src/main/res/${folder}/strings.xml`));
      expect(strings, folder).toEqual(expect.arrayContaining(shown));
    }
  });

  it('starts the projection service before WebRTC hears of the consent, for as long as WebRTC doesn’t wait itself', () => {
    const library = (name) => text(`android/src/main/java/com/oney/WebRTCModule/${name}.java`, WEBRTC);
    expect(library('MediaProjectionService')).toContain('public static void launch(Context context)');
    expect(library('GetUserMediaImpl')).toMatch(/MediaProjectionService\.launch\(activity\);\s+createScreenStream\(\)/);

    const activity = kotlin('MainActivity');
    expect(activity).toContain('import com.oney.WebRTCModule.MediaProjectionService\n');
    expect(activity.match(/fun onActivityResult/g)).toHaveLength(1);
    expect(activity).toMatch(/class MainActivity[^]+MediaProjectionService\.launch\(this\)[^]+\n {2}}\n}\n$/);
  });

  it('allows plain HTTP and an installed authority in development builds only', async () => {
    const policyOf = async (sourceSet) => {
      const path = join(built, 'android/app/src', sourceSet, 'res/xml/network_security_config.xml');
      const [base] = (await XML.readXMLAsync({ path }))['network-security-config']['base-config'];
      return [base.$.cleartextTrafficPermitted, ...base['trust-anchors'][0].certificates.map(({ $ }) => $.src)];
    };
    expect(application.$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
    expect(await policyOf('main')).toEqual(['false', 'system']);
    expect(await policyOf('debug')).toEqual(['true', 'system', 'user']);
  });

  it('opens its own scheme and the server’s invitations', () => {
    const filters = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest })['intent-filter'];
    expect(filters.flatMap(({ data }) => attributes(data))).toContainEqual({ 'android:scheme': 'mvm' });
    expect(attributes(filters.find(({ $ }) => $?.['android:autoVerify'] === 'true').data)).toEqual([
      { 'android:scheme': 'https', 'android:host': 'meet.example.org', 'android:pathPrefix': '/j/' },
    ]);
  });

  it('rotates and changes its text size without restarting, and installs on a tablet that has no camera', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest }).$;
    expect(activity['android:screenOrientation']).toBe('unspecified');
    expect(activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'fontScale', 'mnc']),
    );
    expect(attributes(manifest['uses-feature'])).toContainEqual({
      'android:name': 'android.hardware.camera',
      'android:required': 'false',
    });
  });

  it('isn’t mirrored on a phone that is set to Arabic', () => {
    expect(text('android/app/src/main/res/values/strings.xml')).toMatch(/ExpoLocalization_supportsRTL"[^>]*>false</);
  });

  it('keeps WebRTC’s JNI classes when minified, for as long as WebRTC’s own rules don’t', () => {
    const rule = '-keep class livekit.org.jni_zero.** { *; }';
    expect(text('android/consumer-rules.pro', WEBRTC)).not.toContain(rule);
    expect(text('android/app/proguard-rules.pro')).toContain(rule);
  });

  it('backs nothing up, and leaves out Google’s barcode scanner', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(text('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
    expect(JSON.parse(text('package.json')).expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });
});

describe('the iOS project', () => {
  const APP = 'MultilingualMeeting';
  const readPlist = (path) => plist.parse(text(path));
  const unquoted = (value) => String(value).replace(/^"|"$/g, '');
  let info, project;
  beforeAll(() => {
    info = readPlist(`ios/${APP}/Info.plist`);
    project = xcode.project(join(built, `ios/${APP}.xcodeproj/project.pbxproj`)).parseSync();
  });
  const setting = (target, name) => unquoted(project.getBuildProperty(name, 'Release', target));

  it('says why it wants the camera, the microphone, the local network and Photos in every language, and wants no more', () => {
    const keys = ['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibraryAdd'].map((name) => `NS${name}UsageDescription`);
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual(keys);
    const wordings = LOCALES.flatMap((locale) => {
      const strings = text(`ios/${APP}/Supporting/${locale}.lproj/InfoPlist.strings`);
      return keys.map((key) => new RegExp(`^${key} = "([^"]+)";$`, 'm').exec(strings)[1]);
    });
    expect(new Set(wordings).size).toBe(LOCALES.length * keys.length);
    expect(wordings).toEqual(expect.arrayContaining(keys.map((key) => info[key])));
  });

  it('keeps sound going in the background, and links the module that covers a reconnection', async () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
    const linked = await linkedPackages('ios');
    expect(linked).toContain('background-time');
    expect(linked.filter((name) => /notif|apple-targets|^expo-updates$/.test(name))).toEqual([]);
  });

  it('is entitled to the server’s links and the extension’s folder, and not to push', () => {
    expect(readPlist(`ios/${APP}/${APP}.entitlements`)).toEqual({
      'com.apple.developer.associated-domains': ['applinks:meet.example.org'],
      ...GROUPS,
    });
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('mvm');
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist(`ios/${APP}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('allows plain HTTP only on the local network, and only in a Debug build', () => {
    const plistOf = (build) => readPlist(join('ios', unquoted(project.getBuildProperty('INFOPLIST_FILE', build, APP))));
    expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
    expect(plistOf('Release')).toEqual(info);
    expect(plistOf('Debug')).toEqual({
      ...info,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    });
  });

  it('has no script that waits for the built Info.plist, which with an extension is a cycle to Xcode', () => {
    const phases = Object.values(project.hash.project.objects.PBXShellScriptBuildPhase);
    const inputs = phases.flatMap(({ inputPaths = [] }) => inputPaths);
    expect(inputs).not.toEqual([]);
    expect(inputs.filter((path) => /INFOPLIST|Info\.plist|TARGET_BUILD_DIR/.test(path))).toEqual([]);
  });

  it('starts in a scene, whose delegate hands links to React Native whether the app was running or not', () => {
    const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } = info.UIApplicationSceneManifest;
    expect(UIApplicationSupportsMultipleScenes).toBe(false);
    const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const scene = text('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift', ROOT);
    expect(scene).toContain(`@objc(${UISceneDelegateClassName})`);
    for (const way of ['launchOptions: Self.launchOptions(', 'openURLContexts', 'continue userActivity']) {
      expect(scene).toContain(way);
    }

    const app = text(`ios/${APP}/AppDelegate.swift`);
    expect(app).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
    expect(app).not.toMatch(/startReactNative|UIWindow\(/);
  });

  it('has the fonts that Android has, and finds them under the same names', () => {
    const files = Object.values(project.pbxFileReferenceSection())
      .map(({ path }) => unquoted(path))
      .filter((path) => path.endsWith('.ttf'))
      .sort((a, b) => basename(a).localeCompare(basename(b)));
    expect(files.map((path) => basename(path))).toEqual(info.UIAppFonts);

    const fonts = files.map((path) => readFont(readFileSync(join(built, 'ios', path))));
    const families = [...new Set(fonts.map((font) => font.getName('preferredFamily') ?? font.familyName))];
    expect(families).toEqual(['Inter', 'Noto Sans JP', 'Noto Sans SC', 'Noto Sans TC']);
    const registered = kotlin('MainApplication').matchAll(/addCustomFont\(this, "(.+)"/g);
    expect([...registered].map(([, name]) => name)).toEqual(families);
  });

  it('runs on tablets, and rotates', () => {
    expect(setting(APP, 'TARGETED_DEVICE_FAMILY')).toBe('1,2');
    expect(info.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(info.UIRequiresFullScreen).toBe(false);
  });

  it('embeds a broadcast extension that shares the app’s group, version and lowest iOS', () => {
    const extension = project.pbxTargetByName('Broadcast');
    expect(unquoted(extension.productType)).toBe('com.apple.product-type.app-extension');
    expect(extension.fileSystemSynchronizedGroups).toMatchObject([{ comment: 'broadcast' }]);
    expect(project.pbxTargetByName(APP).buildPhases.map(({ comment }) => comment)).toContain(
      'Embed Foundation Extensions',
    );

    expect(info.RTCScreenSharingExtension).toBe(`${APP_ID}.broadcast`);
    expect(info.RTCAppGroupIdentifier).toBe(`group.${APP_ID}`);
    expect(setting('Broadcast', 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(`${APP_ID}.broadcast`);
    expect(readPlist(join('ios', setting('Broadcast', 'CODE_SIGN_ENTITLEMENTS')))).toEqual(GROUPS);
    expect(setting('Broadcast', 'IPHONEOS_DEPLOYMENT_TARGET')).toBe(setting(APP, 'IPHONEOS_DEPLOYMENT_TARGET'));
    expect(setting('Broadcast', 'MARKETING_VERSION')).toBe(info.CFBundleShortVersionString);
    expect([setting('Broadcast', 'CURRENT_PROJECT_VERSION'), info.CFBundleVersion]).toEqual(['7', '7']);
    expect(readPlist(join('ios', setting('Broadcast', 'INFOPLIST_FILE'))).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.broadcast-services-upload',
      NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).SampleHandler',
      RPBroadcastProcessMode: 'RPBroadcastProcessModeSampleBuffer',
    });
  });

  it('sends frames to the socket, and under the headers, that the installed WebRTC reads', () => {
    const receiver = (name) => text(`ios/RCTWebRTC/${name}.m`, WEBRTC);
    const [, socketName] = /kRTCScreensharingSocketFD = @"(\w+)"/.exec(receiver('ScreenCaptureController'));
    expect(text('targets/broadcast/SampleHandler.swift')).toContain(`"${socketName}"`);

    const read = [...receiver('ScreenCapturer').matchAll(/CFStringRef\) @"([\w-]+)"/g)].map(([, name]) => name);
    const written = [...text('targets/broadcast/Frame.swift').matchAll(/"([\w-]+): /g)].map(([, name]) => name);
    expect(written).toEqual(read);
    const [, firstRead] = /kMaxReadLength = (.+);/.exec(receiver('ScreenCapturer'));
    expect(text('targets/broadcast/Frame.swift')).toContain(`shortestBody = ${firstRead}\n`);
  });

  it('has the extension’s words in every language', () => {
    for (const { localizations } of Object.values(
      JSON.parse(text('targets/broadcast/Localizable.xcstrings')).strings,
    )) {
      expect(Object.keys(localizations)).toEqual([...LOCALES].sort());
    }
  });
});
