import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from './apiClient.js';
import { openSession } from './session.js';

export const CREDENTIALS_SECRET_NAME = 'app.pipit.credentials';

/**
 * Returns the service that opens and closes sessions. `store` holds `isRestored`, `session` (null
 * when signed out) and `endReason`, which says why the last session ended.
 */
export function createAuthService(platformAdapters) {
  const { appConfig, secureStorage } = platformAdapters;
  const store = createStore(() => ({ isRestored: false, session: null, endReason: null }));
  const publicApi = createApiClient({ apiUrl: appConfig.apiUrl });
  const mutex = new Mutex();
  // True from an unanswered deletion until a response shows whether the account still exists.
  let isDeletionUnconfirmed = false;

  async function closeSession(reason) {
    const { session } = store.getState();
    if (!session) {
      return;
    }
    if (reason !== 'appClosed') {
      await secureStorage.deleteSecret(CREDENTIALS_SECRET_NAME);
    }
    isDeletionUnconfirmed = false;
    store.setState({ session: null, endReason: reason });
    await session.closeSession(reason);
  }

  /** Ends the session. Its stored rounds and outbox stay, unless `reason` is 'accountDeleted'. */
  function endSession(reason) {
    return mutex.runExclusive(() => closeSession(reason));
  }

  function handleRefusedToken(token) {
    mutex.runExclusive(async () => {
      // A late 401 for an earlier token must not end the current session.
      if (store.getState().session?.token === token) {
        await closeSession(isDeletionUnconfirmed ? 'accountDeleted' : 'expired');
      }
    });
  }

  async function startSession(credentials) {
    const onSessionExpired = () => handleRefusedToken(credentials.token);
    const session = await openSession({ credentials, platformAdapters, onSessionExpired });
    session.api.interceptors.response.use((body) => {
      isDeletionUnconfirmed = false;
      return body;
    });
    store.setState({ session, endReason: null });
  }

  function restoreSession() {
    return mutex.runExclusive(async () => {
      // Android can lose the key that decrypts the secret. Signing in again stores a new one.
      const secret = await secureStorage.readSecret(CREDENTIALS_SECRET_NAME).catch(() => null);
      if (secret) {
        await startSession(JSON.parse(secret));
      }
      store.setState({ isRestored: true });
    });
  }

  /** Posts `body` to the sign-in or registration endpoint at `url`, and opens the session. */
  function signIn(url, body) {
    return mutex.runExclusive(async () => {
      if (store.getState().session) {
        return;
      }
      const credentials = await publicApi.post(url, body);
      await secureStorage.writeSecret(CREDENTIALS_SECRET_NAME, JSON.stringify(credentials));
      await startSession(credentials);
    });
  }

  function signOut() {
    // Offline, the token is erased from the phone all the same, and expires unused on the server.
    store
      .getState()
      .session.api.delete('/auth/session')
      .catch(() => {});
    return endSession('signedOut');
  }

  /**
   * Deletes the account and its data on this phone. The deletion makes other requests fail with
   * 401; holding the mutex keeps those from ending the session as 'expired' first.
   */
  function deleteAccount(reauthentication) {
    return mutex.runExclusive(async () => {
      try {
        await store.getState().session.api.delete('/me', { data: reauthentication });
      } catch (error) {
        isDeletionUnconfirmed ||= error.code === 'NETWORK_ERROR';
        throw error;
      }
      await closeSession('accountDeleted');
    });
  }

  return { store, publicApi, restoreSession, signIn, signOut, endSession, deleteAccount };
}
