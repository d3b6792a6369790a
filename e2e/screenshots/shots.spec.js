import { getLineOfPlay } from '@pipit/domain/courses';
import { calculateBearingDeg } from '@pipit/domain/geometry';
import { createClubShots } from '@pipit/server/tests/support/shotFactories.js';
import { fetchSampleCourse, registerUser, signInSeasonUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import { startRound } from '../support/rounds.js';
import { captureScreen, holdRequests } from '../support/screenshots.js';
import { movePhone, RANGE_POSITION } from '../support/shots.js';

test('measuring a shot in a round', async ({ openPhone }) => {
  const user = await registerUser();
  const [tee, target] = getLineOfPlay((await fetchSampleCourse(user)).holes[0], 'White');
  const phone = await openPhone({ user, device: { position: tee } });
  await startRound(phone);
  await phone.pressButton('Measure');
  await captureScreen(phone, 'shots/ready');
  await phone.pressButton('Mark start');
  await movePhone(phone, 226, calculateBearingDeg(tee, target) + 2);
  await captureScreen(phone, 'shots/walking');
  await phone.pressButton('Mark landing');
  await phone.chooseOption('Dr');
  await captureScreen(phone, 'shots/choose-club');
  await phone.setDeviceState({ isAirplaneMode: true });
  await phone.pressButton('Save shot');
  await captureScreen(phone, 'shots/saved');
  await phone.pressButton('Shots');
  await captureScreen(phone, 'shots/list-offline');
});

test('measuring a shot without a round', async ({ openPhone }) => {
  const phone = await openPhone({ user: await registerUser() });
  await phone.pressButton(/^Measure a shot/);
  await captureScreen(phone, 'shots/finding-gps');
  await phone.pressButton('Shots');
  await captureScreen(phone, 'shots/list-empty');
  await phone.pressButton('Measure a shot');
  await phone.setDeviceState({ position: RANGE_POSITION, accuracyM: 30 });
  await phone.pressButton('Mark start');
  await captureScreen(phone, 'shots/weak-gps');
  await phone.pressButton('Mark anyway');
  await phone.setDeviceState({ accuracyM: 4 });
  await movePhone(phone, 143);
  await captureScreen(phone, 'shots/range');
  await movePhone(phone, 330);
  await captureScreen(phone, 'shots/too-long');
  await movePhone(phone, 470, 180);
  await phone.pressButton('Mark landing');
  await captureScreen(phone, 'shots/too-short');
  await phone.pressButton('Start over');
  await captureScreen(phone, 'shots/start-over');
});

test('measuring without location or a connection', async ({ openPhone }) => {
  const phone = await openPhone({
    user: await registerUser(),
    device: { locationPermission: 'denied', isAirplaneMode: true },
  });
  await phone.openTab('Stats');
  await phone.pressButton('Club bag');
  await captureScreen(phone, 'bag/error');
  await phone.pressButton('Back');
  await phone.pressButton('Measure a shot');
  await captureScreen(phone, 'shots/location-denied');
  await phone.pressButton('Shots');
  await captureScreen(phone, 'shots/list-error');
  await holdRequests(phone, '**/shots');
  await phone.pressButton('Retry');
  await captureScreen(phone, 'shots/list-loading');
});

test('shots of a season', async ({ openPhone }) => {
  const phone = await openPhone({ user: await signInSeasonUser() });
  await phone
    .getByRole('button', /Heron Lakes.*putts/)
    .first()
    .click();
  await phone.getByRole('heading', 'Longest shots').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(phone, 'shots/round-summary');
  await phone.pressButton(/^See all \d/);
  await captureScreen(phone, 'shots/list');
  await phone.getByRole('button', /^Dr /).first().click();
  await captureScreen(phone, 'shots/retag');
  await phone.pressButton('Delete shot');
  await captureScreen(phone, 'shots/delete');
});

test('club bag', async ({ openPhone }) => {
  const user = await registerUser();
  await createClubShots(user, 'Dr', [214, 222, 236]);
  await createClubShots(user, '3w', [198]);
  const phone = await openPhone({ user });
  await phone.pressButton(/^Check your bag/);
  await captureScreen(phone, 'bag/full');
  await phone.pressButton('Add a club');
  await phone.fillField('Name', '7i');
  await phone.pressButton('Add club');
  await captureScreen(phone, 'bag/add-duplicate');
  await phone.pressButton('Close');
  await phone.setDeviceState({ isAirplaneMode: true });
  await phone.pressButton(/^3w/);
  await captureScreen(phone, 'bag/edit-offline');
  await phone.pressButton('Retire club');
  await expect(phone.getByText('12 clubs in your bag')).toBeVisible();
  await phone.getByText(/^A retired club/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'bag/retired');
});
