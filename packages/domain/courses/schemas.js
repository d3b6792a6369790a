import { z } from 'zod';
import {
  createTextSchema,
  hasUniqueValues,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../common/index.js';

export const PARS = [3, 4, 5, 6];
export const HOLE_COUNTS = [9, 18];
export const MAX_COURSE_NAME_LENGTH = 120;

export const holeNumberSchema = z.int().min(1).max(18);

export const holeCountSchema = z.literal(HOLE_COUNTS);

const holeSchema = z.object({
  number: holeNumberSchema,
  par: z.literal(PARS),
  strokeIndex: z.int().min(1).max(18).nullable().default(null),
});

function hasUniqueStrokeIndexes(holes) {
  const indexedHoles = holes.filter((hole) => hole.strokeIndex !== null);
  return hasUniqueValues(indexedHoles, (hole) => hole.strokeIndex);
}

/** Nine or eighteen distinct holes, each with its par and optional stroke index. */
export const holeListSchema = z
  .array(holeSchema)
  .refine((holes) => HOLE_COUNTS.includes(holes.length), 'must have 9 or 18 holes')
  .refine((holes) => hasUniqueValues(holes, (hole) => hole.number), 'must not repeat a number');

/** The holes of a whole course, numbered from 1. */
export const scorecardSchema = z.object({
  holes: holeListSchema
    .refine(
      (holes) => holes.every((hole) => hole.number <= holes.length),
      'must be numbered from 1 without gaps',
    )
    .refine(hasUniqueStrokeIndexes, 'must not repeat a strokeIndex'),
});

export const newCourseSchema = scorecardSchema
  .extend({
    id: idSchema.optional(),
    name: createTextSchema(MAX_COURSE_NAME_LENGTH),
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    message: 'lat and lng must be given together',
  });
