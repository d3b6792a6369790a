import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { appConfig } from '../../src/platform/appConfig.js';
import { socialSignIn } from '../../src/platform/socialSignIn.js';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('../../src/platform/appConfig.js', () => ({ appConfig: {} }));

// The Apple library's JavaScript runs as it is, and validates the options. Only its native module is replaced.
const performRequest = jest.fn();

beforeEach(() => {
  appleAuth.native = { isSupported: true, performRequest };
  Object.assign(appConfig, { googleWebClientId: 'web', googleIosClientId: 'ios' });
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
});

describe('socialSignIn.providers', () => {
  test.each([
    ['ios', {}, ['apple', 'google']],
    ['ios', { googleIosClientId: '' }, ['apple']],
    ['android', { googleIosClientId: '' }, ['google']],
    ['android', { googleWebClientId: '' }, []],
  ])('on %s with %j are %j', (os, clientIds, expectedProviders) => {
    jest.replaceProperty(Platform, 'OS', os);
    appleAuth.native.isSupported = os === 'ios';
    Object.assign(appConfig, clientIds);

    expect(socialSignIn.providers).toEqual(expectedProviders);
  });
});

describe('Apple', () => {
  test('requests the name, the email and a nonce', async () => {
    performRequest.mockResolvedValue({ fullName: null });

    await socialSignIn.requestIdentity('apple');

    expect(performRequest).toHaveBeenCalledWith({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonceEnabled: true,
    });
  });

  test('resolves to the token, the raw nonce and the name', async () => {
    const fullName = { givenName: 'Mina', familyName: 'Okafor' };
    performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'nonce',
      authorizationCode: 'code',
      fullName,
    });

    expect(await socialSignIn.requestIdentity('apple')).toEqual({
      provider: 'apple',
      idToken: 'token',
      nonce: 'nonce',
      authorizationCode: 'code',
      displayName: 'Mina Okafor',
    });
  });

  test('resolves to null when the user cancels', async () => {
    performRequest.mockRejectedValue({ code: appleAuth.Error.CANCELED });

    expect(await socialSignIn.requestIdentity('apple')).toBeNull();
  });

  test('rejects on any other failure', async () => {
    const error = { code: appleAuth.Error.FAILED };
    performRequest.mockRejectedValue(error);

    await expect(socialSignIn.requestIdentity('apple')).rejects.toBe(error);
  });
});

describe('Google', () => {
  test('is configured with both client IDs', async () => {
    await socialSignIn.requestIdentity('google');

    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web', iosClientId: 'ios' });
  });

  test('resolves to the token', async () => {
    expect(await socialSignIn.requestIdentity('google')).toEqual({
      provider: 'google',
      idToken: 'token',
    });
  });

  test('keeps no Google session', async () => {
    await socialSignIn.requestIdentity('google');

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  test('resolves to null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await socialSignIn.requestIdentity('google')).toBeNull();
  });
});
