const { isIP } = require('node:net');
const path = require('node:path');

const LOCAL_DOMAIN_PATTERN = /\.(localhost|local|localdomain|internal|lan|home\.arpa|test)$/;

const ANDROID_SIGNING_SETTINGS = [
  'PIPIT_ANDROID_KEYSTORE_PATH',
  'PIPIT_ANDROID_KEYSTORE_PASSWORD',
  'PIPIT_ANDROID_KEY_ALIAS',
  'PIPIT_ANDROID_KEY_PASSWORD',
];

function isPublicHttpsUrl(text) {
  const url = URL.parse(text);
  if (url?.protocol !== 'https:') {
    return false;
  }

  const hostname = url.hostname.replace(/\.$/, '');
  return hostname.includes('.') && !isIP(hostname) && !LOCAL_DOMAIN_PATTERN.test(hostname);
}

function listSigningProblems(settings) {
  const missingNames = ANDROID_SIGNING_SETTINGS.filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    return missingNames.map((name) => `${name} must be set`);
  }

  const isDebugKeystore =
    path.basename(settings.PIPIT_ANDROID_KEYSTORE_PATH) === 'debug.keystore' ||
    settings.PIPIT_ANDROID_KEY_ALIAS.toLowerCase() === 'androiddebugkey';
  return isDebugKeystore ? ['PIPIT_ANDROID_KEYSTORE_PATH must not be the debug keystore'] : [];
}

/** Returns each reason why `settings` cannot make a release for `platform`, 'ios' or 'android'. */
function listReleaseProblems(settings, platform) {
  const { PIPIT_API_URL: apiUrl = '' } = settings;
  const apiProblems = isPublicHttpsUrl(apiUrl)
    ? []
    : [`PIPIT_API_URL "${apiUrl}" must be an https URL with a public domain name`];
  return platform === 'android' ? [...apiProblems, ...listSigningProblems(settings)] : apiProblems;
}

module.exports = { listReleaseProblems };
