import { idParamsSchema } from '@pipit/domain/common';
import { holeNumberSchema } from '@pipit/domain/courses';
import { nanoid } from 'nanoid';
import { z } from 'zod';
import { NotFoundError, TooLargeError } from '../lib/errors.js';
import { buildInputArguments, listToneMapFilters, probeVideo, runFfmpeg } from '../lib/ffmpeg.js';
import { enqueueMediaDeletion } from '../lib/mediaStore.js';
import { IS_COURSE_VISIBLE_SQL } from './courses.read.service.js';

const MAX_DURATION_SECONDS = 300;
const MAX_LONG_SIDE = 1920;
const MAX_SHORT_SIDE = 1080;

export const flyoverParamsSchema = idParamsSchema.extend({
  holeNumber: z.string().transform(Number).pipe(holeNumberSchema),
});

async function convertVideo(inputPath, outputPath) {
  const video = await probeVideo(inputPath);
  const { width, height, durationMs } = video;
  if (durationMs > MAX_DURATION_SECONDS * 1000) {
    throw new TooLargeError(
      'VIDEO_TOO_LONG',
      `the video lasts ${Math.ceil(durationMs / 1000)} s, which exceeds the limit of ${MAX_DURATION_SECONDS} s`,
    );
  }

  const scale = Math.min(
    1,
    MAX_LONG_SIDE / Math.max(width, height),
    MAX_SHORT_SIDE / Math.min(width, height),
  );
  const evenSize = [width, height].map((side) => 2 * Math.round((side * scale) / 2));
  const filters = [
    `scale=${evenSize.join(':')}:out_range=tv`,
    ...listToneMapFilters(video),
    'format=yuv420p',
  ];
  await runFfmpeg([
    // Without -xerror, a truncated input converts to a shorter video.
    '-xerror',
    ...buildInputArguments(inputPath),
    ...['-map', '0:V:0', '-map', '0:a:0?', '-map_metadata', '-1'],
    ...['-vf', filters.join(','), '-fpsmax', '30'],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-maxrate', '5M', '-bufsize', '10M', '-g', '60'],
    ...['-c:a', 'aac', '-ac', '2'],
    ...['-movflags', '+faststart', outputPath],
  ]);
}

/** Returns `{ videoPath }` of a hole, and locks the hole if `database` is a transaction. */
async function lockHole(database, courseId, holeNumber) {
  const hole = await database.queryRow(
    'SELECT video_path AS "videoPath" FROM course_holes WHERE course_id = $1 AND number = $2 FOR UPDATE',
    [courseId, holeNumber],
  );
  if (!hole) {
    throw new NotFoundError(
      'HOLE_NOT_FOUND',
      `holeNumber ${holeNumber} of courseId ${courseId} was not found`,
    );
  }
  return hole;
}

function replaceVideoPath({ database, jobQueue }, courseId, holeNumber, videoPath) {
  return database.runTransaction(async (transaction) => {
    // An import also locks the course before its holes.
    await transaction.queryRows(
      'UPDATE courses SET has_video = true, updated_at = now() WHERE id = $1',
      [courseId],
    );
    const hole = await lockHole(transaction, courseId, holeNumber);
    await transaction.queryRows(
      'UPDATE course_holes SET video_path = $3 WHERE course_id = $1 AND number = $2',
      [courseId, holeNumber, videoPath],
    );
    if (hole.videoPath) {
      await enqueueMediaDeletion(jobQueue, transaction, [hole.videoPath]);
    }
  });
}

/** Stores the video at `filePath` as an H.264 MP4 that streams, and makes it the hole's flyover. */
export async function attachFlyover(dependencies, courseId, holeNumber, filePath) {
  const { database, mediaStore } = dependencies;
  await lockHole(database, courseId, holeNumber);

  const directoryPath = `courses/${courseId}`;
  const videoPath = `${directoryPath}/hole-${holeNumber}-${nanoid()}.mp4`;
  await mediaStore.createDirectory(directoryPath);
  try {
    await convertVideo(filePath, mediaStore.resolvePath(videoPath));
  } catch (error) {
    await mediaStore.deletePath(videoPath);
    throw error.code === 'ENOSPC'
      ? new Error('the volume of MEDIA_DIRECTORY is full', { cause: error })
      : error;
  }
  await replaceVideoPath(dependencies, courseId, holeNumber, videoPath);
}

/** Returns the media path of a hole's flyover. */
export async function getFlyoverPath({ database }, userId, courseId, holeNumber) {
  const hole = await database.queryRow(
    `SELECT video_path AS "videoPath" FROM course_holes JOIN courses ON courses.id = course_id
     WHERE course_id = $2 AND number = $3 AND ${IS_COURSE_VISIBLE_SQL}`,
    [userId, courseId, holeNumber],
  );
  if (!hole?.videoPath) {
    throw new NotFoundError(
      'VIDEO_NOT_FOUND',
      `holeNumber ${holeNumber} of courseId ${courseId} has no video`,
    );
  }
  return hole.videoPath;
}
