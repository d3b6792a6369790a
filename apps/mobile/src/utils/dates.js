import { getLocalTime } from '@pipit/domain/bookings';
// Metro does not remove unused exports, so each date-fns function is imported from its own module.
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

const NO_BREAK_SPACE = '\u00A0';

/** Formats a wall-clock time. It is created once, because that is slow on Hermes. */
const CLOCK_FORMAT = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

/** Converts a Date, milliseconds, an instant or a YYYY-MM-DD date (local midnight) to a Date. */
export function convertToDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Formats `value` in the phone's time zone with a date-fns `pattern`. */
export function formatDate(value, pattern) {
  return format(convertToDate(value), pattern);
}

/** Returns the API's form of a local date: "2027-06-05". */
export function formatIsoDate(value) {
  return formatDate(value, 'yyyy-MM-dd');
}

/** Returns "Sat, June 5", or "June 5, 2026" for another year. */
export function formatDay(value) {
  return formatDate(value, isThisYear(convertToDate(value)) ? 'EEE, MMMM d' : 'MMMM d, yyyy');
}

/** Returns the year of a past `value`, or null while its day and month alone identify it. */
export function formatDistantYear(value) {
  return differenceInMonths(Date.now(), convertToDate(value)) >= 11
    ? formatDate(value, 'yyyy')
    : null;
}

/** Returns the time on the phone's 12-hour or 24-hour clock, in `timeZone` if it is given. */
export function formatTime(value, timeZone) {
  const clockTime = timeZone ? getLocalTime(value, timeZone) : formatDate(value, 'HH:mm');
  return CLOCK_FORMAT.format(new Date(`2000-01-01T${clockTime}:00Z`)).replace(
    /\s/g,
    NO_BREAK_SPACE,
  );
}

/** Returns the time of `value`, preceded by its date unless that is today. */
export function formatTimestamp(value) {
  return isToday(convertToDate(value))
    ? formatTime(value)
    : `${formatDate(value, 'MMM d')}, ${formatTime(value)}`;
}
