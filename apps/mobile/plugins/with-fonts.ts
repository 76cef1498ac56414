import { execFileSync } from 'node:child_process';
import { withDangerousMod, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** Empty in git. Its dot keeps it from counting as a change to the web build. */
const CUT = './assets/fonts/.cut';
const STYLES = { 400: '400Regular', 600: '600SemiBold', 700: '700Bold' };

const family = (fontFamily: string, weights: (keyof typeof STYLES)[], pathOf: (style: string) => string) => ({
  fontFamily,
  fontDefinitions: weights.map((weight) => ({ weight, path: pathOf(STYLES[weight]) })),
});

/** Android knows each family by the name given here, and iOS by the one in its files, so the two must agree. */
const INTER = family('Inter', [400, 600, 700], (style) => `@expo-google-fonts/inter/${style}/Inter_${style}.ttf`);
const NOTO = ['JP', 'SC', 'TC'].map((region) =>
  family(`Noto Sans ${region}`, [400, 600], (style) => `${CUT}/NotoSans${region}_${style}.ttf`),
);

/** Names Noto's folder, since `eas build` reads the Info.plist before any prebuild, and a missing file would fail it. */
const ON_IOS = [...INTER.fontDefinitions.map(({ path }) => path), CUT];

/** Only a prebuild runs this, so nothing else waits for the fonts. */
const withCutFonts: ConfigPlugin<'android' | 'ios'> = (config, platform) =>
  withDangerousMod(config, [
    platform,
    (mod) => {
      const args = ['--import', 'tsx', '../../scripts/native/place-fonts.ts', CUT];
      execFileSync(process.execPath, args, { cwd: mod.modRequest.projectRoot, stdio: 'inherit' });
      return mod;
    },
  ]);

/** Builds the fonts into the app, so that nothing waits for one to load. Expo runs the last of these steps first. */
const withFonts: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['expo-font', { ios: { fonts: ON_IOS }, android: { fonts: [INTER, ...NOTO] } }],
    [withCutFonts, 'android'],
    [withCutFonts, 'ios'],
  ]);

export default withFonts;
