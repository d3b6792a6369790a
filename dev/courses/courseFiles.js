import { createLocalProjection, offsetPoint } from '@pipit/domain/geometry';
import { convertToPosition, sampleLine } from '@pipit/server/course-import/geometry.js';
import { formatCsv } from '@pipit/server/lib/csv.js';
import Chance from 'chance';
import { buildLineFeature, buildShapeFeature } from './geojson.js';
import { buildHoleFeatures } from './holeFeatures.js';
import { buildBlob, smoothPath } from './shapes.js';

/** Returns the points of `path`, "x,y x,y", in meters east and north of the design's clubhouse. */
export function parsePath(design, path) {
  const { unprojectPoint } = createLocalProjection(design.clubhouse);
  return path.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return unprojectPoint({ x, y });
  });
}

function buildLake(course, { center, bearingDeg, widthM, lengthM, roughness = 0.3 }) {
  const [point] = parsePath(course, center);
  return buildShapeFeature(
    { natural: 'water' },
    { point, bearingDeg },
    buildBlob(course.chance, { widthM, lengthM, roughness }),
  );
}

function buildCreek(course, path) {
  const points = sampleLine(parsePath(course, path), 24).map((point) =>
    offsetPoint(point, course.chance.integer({ min: 0, max: 359 }), 6),
  );
  return buildLineFeature({ waterway: 'stream', width: 5 }, smoothPath(points, 2));
}

/**
 * Returns a course `design` as GeoJSON with OpenStreetMap's tags, the same on every call. A hole of
 * the design is `[par, strokeIndex, path, bunkers, fairwayGap?]`.
 */
export function buildCourseGeoJson(design) {
  const course = { ...design, chance: new Chance(design.name) };
  const clubhouse = {
    type: 'Feature',
    properties: { leisure: 'golf_course', name: design.name, 'addr:city': design.town },
    geometry: { type: 'Point', coordinates: convertToPosition(design.clubhouse) },
  };

  return {
    type: 'FeatureCollection',
    attribution: null,
    features: [
      clubhouse,
      ...design.lakes.map((lake) => buildLake(course, lake)),
      ...design.creeks.map((path) => buildCreek(course, path)),
      ...design.holes.flatMap(([par, strokeIndex, path, bunkers, fairwayGap], index) =>
        buildHoleFeatures(course, {
          number: index + 1,
          par,
          strokeIndex,
          line: parsePath(design, path),
          bunkers,
          fairwayGap,
        }),
      ),
    ],
  };
}

/** Returns a scorecard CSV with the pars and the rated tee sets of `design`. */
export function buildScorecardCsv({ name, town, clubhouse, holes, teeSets }) {
  const courseCells = [name, town, clubhouse.lat, clubhouse.lng];
  return formatCsv([
    ['course', 'town', 'latitude', 'longitude', 'hole', 'par', 'tee', 'rating', 'slope'],
    ...holes.map(([par], index) => [...courseCells, index + 1, par, '', '', '']),
    ...teeSets.map((teeSet) => [
      ...courseCells,
      '',
      '',
      teeSet.name,
      teeSet.courseRating,
      teeSet.slopeRating,
    ]),
  ]);
}
