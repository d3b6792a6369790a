import { runner as runMigrations } from 'node-pg-migrate';
import { createDatabase } from './database.js';
import { migrateJobQueue } from './jobQueue.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './migrationStatus.js';

/** Applies the pending migrations and returns their names. Concurrent calls wait for each other. */
export async function migrateDatabase(config, logger) {
  const database = createDatabase(config, logger);
  await database.queryRows('SELECT 1').finally(database.close);

  const migrations = await runMigrations({
    databaseUrl: config.databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
  await migrateJobQueue(config, logger);

  return migrations.map((migration) => migration.name);
}
