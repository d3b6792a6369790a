export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle (haversine) distance between two `{ lat, lng }` points. */
export function calculateDistanceM(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + latCosines * lngSine ** 2;

  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the length of the path through `points`. */
export function calculatePathLengthM(points) {
  return points
    .slice(1)
    .reduce((lengthM, point, index) => lengthM + calculateDistanceM(points[index], point), 0);
}
