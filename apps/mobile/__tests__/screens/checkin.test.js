import { act, screen } from '@testing-library/react-native';
import {
  buildBooking,
  createBookingDevice,
  setUpTokyoMorning,
} from '../support/fakeBookingRoutes.js';
import { pressButton, renderApp, restartApp } from '../support/renderApp.js';
import { storeRound } from '../support/testSession.js';

const PASS_DIGITS = '1234 5678 9012 3456';

setUpTokyoMorning();

/** Opens Check-in from the shortcut that Home has once the user has a round. */
async function openCheckin(bookings) {
  const device = createBookingDevice(bookings);
  await storeRound(device, { status: 'abandoned' });
  await renderApp(device);
  await pressButton(/^Check in.+/);
  return device;
}

function scanPass(device) {
  Object.assign(device.serverBookings.get('booking-1').pass, {
    checkedInAt: new Date().toISOString(),
    pointsAwarded: 100,
  });
}

describe('Check-in', () => {
  test('shows when the pass expires at the course', async () => {
    await openCheckin([buildBooking()]);

    expect(await screen.findByText(/^Valid until (11|23).59.* today$/)).toBeVisible();
  });

  test('shows the digits of a pass stored the day before, offline', async () => {
    const device = await openCheckin([buildBooking({ date: '2027-06-13' })]);
    await screen.findByText('No tee time today');
    await act(() => device.setOnline(false));
    jest.setSystemTime(new Date('2027-06-12T22:00:00Z'));
    await restartApp(device);

    await pressButton('Check in');

    expect(await screen.findByText(PASS_DIGITS)).toBeVisible();
  });

  test('keeps the screen awake while the barcode shows', async () => {
    await openCheckin([buildBooking()]);
    await screen.findByText(PASS_DIGITS);

    expect(screen.container.queryAll((element) => element.type === 'KeepAwake')).toHaveLength(1);
  });

  test('turns to "Checked in" after the scan', async () => {
    const device = await openCheckin([buildBooking()]);
    await screen.findByText(PASS_DIGITS);

    scanPass(device);

    expect(await screen.findByText('Checked in')).toBeVisible();
  });

  test('offers Start round offline, where the scan cannot be confirmed', async () => {
    const device = await openCheckin([buildBooking()]);
    await screen.findByText(PASS_DIGITS);

    await act(() => device.setOnline(false));

    expect(screen.getByRole('button', { name: 'Start round' })).toBeVisible();
  });

  test('expires an open pass at midnight at the course', async () => {
    await openCheckin([buildBooking()]);
    await screen.findByText(PASS_DIGITS);

    jest.setSystemTime(new Date('2027-06-12T15:00:00Z'));
    await act(() => jest.advanceTimersByTime(60_000));

    expect(await screen.findByText('Your pass has expired')).toBeVisible();
  });

  test.each([
    ['No tee time today', []],
    ['Check-in is unavailable', [{ hasCheckin: false, pass: null }]],
    ['Your tee time was cancelled', [{ status: 'cancelled', pass: null }]],
  ])('explains "%s"', async (title, bookingFields) => {
    await openCheckin(bookingFields.map(buildBooking));

    expect(await screen.findByText(title)).toBeVisible();
  });

  test('leads to the points history', async () => {
    const device = await openCheckin([buildBooking()]);
    device.api.addRoute('GET /points', () => ({ balance: 100, checkinCount: 1 }));
    device.api.addRoute('GET /checkins', () => ({
      items: [{ id: 'checkin-1', courseName: 'Heron Lakes', date: '2027-06-12', points: 100 }],
      nextCursor: null,
    }));
    scanPass(device);

    await pressButton(/^Your points/);

    expect(await screen.findByText('+100')).toBeVisible();
  });
});
