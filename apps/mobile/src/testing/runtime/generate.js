const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { inspect } = require('node:util');
const { writeTraditionalChinese } = require('../../../traditional-chinese.config');

const APP = join(__dirname, '../../..');
const WHOLE = { depth: null, maxArrayLength: null, maxStringLength: null };

/** Writes what Metro would before it bundles: the derived catalogues, and the classes as native styles. */
module.exports = async () => {
  writeTraditionalChinese();

  // NativeWind's preset reads this as it loads.
  process.env.NATIVEWIND_OS = 'native';
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const from = join(APP, 'src/config/global.css');
  const tailwind = require('tailwindcss')(join(APP, 'tailwind.config.js'));
  const { css } = await require('postcss')(tailwind).process(readFileSync(from), { from });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });

  mkdirSync(join(APP, '.expo/jest'), { recursive: true });
  writeFileSync(
    join(APP, '.expo/jest/styles.js'),
    `require('react-native-css-interop/dist/runtime/native/styles').injectData(${inspect(styles, WHOLE)});`,
  );
};
