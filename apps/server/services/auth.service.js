import { nanoid } from 'nanoid';
import { ConflictError, UnauthorizedError } from '../lib/errors.js';
import { hashPassword, verifyPassword } from '../lib/secrets.js';
import { createDefaultBag } from './clubs.service.js';
import { createSession } from './sessions.service.js';
import { getUser } from './users.service.js';

// The limits by IP address leave room for a field of 150 on one clubhouse network.
export const REGISTRATIONS_BY_IP = {
  name: 'registrations-by-ip',
  attemptCount: 500,
  windowSeconds: 3600,
};
const FAILED_SIGN_INS_BY_IP = {
  name: 'failed-sign-ins-by-ip',
  attemptCount: 300,
  windowSeconds: 900,
};
export const FAILED_SIGN_INS_BY_EMAIL = {
  name: 'failed-sign-ins-by-email',
  attemptCount: 10,
  windowSeconds: 900,
};

/** Creates a user with the default club bag and returns the user's ID. */
export async function createUser(transaction, { email = null, passwordHash = null, displayName }) {
  const user = await transaction.queryRow(
    `INSERT INTO users (id, email, password_hash, display_name) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING
     RETURNING id`,
    [nanoid(), email, passwordHash, displayName],
  );
  if (!user) {
    throw new ConflictError('EMAIL_TAKEN', 'email already belongs to an account').attachField(
      'email',
    );
  }

  await createDefaultBag(transaction, user.id);
  return user.id;
}

/** Returns the `{ token, user }` that every way of signing in responds with. */
export async function signInUser(transaction, userId) {
  const token = await createSession(transaction, userId);
  return { token, user: await getUser({ database: transaction }, userId) };
}

export async function registerUser(
  { database, rateLimiter },
  { email, password, displayName },
  ipAddress,
) {
  await rateLimiter.consumeAttempt(REGISTRATIONS_BY_IP, ipAddress);
  const passwordHash = await hashPassword(password);

  return database.runTransaction(async (transaction) => {
    const userId = await createUser(transaction, { email, passwordHash, displayName });
    return signInUser(transaction, userId);
  });
}

function throwInvalidCredentials() {
  throw new UnauthorizedError('INVALID_CREDENTIALS', 'email and password do not match an account');
}

/** Returns whether `passwordHash` is still current, and keeps it so until `transaction` ends. */
export async function lockPassword(transaction, userId, passwordHash) {
  const user = await transaction.queryRow(
    'SELECT 1 FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE',
    [userId, passwordHash],
  );
  return user !== null;
}

export async function signInWithEmail({ database, rateLimiter }, { email, password }, ipAddress) {
  await rateLimiter.consumeAttempt(FAILED_SIGN_INS_BY_EMAIL, email);
  await rateLimiter.consumeAttempt(FAILED_SIGN_INS_BY_IP, ipAddress);

  const account = await database.queryRow(
    'SELECT id, password_hash AS "passwordHash" FROM users WHERE email = $1',
    [email],
  );
  if (!(await verifyPassword(password, account?.passwordHash ?? null))) {
    throwInvalidCredentials();
  }

  await rateLimiter.refundAttempt(FAILED_SIGN_INS_BY_EMAIL, email);
  await rateLimiter.refundAttempt(FAILED_SIGN_INS_BY_IP, ipAddress);

  return database.runTransaction(async (transaction) => {
    // A reset during the slow comparison above must not leave a session from the old password.
    if (!(await lockPassword(transaction, account.id, account.passwordHash))) {
      throwInvalidCredentials();
    }
    return signInUser(transaction, account.id);
  });
}
