import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../common/index.js';
import { holeCountSchema } from '../courses/index.js';
import { allowancePercentSchema, scoringFormatSchema, startHoleSchema } from '../rounds/index.js';
import { normalizeEventId } from './eventId.js';

export const MAX_EVENT_NAME_LENGTH = 80;
export const MAX_MESSAGE_LENGTH = 500;

/** Accepts any short text, so that a mistyped ID is reported as not found and not as invalid. */
export const eventIdSchema = createTextSchema(64).transform(normalizeEventId);

/** `startHole` selects the front or back nine of a nine-hole event. */
export const newEventSchema = z.object({
  name: createTextSchema(MAX_EVENT_NAME_LENGTH),
  date: dateSchema,
  courseId: idSchema,
  holeCount: holeCountSchema.default(18),
  startHole: startHoleSchema.default(1),
  scoringFormat: scoringFormatSchema.default('stroke'),
  allowancePercent: allowancePercentSchema.default(100),
  requiresCompetitionMode: z.boolean().default(false),
  usesCountback: z.boolean().default(false),
});

export const eventStatusSchema = z.object({ status: z.enum(['open', 'closed']) });

export const membershipSchema = z.object({ role: z.enum(['player', 'gallery']) });

/** A repeated `id` returns the stored message, which makes a retry safe. */
export const newMessageSchema = z.object({
  id: idSchema.optional(),
  text: createTextSchema(MAX_MESSAGE_LENGTH),
});
