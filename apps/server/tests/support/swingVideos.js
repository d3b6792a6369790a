import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { renderSampleSwing } from '@pipit/dev/swings/sampleSwing.js';
import { nanoid } from 'nanoid';
import { afterAll, beforeAll } from 'vitest';
import { buildInputArguments, runFfmpeg } from '../../lib/ffmpeg.js';

/** Gives one test file a temporary directory, and functions that resolve to a new video in it. */
export function setUpSwingVideos() {
  let directory;
  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'pipit-swing-videos-'));
  });
  afterAll(() => rm(directory, { recursive: true, force: true }));

  const getPath = (fileName = `${nanoid()}.mp4`) => path.join(directory, fileName);

  async function encodeVideo(args, fileName) {
    const outputPath = getPath(fileName);
    await runFfmpeg([...args, '-preset', 'ultrafast', outputPath]);
    return outputPath;
  }

  return {
    getPath,

    async renderSample(options) {
      const outputPath = getPath();
      await renderSampleSwing(outputPath, { frameRate: 30, ...options });
      return outputPath;
    },

    convertVideo: (inputPath, args) => encodeVideo([...buildInputArguments(inputPath), ...args]),

    createBlankVideo: ({ size = '64x48', durationSeconds = 1, fileName } = {}) =>
      encodeVideo(
        ['-f', 'lavfi', '-i', `color=green:size=${size}:rate=2:duration=${durationSeconds}`],
        fileName,
      ),
  };
}
