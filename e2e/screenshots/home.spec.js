import { createCourse, createFinishedRound } from '@pipit/server/tests/support/factories.js';
import { fetchSampleCourse, registerUser, signInSeasonUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import { openRoundSetup } from '../support/rounds.js';
import { captureScreen, holdRequests, LONG_COURSE_NAME } from '../support/screenshots.js';

test('home, history and summary', async ({ openPhone }) => {
  const phone = await openPhone({ user: await signInSeasonUser() });
  await expect(phone.getByText('Larch Hill')).toBeVisible();
  await captureScreen(phone, 'home/season');
  await phone.pressButton('See all');
  await phone.setDeviceState({ isAirplaneMode: true });
  await captureScreen(phone, 'history/offline');
  await phone
    .getByRole('button', /Heron Lakes/)
    .first()
    .click();
  await captureScreen(phone, 'summary/solo');
  await phone.pressButton('Delete round');
  await captureScreen(phone, 'summary/delete');
});

test('home of a new account', async ({ openPhone }) => {
  const phone = await openPhone({ user: await registerUser(), device: { isAirplaneMode: true } });
  await expect(phone.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen(phone, 'home/error');
  await holdRequests(phone, '**/rounds');
  await phone.restartApp();
  await captureScreen(phone, 'home/loading');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.setDeviceState({ isAirplaneMode: false });
  await phone.restartApp();
  await expect(phone.getByText('No rounds yet')).toBeVisible();
  await captureScreen(phone, 'home/empty');
});

test('a 60-character course name', async ({ openPhone }) => {
  const user = await registerUser();
  const course = await createCourse(user, { name: LONG_COURSE_NAME });
  await createFinishedRound(user, { courseId: course.id, score: { strokes: 6, putts: 2 } });
  const phone = await openPhone({ user });
  await phone.pressButton(/Middlesborough/);
  await captureScreen(phone, 'summary/long-name');
  await phone.pressButton('Back');
  await openRoundSetup(phone, LONG_COURSE_NAME);
  await captureScreen(phone, 'setup/long-name');
  await phone.pressButton('Start round');
  await captureScreen(phone, 'scorecard/no-map');
  await phone.pressButton('Back');
  await captureScreen(phone, 'home/long-name');
  await openRoundSetup(phone);
  await phone.pressButton('Start round');
  await captureScreen(phone, 'setup/round-in-progress');
});

test('courses', async ({ openPhone }) => {
  const user = await registerUser();
  const phone = await openPhone({
    user,
    device: { position: (await fetchSampleCourse(user)).holes[0].line[0] },
  });
  await phone.pressButton('Start round');
  await expect(phone.getByText('Larch Hill')).toBeVisible();
  await captureScreen(phone, 'courses/nearby');
  await phone.pressButton(/^Quarry Lane/);
  await phone.chooseOption('Net');
  await captureScreen(phone, 'setup/needs-stroke-indexes');
  await phone.pressButton('Add stroke indexes');
  await phone.pressButton('Save');
  await captureScreen(phone, 'courses/stroke-indexes');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.setDeviceState({ isAirplaneMode: true });
  await captureScreen(phone, 'courses/offline');
  await phone.fillField('Course or town', 'Millbrook Park');
  await captureScreen(phone, 'courses/empty');
  await phone.pressButton('Add a course');
  await captureScreen(phone, 'courses/add');
});
