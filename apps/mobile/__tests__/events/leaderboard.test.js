import { createRange } from '@pipit/domain/common';
import { listRoundParticipants } from '@pipit/domain/events';
import { EMPTY_SCORE } from '@pipit/domain/rounds';
import { act, screen, waitFor } from '@testing-library/react-native';
import { formatRowScore } from '../../src/components/events/eventText.js';
import {
  buildRow,
  createEventDevice,
  EVENT,
  navigateToEvent,
  openEvent,
  OWN_MEMBER,
} from '../support/fakeEvents.js';
import { ROUND_SETUP } from '../support/fixtures.js';
import { pressButton, renderApp, restartApp } from '../support/renderApp.js';
import { openTestSession, storeRound } from '../support/testSession.js';

// Every render of a row formats its score, so the calls show which rows rendered.
jest.mock('../../src/components/events/eventText.js', () => {
  const eventText = jest.requireActual('../../src/components/events/eventText.js');
  return { ...eventText, formatRowScore: jest.fn(eventText.formatRowScore) };
});

function buildField() {
  return createRange(1, 144).map((rank) =>
    buildRow({ userId: `user-${rank}`, displayName: `Player ${rank}` }, { rank, toPar: rank }),
  );
}

describe('the leaderboard', () => {
  test('shows a live update', async () => {
    const { realtime } = await openEvent();

    realtime.publishRows(EVENT.id, [buildRow(OWN_MEMBER, { rank: 4, isTied: true, toPar: -1 })]);

    expect(await screen.findByLabelText('You, position T4, thru 3, to par −1')).toBeOnTheScreen();
  });

  test('re-renders only the changed row of 144', async () => {
    const { realtime } = await openEvent();
    const rows = buildField();
    realtime.publishRows(EVENT.id, rows);
    await screen.findByText('Player 14');
    formatRowScore.mockClear();

    realtime.publishRows(
      EVENT.id,
      rows.map((row) => (row.rank === 3 ? { ...row, playedHoleCount: 4 } : row)),
    );
    await screen.findByLabelText(/^Player 3, .*thru 4/);

    const renderedIds = formatRowScore.mock.calls.map(([row]) => row.participantId);
    expect(new Set(renderedIds)).toEqual(new Set(['user-3']));
  });

  test("repeats the user's row above a list in which it is far down", async () => {
    const { realtime } = await openEvent();

    realtime.publishRows(EVENT.id, [...buildField(), buildRow(OWN_MEMBER, { rank: 145 })]);

    expect(await screen.findByLabelText(/^You, position 145/)).toBeOnTheScreen();
  });

  test("expands a row into that player's card", async () => {
    const { api } = await openEvent();
    const scores = [{ ...EMPTY_SCORE, holeNumber: 1, strokes: 3 }];
    const [{ card }] = listRoundParticipants({ ...EVENT, handicap: null, guests: [], scores });
    api.addRoute('GET /events/:id/cards/priya', () => card);

    await pressButton(/^Priya Nair/);

    expect(await screen.findByLabelText('Hole 1, par 4, 3 strokes')).toBeOnTheScreen();
  });

  test('shows Offline with the last rows after a restart without signal', async () => {
    const device = await openEvent();
    await act(() => device.setOnline(false));

    await restartApp(device);
    await navigateToEvent();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('You, position 2, thru 3, to par +2')).toBeOnTheScreen();
  });

  test('is withdrawn from a member who is removed', async () => {
    const { realtime, serverEvent } = await openEvent();

    serverEvent.role = undefined;
    realtime.emitToEvent('event:change', { eventId: EVENT.id });

    expect(await screen.findByText("You're not in this event")).toBeOnTheScreen();
  });

  test('offers a gallery member no round', async () => {
    await openEvent({ role: 'gallery' });

    expect(screen.queryByRole('button', { name: 'Start round' })).toBeNull();
  });

  test("starts the player's round in the event", async () => {
    const { serverRounds } = await openEvent({ requiresCompetitionMode: true });

    await pressButton('Start round');
    await screen.findByText('Required by this event');
    await pressButton('Start round');

    await waitFor(() =>
      expect([...serverRounds.values()]).toMatchObject([
        { eventId: EVENT.id, isCompetitionMode: true },
      ]),
    );
  });

  test('offers a new start after a mistaken one is discarded without signal', async () => {
    const device = await createEventDevice({ hasEntry: true, roundId: ROUND_SETUP.id });
    await storeRound(device, { eventId: EVENT.id });
    device.setOnline(false);
    const session = await openTestSession(device);
    await session.roundStore.deleteRound(ROUND_SETUP.id);
    await session.closeSession('appClosed');
    await renderApp(device);

    await navigateToEvent();
    await pressButton('Start round');

    expect(await screen.findByRole('radio', { name: EVENT.name, checked: true })).toBeOnTheScreen();
  });

  test('leads a player whose round has ended to its summary', async () => {
    const device = await createEventDevice();
    await storeRound(device, { eventId: EVENT.id, strokesByHole: [4], status: 'abandoned' });
    await renderApp(device);
    await navigateToEvent();

    await pressButton('Your round');

    expect(await screen.findByRole('button', { name: 'Leaderboard' })).toBeOnTheScreen();
  });

  test('offers to resume a round that exists only on the phone', async () => {
    const device = await createEventDevice();
    await storeRound(device, { eventId: EVENT.id });
    await renderApp(device);

    await navigateToEvent();

    expect(await screen.findByRole('button', { name: 'Resume round' })).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test("shows the player's live rank", async () => {
    const device = await createEventDevice();
    await storeRound(device, { eventId: EVENT.id, strokesByHole: [4] });
    await renderApp(device);
    await screen.findByText('of 2');

    device.realtime.publishRows(EVENT.id, [buildRow(OWN_MEMBER, { rank: 7, isTied: true })]);

    expect(await screen.findByText('T7')).toBeOnTheScreen();
  });
});

describe('an event whose socket cannot connect', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  test('shows its result after the organizer closes it', async () => {
    const device = await createEventDevice();
    device.realtime.handshakeErrorCode = 'DATABASE_UNAVAILABLE';
    await renderApp(device);
    await navigateToEvent();
    await screen.findByText('Offline');
    device.serverEvent.status = 'closed';

    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(await screen.findByText('Winner')).toBeOnTheScreen();
  });
});
