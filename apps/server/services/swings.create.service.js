import { rename } from 'node:fs/promises';
import {
  getVideoLimitErrorCode,
  SWING_FAILURE_CODES,
  SWING_VIDEO_LIMITS,
} from '@pipit/domain/swings';
import { nanoid } from 'nanoid';
import { TooLargeError, ValidationError } from '../lib/errors.js';
import { probeVideo, UnreadableVideoError } from '../lib/ffmpeg.js';
import { enqueueJob, SWING_ANALYSIS_QUEUE } from '../lib/jobQueue.js';
import { getSwingMediaPaths } from './swings.media.service.js';
import { getSwing } from './swings.read.service.js';
import { assertNotDeleted, lockRecordId } from './tombstones.service.js';

export const SWING_ANALYSIS_LIMIT = {
  name: 'swing-analysis',
  attemptCount: 120,
  windowSeconds: 3600,
};

function rethrowProbeError(error) {
  // The message of `error` names a path on the server, so it is not relayed.
  throw error instanceof UnreadableVideoError
    ? new ValidationError(
        { video: ['must be an MP4, MOV or WebM video'] },
        SWING_FAILURE_CODES.unreadableVideo,
      )
    : error;
}

async function assertVideoWithinLimits(filePath) {
  const { width, height, durationMs } = await probeVideo(filePath).catch(rethrowProbeError);
  const { maxDurationMs, maxLongSidePixels, maxShortSidePixels } = SWING_VIDEO_LIMITS;
  const messagesByCode = {
    VIDEO_TOO_LONG: `video of ${durationMs / 1000} s exceeds the limit of ${maxDurationMs / 1000} s`,
    VIDEO_RESOLUTION_TOO_HIGH: `video of ${width} × ${height} exceeds the limit of ${maxLongSidePixels} × ${maxShortSidePixels}`,
  };

  const errorCode = getVideoLimitErrorCode({ width, height, durationMs });
  if (errorCode) {
    throw new TooLargeError(errorCode, messagesByCode[errorCode]);
  }
}

/** Moves the video at `filePath` into a new swing and returns it. A known `swingId` changes nothing. */
export async function createSwing(
  dependencies,
  userId,
  { swingId = nanoid(), createdAt, filePath },
) {
  const { database, jobQueue, mediaStore, rateLimiter } = dependencies;
  await rateLimiter.consumeAttempt(SWING_ANALYSIS_LIMIT, userId);
  await assertVideoWithinLimits(filePath);

  return database.runTransaction(async (transaction) => {
    await lockRecordId(transaction, swingId);
    await assertNotDeleted(transaction, { userId, recordType: 'swing', recordId: swingId });

    const isInserted = await transaction.queryRow(
      `INSERT INTO swings (id, user_id, created_at) VALUES ($1, $2, coalesce($3, now()))
       ON CONFLICT DO NOTHING RETURNING 1`,
      [swingId, userId, createdAt],
    );
    if (isInserted) {
      // The insert has locked the user's row, so an account deletion also finds this file.
      const mediaPaths = getSwingMediaPaths(userId, swingId);
      await enqueueJob(jobQueue, transaction, SWING_ANALYSIS_QUEUE, { swingId });
      await mediaStore.createDirectory(mediaPaths.pending);
      await rename(filePath, mediaStore.resolvePath(mediaPaths.upload));
    }
    return getSwing({ database: transaction }, userId, swingId);
  });
}
