import { buildSocialDevice, submitSignIn } from '../support/accounts.js';
import { registerUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import { captureScreen } from '../support/screenshots.js';

test('sign-in', async ({ openPhone }) => {
  const { email } = await registerUser();
  const phone = await openPhone({ device: buildSocialDevice({ email }) });
  await expect(phone.getByText('Continue with Apple')).toBeVisible();
  await captureScreen(phone, 'account/sign-in');
  await phone.pressButton('Continue with Google');
  await expect(phone.getByText(/then link it in Settings/)).toBeVisible();
  await phone.getByText('Terms of use').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'account/link-required');
});

test('an expired session and a failed sign-in', async ({ openPhone }) => {
  const user = await registerUser();
  await user.api.delete('/auth/session');
  const phone = await openPhone({ user });
  await expect(phone.getByText(/Please sign in again/)).toBeVisible();
  await captureScreen(phone, 'account/expired');
  await phone.setDeviceState({ isAirplaneMode: true });
  await phone.restartApp();
  await submitSignIn(phone, { email: 'mina@example.com', password: 'a password' });
  await expect(phone.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen(phone, 'account/offline');
});

test('registration', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton('Create account');
  await captureScreen(phone, 'account/registration');
  await phone.pressButton('Create account');
  await captureScreen(phone, 'account/registration-invalid');
});

test('password reset', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton('Forgot password?');
  await captureScreen(phone, 'account/reset-request');
  await phone.fillField('Email', 'mina@example.com');
  await phone.pressButton('Send code');
  await phone.fillField('Code', '12345678');
  await captureScreen(phone, 'account/reset-code');
  await phone.fillField('New password', 'a brand new password');
  await phone.pressButton('Save and sign in');
  await expect(phone.getByText(/That code is wrong/)).toBeVisible();
  await captureScreen(phone, 'account/reset-wrong-code');
});
