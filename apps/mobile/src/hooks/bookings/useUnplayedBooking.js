import { countDaysUntil, selectNextBooking } from '@pipit/domain/bookings';
import { useBookings } from './useBookings.js';
import { useCurrentTime } from './useCurrentTime.js';

/** Returns today's booking that has no round yet, at `courseId` if it is given, or null. */
export function useUnplayedBooking(courseId) {
  const now = useCurrentTime();
  const bookings = (useBookings().data ?? []).filter(
    (booking) => !courseId || booking.courseId === courseId,
  );
  const booking = selectNextBooking(bookings, now);

  return booking && countDaysUntil(booking, now) === 0 ? booking : null;
}
