const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Python's virtual environment and local data hold many files that Metro would otherwise watch.
const blockList = ['server', '.data'].map(directory => {
  const prefix = path.join(__dirname, directory) + path.sep;
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
});

// Babel inlines the phone's settings, so a change must invalidate Metro's cache.
const dotenvPath = path.join(__dirname, '.env');
const cacheVersion = JSON.stringify([
  fs.existsSync(dotenvPath) && fs.readFileSync(dotenvPath, 'utf8'),
  process.env.API_URL,
  process.env.GOOGLE_MAPS_API_KEY,
  process.env.SENTRY_DSN,
]);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion,
  resolver: { blockList },
});
