import { writeFileSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { probeVideo, runFfmpeg } from '../../../lib/ffmpeg.js';
import { TEMPORARY_MEDIA_PATH } from '../../../lib/mediaStore.js';
import { attachFlyover } from '../../../services/flyovers.service.js';
import { processSwing } from '../../../services/swings.analysis.service.js';
import { writeSwingMedia } from '../../../swing-analysis/media.js';
import { listStoredRows, setUpFixtureServer } from './fixtures.js';
import { sendRequest } from './requests.js';
import { getRoute } from './routeTable.js';

vi.mock('node:fs/promises', { spy: true });
vi.mock('../../../lib/ffmpeg.js', { spy: true });
vi.mock('../../../swing-analysis/media.js', () => ({ writeSwingMedia: vi.fn() }));
vi.mock('../../../swing-analysis/analyzeSwing.js', () => ({
  analyzeSwing: () => ({ status: 'done' }),
}));
vi.mock('../../../swing-analysis/pose/poseEstimator.js', () => ({
  runWithPoseEstimator: (callback) => callback(),
}));

const server = setUpFixtureServer();

/** Writes the start of `filePath` and then fails as a full volume does. */
async function failWrite(filePath) {
  writeFileSync(filePath, 'partial');
  throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
}

async function readStoredState() {
  const mediaPaths = await readdir(server.config.mediaDirectory, { recursive: true });
  return {
    rows: await listStoredRows(server),
    // An upload's temporary file is deleted after its response.
    mediaPaths: mediaPaths.filter((path) => !path.startsWith(TEMPORARY_MEDIA_PATH)).sort(),
  };
}

async function expectNothingStored(runOperation) {
  const expectedState = await readStoredState();
  await Promise.allSettled([runOperation()]);
  expect(await readStoredState()).toEqual(expectedState);
}

describe('a photo card that fills the media volume', () => {
  function putCard() {
    writeFile.mockImplementationOnce(failWrite);
    return sendRequest(server, { ...getRoute('PUT /photo-cards/:id'), params: { id: 'new-card' } });
  }

  test('gets MEDIA_STORAGE_FULL', async () => {
    expect(await putCard()).toMatchObject({ status: 503, code: 'MEDIA_STORAGE_FULL' });
  });

  test('leaves no row or file', () => expectNothingStored(putCard));
});

describe('a flyover that fills the media volume', () => {
  function attachVideo() {
    probeVideo.mockResolvedValueOnce({ width: 640, height: 360, durationMs: 1000 });
    runFfmpeg.mockImplementationOnce((args) => failWrite(args.at(-1)));
    return attachFlyover(server.dependencies, 'owner-course', 2, 'drone.mp4');
  }

  test('names the cause', async () => {
    await expect(attachVideo()).rejects.toThrow('MEDIA_DIRECTORY is full');
  });

  test('leaves no row or file', () => expectNothingStored(attachVideo));
});

describe('a swing analysis that fills the media volume', () => {
  beforeEach(() => sendRequest(server, getRoute('POST /swings')));

  function runAnalysis() {
    writeSwingMedia.mockImplementationOnce((analysis, outputDirectory) =>
      failWrite(`${outputDirectory}/rendition.mp4`),
    );
    return processSwing(server.dependencies, 'new-swing');
  }

  test('throws, so that the queue retries it', async () => {
    await expect(runAnalysis()).rejects.toMatchObject({ code: 'ENOSPC' });
  });

  test('keeps the upload and leaves no result', () => expectNothingStored(runAnalysis));
});
