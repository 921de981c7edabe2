const { compilerOptions } = require('./tsconfig.json');

const removeWildcard = pattern => pattern.replace('/*', '');
const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [directory]]) => [
    removeWildcard(name),
    removeWildcard(directory),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // `cwd` is explicit because Gradle runs the bundler from android/.
    ['module-resolver', { cwd: __dirname, alias }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
