const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');

// NativeWind's rem is 14 on phones unless told otherwise, which would draw them an eighth smaller than the web.
module.exports = withNativeWind(config, { input: './src/config/global.css', inlineRem: 16 });
