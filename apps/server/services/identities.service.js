import { ConflictError } from '../lib/errors.js';
import { createUser, REGISTRATIONS_BY_IP, signInUser } from './auth.service.js';
import { findIdentityOwnerId, reauthenticateUser, verifyIdentity } from './credentials.service.js';
import {
  findAppleAuthorization,
  revokeAppleAuthorization,
  storeAppleAuthorization,
} from './identities.apple.service.js';
import { lockRecordId } from './tombstones.service.js';
import { lockUser } from './users.service.js';

const DEFAULT_DISPLAY_NAME = 'Golfer';

/** Returns the ID of the identity's owner, or null, and keeps that so until `transaction` ends. */
async function lockIdentity(transaction, identity) {
  await lockRecordId(transaction, `${identity.provider}:${identity.subject}`);
  return findIdentityOwnerId(transaction, identity);
}

async function insertIdentity(transaction, userId, { provider, subject, email }) {
  const isInserted = await transaction.queryRow(
    `INSERT INTO social_identities (provider, subject, user_id, email) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, provider) DO NOTHING
     RETURNING 1`,
    [provider, subject, userId, email],
  );
  if (!isInserted) {
    throw new ConflictError(
      'PROVIDER_ALREADY_LINKED',
      `This account already has another ${provider} identity`,
    );
  }
}

async function createSocialUser(transaction, identity, displayName) {
  // A matching email proves nothing about the account, so its owner must sign in and link.
  if (await transaction.queryRow('SELECT 1 FROM users WHERE email = $1', [identity.email])) {
    throw new ConflictError(
      'LINK_REQUIRED',
      `The email of idToken belongs to an account; sign in to it and link ${identity.provider}`,
    );
  }

  const userId = await createUser(transaction, {
    displayName: displayName ?? identity.displayName ?? DEFAULT_DISPLAY_NAME,
  });
  await insertIdentity(transaction, userId, identity);
  return userId;
}

/** Signs in the owner of an identity. An unknown identity gets a new account. */
export async function signInWithIdentity(dependencies, { displayName, ...proof }, ipAddress) {
  const { database, rateLimiter } = dependencies;
  const identity = await verifyIdentity(dependencies, proof);
  if ((await findIdentityOwnerId(database, identity)) === null) {
    await rateLimiter.consumeAttempt(REGISTRATIONS_BY_IP, ipAddress);
  }

  const credentials = await database.runTransaction(async (transaction) => {
    const userId =
      (await lockIdentity(transaction, identity)) ??
      (await createSocialUser(transaction, identity, displayName));
    return signInUser(transaction, userId);
  });
  await storeAppleAuthorization(dependencies, identity, proof.authorizationCode);
  return credentials;
}

export function listIdentities({ database }, userId) {
  return database.queryRows(
    `SELECT provider, email, linked_at AS "linkedAt"
     FROM social_identities WHERE user_id = $1 ORDER BY provider`,
    [userId],
  );
}

/** Adds a way to sign in. It outlives the session, so a session alone cannot add it. */
export async function linkIdentity(dependencies, userId, { reauthentication, ...proof }) {
  await reauthenticateUser(dependencies, userId, reauthentication);
  const identity = await verifyIdentity(dependencies, proof);

  const linkedIdentity = await dependencies.database.runTransaction(async (transaction) => {
    const ownerId = await lockIdentity(transaction, identity);
    await lockUser(transaction, userId);
    if (ownerId === null) {
      await insertIdentity(transaction, userId, identity);
    } else if (ownerId !== userId) {
      throw new ConflictError(
        'IDENTITY_TAKEN',
        `The ${identity.provider} identity of idToken belongs to another account`,
      );
    }

    const identities = await listIdentities({ database: transaction }, userId);
    return identities.find(({ provider }) => provider === identity.provider);
  });
  await storeAppleAuthorization(dependencies, identity, proof.authorizationCode);
  return linkedIdentity;
}

export async function unlinkIdentity(dependencies, userId, provider) {
  const appleAuthorization =
    provider === 'apple' ? await findAppleAuthorization(dependencies.database, userId) : null;

  await dependencies.database.runTransaction(async (transaction) => {
    const { hasPassword } = await lockUser(transaction, userId);
    const identities = await listIdentities({ database: transaction }, userId);
    if (!hasPassword && identities.every((identity) => identity.provider === provider)) {
      throw new ConflictError(
        'LAST_SIGN_IN_METHOD',
        `provider ${provider} is the only way to sign in to this account`,
      );
    }

    await transaction.queryRows(
      'DELETE FROM social_identities WHERE user_id = $1 AND provider = $2',
      [userId, provider],
    );
  });
  await revokeAppleAuthorization(dependencies, appleAuthorization);
}

/**
 * Unlinks the identities of `userId` whose verified email is not `email`. Returns the Apple
 * authorization to revoke after the commit, or null.
 */
export async function unlinkIdentitiesWithOtherEmail(transaction, userId, email) {
  const identities = await transaction.queryRows(
    `DELETE FROM social_identities WHERE user_id = $1 AND email IS DISTINCT FROM $2
     RETURNING provider, apple_authorization AS "appleAuthorization"`,
    [userId, email],
  );
  return identities.find(({ provider }) => provider === 'apple')?.appleAuthorization ?? null;
}
