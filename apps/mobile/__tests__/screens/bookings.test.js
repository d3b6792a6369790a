import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { throwApiError } from '../support/fakeApi.js';
import {
  buildBooking,
  createBookingDevice,
  setUpTokyoMorning,
} from '../support/fakeBookingRoutes.js';
import { COURSE } from '../support/fixtures.js';
import {
  chooseOption,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp.js';

setUpTokyoMorning();

/** Syncs `booking` and its course to a new phone, then restarts the app offline. */
async function restartOfflineWith(booking) {
  const device = createBookingDevice([booking]);
  await renderApp(device);
  await waitFor(() => expect(device.storage.writtenKeys).toContain(`course:${COURSE.id}`));
  await act(() => device.setOnline(false));
  await restartApp(device);
  return device;
}

async function openNewBookingForm(device) {
  await renderApp(device);
  await pressButton(/^Your tee times/);
  await pressButton('Add a tee time');
  await pressButton(/^Course:/);
  await fillField('Course or town', 'Heron');
  await pressButton(/Heron Lakes/);
  await screen.findByRole('button', { name: 'Course: Heron Lakes' });
}

async function pickDate(fieldName, date) {
  await pressButton(fieldName);
  await fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
}

function waitForServerBookings(device, expected) {
  return waitFor(() => expect([...device.serverBookings.values()]).toMatchObject(expected));
}

describe('Home', () => {
  test("counts the days to the next tee time on the course's calendar", async () => {
    await renderApp(createBookingDevice([buildBooking({ date: '2027-06-19', time: '14:00' })]));

    expect(await screen.findByText('4 players · in 7 days')).toBeVisible();
  });

  test('reports a cancelled tee time in place of showing it as next', async () => {
    await renderApp(createBookingDevice([buildBooking({ status: 'cancelled', pass: null })]));

    await screen.findByText('Your Jun 12 tee time at Heron Lakes was cancelled.');
    expect(screen.queryByText('Next tee time')).toBeNull();
  });

  test("prefills Round Setup from today's tee time, offline", async () => {
    await restartOfflineWith(buildBooking());

    await pressButton('Start round');

    expect(await screen.findByText(/^Tee time 0?8.24.* · 4 players$/)).toBeVisible();
  });

  test("does not prefill Round Setup from tomorrow's tee time", async () => {
    await restartOfflineWith(buildBooking({ date: '2027-06-13' }));

    await pressButton('Start round');

    expect(await screen.findByText('Choose a course')).toBeVisible();
  });

  test('drops a tee time whose round is only on the phone', async () => {
    const device = await restartOfflineWith(buildBooking());
    await pressButton('Start round');
    await screen.findByText(/^Tee time /);
    await pressButton('Start round');
    await screen.findByRole('button', { name: 'Score' });

    await restartApp(device);

    await screen.findByRole('button', { name: 'Resume round' });
    expect(screen.queryByText('Next tee time')).toBeNull();
  });
});

describe('a manual tee time', () => {
  test("is sent as the course's wall-clock time", async () => {
    const device = createBookingDevice();
    await openNewBookingForm(device);
    await pickDate(/^Date:/, new Date(2027, 5, 20));
    await pickDate(/^Time:/, new Date(2027, 5, 20, 14, 10));

    await pressButton('Save tee time');

    await waitForServerBookings(device, [{ teeTime: '2027-06-20T05:10:00.000Z' }]);
  });

  test('is refused for a day that is over at the course', async () => {
    const device = createBookingDevice();
    await openNewBookingForm(device);
    await pickDate(/^Date:/, new Date(2027, 5, 11));

    await pressButton('Save tee time');

    expect(screen.getByText('That day is already over at the course.')).toBeVisible();
    expect(device.serverBookings.size).toBe(0);
  });

  test('survives a restart offline and uploads on reconnect', async () => {
    const device = createBookingDevice();
    await openNewBookingForm(device);
    await act(() => device.setOnline(false));
    await pressButton('Save tee time');
    await restartApp(device);
    await screen.findByText('Saved on this phone');

    await act(() => device.setOnline(true));

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeVisible();
  });

  test('stays in the form when storage is full', async () => {
    const device = createBookingDevice();
    await openNewBookingForm(device);
    device.storage.isFull = true;

    await pressButton('Save tee time');

    await screen.findByText(/^Not saved/);
    expect(screen.getByRole('button', { name: 'Course: Heron Lakes' })).toBeVisible();
  });

  test('can be edited', async () => {
    const device = createBookingDevice([buildBooking()]);
    await renderApp(device);
    await pressButton(/Heron Lakes/);
    await pressButton('Edit or delete');
    await chooseOption('2');

    await pressButton('Save tee time');

    await waitForServerBookings(device, [buildBooking({ players: 2 })]);
  });

  test('can be deleted', async () => {
    const device = createBookingDevice([buildBooking()]);
    await renderApp(device);
    await pressButton(/Heron Lakes/);
    await pressButton('Edit or delete');

    await pressButton('Delete tee time');
    await pressButton('Delete');

    await waitForServerBookings(device, []);
  });
});

describe('a partner account', () => {
  const LINK_STATUS = {
    providerName: 'TeeSheet',
    link: {
      accountName: 'mina',
      isExpired: false,
      skippedCount: 0,
      linkedAt: '2027-06-01T00:00:00Z',
      syncedAt: null,
    },
  };

  async function openLinkedTeeTimes(device, handleRefresh = () => LINK_STATUS) {
    device.api.addRoute('GET /booking-link', () => LINK_STATUS);
    device.api.addRoute('POST /booking-link/refresh', handleRefresh);
    await renderApp(device);
    await pressButton(/^Your tee times/);
  }

  test('is refreshed without a tap', async () => {
    const device = createBookingDevice();

    await openLinkedTeeTimes(device, () => {
      device.serverBookings.set('booking-1', buildBooking({ externalRef: 'TS-1' }));
      return LINK_STATUS;
    });

    expect(await screen.findByText('4 players · today')).toBeVisible();
  });

  test('keeps its tee times listed while the provider fails', async () => {
    await openLinkedTeeTimes(createBookingDevice([buildBooking({ externalRef: 'TS-1' })]), () =>
      throwApiError(503, 'BOOKING_PROVIDER_UNAVAILABLE'),
    );

    await screen.findByText(/isn't answering/);
    expect(screen.getByText('4 players · today')).toBeVisible();
  });

  test('takes its tee times with it when it is unlinked', async () => {
    const device = createBookingDevice([buildBooking({ externalRef: 'TS-1' })]);
    device.api.addRoute('DELETE /booking-link', () => device.serverBookings.clear());
    await openLinkedTeeTimes(device);

    await pressButton('Unlink account');
    await pressButton('Unlink');

    expect(await screen.findByText('No tee times yet')).toBeVisible();
  });

  test('is not offered without a provider', async () => {
    const device = createBookingDevice();
    device.api.addRoute('GET /booking-link', () => ({ providerName: null, link: null }));
    await renderApp(device);

    await pressButton(/^Your tee times/);

    await screen.findByText('No tee times yet');
    expect(screen.queryByText('Booking account')).toBeNull();
  });
});
