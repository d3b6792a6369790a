import { enqueueJob, SWING_ANALYSIS_QUEUE } from '../lib/jobQueue.js';
import { enqueueMediaDeletion } from '../lib/mediaStore.js';
import { SWING_ANALYSIS_LIMIT } from './swings.create.service.js';
import { getSwingMediaPaths } from './swings.media.service.js';
import { getSwing } from './swings.read.service.js';
import { createTombstone, lockRecordId } from './tombstones.service.js';

/** Queues a failed swing for another analysis and returns it. Any other swing stays as it is. */
export async function retrySwing({ database, jobQueue, rateLimiter }, userId, swingId) {
  await rateLimiter.consumeAttempt(SWING_ANALYSIS_LIMIT, userId);

  return database.runTransaction(async (transaction) => {
    const isRestarted = await transaction.queryRow(
      `UPDATE swings SET status = 'analyzing', failure_code = NULL
       WHERE id = $1 AND user_id = $2 AND status = 'failed' RETURNING 1`,
      [swingId, userId],
    );
    if (isRestarted) {
      await enqueueJob(jobQueue, transaction, SWING_ANALYSIS_QUEUE, { swingId });
    }
    return getSwing({ database: transaction }, userId, swingId);
  });
}

/** Deletes a swing and its files. An unknown ID gets a tombstone too: its upload may be in transit. */
export async function deleteSwing({ database, jobQueue }, userId, swingId) {
  await database.runTransaction(async (transaction) => {
    await lockRecordId(transaction, swingId);
    if (await transaction.queryRow('SELECT 1 FROM swings WHERE id = $1', [swingId])) {
      // Throws unless the swing belongs to `userId`.
      await getSwing({ database: transaction }, userId, swingId);
      await transaction.queryRows('DELETE FROM swings WHERE id = $1', [swingId]);
      await enqueueMediaDeletion(jobQueue, transaction, [getSwingMediaPaths(userId, swingId).root]);
    }
    await createTombstone(transaction, { userId, recordType: 'swing', recordId: swingId });
  });
}
