import { z } from 'zod';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema } from '../common/index.js';
import { calculateDistanceM } from '../geometry/index.js';

const MIN_SHOT_DISTANCE_M = 5;
export const MAX_SHOT_DISTANCE_M = 450;

/** Floating-point error must not refuse a shot of exactly the minimum or maximum distance. */
const TOLERANCE_M = 0.001;

export function calculateShotDistanceM({ startLat, startLng, endLat, endLng }) {
  return calculateDistanceM({ lat: startLat, lng: startLng }, { lat: endLat, lng: endLng });
}

/** Returns 'SHOT_TOO_SHORT' or 'SHOT_TOO_LONG', or null when `distanceM` can be saved. */
export function getShotErrorCode(distanceM) {
  if (distanceM < MIN_SHOT_DISTANCE_M - TOLERANCE_M) {
    return 'SHOT_TOO_SHORT';
  }
  return distanceM > MAX_SHOT_DISTANCE_M + TOLERANCE_M ? 'SHOT_TOO_LONG' : null;
}

function checkShotDistance(shot, context) {
  const distanceM = calculateShotDistanceM(shot);
  const code = getShotErrorCode(distanceM);
  if (code) {
    context.addIssue({
      code: 'custom',
      path: ['distanceM'],
      message: `${distanceM.toFixed(2)} must be from ${MIN_SHOT_DISTANCE_M} to ${MAX_SHOT_DISTANCE_M}`,
      params: { code },
    });
  }
}

/** An omitted `updatedAt` defaults to `createdAt`. */
export const shotSchema = z
  .object({
    startLat: latitudeSchema,
    startLng: longitudeSchema,
    endLat: latitudeSchema,
    endLng: longitudeSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema.nullish(),
    clubId: idSchema.nullable().default(null),
    roundId: idSchema.nullable().default(null),
    elevDiffM: z
      .number()
      .min(-MAX_SHOT_DISTANCE_M)
      .max(MAX_SHOT_DISTANCE_M)
      .nullable()
      .default(null),
  })
  .superRefine(checkShotDistance)
  .transform((shot) => ({ ...shot, updatedAt: shot.updatedAt ?? shot.createdAt }));
