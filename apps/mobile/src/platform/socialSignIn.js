import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { appConfig } from './appConfig.js';

async function requestAppleIdentity() {
  try {
    // The library generates the nonce, and sends Apple its SHA-256.
    const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    // Apple gives the name only on the first sign-in, and never in the token.
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return {
      provider: 'apple',
      idToken: identityToken,
      nonce,
      authorizationCode,
      displayName: displayName || null,
    };
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleIdentity() {
  GoogleSignin.configure({
    webClientId: appConfig.googleWebClientId,
    iosClientId: appConfig.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const { type, data } = await GoogleSignin.signIn();
  if (type === 'cancelled') {
    return null;
  }

  // Pipit keeps no Google session, so the next request asks for an account again.
  await GoogleSignin.signOut();
  return { provider: 'google', idToken: data.idToken };
}

function isGoogleConfigured() {
  return appConfig.googleWebClientId && (Platform.OS !== 'ios' || appConfig.googleIosClientId);
}

export const socialSignIn = {
  get providers() {
    return [appleAuth.isSupported && 'apple', isGoogleConfigured() && 'google'].filter(Boolean);
  },

  /**
   * Resolves to `{ provider, idToken, nonce?, authorizationCode?, displayName? }`, or to null if
   * the user cancels.
   */
  requestIdentity(provider) {
    return provider === 'apple' ? requestAppleIdentity() : requestGoogleIdentity();
  },
};
