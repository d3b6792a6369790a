import { describe, expect, test } from 'vitest';
import {
  buildModelSwing,
  CAMERA_VIEWS,
  getPointDistance,
  interpolatePose,
  mirrorPose,
  MODEL_PHASE_TIMES_MS,
  MODEL_PICTURE,
  SKELETON_JOINTS,
} from '../../swings/index.js';

function getDistanceM(start, end) {
  return getPointDistance(start, end) / MODEL_PICTURE.pixelsPerMeter;
}

describe.each(CAMERA_VIEWS)('the %s model swing', (cameraView) => {
  const { skeleton, ball } = buildModelSwing({ cameraView, handedness: 'right' });
  const getPhasePose = (phaseName) => interpolatePose(skeleton, MODEL_PHASE_TIMES_MS[phaseName]);

  test('has every joint and the club head', () => {
    expect(new Set(Object.keys(getPhasePose('top')))).toEqual(
      new Set([...SKELETON_JOINTS, 'clubHead']),
    );
  });

  test('has a level shaft at the takeaway', () => {
    const { leftWrist, clubHead } = getPhasePose('takeaway');

    expect(clubHead.y).toBeCloseTo(leftWrist.y);
  });

  test('has the hands above the head at the top', () => {
    const { leftWrist, head } = getPhasePose('top');

    expect(leftWrist.y).toBeLessThan(head.y);
  });

  test('returns the club head to the ball at impact', () => {
    expect(getDistanceM(getPhasePose('impact').clubHead, ball)).toBeLessThan(0.04);
  });

  test('moves no joint more than 11 cm from one frame to the next', () => {
    const distancesM = skeleton.frames
      .slice(1)
      .flatMap(({ pose }, index) =>
        SKELETON_JOINTS.map((joint) =>
          getDistanceM(pose[joint], skeleton.frames[index].pose[joint]),
        ),
      );

    expect(Math.max(...distancesM)).toBeLessThan(0.11);
  });

  test('is mirrored for a left-hander', () => {
    const leftHandedSwing = buildModelSwing({ cameraView, handedness: 'left' });

    expect(interpolatePose(leftHandedSwing.skeleton, MODEL_PHASE_TIMES_MS.top)).toEqual(
      mirrorPose(getPhasePose('top'), skeleton.width),
    );
  });
});
