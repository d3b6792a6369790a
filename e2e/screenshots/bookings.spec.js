import { getSampleDate, SAMPLE_TIME_ZONE } from '@pipit/dev/standIns/fakeBookingProvider.js';
import { API_VERSION_HEADER } from '@pipit/domain/common';
import { createDatabase } from '@pipit/server/lib/database.js';
import { enableCheckin } from '@pipit/server/services/checkins.keys.service.js';
import { createBooking } from '@pipit/server/tests/integration/bookings/factories.js';
import { createCourse } from '@pipit/server/tests/support/factories.js';
import { getBackend, registerUser, signInSeasonUser } from '../support/backend.js';
import {
  bookSampleCourse,
  chooseBookingCourse,
  linkPartner,
  registerReturningUser,
  scanBarcode,
  setProviderMode,
  waitUntilDateIsStable,
} from '../support/bookings.js';
import { expect, test } from '../support/phone.js';
import {
  captureScreen,
  failRequests,
  holdRequests,
  LONG_COURSE_NAME,
} from '../support/screenshots.js';

test.beforeEach(waitUntilDateIsStable);

/** Captures the screen as `name` once it shows `text`. */
async function captureWithText(phone, text, name) {
  await expect(phone.getByText(text).last()).toBeVisible();
  await captureScreen(phone, name);
}

test('a tee time added by hand', async ({ openPhone }) => {
  const phone = await openPhone({ user: await registerUser() });
  await phone.pressButton(/^Your tee times/);
  await captureWithText(phone, 'No tee times yet', 'bookings/empty');
  await phone.pressButton('Add a tee time');
  await phone.pressButton('Save tee time');
  await captureScreen(phone, 'bookings/form-invalid');
  await chooseBookingCourse(phone, 'Heron Lakes');
  await captureWithText(phone, /get a pass/, 'bookings/form');
  await phone.setDeviceState({ isAirplaneMode: true });
  await phone.pressButton('Save tee time');
  await captureWithText(phone, 'Saved on this phone', 'bookings/offline');
  await phone.pressButton(/Heron Lakes/);
  await captureScreen(phone, 'bookings/actions');
  await phone.pressButton('Check in');
  await captureWithText(phone, "Your pass isn't ready yet", 'checkin/pending');
  await phone.pressButton('Back');
  await phone.pressButton(/Heron Lakes/);
  await phone.pressButton('Edit or delete');
  await phone.pressButton('Delete tee time');
  await captureScreen(phone, 'bookings/delete');
});

