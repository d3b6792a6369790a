import DataLoader from 'dataloader';
import { UnauthorizedError } from '../lib/errors.js';
import { generateToken, hashToken } from '../lib/secrets.js';

const SESSION_LIFETIME_SQL = `interval '90 days'`;

async function findSessions(database, tokenHashes) {
  const sessions = await database.queryRows(
    `SELECT token_hash AS "tokenHash", user_id AS "userId",
            expires_at < now() + ${SESSION_LIFETIME_SQL} - interval '1 day' AS "isDueForExtension"
     FROM sessions
     WHERE token_hash = ANY ($1) AND expires_at > now()`,
    [tokenHashes],
  );
  const sessionsByHash = new Map(sessions.map((session) => [session.tokenHash, session]));
  return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash) ?? null);
}

/**
 * Returns a loader that looks up all sessions requested in one event-loop turn with one query.
 * It caches nothing, so a revocation applies to the next request in every process.
 */
export function createSessionLoader(database) {
  return new DataLoader((tokenHashes) => findSessions(database, tokenHashes), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
}

/** Creates a session for `userId` and returns its bearer token. */
export async function createSession(transaction, userId) {
  const token = generateToken();
  await transaction.queryRows('DELETE FROM sessions WHERE user_id = $1 AND expires_at <= now()', [
    userId,
  ]);
  await transaction.queryRows(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + ${SESSION_LIFETIME_SQL})`,
    [hashToken(token), userId],
  );
  return token;
}

/** Returns the `{ userId, tokenHash }` of `token`, and extends the session at most once a day. */
export async function verifySessionToken({ database, sessionLoader }, token) {
  const session = typeof token === 'string' ? await sessionLoader.load(hashToken(token)) : null;
  if (!session) {
    throw new UnauthorizedError(
      'UNAUTHENTICATED',
      'The session token is missing, expired or revoked',
    );
  }

  if (session.isDueForExtension) {
    await database.queryRows(
      `UPDATE sessions SET expires_at = now() + ${SESSION_LIFETIME_SQL} WHERE token_hash = $1`,
      [session.tokenHash],
    );
  }
  return { userId: session.userId, tokenHash: session.tokenHash };
}

export async function revokeSession({ database, realtime }, tokenHash) {
  await database.queryRows('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
  realtime.disconnectSession(tokenHash);
}

/** Deletes the sessions of `userId` except `keptTokenHash`, and returns their token hashes. */
export async function deleteUserSessions(transaction, userId, keptTokenHash = null) {
  const sessions = await transaction.queryRows(
    `DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2
     RETURNING token_hash AS "tokenHash"`,
    [userId, keptTokenHash],
  );
  return sessions.map((session) => session.tokenHash);
}
