import { createDatabase } from './lib/database.js';
import { startJobQueue } from './lib/jobQueue.js';
import { createMediaStore } from './lib/mediaStore.js';
import { createRateLimiter } from './lib/rateLimiter.js';
import { createSessionLoader } from './services/sessions.service.js';

/** Connects to PostgreSQL and returns the dependencies that API and worker processes share. */
export async function openDependencies({ config, logger, isWorker = false }) {
  const database = createDatabase(config, logger);
  const { isMigrated } = await database.queryRow(
    `SELECT to_regclass('schema_migrations') IS NOT NULL AS "isMigrated"`,
  );
  if (!isMigrated) {
    throw new Error('The database at DATABASE_URL has no schema. Run `npm run migrate` first.');
  }

  return {
    config,
    logger,
    database,
    jobQueue: await startJobQueue(config, logger, { isWorker }),
    mediaStore: createMediaStore(config.mediaDirectory),
    rateLimiter: createRateLimiter(database),
    sessionLoader: createSessionLoader(database),
  };
}

/** Waits for running jobs and queries, then closes the connections. */
export async function closeDependencies({ jobQueue, database }) {
  await jobQueue.stop();
  await database.close();
}
