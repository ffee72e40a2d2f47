const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@rapideditor',
  '@shopify/flash-list',
  'cheap-ruler',
  'geokdbush',
  'immer',
  'kdbush',
  'plist',
  'point-in-polygon-hao',
  'react-redux',
  'robust-predicates',
  'standard-navigation',
  'suncalc',
  'tinyqueue',
  'uuid',
];

const shared = {
  roots: ['src', 'scripts', 'dev', 'test'].map(folder => `<rootDir>/${folder}`),
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

const logic = {
  ...shared,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]sx?$': './test/transformWithEsbuild.js' },
  // A global is slow to reach in Jest's sandbox, and the archive's loops use these millions of times.
  sandboxInjectedGlobals: ['Math', 'Number', 'Object'],
};

const screensOn = platform => ({
  ...shared,
  displayName: platform,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/mockNativeLibraries.js'],
  transform: { '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js') },
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [logic, screensOn('ios'), screensOn('android')],
};
