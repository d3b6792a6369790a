import { mapPose, MODEL_PHASE_TIMES_MS } from '@pipit/domain/swings';
import { describe, expect, test } from 'vitest';
import { samplePhases } from '../../../swing-analysis/analyzeSwing.js';
import { describeGolfer, searchClip } from '../../../swing-analysis/golferSearch.js';
import { createPoseSequence } from './poseSequence.js';

const VIEWPOINTS = [
  { cameraView: 'face-on', handedness: 'right' },
  { cameraView: 'face-on', handedness: 'left' },
  { cameraView: 'down-the-line', handedness: 'right' },
  { cameraView: 'down-the-line', handedness: 'left' },
];

const TOLERANCES_MS = {
  address: 150,
  takeaway: 60,
  top: 60,
  downswing: 30,
  impact: 30,
  finish: 150,
};

function findGolfer(options) {
  const { poseEstimator, clip } = createPoseSequence(options);
  return searchClip(poseEstimator, clip).then(describeGolfer);
}

/** Returns the names of the detected phases that are not at the model swing's times. */
async function listMisplacedPhases({ getModelTimeMs = (timeMs) => timeMs - 1000, ...options }) {
  const phases = await samplePhases(await findGolfer({ getModelTimeMs, ...options }));
  return phases
    .filter(
      ({ name, frameMs }) =>
        Math.abs(getModelTimeMs(frameMs) - MODEL_PHASE_TIMES_MS[name]) > TOLERANCES_MS[name],
    )
    .map((phase) => phase.name);
}

describe.each(VIEWPOINTS)('a $handedness $cameraView swing', (viewpoint) => {
  test('has its view and handedness detected', async () => {
    expect(await findGolfer(viewpoint)).toMatchObject(viewpoint);
  });

  test('has its six phases found', async () => {
    expect(await listMisplacedPhases(viewpoint)).toEqual([]);
  });
});

describe('phase detection', () => {
  test('works in slow motion', async () => {
    const options = { durationMs: 24_000, getModelTimeMs: (timeMs) => timeMs / 8 - 200 };

    expect(await listMisplacedPhases(options)).toEqual([]);
  });

  test('skips a waggle before the swing', async () => {
    const getModelTimeMs = (timeMs) =>
      timeMs < 1000 ? 800 - Math.abs(timeMs - 500) : timeMs - 1400;

    expect(await listMisplacedPhases({ getModelTimeMs })).toEqual([]);
  });

  test('bridges frames in which the golfer is lost', async () => {
    const editPose = (pose, timeMs) => (timeMs >= 2140 && timeMs <= 2260 ? null : pose);

    expect(await listMisplacedPhases({ editPose })).toEqual([]);
  });

  test('finds impact after a long pause at the top', async () => {
    const getModelTimeMs = (timeMs) =>
      Math.max(Math.min(timeMs, MODEL_PHASE_TIMES_MS.top), timeMs - 1200);

    expect(await listMisplacedPhases({ getModelTimeMs })).not.toContain('impact');
  });

  test('takes the swing after a practice swing', async () => {
    const golfer = await findGolfer({
      durationMs: 7980,
      getModelTimeMs: (timeMs) => (timeMs % 4000) - 1000,
    });

    const [address] = await samplePhases(golfer);

    expect(address.frameMs).toBeGreaterThan(4000);
  });

  test('follows the golfer when a bystander is larger', async () => {
    expect(await listMisplacedPhases({ hasBystander: true })).toEqual([]);
  });

  test('estimates the pose in less than a quarter of the frames', async () => {
    const { track } = await findGolfer();

    expect(track.samples.length).toBeLessThan(track.clip.images.length / 4);
  });
});

describe('failures', () => {
  const movePose = (offsetY) => (pose) =>
    mapPose(pose, (point) => ({ ...point, y: point.y + offsetY }));

  test.each([
    ['nobody is seen', 'NO_PERSON', { editPose: () => null }],
    ['the feet are below the picture', 'BODY_NOT_IN_FRAME', { editPose: movePose(40) }],
    ['the head is above the picture', 'BODY_NOT_IN_FRAME', { editPose: movePose(-50) }],
    [
      'the clip starts at the top',
      'NO_COMPLETE_SWING',
      { getModelTimeMs: (timeMs) => timeMs + 1200 },
    ],
    ['the clip ends at impact', 'NO_COMPLETE_SWING', { durationMs: 2480 }],
    ['the clip ends in the follow-through', 'NO_COMPLETE_SWING', { durationMs: 2700 }],
  ])('when %s, the code is %s', async (_, failureCode, options) => {
    await expect(findGolfer(options).then(samplePhases)).rejects.toMatchObject({ failureCode });
  });
});
