import { getJointCenter, getTorsoLength } from '@pipit/domain/swings';

// A metric is `{ unit, margin, measure(pose, addressPose) }`. Poses are those of a right-hander, so
// x grows toward the target face-on and toward the ball down the line. `margin` is the measurement
// noise: the 90th-percentile difference between two pose models.

/** Returns the lean of the spine from the vertical in degrees, positive toward growing x. */
function getSpineAngle(pose) {
  const [hips, shoulders] = [getJointCenter(pose, 'Hip'), getJointCenter(pose, 'Shoulder')];
  return (Math.atan2(shoulders.x - hips.x, hips.y - shoulders.y) * 180) / Math.PI;
}

/** Returns the metric of how much `getPosition(pose)` has grown since address. */
function createShiftMetric(getPosition, margin) {
  return {
    unit: 'torsoLengths',
    margin,
    measure: (pose, addressPose) =>
      (getPosition(pose) - getPosition(addressPose)) / getTorsoLength(addressPose),
  };
}

/** Returns the metric of how far the joints of `jointType` are from above the middle of the feet. */
function createBalanceMetric(jointType, margin) {
  return {
    unit: 'torsoLengths',
    margin,
    measure: (pose, addressPose) =>
      (getJointCenter(pose, jointType).x - getJointCenter(pose, 'Ankle').x) /
      getTorsoLength(addressPose),
  };
}

export const METRICS = {
  spineTilt: { unit: 'degrees', margin: 5, measure: getSpineAngle },
  forwardBend: { unit: 'degrees', margin: 3, measure: getSpineAngle },
  bendChange: {
    unit: 'degrees',
    margin: 6,
    measure: (pose, addressPose) => getSpineAngle(pose) - getSpineAngle(addressPose),
  },
  hipShift: createShiftMetric((pose) => getJointCenter(pose, 'Hip').x, 0.07),
  headShift: createShiftMetric((pose) => pose.head.x, 0.13),
  headRise: createShiftMetric((pose) => -pose.head.y, 0.07),
  hipBalance: createBalanceMetric('Hip', 0.14),
  shoulderBalance: createBalanceMetric('Shoulder', 0.07),
};
