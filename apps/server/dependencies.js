import { createDatabase } from './lib/database.js';
import { startJobQueue } from './lib/jobQueue.js';
import { createMediaStore } from './lib/mediaStore.js';
import { assertMigrated } from './lib/migrationStatus.js';
import { createRateLimiter } from './lib/rateLimiter.js';
import { createScoreBatcher } from './services/scores.upsert.service.js';
import { createSessionLoader } from './services/sessions.service.js';

/** Connects to PostgreSQL and returns the dependencies that API and worker processes share. */
export async function openDependencies({ config, logger, isWorker = false }) {
  const mediaStore = createMediaStore(config.mediaDirectory);
  await mediaStore.assertWritable();
  const database = createDatabase(config, logger);
  await assertMigrated(database);

  return {
    config,
    logger,
    database,
    jobQueue: await startJobQueue(config, logger, { isWorker }),
    mediaStore,
    rateLimiter: createRateLimiter(database),
    scoreBatcher: createScoreBatcher(database),
    sessionLoader: createSessionLoader(database),
  };
}

/** Waits for running jobs and queries, then closes the connections. */
export async function closeDependencies({ jobQueue, database }) {
  await jobQueue.stop();
  await database.close();
}
