import { existsSync } from 'node:fs';
import { copyFile, writeFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import {
  buildInputArguments,
  probeVideo,
  runFfmpeg,
  UnreadableVideoError,
} from '../../../lib/ffmpeg.js';
import { setUpSwingVideos } from '../../support/swingVideos.js';

const videos = setUpSwingVideos();

describe('probeVideo', () => {
  test.each(['clip.mp4', 'clip.mov', 'clip.webm'])('reads the format of %s', async (fileName) => {
    const filePath = await videos.createBlankVideo({ durationSeconds: 3, fileName });

    expect(await probeVideo(filePath)).toMatchObject({
      width: 64,
      height: 48,
      durationMs: 3000,
      frameRate: 2,
    });
  });

  test('rejects another container under an MP4 name', async () => {
    const filePath = videos.getPath();
    await copyFile(await videos.createBlankVideo({ fileName: 'clip.avi' }), filePath);

    await expect(probeVideo(filePath)).rejects.toThrow(UnreadableVideoError);
  });

  test('rejects a playlist that points at another video', async () => {
    await videos.createBlankVideo({ fileName: 'other.mp4' });
    const filePath = videos.getPath();
    await writeFile(filePath, 'ffconcat version 1.0\nfile other.mp4\nduration 1\n');

    await expect(probeVideo(filePath)).rejects.toThrow(UnreadableVideoError);
  });
});

test.each(['-version', 'pipe:0'])('buildInputArguments makes %s a file path', (fileName) => {
  expect(buildInputArguments(fileName).at(-1)).toBe(`file:${process.cwd()}/${fileName}`);
});

// Every write to /dev/full fails. A raw stream has no header, so the first to fail is a frame's.
test.runIf(existsSync('/dev/full'))('runFfmpeg rejects when the volume fills', async () => {
  const args = ['-f', 'lavfi', '-i', 'testsrc=duration=1', '-f', 'h264', '/dev/full'];

  await expect(runFfmpeg(args)).rejects.toMatchObject({ code: 'ENOSPC' });
});
