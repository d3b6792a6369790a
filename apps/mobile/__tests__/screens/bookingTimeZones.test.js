import { act, screen } from '@testing-library/react-native';
import {
  buildBooking,
  createBookingDevice,
  setUpTokyoMorning,
} from '../support/fakeBookingRoutes.js';
import { COURSE } from '../support/fixtures.js';
import { chooseOption, fillField, pressButton, renderApp } from '../support/renderApp.js';

const UNKNOWN_TIME_ZONE = 'Asia/Kolkata';
const { DateTimeFormat } = Intl;

setUpTokyoMorning();

// Like Hermes on iOS, which lacks some IANA names and accepts no offset.
beforeEach(() => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if ([UNKNOWN_TIME_ZONE, '+05:30'].includes(options?.timeZone)) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
});

/** Returns a device with a booking today at 08:24 in India, unless `hasBooking` is false. */
function createIndianDevice({ hasBooking = true } = {}) {
  const booking = buildBooking({
    teeTime: '2027-06-12T02:54:00.000Z',
    timeZone: UNKNOWN_TIME_ZONE,
    utcOffset: '+05:30',
  });
  booking.pass.validUntil = '2027-06-12T18:29:59.999Z';

  const device = createBookingDevice(hasBooking ? [booking] : []);
  device.api.addRoute('GET /courses/:id', () => ({ ...COURSE, timeZone: UNKNOWN_TIME_ZONE }));
  return device;
}

describe('a course in a time zone that the phone does not know', () => {
  test("shows its tee time on Home, on the course's clock", async () => {
    await renderApp(createIndianDevice());

    expect(await screen.findByText(/^0?8.24$/)).toBeVisible();
  });

  test('has a pass that is valid until midnight at the course', async () => {
    await renderApp(createIndianDevice());

    await pressButton('Check in');

    expect(await screen.findByText(/^Valid until (11|23).59.* today$/)).toBeVisible();
  });

  test('accepts a new tee time offline', async () => {
    const device = createIndianDevice({ hasBooking: false });
    await renderApp(device);
    await pressButton(/^Your tee times/);
    await pressButton('Add a tee time');
    await pressButton(/^Course:/);
    await fillField('Course or town', 'Heron');
    await pressButton(/Heron Lakes/);
    await screen.findByRole('button', { name: 'Course: Heron Lakes' });
    await act(() => device.setOnline(false));

    await pressButton('Save tee time');

    expect(await screen.findByText(/^0?9.00$/)).toBeVisible();
  });

  test('keeps the date and time of an edited tee time', async () => {
    const device = createIndianDevice();
    await renderApp(device);
    await pressButton(/Heron Lakes/);
    await pressButton('Edit or delete');
    await chooseOption('2');

    await pressButton('Save tee time');
    await screen.findByText(/^2 players/);

    expect(device.api.listRequests('PUT /bookings/:id')).toMatchObject([
      { body: { date: '2027-06-12', time: '08:24' } },
    ]);
  });
});
