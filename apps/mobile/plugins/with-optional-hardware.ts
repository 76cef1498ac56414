import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const OPTIONAL = ['bluetooth', 'camera', 'camera.autofocus', 'microphone'].map((name) => `android.hardware.${name}`);

/** Stores infer these from the permissions, and would keep the app from a tablet that can still follow a meeting. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = manifest['uses-feature']?.filter(({ $ }) => !OPTIONAL.includes($['android:name'])) ?? [];
    const optional = OPTIONAL.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' as const } }));
    manifest['uses-feature'] = [...others, ...optional];
    return mod;
  });

export default withOptionalHardware;
