// Apple requires an app to revoke a user's authorization when their account is deleted, and that
// needs a refresh token. A failure here is logged, and prevents no sign-in and no deletion.

/** Stores the refresh token for `authorizationCode`, if the stored `identity` is Apple's. */
export async function storeAppleAuthorization(dependencies, identity, authorizationCode) {
  const { appleTokenClient, database, logger } = dependencies;
  const { provider, subject, clientId } = identity;
  if (!appleTokenClient || provider !== 'apple' || !authorizationCode) {
    return;
  }

  try {
    const refreshToken = await appleTokenClient.exchangeCode({ clientId, code: authorizationCode });
    await database.queryRows(
      'UPDATE social_identities SET apple_authorization = $3 WHERE provider = $1 AND subject = $2',
      [provider, subject, JSON.stringify({ clientId, refreshToken })],
    );
  } catch (error) {
    logger.error({ error }, 'Apple code exchange failed');
  }
}

/** Returns the `{ clientId, refreshToken }` stored for `userId`, or null. */
export async function findAppleAuthorization(database, userId) {
  const identity = await database.queryRow(
    `SELECT apple_authorization AS "appleAuthorization"
     FROM social_identities WHERE user_id = $1 AND provider = 'apple'`,
    [userId],
  );
  return identity?.appleAuthorization ?? null;
}

/** Revokes `authorization`, unless it is null. Call this after its row's deletion has committed. */
export async function revokeAppleAuthorization({ appleTokenClient, logger }, authorization) {
  if (appleTokenClient && authorization) {
    await appleTokenClient
      .revokeToken(authorization)
      .catch((error) => logger.error({ error }, 'Apple token revocation failed'));
  }
}
