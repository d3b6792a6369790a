import { createCourse, createFinishedRound } from '@pipit/server/tests/support/factories.js';
import {
  buildSocialDevice,
  openSettingsRow,
  readResetCode,
  submitSignIn,
} from '../support/accounts.js';
import { registerUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';

test('a mailed code resets the password and signs in', async ({ openPhone }) => {
  const user = await registerUser();
  const phone = await openPhone();

  await phone.pressButton('Forgot password?');
  await phone.fillField('Email', user.email);
  await phone.pressButton('Send code');
  await phone.fillField('Code', await readResetCode(user.email));
  await phone.fillField('New password', 'a brand new password');
  await phone.pressButton('Save and sign in');

  await phone.openTab('Settings');
  await expect(phone.getByText(user.email)).toBeVisible();
});

test('Google opens the account that it was linked to', async ({ openPhone }) => {
  const user = await registerUser();
  const round = await createFinishedRound(user);
  const phone = await openPhone({ user, device: buildSocialDevice({ email: user.email }) });
  await openSettingsRow(phone, 'Linked accounts');
  await phone.pressButton('Link Google');
  await phone.fillField('Password', user.password);
  await phone.pressButton('Continue');
  await phone.pressButton('Back');
  await phone.pressButton('Sign out');
  await expect(phone.getByText('Sign out?')).toBeVisible();
  await phone.pressButton('Sign out');

  await phone.pressButton('Continue with Google');

  await expect(phone.getByText(round.courseName)).toBeVisible();
});

test('an account created with Apple is deleted with Apple', async ({ openPhone }) => {
  const phone = await openPhone({ device: buildSocialDevice() });
  await phone.pressButton('Continue with Apple');
  await openSettingsRow(phone, 'Delete account');

  await phone.pressButton('Delete my account');
  await phone.pressButton('Continue with Apple');

  await expect(phone.getByText('Your account has been deleted.')).toBeVisible();
});

test('a deleted account cannot sign in', async ({ openPhone }) => {
  const user = await registerUser();
  await createFinishedRound(user);
  const phone = await openPhone({ user });
  await openSettingsRow(phone, 'Delete account');
  await phone.pressButton('Delete my account');
  await phone.fillField('Password', user.password);
  await phone.pressButton('Delete forever');
  await expect(phone.getByText('Your account has been deleted.')).toBeVisible();

  await submitSignIn(phone, user);

  await expect(phone.getByText("That email and password don't match.")).toBeVisible();
});

test('a course named =1+1 stays text in the shared CSV', async ({ openPhone }) => {
  const user = await registerUser();
  const course = await createCourse(user, { name: '=1+1' });
  await createFinishedRound(user, { courseId: course.id });
  const phone = await openPhone({ user });
  await openSettingsRow(phone, 'Export my data');

  await phone.pressButton('Export CSV');

  await expect.poll(phone.getDeviceState).toMatchObject({ sharedItem: { mimeType: 'text/csv' } });
  const { sharedItem } = await phone.getDeviceState();
  const csv = await phone.page.evaluate(async (uri) => (await fetch(uri)).text(), sharedItem.uri);
  expect(csv).toContain(",'=1+1,");
});
