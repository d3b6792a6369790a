import { screen } from '@testing-library/react-native';
import { throwApiError } from './fakeApi.js';
import { USER } from './fixtures.js';
import { fillField, pressButton, renderApp } from './renderApp.js';
import { createTestDevice } from './testDevice.js';

export const PASSWORD = 'correct password';
export const NEW_TOKEN = 'new-session-token';
export const OTHER_USER = { ...USER, id: 'owen', email: 'owen@example.com' };
export const SOCIAL_USER = { ...USER, email: null, hasPassword: false };

/** Returns a test device whose phone and server have every account capability. */
export function createAccountDevice({ user, config, providers = ['apple', 'google'] } = {}) {
  const requestIdentity = jest.fn(async (provider) => ({ provider, idToken: `${provider}-token` }));
  const device = createTestDevice({
    user,
    adapters: { socialSignIn: { providers, requestIdentity } },
  });

  device.api.addRoute('GET /config', () => ({
    hasPasswordReset: true,
    socialProviders: ['apple', 'google'],
    supportEmail: 'help@example.com',
    ...config,
  }));
  device.api.addRoute('POST /auth/email', ({ body }) =>
    body.password === PASSWORD
      ? { token: NEW_TOKEN, user: [USER, OTHER_USER].find(({ email }) => email === body.email) }
      : throwApiError(401, 'INVALID_CREDENTIALS'),
  );
  return device;
}

export function listRequestBodies(device, route) {
  return device.api.listRequests(route).map((request) => request.body);
}

export async function submitSignIn(user = USER, password = PASSWORD) {
  await fillField('Email', user.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Starts the app on the Settings tab, and opens the row `rowName` if it is given. */
export async function openSettings(device, rowName) {
  await renderApp(device);
  await pressButton('Settings');
  await screen.findByText('Your game');
  if (rowName) {
    await pressButton(rowName);
  }
}
