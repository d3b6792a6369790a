import {
  buildModelSwing,
  CAMERA_VIEWS,
  getTorsoLength,
  interpolatePose,
  mapPose,
  mirrorPose,
} from '@pipit/domain/swings';
import { describe, expect, test } from 'vitest';
import { assessSwing } from '../../../swing-analysis/assessment.js';

/** Each check, with the joints and axis whose move in the positive direction raises its value. */
const CHECK_CASES = {
  'face-on': [
    ['spineTiltAtAddress', 'address', 'Shoulder', { x: 0.4 }, /leaning away/, /leaning toward/],
    ['hipShiftAtTakeaway', 'takeaway', 'Hip', { x: 0.3 }, /with a slide/, /toward the target/],
    ['hipShiftAtTop', 'top', 'Hip', { x: 0.3 }, /slide away/, /drift forward/],
    ['headShiftAtTop', 'top', 'head', { x: 0.5 }, /off the ball/, /toward the target/],
    ['spineTiltAtTop', 'top', 'Shoulder', { x: 0.4 }, /far back/, /toward the target/],
    ['hipShiftAtDownswing', 'downswing', 'Hip', { x: 0.3 }, /late/, /race ahead/],
    ['hipShiftAtImpact', 'impact', 'Hip', { x: 0.4 }, /hang back/, /slide past/],
    ['headShiftAtImpact', 'impact', 'head', { x: 0.5 }, /falls back/, /lunges/],
    ['hipBalanceAtFinish', 'finish', 'Hip', { x: 0.6 }, /back foot/, /front foot/],
  ],
  'down-the-line': [
    ['forwardBendAtAddress', 'address', 'Shoulder', { x: 0.4 }, /upright/, /too far/],
    ['bendChangeAtTakeaway', 'takeaway', 'Shoulder', { x: 0.4 }, /straighten/, /dip/],
    ['bendChangeAtTop', 'top', 'Shoulder', { x: 0.4 }, /stand up/, /drops/],
    ['hipThrustAtDownswing', 'downswing', 'Hip', { x: 0.3 }, /sit back/, /toward the ball/],
    ['bendChangeAtImpact', 'impact', 'Shoulder', { x: 0.4 }, /stand up/, /dives/],
    ['hipThrustAtImpact', 'impact', 'Hip', { x: 0.3 }, /back away/, /toward the ball/],
    ['headRiseAtImpact', 'impact', 'head', { y: -0.5 }, /drops/, /lifts/],
    ['shoulderBalanceAtFinish', 'finish', 'Shoulder', { x: 0.4 }, /heels/, /toes/],
  ],
};

function buildModelPhases(cameraView) {
  const { phases, skeleton } = buildModelSwing({ cameraView, handedness: 'right' });
  return phases.map((phase) => ({ ...phase, pose: interpolatePose(skeleton, phase.frameMs) }));
}

/** Moves the joints of `jointType` in one phase by `direction` × the offset, in torso lengths. */
function moveJoints(phases, phaseName, jointType, { x = 0, y = 0 }, direction = 1) {
  const scale = direction * getTorsoLength(phases[0].pose);
  const movePoint = (point, joint) =>
    joint.endsWith(jointType) ? { x: point.x + x * scale, y: point.y + y * scale } : point;
  return phases.map((phase) =>
    phase.name === phaseName ? { ...phase, pose: mapPose(phase.pose, movePoint) } : phase,
  );
}

function listChecks(phases, cameraView, handedness = 'right') {
  return assessSwing(phases, { cameraView, handedness }).phases.flatMap((phase) => phase.checks);
}

function findCheck(phases, cameraView, checkId) {
  return listChecks(phases, cameraView).find((check) => check.id === checkId);
}

function buildFaultMatcher(titlePattern) {
  return {
    isInRange: false,
    title: expect.stringMatching(titlePattern),
    why: expect.any(String),
    drill: expect.any(String),
  };
}

describe.each(CAMERA_VIEWS)('%s checks', (cameraView) => {
  const modelPhases = buildModelPhases(cameraView);

  test('find no fault in the model swing', () => {
    expect(listChecks(modelPhases, cameraView).filter((check) => !check.isInRange)).toEqual([]);
  });

  test('cover every phase', () => {
    const { phases } = assessSwing(modelPhases, { cameraView, handedness: 'right' });

    expect(phases.filter((phase) => phase.checks.length > 0)).toHaveLength(6);
  });

  describe.each(CHECK_CASES[cameraView])(
    '%s',
    (checkId, phaseName, jointType, offset, lowTitle, highTitle) => {
      test.each([
        ['below', -1, lowTitle],
        ['above', 1, highTitle],
      ])('raises a point %s its range', (_, direction, titlePattern) => {
        const phases = moveJoints(modelPhases, phaseName, jointType, offset, direction);

        expect(findCheck(phases, cameraView, checkId)).toMatchObject(
          buildFaultMatcher(titlePattern),
        );
      });
    },
  );

  test('measure a left-hander like the mirrored right-hander', () => {
    const mirroredPhases = modelPhases.map((phase) => ({
      ...phase,
      pose: mirrorPose(phase.pose, 0),
    }));

    expect(listChecks(mirroredPhases, cameraView, 'left')).toEqual(
      listChecks(modelPhases, cameraView),
    );
  });
});

describe('assessSwing', () => {
  const modelPhases = buildModelPhases('face-on');
  const viewpoint = { cameraView: 'face-on', handedness: 'right' };

  test('raises no point for a value that is outside the range but within the margin', () => {
    const phases = moveJoints(modelPhases, 'top', 'Hip', { x: -0.16 });

    expect(findCheck(phases, 'face-on', 'hipShiftAtTop')).toMatchObject({
      value: -0.2,
      range: { min: -0.16 },
      isInRange: true,
      title: 'Hips stay centered',
    });
  });

  test('lists the titles of the points as issues', () => {
    const phases = moveJoints(modelPhases, 'impact', 'head', { x: 0.5 });

    expect(assessSwing(phases, viewpoint).phases[4].issues).toEqual([
      'Your head lunges forward at impact',
    ]);
  });

  test('puts a point before the checks that passed', () => {
    const phases = moveJoints(modelPhases, 'impact', 'head', { x: 0.5 });

    expect(assessSwing(phases, viewpoint).phases[4].checks[0].id).toBe('headShiftAtImpact');
  });

  test('measures tempo from address to top and from top to impact', () => {
    expect(assessSwing(modelPhases, viewpoint).tempo).toEqual({
      backswingMs: 810,
      downswingMs: 270,
      ratio: 3,
    });
  });

  test.each([
    [850, /quick/],
    [-500, /slow/],
  ])('raises a tempo point when address is at %i ms', (frameMs, titlePattern) => {
    const phases = modelPhases.with(0, { ...modelPhases[0], frameMs });

    expect(findCheck(phases, 'face-on', 'tempo')).toMatchObject(buildFaultMatcher(titlePattern));
  });
});
