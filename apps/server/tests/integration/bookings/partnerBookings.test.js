import { createRange } from '@pipit/domain/common';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { exportUserBookings } from '../../../services/bookings.export.service.js';
import { createCourse, createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { createBooking, createCheckinCourse, listBookings, NOW, scanPass } from './factories.js';

const CREDENTIALS = { login: 'mina@example.com', password: 'partner-password' };
const ACCOUNT = { accountName: 'mina@example.com', accessToken: 'partner-access-token' };

const provider = { name: 'TeeSheet' };
const server = setUpTestServer({ bookingProvider: provider });
let user;
let course;
let partnerBooking;

beforeEach(async () => {
  vi.setSystemTime(NOW);
  user = await createUser(server);
  course = await createCheckinCourse(server, user);
  partnerBooking = {
    externalRef: 'TS-1',
    courseId: course.id,
    teeTime: '2027-06-12T01:00:00.000Z',
    players: 3,
  };
  Object.assign(provider, { timeoutMs: 60_000, link: async () => ACCOUNT, list: async () => [] });
});

afterEach(() => vi.useRealTimers());

function linkAccount() {
  return user.api.put('/booking-link').send(CREDENTIALS);
}

/** Requests a refresh during which the provider's `list` method is `list`. */
function refreshWith(list) {
  provider.list = list;
  return user.api.post('/booking-link/refresh');
}

async function syncPartnerBooking() {
  await linkAccount().expect(200);
  await refreshWith(() => [partnerBooking]).expect(200);
  return (await listBookings(user))[0];
}

describe('PUT /booking-link', () => {
  test('returns the link without its access token', async () => {
    const response = await linkAccount();

    expect(response.body).toEqual({
      providerName: 'TeeSheet',
      link: {
        accountName: ACCOUNT.accountName,
        isExpired: false,
        skippedCount: 0,
        linkedAt: expect.any(String),
        syncedAt: null,
      },
    });
  });

  test('answers a refused login with 403, which does not end the session', async () => {
    provider.link = async () => null;

    expect((await linkAccount().expect(403)).body.error.code).toBe('PARTNER_LOGIN_REFUSED');
  });

  test('limits attempts', async () => {
    provider.link = async () => null;
    await Promise.all(createRange(1, 10).map(linkAccount));

    expect((await linkAccount()).status).toBe(429);
  });

  test('aborts a provider that hangs', async () => {
    provider.timeoutMs = 20;
    provider.link = vi.fn(() => new Promise(() => {}));

    await linkAccount().expect(503);

    expect(provider.link.mock.lastCall[0].signal.aborted).toBe(true);
  });

  test("does not log a password that the provider's error quotes", async () => {
    provider.link = ({ password }) => Promise.reject(new Error(`Cannot send ${password}`));

    await linkAccount().expect(503);

    expect(server.logLines.join()).not.toContain(CREDENTIALS.password);
  });

  test('keeps the passes when the same account is linked again', async () => {
    const booking = await syncPartnerBooking();

    await linkAccount().expect(200);

    expect(await listBookings(user)).toEqual([booking]);
  });

  test('removes the bookings of the previous account when another is linked', async () => {
    await syncPartnerBooking();
    provider.link = async () => ({ accountName: 'owen', accessToken: 'other-token' });

    await linkAccount().expect(200);

    expect(await listBookings(user)).toEqual([]);
  });
});

describe('POST /booking-link/refresh', () => {
  test("stores the provider's bookings", async () => {
    expect(await syncPartnerBooking()).toMatchObject({ ...partnerBooking, status: 'confirmed' });
  });

  test('moves a booking and keeps its pass', async () => {
    const booking = await syncPartnerBooking();
    const teeTime = '2027-06-12T02:30:00.000Z';

    await refreshWith(() => [{ ...partnerBooking, teeTime }]);

    expect(await listBookings(user)).toEqual([
      { ...booking, teeTime, previousTeeTime: booking.teeTime },
    ]);
  });

  test('cancels a future booking that the provider no longer lists', async () => {
    await syncPartnerBooking();

    await refreshWith(() => []);

    expect(await listBookings(user)).toMatchObject([{ status: 'cancelled', pass: null }]);
  });

  test('invalidates the stored pass of a cancelled booking', async () => {
    const { pass } = await syncPartnerBooking();
    await refreshWith(() => []);

    const response = await scanPass(server, course.checkinKey, pass.barcode);

    expect(response.body.error.code).toBe('BOOKING_CANCELLED');
  });

  test('keeps a booking that the provider drops after its tee time', async () => {
    const booking = await syncPartnerBooking();
    vi.setSystemTime('2027-06-12T01:05:00Z');

    await refreshWith(() => []).expect(200);

    expect(await listBookings(user)).toEqual([booking]);
  });

  test('leaves manual bookings', async () => {
    const booking = await createBooking(user, { courseId: course.id });
    await linkAccount();

    await refreshWith(() => []).expect(200);

    expect(await listBookings(user)).toEqual([booking]);
  });

  test('counts the bookings whose course is unknown', async () => {
    await linkAccount();

    const response = await refreshWith(() => [
      partnerBooking,
      { ...partnerBooking, externalRef: 'TS-2', courseId: null },
      { ...partnerBooking, externalRef: 'TS-3', courseId: 'unknown' },
    ]);

    expect(response.body.link.skippedCount).toBe(2);
  });

  test("uses the provider's time zone at a course without coordinates", async () => {
    const courseId = (await createCourse(user)).id;
    partnerBooking = { ...partnerBooking, courseId, timeZone: 'Europe/Oslo' };

    expect((await syncPartnerBooking()).timeZone).toBe('Europe/Oslo');
  });

  test.each([
    ['throws', () => Promise.reject(new Error('Bad gateway'))],
    ['returns no list', () => ({ bookings: [] })],
    ['returns an invalid instant', () => [{ ...partnerBooking, teeTime: 'tomorrow' }]],
    ['returns a NUL character', () => [{ ...partnerBooking, externalRef: 'TS\0' }]],
    ['returns a huge player count', () => [{ ...partnerBooking, players: 1e9 }]],
    ['repeats a reference', () => [partnerBooking, partnerBooking]],
    [
      'returns 201 bookings',
      () => createRange(1, 201).map((index) => ({ ...partnerBooking, externalRef: `R${index}` })),
    ],
  ])('changes nothing when the provider %s', async (description, list) => {
    const booking = await syncPartnerBooking();

    await refreshWith(list).expect(503);

    expect(await listBookings(user)).toEqual([booking]);
  });

  test('marks the link expired when the provider refuses its token', async () => {
    await linkAccount();

    expect((await refreshWith(() => null)).body.link.isExpired).toBe(true);
  });

  test('stores nothing when the account is unlinked during the call', async () => {
    await linkAccount();

    await refreshWith(async () => {
      await user.api.delete('/booking-link');
      return [partnerBooking];
    }).expect(200);

    expect(await listBookings(user)).toEqual([]);
  });
});

describe("a partner's booking", () => {
  test('cannot be deleted while it is confirmed', async () => {
    const { id } = await syncPartnerBooking();

    expect((await user.api.delete(`/bookings/${id}`)).body.error.code).toBe('BOOKING_READ_ONLY');
  });

  test('can be deleted once it is cancelled', async () => {
    const { id } = await syncPartnerBooking();
    await refreshWith(() => []);

    await user.api.delete(`/bookings/${id}`);

    expect(await listBookings(user)).toEqual([]);
  });

  test('is removed by unlinking, unlike a manual one', async () => {
    await syncPartnerBooking();
    const manualBooking = await createBooking(user, { courseId: course.id });

    await user.api.delete('/booking-link').expect(204);

    expect(await listBookings(user)).toEqual([manualBooking]);
  });
});

describe('exportUserBookings', () => {
  test('returns the bookings, link and points', async () => {
    await scanPass(server, course.checkinKey, (await syncPartnerBooking()).pass.barcode);

    expect(await exportUserBookings(server.database, user.id)).toMatchObject({
      bookings: [partnerBooking],
      bookingLink: { accountName: ACCOUNT.accountName },
      points: { balance: 100, checkins: [{ courseName: course.name, date: '2027-06-12' }] },
    });
  });

  test('omits the access token', async () => {
    await syncPartnerBooking();

    const exportedData = await exportUserBookings(server.database, user.id);

    expect(JSON.stringify(exportedData)).not.toContain(ACCOUNT.accessToken);
  });
});
