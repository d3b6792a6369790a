import {
  addVectors,
  getCrossProduct,
  orthonormalizeVector,
  resizeVector,
  scaleVector,
  subtractVectors,
} from './vectors.js';

const TORSO_LENGTH_M = 0.52;
const SHOULDER_TO_HEAD_M = 0.23;
const SHOULDER_WIDTH_M = 0.37;
const HIP_WIDTH_M = 0.22;
const ARM_BONE_LENGTH_M = 0.3;
const LEG_BONE_LENGTH_M = 0.445;
const HAND_SPACING_M = 0.04;
const CLUB_LENGTH_M = 0.96;

const UP = [0, 1, 0];
const TOWARD_TARGET = [1, 0, 0];

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the directions to the lead side and to the front of a body part turned around `axis`. */
function getTurnedAxes(axis, turnDegrees) {
  const angle = convertToRadians(turnDegrees);
  const squareLead = orthonormalizeVector(TOWARD_TARGET, axis);
  const lead = addVectors(
    scaleVector(squareLead, Math.cos(angle)),
    scaleVector(getCrossProduct(squareLead, axis), Math.sin(angle)),
  );
  return { lead, front: getCrossProduct(lead, axis) };
}

/** Returns the elbow or knee between `start` and `end`, bent toward `bendDirection`. */
function solveMiddleJoint(start, end, boneLength, bendDirection) {
  const halfSpan = scaleVector(subtractVectors(end, start), 0.5);
  const bendDistance = Math.sqrt(Math.max(0, boneLength ** 2 - Math.hypot(...halfSpan) ** 2));
  const direction = orthonormalizeVector(bendDirection, resizeVector(halfSpan, 1));
  return addVectors(start, halfSpan, scaleVector(direction, bendDistance));
}

function buildLowerBody({ hipTurn, trailHeelLift }, hipCenter) {
  const { lead, front } = getTurnedAxes(UP, hipTurn);
  const leftHip = addVectors(hipCenter, scaleVector(lead, HIP_WIDTH_M / 2));
  const rightHip = addVectors(hipCenter, scaleVector(lead, -HIP_WIDTH_M / 2));
  const leftAnkle = [0.22, 0.08, 0];
  const rightAnkle = addVectors([-0.22, 0.08, 0], scaleVector([-0.02, 0.13, 0.16], trailHeelLift));
  const kneeDirection = addVectors(front, [0, 0, 0.5 * (1 - trailHeelLift)]);

  return {
    leftHip,
    rightHip,
    leftKnee: solveMiddleJoint(leftHip, leftAnkle, LEG_BONE_LENGTH_M, kneeDirection),
    rightKnee: solveMiddleJoint(rightHip, rightAnkle, LEG_BONE_LENGTH_M, kneeDirection),
    leftAnkle,
    rightAnkle,
    leftToe: [0.28, 0.02, 0.17],
    rightToe: [-0.24, 0.02, 0.18],
  };
}

function buildUpperBody(posture, hipCenter) {
  const [tiltSlope, bendSlope] = [posture.sideTilt, posture.forwardBend].map((degrees) =>
    Math.tan(convertToRadians(degrees)),
  );
  const spine = resizeVector([tiltSlope, 1, bendSlope], 1);
  const neck = resizeVector([tiltSlope, 1, bendSlope * 1.4], SHOULDER_TO_HEAD_M);
  const { lead, front } = getTurnedAxes(spine, posture.shoulderTurn);
  const shoulderCenter = addVectors(hipCenter, scaleVector(spine, TORSO_LENGTH_M));
  const leftShoulder = addVectors(shoulderCenter, scaleVector(lead, SHOULDER_WIDTH_M / 2));
  const rightShoulder = addVectors(shoulderCenter, scaleVector(lead, -SHOULDER_WIDTH_M / 2));

  const leadArm = subtractVectors([posture.handsX, posture.handsY, posture.handsZ], leftShoulder);
  const shaft = [posture.shaftX, posture.shaftY, posture.shaftZ];
  const leftWrist = addVectors(leftShoulder, resizeVector(leadArm, posture.leadArmSpan));
  const rightWrist = addVectors(leftWrist, resizeVector(shaft, HAND_SPACING_M));
  // The elbows point at the hips while the hands are low, and forward once they are high.
  const elbowDirection = subtractVectors(
    scaleVector(front, leftWrist[1] - shoulderCenter[1]),
    spine,
  );

  return {
    head: addVectors(shoulderCenter, neck),
    leftShoulder,
    rightShoulder,
    leftElbow: solveMiddleJoint(leftShoulder, leftWrist, ARM_BONE_LENGTH_M, elbowDirection),
    rightElbow: solveMiddleJoint(rightShoulder, rightWrist, ARM_BONE_LENGTH_M, elbowDirection),
    leftWrist,
    rightWrist,
    clubHead: addVectors(leftWrist, resizeVector(shaft, CLUB_LENGTH_M)),
  };
}

/** Returns `[x, y, z]` of each joint and of `clubHead`, for a result of `getModelPosture`. */
export function buildModelBody(posture) {
  const hipCenter = [posture.hipsX, posture.hipsY, posture.hipsZ];
  return { ...buildUpperBody(posture, hipCenter), ...buildLowerBody(posture, hipCenter) };
}
