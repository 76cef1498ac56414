import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Beyond Expo's own list: the text's size and weight, the display's size, the language, the SIM, and a keyboard's arrows. */
const CHANGES = [
  'fontScale',
  'fontWeightAdjustment',
  'density',
  'locale',
  'layoutDirection',
  'mcc',
  'mnc',
  'navigation',
];

/** Android restarts the activity for any change that isn't listed, which would unmount the call and so hang it up. */
const withLastingActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...listed, ...CHANGES])].join('|');
    return mod;
  });

export default withLastingActivity;
