import { z } from 'zod';
import { createTextSchema } from '../common/index.js';
import { DISTANCE_UNITS } from '../geometry/index.js';
import { handicapSchema } from '../rounds/index.js';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_DISPLAY_NAME_LENGTH = 60;

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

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
