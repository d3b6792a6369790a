import { PgBoss } from 'pg-boss';

export const MEDIA_DELETION_QUEUE = 'media-deletion';
export const SWING_ANALYSIS_QUEUE = 'swing-analysis';

/** Receives each job of `SWING_ANALYSIS_QUEUE` that has failed on every attempt. */
export const SWING_FAILURE_QUEUE = 'swing-failure';

/** How often a worker looks for jobs whose heartbeat has stopped. */
const SUPERVISION_INTERVAL_SECONDS = 5;

const BACKOFF_OPTIONS = { retryLimit: 20, retryDelay: 5, retryBackoff: true, retryDelayMax: 3600 };

/** The pg-boss options of each queue. `npm run migrate` applies them. */
const QUEUE_OPTIONS = {
  [MEDIA_DELETION_QUEUE]: { ...BACKOFF_OPTIONS, notify: true },
  [SWING_FAILURE_QUEUE]: BACKOFF_OPTIONS,
  [SWING_ANALYSIS_QUEUE]: {
    notify: true,
    retryLimit: 2,
    retryDelay: 1,
    heartbeatSeconds: 15,
    expireInSeconds: 900,
    deadLetter: SWING_FAILURE_QUEUE,
  },
};

function createBoss(config, logger, options) {
  const boss = new PgBoss({
    connectionString: config.databaseUrl,
    max: 2,
    schedule: false,
    ...options,
  });
  boss.on('error', (error) => logger.error({ error }, 'Job queue failed'));
  return boss;
}

/** Installs or upgrades the pg-boss schema and the queues. */
export async function migrateJobQueue(config, logger) {
  const boss = await createBoss(config, logger, { supervise: false }).start();
  try {
    for (const [queueName, options] of Object.entries(QUEUE_OPTIONS)) {
      await boss.createQueue(queueName, options);
      await boss.updateQueue(queueName, options);
    }
  } finally {
    await boss.stop();
  }
}

/** Returns a started pg-boss instance. Only a worker supervises, which retries expired jobs. */
export function startJobQueue(config, logger, { isWorker }) {
  return createBoss(config, logger, {
    migrate: false,
    supervise: isWorker,
    superviseIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
    useListenNotify: isWorker,
  }).start();
}

/** Enqueues a job in `transaction`, so that the job exists exactly when the transaction commits. */
export function enqueueJob(jobQueue, transaction, queueName, data) {
  const executeSql = async (text, values) => ({ rows: await transaction.queryRows(text, values) });
  return jobQueue.send(queueName, data, { db: { executeSql } });
}
