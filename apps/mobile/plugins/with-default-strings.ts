import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';

/** Expo writes `locales` as translations only, and Android's lint fails a release whose translation has no default. */
const withDefaultStrings: ConfigPlugin<Record<string, string>> = (config, strings) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

export default withDefaultStrings;
