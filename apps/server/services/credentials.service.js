import { ForbiddenError, ValidationError } from '../lib/errors.js';
import { verifyPassword } from '../lib/secrets.js';

const FRESH_TOKEN_MAX_AGE_SECONDS = 600;

export const WRONG_PASSWORDS_BY_USER = {
  name: 'wrong-passwords-by-user',
  attemptCount: 10,
  windowSeconds: 900,
};

/** Returns the `{ provider, subject, clientId, email, displayName }` of the ID token in `proof`. */
export async function verifyIdentity({ identityProviders }, proof, maxAgeSeconds) {
  const { provider, idToken, nonce } = proof;
  if (!identityProviders[provider]) {
    throw new ValidationError(
      { provider: [`${provider} is not configured on this server`] },
      'PROVIDER_NOT_CONFIGURED',
    );
  }

  const claims = await identityProviders[provider].verifyIdToken({ idToken, nonce, maxAgeSeconds });
  return { provider, ...claims };
}

/** Returns the ID of the user to whom the identity is linked, or null. */
export async function findIdentityOwnerId(database, { provider, subject }) {
  const identity = await database.queryRow(
    'SELECT user_id AS "userId" FROM social_identities WHERE provider = $1 AND subject = $2',
    [provider, subject],
  );
  return identity?.userId ?? null;
}

/** Returns the password hash of `userId` if `password` matches it, and throws 403 otherwise. */
export async function verifyCurrentPassword({ database, rateLimiter }, userId, password) {
  await rateLimiter.consumeAttempt(WRONG_PASSWORDS_BY_USER, userId);
  const account = await database.queryRow(
    'SELECT password_hash AS "passwordHash" FROM users WHERE id = $1',
    [userId],
  );
  if (!(await verifyPassword(password, account?.passwordHash ?? null))) {
    throw new ForbiddenError('WRONG_PASSWORD', 'The password does not match this account');
  }

  await rateLimiter.refundAttempt(WRONG_PASSWORDS_BY_USER, userId);
  return account.passwordHash;
}

/** Throws unless `proof` has the password of `userId`, or a fresh ID token of a linked identity. */
export async function reauthenticateUser(dependencies, userId, proof) {
  if (proof.password) {
    await verifyCurrentPassword(dependencies, userId, proof.password);
    return;
  }

  const identity = await verifyIdentity(dependencies, proof, FRESH_TOKEN_MAX_AGE_SECONDS);
  if ((await findIdentityOwnerId(dependencies.database, identity)) !== userId) {
    throw new ForbiddenError(
      'WRONG_IDENTITY',
      `The ${proof.provider} identity of idToken is not linked to this account`,
    );
  }
}
