const config = require('./jest.config');

/** Runs only the tests that need the Firebase emulators. */
module.exports = {
  ...config,
  // The Firebase SDKs keep handles open after their app is deleted.
  forceExit: true,
  projects: config.projects.map((project) => ({
    ...project,
    testMatch: ['**/__tests__/**/*.emulator.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/src/lib/'],
  })),
};
