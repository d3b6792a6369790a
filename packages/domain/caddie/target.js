import { calculateDistanceM } from '../geometry/index.js';
import { densifyPath } from './lineOfPlay.js';

const DEFAULT_DRIVE_M = 205;
const MIN_DRIVE_M = 150;
const MIN_APPROACH_M = 30;
const MIN_SHOT_M = 40;

/** Returns where the player's longest club lands on `lineOfPlay`, or null when it reaches the green. */
export function findLandingPoint(lineOfPlay, clubs) {
  const longestClubM = Math.max(...clubs.map((club) => club.averageDistanceM));
  const driveM = longestClubM >= MIN_DRIVE_M ? longestClubM : DEFAULT_DRIVE_M;
  const point = densifyPath(lineOfPlay, 1).find(
    (candidate) => calculateDistanceM(lineOfPlay[0], candidate) >= driveM,
  );

  return point && calculateDistanceM(point, lineOfPlay.at(-1)) >= MIN_APPROACH_M ? point : null;
}

/** Returns whether `point` is still a shot's length nearer to `greenCenter` than `origin` is. */
export function isPointAhead(point, origin, greenCenter) {
  return (
    calculateDistanceM(origin, greenCenter) - calculateDistanceM(point, greenCenter) >= MIN_SHOT_M
  );
}
