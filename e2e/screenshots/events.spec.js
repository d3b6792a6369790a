import { SAMPLE_PLAYERS } from '@pipit/dev/seed/eventPlayers.js';
import { getLocalDate } from '@pipit/dev/seed/events.js';
import {
  createEvent,
  createMember,
  createMessage,
  enterStrokes,
  patchEventStatus,
  playEventRound,
  postMembership,
} from '@pipit/server/tests/support/eventFactories.js';
import { buildHoles, createCourse, putScore } from '@pipit/server/tests/support/factories.js';
import Chance from 'chance';
import { getBackend, registerUser } from '../support/backend.js';
import { enterEventId, fillEventForm, openEvent, sendChatMessage } from '../support/events.js';
import { expect, test } from '../support/phone.js';
import {
  captureScreen,
  failRequests,
  holdRequests,
  LONG_COURSE_NAME,
} from '../support/screenshots.js';

const GUEST = { id: 'guest', displayName: 'Maximilian Featherstonehaugh', handicap: 12 };

/** Creates today's event with eight players and a guest. `getHoleCount(index)` is each one's progress. */
async function createPlayedEvent(fields, getHoleCount) {
  const chance = new Chance(7);
  const organizer = await registerUser({ displayName: 'Mina Okafor' });
  const courseId = getBackend().samples.heronLakesId;
  const event = await createEvent(organizer, { courseId, date: getLocalDate(0), ...fields });
  const generateStrokes = (holeCount) =>
    event.holes
      .slice(0, holeCount)
      .map(({ par }) => par + chance.weighted([-1, 0, 1, 2], [3, 8, 6, 1]));

  const players = [organizer];
  for (const { displayName } of SAMPLE_PLAYERS.slice(0, 7)) {
    players.push(await createMember(getBackend(), event, { displayName }));
  }
  const rounds = [];
  for (const [index, player] of players.entries()) {
    const setup = { teeSet: 'White', handicap: 8, guests: index === 2 ? [GUEST] : [] };
    rounds.push(await playEventRound(player, event, generateStrokes(getHoleCount(index)), setup));
  }
  await enterStrokes(players[2], rounds[2], generateStrokes(getHoleCount(2)), GUEST.id);
  await players[7].api.patch(`/rounds/${rounds[7].id}`).send({ status: 'abandoned' });
  return { organizer, event, players, rounds };
}

test('the list of events', async ({ openPhone }) => {
  const user = await registerUser();
  const phone = await openPhone({ user, device: { isAirplaneMode: true } });
  await phone.openTab('Events');
  await expect(phone.getByText("Can't load your events")).toBeVisible();
  await captureScreen(phone, 'events/list-error');
  await holdRequests(phone, '**/events');
  await phone.pressButton('Retry');
  await captureScreen(phone, 'events/list-loading');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.setDeviceState({ isAirplaneMode: false });
  await phone.restartApp();
  await phone.openTab('Events');
  await expect(phone.getByText('No events yet')).toBeVisible();
  await captureScreen(phone, 'events/list-empty');

  const { heronLakesId, gorsePointId } = getBackend().samples;
  const longCourse = await createCourse(user, { name: LONG_COURSE_NAME });
  await createEvent(user, { courseId: heronLakesId, date: getLocalDate(0) });
  const longEvent = await createEvent(user, {
    name: 'The Forty-Second Annual Lower Middlesborough Charity Invitational',
    courseId: longCourse.id,
    date: getLocalDate(9),
    scoringFormat: 'net',
  });
  const host = await registerUser();
  const pastEvent = await createEvent(host, {
    name: 'Spring Medal',
    courseId: gorsePointId,
    date: getLocalDate(-6),
  });
  await postMembership(user, pastEvent, 'gallery');
  await patchEventStatus(host, pastEvent, 'closed');
  await phone.restartApp();
  await phone.openTab('Events');
  await expect(phone.getByText('Spring Medal')).toBeVisible();
  await captureScreen(phone, 'events/list');
  await openEvent(phone, longEvent);
  await expect(phone.getByText('You')).toBeVisible();
  await captureScreen(phone, 'events/new-event');
});

test('creating an event', async ({ openPhone }) => {
  const user = await registerUser();
  const holes = buildHoles().map(({ number, par }) => ({ number, par }));
  await createCourse(user, { name: 'Willow Bend', holes });
  const phone = await openPhone({ user });
  await phone.openTab('Events');
  await phone.pressButton('Create event');
  await expect(phone.getByText('New event')).toBeVisible();
  await phone.pressButton('Create event');
  await captureScreen(phone, 'events/create-invalid');
  await phone.pressButton('Back');
  await fillEventForm(phone, 'Sunday Stableford', 'Willow Bend');
  await phone.chooseOption('Stableford');
  await expect(phone.getByRole('button', 'Add stroke indexes')).toBeVisible();
  await captureScreen(phone, 'events/create');
});

