const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

const SETTING_PATTERN = /^[ \t]*(PIPIT_\w+)[ \t]*=[ \t]*(\S.*)$/gm;

/** Returns the `NAME = value` lines of xcconfig `text` by name, without those that have no value. */
function parseBuildSettings(text) {
  return Object.fromEntries(
    [...text.matchAll(SETTING_PATTERN)].map(([, name, value]) => [name, value.trim()]),
  );
}

/** Returns the tracked version and the settings of the untracked local.xcconfig, if there is one. */
function readBuildSettings() {
  const texts = ['version.xcconfig', 'local.xcconfig']
    .map((fileName) => path.join(__dirname, fileName))
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'));
  return parseBuildSettings(texts.join('\n'));
}

/** Returns the part of `settings` that goes into the JavaScript bundle. It has no key or password. */
function selectBundleSettings(settings) {
  return {
    apiUrl: settings.PIPIT_API_URL?.replace(/\/+$/, '') ?? null,
    googleWebClientId: settings.PIPIT_GOOGLE_WEB_CLIENT_ID ?? null,
    googleIosClientId: settings.PIPIT_GOOGLE_IOS_CLIENT_ID ?? null,
    hasMapsKeyByPlatform: {
      ios: Boolean(settings.PIPIT_IOS_MAPS_KEY),
      android: Boolean(settings.PIPIT_ANDROID_MAPS_KEY),
    },
  };
}

module.exports = { parseBuildSettings, readBuildSettings, selectBundleSettings };
