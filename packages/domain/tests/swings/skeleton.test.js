import { describe, expect, test } from 'vitest';
import {
  interpolatePose,
  mirrorPose,
  SKELETON_BONES,
  SKELETON_JOINTS,
} from '../../swings/index.js';

const skeleton = {
  frames: [
    { timeMs: 100, pose: { head: { x: 10, y: 20 } } },
    { timeMs: 200, pose: { head: { x: 30, y: 60 } } },
  ],
};

describe('interpolatePose', () => {
  test('interpolates between the frames on both sides', () => {
    expect(interpolatePose(skeleton, 125)).toEqual({ head: { x: 15, y: 30 } });
  });

  test('holds the first pose before the first frame', () => {
    expect(interpolatePose(skeleton, 0)).toEqual({ head: { x: 10, y: 20 } });
  });

  test('holds the last pose after the last frame', () => {
    expect(interpolatePose(skeleton, 900)).toEqual({ head: { x: 30, y: 60 } });
  });
});

test('mirrorPose flips the picture and swaps left and right', () => {
  const pose = { leftHip: { x: 70, y: 1 }, rightHip: { x: 40, y: 2 } };

  expect(mirrorPose(pose, 100)).toEqual({ leftHip: { x: 60, y: 2 }, rightHip: { x: 30, y: 1 } });
});

test('the bones connect every joint except the head', () => {
  expect(new Set(['head', ...SKELETON_BONES.flat()])).toEqual(new Set(SKELETON_JOINTS));
});
