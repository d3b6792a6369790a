import { readFile } from 'node:fs/promises';
import { listBookings } from '@pipit/server/tests/integration/bookings/factories.js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { registerUser } from '../support/backend.js';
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

// Without the override, the reader downloads its WebAssembly module from a CDN.
test.beforeAll(async () => {
  const wasmUrl = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmUrl) } });
});

test.beforeEach(waitUntilDateIsStable);

/** Returns the values of the dark-on-light Code 128 symbols in a screenshot of `phone`. */
async function decodeScreen(phone) {
  const symbols = await readBarcodes(await phone.page.screenshot(), {
    formats: ['Code128'],
    tryInvert: false,
  });
  return symbols.map((symbol) => symbol.text);
}

test('check 12: the Check-in screen explains that a course has no check-in', async ({
  openPhone,
}) => {
  const user = await registerReturningUser();
  await bookSampleCourse(user, 'larchHillId');
  const phone = await openPhone({ user });

  await phone.pressButton(/^Check in/);

  await expect(phone.getByText('Check-in is unavailable')).toBeVisible();
  await expect(phone.getByText(/^Larch Hill doesn't offer check-in/)).toBeVisible();
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
]) {
  test(`a reader decodes the pass in the dark theme at ${viewport.width} pt`, async ({
    openPhone,
  }) => {
    const user = await registerUser();
    const { pass } = await bookSampleCourse(user, 'heronLakesId');
    const phone = await openPhone({ user });
    await phone.page.setViewportSize(viewport);
    await phone.page.emulateMedia({ colorScheme: 'dark' });

    await phone.pressButton('Check in');

    await expect.poll(() => decodeScreen(phone)).toEqual([pass.barcode]);
  });
}

test('a scan turns the pass to "Checked in", which leads to a prefilled round', async ({
  openPhone,
}) => {
  const user = await registerUser();
  const { pass } = await bookSampleCourse(user, 'heronLakesId');
  const phone = await openPhone({ user });
  await phone.pressButton('Check in');
  await expect(phone.getByText(/^Valid until/)).toBeVisible();

  await scanBarcode(pass.barcode);

  await expect(phone.getByRole('heading', 'Checked in')).toBeVisible();
  await phone.pressButton('Start round');
  await expect(phone.getByText(/^Tee time 8:24\sAM · 4 players$/)).toBeVisible();
});

test("a linked account's next tee time shows on Home", async ({ openPhone }) => {
  const user = await registerUser();
  const phone = await openPhone({ user });
  await phone.pressButton(/^Your tee times/);
  await linkPartner(phone, user.email);
  await expect(phone.getByText('Larch Hill')).toBeVisible();

  await phone.pressButton('Back');

  await expect(phone.getByRole('button', /Heron Lakes 4 players · today/)).toBeVisible();
});

test('a failing provider leaves manual setup available', async ({ openPhone }) => {
  const user = await registerUser();
  await setProviderMode(user.email, 'failing');
  const phone = await openPhone({ user });
  await phone.pressButton(/^Your tee times/);
  await linkPartner(phone, user.email);

  await phone.pressButton('Add tee time');
  await chooseBookingCourse(phone, 'Gorse Point Links');
  await phone.pressButton('Save tee time');

  await expect
    .poll(() => listBookings(user))
    .toMatchObject([{ courseName: 'Gorse Point Links', players: 4 }]);
});

test('a tee time at a course that was added offline uploads on reconnect', async ({
  openPhone,
}) => {
  const user = await registerUser();
  const phone = await openPhone({ user, device: { isAirplaneMode: true } });
  await phone.pressButton(/^Your tee times/);
  await phone.pressButton('Add a tee time');
  await phone.pressButton(/^Course:/);
  await phone.pressButton('Add a course');
  await phone.fillField('Course name', 'Fern Valley');
  await phone.pressButton('Save course');
  await phone.pressButton('Save tee time');
  await expect(phone.getByText('Saved on this phone')).toBeVisible();

  await phone.setDeviceState({ isAirplaneMode: false });

  await expect.poll(() => listBookings(user)).toMatchObject([{ courseName: 'Fern Valley' }]);
});
