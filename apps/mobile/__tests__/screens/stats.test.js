import { buildCard } from '@pipit/domain/rounds';
import { calculateRoundStats } from '@pipit/domain/stats';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildClub, createShotDevice } from '../support/fakeShotRoutes.js';
import { chooseOption, pressButton, renderApp, restartApp } from '../support/renderApp.js';
import { storeRound } from '../support/testSession.js';

let device;

beforeEach(() => {
  device = createShotDevice();
  device.api.addRoute('GET /stats', ({ query }) => {
    const rounds = [...device.serverRounds.values()]
      .filter((round) => round.status === 'finished')
      .map((round) => ({ ...round, totals: buildCard(round).totals }));
    const clubs = [...device.serverClubs.values()].filter((club) => club.shotCount > 0);
    return { ...calculateRoundStats(rounds, query.holeCount), clubs };
  });
});

afterEach(() => jest.useRealTimers());

/** Leaves a finished round of bogeys on the device. */
function storeFinishedRound(holeCount) {
  const strokesByHole = Array(holeCount).fill(5);
  return storeRound(device, {
    id: `round-${holeCount}`,
    holeCount,
    strokesByHole,
    status: 'finished',
  });
}

async function openStats() {
  await renderApp(device);
  await pressButton('Stats');
}

function getLastQuery() {
  return device.api.listRequests('GET /stats').at(-1).query;
}

describe('nine and eighteen holes', () => {
  test('switches between the two for a player who has both', async () => {
    await storeFinishedRound(18);
    await storeFinishedRound(9);
    await openStats();
    await screen.findByLabelText('Average score 90.0');

    await chooseOption('9 holes');

    expect(await screen.findByLabelText('Average score 45.0')).toBeOnTheScreen();
  });

  test.each([
    [9, 'Average score 45.0'],
    [18, 'Average score 90.0'],
  ])('shows only %d-hole rounds without a switch', async (holeCount, expectedLabel) => {
    await storeFinishedRound(holeCount);

    await openStats();

    await screen.findByLabelText(expectedLabel);
    expect(screen.queryByRole('radio', { name: '9 holes' })).toBeNull();
  });
});

describe('periods', () => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 5, 30, 12), advanceTimers: true });
    await storeFinishedRound(18);
    await openStats();
  });

  test.each([
    ['30 days', '2027-06-01'],
    ['90 days', '2027-04-02'],
    ['1 year', '2026-07-01'],
  ])("%s up to June 30 starts on %s in the phone's time zone", async (period, startDate) => {
    await chooseOption(period);

    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    expect(getLastQuery()).toMatchObject({ startDate, timeZone });
  });

  test('moves the start of a custom period when its end is set before it', async () => {
    await chooseOption('Custom');
    await pressButton(/^To: /);

    await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2027, 2, 14, 23, 30));

    expect(getLastQuery()).toMatchObject({ startDate: '2027-03-14', endDate: '2027-03-14' });
  });
});

describe('the trend chart', () => {
  test.each([
    [0, /^Total 36,/],
    [180, /^Total 45,/],
    [300, /^Total 54,/],
  ])('opens the round nearest to a tap at x = %d', async (x, expectedLabel) => {
    for (const strokes of [4, 5, 6]) {
      await storeRound(device, {
        id: `round-${strokes}`,
        holeCount: 9,
        strokesByHole: Array(9).fill(strokes),
        status: 'finished',
      });
    }
    await openStats();
    await fireEvent(await screen.findByTestId('trend-chart'), 'layout', {
      nativeEvent: { layout: { width: 340 } },
    });

    const touches = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x }));
    await act(() => fireGestureHandler(getByGestureTestId('trend-gesture'), touches));

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('invites a player with no rounds to finish one', async () => {
    await openStats();

    expect(await screen.findByText('No finished rounds yet')).toBeOnTheScreen();
  });

  test('explains that one round has no trend', async () => {
    await storeFinishedRound(18);

    await openStats();

    expect(await screen.findByText(/^Your trend line starts/)).toBeOnTheScreen();
  });

  test('says how many shots a club lacks for an average', async () => {
    device.serverClubs.set('7i', buildClub('7i', { shotCount: 2, maxDistanceM: 150 }));

    await openStats();

    expect(await screen.findByText('Needs 1 more shot')).toBeOnTheScreen();
  });

  test('shows the last stats after a restart offline', async () => {
    await storeFinishedRound(18);
    await openStats();
    await screen.findByLabelText('Average score 90.0');
    await act(() => device.setOnline(false));

    await restartApp(device);
    await pressButton('Stats');

    await screen.findByText(/^Offline. Showing your stats as of/);
    expect(screen.getByLabelText('Average score 90.0')).toBeOnTheScreen();
  });

  test('refreshes when a finished round syncs', async () => {
    const setStatusTransport = (transport) => {
      device.api.transport = (deliverRequest, { line }) =>
        line.startsWith('PATCH') ? transport(deliverRequest) : deliverRequest();
    };
    setStatusTransport(() => Promise.reject(new Error('Request dropped')));
    await storeFinishedRound(18);
    const release = Promise.withResolvers();
    setStatusTransport((deliverRequest) => release.promise.then(deliverRequest));
    await openStats();
    await screen.findByText('No finished rounds yet');

    await act(() => release.resolve());

    expect(await screen.findByLabelText('Average score 90.0')).toBeOnTheScreen();
  });
});
