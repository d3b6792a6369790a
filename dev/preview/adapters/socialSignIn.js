import { deviceStore } from '../deviceStore.js';

/** The Apple and Google account of the simulated phone, unless its state has `socialAccount`. */
export const DEFAULT_SOCIAL_ACCOUNT = {
  sub: 'ines',
  email: 'ines@pipit.test',
  name: 'Inês Duarte',
};

export const socialSignIn = {
  providers: ['apple', 'google'],

  async requestIdentity(provider) {
    const response = await fetch(`/dev/id-tokens/${provider}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(deviceStore.getState().socialAccount ?? DEFAULT_SOCIAL_ACCOUNT),
    });
    return response.json();
  },
};
