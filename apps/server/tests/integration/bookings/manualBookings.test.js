import { createRange } from '@pipit/domain/common';
import { nanoid } from 'nanoid';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCourse, createRound, createUser, putRound } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { createBooking, createTokyoCourse, listBookings, NOW, putBooking } from './factories.js';

const server = setUpTestServer();
let user;
let courseId;

beforeEach(async () => {
  vi.setSystemTime(NOW);
  user = await createUser(server);
  courseId = (await createTokyoCourse(user)).id;
});

afterEach(() => vi.useRealTimers());

describe('PUT /bookings/:id', () => {
  test("reads the time on the course's clock, not the phone's", async () => {
    const booking = await createBooking(user, { courseId });

    expect(booking).toMatchObject({ teeTime: '2027-06-11T23:24:00.000Z', timeZone: 'Asia/Tokyo' });
  });

  test("gives the course's offset, for a phone that does not know its time zone", async () => {
    expect((await createBooking(user, { courseId })).utcOffset).toBe('+09:00');
  });

  test("uses the phone's time zone at a course without coordinates", async () => {
    const booking = await createBooking(user, { courseId: (await createCourse(user)).id });

    expect(booking).toMatchObject({
      teeTime: '2027-06-12T12:24:00.000Z',
      timeZone: 'America/New_York',
    });
  });

  test('creates one booking from two concurrent requests', async () => {
    const bookingId = nanoid();

    await Promise.all([1, 2].map(() => putBooking(user, bookingId, { courseId }).expect(200)));

    expect(await listBookings(user)).toHaveLength(1);
  });

  test('edits a booking', async () => {
    const { id } = await createBooking(user, { courseId });

    await putBooking(user, id, { courseId, time: '10:00', players: 2 }).expect(200);

    expect(await listBookings(user)).toMatchObject([
      { id, teeTime: '2027-06-12T01:00:00.000Z', players: 2 },
    ]);
  });

  test("refuses to edit another user's booking", async () => {
    const { id } = await createBooking(user, { courseId });
    const otherUser = await createUser(server);

    const response = await putBooking(otherUser, id, {
      courseId: (await createCourse(otherUser)).id,
    });

    expect(response.body.error.code).toBe('BOOKING_NOT_FOUND');
  });

  test('refuses a course that the user cannot see', async () => {
    const response = await putBooking(await createUser(server), nanoid(), { courseId });

    expect(response.body.error.code).toBe('COURSE_NOT_FOUND');
  });

  test.each([
    ['courseId', 'a\0b'],
    ['date', '2027-02-30'],
    ['date', '9999-01-01'],
    ['time', '24:00'],
    ['time', '08:24Z'],
    ['players', 0],
    ['players', 1e30],
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', 9],
  ])('refuses %s %j', async (field, value) => {
    const response = await putBooking(user, nanoid(), { courseId, [field]: value }).expect(400);

    expect(response.body.error.fieldErrors).toHaveProperty(field);
  });

  test('refuses the 101st upcoming booking', async () => {
    await Promise.all(
      createRange(1, 4).map(async () => {
        for (const minute of createRange(10, 34)) {
          await createBooking(user, { courseId, time: `09:${minute}` });
        }
      }),
    );

    const response = await putBooking(user, nanoid(), { courseId });

    expect(response.body.error.code).toBe('BOOKING_LIMIT_REACHED');
  });
});

describe('GET /bookings', () => {
  test('lists bookings from yesterday on, earliest first', async () => {
    const laterBooking = await createBooking(user, { courseId, date: '2027-06-19' });
    const yesterdayBooking = await createBooking(user, { courseId, date: '2027-06-11' });
    await createBooking(user, { courseId, date: '2027-06-05' });

    expect(await listBookings(user)).toEqual([yesterdayBooking, laterBooking]);
  });

  test("omits another user's bookings", async () => {
    await createBooking(user, { courseId });

    expect(await listBookings(await createUser(server))).toEqual([]);
  });

  test('names the round that was started from a booking', async () => {
    const booking = await createBooking(user, { courseId });

    const round = await createRound(user, { courseId, bookingId: booking.id });

    expect(await listBookings(user)).toMatchObject([{ roundIds: [round.id] }]);
  });
});

describe('DELETE /bookings/:id', () => {
  test('keeps the round of the booking', async () => {
    const booking = await createBooking(user, { courseId });
    const round = await createRound(user, { courseId, bookingId: booking.id });

    await user.api.delete(`/bookings/${booking.id}`).expect(204);

    expect((await user.api.get(`/rounds/${round.id}`)).body).toEqual({ ...round, bookingId: null });
  });

  test('answers a late write with 410', async () => {
    const { id } = await createBooking(user, { courseId });
    await user.api.delete(`/bookings/${id}`).expect(204);

    expect((await putBooking(user, id, { courseId })).status).toBe(410);
  });

  test("leaves another user's booking", async () => {
    const booking = await createBooking(user, { courseId });

    await (await createUser(server)).api.delete(`/bookings/${booking.id}`).expect(404);

    expect(await listBookings(user)).toEqual([booking]);
  });
});

test('a round cannot use a booking at another course', async () => {
  const booking = await createBooking(user, { courseId });
  const otherCourse = await createCourse(user);

  const response = await putRound(user, nanoid(), {
    courseId: otherCourse.id,
    bookingId: booking.id,
  });

  expect(response.body.error.fieldErrors).toHaveProperty('bookingId');
});

describe('without a booking provider', () => {
  test('reports no provider name', async () => {
    expect((await user.api.get('/booking-link')).body).toEqual({ providerName: null, link: null });
  });

  test('refuses to link', async () => {
    const response = await user.api.put('/booking-link').send({ login: 'mina', password: 'x' });

    expect(response.body.error.code).toBe('BOOKING_PROVIDER_NOT_CONFIGURED');
  });
});
