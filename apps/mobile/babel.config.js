const path = require('node:path');
const { readBuildSettings, selectBundleSettings } = require('./config/buildSettings.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      test: (filePath) => filePath === path.join(__dirname, 'src/platform/appConfig.js'),
      plugins: [
        ['transform-define', { BUNDLE_SETTINGS: selectBundleSettings(readBuildSettings()) }],
      ],
    },
  ],
};
