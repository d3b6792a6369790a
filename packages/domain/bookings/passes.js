import { countDaysUntil } from './booking.js';
import { convertToInstant, getLocalDate } from './localTime.js';

export const CHECKIN_POINTS = 100;

/** The pass statuses of today's bookings, from the most to the least useful on arrival. */
const ARRIVAL_STATUS_ORDER = ['valid', 'checkedIn', 'pending', 'unsupported', 'cancelled'];

/** Returns the last instant of the booking's local date, after which its pass is expired. */
export function calculateValidUntil({ teeTime, timeZone }) {
  return convertToInstant(getLocalDate(teeTime, timeZone), '23:59:59.999', timeZone);
}

/**
 * Returns the status of the pass of `booking` at `now`: 'cancelled', 'unsupported' (the course has
 * no check-in), 'expired', 'pending' (not issued yet), 'upcoming', 'checkedIn' or 'valid'.
 */
export function getPassStatus(booking, now) {
  const dayCount = countDaysUntil(booking, now);
  if (booking.status === 'cancelled') {
    return 'cancelled';
  }
  if (!booking.hasCheckin) {
    return 'unsupported';
  }
  if (dayCount < 0) {
    return 'expired';
  }
  if (!booking.pass) {
    return 'pending';
  }
  if (dayCount > 0) {
    return 'upcoming';
  }
  return booking.pass.checkedInAt ? 'checkedIn' : 'valid';
}

/** Returns the booking to check in with today, or else yesterday's whose pass went unused, or null. */
export function selectCheckinBooking(bookings, now) {
  const getRank = (booking) => ARRIVAL_STATUS_ORDER.indexOf(getPassStatus(booking, now));
  const [todayBooking] = bookings
    .filter((booking) => countDaysUntil(booking, now) === 0)
    .sort((a, b) => getRank(a) - getRank(b) || a.roundIds.length - b.roundIds.length);
  const expiredBooking = bookings.find(
    (booking) => countDaysUntil(booking, now) === -1 && booking.pass?.checkedInAt === null,
  );

  return todayBooking ?? expiredBooking ?? null;
}
