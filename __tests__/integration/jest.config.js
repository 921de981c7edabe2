const { transformIgnorePatterns } = require('../../jest.config');

// These tests run the app's data layer in Node against a real server, so React Native is not loaded.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/__tests__/integration'],
  testMatch: ['**/*.test.ts'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/__tests__/integration/support/startServer.ts',
  globalTeardown: '<rootDir>/__tests__/integration/support/stopServer.ts',
  setupFilesAfterEnv: ['<rootDir>/__tests__/integration/support/setup.ts'],
  transformIgnorePatterns,
  maxWorkers: 2,
  testTimeout: 120_000,
};
