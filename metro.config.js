const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The server's environment holds tens of thousands of files that Metro must not crawl.
const IGNORED_DIRECTORIES = ['server', '.cache', 'screenshots'];

function createDirectoryPattern(name) {
  const prefix = path.join(__dirname, name);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}([\\\\/]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
