import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import palette from './src/config/palette.json';

const APP_ID = process.env.MVM_APP_ID ?? 'org.example.mvm';
/** Without it, the app asks for a server, or takes the one that a link names. */
const server = process.env.MVM_APP_SERVER ? new URL(process.env.MVM_APP_SERVER) : undefined;
const linkHost = server?.protocol === 'https:' ? server.hostname : undefined;

const cameraPermission = 'The camera lets the others in your meeting see you.';
const microphonePermission = 'The microphone lets the others hear you and read your words as captions.';

const inter = Object.entries({ 400: '400Regular', 600: '600SemiBold', 700: '700Bold' }).map(([weight, name]) => ({
  path: `@expo-google-fonts/inter/${name}/Inter_${name}.ttf`,
  weight: Number(weight),
}));

const config: ExpoConfig = {
  name: 'Multilingual Meeting',
  slug: 'multilingual-video-meeting',
  version,
  scheme: 'mvm',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: palette.light.primaryFill[0] },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/mark.png' },
  plugins: [
    ['@livekit/react-native-expo-plugin', { android: { audioType: 'communication' } }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-font',
      {
        ios: { fonts: inter.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: inter }] },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
  extra: { server: server?.origin },
};

export default config;
