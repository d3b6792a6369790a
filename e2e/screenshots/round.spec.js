import { getTeePoint } from '@pipit/domain/courses';
import { createRound, putScore } from '@pipit/server/tests/support/factories.js';
import { fetchSampleCourse, registerUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import {
  getApproachPosition,
  openRoundSetup,
  scoreHoleFromMap,
  startRound,
} from '../support/rounds.js';
import { captureScreen, failRequests, holdRequests } from '../support/screenshots.js';

async function openPhoneOnFirstTee(openPhone) {
  const user = await registerUser({ displayName: 'Priya Nair' });
  const course = await fetchSampleCourse(user);
  const phone = await openPhone({
    user,
    device: { position: getTeePoint(course.holes[0], 'White') },
  });
  return { user, course, phone };
}

test('hole map', async ({ openPhone }) => {
  const { course, phone } = await openPhoneOnFirstTee(openPhone);
  await startRound(phone);
  await captureScreen(phone, 'map/tee');
  await phone.setDeviceState({ position: getApproachPosition(course.holes[0], 130) });
  await captureScreen(phone, 'map/approach');
  await phone.setDeviceState({ accuracyM: 30 });
  await captureScreen(phone, 'map/weak-gps');
  await phone.setDeviceState({ accuracyM: 4, position: getTeePoint(course.holes[1], 'White') });
  await captureScreen(phone, 'map/next-tee');
  await phone.pressButton('Go to hole 2');
  await phone.pressButton('Next hole');
  await phone.setDeviceState({ position: { lat: 0, lng: 0 } });
  await captureScreen(phone, 'map/from-the-tee');
  await phone.setDeviceState({ locationPermission: 'denied', isSettingsOpen: true });
  await phone.setDeviceState({ isSettingsOpen: false });
  await captureScreen(phone, 'map/location-denied');
});

test('competition mode, and a round started by mistake', async ({ openPhone }) => {
  const { phone } = await openPhoneOnFirstTee(openPhone);
  await openRoundSetup(phone);
  await phone.getByRole('switch', 'Competition mode').check();
  await captureScreen(phone, 'setup/competition-mode');
  await phone.pressButton('Start round');
  await phone.pressButton('Zoom to the green');
  await captureScreen(phone, 'map/green-competition-mode');
  await phone.pressButton('Score');
  await phone.pressButton('End round early');
  await captureScreen(phone, 'scorecard/discard');
  await phone.pressButton('Discard round');
  await expect(phone.getByText('No rounds yet')).toBeVisible();
});

test('a refused score', async ({ openPhone }) => {
  const { phone } = await openPhoneOnFirstTee(openPhone);
  await phone.page.route('**/scores/1', (route) => route.continue({ postData: '{}' }));
  await failRequests(phone, '**/scores/2');
  await startRound(phone);
  await scoreHoleFromMap(phone, 5);
  await scoreHoleFromMap(phone, 4);
  await phone.pressButton('Leave the map');
  await captureScreen(phone, 'home/refused-score');
  await phone.pressButton('Review');
  await captureScreen(phone, 'sync/pending');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.pressButton('Sync now');
  await expect(phone.getByText('Everything is synced')).toBeVisible();
  await captureScreen(phone, 'sync/synced');
});

test('hole map without its course', async ({ openPhone }) => {
  const { user, course, phone } = await openPhoneOnFirstTee(openPhone);
  await expect(phone.getByText('No rounds yet')).toBeVisible();
  await createRound(user, { courseId: course.id, teeSet: 'White' });
  await failRequests(phone, `**/courses/${course.id}`);
  await phone.restartApp();
  await phone.pressButton('Resume round');
  await captureScreen(phone, 'map/error');
});

test('flyover', async ({ openPhone }) => {
  const { phone } = await openPhoneOnFirstTee(openPhone);
  await startRound(phone);
  await phone.setDeviceState({ isAirplaneMode: true });
  await phone.pressButton('Play flyover');
  await captureScreen(phone, 'flyover/offline');
  await failRequests(phone, '**/video');
  await phone.setDeviceState({ isAirplaneMode: false });
  await expect(phone.getByText("Can't play this flyover")).toBeVisible();
  await captureScreen(phone, 'flyover/error');
  await holdRequests(phone, '**/video');
  await phone.pressButton('Retry');
  await captureScreen(phone, 'flyover/loading');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(phone.getByLabel('Loading the flyover')).toBeHidden();
  await captureScreen(phone, 'flyover/playing');
});

test('scorecard', async ({ openPhone }) => {
  const user = await registerUser();
  const course = await fetchSampleCourse(user);
  const round = await createRound(user, { courseId: course.id, teeSet: 'White' });
  for (const [index, toPar] of [0, 1, -1, 0, 1, 2, 0, 1, 0, 0, 1].entries()) {
    await putScore(user, round.id, index + 1, {
      strokes: round.holes[index].par + toPar,
      putts: 2,
    });
  }
  const phone = await openPhone({ user });
  await expect(phone.getByText('Round in progress')).toBeVisible();
  await captureScreen(phone, 'home/active-round');
  await phone.pressButton('Resume round');
  await captureScreen(phone, 'map/finding-gps');
  await phone.pressButton('Score');
  await phone.pressButton('5 strokes');
  await phone.pressButton('2 putts');
  await captureScreen(phone, 'scorecard/solo');
  await phone.setDeviceState({ isAirplaneMode: true });
  await phone.pressButton('3 strokes');
  await phone.pressButton('4 putts');
  await captureScreen(phone, 'scorecard/invalid-offline');
  await phone.pressButton('Other number of strokes');
  await captureScreen(phone, 'scorecard/other-strokes');
  await phone.pressButton('Close');
  await phone.pressButton('End round early');
  await captureScreen(phone, 'scorecard/incomplete');
  await phone.pressButton('Abandon round');
  await captureScreen(phone, 'summary/abandoned');
});

test('group play', async ({ openPhone }) => {
  const { phone } = await openPhoneOnFirstTee(openPhone);
  await openRoundSetup(phone);
  await captureScreen(phone, 'setup/default');
  await phone.chooseOption('Stableford');
  await phone.chooseOption('9 holes');
  await phone.pressButton(/^You/);
  await phone.fillField('Handicap (optional)', '14.2');
  await captureScreen(phone, 'setup/handicap');
  await phone.pressButton('Save');
  for (const [name, handicap] of [
    ['Tomás Reyes', '28'],
    ['Haruki Mori', '+2'],
    ['Sofia Lindqvist-Abercrombie', '9.5'],
  ]) {
    await phone.pressButton('Add a guest');
    await phone.fillField('Name', name);
    await phone.fillField('Handicap (optional)', handicap);
    await phone.pressButton('Add guest');
  }
  await captureScreen(phone, 'setup/group');
  await phone.pressButton(/^Haruki/);
  await captureScreen(phone, 'setup/guest');
  await phone.pressButton('Close');
  await phone.pressButton('Start round');
  for (let holeNumber = 1; holeNumber <= 9; holeNumber += 1) {
    await phone.pressButton('Score');
    for (const strokes of [5, 6, 4]) {
      await phone.pressButton(`${strokes} strokes`);
    }
    if (holeNumber === 2) {
      await captureScreen(phone, 'scorecard/group');
    }
    await phone.pressButton(holeNumber === 9 ? 'Finish round' : 'Next hole');
  }
  await captureScreen(phone, 'summary/group');
});
