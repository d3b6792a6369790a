import { interpolateNumber } from '@pipit/domain/swings';
import { findCrossing, getMedianPosition, slicePath } from './handPath.js';

// A level is a hand height: 0 at the bottom of the strike and 1 at the top of the backswing.
const RISE_LEVEL = 0.5;
const STRIKE_LEVEL = 0.4;

/** In torso lengths. A smaller move of the hands could be a waggle or jitter. */
const DEPARTURE_DISTANCE = 0.2;

const ADDRESS_POINT_COUNT = 3;

/** In torso lengths. The hands only rise in a backswing, so a deeper dip is a misplaced wrist. */
const MAX_BACKSWING_DIP = 0.3;

function removeDips(points) {
  const isDip = ({ height }, index) =>
    height + MAX_BACKSWING_DIP < Math.min(points[index - 1]?.height, points[index + 1]?.height);
  return points.filter((point, index) => !isDip(point, index));
}

/** Returns where the hands rest just before `frame`. `backswingPoints` run backward in time. */
function findAddressPosition(backswingPoints, frame) {
  const points = backswingPoints.filter((point) => point.frameIndex <= frame);
  return points.length > 0
    ? getMedianPosition(points.slice(0, ADDRESS_POINT_COUNT))
    : backswingPoints.at(-1);
}

/**
 * Returns `{ span, events }` of a result of `findSwing`, in fractional frames. In `events` the
 * hands leave the address (`departure`), pass the hips (`lift`) and the chest (`rise`), pass the
 * chest again (`drop`), and enter and leave the bottom of their arc (`strikeStart`, `strikeEnd`).
 */
export function findHandEvents({ path, highest, lowest, followThrough }, parameters) {
  const getHeight = (level) => interpolateNumber(lowest.height, highest.height, level);
  const findStrikeEdge = (end, level) =>
    findCrossing(slicePath(path, lowest, end), -getHeight(level), (point) => -point.height);

  // Searching backward from the top skips every waggle.
  const backswingPoints = removeDips(slicePath(path, highest, path[0]));
  const rise = findCrossing(backswingPoints, getHeight(RISE_LEVEL));
  const strikeStart = findStrikeEdge(highest, STRIKE_LEVEL);
  const strikeEnd = findStrikeEdge(followThrough, STRIKE_LEVEL);
  const span = (strikeStart + strikeEnd) / 2 - rise;

  const address = findAddressPosition(backswingPoints, rise - span);
  const getDistance = ({ offset, height }) =>
    Math.hypot(offset - address.offset, height - address.height);

  return {
    span,
    events: {
      departure: findCrossing(backswingPoints, DEPARTURE_DISTANCE, getDistance),
      lift: findCrossing(backswingPoints, address.height + parameters.takeawayHandLift),
      rise,
      drop: findStrikeEdge(highest, parameters.downswingHandLevel),
      strikeStart,
      strikeEnd,
    },
  };
}
