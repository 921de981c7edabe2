const path = require('node:path');

const { compilerOptions } = require('./tsconfig.json');

const removeWildcard = pattern => pattern.replace('/*', '');
const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [directory]]) => [
    removeWildcard(name),
    removeWildcard(directory),
  ]),
);

// Only the phone's entry point reads `.env`, and only these settings can reach the bundle.
const phoneSettings = {
  test: filename => filename === path.join(__dirname, 'index.js'),
  plugins: [
    [
      'module:react-native-dotenv',
      {
        path: path.join(__dirname, '.env'),
        allowlist: ['API_URL', 'GOOGLE_MAPS_API_KEY', 'SENTRY_DSN'],
        quiet: true,
      },
    ],
  ],
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // `cwd` is explicit because Gradle runs the bundler from android/.
    ['module-resolver', { cwd: __dirname, alias }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [phoneSettings],
};
