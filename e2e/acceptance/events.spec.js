import { getLocalDate } from '@pipit/dev/seed/events.js';
import { createRange } from '@pipit/domain/common';
import {
  createEvent,
  createMember,
  createOrganizedEvent,
  fetchRows,
} from '@pipit/server/tests/support/eventFactories.js';
import { getBackend, registerUser } from '../support/backend.js';
import { enterEventId, fillEventForm, openEvent, sendChatMessage } from '../support/events.js';
import { expect, test } from '../support/phone.js';
import { scoreHoleFromMap } from '../support/rounds.js';

async function openEventPhone(openPhone, user, event) {
  const phone = await openPhone({ user });
  await openEvent(phone, event);
  await expect(phone.getByText('Live')).toBeVisible();
  return phone;
}

async function openEventRoundSetup(phone) {
  await phone.pressButton('Start round');
  await expect(phone.getByText('Players')).toBeVisible();
}

async function startRoundWithGuest(phone, guestName) {
  await openEventRoundSetup(phone);
  await phone.pressButton(/^Add a guest/);
  await phone.fillField('Name', guestName);
  await phone.pressButton('Add guest');
  await phone.pressButton('Start round');
}

/** On the scorecard, enters the owner's and the guest's strokes on each of `holeNumbers`. */
async function scoreGroup(phone, holeNumbers, [ownStrokes, guestStrokes]) {
  for (const holeNumber of holeNumbers) {
    await expect(phone.getByRole('heading', `Hole ${holeNumber}`)).toBeVisible();
    await phone.pressButton(`${ownStrokes} strokes`);
    await phone.pressButton(`${guestStrokes} strokes`);
    await phone.pressButton(holeNumber === 9 ? 'Finish round' : 'Next hole');
  }
}

test('check 5: scores entered in airplane mode reach the server and the leaderboard', async ({
  openPhone,
}) => {
  const player = await registerUser({ displayName: 'Tomás Reyes' });
  const event = await createEvent(player, {
    courseId: getBackend().samples.heronLakesId,
    date: getLocalDate(0),
  });
  const spectator = await createMember(getBackend(), event, { role: 'gallery' });
  const playerPhone = await openEventPhone(openPhone, player, event);
  const spectatorPhone = await openEventPhone(openPhone, spectator, event);
  await openEventRoundSetup(playerPhone);

  await playerPhone.setDeviceState({ isAirplaneMode: true });
  await playerPhone.pressButton('Start round');
  const bogeys = event.holes.slice(0, 3).map((hole) => hole.par + 1);
  for (const strokes of bogeys) {
    await scoreHoleFromMap(playerPhone, strokes);
  }
  expect(await fetchRows(player, event)).toMatchObject([{ playedHoleCount: 0 }]);
  await playerPhone.setDeviceState({ isAirplaneMode: false });

  await expect(
    spectatorPhone.getByLabel('Tomás Reyes, position 1, thru 3, to par +3'),
  ).toBeVisible();
  const { roundId } = (await player.api.get(`/events/${event.id}`)).body;
  const { scores } = (await player.api.get(`/rounds/${roundId}`)).body;
  expect(scores.map((score) => score.strokes)).toEqual(bogeys);
});

test('check 6: a gallery member chats live with the organizer and is not on the leaderboard', async ({
  openPhone,
}) => {
  const organizerPhone = await openPhone({
    user: await registerUser({ displayName: 'Priya Nair' }),
  });
  const galleryPhone = await openPhone({
    user: await registerUser({ displayName: 'Lena Fischer' }),
  });
  await fillEventForm(organizerPhone, 'Sunday Medal');
  await expect(organizerPhone.getByLabel('Course: Heron Lakes')).toBeVisible();
  await organizerPhone.pressButton('Create event');
  await organizerPhone.pressButton('Share event');
  const { sharedItem } = await organizerPhone.getDeviceState();
  await organizerPhone.openTab('Chat');
  await expect(organizerPhone.getByText('No messages yet')).toBeVisible();

  await enterEventId(galleryPhone, sharedItem.message.match(/Event ID: (.+)/)[1]);
  await galleryPhone.chooseOption(/^Gallery/);
  await galleryPhone.pressButton('Join event');
  await expect(galleryPhone.getByLabel(/not started$/)).toHaveText([/Priya Nair/]);
  await galleryPhone.openTab('Chat');
  await sendChatMessage(galleryPhone, 'Play well, Priya!');

  await expect(organizerPhone.getByText('Play well, Priya!')).toBeVisible();
  await expect(organizerPhone.getByText(/^Lena Fischer · Gallery/)).toBeVisible();
  await organizerPhone.openTab('Leaderboard');
  await expect(organizerPhone.getByText(/1 playing · 1 watching/)).toBeVisible();
  await expect(organizerPhone.getByText('Lena Fischer')).toHaveCount(0);
});

test('check 7: an unknown ID gives "Event not found"', async ({ openPhone }) => {
  const phone = await openPhone({ user: await registerUser() });

  await enterEventId(phone, 'ZZZZ 9999');

  await expect(phone.getByText('Event not found')).toBeVisible();
});

test('a Stableford event with two groups, one offline for five holes, reaches its final result', async ({
  openPhone,
}) => {
  const { organizer, event } = await createOrganizedEvent(getBackend(), {
    date: getLocalDate(0),
    holeCount: 9,
    scoringFormat: 'stableford',
  });
  const player = await createMember(getBackend(), event, { displayName: 'Haruki Mori' });
  await player.api.patch('/me').send({ handicap: 18 }).expect(200);
  const firstPhone = await openEventPhone(openPhone, organizer, event);
  const secondPhone = await openEventPhone(openPhone, { ...player, handicap: 18 }, event);
  await startRoundWithGuest(firstPhone, 'Ana');
  await startRoundWithGuest(secondPhone, 'Ben');

  await scoreGroup(secondPhone, [1, 2], [4, 6]);
  await expect.poll(async () => (await fetchRows(player, event))[0].playedHoleCount).toBe(2);
  await secondPhone.setDeviceState({ isAirplaneMode: true });
  await scoreGroup(secondPhone, createRange(3, 7), [4, 6]);
  await scoreGroup(firstPhone, createRange(1, 9), [4, 5]);
  await expect(firstPhone.getByRole('heading', 'Round summary')).toBeVisible();
  await firstPhone.pressButton('Leaderboard');
  await expect(firstPhone.getByLabel('Haruki Mori, position 1, thru 2, points 6')).toBeVisible();
  await secondPhone.setDeviceState({ isAirplaneMode: false });
  await scoreGroup(secondPhone, [8, 9], [4, 6]);
  await expect(firstPhone.getByLabel(/, finished, /)).toHaveCount(4);
  await firstPhone.openTab('Details');
  await firstPhone.pressButton('Close event');
  await expect(firstPhone.getByText(/^Every card is in/)).toBeVisible();
  await firstPhone.pressButton('Close event');

  await secondPhone.pressButton('Leaderboard');
  await expect(secondPhone.getByText('Winner')).toBeVisible();
  for (const label of [
    'Haruki Mori, position 1, finished, points 27',
    'You, position 2, finished, points 18',
    'Ana, position 3, finished, points 9, Guest',
    'Ben, position 4, finished, points 0, Guest',
  ]) {
    await expect(firstPhone.getByLabel(label)).toBeVisible();
  }
});
