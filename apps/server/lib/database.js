import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const DEADLOCK_SQLSTATE = '40P01';
const DEADLOCK_RETRY_COUNT = 2;

/** SQLSTATE classes for lost connections, deadlocks, exhausted resources and shutdowns. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows arrive in the API's JSON types: numbers, YYYY-MM-DD dates and ISO 8601 instants.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

class DatabaseUnavailableError extends Error {}

/** Returns whether `error` is a database failure that a later retry can overcome. */
export function isDatabaseUnavailable(error) {
  return error instanceof DatabaseUnavailableError;
}

function rethrowDriverError(error) {
  if (error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE_PATTERN.test(error.code)) {
    throw error;
  }
  throw new DatabaseUnavailableError(
    `PostgreSQL at DATABASE_URL is unavailable: ${error.message || error.code}`,
    { cause: error },
  );
}

/** Calls `runOperation` again if PostgreSQL rolled it back to resolve a deadlock. */
function retryOnDeadlock(runOperation, retryCount = DEADLOCK_RETRY_COUNT) {
  return runOperation().catch((error) => {
    if (error.cause?.code !== DEADLOCK_SQLSTATE || retryCount === 0) {
      throw error;
    }
    return retryOnDeadlock(runOperation, retryCount - 1);
  });
}

const statementNames = new Map();

/** Naming a statement makes each connection parse it once. `text` must hold no user input. */
function getStatementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function createQueryMethods(client) {
  async function queryRows(text, values = []) {
    const result = await client
      .query({ name: getStatementName(text), text, values })
      .catch(rethrowDriverError);
    return result.rows;
  }

  async function queryRow(text, values) {
    const [row = null] = await queryRows(text, values);
    return row;
  }

  return { queryRows, queryRow };
}

/** Returns the connection pool, with `queryRows`, `queryRow` and `runTransaction`. */
export function createDatabase({ databaseUrl, databasePoolSize, queryTimeoutMs }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    max: databasePoolSize,
    query_timeout: queryTimeoutMs,
    types,
  });

  // Without both listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  async function attemptTransaction(callback) {
    const client = await pool.connect().catch(rethrowDriverError);
    const transaction = createQueryMethods(client);
    let rollbackError;
    try {
      await transaction.queryRows('BEGIN');
      const result = await callback(transaction);
      await transaction.queryRows('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((cause) => {
        rollbackError = cause;
      });
      throw error;
    } finally {
      // The pool discards a client that is released with an error.
      client.release(rollbackError);
    }
  }

  /**
   * Calls `callback` with the query methods of one transaction, and commits unless it throws.
   * After a deadlock it calls `callback` again.
   */
  function runTransaction(callback) {
    return retryOnDeadlock(() => attemptTransaction(callback));
  }

  return { ...createQueryMethods(pool), runTransaction, pool, close: () => pool.end() };
}
