import { NotFoundError } from '../lib/errors.js';

/** Throws an error attributed to `bookingId` unless the user has that booking at `courseId`. */
export async function assertBookingUsable(transaction, userId, { bookingId, courseId }) {
  const booking = await transaction.queryRow(
    'SELECT 1 FROM bookings WHERE id = $1 AND user_id = $2 AND course_id = $3 FOR KEY SHARE',
    [bookingId, userId, courseId],
  );
  if (!booking) {
    throw new NotFoundError(
      'BOOKING_NOT_FOUND',
      `bookingId ${bookingId} was not found at course ${courseId}`,
    ).attachField('bookingId');
  }
}
