import { randomUUID } from 'node:crypto';
import { getBackend } from './backend.js';
import { expect } from './phone.js';

/** Returns the state of a phone with its own Apple and Google account. */
export function buildSocialDevice(claims) {
  return {
    socialAccount: { sub: randomUUID(), email: 'ines@example.com', name: 'Inês Duarte', ...claims },
  };
}

export async function submitSignIn(phone, { email, password }) {
  await phone.fillField('Email', email);
  await phone.fillField('Password', password);
  await phone.pressButton('Sign in');
}

/** Opens the Settings tab and its row `rowName`. */
export async function openSettingsRow(phone, rowName) {
  await phone.openTab('Settings');
  await phone.pressButton(rowName);
}

/** Waits for a reset code to reach the mail stand-in, and returns it. */
export async function readResetCode(email) {
  const findMessage = async () => {
    const response = await fetch(`${getBackend().url}/dev/inbox`);
    return (await response.json()).find((message) => message.to === email);
  };
  await expect.poll(findMessage).toBeDefined();
  return (await findMessage()).text.match(/code is (\d+)/)[1];
}
