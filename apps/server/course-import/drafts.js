import findTimeZone from '@photostructure/tz-lookup';
import { createTextSchema, latitudeSchema, longitudeSchema, sumBy } from '@pipit/domain/common';
import { DEFAULT_TEE_SET, MAX_COURSE_NAME_LENGTH } from '@pipit/domain/courses';
import { z } from 'zod';
import { normalizeName } from './names.js';

export const OSM_ATTRIBUTION = '© OpenStreetMap contributors';

const CATALOG_ENTRY_FIELDS = { hasMap: false, teeSets: [DEFAULT_TEE_SET], holes: [], outlines: [] };

const identitySchema = z.object({
  name: createTextSchema(MAX_COURSE_NAME_LENGTH),
  town: createTextSchema(MAX_COURSE_NAME_LENGTH).nullable(),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

/**
 * Returns a draft: a course as a file describes it. Its pars can be null, and without `holes` it
 * is a catalog entry.
 */
export function buildDraft({
  name,
  town = null,
  lat,
  lng,
  osmId = null,
  attribution = null,
  ...layout
}) {
  return {
    id: null,
    name,
    town,
    lat,
    lng,
    osmId,
    attribution,
    corrections: null,
    ...CATALOG_ENTRY_FIELDS,
    ...layout,
  };
}

/** Returns why the name, town or position of `draft` cannot be stored, or null. */
export function describeInvalidIdentity(draft) {
  const issue = identitySchema.safeParse(draft).error?.issues[0];
  return issue
    ? `${issue.path[0]} ${JSON.stringify(draft[issue.path[0]])}: ${issue.message}`
    : null;
}

/** Returns a key that is equal for drafts with one name at one position, to about 100 m. */
export function buildSourceKey({ name, lat, lng }) {
  return `${normalizeName(name)} ${lat.toFixed(3)} ${lng.toFixed(3)}`;
}

export function formatHoleNumbers(numbers) {
  return `${numbers.length === 1 ? 'hole' : 'holes'} ${numbers.join(', ')}`;
}

/** Returns a message that lists the holes of `draft` with no par, or null when each has one. */
export function describeMissingPars(draft) {
  const numbers = draft.holes.filter((hole) => hole.par === null).map((hole) => hole.number);
  return numbers.length > 0
    ? `no par for ${formatHoleNumbers(numbers)}; import a scorecard CSV with the missing pars`
    : null;
}

/** Returns a `draft` that has every par in the shape of `GET /courses/:id`. */
export function convertDraftToCourse(draft) {
  const { id, name, town, lat, lng, hasMap, attribution, teeSets, holes, outlines } = draft;
  return {
    id,
    name,
    town,
    lat,
    lng,
    holeCount: holes.length || null,
    par: sumBy(holes, (hole) => hole.par) || null,
    hasMap,
    hasVideo: false,
    hasCheckin: draft.hasCheckin ?? false,
    timeZone: findTimeZone(lat, lng),
    attribution,
    teeSets,
    holes,
    outlines,
    terrain: null,
  };
}
