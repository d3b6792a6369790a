import { z } from 'zod';
import { createTextSchema, hasUniqueValues, idSchema, instantSchema } from '../common/index.js';
import { holeCountSchema, holeListSchema } from '../courses/index.js';

export const MAX_STROKES = 15;
export const MAX_PUTTS = 10;
export const MAX_OB_COUNT = 5;
export const MAX_GUEST_COUNT = 3;
export const MAX_GUEST_NAME_LENGTH = 60;
export const TEE_RESULTS = ['fairway', 'left', 'right', 'short', 'ob'];
export const SCORING_FORMATS = ['stroke', 'net', 'stableford'];

/** A typed-in handicap index. A plus handicap is negative. */
export const handicapSchema = z.number().min(-10).max(54).multipleOf(0.1);

export const scoringFormatSchema = z.enum(SCORING_FORMATS);

export const allowancePercentSchema = z.int().min(0).max(100);

export const startHoleSchema = z.literal([1, 10]);

export const guestSchema = z.object({
  id: idSchema,
  displayName: createTextSchema(MAX_GUEST_NAME_LENGTH),
  handicap: handicapSchema.nullable().default(null),
});

const teeRatingSchema = z.object({
  courseRating: z.number().min(15).max(120),
  slopeRating: z.int().min(55).max(155),
});

/** An omitted `holes`, `handicap` or `teeRating` defaults to the course's or player's value. */
export const newRoundSchema = z.object({
  courseId: idSchema,
  teeSet: createTextSchema(60),
  startHole: startHoleSchema,
  holeCount: holeCountSchema,
  startedAt: instantSchema,
  eventId: idSchema.nullable().default(null),
  bookingId: idSchema.nullable().default(null),
  holes: holeListSchema.optional(),
  handicap: handicapSchema.nullish(),
  teeRating: teeRatingSchema.nullish(),
  scoringFormat: scoringFormatSchema.default('stroke'),
  allowancePercent: allowancePercentSchema.default(100),
  isCompetitionMode: z.boolean().default(false),
  guests: z
    .array(guestSchema)
    .max(MAX_GUEST_COUNT)
    .refine((guests) => hasUniqueValues(guests, (guest) => guest.id), 'must not repeat an id')
    .default([]),
});

export const scoreSchema = z
  .object({
    strokes: z.int().min(1).max(MAX_STROKES).nullable().default(null),
    putts: z.int().min(0).max(MAX_PUTTS).nullable().default(null),
    teeResult: z
      .enum([...TEE_RESULTS, 'na'])
      .nullable()
      .default(null),
    obCount: z.int().min(0).max(MAX_OB_COUNT).default(0),
    isPickedUp: z.boolean().default(false),
    updatedAt: instantSchema,
  })
  .refine(({ strokes, putts }) => strokes === null || putts === null || putts <= strokes, {
    path: ['putts'],
    error: ({ input }) => `putts ${input.putts} must not exceed strokes ${input.strokes}`,
    params: { code: 'PUTTS_EXCEED_STROKES' },
  })
  .refine(({ strokes, isPickedUp }) => !isPickedUp || strokes !== null, {
    path: ['strokes'],
    error: 'must not be null when isPickedUp is true',
  });

export const roundStatusSchema = z.object({
  status: z.enum(['finished', 'abandoned']),
  finishedAt: instantSchema.nullish(),
});
