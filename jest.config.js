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

const commonConfig = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
};

// The tests in these directories import no React Native, so they skip its slow set-up.
const nodeTestDirectories = [
  'dev',
  'locales',
  'services/reportExport',
  'services/sync',
  'utils',
].map(directory => `<rootDir>/__tests__/${directory}/`);

module.exports = {
  ...commonConfig,
  // The first render in a file also transpiles the React Native modules that load lazily.
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testMatch: nodeTestDirectories.map(directory => `${directory}**/*.test.ts`),
    },
    {
      ...commonConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/integration/', ...nodeTestDirectories],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
    },
  ],
};
