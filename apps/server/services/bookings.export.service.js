import { findLink } from './bookings.link.service.js';
import { BOOKING_COLUMNS } from './bookings.read.service.js';
import { getPoints, SELECT_CHECKINS_SQL } from './checkins.points.service.js';

/** Returns the user's `{ bookings, bookingLink, points }`, without barcodes or the access token. */
export async function exportUserBookings(database, userId) {
  const bookings = await database.queryRows(
    `SELECT ${BOOKING_COLUMNS} FROM bookings JOIN courses ON courses.id = course_id
     WHERE user_id = $1 ORDER BY tee_time, bookings.id`,
    [userId],
  );
  const checkins = await database.queryRows(
    `${SELECT_CHECKINS_SQL} WHERE user_id = $1 ORDER BY checked_in_at, id`,
    [userId],
  );
  const { balance } = await getPoints({ database }, userId);

  return { bookings, bookingLink: await findLink(database, userId), points: { balance, checkins } };
}
