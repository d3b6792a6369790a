import { createRange } from '@pipit/domain/common';
import { createLocalProjection } from '@pipit/domain/geometry';
import { parseCourseText } from '../../../course-import/formats/courseFile.js';
import { convertToPosition } from '../../../course-import/geometry.js';
import { planImport, previewImport } from '../../../course-import/plan.js';

/** Fixtures are drawn in meters east (x) and north (y) of one origin. */
export const { projectPoint, unprojectPoint } = createLocalProjection({ lat: 50.5, lng: 8.5 });

export const HOLE_SPACING_M = 100;

function locatePosition([x, y]) {
  return convertToPosition(unprojectPoint({ x, y }));
}

export function buildFeature(properties, type, coordinates) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

export function buildLine(tags, vertices) {
  return buildFeature(tags, 'LineString', vertices.map(locatePosition));
}

export function buildRing([x, y], widthM, heightM = widthM) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return corners.map(([xSign, ySign]) =>
    locatePosition([x + (xSign * widthM) / 2, y + (ySign * heightM) / 2]),
  );
}

export function buildRectangle(tags, center, widthM, heightM) {
  return buildFeature(tags, 'Polygon', [buildRing(center, widthM, heightM)]);
}

/** Returns a boundary that encloses up to 27 holes in each row from y = 0 to y = 1,200. */
export function buildBoundary(tags = {}) {
  return buildRectangle(
    { leisure: 'golf_course', name: 'Fox Hollow Golf Club', ...tags },
    [1400, 800],
    2800,
    1800,
  );
}

/**
 * Returns a row of parallel par 4 holes, hole n at x = 100 n. Odd holes run 300 m north from `y`
 * and even holes back. Each line ends 5 m east of the center of its green.
 */
export function buildHoleRow(holeCount, { y = 0, getTags = () => ({}) } = {}) {
  return createRange(1, holeCount).flatMap((number) => {
    const x = number * HOLE_SPACING_M;
    const [teeY, greenY] = number % 2 === 1 ? [y, y + 300] : [y + 300, y];
    return [
      buildLine({ golf: 'hole', ref: String(number), par: '4', ...getTags(number) }, [
        [x, teeY],
        [x + 5, greenY],
      ]),
      buildRectangle({ golf: 'green' }, [x, greenY], 20, 30),
    ];
  });
}

export function formatGeoJson(features, members = {}) {
  return JSON.stringify({ type: 'FeatureCollection', ...members, features: features.flat() });
}

/** Returns the GeoJSON of Fox Hollow Golf Club with `features`. */
export function formatFacility(...features) {
  return formatGeoJson([buildBoundary(), ...features]);
}

export function formatParCsv(courseName, pars) {
  return ['course,hole,par', ...pars.map((par, index) => `${courseName},${index + 1},${par}`)].join(
    '\n',
  );
}

export function planTexts(...fileTexts) {
  return planImport(fileTexts.map((text) => parseCourseText(text)));
}

export function previewTexts(...fileTexts) {
  return previewImport(planTexts(...fileTexts));
}

export function previewFacility(...features) {
  return previewTexts(formatFacility(...features));
}

/** Returns `point` as [x, y] in whole meters. */
export function convertToMeters(point) {
  const { x, y } = projectPoint(point);
  return [Math.round(x) || 0, Math.round(y) || 0];
}

export function listNames(items) {
  return items.map((item) => item.name);
}
