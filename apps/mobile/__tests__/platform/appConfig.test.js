import { NativeModules, Platform } from 'react-native';
import { selectBundleSettings } from '../../config/buildSettings.js';
import { buildAppConfig } from '../../src/platform/appConfig.js';

function configureApp(settings, scriptURL = 'http://localhost:8081/index.bundle') {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  return buildAppConfig(selectBundleSettings(settings));
}

afterEach(() => jest.restoreAllMocks());

test.each(['localhost', '10.0.2.2', '192.168.1.20'])(
  'a debug build served from %s uses port 3000 of that host',
  (hostname) => {
    const { apiUrl } = configureApp({}, `http://${hostname}:8081/index.bundle?platform=ios`);

    expect(apiUrl).toBe(`http://${hostname}:3000`);
  },
);

test('a configured API address wins in a debug build', () => {
  const { apiUrl } = configureApp({ PIPIT_API_URL: 'https://api.example.com' });

  expect(apiUrl).toBe('https://api.example.com');
});

test('a release build never falls back to the development API', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(configureApp({}).apiUrl).toBeNull();
});

test('passes on the Google client IDs', () => {
  const settings = { PIPIT_GOOGLE_WEB_CLIENT_ID: 'web', PIPIT_GOOGLE_IOS_CLIENT_ID: 'ios' };

  expect(configureApp(settings)).toMatchObject({
    googleWebClientId: 'web',
    googleIosClientId: 'ios',
  });
});

test.each([
  ['ios', true],
  ['android', false],
])('with only an iOS Maps key, hasMapsKey on %s is %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(configureApp({ PIPIT_IOS_MAPS_KEY: 'key' }).hasMapsKey).toBe(expected);
});
