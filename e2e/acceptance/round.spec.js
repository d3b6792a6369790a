import { createRange } from '@pipit/domain/common';
import { createEvent } from '@pipit/server/tests/support/eventFactories.js';
import { createFinishedRound, UPDATED_AT } from '@pipit/server/tests/support/factories.js';
import pg from 'pg';
import { fetchSampleCourse, getBackend, registerUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import {
  getApproachPosition,
  openRoundSetup,
  scoreHoleFromMap,
  startRound,
} from '../support/rounds.js';

/** Opens the app for a new player in meters, `distanceM` short of a Heron Lakes green. */
async function openPhoneOnCourse(openPhone, { holeNumber = 1, distanceM = 150 } = {}) {
  const user = await registerUser();
  await user.api.patch('/me').send({ units: 'm' });
  const { holes } = await fetchSampleCourse(user);
  const phone = await openPhone({
    user,
    device: { position: getApproachPosition(holes[holeNumber - 1], distanceM) },
  });
  return { user, phone };
}

async function fetchLatestRound(user) {
  const [summary] = (await user.api.get('/rounds')).body.items;
  return summary && (await user.api.get(`/rounds/${summary.id}`)).body;
}

/** Removes the rounds of `user` without a tombstone, as restoring an earlier backup does. */
async function eraseRounds(user) {
  const pool = new pg.Pool({ connectionString: getBackend().databaseUrl });
  await pool.query('DELETE FROM event_entries WHERE user_id = $1', [user.id]);
  await pool.query('DELETE FROM rounds WHERE user_id = $1', [user.id]);
  await pool.end();
}

async function dragTarget({ page }, offsetY) {
  const box = await page.getByTestId('target').boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + offsetY, { steps: 4 });
  await page.mouse.up();
}

test('check 1: a new account sees "No rounds yet" and Start round', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.pressButton('Create account');
  await phone.fillField('Name', 'Lena Fischer');
  await phone.fillField('Email', `${crypto.randomUUID()}@example.com`);
  await phone.fillField('Password', 'a long password');
  await phone.pressButton('Create account');

  await expect(phone.getByText('No rounds yet')).toBeVisible();
  await expect(phone.getByRole('button', 'Start round')).toBeVisible();
});

test('check 2: 150 m from the green center reads 150 m, or 164 yd', async ({ openPhone }) => {
  const { phone } = await openPhoneOnCourse(openPhone);

  await startRound(phone);
  await expect(phone.getByLabel('Center 150 m')).toBeVisible();

  await phone.pressButton('Leave the map');
  await phone.openTab('Settings');
  await phone.chooseOption('Yards');
  await phone.openTab('Home');
  await phone.pressButton('Resume round');
  await expect(phone.getByLabel('Center 164 yd')).toBeVisible();
});

test('check 3: a target 140 m away and 10 m higher plays 150 m, offline', async ({ openPhone }) => {
  // The last 140 m of hole 2 rise by 10 m.
  const { phone } = await openPhoneOnCourse(openPhone, { holeNumber: 2, distanceM: 140 });
  await startRound(phone);
  await phone.pressButton('Next hole');
  await phone.setDeviceState({ isAirplaneMode: true });
  await expect(phone.getByLabel('Plays like 150 m')).toBeVisible();

  await dragTarget(phone, 200);
  await expect(phone.getByLabel(/^To target \d\d m$/)).toBeVisible();
  await dragTarget(phone, -200);

  await expect(phone.getByLabel('To target 140 m')).toBeVisible();
  await expect(phone.getByLabel('Target plays like 150 m')).toBeVisible();
});

test('check 4: four putts with three strokes shows an error and is not saved', async ({
  openPhone,
}) => {
  const { user, phone } = await openPhoneOnCourse(openPhone);
  await startRound(phone);
  await phone.pressButton('Score');

  await phone.pressButton('3 strokes');
  await phone.pressButton('4 putts');

  await expect(phone.getByText("Putts can't be more than strokes.")).toBeVisible();
  await expect(phone.getByText('Synced')).toBeVisible();
  expect((await fetchLatestRound(user)).scores).toMatchObject([{ strokes: 3, putts: null }]);
});

test('competition mode hides elevation and the adjusted distance', async ({ openPhone }) => {
  const { phone } = await openPhoneOnCourse(openPhone);
  await openRoundSetup(phone);

  await phone.getByRole('switch', 'Competition mode').click();
  await phone.pressButton('Start round');
  await expect(phone.getByLabel('Center 150 m')).toBeVisible();
  await dragTarget(phone, 60);

  await expect(phone.getByLabel(/^To target/)).toBeVisible();
  await expect(phone.getByLabel(/plays like|uphill|downhill/i)).toHaveCount(0);
});

test('18 holes played in airplane mode, with a restart, reach the server', async ({
  openPhone,
}) => {
  const { user, phone } = await openPhoneOnCourse(openPhone);
  await openRoundSetup(phone);
  await phone.setDeviceState({ isAirplaneMode: true });
  await phone.restartApp();

  await startRound(phone);
  for (const holeNumber of createRange(1, 17)) {
    await scoreHoleFromMap(phone, 5);
    await expect(phone.getByRole('heading', `Hole ${holeNumber + 1}`)).toBeVisible();
  }
  await phone.pressButton('Score');
  await phone.pressButton('5 strokes');
  await expect(phone.getByText('90 thru 18')).toBeVisible();
  await phone.restartApp();
  await phone.pressButton('Resume round');
  await phone.pressButton('Score');
  await phone.pressButton('Finish round');
  await expect(phone.getByLabel('Total 90, +18')).toBeVisible();
  expect(await fetchLatestRound(user)).toBeUndefined();

  await phone.setDeviceState({ isAirplaneMode: false });

  await expect(phone.getByText('Synced')).toBeVisible();
  expect(await fetchLatestRound(user)).toMatchObject({
    status: 'finished',
    scores: Array(18).fill({ strokes: 5 }),
  });
});

test('an event round that the server has lost returns to the leaderboard with its guest', async ({
  openPhone,
}) => {
  const user = await registerUser();
  const event = await createEvent(user);
  const round = await createFinishedRound(user, {
    courseId: event.courseId,
    eventId: event.id,
    guests: [{ id: 'ana', displayName: 'Ana' }],
  });
  await user.api
    .put(`/rounds/${round.id}/guests/ana/scores/1`)
    .send({ strokes: 3, updatedAt: UPDATED_AT });
  const phone = await openPhone({ user });
  await phone.pressButton(/18 holes/);
  await expect(phone.getByLabel('Total 90, +18')).toBeVisible();
  await eraseRounds(user);

  await phone.restartApp();

  await expect
    .poll(async () => (await user.api.get(`/events/${event.id}/leaderboard`)).body.rows)
    .toMatchObject([
      { displayName: 'Ana', toPar: -1 },
      { userId: user.id, toPar: 18 },
    ]);
});

test('a flyover plays from the hole map', async ({ openPhone }) => {
  const { phone } = await openPhoneOnCourse(openPhone);
  await startRound(phone);

  await phone.pressButton('Play flyover');

  await expect
    .poll(() => phone.page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});
