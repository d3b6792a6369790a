import { CHECKIN_POINTS, getLocalDate, getPassStatus } from '@pipit/domain/bookings';
import { nanoid } from 'nanoid';
import { ConflictError, ForbiddenError, NotFoundError } from '../lib/errors.js';
import { findBookingByBarcode } from './bookings.read.service.js';
import { getUser } from './users.service.js';

/** The error code of each pass status that a scanner must refuse. */
const REFUSAL_CODES = {
  cancelled: 'BOOKING_CANCELLED',
  unsupported: 'CHECKIN_DISABLED',
  expired: 'PASS_EXPIRED',
  upcoming: 'PASS_NOT_YET_VALID',
};

/**
 * Checks in the holder of `barcode`, scanned at `courseId` at the Date `now`. Only the first scan
 * for a user, course and local date awards points; a later one succeeds with `pointsAwarded` 0.
 */
export async function redeemPass({ database }, { courseId, barcode, now }) {
  const booking = await findBookingByBarcode(database, barcode);
  if (!booking) {
    throw new NotFoundError('PASS_NOT_FOUND', `barcode ${barcode} was not found`);
  }
  if (booking.courseId !== courseId) {
    throw new ForbiddenError(
      'PASS_FOR_ANOTHER_COURSE',
      `barcode ${barcode} is not a pass for course ${courseId}`,
    );
  }

  const date = getLocalDate(booking.teeTime, booking.timeZone);
  const status = getPassStatus(booking, now);
  if (REFUSAL_CODES[status]) {
    throw new ConflictError(REFUSAL_CODES[status], `Pass ${barcode} for ${date} is ${status}`);
  }

  const checkin = await database.queryRow(
    `INSERT INTO checkins (id, user_id, course_id, course_name, local_date, points, checked_in_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (course_id, user_id, local_date) DO NOTHING
     RETURNING points`,
    [nanoid(), booking.userId, courseId, booking.courseName, date, CHECKIN_POINTS, now],
  );
  const { displayName } = await getUser({ database }, booking.userId);

  return {
    displayName,
    teeTime: booking.teeTime,
    players: booking.players,
    pointsAwarded: checkin?.points ?? 0,
  };
}
