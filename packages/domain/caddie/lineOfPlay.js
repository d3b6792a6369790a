import { clampNumber, createRange } from '../common/index.js';
import {
  calculateBearingDeg,
  calculateDistanceM,
  calculatePathLengthM,
  createLocalProjection,
} from '../geometry/index.js';

/** Returns `points` with more inserted, so that neighbors are at most `spacingM` apart. */
export function densifyPath(points, spacingM) {
  const laterPoints = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const stepCount = Math.ceil(calculateDistanceM(start, end) / spacingM);
    return createRange(1, stepCount).map((step) => ({
      lat: start.lat + ((end.lat - start.lat) * step) / stepCount,
      lng: start.lng + ((end.lng - start.lng) * step) / stepCount,
    }));
  });
  return [points[0], ...laterPoints];
}

/**
 * Returns a function that locates a point against `line`: `alongM` from the line's start,
 * `gapM` from the line, and `rightM`, which is negative on the left.
 */
export function createLineLocator(line) {
  const segments = line.slice(1).map((end, index) => ({
    projection: createLocalProjection(line[index], calculateBearingDeg(line[index], end)),
    startM: calculatePathLengthM(line.slice(0, index + 1)),
    lengthM: calculateDistanceM(line[index], end),
  }));

  return (point) =>
    segments
      .map(({ projection, startM, lengthM }) => {
        const { x, y } = projection.projectPoint(point);
        return {
          alongM: startM + y,
          gapM: Math.hypot(x, y - clampNumber(y, 0, lengthM)),
          rightM: x,
        };
      })
      .reduce((nearest, candidate) => (candidate.gapM < nearest.gapM ? candidate : nearest));
}
