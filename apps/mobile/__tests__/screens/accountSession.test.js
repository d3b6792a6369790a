import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createAccountDevice,
  listRequestBodies,
  openSettings,
  OTHER_USER,
  PASSWORD,
  SOCIAL_USER,
  submitSignIn,
} from '../support/accountDevice.js';
import { throwApiError } from '../support/fakeApi.js';
import { ROUND_SETUP, USER } from '../support/fixtures.js';
import { fillField, pressButton, renderApp } from '../support/renderApp.js';
import { storeRound } from '../support/testSession.js';

const SCORE_ROUTE = 'PUT /rounds/:id/scores/:hole';

/** Returns a device with an active round whose two scores cannot reach the server. */
async function createDeviceWithUnsyncedScores(options) {
  const device = createAccountDevice(options);
  device.api.transport = (deliverRequest, { line, headers }) =>
    line.includes('/scores/') && headers.Authorization === 'Bearer token'
      ? Promise.reject(new Error('timeout'))
      : deliverRequest();
  await storeRound(device, { strokesByHole: [4, 5] });
  return device;
}

function revokeToken(device) {
  device.api.addRoute('GET /me', ({ headers }) =>
    headers.Authorization === 'Bearer token' ? throwApiError(401, 'UNAUTHENTICATED') : USER,
  );
}

/** Reconnecting makes the app request the profile. */
function reconnectDevice(device) {
  device.setOnline(false);
  device.setOnline(true);
}

function countStoredRecords(device) {
  return device.storage.databases.get(`pipit-user-${USER.id}`).size;
}

describe('An expired session', () => {
  async function openExpiredApp() {
    const device = await createDeviceWithUnsyncedScores();
    revokeToken(device);
    await renderApp(device);
    return device;
  }

  test('leads to Sign-in', async () => {
    await openExpiredApp();

    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });

  test('keeps the active round', async () => {
    await openExpiredApp();

    await submitSignIn();

    expect(await screen.findByRole('button', { name: 'Resume round' })).toBeOnTheScreen();
  });

  test('uploads the outbox after the same user signs in', async () => {
    const device = await openExpiredApp();

    await submitSignIn();

    await waitFor(() =>
      expect(device.serverRounds.get(ROUND_SETUP.id).scores).toMatchObject([
        { strokes: 4 },
        { strokes: 5 },
      ]),
    );
  });
});

describe('A token that the keychain cannot read', () => {
  test('leads to Sign-in, after which the active round is still there', async () => {
    const device = await createDeviceWithUnsyncedScores();
    device.platformAdapters.secureStorage.readSecret = () =>
      Promise.reject(new Error('Decryption failed'));
    await renderApp(device);

    await submitSignIn();

    expect(await screen.findByRole('button', { name: 'Resume round' })).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  async function switchAccount() {
    const device = await createDeviceWithUnsyncedScores();
    device.api.addRoute('GET /rounds', () => ({ items: [], nextCursor: null }));
    await openSettings(device, 'Sign out');
    await pressButton('Sign out anyway');
    await submitSignIn(OTHER_USER);
    await screen.findByText('No rounds yet');
    return device;
  }

  test('warns first about unsynced scores', async () => {
    await openSettings(await createDeviceWithUnsyncedScores(), 'Sign out');

    expect(await screen.findByText("2 changes haven't synced")).toBeOnTheScreen();
  });

  test('erases the token', async () => {
    const device = createAccountDevice();
    await openSettings(device, 'Sign out');

    await pressButton('Sign out');
    await screen.findByText('New to Pipit?');

    expect(device.secrets.size).toBe(0);
  });

  test('hides the round from the next account', async () => {
    await switchAccount();

    expect(screen.queryByText('Heron Lakes')).toBeNull();
  });

  test('keeps the next account from uploading the scores', async () => {
    const device = await switchAccount();

    expect(device.api.listRequests(SCORE_ROUTE)).toEqual([]);
  });
});

describe('Delete account', () => {
  /** Submits the deletion to a server that answers with `handleDeletion(device)`. */
  async function submitDeletion(handleDeletion) {
    const device = await createDeviceWithUnsyncedScores();
    device.api.addRoute('DELETE /me', () => handleDeletion(device));
    await openSettings(device, 'Delete account');
    await pressButton('Delete my account');
    await fillField('Password', PASSWORD);
    await pressButton('Delete forever');
    return device;
  }

  test('erases the stored records', async () => {
    const device = await submitDeletion(() => USER);

    await waitFor(() => expect(countStoredRecords(device)).toBe(0));
  });

  test("erases the user's files", async () => {
    const { platformAdapters } = await submitDeletion(() => USER);

    await waitFor(() =>
      expect(platformAdapters.files.deletePath).toHaveBeenCalledWith('users/mina'),
    );
  });

  test('erases the records when another request gets 401 first', async () => {
    const device = await submitDeletion(async (phone) => {
      revokeToken(phone);
      reconnectDevice(phone);
      await new Promise((resolve) => {
        setTimeout(resolve);
      });
      return USER;
    });

    await waitFor(() => expect(countStoredRecords(device)).toBe(0));
  });

  test('erases the records when the response is lost and the token stops working', async () => {
    const device = await submitDeletion(() => Promise.reject(new Error('timeout')));
    await screen.findByText(/Can't reach Pipit/);

    revokeToken(device);
    await act(() => reconnectDevice(device));

    await waitFor(() => expect(countStoredRecords(device)).toBe(0));
  });

  test('treats a later 401 as expiry once the account is known to exist', async () => {
    const device = await submitDeletion(() => Promise.reject(new Error('timeout')));
    await screen.findByText(/Can't reach Pipit/);
    device.api.addRoute('GET /me', () => USER);
    await act(() => reconnectDevice(device));

    revokeToken(device);
    await act(() => reconnectDevice(device));

    expect(await screen.findByText(/Your scores are safe on this phone/)).toBeOnTheScreen();
  });

  test('stays signed in after a wrong password', async () => {
    const device = await submitDeletion(() => throwApiError(403, 'WRONG_PASSWORD'));

    await screen.findByText("That isn't your current password.");

    expect(device.secrets.size).toBe(1);
  });

  test('confirms through the linked provider when there is no password', async () => {
    const device = createAccountDevice({ user: SOCIAL_USER });
    device.api.addRoute('GET /me/identities', () => ({ items: [{ provider: 'apple' }] }));
    device.api.addRoute('DELETE /me', () => SOCIAL_USER);
    await openSettings(device, 'Delete account');

    await pressButton('Delete my account');
    await pressButton('Continue with Apple');
    await screen.findByText('Your account has been deleted.');

    expect(listRequestBodies(device, 'DELETE /me')).toEqual([
      { provider: 'apple', idToken: 'apple-token' },
    ]);
  });
});
