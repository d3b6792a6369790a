import { z } from 'zod';
import { parseEnvironment } from './config.js';
import { createAppleProvider, createGoogleProvider } from './identityProviders.js';
import { createMailer } from './mailer.js';

const clientIdsSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(z.string().trim().min(1, 'must not be empty')))
  .optional();

const servicesSchema = z
  .object({
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.email('must be an email address').optional(),
    APPLE_CLIENT_IDS: clientIdsSchema,
    GOOGLE_CLIENT_IDS: clientIdsSchema,
  })
  .refine((variables) => !variables.SMTP_URL || variables.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required with SMTP_URL',
  });

/** Returns the optional services that `environment` configures. An absent one is null or empty. */
export function createExternalServices(environment) {
  const { SMTP_URL, MAIL_FROM, APPLE_CLIENT_IDS, GOOGLE_CLIENT_IDS } = parseEnvironment(
    servicesSchema,
    environment,
  );

  return {
    bookingProvider: null,
    mailer: SMTP_URL ? createMailer({ smtpUrl: SMTP_URL, senderAddress: MAIL_FROM }) : null,
    identityProviders: {
      ...(APPLE_CLIENT_IDS && { apple: createAppleProvider(APPLE_CLIENT_IDS) }),
      ...(GOOGLE_CLIENT_IDS && { google: createGoogleProvider(GOOGLE_CLIENT_IDS) }),
    },
  };
}
