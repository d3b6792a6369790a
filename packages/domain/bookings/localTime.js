// The index module of date-fns-tz imports all of date-fns, which Metro would bundle.
import { lightFormat } from 'date-fns/lightFormat';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

// A `timeZone` is an IANA name or an offset from `getUtcOffset`. An offset does not depend on Intl.

/** Returns the YYYY-MM-DD date in `timeZone` at `instant`. */
export function getLocalDate(instant, timeZone) {
  return lightFormat(toZonedTime(instant, timeZone), 'yyyy-MM-dd');
}

/** Returns the HH:mm wall-clock time in `timeZone` at `instant`. */
export function getLocalTime(instant, timeZone) {
  return lightFormat(toZonedTime(instant, timeZone), 'HH:mm');
}

/** Returns the ISO 8601 instant of the wall-clock `date` and `time` in `timeZone`. */
export function convertToInstant(date, time, timeZone) {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}

/** Returns the offset from UTC of `timeZone` at `instant`: "+05:30". */
export function getUtcOffset(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, 'xxx');
}
