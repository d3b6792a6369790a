import { sumBy } from '@pipit/domain/common';
import { getJointCenter, getTorsoLength } from '@pipit/domain/swings';
import { getHandPosition, slicePath } from './handPath.js';
import { calculateMedian } from './statistics.js';
import { findNearestSample } from './track.js';

/** In torso lengths, at address. Down the line, one side of the body is behind the other. */
const MIN_FACE_ON_BODY_WIDTH = 0.52;

function getBodyWidth(pose) {
  const shoulderWidth = Math.abs(pose.leftShoulder.x - pose.rightShoulder.x);
  const stanceWidth = Math.abs(pose.leftAnkle.x - pose.rightAnkle.x);
  return (shoulderWidth + stanceWidth) / 2 / getTorsoLength(pose);
}

function getUpperBodyOffset(pose) {
  return pose.head.x + getHandPosition(pose).x - 2 * getJointCenter(pose, 'Hip').x;
}

function getKneeOffset(pose) {
  return getJointCenter(pose, 'Knee').x - getJointCenter(pose, 'Ankle').x;
}

/** Returns `{ cameraView, handedness }` of the `swing` that `findSwing` found in a track. */
export function detectViewpoint(
  { samples },
  { path, setupPoints, highest, lowest, followThrough },
) {
  const measureMedian = (points, getValue) =>
    calculateMedian(
      points.map((point) => getValue(findNearestSample(samples, point.frameIndex).pose)),
    );
  const downswingOffset = measureMedian(slicePath(path, highest, lowest), getUpperBodyOffset);

  if (measureMedian(setupPoints, getBodyWidth) < MIN_FACE_ON_BODY_WIDTH) {
    // A right-hander bends toward a ball on the right of the picture.
    return { cameraView: 'down-the-line', handedness: downswingOffset > 0 ? 'right' : 'left' };
  }

  // A right-hander swings down from the left of the picture, and the knees follow to the right.
  const followThroughOffset = measureMedian([followThrough], getKneeOffset);
  return {
    cameraView: 'face-on',
    handedness: followThroughOffset > downswingOffset ? 'right' : 'left',
  };
}

/** Returns the number of clockwise quarter turns, 0 to 3, that stand the tracked person upright. */
export function countUprightTurns({ samples }) {
  const [downX, downY] = ['x', 'y'].map((axis) =>
    sumBy(samples, ({ pose }) => getJointCenter(pose, 'Ankle')[axis] - pose.head[axis]),
  );
  return (Math.round(Math.atan2(downX, downY) / (Math.PI / 2)) + 4) % 4;
}
