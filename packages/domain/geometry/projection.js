import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './distance.js';

const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/**
 * Returns a planar projection in meters around `origin`, whose y axis points along `headingDeg`
 * (clockwise from north) and whose x axis points to the right of it. It suits one course's extent.
 */
export function createLocalProjection(origin, headingDeg = 0) {
  const metersPerLngDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const sine = Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(headingDeg * RADIANS_PER_DEGREE);

  return {
    projectPoint({ lat, lng }) {
      const eastM = (lng - origin.lng) * metersPerLngDegree;
      const northM = (lat - origin.lat) * METERS_PER_DEGREE;
      return { x: eastM * cosine - northM * sine, y: eastM * sine + northM * cosine };
    },

    unprojectPoint({ x, y }) {
      return {
        lat: origin.lat + (y * cosine - x * sine) / METERS_PER_DEGREE,
        lng: origin.lng + (x * cosine + y * sine) / metersPerLngDegree,
      };
    },
  };
}

/** Returns the direction from `from` to a nearby `to`, from 0 to 360 clockwise from north. */
export function calculateBearingDeg(from, to) {
  const { x, y } = createLocalProjection(from).projectPoint(to);
  return (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the point `distanceM` from `point` in the direction `bearingDeg`. */
export function offsetPoint(point, bearingDeg, distanceM) {
  return createLocalProjection(point, bearingDeg).unprojectPoint({ x: 0, y: distanceM });
}
