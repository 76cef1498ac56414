import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

const STYLES = { 400: '400Regular', 600: '600SemiBold', 700: '700Bold' };

const family = (fontFamily: string, weights: (keyof typeof STYLES)[], pathOf: (style: string) => string) => ({
  fontFamily,
  fontDefinitions: weights.map((weight) => ({ weight, path: pathOf(STYLES[weight]) })),
});

/** Android knows each family by the name given here, and iOS by the one in its files, so the two must agree. */
const FAMILIES = [
  family('Inter', [400, 600, 700], (style) => `@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
  ...['JP', 'SC', 'TC'].map((region) =>
    family(`Noto Sans ${region}`, [400, 600], (style) => `./assets/fonts/NotoSans${region}_${style}.ttf`),
  ),
];

const files = FAMILIES.flatMap(({ fontDefinitions }) => fontDefinitions.map(({ path }) => path));

/** Builds the fonts into the app, so that nothing waits for one to load. */
const withFonts: ConfigPlugin = (config) =>
  withPlugins(config, [['expo-font', { ios: { fonts: files }, android: { fonts: FAMILIES } }]]);

export default withFonts;
