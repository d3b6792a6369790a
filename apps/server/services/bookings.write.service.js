import { BARCODE_LENGTH, convertToInstant } from '@pipit/domain/bookings';
import { customAlphabet } from 'nanoid';
import { ConflictError, NotFoundError } from '../lib/errors.js';
import { findBookingByBarcode, listBookings } from './bookings.read.service.js';
import { getCourseCard } from './courses.read.service.js';
import { assertNotDeleted, createTombstone, lockRecordId } from './tombstones.service.js';

const MAX_MANUAL_BOOKING_COUNT = 100;

export const generateBarcode = customAlphabet('0123456789', BARCODE_LENGTH);

/** Serializes the transactions that change the bookings or the link of `userId`. */
export function lockUserBookings(transaction, userId) {
  return lockRecordId(transaction, `bookings:${userId}`);
}

/** Returns the stored booking, or null when `bookingId` is unused. Throws 404 if it is another user's. */
async function findOwnBooking(transaction, userId, bookingId) {
  await lockUserBookings(transaction, userId);
  await lockRecordId(transaction, bookingId);
  const booking = await transaction.queryRow(
    'SELECT user_id AS "userId", status, external_ref AS "externalRef" FROM bookings WHERE id = $1',
    [bookingId],
  );
  if (booking && booking.userId !== userId) {
    throw new NotFoundError('BOOKING_NOT_FOUND', `bookingId ${bookingId} was not found`);
  }
  return booking;
}

function throwReadOnly(bookingId) {
  throw new ConflictError(
    'BOOKING_READ_ONLY',
    `Booking ${bookingId} can be changed only through the booking provider`,
  );
}

async function assertWithinBookingLimit(transaction, userId) {
  const { items } = await listBookings({ database: transaction }, userId);
  if (items.filter((booking) => !booking.externalRef).length > MAX_MANUAL_BOOKING_COUNT) {
    throw new ConflictError(
      'BOOKING_LIMIT_REACHED',
      `A user can have at most ${MAX_MANUAL_BOOKING_COUNT} upcoming manual bookings`,
    );
  }
}

/** Creates or replaces the manual booking with `bookingId`, and returns it. */
export function saveBooking({ database }, userId, bookingId, input) {
  return database.runTransaction(async (transaction) => {
    const storedBooking = await findOwnBooking(transaction, userId, bookingId);
    if (storedBooking?.externalRef) {
      throwReadOnly(bookingId);
    }
    await assertNotDeleted(transaction, { userId, recordType: 'booking', recordId: bookingId });

    const course = await getCourseCard({ database: transaction }, userId, input.courseId);
    const timeZone = course.timeZone ?? input.timeZone;
    const teeTime = convertToInstant(input.date, input.time, timeZone);
    const { barcode } = await transaction.queryRow(
      `INSERT INTO bookings (id, user_id, course_id, tee_time, time_zone, players, barcode)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (id) DO UPDATE SET course_id = $3, tee_time = $4, time_zone = $5, players = $6
       RETURNING barcode`,
      [bookingId, userId, course.id, teeTime, timeZone, input.players, generateBarcode()],
    );
    await assertWithinBookingLimit(transaction, userId);
    return findBookingByBarcode(transaction, barcode);
  });
}

/** Deletes a manual or cancelled booking. Its round and its points stay. */
export async function deleteBooking({ database }, userId, bookingId) {
  await database.runTransaction(async (transaction) => {
    const booking = await findOwnBooking(transaction, userId, bookingId);
    if (booking?.externalRef && booking.status === 'confirmed') {
      throwReadOnly(bookingId);
    }

    await createTombstone(transaction, { userId, recordType: 'booking', recordId: bookingId });
    await transaction.queryRows('DELETE FROM bookings WHERE id = $1', [bookingId]);
  });
}
