import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import { clipboard } from '../../src/platform/clipboard.js';
import { connectivity } from '../../src/platform/connectivity.js';
import { mediaSources } from '../../src/platform/mediaSources.js';
import { share } from '../../src/platform/share.js';
import { systemSettings } from '../../src/platform/systemSettings.js';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(async () => 'K7M2QX9P'),
  setString: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const [[NET_INFO_CONFIGURATION]] = NetInfo.configure.mock.calls;

describe('clipboard', () => {
  test('reads text', async () => {
    expect(await clipboard.readText()).toBe('K7M2QX9P');
  });

  test('writes text', () => {
    clipboard.writeText('K7M2QX9P');

    expect(Clipboard.setString).toHaveBeenCalledWith('K7M2QX9P');
  });
});

describe('connectivity', () => {
  test('polls no third-party address', () => {
    expect(NET_INFO_CONFIGURATION.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
    const listener = jest.fn();
    connectivity.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('share', () => {
  test('shares text without failing on a dismissal', async () => {
    await share.shareText('Join my event');

    expect(Share.open).toHaveBeenCalledWith({ message: 'Join my event', failOnCancel: false });
  });

  test('shares a file with its MIME type', async () => {
    await share.shareFile({ uri: 'file:///card.jpg', mimeType: 'image/jpeg' });

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///card.jpg',
      type: 'image/jpeg',
      failOnCancel: false,
    });
  });
});

test('mediaSources sends the token in a header, not in the URL', async () => {
  expect(await mediaSources.resolveSource('https://api.example.com/a.mp4', 'token')).toEqual({
    uri: 'https://api.example.com/a.mp4',
    headers: { Authorization: 'Bearer token' },
  });
});

test("systemSettings opens the app's page in Settings", async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
