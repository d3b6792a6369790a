import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_SWING_DURATION_MS } from '@pipit/domain/swings';
import { buildInputArguments, probeVideo, runFfmpeg } from '../lib/ffmpeg.js';
import { getStillFileName, RENDITION_FILE_NAME, SKELETON_FILE_NAME } from './mediaFiles.js';
import { buildSkeleton, sampleSkeletonFrames } from './skeleton.js';
import { planTrim } from './trimming.js';
import {
  buildFrameFilter,
  buildWindowArguments,
  fitVideoSize,
  limitFrameRate,
} from './videoFormat.js';

const MAX_SIDE_PIXELS = 960;
const MAX_FRAME_RATE = 120;

/** With no B-frames, a seek decodes at most this many frames, so scrubbing keeps up. */
const KEYFRAME_INTERVAL = 6;

/** JPEG is always read as BT.601, and ffmpeg does not convert a phone's BT.709 by itself. */
const JPEG_COLOR_FILTER = 'scale=out_color_matrix=bt601';

async function writeRendition(video, trim, outputPath) {
  const { width, height } = fitVideoSize(video, MAX_SIDE_PIXELS);
  const frameRate = limitFrameRate(video.frameRate * trim.speed, MAX_FRAME_RATE);
  const filter = `setpts=PTS/${trim.speed},${buildFrameFilter(video, { width, height, frameRate })}`;
  const maxFrameCount = Math.floor((MAX_SWING_DURATION_MS * frameRate) / 1000);

  await runFfmpeg([
    ...buildWindowArguments(video.filePath, trim),
    ...['-vf', filter, '-frames:v', `${maxFrameCount}`],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '24'],
    ...['-g', `${KEYFRAME_INTERVAL}`, '-bf', '0'],
    ...['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart', outputPath],
  ]);
  const { durationMs } = await probeVideo(outputPath);
  return { width, height, durationMs, frameRate };
}

function writeStills(renditionPath, stills) {
  return runFfmpeg([
    ...buildInputArguments(renditionPath),
    ...stills.flatMap(({ frameIndex, outputPath }) => [
      ...['-vf', `trim=start_frame=${frameIndex},${JPEG_COLOR_FILTER}`],
      ...['-frames:v', '1', '-q:v', '4', '-update', '1', outputPath],
    ]),
  ]);
}

/**
 * Writes the rendition, stills and skeleton of a successful `analyzeSwing` to `outputDirectory`.
 * Returns `{ video, phases }`: the rendition's format, and the phases with times in the rendition.
 */
export async function writeSwingMedia({ video, golfer, phases }, outputDirectory) {
  const trim = planTrim(video, phases);
  const convertTime = (timeMs) => (timeMs - trim.startMs) / trim.speed;
  const renditionPath = path.join(outputDirectory, RENDITION_FILE_NAME);
  const [rendition] = await Promise.all([
    writeRendition(video, trim, renditionPath),
    sampleSkeletonFrames(golfer.track, phases),
  ]);

  const frameDurationMs = 1000 / rendition.frameRate;
  const lastFrameMs = rendition.durationMs - frameDurationMs;
  const stills = phases.map(({ name, frameMs }) => ({
    frameIndex: Math.round(Math.min(convertTime(frameMs), lastFrameMs) / frameDurationMs),
    outputPath: path.join(outputDirectory, getStillFileName(name)),
  }));
  await writeStills(renditionPath, stills);
  await writeFile(
    path.join(outputDirectory, SKELETON_FILE_NAME),
    JSON.stringify(buildSkeleton(golfer.track, rendition, convertTime)),
  );

  return {
    video: rendition,
    // Rounding up makes a player that seeks to `frameMs` show this frame and not the one before.
    phases: phases.map((phase, index) => ({
      ...phase,
      frameMs: Math.ceil(stills[index].frameIndex * frameDurationMs),
    })),
  };
}
