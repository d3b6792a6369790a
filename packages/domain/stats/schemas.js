import { z } from 'zod';
import { dateSchema, idSchema, timeZoneSchema } from '../common/index.js';
import { holeCountSchema } from '../courses/index.js';

export const statsFilterSchema = z
  .object({
    startDate: dateSchema.optional(),
    endDate: dateSchema.optional(),
    timeZone: timeZoneSchema.default('UTC'),
    courseId: idSchema.optional(),
    holeCount: z.coerce.number().pipe(holeCountSchema).default(18),
  })
  .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
    path: ['endDate'],
    error: ({ input }) => `${input.endDate} must not be before startDate ${input.startDate}`,
  });
