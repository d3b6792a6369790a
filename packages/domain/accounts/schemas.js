import { z } from 'zod';
import { createTextSchema } from '../common/index.js';
import { DISTANCE_UNITS } from '../geometry/index.js';
import { handicapSchema } from '../rounds/index.js';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);

export const registrationSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});

export const emailSignInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    units: z.enum(DISTANCE_UNITS),
    handicap: handicapSchema.nullable(),
  })
  .partial();

export const socialProviderSchema = z.enum(['apple', 'google']);

const identityProofSchema = z.object({
  provider: socialProviderSchema,
  idToken: z.string().min(1).max(8192),
  nonce: z.string().min(1).max(256).optional(),
  authorizationCode: z.string().max(1024).nullish(),
});

/** A name that comes from a provider was not typed in, so an unusable one is dropped. */
export const suggestedNameSchema = displayNameSchema.nullable().default(null).catch(null);

export const socialSignInSchema = identityProofSchema.extend({ displayName: suggestedNameSchema });

/** Proves that the account's owner is present: `password`, or a fresh `provider` and `idToken`. */
export const reauthenticationSchema = identityProofSchema
  .extend({ password: currentPasswordSchema })
  .partial()
  .refine(({ password, provider, idToken }) => password || (provider && idToken), {
    path: ['password'],
    error: 'is required unless provider and idToken are given',
  });

export const identityLinkSchema = identityProofSchema.extend({
  reauthentication: reauthenticationSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = resetRequestSchema.extend({
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .length(RESET_CODE_LENGTH)
    .regex(/^\d+$/, 'must have only digits'),
  newPassword: newPasswordSchema,
});
