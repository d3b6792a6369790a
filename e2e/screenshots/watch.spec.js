import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createRound, putScore } from '@pipit/server/tests/support/factories.js';
import sharp from 'sharp';
import { getBackend, registerUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import { getApproachPosition } from '../support/rounds.js';
import { captureScreen } from '../support/screenshots.js';
import { createSampleRound, openWatch } from '../support/watch.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots/watch');

/** Writes the watch's screens side by side, once one of them shows `expectedText`. */
async function captureWatch(watch, name, expectedText) {
  await expect(watch.getByText(expectedText).first()).toBeVisible();
  const images = [];
  for (const screen of await watch.panel.locator('.watch').all()) {
    images.push(await screen.screenshot());
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const sheet =
    images.length === 1
      ? sharp(images[0])
      : sharp(images, { join: { across: 2, shim: 8, background: '#FFFFFF' } });
  await sheet.toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

test('watch during a round', async ({ openPhone }) => {
  const user = await registerUser();
  const { course } = await createSampleRound(user);
  const position = getApproachPosition(course.holes[0], 150);
  const watch = await openWatch(
    await openPhone({ user, device: { position, movesToEachTee: false } }),
  );
  await captureWatch(watch, 'hole', /^Plays/);
  await watch.setDeviceState({ isWatchInRange: false });
  await watch.pressButton('More strokes', 6);
  await watch.pressButton('More putts', 2);
  await captureWatch(watch, 'waiting-to-sync', 'waiting to sync');
  await watch.setDeviceState({ isWatchInRange: true, accuracyM: 30 });
  await captureWatch(watch, 'weak-gps', 'Weak GPS');
  await watch.setDeviceState({ position: null });
  await captureWatch(watch, 'finding-gps', 'Finding GPS');
  await watch.setDeviceState({ watchGps: 'denied' });
  await watch.pressButton('Next hole', 17);
  await captureWatch(watch, 'permission-denied', 'Location off');
});

test('watch without a round', async ({ openPhone }) => {
  const watch = await openWatch(await openPhone({ user: await registerUser() }));
  await captureWatch(watch, 'no-round', 'No round');
});

test('watch on a course without a map, and a rejected entry', async ({ openPhone }) => {
  const user = await registerUser();
  const round = await createRound(user);
  const phone = await openPhone({ user });
  const watch = await openWatch(phone);
  await captureWatch(watch, 'no-map', 'No distances');

  await watch.setDeviceState({ isWatchInRange: false });
  await watch.pressButton('More putts', 4);
  await putScore(user, round.id, 1, { strokes: 3 }).expect(200);
  await phone.page.goto(`${getBackend().url}/preview/phone.html`);
  await phone.pressButton('Resume round');
  await expect(phone.getByText('−1').first()).toBeVisible();
  await phone.setDeviceState({ isWatchInRange: true });
  await expect(phone.getByText(/^Not saved from your watch/).last()).toBeVisible();
  await captureScreen(phone, 'watch/rejected-entry');
});
