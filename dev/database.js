import { randomBytes } from 'node:crypto';
import { createLogger } from '@pipit/server/lib/logger.js';
import { migrateDatabase } from '@pipit/server/lib/migrations.js';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/pipit_dev';

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

function buildDatabaseUrl(databaseName) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase(text, values) {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(DEV_DATABASE_URL).host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  }

  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database at `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  const rows = await queryMaintenanceDatabase('SELECT 1 FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  if (rows.length === 0) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  await migrateDatabase({ databaseUrl }, createLogger('warn', process.stderr));
}

/** Creates a migrated database with a random name, or a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl) {
  const databaseUrl = buildDatabaseUrl(`pipit_test_${randomBytes(6).toString('hex')}`);
  if (templateUrl) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${quoteDatabaseName(templateUrl)}`,
    );
  } else {
    await prepareDatabase(databaseUrl);
  }
  return databaseUrl;
}

export async function dropDatabase(databaseUrl) {
  await queryMaintenanceDatabase(
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

export async function assertDatabaseReachable() {
  await queryMaintenanceDatabase('SELECT 1');
}
