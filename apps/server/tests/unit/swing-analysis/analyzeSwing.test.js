import { readFile, writeFile } from 'node:fs/promises';
import { MODEL_PHASE_TIMES_MS } from '@pipit/domain/swings';
import { aroundAll, beforeAll, describe, expect, test } from 'vitest';
import { analyzeSwing } from '../../../swing-analysis/analyzeSwing.js';
import { runWithPoseEstimator } from '../../../swing-analysis/pose/poseEstimator.js';
import { setUpSwingVideos } from '../../support/swingVideos.js';

/** A sample clip holds the address for this much longer than the model swing does. */
const SAMPLE_DELAY_MS = 600;
const TOLERANCES_MS = {
  address: 170,
  takeaway: 70,
  top: 50,
  downswing: 50,
  impact: 60,
  finish: 170,
};

const videos = setUpSwingVideos();
let analyzeVideo;
let samplePath;

aroundAll((runSuite) =>
  runWithPoseEstimator((poseEstimator) => {
    analyzeVideo = (filePath) => analyzeSwing(poseEstimator, filePath);
    return runSuite();
  }),
);

beforeAll(async () => {
  samplePath = await videos.renderSample();
}, 120_000);

/** Returns an analysis in short: its viewpoint, its points and the phases that are misplaced. */
async function summarizeAnalysis(filePath) {
  const { cameraView, handedness, phases } = await analyzeVideo(filePath);
  const isMisplaced = ({ name, frameMs }) =>
    Math.abs(frameMs - SAMPLE_DELAY_MS - MODEL_PHASE_TIMES_MS[name]) > TOLERANCES_MS[name];
  return {
    cameraView,
    handedness,
    issues: phases.flatMap((phase) => phase.issues),
    misplacedPhases: phases.filter(isMisplaced).map(({ name, frameMs }) => ({ name, frameMs })),
  };
}

/** Writes a quarter turn into the track header. The ffmpeg option for it differs between versions. */
async function addRotationMetadata(filePath) {
  const bytes = await readFile(filePath);
  const matrixOffset = bytes.lastIndexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) =>
    bytes.writeInt32BE(value * 65_536, matrixOffset + 4 * index),
  );
  await writeFile(filePath, bytes);
}

describe('a face-on swing', () => {
  const expected = { cameraView: 'face-on', handedness: 'right', issues: [], misplacedPhases: [] };

  test('is analyzed from H.264', async () => {
    expect(await summarizeAnalysis(samplePath)).toEqual(expected);
  });

  test('is left-handed when mirrored', async () => {
    const filePath = await videos.convertVideo(samplePath, ['-vf', 'hflip']);

    expect(await summarizeAnalysis(filePath)).toEqual({ ...expected, handedness: 'left' });
  });

  test('is analyzed from sideways frames with rotation metadata', async () => {
    const filePath = await videos.convertVideo(samplePath, ['-vf', 'transpose=cclock']);
    await addRotationMetadata(filePath);

    expect(await summarizeAnalysis(filePath)).toEqual(expected);
  });

  test('is analyzed from sideways frames without rotation metadata', async () => {
    const filePath = await videos.convertVideo(samplePath, ['-vf', 'transpose=cclock']);

    expect(await summarizeAnalysis(filePath)).toEqual(expected);
  });

  test('is analyzed from HEVC at 120 fps', async () => {
    const filePath = await videos.convertVideo(samplePath, [
      '-vf',
      'scale=270:480,fps=120',
      '-c:v',
      'libx265',
    ]);

    expect(await summarizeAnalysis(filePath)).toEqual(expected);
  });

  test('keeps its times at a variable frame rate', async () => {
    const filePath = await videos.convertVideo(samplePath, [
      '-vf',
      "select='gt(t,0.8)+not(mod(n,6))'",
      '-fps_mode',
      'vfr',
    ]);

    expect(await summarizeAnalysis(filePath)).toEqual(expected);
  });
});

test('early extension raises a point down the line', async () => {
  const filePath = await videos.renderSample({
    cameraView: 'down-the-line',
    fault: 'earlyExtension',
  });

  expect(await summarizeAnalysis(filePath)).toEqual({
    cameraView: 'down-the-line',
    handedness: 'right',
    issues: expect.arrayContaining(['Your hips push toward the ball at impact']),
    misplacedPhases: [],
  });
});

describe('a failed analysis', () => {
  test.each([
    ['emptyScene', 'NO_PERSON'],
    ['feetCutOff', 'BODY_NOT_IN_FRAME'],
    ['standingStill', 'NO_COMPLETE_SWING'],
    ['endsAtImpact', 'NO_COMPLETE_SWING'],
  ])('of %s has the code %s', async (fault, failureCode) => {
    const filePath = await videos.renderSample({ fault });

    expect((await analyzeVideo(filePath)).failureCode).toBe(failureCode);
  });

  test('of a video with a header and no frames has the code UNREADABLE_VIDEO', async () => {
    const [bytes, filePath] = [await readFile(samplePath), videos.getPath()];
    await writeFile(filePath, bytes.subarray(0, bytes.indexOf('mdat') + 4));

    expect((await analyzeVideo(filePath)).failureCode).toBe('UNREADABLE_VIDEO');
  });
});
