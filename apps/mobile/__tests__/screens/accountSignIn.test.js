import { screen } from '@testing-library/react-native';
import {
  createAccountDevice,
  listRequestBodies,
  NEW_TOKEN,
  PASSWORD,
  submitSignIn,
} from '../support/accountDevice.js';
import { throwApiError } from '../support/fakeApi.js';
import { USER } from '../support/fixtures.js';
import { fillField, pressButton, renderApp, restartApp } from '../support/renderApp.js';

async function openSignIn(options) {
  const device = createAccountDevice({ user: null, ...options });
  for (const path of ['register', 'social', 'password-reset/confirm']) {
    device.api.addRoute(`POST /auth/${path}`, () => ({ token: NEW_TOKEN, user: USER }));
  }
  device.api.addRoute('POST /auth/password-reset', () => {});
  await renderApp(device);
  return device;
}

function findHome() {
  return screen.findByText('No rounds yet');
}

async function submitRegistration(password) {
  await pressButton('Create account');
  await fillField('Name', USER.displayName);
  await fillField('Email', ' Mina@Example.com ');
  await fillField('Password', password);
  await pressButton('Create account');
}

async function submitReset() {
  await fillField('Email', USER.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await fillField('Code', '1234 5678');
  await fillField('New password', PASSWORD);
  await pressButton('Save and sign in');
}

describe('Registration', () => {
  test('keeps the keyboard open until the last field', async () => {
    await openSignIn();

    await pressButton('Create account');

    expect(screen.getByLabelText('Email')).toHaveProp('submitBehavior', 'submit');
    expect(screen.getByLabelText('Password')).toHaveProp('submitBehavior', 'blurAndSubmit');
  });

  test('creates the account and opens Home', async () => {
    const device = await openSignIn();

    await submitRegistration(PASSWORD);
    await findHome();

    expect(listRequestBodies(device, 'POST /auth/register')).toEqual([
      { displayName: USER.displayName, email: USER.email, password: PASSWORD },
    ]);
  });

  test('explains a short password beside its field', async () => {
    await openSignIn();

    await submitRegistration('short');

    expect(await screen.findByText('Use 8 to 128 characters.')).toBeOnTheScreen();
  });

  test.each(['Terms of use', 'Privacy policy'])('links to the %s', async (name) => {
    await openSignIn();
    await pressButton('Create account');

    await pressButton(name);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('Email sign-in', () => {
  test('explains a wrong password', async () => {
    await openSignIn();

    await submitSignIn(USER, 'wrong password');

    expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  });

  test('retries after a network failure', async () => {
    const device = await openSignIn();
    device.setOnline(false);
    await submitSignIn();
    await screen.findByText(/Can't reach Pipit/);
    device.setOnline(true);

    await pressButton('Retry');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('stays signed in after a restart', async () => {
    const device = await openSignIn();
    await submitSignIn();
    await findHome();

    await restartApp(device);

    expect(await findHome()).toBeOnTheScreen();
  });

  test('keeps the token only in secure storage', async () => {
    const device = await openSignIn();

    await submitSignIn();
    await findHome();

    const stores = [device.secrets, ...device.storage.databases.values()];
    expect(stores.filter((texts) => [...texts.values()].join().includes(NEW_TOKEN))).toEqual([
      device.secrets,
    ]);
  });
});

describe('Social sign-in', () => {
  test("sends the provider's token to the server", async () => {
    const device = await openSignIn();

    await pressButton('Continue with Google');
    await findHome();

    expect(listRequestBodies(device, 'POST /auth/social')).toEqual([
      { provider: 'google', idToken: 'google-token' },
    ]);
  });

  test.each([
    ['phone', { providers: ['google'] }],
    ['server', { config: { socialProviders: ['google'] } }],
  ])('hides a provider that the %s lacks', async (description, options) => {
    await openSignIn(options);

    await screen.findByText('Continue with Google');

    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });

  test('shows no error when the user cancels', async () => {
    const device = await openSignIn();
    device.platformAdapters.socialSignIn.requestIdentity.mockResolvedValue(null);

    await pressButton('Continue with Apple');
    await screen.findByRole('button', { name: 'Continue with Apple', busy: false });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('explains how to link when the email already has an account', async () => {
    const device = await openSignIn();
    device.api.addRoute('POST /auth/social', () => throwApiError(409, 'LINK_REQUIRED'));

    await pressButton('Continue with Apple');

    expect(await screen.findByText(/then link it in Settings/)).toBeOnTheScreen();
  });
});

describe('Password reset', () => {
  test('signs in with the code and a new password', async () => {
    const device = await openSignIn();

    await submitReset();
    await findHome();

    expect(listRequestBodies(device, 'POST /auth/password-reset/confirm')).toEqual([
      { email: USER.email, code: '12345678', newPassword: PASSWORD },
    ]);
  });

  test('explains a wrong code', async () => {
    const device = await openSignIn();
    device.api.addRoute('POST /auth/password-reset/confirm', () =>
      throwApiError(400, 'INVALID_RESET_CODE'),
    );

    await submitReset();

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('is not offered by a server without mail', async () => {
    await openSignIn({ config: { hasPasswordReset: false } });

    await screen.findByText('Continue with Google');

    expect(screen.queryByText('Forgot password?')).toBeNull();
  });
});
