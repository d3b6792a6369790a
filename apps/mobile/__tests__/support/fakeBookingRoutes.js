import { buildManualBooking, calculateValidUntil } from '@pipit/domain/bookings';
import { COURSE } from './fixtures.js';
import { createTestDevice } from './testDevice.js';

const TOKYO_COURSE = { ...COURSE, timeZone: 'Asia/Tokyo', hasCheckin: true };

/** Runs each test of the file at 07:00 on June 12 in Tokyo, when it is still June 11 in UTC. */
export function setUpTokyoMorning() {
  beforeEach(() =>
    jest.useFakeTimers({ now: new Date('2027-06-11T22:00:00Z'), advanceTimers: true }),
  );
  afterEach(() => jest.useRealTimers());
}

/** Returns a booking at the Tokyo course as the server lists it, for today unless `date` is given. */
export function buildBooking({
  id = 'booking-1',
  date = '2027-06-12',
  time = '08:24',
  players = 4,
  ...fields
} = {}) {
  const { timeZone } = TOKYO_COURSE;
  const booking = buildManualBooking({ id }, TOKYO_COURSE, { date, time, timeZone, players });
  const pass = {
    barcode: '1234567890123456',
    validUntil: calculateValidUntil(booking),
    checkedInAt: null,
    pointsAwarded: null,
  };
  return { ...booking, pass, ...fields };
}

/** Returns a test device whose fake server keeps `bookings` in the map `serverBookings`. */
export function createBookingDevice(bookings = []) {
  const device = createTestDevice({ course: TOKYO_COURSE });
  const serverBookings = new Map(bookings.map((booking) => [booking.id, booking]));

  device.api.addRoute('GET /bookings', () => ({
    items: [...serverBookings.values()],
    nextCursor: null,
  }));
  device.api.addRoute('PUT /bookings/:id', ({ params: { id }, body: { date, time, players } }) => {
    serverBookings.set(id, buildBooking({ id, date, time, players }));
    return serverBookings.get(id);
  });
  device.api.addRoute('DELETE /bookings/:id', ({ params }) => {
    serverBookings.delete(params.id);
  });
  return Object.assign(device, { serverBookings });
}
