/** Packages that are published as ES modules, Flow, JSX or worklets; each name is a prefix. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'uuid',
  'mime',
];

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  // Metro also takes the source; the worklets of the CommonJS build capture whole modules.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  // tweetnacl calls Math in its inner loops, and a global lookup is slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  maxWorkers: '100%',
  // The first test of a run waits for Babel to transform React Native.
  testTimeout: 120_000,
};
