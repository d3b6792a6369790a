const YARDS_PER_METER = 1.0936;

export const DISTANCE_UNITS = ['yd', 'm'];

/** Returns `distanceM` in whole `units`. Call it only for display, after all arithmetic. */
export function convertDistance(distanceM, units) {
  return Math.round(units === 'yd' ? distanceM * YARDS_PER_METER : distanceM);
}
