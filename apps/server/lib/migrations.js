import path from 'node:path';
import { runner as runMigrations } from 'node-pg-migrate';
import { createDatabase } from './database.js';
import { migrateJobQueue } from './jobQueue.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../../migrations');

/** Applies the pending migrations and returns their names. Concurrent calls wait for each other. */
export async function migrateDatabase(config, logger) {
  const database = createDatabase(config, logger);
  await database.queryRows('SELECT 1').finally(database.close);

  const migrations = await runMigrations({
    databaseUrl: config.databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
  await migrateJobQueue(config, logger);

  return migrations.map((migration) => migration.name);
}
