import { program } from 'commander';
import { readDatabaseConfig } from '../lib/config.js';
import { createLogger } from '../lib/logger.js';
import { migrateDatabase } from '../lib/migrations.js';
import { runMain } from '../lib/processLifecycle.js';

program
  .name('migrate')
  .description('Applies pending migrations to the database at DATABASE_URL.')
  .parse();

await runMain(async () => {
  const names = await migrateDatabase(
    readDatabaseConfig(process.env),
    createLogger('warn', process.stderr),
  );
  console.error(names.map((name) => `Applied ${name}`).join('\n') || 'The database is up to date.');
});
