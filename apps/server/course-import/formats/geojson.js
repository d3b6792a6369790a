import { OSM_ATTRIBUTION } from '../drafts.js';
import { buildFacilityDraft, buildMappedCourses } from '../mapping/courses.js';
import { buildFacility } from '../mapping/features.js';

/** How many arrays enclose a position in the `coordinates` of each supported geometry type. */
const NESTING_DEPTHS = new Map([
  ['Point', 0],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

function hasValidPositions(coordinates, depth) {
  if (!Array.isArray(coordinates) || coordinates.length === 0) {
    return false;
  }
  if (depth > 0) {
    return coordinates.every((part) => hasValidPositions(part, depth - 1));
  }
  const [lng, lat] = coordinates;
  return (
    Number.isFinite(lng) && Number.isFinite(lat) && Math.abs(lng) <= 180 && Math.abs(lat) <= 90
  );
}

function selectFeatures(collection) {
  return collection.features.flatMap((feature, index) => {
    const depth = NESTING_DEPTHS.get(feature?.geometry?.type);
    if (depth === undefined || feature.geometry.coordinates?.length === 0) {
      return [];
    }
    if (!hasValidPositions(feature.geometry.coordinates, depth)) {
      throw new Error(
        `feature ${feature.id ?? index + 1} has coordinates that are not WGS 84 longitudes and latitudes`,
      );
    }
    // Some converters nest the OpenStreetMap tags under `tags`.
    const properties = { id: feature.id, ...feature.properties, ...feature.properties?.tags };
    return [{ geometry: feature.geometry, properties }];
  });
}

function readString(value) {
  return typeof value === 'string' && value.trim() !== '' ? value.trim() : null;
}

/**
 * Returns a draft or a report for each course of a GeoJSON feature `collection`. One without golf
 * tags is a catalog of points. Data with OpenStreetMap's tags or IDs gets its credit, unless the
 * collection has an `attribution` member.
 */
export function parseFeatureCollection(collection, defaultName) {
  const features = selectFeatures(collection);
  const hasGolfTags = features.some(
    ({ properties: tags }) => tags.golf || tags.leisure === 'golf_course',
  );
  const isCatalog =
    !hasGolfTags &&
    !collection.isOsmExport &&
    features.every(({ geometry }) => geometry.type === 'Point');
  const results = isCatalog
    ? features.map((feature) => buildFacilityDraft(buildFacility(feature)))
    : buildMappedCourses(features, defaultName ?? readString(collection.name));

  return results.map((result) => {
    const impliedAttribution =
      hasGolfTags || result.osmId ? OSM_ATTRIBUTION : readString(collection.metadata?.source);
    return {
      ...result,
      attribution:
        'attribution' in collection ? readString(collection.attribution) : impliedAttribution,
    };
  });
}
