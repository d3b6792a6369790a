import { closeDependencies, openDependencies } from '../dependencies.js';
import { MEDIA_DELETION_QUEUE } from '../lib/jobQueue.js';
import { deleteMedia } from './mediaDeletion.job.js';

/** Starts taking jobs from every queue. Returns `{ close }`, which waits for running jobs. */
export async function startWorker({ config, logger }) {
  const dependencies = await openDependencies({ config, logger, isWorker: true });

  await dependencies.jobQueue.work(MEDIA_DELETION_QUEUE, ([job]) =>
    deleteMedia(dependencies, job.data),
  );
  logger.info('Worker started');

  return { close: () => closeDependencies(dependencies) };
}
