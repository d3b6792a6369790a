import { parseBuildSettings, selectBundleSettings } from '../../config/buildSettings.js';
import { listReleaseProblems } from '../../config/releaseRules.js';

const RELEASE_SETTINGS = {
  PIPIT_API_URL: 'https://api.example.com',
  PIPIT_ANDROID_KEYSTORE_PATH: '/keys/upload.jks',
  PIPIT_ANDROID_KEYSTORE_PASSWORD: 'store-password',
  PIPIT_ANDROID_KEY_ALIAS: 'upload',
  PIPIT_ANDROID_KEY_PASSWORD: 'key-password',
};

describe('parseBuildSettings', () => {
  test('keeps the slashes of a URL', () => {
    expect(parseBuildSettings('PIPIT_API_URL = https://api.example.com \r\n')).toEqual({
      PIPIT_API_URL: 'https://api.example.com',
    });
  });

  test('omits comments and settings without a value', () => {
    const text = '// PIPIT_VERSION = 2\nPIPIT_API_URL =\nPIPIT_IOS_MAPS_KEY = key';

    expect(parseBuildSettings(text)).toEqual({ PIPIT_IOS_MAPS_KEY: 'key' });
  });
});

describe('selectBundleSettings', () => {
  test('includes no key or password', () => {
    expect(selectBundleSettings({ ...RELEASE_SETTINGS, PIPIT_IOS_MAPS_KEY: 'key' })).toEqual({
      apiUrl: 'https://api.example.com',
      googleWebClientId: null,
      googleIosClientId: null,
      hasMapsKeyByPlatform: { ios: true, android: false },
    });
  });

  test('drops a trailing slash from the API address', () => {
    const { apiUrl } = selectBundleSettings({ PIPIT_API_URL: 'https://api.example.com/' });

    expect(apiUrl).toBe('https://api.example.com');
  });
});

describe('listReleaseProblems', () => {
  test('accepts a public https API and an upload key', () => {
    expect(listReleaseProblems(RELEASE_SETTINGS, 'android')).toEqual([]);
  });

  test('needs no keystore for iOS', () => {
    expect(listReleaseProblems({ PIPIT_API_URL: 'https://api.example.com' }, 'ios')).toEqual([]);
  });

  test.each([
    undefined,
    'api.example.com',
    'http://api.example.com',
    'https://localhost:3000',
    'https://localhost.',
    'https://127.0.0.1',
    'https://10.0.2.2',
    'https://[::1]',
    'https://laptop.local',
  ])('refuses the API address %s', (apiUrl) => {
    expect(listReleaseProblems({ PIPIT_API_URL: apiUrl }, 'ios')).toEqual([
      expect.stringContaining('PIPIT_API_URL'),
    ]);
  });

  test('names a missing signing setting', () => {
    const settings = { ...RELEASE_SETTINGS, PIPIT_ANDROID_KEY_ALIAS: undefined };

    expect(listReleaseProblems(settings, 'android')).toEqual([
      'PIPIT_ANDROID_KEY_ALIAS must be set',
    ]);
  });

  test.each([
    { PIPIT_ANDROID_KEYSTORE_PATH: '/keys/debug.keystore' },
    { PIPIT_ANDROID_KEY_ALIAS: 'AndroidDebugKey' },
  ])('refuses the debug keystore: %j', (changes) => {
    expect(listReleaseProblems({ ...RELEASE_SETTINGS, ...changes }, 'android')).toEqual([
      expect.stringContaining('debug keystore'),
    ]);
  });
});
