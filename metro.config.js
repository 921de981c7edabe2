const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Python's virtual environment and local data hold many files that Metro would otherwise watch.
const blockList = ['server', '.data'].map(directory => {
  const prefix = path.join(__dirname, directory) + path.sep;
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
});

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { blockList } });
