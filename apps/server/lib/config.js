import path from 'node:path';
import { z } from 'zod';

/** Without it, connections to a database host that has vanished hold the pool for many minutes. */
const QUERY_TIMEOUT_MS = 30_000;

const databaseSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(3).max(200).default(10),
});

const serverSchema = z.object({
  MEDIA_DIRECTORY: z.string('is required'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).max(10).default(0),
  SUPPORT_EMAIL: z.email('must be an email address').nullable().default(null),
});

/** Returns `environment` parsed by `schema`. An empty variable counts as unset. */
export function parseEnvironment(schema, environment) {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const { success, data, error } = schema.safeParse(variables);
  if (!success) {
    const descriptions = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration: ${descriptions.join('; ')}`);
  }
  return data;
}

/** Returns the settings of a command that needs only the database. */
export function readDatabaseConfig(environment) {
  const variables = parseEnvironment(databaseSchema, environment);
  return { databaseUrl: variables.DATABASE_URL, databasePoolSize: variables.DATABASE_POOL_SIZE };
}

/** Returns the settings of the API and worker processes. */
export function readConfig(environment) {
  const databaseConfig = readDatabaseConfig(environment);
  const variables = parseEnvironment(serverSchema, environment);

  return {
    ...databaseConfig,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    supportEmail: variables.SUPPORT_EMAIL,
  };
}
