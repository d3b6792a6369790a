const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // dev/ is left out, so no phone bundle can contain it.
  watchFolders: ['node_modules', 'packages'].map((name) => path.join(repositoryRoot, name)),
});