test('joining an event', async ({ openPhone }) => {
  const organizer = await registerUser();
  const event = await createEvent(organizer, { courseId: getBackend().samples.heronLakesId });
  const closedEvent = await createEvent(organizer, { name: 'Spring Medal' });
  await patchEventStatus(organizer, closedEvent, 'closed');
  const user = await registerUser();
  const phone = await openPhone({ user });
  await enterEventId(phone, '');
  await captureScreen(phone, 'events/join-empty');
  await phone.fillField('Event ID', 'ZZZZ9999');
  await expect(phone.getByText('Event not found')).toBeVisible();
  await captureScreen(phone, 'events/join-not-found');
  await phone.fillField('Event ID', closedEvent.id);
  await expect(phone.getByText('Event closed')).toBeVisible();
  await captureScreen(phone, 'events/join-closed');
  await phone.fillField('Event ID', event.id);
  await expect(phone.getByText('Join as')).toBeVisible();
  await captureScreen(phone, 'events/join');
  await phone.pressButton('Join event');
  await phone.openTab('Chat');
  await expect(phone.getByText('No messages yet')).toBeVisible();
  await captureScreen(phone, 'events/chat-empty');
  await organizer.api.delete(`/events/${event.id}/members/${user.id}`);
  await expect(phone.getByText("You're not in this event")).toBeVisible();
  await captureScreen(phone, 'events/removed');
});

test('an event that does not load', async ({ openPhone }) => {
  const user = await registerUser();
  const event = await createEvent(user);
  const phone = await openPhone({ user });
  await phone.page.routeWebSocket(/socket\.io/, () => {});
  await holdRequests(phone, '**/leaderboard');
  await failRequests(phone, '**/messages');
  await phone.restartApp();
  await openEvent(phone, event);
  await captureScreen(phone, 'events/leaderboard-loading');
  await phone.openTab('Chat');
  await captureScreen(phone, 'events/chat-error');
});

test('a live event', async ({ openPhone }) => {
  const { organizer, event, players, rounds } = await createPlayedEvent({}, (index) =>
    index === 1 ? 18 : 11 + (index % 3),
  );
  const spectator = await createMember(getBackend(), event, {
    role: 'gallery',
    displayName: 'Lena Fischer',
  });
  await createMessage(players[3], event, 'Pin on 13 is right at the back. Take one more club.');
  await createMessage(spectator, event, 'Seven to play, go on Mina!');
  await createMessage(organizer, event, "We're on the 12th tee");
  const message = await createMessage(players[1], event, 'All done. Table booked for 1:30.');
  await spectator.api.put(`/events/${event.id}/reports/${message.id}`);
  const phone = await openPhone({ user: organizer });
  await openEvent(phone, event);
  await expect(phone.getByText('Live')).toBeVisible();
  await putScore(players[3], rounds[3].id, 12, { strokes: 1 });
  await expect(phone.getByLabel(/^Priya Nair, .*thru 12/)).toBeVisible();
  await captureScreen(phone, 'events/leaderboard');
  await phone.pressButton(/^Priya Nair, /);
  await expect(phone.getByText(/^Gross/)).toBeVisible();
  await captureScreen(phone, 'events/leaderboard-card');

  await phone.openTab(/^Details/);
  await captureScreen(phone, 'events/details');
  await phone.getByRole('button', 'Leave event').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'events/members');
  await phone.pressButton('Close event');
  await expect(phone.getByText('Close this event?')).toBeVisible();
  await captureScreen(phone, 'events/close');
  await phone.pressButton('Cancel');

  await phone.openTab(/^Chat/);
  await phone.pressButton(message.text);
  await captureScreen(phone, 'events/chat-menu');
  await phone.pressButton('Close');
  await phone.setDeviceState({ isAirplaneMode: true });
  await sendChatMessage(phone, 'Save me a seat');
  await captureScreen(phone, 'events/chat-offline');
  await phone.openTab('Leaderboard');
  await captureScreen(phone, 'events/leaderboard-offline');

  const latePlayer = await createMember(getBackend(), event);
  await playEventRound(latePlayer, event, [9, 8, 9], { teeSet: 'White' });
  const latePhone = await openPhone({ user: latePlayer });
  await openEvent(latePhone, event);
  await expect(latePhone.getByLabel(/^You, position/)).toHaveCount(2);
  await captureScreen(latePhone, 'events/leaderboard-pinned');
});

test('a Stableford result', async ({ openPhone }) => {
  const rules = { scoringFormat: 'stableford', allowancePercent: 95, usesCountback: true };
  const { organizer, event } = await createPlayedEvent(rules, () => 18);
  const phone = await openPhone({ user: organizer });
  await openEvent(phone, event);
  await expect(phone.getByText('Live')).toBeVisible();
  await captureScreen(phone, 'events/leaderboard-stableford');
  await patchEventStatus(organizer, event, 'closed');
  await expect(phone.getByText('Winner')).toBeVisible();
  await captureScreen(phone, 'events/result');
  await phone.openTab('Chat');
  await captureScreen(phone, 'events/chat-closed');
  await phone.openTab('Leaderboard');
  await phone.pressButton('Share result');
  await captureScreen(phone, 'events/share-result');
  await patchEventStatus(organizer, event, 'open');
  await expect(phone.getByText('No final result yet')).toBeVisible();
  await captureScreen(phone, 'events/share-reopened');
});
