import { countDaysUntil, getLocalDate } from '@pipit/domain/bookings';
import { formatDate, formatDay, formatTime } from '../../utils/dates.js';
import { formatCount, joinDetails } from '../../utils/format.js';

// Every date and time of a booking is shown in the course's time zone.

export const PARTNER_ERROR_MESSAGES = {
  BOOKING_PROVIDER_NOT_CONFIGURED: "Linking isn't available. You can add tee times yourself.",
  BOOKING_PROVIDER_UNAVAILABLE:
    "The booking service isn't answering. You can still add a tee time yourself.",
  PARTNER_LOGIN_REFUSED: "That login and password don't match.",
};

/** Returns "Jun 19". */
export function formatShortDate(instant, timeZone) {
  return formatDate(getLocalDate(instant, timeZone), 'MMM d');
}

/** Returns "Sat, June 19". */
export function formatBookingDay({ teeTime, timeZone }) {
  return formatDay(getLocalDate(teeTime, timeZone));
}

/** Returns "today", "tomorrow" or "in 7 days". */
export function formatDaysUntil(booking, now) {
  const dayCount = countDaysUntil(booking, now);
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

/** Returns "Moved from 8:24 AM", or "Moved from Jun 19" when the date changed. */
export function describeMove(booking) {
  const { previousTeeTime, timeZone } = booking;
  const format = countDaysUntil(booking, previousTeeTime) === 0 ? formatTime : formatShortDate;
  return `Moved from ${format(previousTeeTime, timeZone)}`;
}

/** Returns the date, time and size of `booking`, and where a partner's booking can be changed. */
export function describeBooking(booking) {
  const summary = joinDetails(
    formatBookingDay(booking),
    formatTime(booking.teeTime, booking.timeZone),
    formatCount(booking.players, 'player'),
  );
  if (!booking.externalRef) {
    return summary;
  }

  return booking.status === 'cancelled'
    ? `${summary}\nBooking ${booking.externalRef} was cancelled.`
    : `${summary}\nBooking ${booking.externalRef}. Change or cancel it where you booked.`;
}
