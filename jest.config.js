// These packages publish ES modules or untranspiled source.
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sentry',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/integration/'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  // The first render in a file also transpiles the React Native modules that load lazily.
  testTimeout: 60_000,
};
