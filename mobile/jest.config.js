const { transform } = require('jest-expo/android/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [transformer, babelOptions] = transform[SOURCE_PATTERN];

// Prefixes of the packages that are published as untranspiled source or as ES modules only.
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'iconsax-react-native',
  'input-otp-native',
  'standard-navigation',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>', '<rootDir>/../dev'],
  // The Android preset expects a babel.config.js, which Metro does not need.
  transform: {
    [SOURCE_PATTERN]: [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // With an empty cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
};
