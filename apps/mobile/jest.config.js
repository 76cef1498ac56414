/** Libraries that ship only what Metro can read. The rest run as they are, since Babel is most of a run's time. */
const UNBUILT = [
  'expo(-[^/]+)?',
  '@expo/[^/]+',
  'react-native(-(css-interop|gesture-handler|notify-kit|reanimated|safe-area-context|screens|svg|url-polyfill|webview|worklets))?',
  '@react-native(-community)?/[^/]+',
  '@react-navigation/[^/]+',
  '@livekit/react-native(-webrtc)?',
  '@shopify/flash-list',
  'standard-navigation',
  'nanoid',
];

const LIBRARY_PRESET = ['babel-preset-expo', { worklets: false, reanimated: false }];

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  const { watchPlugins, ...project } = preset;
  return {
    ...project,
    roots: ['<rootDir>/src'],
    // Files named `.test.ts` are Vitest's.
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: { '/global\\.css$': '<rootDir>/.expo/jest/styles.js', ...preset.moduleNameMapper },
    transform: {
      // Libraries use no classes, so they are spared NativeWind's passes.
      '/node_modules/.+\\.[jt]sx?$': [transformer, { ...options, configFile: false, presets: [LIBRARY_PRESET] }],
      ...preset.transform,
      '\\.[jt]sx?$': [transformer, { ...options, plugins: [require.resolve('./src/testing/runtime/metro-syntax.js')] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNBUILT.join('|')})/)`,
      '/Renderer/implementations/',
      '/expo/virtual/streams',
    ],
    setupFiles: ['<rootDir>/src/testing/runtime/hermes.ts', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/src/testing/runtime/setup.ts'],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/src/testing/runtime/generate.js',
  testSequencer: '<rootDir>/src/testing/runtime/side-by-side.js',
  maxWorkers: 2,
  // With an empty cache, a file's first test waits for Babel.
  testTimeout: 300_000,
};
