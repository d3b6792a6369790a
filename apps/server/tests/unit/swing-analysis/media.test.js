import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { aroundAll, beforeAll, expect, test } from 'vitest';
import { analyzeSwing } from '../../../swing-analysis/analyzeSwing.js';
import { writeSwingMedia } from '../../../swing-analysis/media.js';
import { getStillFileName } from '../../../swing-analysis/mediaFiles.js';
import { runWithPoseEstimator } from '../../../swing-analysis/pose/poseEstimator.js';
import { setUpSwingVideos } from '../../support/swingVideos.js';

const GRASS_PIXEL = { left: 20, top: 700, width: 1, height: 1 };
const MAX_CHANNEL_ERROR = 6;

const BT709_FILTER = [
  'scale=out_color_matrix=bt709',
  'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709',
].join(',');

const videos = setUpSwingVideos();
let poseEstimator;
let samplePath;
let expectedGrassColor;

function buildHdrFilter(transfer) {
  return `${BT709_FILTER},zscale=t=${transfer}:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le`;
}

/** Analyzes the video at `filePath`, and returns `{ video, outputDirectory }` of its media. */
async function writeMedia(filePath) {
  const outputDirectory = await mkdtemp(videos.getPath('media-'));
  const analysis = await analyzeSwing(poseEstimator, filePath);
  const { video } = await writeSwingMedia(analysis, outputDirectory);
  return { video, outputDirectory };
}

async function readGrassColor(filePath) {
  const { outputDirectory } = await writeMedia(filePath);
  const still = sharp(path.join(outputDirectory, getStillFileName('address')));
  return [...(await still.extract(GRASS_PIXEL).raw().toBuffer())];
}

aroundAll((runSuite) =>
  runWithPoseEstimator((estimator) => {
    poseEstimator = estimator;
    return runSuite();
  }),
);

beforeAll(async () => {
  samplePath = await videos.renderSample();
  expectedGrassColor = await readGrassColor(samplePath);
}, 120_000);

test.each([
  ['BT.709', BT709_FILTER],
  ['HLG', buildHdrFilter('arib-std-b67')],
  ['PQ', buildHdrFilter('smpte2084')],
])('a still of %s video keeps the color of the scene', async (name, filter) => {
  const color = await readGrassColor(await videos.convertVideo(samplePath, ['-vf', filter]));

  const errors = color.map((value, channel) => Math.abs(value - expectedGrassColor[channel]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(MAX_CHANNEL_ERROR);
});

test('a video with a damaged frame gets a rendition', async () => {
  const [bytes, filePath] = [await readFile(samplePath), videos.getPath()];
  await writeFile(filePath, bytes.fill(0xff, bytes.length - 60));

  const { video } = await writeMedia(filePath);

  expect(video.durationMs).toBeGreaterThan(3500);
});
