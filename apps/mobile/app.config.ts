import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import english from './assets/locales/en.json';
import { version } from './package.json';
import palette from './src/config/palette.json';

const APP_ID = process.env.MVM_APP_ID ?? 'org.example.mvm';
/** The folder that the app shares with its broadcast extension. */
const APP_GROUP = `group.${APP_ID}`;
const BUILD_NUMBER = process.env.MVM_APP_BUILD ?? '1';
/** Without it, the app asks for a server, or takes the one that a link names. */
const server = process.env.MVM_APP_SERVER ? new URL(process.env.MVM_APP_SERVER) : undefined;
/** Neither system hands an app the links of a bare address. */
const linkHost = server?.protocol === 'https:' && /\.[a-z]/.test(server.hostname) ? server.hostname : undefined;

/** The interface languages, under the names that the systems know them by. */
const LOCALES = readdirSync(join(__dirname, 'assets/locales'))
  .filter((name) => name.endsWith('.json'))
  .map((name) => parse(name).name);

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  buildNumber: BUILD_NUMBER,
  appleTeamId: process.env.MVM_APP_APPLE_TEAM,
  supportsTablet: true,
  associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
  infoPlist: {
    // Among them is one for Photos, without which the share sheet's Save Image crashes the app.
    ...english.ios,
    // Not `voip`, which App Review allows only with CallKit and push.
    UIBackgroundModes: ['audio'],
    RTCAppGroupIdentifier: APP_GROUP,
    RTCScreenSharingExtension: `${APP_ID}.broadcast`,
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    // WebRTC times its frames by the system's clock. CocoaPods adds the reasons that the other libraries declare.
    NSPrivacyAccessedAPITypes: [
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
        NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  versionCode: Number(BUILD_NUMBER),
  adaptiveIcon: {
    foregroundImage: './assets/icon-foreground.png',
    monochromeImage: './assets/icon-monochrome.png',
    backgroundColor: palette.light.primaryFill[0],
  },
  // Cached meetings and names stay on the phone.
  allowBackup: false,
  permissions: ['android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION'],
  // Libraries ask for these on behalf of features that the app doesn't use.
  blockedPermissions: [
    'ACCESS_NOTIFICATION_POLICY',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH_ADMIN',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ].map((name) => `android.permission.${name}`),
  intentFilters: linkHost
    ? [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: linkHost, pathPrefix: '/j/' }],
        },
      ]
    : [],
};

const config: ExpoConfig = {
  name: 'Multilingual Meeting',
  slug: 'multilingual-video-meeting',
  version,
  scheme: 'mvm',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./assets/locales/${locale}.json`])),
  updates: { enabled: false },
  ios,
  android,
  web: { bundler: 'metro', output: 'single', favicon: './assets/mark.png' },
  plugins: [
    [
      'expo-build-properties',
      {
        // Built with the iOS 27 SDK, an app without scenes is ended at launch.
        ios: { enableSceneSupport: true },
        // WebRTC 144.2.0's own rule misses this package, so a minified build would crash at launch.
        android: { extraProguardRules: '-keep class livekit.org.jni_zero.** { *; }' },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palette.light.background,
        dark: { backgroundColor: palette.dark.background },
      },
    ],
    ['@livekit/react-native-expo-plugin', { android: { audioType: 'communication', enableScreenShareService: true } }],
    '@config-plugins/react-native-webrtc',
    // On Android this counts only because package.json has expo-camera built from source.
    ['expo-camera', { barcodeScannerEnabled: false }],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: { types: ['microphone', 'mediaPlayback'] },
          // WebRTC's screen-sharing notification looks for an icon of this name too.
          icons: [{ name: 'ic_notification', path: './assets/notification.png', type: 'small' }],
        },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // No interface language runs right to left, and Android would mirror the English one on a phone set to Arabic.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    './plugins/with-encrypted-transport.ts',
    './plugins/with-fonts.ts',
    './plugins/with-lasting-activity.ts',
    './plugins/with-optional-hardware.ts',
    './plugins/with-projection-first.ts',
    ['./plugins/with-default-strings.ts', english.android],
    // Makes an Xcode target of each folder in `targets/`.
    '@bacons/apple-targets',
  ],
  extra: { server: server?.origin },
};

export default config;
