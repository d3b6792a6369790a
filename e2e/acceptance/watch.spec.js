import { createEvent, fetchRows } from '@pipit/server/tests/support/eventFactories.js';
import { getBackend, registerUser } from '../support/backend.js';
import { expect, test } from '../support/phone.js';
import { getApproachPosition } from '../support/rounds.js';
import { createSampleRound, openWatch } from '../support/watch.js';

async function fetchScores(user, round) {
  return (await user.api.get(`/rounds/${round.id}`).expect(200)).body.scores;
}

test('a score entered on the watch reaches the server and the leaderboard', async ({
  openPhone,
}) => {
  const user = await registerUser();
  const event = await createEvent(user, { courseId: getBackend().samples.heronLakesId });
  const { round } = await createSampleRound(user, { eventId: event.id });
  const watch = await openWatch(await openPhone({ user }));

  await watch.pressButton('More strokes', 6);
  await watch.pressButton('More putts', 2);
  await watch.pressButton('Next hole');

  await expect
    .poll(() => fetchScores(user, round))
    .toMatchObject([{ holeNumber: 1, strokes: 6, putts: 2 }]);
  await expect
    .poll(() => fetchRows(user, event))
    .toMatchObject([{ userId: user.id, playedHoleCount: 1, toPar: 6 - round.holes[0].par }]);
});

test('a score entered out of range survives a restart of both devices', async ({ openPhone }) => {
  const user = await registerUser();
  const { round } = await createSampleRound(user);
  const phone = await openPhone({ user });
  const watch = await openWatch(phone);
  await expect(watch.getValue('Strokes')).toHaveText('–');
  await watch.setDeviceState({ isWatchInRange: false });
  await watch.pressButton('More strokes', 4);
  await phone.restartApp();
  await expect(watch.getByText('1 hole waiting to sync').first()).toBeVisible();

  await watch.setDeviceState({ isWatchInRange: true });

  await expect(watch.getByText('waiting to sync')).toHaveCount(0);
  await expect.poll(() => fetchScores(user, round)).toMatchObject([{ holeNumber: 1, strokes: 4 }]);
});

test("a watch without GPS measures from the phone's position", async ({ openPhone }) => {
  const user = await registerUser();
  await user.api.patch('/me').send({ units: 'yd' }).expect(200);
  const { course } = await createSampleRound(user);
  const device = {
    watchGps: 'none',
    movesToEachTee: false,
    position: getApproachPosition(course.holes[0], 150),
  };

  const watch = await openWatch(await openPhone({ user, device }));

  await expect(watch.getValue('Center')).toHaveText('164');
});
