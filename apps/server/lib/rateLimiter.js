import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError, UnavailableError } from './errors.js';
import { hashToken } from './secrets.js';

/**
 * Returns attempt counters that all processes share through PostgreSQL.
 * A `limit` is `{ name, attemptCount, windowSeconds }`, declared by the service that it guards.
 * Keys are stored hashed, because they are email and IP addresses.
 */
export function createRateLimiter(database) {
  const counters = new Map();

  function getCounter(limit) {
    if (!counters.has(limit.name)) {
      const counter = new RateLimiterPostgres({
        storeClient: database.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.attemptCount,
        duration: limit.windowSeconds,
      });
      counters.set(limit.name, counter);
    }
    return counters.get(limit.name);
  }

  function throwCounterError(limit, rejection) {
    if (rejection instanceof RateLimiterRes) {
      throw new RateLimitError(
        `${limit.name} exceeds the limit of ${limit.attemptCount} in ${limit.windowSeconds} s`,
        Math.ceil(rejection.msBeforeNext / 1000),
      );
    }
    throw new UnavailableError('DATABASE_UNAVAILABLE', `The ${limit.name} counter is unavailable`);
  }

  return {
    /** Counts one attempt by `key`, and throws a `RateLimitError` when it exceeds `limit`. */
    async consumeAttempt(limit, key) {
      await getCounter(limit)
        .consume(hashToken(key))
        .catch((rejection) => throwCounterError(limit, rejection));
    },

    /** Uncounts one attempt. Counting first and refunding a success also limits parallel guesses. */
    async refundAttempt(limit, key) {
      await getCounter(limit)
        .reward(hashToken(key))
        .catch((rejection) => throwCounterError(limit, rejection));
    },

    async clearAttempts(limit, key) {
      await getCounter(limit)
        .delete(hashToken(key))
        .catch((rejection) => throwCounterError(limit, rejection));
    },
  };
}
