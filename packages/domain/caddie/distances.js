import { getTeePoint } from '../courses/index.js';
import { calculateDistanceM } from '../geometry/index.js';
import { getElevationM } from '../terrain/index.js';

const MAX_ON_HOLE_DISTANCE_M = 1000;
const TEE_RADIUS_M = 20;
const MAX_CLUB_GAP_M = 25;

/** Returns `{ point, isFromTee }`: the player's `position`, or the tee if that is null or far away. */
export function resolveOrigin(hole, teeSet, position) {
  const isOnHole =
    position !== null && calculateDistanceM(position, hole.greenCenter) <= MAX_ON_HOLE_DISTANCE_M;
  return isOnHole
    ? { point: position, isFromTee: false }
    : { point: getTeePoint(hole, teeSet), isFromTee: true };
}

export function calculateGreenDistances(hole, origin) {
  return {
    frontM: calculateDistanceM(origin, hole.greenFront),
    centerM: calculateDistanceM(origin, hole.greenCenter),
    backM: calculateDistanceM(origin, hole.greenBack),
  };
}

/** Returns a shot's flat distance, height gain and their sum. Without terrain the last two are null. */
export function measureShot(terrain, from, to) {
  const distanceM = calculateDistanceM(from, to);
  const fromElevationM = getElevationM(terrain, from);
  const toElevationM = getElevationM(terrain, to);
  if (fromElevationM === null || toElevationM === null) {
    return { distanceM, elevDiffM: null, adjustedDistanceM: null };
  }

  const elevDiffM = toElevationM - fromElevationM;
  return { distanceM, elevDiffM, adjustedDistanceM: distanceM + elevDiffM };
}

/** Returns the one of `clubs` whose `averageDistanceM` best fits `shot`, or null if none is close. */
export function suggestClub(clubs, shot) {
  const getGapM = (club) =>
    Math.abs(club.averageDistanceM - (shot.adjustedDistanceM ?? shot.distanceM));
  return (
    clubs
      .filter((club) => getGapM(club) <= MAX_CLUB_GAP_M)
      .sort((a, b) => getGapM(a) - getGapM(b))[0] ?? null
  );
}

/** Returns whether `position` is on a tee of `nextHole`, and not just beside the green of `hole`. */
export function isOnNextTee(position, hole, nextHole) {
  const tees = [...nextHole.teePoints, nextHole.line[0]];
  const teeDistanceM = Math.min(...tees.map((tee) => calculateDistanceM(position, tee)));
  return (
    teeDistanceM <= TEE_RADIUS_M && teeDistanceM < calculateDistanceM(position, hole.greenCenter)
  );
}
