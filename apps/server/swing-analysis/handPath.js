import { getJointCenter, getTorsoLength, interpolateNumber } from '@pipit/domain/swings';
import { calculateMedian } from './statistics.js';

/** Returns the position of the hands. Both hold the club, so the better seen wrist counts more. */
export function getHandPosition({ leftWrist, rightWrist }) {
  const rightShare =
    rightWrist.confidence ** 2 / (leftWrist.confidence ** 2 + rightWrist.confidence ** 2);
  return {
    x: interpolateNumber(leftWrist.x, rightWrist.x, rightShare),
    y: interpolateNumber(leftWrist.y, rightWrist.y, rightShare),
  };
}

export function getMedianTorsoLength(samples) {
  return calculateMedian(samples.map(({ pose }) => getTorsoLength(pose)));
}

/** Returns `{ frameIndex, offset, height }` of the hands: torso lengths right of and above the hips. */
export function buildHandPath(samples) {
  const torsoLength = getMedianTorsoLength(samples);
  return samples.map(({ frameIndex, pose }) => {
    const hands = getHandPosition(pose);
    const hips = getJointCenter(pose, 'Hip');
    return {
      frameIndex,
      offset: (hands.x - hips.x) / torsoLength,
      height: (hips.y - hands.y) / torsoLength,
    };
  });
}

export function getMedianPosition(points) {
  return {
    offset: calculateMedian(points.map((point) => point.offset)),
    height: calculateMedian(points.map((point) => point.height)),
  };
}

/** Returns the height of the hands at the fractional `frame`. Outside `path`, its ends hold. */
export function interpolateHeight(path, frame) {
  const index = path.findIndex((point) => point.frameIndex >= frame);
  if (index <= 0) {
    return path.at(index).height;
  }

  const [previous, next] = [path[index - 1], path[index]];
  const fraction = (frame - previous.frameIndex) / (next.frameIndex - previous.frameIndex);
  return interpolateNumber(previous.height, next.height, fraction);
}

/** Returns the points of `path` from `start` to `end`, backward in time if `end` is the earlier. */
export function slicePath(path, start, end) {
  const [startIndex, endIndex] = [path.indexOf(start), path.indexOf(end)];
  return startIndex <= endIndex
    ? path.slice(startIndex, endIndex + 1)
    : path.slice(endIndex, startIndex + 1).reverse();
}

/**
 * Returns the fractional frame index at which `getValue` first falls to `level` along `points`, or
 * that of the last point if it never does.
 */
export function findCrossing(points, level, getValue = (point) => point.height) {
  const index = points.findIndex((point) => getValue(point) <= level);
  if (index <= 0) {
    return points.at(index).frameIndex;
  }

  const [above, below] = [points[index - 1], points[index]];
  const fraction = (getValue(above) - level) / (getValue(above) - getValue(below));
  return interpolateNumber(above.frameIndex, below.frameIndex, fraction);
}
