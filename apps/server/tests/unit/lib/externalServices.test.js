import { describe, expect, test } from 'vitest';
import { createExternalServices } from '../../../lib/externalServices.js';

const MAIL_FROM = 'no-reply@example.com';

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

  test.each([
    [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM is required'],
    [{ SMTP_URL: 'localhost:25', MAIL_FROM }, 'SMTP_URL must be'],
    [{ GOOGLE_CLIENT_IDS: 'web,' }, 'GOOGLE_CLIENT_IDS'],
  ])('refuses %j', (environment, expectedMessage) => {
    expect(() => createExternalServices(environment)).toThrow(expectedMessage);
  });
});
