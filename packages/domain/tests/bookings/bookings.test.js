import { describe, expect, test } from 'vitest';
import {
  buildManualBooking,
  countDaysUntil,
  getPassStatus,
  selectCheckinBooking,
  selectNextBooking,
} from '../../bookings/index.js';

const NOW = new Date('2027-06-12T08:30:00+09:00');
const YESTERDAY = '2027-06-11T10:00:00+09:00';
const TOMORROW = '2027-06-13T07:00:00+09:00';
const PASS = { validUntil: '2027-06-12T14:59:59.999Z', checkedInAt: null };
const SCANNED_PASS = { ...PASS, checkedInAt: NOW.toISOString() };

function buildBooking(fields) {
  return {
    courseId: 'tokyo',
    teeTime: '2027-06-12T14:00:00+09:00',
    timeZone: 'Asia/Tokyo',
    status: 'confirmed',
    hasCheckin: true,
    roundIds: [],
    pass: PASS,
    ...fields,
  };
}

describe('countDaysUntil', () => {
  test('is 0 on the local date, although the UTC dates differ', () => {
    expect(countDaysUntil(buildBooking(), NOW)).toBe(0);
  });

  test('counts a 23-hour day as one day', () => {
    const booking = { teeTime: '2027-03-29T00:10:00+01:00', timeZone: 'Europe/London' };

    expect(countDaysUntil(booking, '2027-03-28T00:10:00Z')).toBe(1);
  });
});

describe('getPassStatus', () => {
  test.each([
    ['valid', {}],
    ['checkedIn', { pass: SCANNED_PASS }],
    ['upcoming', { teeTime: TOMORROW }],
    ['expired', { teeTime: YESTERDAY }],
    ['expired', { teeTime: YESTERDAY, pass: SCANNED_PASS }],
    ['pending', { pass: null }],
    ['unsupported', { hasCheckin: false, pass: null }],
    ['cancelled', { status: 'cancelled', pass: null }],
  ])('is %s for %j', (expected, fields) => {
    expect(getPassStatus(buildBooking(fields), NOW)).toBe(expected);
  });
});

describe('selectNextBooking', () => {
  const missedBooking = buildBooking({ teeTime: '2027-06-12T06:00:00+09:00' });

  test.each([{ status: 'cancelled' }, { roundIds: ['round-1'] }, { teeTime: YESTERDAY }])(
    'skips a booking with %j',
    (fields) => {
      expect(selectNextBooking([buildBooking(fields)], NOW)).toBeNull();
    },
  );

  test('prefers a later tee time today to a missed one', () => {
    const laterBooking = buildBooking();

    expect(selectNextBooking([missedBooking, laterBooking], NOW)).toBe(laterBooking);
  });

  test("keeps today's only tee time after it has passed", () => {
    const bookings = [missedBooking, buildBooking({ teeTime: TOMORROW })];

    expect(selectNextBooking(bookings, NOW)).toBe(missedBooking);
  });
});

describe('selectCheckinBooking', () => {
  test("prefers today's booking that can be scanned", () => {
    const booking = buildBooking();
    const earlierBookings = [{ hasCheckin: false }, { pass: SCANNED_PASS }].map(buildBooking);

    expect(selectCheckinBooking([...earlierBookings, booking], NOW)).toBe(booking);
  });

  test("falls back to yesterday's unused pass", () => {
    const booking = buildBooking({ teeTime: YESTERDAY });

    expect(selectCheckinBooking([booking], NOW)).toBe(booking);
  });

  test("ignores yesterday's scanned pass", () => {
    const booking = buildBooking({ teeTime: YESTERDAY, pass: SCANNED_PASS });

    expect(selectCheckinBooking([booking], NOW)).toBeNull();
  });
});

describe('buildManualBooking', () => {
  const course = { id: 'tokyo' };
  const input = { date: '2027-06-12', time: '16:00', timeZone: 'Asia/Tokyo', players: 2 };

  test('keeps the pass when only the time changes', () => {
    expect(buildManualBooking(buildBooking(), course, input).pass).toBe(PASS);
  });

  test('withholds the pass when the date changes', () => {
    const booking = buildManualBooking(buildBooking(), course, { ...input, date: '2027-06-13' });

    expect(booking.pass).toBeNull();
  });

  test('withholds the pass when the course changes', () => {
    expect(buildManualBooking(buildBooking(), { ...course, id: 'chiba' }, input).pass).toBeNull();
  });
});
