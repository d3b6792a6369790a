import { countDaysUntil, selectNextBooking } from '@pipit/domain/bookings';
import { useBookings } from './useBookings.js';
import { useCurrentTime } from './useCurrentTime.js';

/** Returns today's booking that has no round yet, or null, offline too. */
export function useUnplayedBooking() {
  const now = useCurrentTime();
  const booking = selectNextBooking(useBookings().data ?? [], now);

  return booking && countDaysUntil(booking, now) === 0 ? booking : null;
}
