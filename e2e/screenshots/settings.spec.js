import { buildSocialDevice, openSettingsRow } from '../support/accounts.js';
import { registerUser, signInSeasonUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import { captureScreen, holdRequests } from '../support/screenshots.js';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh Smith';

test('settings', async ({ openPhone }) => {
  const phone = await openPhone({ user: await signInSeasonUser() });
  await phone.openTab('Settings');
  await captureScreen(phone, 'settings/top');
  await phone.pressButton(/^Name/);
  await captureScreen(phone, 'settings/name');
  await phone.pressButton('Close');
  await phone.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings/bottom');
});

test('settings offline with a long name', async ({ openPhone }) => {
  const user = await registerUser({ displayName: LONG_NAME });
  const phone = await openPhone({ user, device: { isAirplaneMode: true } });
  await phone.openTab('Settings');
  await phone.chooseOption('Meters');
  await captureScreen(phone, 'settings/long-name');
  for (const [rowName, imageName] of [
    ['Linked accounts', 'linked-error'],
    ['Blocked users', 'blocked-error'],
  ]) {
    await phone.pressButton(rowName);
    await captureScreen(phone, `settings/${imageName}`);
    await phone.pressButton('Back');
  }
  await phone.pressButton('Export my data');
  await phone.pressButton('Export CSV');
  await captureScreen(phone, 'settings/export-offline');
  await phone.pressButton('Back');
  await phone.pressButton('Sign out');
  await captureScreen(phone, 'settings/sign-out-unsynced');
});

test('settings pages', async ({ openPhone }) => {
  const phone = await openPhone({ user: await registerUser() });
  await holdRequests(phone, '**/{blocks,identities}');
  await phone.page.route('**/config', async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), supportEmail: 'help@example.com' };
    await route.fulfill({ response, json });
  });
  await phone.openTab('Settings');
  const imageNamesByRow = {
    'Linked accounts': 'linked-loading',
    'Blocked users': 'blocked-loading',
    'Change password': 'password',
    'Export my data': 'export',
    'Privacy policy': 'privacy',
    'Terms of use': 'terms',
    Credits: 'credits',
  };
  for (const [rowName, imageName] of Object.entries(imageNamesByRow)) {
    await phone.pressButton(rowName);
    await captureScreen(phone, `settings/${imageName}`);
    await phone.pressButton('Back');
  }
  await phone.pressButton('Help and support');
  await phone.pressButton('Can I play with no signal?');
  await captureScreen(phone, 'settings/help');
});

test('blocked users', async ({ openPhone }) => {
  const user = await registerUser();
  const phone = await openPhone({ user });
  await openSettingsRow(phone, 'Blocked users');
  await expect(phone.getByText('No one is blocked')).toBeVisible();
  await captureScreen(phone, 'settings/blocked-empty');
  await phone.pressButton('Back');
  for (const displayName of ['Owen Pryce', LONG_NAME]) {
    await user.api.put(`/blocks/${(await registerUser({ displayName })).id}`).expect(204);
  }
  await phone.pressButton('Blocked users');
  await expect(phone.getByText('Owen Pryce')).toBeVisible();
  await phone.setDeviceState({ isAirplaneMode: true });
  await captureScreen(phone, 'settings/blocked-offline');
});

test('linked accounts and deletion with a password', async ({ openPhone }) => {
  const user = await registerUser();
  const phone = await openPhone({ user, device: buildSocialDevice() });
  await openSettingsRow(phone, 'Linked accounts');
  await phone.pressButton('Link Google');
  await phone.fillField('Password', user.password);
  await captureScreen(phone, 'settings/link');
  await phone.pressButton('Continue');
  await expect(phone.getByText('Link Google')).toBeHidden();
  await expect(phone.getByText('You can now sign in with Google')).toBeHidden();
  await captureScreen(phone, 'settings/linked');
  await phone.pressButton('Back');
  await phone.pressButton('Delete account');
  await captureScreen(phone, 'settings/delete');
  await phone.pressButton('Delete my account');
  await phone.fillField('Password', 'wrong password');
  await phone.pressButton('Delete forever');
  await expect(phone.getByText("That isn't your current password.")).toBeVisible();
  await captureScreen(phone, 'settings/delete-wrong-password');
});

test('linked accounts and deletion without a password', async ({ openPhone }) => {
  const phone = await openPhone({ device: buildSocialDevice() });
  await phone.pressButton('Continue with Apple');
  await openSettingsRow(phone, 'Linked accounts');
  await expect(phone.getByText('Not linked')).toBeVisible();
  await captureScreen(phone, 'settings/linked-only-provider');
  await phone.pressButton('Back');
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await captureScreen(phone, 'settings/delete-social');
  await phone.pressButton('Continue with Apple');
  await expect(phone.getByText('Your account has been deleted.')).toBeVisible();
  await captureScreen(phone, 'account/deleted');
});