test('a partner account', async ({ openPhone }) => {
  const login = 'priya@example.com';
  const phone = await openPhone({ user: await registerUser() });
  const refreshInMode = async (mode) => {
    await setProviderMode(login, mode);
    await phone.pressButton('Refresh tee times');
  };
  await setProviderMode(login, 'failing');
  await phone.pressButton(/^Your tee times/);
  await linkPartner(phone, login);
  await captureWithText(phone, /isn't answering/, 'bookings/link-failed');
  await setProviderMode(login, 'normal');
  await phone.pressButton('Link account');
  await captureWithText(phone, 'Larch Hill', 'bookings/linked');
  await refreshInMode('moved');
  await captureWithText(phone, /^Moved from/, 'bookings/moved');
  await refreshInMode('unknownCourse');
  await captureWithText(phone, /couldn't find the course/, 'bookings/unknown-course');
  await refreshInMode('cancelled');
  await captureWithText(phone, 'Cancelled', 'bookings/cancelled');
  await refreshInMode('failing');
  await captureWithText(phone, /isn't answering/, 'bookings/refresh-failed');
  await refreshInMode('expired');
  await captureWithText(phone, 'Link again', 'bookings/link-expired');
  await phone.pressButton('Unlink account');
  await captureScreen(phone, 'bookings/unlink');
});

test('a tee time cancelled on its day', async ({ openPhone }) => {
  const user = await registerReturningUser();
  const booking = await bookSampleCourse(user, 'heronLakesId');
  const phone = await openPhone({ user });
  // A provider can cancel only before the tee time, so a real cancellation depends on the hour.
  await phone.page.route('**/bookings', (route) =>
    route.fulfill({
      headers: { [API_VERSION_HEADER]: '1' },
      json: { items: [{ ...booking, status: 'cancelled', pass: null }] },
    }),
  );
  await phone.restartApp();
  await captureWithText(phone, /was cancelled/, 'bookings/home-cancelled');
  await phone.pressButton(/^Check in/);
  await captureWithText(phone, 'Your tee time was cancelled', 'checkin/cancelled');
});

test('a pass on its day', async ({ openPhone }) => {
  const user = await registerReturningUser();
  const { pass } = await bookSampleCourse(user, 'heronLakesId');
  const phone = await openPhone({ user });
  await captureWithText(phone, 'Next tee time', 'bookings/home-today');
  await phone.pressButton('Check in');
  await captureScreen(phone, 'checkin/pass');
  await phone.setDeviceState({ isAirplaneMode: true });
  await captureScreen(phone, 'checkin/offline');
  await phone.setDeviceState({ isAirplaneMode: false });
  await scanBarcode(pass.barcode);
  await captureWithText(phone, 'Checked in', 'checkin/checked-in');
  await phone.pressButton(/^Your points/);
  await captureWithText(phone, 'History', 'points/first');
});

test('a later pass with a 60-character course name', async ({ openPhone }) => {
  const user = await registerReturningUser();
  const { id: courseId } = await createCourse(user, { name: LONG_COURSE_NAME });
  const database = createDatabase(getBackend(), console);
  await enableCheckin({ database }, courseId).finally(database.close);
  await createBooking(user, {
    courseId,
    date: getSampleDate(7),
    time: '12:48',
    timeZone: SAMPLE_TIME_ZONE,
  });
  const phone = await openPhone({ user });
  await captureWithText(phone, 'Next tee time', 'bookings/home-long-name');
  await phone.pressButton(/Middlesborough/);
  await phone.pressButton('View pass');
  await captureScreen(phone, 'checkin/upcoming');
  await phone.pressButton('Back');
  await phone.pressButton(/^Check in/);
  await captureWithText(phone, 'No tee time today', 'checkin/no-booking');
});

for (const [name, sampleKey, dayCount, title] of [
  ['unsupported', 'larchHillId', 0, 'Check-in is unavailable'],
  ['expired', 'heronLakesId', -1, 'Your pass has expired'],
]) {
  test(`check-in that is ${name}`, async ({ openPhone }) => {
    const user = await registerReturningUser();
    await bookSampleCourse(user, sampleKey, dayCount);
    const phone = await openPhone({ user });
    await phone.pressButton(/^Check in/);
    await captureWithText(phone, title, `checkin/${name}`);
  });
}

async function openPoints(phone) {
  await phone.openTab('Settings');
  await phone.pressButton('Points');
}

test('points from Settings', async ({ openPhone }) => {
  const phone = await openPhone({ user: await signInSeasonUser() });
  await openPoints(phone);
  await captureWithText(phone, 'History', 'points/season');
  await phone.setDeviceState({ isAirplaneMode: true });
  await captureScreen(phone, 'points/offline');

  const newPhone = await openPhone({ user: await registerUser() });
  await openPoints(newPhone);
  await captureWithText(newPhone, 'No points yet', 'points/empty');
});

for (const [directory, urlPattern, openScreen] of [
  ['bookings', '**/bookings', (phone) => phone.pressButton(/^Your tee times/)],
  ['checkin', '**/bookings', (phone) => phone.pressButton(/^Check in/)],
  ['points', '**/checkins', openPoints],
]) {
  test(`loading and error states of ${directory}`, async ({ openPhone }) => {
    const user = await signInSeasonUser();
    const phone = await openPhone({ user, device: { isAirplaneMode: true } });
    await holdRequests(phone, urlPattern);
    await phone.setDeviceState({ isAirplaneMode: false });
    await openScreen(phone);
    await captureScreen(phone, `${directory}/loading`);
    await failRequests(phone, urlPattern);
    await phone.restartApp();
    await openScreen(phone);
    await captureWithText(phone, /^Can't load/, `${directory}/error`);
  });
}
