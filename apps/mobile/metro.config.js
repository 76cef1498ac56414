const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { writeTraditionalChinese } = require('./traditional-chinese.config');

const SOURCE = join(__dirname, 'src');
const NATIVEWIND_TARGETS = join(SOURCE, 'config/nativewind-targets.web.ts');

writeTraditionalChinese();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');

config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' &&
  name === 'react-native-web/dist/index' &&
  context.originModulePath.includes('react-native-css-interop')
    ? { type: 'sourceFile', filePath: NATIVEWIND_TARGETS }
    : context.resolveRequest(context, name, platform);

// In a browser, a library's modules run when first used, so the Join form doesn't wait for the rest. The app's own keep
// their written order, as does everything on phones, where WebRTC's globals depend on it.
const ownFiles = readdirSync(SOURCE, { recursive: true }).map((name) => [join(SOURCE, name), true]);
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  const usual = await getTransformOptions(entries, options, ...rest);
  const inlineRequires = options.platform === 'web' && { blockList: Object.fromEntries(ownFiles) };
  return { ...usual, transform: { ...usual.transform, inlineRequires } };
};

// NativeWind's rem is 14 on phones unless told otherwise, which would draw them an eighth smaller than the web.
module.exports = withNativeWind(config, { input: './src/config/global.css', inlineRem: 16 });
