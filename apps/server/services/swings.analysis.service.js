import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { enqueueMediaDeletion } from '../lib/mediaStore.js';
import { analyzeSwing } from '../swing-analysis/analyzeSwing.js';
import { writeSwingMedia } from '../swing-analysis/media.js';
import { runWithPoseEstimator } from '../swing-analysis/pose/poseEstimator.js';
import { getSwingMediaPaths } from './swings.media.service.js';

/** Marks a swing as failed, unless its analysis has already ended. */
export async function failSwing({ database }, swingId, failureCode) {
  await database.queryRows(
    `UPDATE swings SET status = 'failed', failure_code = $2 WHERE id = $1 AND status = 'analyzing'`,
    [swingId, failureCode],
  );
}

/** Stores `result`, unless the swing was deleted or another attempt finished it first. */
function completeSwing({ database, jobQueue, mediaStore }, { swingId, mediaPaths }, result) {
  const { cameraView, handedness, tempo, video, phases, outputDirectory } = result;

  return database.runTransaction(async (transaction) => {
    const isUpdated = await transaction.queryRow(
      `UPDATE swings
       SET status = 'done', camera_view = $2, handedness = $3, tempo = $4, video = $5, phases = $6
       WHERE id = $1 AND status = 'analyzing' RETURNING 1`,
      [swingId, cameraView, handedness, tempo, video, JSON.stringify(phases)],
    );
    if (isUpdated) {
      // An attempt that was killed just before its commit has left a result directory.
      await mediaStore.deletePath(mediaPaths.result);
      await rename(outputDirectory, mediaStore.resolvePath(mediaPaths.result));
      await enqueueMediaDeletion(jobQueue, transaction, [mediaPaths.pending]);
    }
  });
}

async function runAttempt(dependencies, swing, poseEstimator) {
  const { resolvePath } = dependencies.mediaStore;
  const analysis = await analyzeSwing(poseEstimator, resolvePath(swing.mediaPaths.upload));
  if (analysis.status === 'failed') {
    await failSwing(dependencies, swing.swingId, analysis.failureCode);
    return;
  }

  // mkdtemp creates no parent, so an attempt cannot bring back a directory that a deletion removed.
  const outputDirectory = await mkdtemp(
    path.join(resolvePath(swing.mediaPaths.pending), 'attempt-'),
  );
  try {
    const media = await writeSwingMedia(analysis, outputDirectory);
    await completeSwing(dependencies, swing, { ...analysis, ...media, outputDirectory });
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

/** Analyzes the upload of a swing and stores the result. A repeated call changes nothing. */
export async function processSwing(dependencies, swingId) {
  const row = await dependencies.database.queryRow(
    `SELECT user_id AS "userId" FROM swings WHERE id = $1 AND status = 'analyzing'`,
    [swingId],
  );
  if (row) {
    const swing = { swingId, mediaPaths: getSwingMediaPaths(row.userId, swingId) };
    await runWithPoseEstimator((poseEstimator) => runAttempt(dependencies, swing, poseEstimator));
  }
}
