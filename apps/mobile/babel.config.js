const path = require('node:path');
const { readBuildSettings, selectBundleSettings } = require('./config/buildSettings.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`. The worklets plugin must come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [
    {
      test: (filePath) => filePath === path.join(__dirname, 'src/platform/appConfig.js'),
      plugins: [
        ['transform-define', { BUNDLE_SETTINGS: selectBundleSettings(readBuildSettings()) }],
      ],
    },
  ],
};
