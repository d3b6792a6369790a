import { createLocalProjection } from '@pipit/domain/geometry';
import { convertToPosition } from '@pipit/server/course-import/geometry.js';

export function buildLineFeature(properties, points) {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: points.map(convertToPosition) },
  };
}

export function buildAreaFeature(properties, points) {
  const ring = [...points, points[0]].map(convertToPosition);
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

/** Returns an area with the `{ x, y }` `vertices` centered on `point`, with y along `bearingDeg`. */
export function buildShapeFeature(properties, { point, bearingDeg }, vertices) {
  return buildAreaFeature(
    properties,
    vertices.map(createLocalProjection(point, bearingDeg).unprojectPoint),
  );
}
