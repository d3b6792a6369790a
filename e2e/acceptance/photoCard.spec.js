import { createRange, sumBy } from '@pipit/domain/common';
import { createRound, putScore } from '@pipit/server/tests/support/factories.js';
import sharp from 'sharp';
import { registerUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import {
  listServerCards,
  openEditor,
  openSummary,
  registerPlayer,
  shareCard,
  takePhoto,
} from '../support/photoCards.js';

// Antialiasing and JPEG noise stay below this mean difference of gray levels. Another digit does not.
const MAX_GRAY_DIFFERENCE = 16;

function getEditorCard(phone) {
  return phone.getByRole('img', /scorecard:/);
}

/** Returns the mean gray difference between `image` and the editor's card, within its element `part`. */
async function compareWithEditor(phone, image, part = getEditorCard(phone)) {
  const cardBox = await getEditorCard(phone).boundingBox();
  const partBox = await part.boundingBox();
  const readGrayLevels = (input) =>
    sharp(input)
      .resize(Math.round(cardBox.width), Math.round(cardBox.height), { fit: 'fill' })
      .extract({
        left: Math.round(partBox.x - cardBox.x),
        top: Math.round(partBox.y - cardBox.y),
        width: Math.round(partBox.width),
        height: Math.round(partBox.height),
      })
      .grayscale()
      .raw()
      .toBuffer();

  const expected = await readGrayLevels(await getEditorCard(phone).screenshot());
  const actual = await readGrayLevels(image);
  const differenceSum = sumBy([...actual.keys()], (index) =>
    Math.abs(actual[index] - expected[index]),
  );
  return differenceSum / actual.length;
}

/** Moves one finger along each of `paths`, `[startX, endX]`, at a height of `y`. */
async function moveFingers(phone, y, paths) {
  const devTools = await phone.page.context().newCDPSession(phone.page);
  for (const step of createRange(0, 10)) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / 10,
        y,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('check 11: a mascot photo scorecard shows the total and shares through the share sheet', async ({
  openPhone,
}) => {
  const user = await registerUser();
  const round = await createRound(user);
  await Promise.all(
    createRange(1, 17).map((number) => putScore(user, round.id, number, { strokes: 5 })),
  );
  const phone = await openPhone({ user });
  await phone.pressButton('Resume round');
  await phone.pressButton('4 strokes');
  await phone.pressButton('Finish round');

  await phone.pressButton('Photo scorecard');
  await takePhoto(phone, 'bright-portrait');
  await phone.chooseOption('Mascot');
  const image = await shareCard(phone);

  const total = getEditorCard(phone).getByText('89', { exact: true });
  expect(await sharp(image).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1350,
  });
  expect(await compareWithEditor(phone, image, total)).toBeLessThan(MAX_GRAY_DIFFERENCE);
});

test('a card that is saved and shared offline uploads once, and shows on another phone', async ({
  openPhone,
}) => {
  const user = await registerPlayer();
  const phone = await openEditor(openPhone, user);
  await phone.setDeviceState({ isAirplaneMode: true });
  await phone.pressButton('Choose a photo');
  await phone.pressButton('Photo 3');
  await phone.pressButton('Save');
  await expect(phone.getByText('Saved to your photos')).toBeVisible();
  await shareCard(phone);

  await phone.restartApp();
  await phone.setDeviceState({ isAirplaneMode: false });

  await expect.poll(() => listServerCards(user)).toHaveLength(1);
  const otherPhone = await openPhone({ user });
  await openSummary(otherPhone, user);
  await otherPhone.pressButton('Mascot scorecard');
  expect((await sharp(await shareCard(otherPhone)).metadata()).width).toBe(1080);
});

test('the image is the same in the dark theme with large text on a small phone', async ({
  openPhone,
}) => {
  const user = await registerPlayer();
  const expected = await shareCard(await openEditor(openPhone, user));
  const phone = await openEditor(openPhone, user, { textSizePercent: 130 });
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.setViewportSize({ width: 360, height: 640 });

  const image = await shareCard(phone);

  expect(image.equals(expected)).toBe(true);
});

test('a drag stops at the edge of the photo', async ({ openPhone }) => {
  const phone = await openEditor(openPhone, await registerPlayer());
  await takePhoto(phone, 'sunset-landscape');

  await moveFingers(phone, 250, [[40, 360]]);

  const { x: cardX } = await getEditorCard(phone).boundingBox();
  const photo = phone.page.getByTestId('card-photo');
  await expect.poll(async () => (await photo.boundingBox()).x).toBeCloseTo(cardX, 1);
});

test('the image has the zoom of a pinch', async ({ openPhone }) => {
  const phone = await openEditor(openPhone, await registerPlayer());
  await takePhoto(phone, 'sunset-landscape');
  const unzoomedImage = await shareCard(phone);

  await moveFingers(phone, 360, [
    [170, 40],
    [220, 350],
  ]);
  const zoomedImage = await shareCard(phone);

  expect(await compareWithEditor(phone, unzoomedImage)).toBeGreaterThan(MAX_GRAY_DIFFERENCE);
  expect(await compareWithEditor(phone, zoomedImage)).toBeLessThan(MAX_GRAY_DIFFERENCE);
});
