import { clampNumber, createRange } from '@pipit/domain/common';
import {
  calculateBearingDeg,
  calculateDistanceM,
  calculatePathLengthM,
  createLocalProjection,
  offsetPoint,
} from '@pipit/domain/geometry';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

/** Six decimal places of a degree are about 0.1 m. */
const COORDINATE_SCALE = 1e6;

export function convertToPoint([lng, lat]) {
  return { lat, lng };
}

export function convertToPosition({ lat, lng }) {
  return [lng, lat];
}

export function roundPoint({ lat, lng }) {
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lng: Math.round(lng * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

export function isInsideRings(point, rings) {
  return booleanPointInPolygon(convertToPosition(point), { type: 'Polygon', coordinates: rings });
}

function measureSegmentFromOriginM(start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2 || 1;
  const fraction = clampNumber(-(start.x * deltaX + start.y * deltaY) / squaredLength, 0, 1);
  return Math.sqrt((start.x + fraction * deltaX) ** 2 + (start.y + fraction * deltaY) ** 2);
}

/** Returns the distance from `point` to the polygon with `rings`, which is 0 inside it. */
export function measureDistanceToRingsM(point, rings) {
  if (isInsideRings(point, rings)) {
    return 0;
  }

  const { projectPoint } = createLocalProjection(point);
  let distanceM = Infinity;
  for (const ring of rings) {
    const vertices = ring.map((position) => projectPoint(convertToPoint(position)));
    for (let index = 1; index < vertices.length; index += 1) {
      distanceM = Math.min(
        distanceM,
        measureSegmentFromOriginM(vertices[index - 1], vertices[index]),
      );
    }
  }
  return distanceM;
}

/** Returns the item with the least `measureDistanceM(item)` up to `maxDistanceM`, or null. */
export function findNearest(items, measureDistanceM, maxDistanceM) {
  const [nearest] = items
    .map((item) => ({ item, distanceM: measureDistanceM(item) }))
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest?.item ?? null;
}

/** Returns `{ point, bearingDeg }` at `distanceM` along `line`, whose end segments extend past it. */
export function locateAlongLine(line, distanceM) {
  const [start, end] = line;
  const segmentLengthM = calculateDistanceM(start, end);
  if (distanceM > segmentLengthM && line.length > 2) {
    return locateAlongLine(line.slice(1), distanceM - segmentLengthM);
  }

  const bearingDeg = calculateBearingDeg(start, end);
  return { point: offsetPoint(start, bearingDeg, distanceM), bearingDeg };
}

/** Returns evenly spaced points from one end of `line` to the other, at most `spacingM` apart. */
export function sampleLine(line, spacingM) {
  const lengthM = calculatePathLengthM(line);
  const stepCount = Math.max(1, Math.ceil(lengthM / spacingM));
  return createRange(0, stepCount).map(
    (step) => locateAlongLine(line, (lengthM * step) / stepCount).point,
  );
}

/** Returns the closed ring of a strip of `widthM` that follows `line`. */
export function bufferLine(line, widthM) {
  const offsetLine = (angleDeg) =>
    line.map((point, index) => {
      const bearingDeg = calculateBearingDeg(line[index - 1] ?? point, line[index + 1] ?? point);
      return convertToPosition(offsetPoint(point, bearingDeg + angleDeg, widthM / 2));
    });

  const ring = [...offsetLine(90), ...offsetLine(-90).reverse()];
  return [...ring, ring[0]];
}
