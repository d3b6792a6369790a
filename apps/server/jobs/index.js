import { closeDependencies, openDependencies } from '../dependencies.js';
import {
  MEDIA_DELETION_QUEUE,
  SWING_ANALYSIS_QUEUE,
  SWING_FAILURE_QUEUE,
} from '../lib/jobQueue.js';
import { deleteMedia } from './mediaDeletion.job.js';
import { abandonSwingAnalysis, runSwingAnalysis } from './swingAnalysis.job.js';
import { deleteStaleTemporaryMedia, MAX_TEMPORARY_AGE_MS } from './temporaryMedia.job.js';

const JOB_HANDLERS = {
  [MEDIA_DELETION_QUEUE]: deleteMedia,
  [SWING_ANALYSIS_QUEUE]: runSwingAnalysis,
  [SWING_FAILURE_QUEUE]: abandonSwingAnalysis,
};

/** A notification starts a job at once. Polling finds the job of a lost notification. */
const WORK_OPTIONS = { notifyPollingIntervalSeconds: 2 };

/** Starts taking jobs from every queue. Returns `{ close }`, which waits for running jobs. */
export async function startWorker({ config, logger }) {
  const dependencies = await openDependencies({ config, logger, isWorker: true });

  const cleanTemporaryMedia = () =>
    deleteStaleTemporaryMedia(dependencies).catch((error) =>
      logger.error({ error }, 'Deleting stale temporary media failed'),
    );
  await cleanTemporaryMedia();
  const cleanupTimer = setInterval(cleanTemporaryMedia, MAX_TEMPORARY_AGE_MS);

  for (const [queueName, handleJob] of Object.entries(JOB_HANDLERS)) {
    await dependencies.jobQueue.work(queueName, WORK_OPTIONS, async ([job]) => {
      await handleJob(dependencies, job.data);
      // A job's data holds a user's ID, which must not outlive their account.
      await dependencies.jobQueue.deleteJob(queueName, job.id);
    });
  }
  logger.info('Worker started');

  return {
    close() {
      clearInterval(cleanupTimer);
      return closeDependencies(dependencies);
    },
  };
}
