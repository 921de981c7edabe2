const reactNativeConfig = require('@react-native/eslint-config/flat');

module.exports = [
  { ignores: ['android', 'ios', 'server', '.data', 'test-results', 'src/types/api.generated.ts'] },
  ...reactNativeConfig,
  { rules: { 'no-void': ['warn', { allowAsStatement: true }] } },
];
