const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const apiUrl = require('./apiUrl.config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The transform cache is keyed by file content, which does not include the inlined address.
  cacheVersion: apiUrl,
});
