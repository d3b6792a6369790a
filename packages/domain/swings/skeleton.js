// A pose maps each joint to `{ x, y }`, in pixels from the top left corner of the video.
// A skeleton is `{ width, height, frames: [{ timeMs, pose }] }`, with the frames in time order.

/** Left and right are the golfer's own. */
export const SKELETON_JOINTS = [
  'head',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
  'leftToe',
  'rightToe',
];

export const SKELETON_BONES = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ...['left', 'right'].flatMap((side) => [
    [`${side}Shoulder`, `${side}Elbow`],
    [`${side}Elbow`, `${side}Wrist`],
    [`${side}Shoulder`, `${side}Hip`],
    [`${side}Hip`, `${side}Knee`],
    [`${side}Knee`, `${side}Ankle`],
    [`${side}Ankle`, `${side}Toe`],
  ]),
];

export function interpolateNumber(start, end, fraction) {
  return start + (end - start) * fraction;
}

function interpolatePoint(start, end, fraction) {
  return {
    x: interpolateNumber(start.x, end.x, fraction),
    y: interpolateNumber(start.y, end.y, fraction),
  };
}

/** Returns a pose with the result of `convertPoint(point, joint)` at each joint of `pose`. */
export function mapPose(pose, convertPoint) {
  return Object.fromEntries(
    Object.entries(pose).map(([joint, point]) => [joint, convertPoint(point, joint)]),
  );
}

/** Returns the midpoint of a left and a right joint. `jointType` is 'Hip', 'Wrist' and so on. */
export function getJointCenter(pose, jointType) {
  return interpolatePoint(pose[`left${jointType}`], pose[`right${jointType}`], 0.5);
}

export function getPointDistance(start, end) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getTorsoLength(pose) {
  return getPointDistance(getJointCenter(pose, 'Hip'), getJointCenter(pose, 'Shoulder'));
}

function getOppositeJoint(joint) {
  return joint.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left'));
}

/** Returns `pose` as a golfer of the other handedness holds it, in a picture `width` pixels wide. */
export function mirrorPose(pose, width) {
  return mapPose(pose, (_, joint) => {
    const { x, y } = pose[getOppositeJoint(joint)];
    return { x: width - x, y };
  });
}

/** Returns the pose of `skeleton` at `timeMs`. Outside its frames, the nearest frame's pose holds. */
export function interpolatePose({ frames }, timeMs) {
  const nextIndex = frames.findIndex((frame) => frame.timeMs > timeMs);
  if (nextIndex === -1) {
    return frames[frames.length - 1].pose;
  }
  if (nextIndex === 0) {
    return frames[0].pose;
  }

  const [previous, next] = [frames[nextIndex - 1], frames[nextIndex]];
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return mapPose(previous.pose, (point, joint) =>
    interpolatePoint(point, next.pose[joint], fraction),
  );
}
