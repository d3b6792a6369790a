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
  OTHER_MEMBER,
  OWN_MEMBER,
} from '../support/fakeEvents.js';
import { pressButton, renderApp, restartApp } from '../support/renderApp.js';
import { storeRound } from '../support/testSession.js';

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

describe('a final result', () => {
  test('says when countback decided the winner', async () => {
    const { realtime } = await openEvent({ status: 'closed' });

    realtime.publishRows(EVENT.id, [
      buildRow(OTHER_MEMBER, { playedHoleCount: 18, countbackHoleCount: 6 }),
    ]);

    expect(await screen.findByText('On countback, last 6 holes')).toBeOnTheScreen();
  });

  test("says when the winner's card was unfinished", async () => {
    await openEvent({ status: 'closed' });

    expect(screen.getByText('After 3 of 18 holes')).toBeOnTheScreen();
  });

  test('cannot be shared once the event is reopened', async () => {
    const { serverEvent } = await openEvent({ status: 'closed' });
    serverEvent.status = 'open';

    await pressButton('Share result');

    expect(await screen.findByText('No final result yet')).toBeOnTheScreen();
  });

  test('is shared as an image', async () => {
    const { platformAdapters } = await openEvent({ status: 'closed' });
    await pressButton('Share result');

    await pressButton('Share image');

    await waitFor(() =>
      expect(platformAdapters.share.shareFile).toHaveBeenCalledWith({
        uri: 'file:///capture.jpg',
        mimeType: 'image/png',
      }),
    );
  });

  test('is exported as a CSV file that spreadsheets read as UTF-8', async () => {
    const { api, platformAdapters } = await openEvent({ status: 'closed' });
    api.addRoute('GET /events/:id/result.csv', () => '1,Tomás');
    await pressButton('Share result');

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(platformAdapters.files.writeTemporaryFile).toHaveBeenCalledWith(
        'pipit-result-K7QM4XTD.csv',
        '\uFEFF1,Tomás',
      ),
    );
  });
});
