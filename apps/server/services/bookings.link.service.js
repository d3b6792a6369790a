import { ForbiddenError } from '../lib/errors.js';
import { callProvider } from './bookings.provider.service.js';
import { lockUserBookings } from './bookings.write.service.js';

const LINK_ATTEMPTS_BY_USER = {
  name: 'booking-links-by-user',
  attemptCount: 10,
  windowSeconds: 900,
};

/** Returns the user's partner link without its access token, or null. */
export function findLink(database, userId) {
  return database.queryRow(
    `SELECT account_name AS "accountName", is_expired AS "isExpired",
            skipped_count AS "skippedCount", linked_at AS "linkedAt", synced_at AS "syncedAt"
     FROM booking_links WHERE user_id = $1`,
    [userId],
  );
}

/** Returns `{ providerName, link }`. `providerName` is null when no provider is configured. */
export async function getLinkStatus({ database, bookingProvider }, userId) {
  return { providerName: bookingProvider?.name ?? null, link: await findLink(database, userId) };
}

async function deleteLink(transaction, userId) {
  await transaction.queryRows('DELETE FROM booking_links WHERE user_id = $1', [userId]);
  await transaction.queryRows(
    'DELETE FROM bookings WHERE user_id = $1 AND external_ref IS NOT NULL',
    [userId],
  );
}

/** Links a partner account. Linking the same account again keeps its bookings and their passes. */
export async function linkAccount(dependencies, userId, credentials) {
  await dependencies.rateLimiter.consumeAttempt(LINK_ATTEMPTS_BY_USER, userId);
  const account = await callProvider(dependencies, 'link', credentials);
  if (!account) {
    throw new ForbiddenError(
      'PARTNER_LOGIN_REFUSED',
      'login and password do not match a partner account',
    );
  }

  await dependencies.database.runTransaction(async (transaction) => {
    await lockUserBookings(transaction, userId);
    if ((await findLink(transaction, userId))?.accountName !== account.accountName) {
      await deleteLink(transaction, userId);
    }
    await transaction.queryRows(
      `INSERT INTO booking_links (user_id, account_name, access_token) VALUES ($1, $2, $3)
       ON CONFLICT (user_id) DO UPDATE SET access_token = $3, is_expired = false, linked_at = now()`,
      [userId, account.accountName, account.accessToken],
    );
  });
  return getLinkStatus(dependencies, userId);
}

/** Deletes the link and the bookings that came through it. Manual bookings, rounds and points stay. */
export async function unlinkAccount({ database }, userId) {
  await database.runTransaction(async (transaction) => {
    await lockUserBookings(transaction, userId);
    await deleteLink(transaction, userId);
  });
}
