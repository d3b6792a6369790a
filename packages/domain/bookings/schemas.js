import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, timeZoneSchema } from '../common/index.js';

export const PLAYER_COUNTS = [1, 2, 3, 4];
export const BARCODE_LENGTH = 16;

/** `date` and `time` are wall-clock values at the course. `timeZone` applies if the course has none. */
export const manualBookingSchema = z.object({
  courseId: idSchema,
  date: dateSchema,
  time: z.iso.time({ precision: z.TimePrecision.Minute, error: 'must have the form HH:mm' }),
  players: z.literal(PLAYER_COUNTS),
  timeZone: timeZoneSchema,
});

export const partnerLoginSchema = z.object({
  login: createTextSchema(254),
  password: z.string().min(1).max(1024),
});

/** The pass shows its digits in groups, so a typed barcode may contain spaces. */
export const redemptionSchema = z.object({
  barcode: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${BARCODE_LENGTH}}$`), `must have ${BARCODE_LENGTH} digits`),
});
