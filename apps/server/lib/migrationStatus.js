import { readdir } from 'node:fs/promises';
import path from 'node:path';

export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../../migrations');
export const MIGRATIONS_TABLE = 'schema_migrations';

async function listAppliedMigrations(database) {
  const { hasTable } = await database.queryRow(
    `SELECT to_regclass('${MIGRATIONS_TABLE}') IS NOT NULL AS "hasTable"`,
  );
  const rows = hasTable ? await database.queryRows(`SELECT name FROM ${MIGRATIONS_TABLE}`) : [];
  return rows.map((row) => row.name);
}

/** Throws if a migration is pending. A newer schema is accepted, as during a rolling upgrade. */
export async function assertMigrated(database) {
  const appliedNames = await listAppliedMigrations(database);
  const pendingFileName = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .find((fileName) => !appliedNames.includes(path.basename(fileName, '.sql')));
  if (pendingFileName) {
    throw new Error(
      `The database at DATABASE_URL lacks migration ${pendingFileName}. Run \`npm run migrate\` first.`,
    );
  }
}
