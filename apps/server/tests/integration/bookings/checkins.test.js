import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { createRange } from '@pipit/domain/common';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import {
  createBooking,
  createCheckinCourse,
  createTokyoCourse,
  listBookings,
  NOW,
  scanPass,
} from './factories.js';

const server = setUpTestServer();
let user;
let course;
let booking;

beforeEach(async () => {
  vi.setSystemTime(NOW);
  user = await createUser(server);
  course = await createCheckinCourse(server, user);
  booking = await createBooking(user, { courseId: course.id });
});

afterEach(() => vi.useRealTimers());

function scanAtCourse(barcode = booking.pass.barcode) {
  return scanPass(server, course.checkinKey, barcode);
}

async function getBalance() {
  return (await user.api.get('/points').expect(200)).body.balance;
}

describe('a pass', () => {
  test('is issued ahead of its day, valid until midnight at the course', async () => {
    const { pass } = await createBooking(user, { courseId: course.id, date: '2027-06-19' });

    expect(pass).toEqual({
      barcode: expect.stringMatching(/^\d{16}$/),
      validUntil: '2027-06-19T14:59:59.999Z',
      checkedInAt: null,
      pointsAwarded: null,
    });
  });

  test('is not issued at a course without check-in', async () => {
    const { pass } = await createBooking(user, { courseId: (await createTokyoCourse(user)).id });

    expect(pass).toBeNull();
  });

  test("reports its own day's check-in only", async () => {
    await createBooking(user, { courseId: course.id, date: '2027-06-13' });

    await scanAtCourse();

    expect(await listBookings(user)).toMatchObject([
      { pass: { checkedInAt: NOW, pointsAwarded: 100 } },
      { pass: { checkedInAt: null, pointsAwarded: null } },
    ]);
  });
});

describe('POST /checkins/redeem', () => {
  test('tells the scanner who has arrived', async () => {
    expect((await scanAtCourse()).body).toEqual({
      displayName: user.displayName,
      teeTime: booking.teeTime,
      players: 4,
      pointsAwarded: 100,
    });
  });

  test('awards points once for twenty concurrent scans', async () => {
    const responses = await Promise.all(createRange(1, 20).map(() => scanAtCourse().expect(200)));

    expect(responses.filter(({ body }) => body.pointsAwarded > 0)).toHaveLength(1);
    expect(await getBalance()).toBe(100);
  });

  test('accepts the digits as the pass groups them', async () => {
    const response = await scanAtCourse(booking.pass.barcode.replace(/\d{4}/g, '$& '));

    expect(response.status).toBe(200);
  });

  test.each([
    ['first', '2027-06-11T15:00:00.000Z'],
    ['last', '2027-06-12T14:59:59.999Z'],
  ])('accepts a pass at the %s instant of its date in Tokyo', async (description, instant) => {
    vi.setSystemTime(instant);

    expect((await scanAtCourse()).status).toBe(200);
  });

  test.each([
    ['PASS_NOT_YET_VALID', '2027-06-11T14:59:59.999Z'],
    ['PASS_EXPIRED', '2027-06-12T15:00:00.000Z'],
  ])('answers %s at %s, outside that date', async (code, instant) => {
    vi.setSystemTime(instant);

    expect((await scanAtCourse().expect(409)).body.error.code).toBe(code);
  });

  test("refuses another course's key", async () => {
    const { checkinKey } = await createCheckinCourse(server, user);

    await scanPass(server, checkinKey, booking.pass.barcode).expect(403);

    expect(await getBalance()).toBe(0);
  });

  test("refuses the player's session token as a key", async () => {
    expect((await scanPass(server, user.token, booking.pass.barcode)).status).toBe(401);
  });

  test('refuses a request without a key', async () => {
    const response = await server.api.post('/checkins/redeem').send(booking.pass);

    expect(response.status).toBe(401);
  });

  test('refuses the pass of a deleted booking', async () => {
    await user.api.delete(`/bookings/${booking.id}`);

    expect((await scanAtCourse()).body.error.code).toBe('PASS_NOT_FOUND');
  });

  test.each([null, 1234567890123456, '123', '123456789012345\0'])(
    'refuses the barcode %j',
    async (barcode) => {
      expect((await scanAtCourse(barcode)).status).toBe(400);
    },
  );
});

describe('points', () => {
  beforeEach(() => scanAtCourse().expect(200));

  test('survive deletion of the booking', async () => {
    await user.api.delete(`/bookings/${booking.id}`).expect(204);

    expect(await getBalance()).toBe(100);
  });

  test('are not awarded again for a new booking on the same local date', async () => {
    await user.api.delete(`/bookings/${booking.id}`);
    const { pass } = await createBooking(user, { courseId: course.id, time: '15:00' });
    vi.setSystemTime('2027-06-12T05:00:00Z');

    await scanAtCourse(pass.barcode).expect(200);

    expect(await getBalance()).toBe(100);
  });

  test('are awarded again at another course on the same date', async () => {
    const otherCourse = await createCheckinCourse(server, user);
    const { pass } = await createBooking(user, { courseId: otherCourse.id });

    await scanPass(server, otherCourse.checkinKey, pass.barcode);

    expect(await getBalance()).toBe(200);
  });

  test('are listed for each date, newest first, across pages', async () => {
    const dates = createRange(10, 29).map((day) => `2027-07-${day}`);
    for (const date of dates) {
      const { teeTime, pass } = await createBooking(user, { courseId: course.id, date });
      vi.setSystemTime(teeTime);
      await scanAtCourse(pass.barcode);
    }

    const firstPage = (await user.api.get('/checkins')).body;
    const lastPage = (await user.api.get('/checkins').query({ cursor: firstPage.nextCursor })).body;

    expect([...firstPage.items, ...lastPage.items].map((checkin) => checkin.date)).toEqual(
      ['2027-06-12', ...dates].toReversed(),
    );
  });

  test('are deleted with the user', async () => {
    await server.database.queryRows('DELETE FROM users WHERE id = $1', [user.id]);

    expect(
      await server.database.queryRows('SELECT id FROM checkins WHERE course_id = $1', [course.id]),
    ).toEqual([]);
  });

  test('are not visible to another user', async () => {
    const otherUser = await createUser(server);

    expect((await otherUser.api.get('/checkins')).body.items).toEqual([]);
  });
});

describe('courses:enable-checkin', () => {
  function runCommand(courseId) {
    const scriptPath = path.join(import.meta.dirname, '../../../cli/enableCheckin.js');
    return promisify(execFile)(process.execPath, [scriptPath, courseId], {
      env: { DATABASE_URL: server.config.databaseUrl },
    });
  }

  test('prints a key that redeems the pass of an existing booking', async () => {
    const newCourse = await createTokyoCourse(user);
    await createBooking(user, { courseId: newCourse.id, time: '15:00' });

    const { stdout } = await runCommand(newCourse.id);

    const { pass } = (await listBookings(user)).at(-1);
    expect((await scanPass(server, stdout.trim(), pass.barcode)).status).toBe(200);
  });

  test('revokes the previous key', async () => {
    await runCommand(course.id);

    expect((await scanAtCourse()).status).toBe(401);
  });

  test('does not store the key itself', async () => {
    const { stdout } = await runCommand(course.id);

    const rows = await server.database.queryRows('SELECT * FROM checkin_keys');
    expect(JSON.stringify(rows)).not.toContain(stdout.trim());
  });

  test('names an unknown course, even one whose ID starts with a hyphen', async () => {
    await expect(runCommand('-unknown')).rejects.toMatchObject({
      code: 1,
      stderr: 'courseId -unknown was not found\n',
    });
  });
});
