import { getLocalDate } from './localTime.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_START_DELAY_MS = 2 * 60 * 60 * 1000;

/** Returns the calendar days at the course from `now` to `booking`: 0 today, negative afterward. */
export function countDaysUntil({ teeTime, timeZone }, now) {
  const getDateMs = (instant) => Date.parse(getLocalDate(instant, timeZone));
  return (getDateMs(teeTime) - getDateMs(now)) / DAY_MS;
}

/**
 * Returns the first of the sorted `bookings` from today on that is confirmed and has no round, or
 * null. A later tee time today takes precedence over one that passed more than two hours ago.
 */
export function selectNextBooking(bookings, now) {
  const unplayedBookings = bookings.filter(
    (booking) =>
      booking.status === 'confirmed' &&
      booking.roundIds.length === 0 &&
      countDaysUntil(booking, now) >= 0,
  );
  const dueBooking = unplayedBookings.find(
    (booking) =>
      countDaysUntil(booking, now) === 0 && now - Date.parse(booking.teeTime) <= MAX_START_DELAY_MS,
  );

  return dueBooking ?? unplayedBookings[0] ?? null;
}
