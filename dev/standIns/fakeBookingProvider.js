import { once } from 'node:events';
import { convertToInstant, getLocalDate } from '@pipit/domain/bookings';
import { GORSE_POINT, HERON_LAKES, LARCH_HILL } from '../courses/designs.js';
import { SEASON_LOGIN } from '../testLogins.js';

const DAY_MS = 24 * 60 * 60 * 1000;
export const SAMPLE_TIME_ZONE = 'Europe/London';

const TODAY_BOOKING = {
  externalRef: 'TL-48213',
  course: HERON_LAKES,
  dayCount: 0,
  time: '14:10',
  players: 4,
};
const NEXT_BOOKING = {
  externalRef: 'TL-48377',
  course: GORSE_POINT,
  dayCount: 3,
  time: '09:36',
  players: 3,
};
const LAST_BOOKING = {
  externalRef: 'TL-49020',
  course: LARCH_HILL,
  dayCount: 12,
  time: '10:48',
  players: 2,
};

/** The bookings of an account in each mode that answers with a list. */
const BOOKINGS_BY_MODE = {
  normal: [TODAY_BOOKING, NEXT_BOOKING, LAST_BOOKING],
  moved: [TODAY_BOOKING, { ...NEXT_BOOKING, time: '11:12' }, LAST_BOOKING],
  cancelled: [TODAY_BOOKING, LAST_BOOKING],
  unknownCourse: [
    TODAY_BOOKING,
    NEXT_BOOKING,
    LAST_BOOKING,
    { ...LAST_BOOKING, externalRef: 'TL-49555', course: null },
  ],
};

/** Returns the date at the sample courses `dayCount` days from today. */
export function getSampleDate(dayCount) {
  const todayMs = Date.parse(getLocalDate(new Date(), SAMPLE_TIME_ZONE));
  return getLocalDate(todayMs + dayCount * DAY_MS, 'UTC');
}

/**
 * Returns a booking provider that accepts any login with the test logins' password. `getMode(login)`
 * returns 'failing', 'hanging', 'expired' or a key of `BOOKINGS_BY_MODE`.
 */
export function createFakeBookingProvider({ getMode, findCourseId }) {
  async function simulateOutage(login, signal) {
    if (getMode(login) === 'hanging') {
      await once(signal, 'abort');
      signal.throwIfAborted();
    }
    if (getMode(login) === 'failing') {
      throw new Error('Simulated provider failure');
    }
  }

  async function buildBooking({ course, dayCount, time, ...booking }) {
    return {
      ...booking,
      courseId: course && (await findCourseId(course.name)),
      teeTime: convertToInstant(getSampleDate(dayCount), time, SAMPLE_TIME_ZONE),
    };
  }

  return {
    name: 'TeeLark',

    async link({ login, password, signal }) {
      await simulateOutage(login, signal);
      return password === SEASON_LOGIN.password ? { accountName: login, accessToken: login } : null;
    },

    async list({ accessToken: login, signal }) {
      await simulateOutage(login, signal);
      const mode = getMode(login);
      return mode === 'expired' ? null : Promise.all(BOOKINGS_BY_MODE[mode].map(buildBooking));
    },
  };
}
