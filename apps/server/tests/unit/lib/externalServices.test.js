import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createExternalServices } from '../../../lib/externalServices.js';

const MAIL_FROM = 'no-reply@example.com';
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE_KEY_VARIABLES = {
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

describe('createExternalServices', () => {
  test('enables only the providers that have client IDs', () => {
    const services = createExternalServices({
      APPLE_CLIENT_IDS: '',
      GOOGLE_CLIENT_IDS: 'web, ios',
    });

    expect(Object.keys(services.identityProviders)).toEqual(['google']);
  });

  test('requires TLS for an SMTP server on another host', () => {
    const { mailer } = createExternalServices({ SMTP_URL: 'smtp://mail.example.com', MAIL_FROM });

    expect(mailer.options).toMatchObject({ host: 'mail.example.com', requireTLS: true });
  });

  test("creates Apple's token client from the team's key", () => {
    expect(createExternalServices(APPLE_KEY_VARIABLES).appleTokenClient).not.toBeNull();
  });

  test.each([
    [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM is required'],
    [{ SMTP_URL: 'localhost:25', MAIL_FROM }, 'SMTP_URL must be'],
    [{ GOOGLE_CLIENT_IDS: 'web,' }, 'GOOGLE_CLIENT_IDS'],
    [{ ...APPLE_KEY_VARIABLES, APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY must be'],
    [{ ...APPLE_KEY_VARIABLES, APPLE_KEY_ID: '' }, 'needs APPLE_TEAM_ID and APPLE_KEY_ID'],
  ])('refuses invalid environment %#', (environment, expectedMessage) => {
    expect(() => createExternalServices(environment)).toThrow(expectedMessage);
  });
});
