import findTimeZone from '@photostructure/tz-lookup';
import { createTextSchema, latitudeSchema, longitudeSchema, sumBy } from '@pipit/domain/common';
import { DEFAULT_TEE_SET, hasStrokeIndexes, MAX_COURSE_NAME_LENGTH } from '@pipit/domain/courses';
import { z } from 'zod';

export const OSM_ATTRIBUTION = '© OpenStreetMap contributors';

const DEFAULT_TEE_SETS = [DEFAULT_TEE_SET];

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
export function buildDraft(fields) {
  return {
    id: null,
    name: fields.name,
    town: fields.town ?? null,
    lat: fields.lat,
    lng: fields.lng,
    osmId: fields.osmId ?? null,
    attribution: fields.attribution ?? null,
    corrections: fields.corrections ?? null,
    hasMap: fields.hasMap ?? false,
    hasCheckin: false,
    teeSets: fields.teeSets ?? DEFAULT_TEE_SETS,
    holes: fields.holes ?? [],
    outlines: fields.outlines ?? [],
  };
}

/** Returns why the name, town or position of `draft` cannot be stored, or null. */
export function describeInvalidIdentity(draft) {
  const issue = identitySchema.safeParse(draft).error?.issues[0];
  return issue
    ? `${issue.path[0]} ${JSON.stringify(draft[issue.path[0]])}: ${issue.message}`
    : null;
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
    isOwn: false,
    hasImportedPars: holes.length > 0,
    hasImportedStrokeIndexes: hasStrokeIndexes(holes),
    hasMap,
    hasVideo: false,
    hasCheckin: draft.hasCheckin,
    timeZone: findTimeZone(lat, lng),
    attribution,
    teeSets,
    holes,
    outlines,
    terrain: null,
  };
}
