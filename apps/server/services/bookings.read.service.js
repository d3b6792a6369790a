import { calculateValidUntil, getLocalDate, getUtcOffset } from '@pipit/domain/bookings';

/** Covers all of yesterday in any time zone, so that the app can explain an expired pass. */
const LIST_LOOKBACK_MS = 49 * 60 * 60 * 1000;

export const BOOKING_COLUMNS = `
  bookings.id, course_id AS "courseId", courses.name AS "courseName", tee_time AS "teeTime",
  bookings.time_zone AS "timeZone", players, status, external_ref AS "externalRef"`;

// A local date is within one day of the tee time's UTC date. `buildPass` picks the exact one.
const SELECT_BOOKINGS_SQL = `
  SELECT ${BOOKING_COLUMNS}, user_id AS "userId", previous_tee_time AS "previousTeeTime",
         has_checkin AS "hasCheckin", barcode,
         ARRAY (SELECT id FROM rounds WHERE booking_id = bookings.id) AS "roundIds",
         (SELECT json_object_agg(local_date, json_build_object('points', points, 'at', checked_in_at))
          FROM checkins
          WHERE (checkins.course_id, checkins.user_id) = (bookings.course_id, bookings.user_id)
            AND abs(local_date - (tee_time AT TIME ZONE 'UTC')::date) <= 1) AS "checkinsByDate"
  FROM bookings JOIN courses ON courses.id = course_id`;

function buildPass(booking, barcode, checkinsByDate) {
  if (!booking.hasCheckin || booking.status === 'cancelled') {
    return null;
  }

  const checkin = checkinsByDate?.[getLocalDate(booking.teeTime, booking.timeZone)];
  return {
    barcode,
    validUntil: calculateValidUntil(booking),
    checkedInAt: checkin ? new Date(checkin.at).toISOString() : null,
    pointsAwarded: checkin?.points ?? null,
  };
}

function buildBooking({ barcode, checkinsByDate, ...booking }) {
  return {
    ...booking,
    utcOffset: getUtcOffset(booking.teeTime, booking.timeZone),
    pass: buildPass(booking, barcode, checkinsByDate),
  };
}

/** Returns the booking, of any user, whose pass has `barcode`, or null. */
export async function findBookingByBarcode(database, barcode) {
  const row = await database.queryRow(`${SELECT_BOOKINGS_SQL} WHERE barcode = $1`, [barcode]);
  return row && buildBooking(row);
}

/** Returns the user's recent and upcoming bookings with their passes, earliest first, as one page. */
export async function listBookings({ database }, userId) {
  const rows = await database.queryRows(
    `${SELECT_BOOKINGS_SQL} WHERE user_id = $1 AND tee_time > $2 ORDER BY tee_time, bookings.id`,
    [userId, new Date(Date.now() - LIST_LOOKBACK_MS)],
  );
  return { items: rows.map(buildBooking), nextCursor: null };
}
