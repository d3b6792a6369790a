import { convertToInstant, getLocalDate } from './localTime.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the calendar days at the course from `now` to `booking`: 0 today, negative afterward. */
export function countDaysUntil({ teeTime, timeZone }, now) {
  const getDateMs = (instant) => Date.parse(getLocalDate(instant, timeZone));
  return (getDateMs(teeTime) - getDateMs(now)) / DAY_MS;
}

/** Returns the `{ teeTime, timeZone }` of a manual booking's `input` at `course`. */
export function resolveTeeTime(course, input) {
  const timeZone = course.timeZone ?? input.timeZone;
  return { teeTime: convertToInstant(input.date, input.time, timeZone), timeZone };
}

/** Returns the confirmed `bookings` from today on that have no round yet. */
export function listUnplayedBookings(bookings, now) {
  return bookings.filter(
    (booking) =>
      booking.status === 'confirmed' &&
      booking.roundIds.length === 0 &&
      countDaysUntil(booking, now) >= 0,
  );
}
