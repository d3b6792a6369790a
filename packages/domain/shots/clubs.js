import { z } from 'zod';
import { createTextSchema, instantSchema } from '../common/index.js';

/** From the longest club to the shortest. */
export const CLUB_TYPES = ['driver', 'wood', 'hybrid', 'iron', 'wedge', 'putter'];
export const MAX_CLUB_LABEL_LENGTH = 20;

/** The limit includes retired clubs. */
export const MAX_CLUB_COUNT = 100;

/** A club has an average distance once it has this many shots. */
export const MIN_AVERAGE_SHOT_COUNT = 3;

const WEDGE_LOFTS_DEG = { PW: 45, AW: 49, GW: 51, SW: 55, LW: 59 };

export const clubSchema = z.object({
  label: createTextSchema(MAX_CLUB_LABEL_LENGTH),
  type: z.enum(CLUB_TYPES),
  active: z.boolean().default(true),
  updatedAt: instantSchema,
});

/** Returns the loft or club number in `label`. Within a type, a higher one is a shorter club. */
function parseClubNumber(label) {
  return WEDGE_LOFTS_DEG[label.toUpperCase()] ?? Number(label.match(/\d+/)?.[0] ?? 0);
}

/** Orders clubs as in a bag, from the driver to the putter. */
export function compareClubs(a, b) {
  return (
    CLUB_TYPES.indexOf(a.type) - CLUB_TYPES.indexOf(b.type) ||
    parseClubNumber(a.label) - parseClubNumber(b.label) ||
    a.label.localeCompare(b.label) ||
    Number(b.active) - Number(a.active)
  );
}
