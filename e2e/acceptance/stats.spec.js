import { createCourse, createFinishedRound } from '@pipit/server/tests/support/factories.js';
import { registerUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import { completeShot, RANGE_POSITION } from '../support/shots.js';

/** Opens Stats for a user who scored 72 and then 90 at Alder Park, and then 108 at Birch Downs. */
async function openStatsOfThreeRounds(openPhone) {
  const user = await registerUser();
  const alderPark = await createCourse(user, { name: 'Alder Park' });
  const birchDowns = await createCourse(user, { name: 'Birch Downs' });
  for (const [index, course] of [alderPark, alderPark, birchDowns].entries()) {
    await createFinishedRound(user, {
      courseId: course.id,
      startedAt: `2026-06-1${index}T08:00:00Z`,
      score: { strokes: 4 + index, teeResult: course === alderPark ? 'fairway' : 'left' },
    });
  }

  const phone = await openPhone({ user });
  await phone.openTab('Stats');
  await expect(phone.getByLabel('Average score 90.0')).toBeVisible();
  return phone;
}

test('check 8: three 7i shots of 140, 150 and 160 m average 150 m with a max of 160 m', async ({
  openPhone,
}) => {
  const user = await registerUser();
  await user.api.patch('/me').send({ units: 'm' }).expect(200);
  const phone = await openPhone({ user, device: { position: RANGE_POSITION } });

  await phone.pressButton(/^Measure a shot/);
  for (const distanceM of [140, 150, 160]) {
    await phone.pressButton(/^(Mark start|Next shot from here)$/);
    await completeShot(phone, distanceM, '7i');
  }
  await phone.pressButton('Done');
  await phone.openTab('Stats');

  await expect(phone.getByLabel('7i, average 150 m, max 160 m, 3 shots')).toBeVisible();
});

test("check 9: filtering Stats to one course uses only that course's rounds", async ({
  openPhone,
}) => {
  const phone = await openStatsOfThreeRounds(openPhone);

  await phone.pressButton('Course: All courses');
  await phone.chooseOption('Alder Park');

  await expect(phone.getByText('Average score · 2 rounds')).toBeVisible();
  await expect(phone.getByLabel('Average score 81.0')).toBeVisible();
  await expect(phone.getByLabel('Fairways 100%')).toBeVisible();
});

test('a point on the trend opens its round', async ({ openPhone }) => {
  const phone = await openStatsOfThreeRounds(openPhone);
  const chart = phone.page.getByTestId('trend-chart');
  const { width, height } = await chart.boundingBox();

  await chart.click({ position: { x: width * 0.9, y: height / 2 } });

  await expect(phone.getByRole('heading', 'Round summary')).toBeVisible();
  await expect(phone.getByLabel('Fairways 0%')).toBeVisible();
});
