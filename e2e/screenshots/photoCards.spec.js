import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { API_VERSION_HEADER } from '@pipit/domain/common';
import sharp from 'sharp';
import { expect, test } from '../support/phone.js';
import {
  listServerCards,
  openEditor,
  openSummary,
  registerPlayer,
  shareCard,
  takePhoto,
} from '../support/photoCards.js';
import {
  captureScreen,
  failRequests,
  holdRequests,
  LONG_COURSE_NAME,
} from '../support/screenshots.js';

const RENDER_DIRECTORY = path.join(import.meta.dirname, '../../screenshots/photo-card/rendered');
const FRAME_LABELS = ['Mascot', 'Classic', 'Big score', 'Minimal'];

const RENDER_CASES = [
  { name: 'no-photo' },
  { name: 'bright', photoScene: 'bright-portrait' },
  { name: 'dark', photoScene: 'dark-portrait' },
  {
    name: 'long-name-on-white',
    photoScene: 'mist-landscape',
    round: {
      courseName: LONG_COURSE_NAME,
      strokesByHole: [7, 6, 11, 4, 6, 5, 6, 7, 5, 6, 10, 7, 3, 6, 5, 4, 6, 8],
      scoringFormat: 'stableford',
      handicap: 36,
    },
  },
  {
    name: 'nine-holes',
    photoScene: 'sunset-landscape',
    round: {
      courseName: 'Kingfisher Valley Golf Club',
      startHole: 10,
      strokesByHole: [4, 3, 3, 1, 5, 4, 3, 4, 6],
    },
  },
];

async function waitForImages(phone) {
  await phone.page.waitForFunction(() =>
    [...globalThis.document.images].every((image) => image.complete),
  );
}

for (const { name, photoScene, round } of RENDER_CASES) {
  test(`rendered cards: ${name}`, async ({ openPhone }) => {
    const phone = await openEditor(openPhone, await registerPlayer(round));
    if (photoScene) {
      await takePhoto(phone, photoScene);
    }
    await waitForImages(phone);
    await captureScreen(phone, `photo-card/editor-${name}`);

    const images = [];
    for (const label of FRAME_LABELS) {
      await phone.chooseOption(label);
      images.push(await shareCard(phone));
    }
    await mkdir(RENDER_DIRECTORY, { recursive: true });
    await sharp(images, { join: { across: 2, shim: 24, background: '#8D96AA' } }).toFile(
      path.join(RENDER_DIRECTORY, `${name}.png`),
    );
  });
}

test('saving a photo card', async ({ openPhone }) => {
  const phone = await openEditor(openPhone, await registerPlayer(), {
    photoLibraryPermission: 'denied',
  });
  await phone.pressButton('Save');
  await captureScreen(phone, 'photo-card/save-denied');
  await phone.pressButton('Cancel');
  await phone.setDeviceState({ photoLibraryPermission: 'granted', isStorageFull: true });
  await phone.chooseOption('Classic');
  await phone.pressButton('Save');
  await expect(phone.getByText(/out of space/)).toBeVisible();
  await captureScreen(phone, 'photo-card/storage-full');
  await phone.setDeviceState({ isStorageFull: false });
  await phone.chooseOption('Big score');
  await phone.pressButton('Save');
  await expect(phone.getByText('Saved to your photos')).toBeVisible();
  await captureScreen(phone, 'photo-card/saved');
  await takePhoto(phone, 'sunset-portrait');
  await phone.pressButton('Back');
  await captureScreen(phone, 'photo-card/discard');
});

const SOURCE_STATES = {
  camera: {
    buttonName: 'Take a photo',
    states: {
      ready: {},
      denied: { cameraPermission: 'denied' },
      failed: { cameraState: 'failing' },
      missing: { cameraState: 'missing' },
    },
  },
  library: {
    buttonName: 'Choose a photo',
    states: {
      loading: { photoLibraryState: 'loading' },
      error: { photoLibraryState: 'failing' },
      empty: { photoLibraryState: 'empty' },
      full: {},
      limited: { photoLibraryPermission: 'limited' },
      denied: { photoLibraryPermission: 'denied' },
    },
  },
};

for (const [source, { buttonName, states }] of Object.entries(SOURCE_STATES)) {
  for (const [state, device] of Object.entries(states)) {
    test(`photo ${source}: ${state}`, async ({ openPhone }) => {
      const phone = await openEditor(openPhone, await registerPlayer(), device);
      await phone.pressButton(buttonName);
      await waitForImages(phone);
      await captureScreen(phone, `photo-card/${source}-${state}`);
    });
  }
}

test("a round's photo cards", async ({ openPhone }) => {
  const user = await registerPlayer();
  const phone = await openEditor(openPhone, user);
  await takePhoto(phone, 'sunset-landscape');
  await phone.page.route('**/photo-cards/*', (route) =>
    route.fulfill({
      status: 409,
      headers: { [API_VERSION_HEADER]: '1' },
      json: { error: { code: 'TOO_MANY_PHOTO_CARDS' } },
    }),
  );
  await Promise.all([phone.page.waitForResponse('**/photo-cards/*'), shareCard(phone)]);
  await failRequests(phone, '**/photo-cards/*');
  await phone.chooseOption('Big score');
  await shareCard(phone);
  await phone.pressButton('Back');
  await phone.getByRole('button', 'Delete round').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'photo-card/on-summary');
  await phone.pressButton(/^Mascot scorecard/);
  await captureScreen(phone, 'photo-card/stored-refused');
  await phone.pressButton('Back');
  await phone.pressButton(/^Big score scorecard/);
  await captureScreen(phone, 'photo-card/stored-waiting');
  await phone.pressButton('Delete');
  await captureScreen(phone, 'photo-card/delete');
});

test('a photo card from another phone', async ({ openPhone }) => {
  const user = await registerPlayer();
  await shareCard(await openEditor(openPhone, user));
  await expect.poll(() => listServerCards(user)).toHaveLength(1);
  const phone = await openPhone({ user });
  await failRequests(phone, '**/image');
  await openSummary(phone, user);
  await phone.pressButton('Mascot scorecard');
  await expect(phone.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen(phone, 'photo-card/stored-error');
  await holdRequests(phone, '**/image');
  await phone.pressButton('Retry');
  await captureScreen(phone, 'photo-card/stored-loading');
});
