import { calculateDistanceM, calculatePathLengthM } from '../geometry/index.js';

/** Returns the tee of `teeSet` on a mapped `hole`, or the start of its line if that tee is unmapped. */
export function getTeePoint(hole, teeSet) {
  const { lat, lng } =
    hole.teePoints.find((teePoint) => teePoint.teeSet === teeSet) ?? hole.line[0];
  return { lat, lng };
}

/** Returns the line of play of a mapped `hole`: tee, each bend ahead of the tee, green center. */
export function getLineOfPlay(hole, teeSet) {
  const teePoint = getTeePoint(hole, teeSet);
  const teeToGreenM = calculateDistanceM(teePoint, hole.greenCenter);
  const bends = hole.line
    .slice(1, -1)
    .filter((bend) => calculateDistanceM(bend, hole.greenCenter) < teeToGreenM);

  return [teePoint, ...bends, hole.greenCenter];
}

/** Returns the length of `hole` along its line of play, or null when the hole is not mapped. */
export function calculateHoleLengthM(hole, teeSet) {
  return hole.greenCenter ? calculatePathLengthM(getLineOfPlay(hole, teeSet)) : null;
}

export function hasStrokeIndexes(holes) {
  return holes.length > 0 && holes.every((hole) => hole.strokeIndex !== null);
}
