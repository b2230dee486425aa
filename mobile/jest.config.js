/** Packages that ship untranspiled sources or only ES modules, by name prefix. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?react-navigation',
  'standard-navigation',
  '@?firebase',
  '@noble',
  '@shopify/flash-list',
  'gifted-charts-core',
  'p-limit',
  'yocto-queue',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const { transform, setupFiles, moduleNameMapper, watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    // Vitest runs src/lib, and jest.emulator.config.js runs the emulator tests.
    testPathIgnorePatterns: ['<rootDir>/src/lib/', '\\.emulator\\.test\\.'],
    moduleNameMapper: { ...moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...transform, '\\.mjs$': transform[SOURCE_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      '<rootDir>/test-support/jest-save-fetch.js',
      ...setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test-support/jest-setup.js'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
