import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { createAppleTokenClient } from './appleTokenClient.js';
import { parseEnvironment } from './config.js';
import { createAppleProvider, createGoogleProvider } from './identityProviders.js';
import { createMailer } from './mailer.js';

const clientIdsSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(z.string().trim().min(1, 'must not be empty')))
  .optional();

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem);
  } catch {
    context.addIssue('must be a private key in PEM format');
    return z.NEVER;
  }
});

const servicesSchema = z
  .object({
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.email('must be an email address').optional(),
    APPLE_CLIENT_IDS: clientIdsSchema,
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: privateKeySchema.optional(),
    GOOGLE_CLIENT_IDS: clientIdsSchema,
  })
  .refine((variables) => !variables.SMTP_URL || variables.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required with SMTP_URL',
  })
  .refine(
    (variables) =>
      !variables.APPLE_PRIVATE_KEY || (variables.APPLE_TEAM_ID && variables.APPLE_KEY_ID),
    { path: ['APPLE_PRIVATE_KEY'], error: 'needs APPLE_TEAM_ID and APPLE_KEY_ID' },
  );

/** Returns the optional services that `environment` configures. An absent one is null or empty. */
export function createExternalServices(environment) {
  const variables = parseEnvironment(servicesSchema, environment);
  const { SMTP_URL, MAIL_FROM, APPLE_CLIENT_IDS, GOOGLE_CLIENT_IDS } = variables;
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = variables;

  return {
    appleTokenClient: privateKey ? createAppleTokenClient({ teamId, keyId, privateKey }) : null,
    bookingProvider: null,
    mailer: SMTP_URL ? createMailer({ smtpUrl: SMTP_URL, senderAddress: MAIL_FROM }) : null,
    identityProviders: {
      ...(APPLE_CLIENT_IDS && { apple: createAppleProvider(APPLE_CLIENT_IDS) }),
      ...(GOOGLE_CLIENT_IDS && { google: createGoogleProvider(GOOGLE_CLIENT_IDS) }),
    },
  };
}
