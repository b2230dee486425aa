const config = require('./jest.config');

/** Runs only the tests that need the Firebase emulators. */
module.exports = {
  ...config,
  projects: config.projects.map((project) => ({
    ...project,
    testMatch: ['**/__tests__/**/*.emulator.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/src/lib/'],
  })),
};
