const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings, selectBundleSettings } = require('./config/buildSettings.js');

const repositoryRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these settings, so a transform cached for other values must not be reused.
  cacheVersion: JSON.stringify(selectBundleSettings(readBuildSettings())),
  // dev/ is left out, so no phone bundle can contain it.
  watchFolders: ['node_modules', 'packages'].map((name) => path.join(repositoryRoot, name)),
});
