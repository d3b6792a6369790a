import { nanoid } from 'nanoid';
import { NotFoundError } from '../lib/errors.js';
import { getLinkStatus } from './bookings.link.service.js';
import { callProvider } from './bookings.provider.service.js';
import { generateBarcode, lockUserBookings } from './bookings.write.service.js';
import { IS_COURSE_VISIBLE_SQL } from './courses.read.service.js';

const REFRESHES_BY_USER = {
  name: 'booking-refreshes-by-user',
  attemptCount: 60,
  windowSeconds: 900,
};

/** Stores the `partnerBookings` whose course and time zone are known, and returns their IDs. */
async function upsertBookings(transaction, userId, partnerBookings) {
  const records = partnerBookings.map((booking) => ({
    ...booking,
    id: nanoid(),
    barcode: generateBarcode(),
  }));
  const rows = await transaction.queryRows(
    `INSERT INTO bookings (id, user_id, course_id, tee_time, time_zone, players, external_ref, barcode)
     SELECT record.id, $1, courses.id, "teeTime", coalesce(courses.time_zone, "timeZone"), players,
            "externalRef", barcode
     FROM json_to_recordset($2) AS record (
       id text, "courseId" text, "teeTime" timestamptz, "timeZone" text, players int,
       "externalRef" text, barcode text
     )
     JOIN courses ON courses.id = "courseId"
     WHERE ${IS_COURSE_VISIBLE_SQL} AND coalesce(courses.time_zone, "timeZone") IS NOT NULL
     ON CONFLICT (user_id, external_ref) DO UPDATE SET
       course_id = excluded.course_id, tee_time = excluded.tee_time, time_zone = excluded.time_zone,
       players = excluded.players, status = 'confirmed',
       previous_tee_time = coalesce(
         nullif(bookings.tee_time, excluded.tee_time), bookings.previous_tee_time
       )
     RETURNING id`,
    [userId, JSON.stringify(records)],
  );
  return rows.map((row) => row.id);
}

async function storeBookings(transaction, userId, partnerBookings) {
  const storedIds = await upsertBookings(transaction, userId, partnerBookings);
  // A vendor stops listing a tee time once it has passed, which is not a cancellation.
  await transaction.queryRows(
    `UPDATE bookings SET status = 'cancelled'
     WHERE user_id = $1 AND external_ref IS NOT NULL AND id <> ALL ($2) AND tee_time > $3`,
    [userId, storedIds, new Date()],
  );
  await transaction.queryRows('UPDATE booking_links SET skipped_count = $2 WHERE user_id = $1', [
    userId,
    partnerBookings.length - storedIds.length,
  ]);
}

/** Applies the provider's current list to the user's bookings, and returns the link status. */
export async function refreshBookings(dependencies, userId) {
  const { database, rateLimiter } = dependencies;
  const link = await database.queryRow(
    `SELECT access_token AS "accessToken", now() AS "startedAt" FROM booking_links WHERE user_id = $1`,
    [userId],
  );
  if (!link) {
    throw new NotFoundError('BOOKING_LINK_NOT_FOUND', `User ${userId} has no partner link`);
  }
  await rateLimiter.consumeAttempt(REFRESHES_BY_USER, userId);
  const partnerBookings = await callProvider(dependencies, 'list', {
    accessToken: link.accessToken,
  });

  await database.runTransaction(async (transaction) => {
    await lockUserBookings(transaction, userId);
    // The result is discarded if the link changed, or a later refresh finished, during the call.
    const isCurrent = await transaction.queryRow(
      `UPDATE booking_links SET synced_at = $3, is_expired = $4
       WHERE user_id = $1 AND access_token = $2 AND (synced_at IS NULL OR synced_at <= $3)
       RETURNING 1`,
      [userId, link.accessToken, link.startedAt, partnerBookings === null],
    );
    if (isCurrent && partnerBookings) {
      await storeBookings(transaction, userId, partnerBookings);
    }
  });
  return getLinkStatus(dependencies, userId);
}
