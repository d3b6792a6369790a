import { createCourse, createFinishedRound } from '@pipit/server/tests/support/factories.js';
import { createClubShots, findClub, putClub } from '@pipit/server/tests/support/shotFactories.js';
import { registerUser, signInSeasonUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import { captureScreen, holdRequests, LONG_COURSE_NAME } from '../support/screenshots.js';

async function openStats(openPhone, user) {
  const phone = await openPhone({ user });
  await phone.openTab('Stats');
  await expect(phone.getByRole('heading', /^(Per round|No finished rounds yet)$/)).toBeVisible();
  return phone;
}

function scrollToHeading(phone, name) {
  return phone.getByRole('heading', name).evaluate((heading) => heading.scrollIntoView());
}

test('stats of a season', async ({ openPhone }) => {
  const phone = await openStats(openPhone, await signInSeasonUser());
  await captureScreen(phone, 'stats/season');
  await scrollToHeading(phone, 'Tee shots');
  await captureScreen(phone, 'stats/clubs');
  await phone.chooseOption('Custom');
  await captureScreen(phone, 'stats/custom-period');
  await phone.pressButton(/^To: /);
  await phone.fillField('To picker', '2020-09-30');
  await phone.pressButton('Done');
  await expect(phone.getByText('No rounds to show')).toBeVisible();
  await captureScreen(phone, 'stats/no-rounds-in-filter');
  await phone.pressButton('Show all rounds');
  await phone.pressButton('Course: All courses');
  await captureScreen(phone, 'stats/course-filter');
});

test('stats without a connection', async ({ openPhone }) => {
  const phone = await openStats(openPhone, await signInSeasonUser());
  await phone.setDeviceState({ isAirplaneMode: true });
  await captureScreen(phone, 'stats/offline');
  await phone.chooseOption('90 days');
  await expect(phone.getByText("Can't load your stats")).toBeVisible();
  await captureScreen(phone, 'stats/error');
  await holdRequests(phone, '**/stats?*');
  await phone.chooseOption('1 year');
  await captureScreen(phone, 'stats/loading');
});

test('stats of a new account', async ({ openPhone }) => {
  const user = await registerUser();
  await captureScreen(await openStats(openPhone, user), 'stats/empty');

  await createClubShots(user, 'Dr', [231]);
  await createClubShots(user, '4h', [168, 175, 181]);
  await createClubShots(user, '7i', [138, 144]);
  await putClub(user, await findClub(user, '4h'), { label: 'Old rescue 22°', active: false });
  await captureScreen(await openStats(openPhone, user), 'stats/few-shots');

  const course = await createCourse(user, { name: LONG_COURSE_NAME });
  await createFinishedRound(user, { courseId: course.id, holeCount: 9, score: { strokes: 5 } });
  const phone = await openStats(openPhone, user);
  await phone.pressButton('Course: All courses');
  await phone.chooseOption(LONG_COURSE_NAME);
  await captureScreen(phone, 'stats/one-round');
});
