import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { THEMES } from '../../src/design-system/index.js';
import {
  createAccountDevice,
  listRequestBodies,
  openSettings,
  PASSWORD,
  SOCIAL_USER,
} from '../support/accountDevice.js';
import { chooseOption, fillField, pressButton, restartApp } from '../support/renderApp.js';

/** Serves `items` as the list at `path`, which a DELETE below that path empties. */
function addListRoutes(device, path, items) {
  device.api.addRoute(`GET ${path}`, () => ({ items, nextCursor: null }));
  device.api.addRoute(`DELETE ${path}/:id`, () => items.splice(0));
}

function waitForRequestBodies(device, route, expectedBodies) {
  return waitFor(() => expect(listRequestBodies(device, route)).toEqual(expectedBodies));
}

describe('Settings', () => {
  test('sends the chosen units to the server', async () => {
    const device = createAccountDevice();
    device.api.addRoute('PATCH /me', () => ({}));
    await openSettings(device);

    await chooseOption('Yards');

    await waitForRequestBodies(device, 'PATCH /me', [{ units: 'yd' }]);
  });

  test('keeps units chosen offline after a restart', async () => {
    const device = createAccountDevice();
    device.setOnline(false);
    await openSettings(device);
    await chooseOption('Yards');

    await restartApp(device);
    await pressButton('Settings');

    expect(await screen.findByRole('radio', { name: 'Yards' })).toBeChecked();
  });

  test('keeps the chosen theme after a restart', async () => {
    const device = createAccountDevice();
    await openSettings(device);
    await chooseOption('Dark');

    await restartApp(device);

    expect(await screen.findByText('No rounds yet')).toHaveStyle({
      color: THEMES.dark.colors.text,
    });
  });

  test('shows an edited name', async () => {
    await openSettings(createAccountDevice(), 'Name, Mina Okafor');

    await fillField('Name', 'Mina Pryce');
    await pressButton('Save');

    expect(await screen.findByText('Mina Pryce')).toBeOnTheScreen();
  });

  test('shows an edited handicap', async () => {
    await openSettings(createAccountDevice(), 'Handicap, not set');

    await fillField('Handicap (optional)', '+1,5');
    await pressButton('Save');

    expect(await screen.findByText('+1.5')).toBeOnTheScreen();
  });

  test('changes the password', async () => {
    const device = createAccountDevice();
    device.api.addRoute('PUT /me/password', () => {});
    await openSettings(device, 'Change password');

    await fillField('Current password', PASSWORD);
    await fillField('New password', 'another password');
    await pressButton('Save password');

    await waitForRequestBodies(device, 'PUT /me/password', [
      { currentPassword: PASSWORD, newPassword: 'another password' },
    ]);
  });

  test.each(['Club bag', 'Tee times', 'Points', 'Sync'])('opens %s', async (name) => {
    await openSettings(createAccountDevice(), new RegExp(`^${name}`));

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  test('unblocks a user', async () => {
    const device = createAccountDevice();
    addListRoutes(device, '/blocks', [{ id: 'owen', displayName: 'Owen Pryce' }]);
    await openSettings(device, 'Blocked users');

    await pressButton('Unblock Owen Pryce');

    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  });
});

describe('Linked accounts', () => {
  async function openLinkedAccounts(identities, user) {
    const device = createAccountDevice({ user });
    addListRoutes(device, '/me/identities', identities);
    device.api.addRoute('POST /me/identities', () => ({}));
    await openSettings(device, 'Linked accounts');
    return device;
  }

  test('links a provider after asking for the password', async () => {
    const device = await openLinkedAccounts([]);

    await pressButton('Link Google');
    await fillField('Password', PASSWORD);
    await pressButton('Continue');

    await waitForRequestBodies(device, 'POST /me/identities', [
      { provider: 'google', idToken: 'google-token', reauthentication: { password: PASSWORD } },
    ]);
  });

  test('unlinks a provider', async () => {
    await openLinkedAccounts([{ provider: 'google' }]);

    await pressButton('Unlink Google');
    await pressButton('Unlink');

    expect(await screen.findByRole('button', { name: 'Link Google' })).toBeOnTheScreen();
  });

  test('offers no booking account on a server without a provider', async () => {
    await openLinkedAccounts([]);

    await screen.findByText('Email and password');

    expect(screen.queryByText('Booking account')).toBeNull();
  });

  test('does not offer to unlink the only way to sign in', async () => {
    await openLinkedAccounts([{ provider: 'google' }], SOCIAL_USER);

    await screen.findByText('Linked');

    expect(screen.queryByText('Unlink')).toBeNull();
  });
});

describe('Export my data', () => {
  async function exportData(buttonName) {
    const device = createAccountDevice();
    device.api.addRoute('GET /me/export', () => ({ rounds: [] }));
    device.api.addRoute('GET /me/export/rounds.csv', () => 'Course\r\n');
    await openSettings(device, 'Export my data');
    await pressButton(buttonName);
    return device.platformAdapters;
  }

  test('shares a JSON file', async () => {
    const { share } = await exportData('Export JSON');

    await waitFor(() =>
      expect(share.shareFile).toHaveBeenCalledWith({
        uri: 'file:///pipit-data.json',
        mimeType: 'application/json',
      }),
    );
  });

  test('writes the CSV file with a byte order mark', async () => {
    const { files } = await exportData('Export CSV');

    await waitFor(() =>
      expect(files.writeTemporaryFile).toHaveBeenCalledWith('pipit-rounds.csv', '\uFEFFCourse\r\n'),
    );
  });
});

describe('Help and support', () => {
  test('copies the support address when there is no mail app', async () => {
    const device = createAccountDevice();
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
    await openSettings(device, 'Help and support');

    await pressButton('Email support');

    await waitFor(() =>
      expect(device.platformAdapters.clipboard.writeText).toHaveBeenCalledWith('help@example.com'),
    );
  });

  test('answers questions without a support address', async () => {
    await openSettings(createAccountDevice({ config: { supportEmail: null } }), 'Help and support');

    await pressButton('Can I play with no signal?');

    expect(screen.getByText(/saved on your phone first/)).toBeOnTheScreen();
  });
});
