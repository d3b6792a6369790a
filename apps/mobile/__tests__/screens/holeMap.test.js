import { offsetPoint } from '@pipit/domain/geometry';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as holeDetails from '../../src/hooks/rounds/useHoleDetails.js';
import * as holeLayout from '../../src/hooks/holeMap/useHoleLayout.js';
import { COURSE } from '../support/fixtures.js';
import { pressButton, renderApp } from '../support/renderApp.js';
import { createTestDevice } from '../support/testDevice.js';
import { storeRound } from '../support/testSession.js';

/** Every hole rises by 1 m in 10 m. A degree of latitude is 111,195 m. */
const UPHILL_COURSE = {
  ...COURSE,
  terrain: {
    south: COURSE.lat - 0.001,
    west: COURSE.lng,
    latStep: 0.01,
    lngStep: 0.1,
    rowCount: 2,
    columnCount: 2,
    elevationsDm: [0, 0, 1112, 1112],
  },
};

let device;

beforeEach(() => {
  device = createTestDevice();
});

afterEach(() => jest.useRealTimers());

async function openHoleMap(round) {
  await storeRound(device, round);
  await renderApp(device);
  await pressButton('Resume round');
  await fireEvent(screen.getByTestId('map-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 740 } },
  });
}

function moveShortOfGreen(distanceM, fields) {
  return act(() =>
    device.moveTo({ ...offsetPoint(COURSE.holes[0].greenCenter, 180, distanceM), ...fields }),
  );
}

function loadImagery() {
  return act(() =>
    screen.getByTestId('aerial-map', { includeHiddenElements: true }).props.onLoaded(),
  );
}

function queryDrawing() {
  return screen.queryByTestId('hole-drawing', { includeHiddenElements: true });
}

describe('Hole Map distances', () => {
  test('shows the front, center and back of the green', async () => {
    await openHoleMap();

    await moveShortOfGreen(150);

    expect(screen.getAllByLabelText(/^(Back 162|Center 150|Front 138) m$/)).toHaveLength(3);
  });

  test('changes the distance after a walk of 5 m', async () => {
    await openHoleMap();
    await moveShortOfGreen(150);

    await moveShortOfGreen(145);

    expect(screen.getByLabelText('Center 145 m')).toBeOnTheScreen();
  });

  test('measures from the tee when the player is over 1,000 m away', async () => {
    await openHoleMap();

    await moveShortOfGreen(1001);

    expect(screen.getByText('From the tee')).toBeOnTheScreen();
    expect(screen.getByLabelText('Center 350 m')).toBeOnTheScreen();
  });

  test('says that a course without terrain has no elevation data', async () => {
    await openHoleMap();

    expect(screen.getByText('No elevation data')).toBeOnTheScreen();
  });

  test('adds the height of the green above the player to the distance', async () => {
    device = createTestDevice({ course: UPHILL_COURSE });
    await openHoleMap();

    await moveShortOfGreen(100);

    expect(screen.getByLabelText('Plays like 110 m')).toBeOnTheScreen();
  });

  test('shows no elevation in competition mode', async () => {
    device = createTestDevice({ course: UPHILL_COURSE });

    await openHoleMap({ isCompetitionMode: true });

    expect(screen.getByText('Competition mode')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/plays like|uphill/i)).toEqual([]);
  });

  test('re-renders neither the map nor its top bar for a GPS update', async () => {
    const renderSpies = [
      jest.spyOn(holeLayout, 'useHoleLayout'),
      jest.spyOn(holeDetails, 'useHoleDetails'),
    ];
    const countRenders = () => renderSpies.map((spy) => spy.mock.calls.length);
    await openHoleMap();
    await moveShortOfGreen(150);
    const renderCounts = countRenders();

    await moveShortOfGreen(145);

    expect(renderCounts).not.toContain(0);
    expect(countRenders()).toEqual(renderCounts);
  });
});

describe('Hole Map target', () => {
  test('starts a drive from the tee, with the distance to it and from it', async () => {
    await openHoleMap();

    expect(screen.getAllByLabelText(/^(To target 20[56]|Target to green 14[45]) m$/)).toHaveLength(
      2,
    );
  });

  test('has no distances while the view of the green leaves it out', async () => {
    await openHoleMap();

    await pressButton('Zoom to the green');

    expect(screen.queryAllByLabelText(/target/i)).toEqual([]);
  });
});

describe('Hole Map location states', () => {
  test('shows "Weak GPS" and dims the distances when accuracy is worse than 15 m', async () => {
    await openHoleMap();

    await moveShortOfGreen(150, { accuracyM: 16 });

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
    expect(screen.getByTestId('green-distances')).toHaveStyle({ opacity: 0.55 });
  });

  test('shows "Weak GPS" when no position arrives for 15 s', async () => {
    await openHoleMap();
    jest.useFakeTimers();
    await moveShortOfGreen(150);

    await act(() => jest.advanceTimersByTime(15_001));

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
  });

  test('shows no distances and offers Settings when permission is denied', async () => {
    device.locationPermission = 'denied';
    await openHoleMap();

    await pressButton('Open Settings');

    expect(screen.queryByLabelText(/^Center/)).toBeNull();
    expect(device.platformAdapters.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  test('stops location updates when the scorecard covers the map', async () => {
    await openHoleMap();
    const wasRunning = device.isGpsRunning();

    await pressButton('Score');

    expect([wasRunning, device.isGpsRunning()]).toEqual([true, false]);
  });

  test('offers the next hole on its tee without moving to it', async () => {
    await openHoleMap();

    await act(() => device.moveTo(COURSE.holes[1].line[0]));

    expect(screen.getByRole('button', { name: 'Go to hole 2' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Hole 1' })).toBeOnTheScreen();
  });
});

describe('Hole Map imagery', () => {
  test('shows the drawn hole until the aerial image has loaded', async () => {
    await openHoleMap();
    expect(queryDrawing()).not.toBeNull();

    await loadImagery();

    expect(queryDrawing()).toBeNull();
  });

  test('keeps the drawn hole when the map gives up on its tiles offline', async () => {
    await openHoleMap();
    await act(() => device.setOnline(false));

    await loadImagery();

    expect(queryDrawing()).not.toBeNull();
  });

  test('shows that the aerial image is loading after the player asks for it', async () => {
    await openHoleMap();

    await pressButton('Show the aerial image');

    expect(screen.getByRole('button', { name: 'Show the aerial image' })).toBeBusy();
  });

  test('does not offer the aerial image in a build without a Maps key', async () => {
    device.platformAdapters.appConfig.hasMapsKey = false;

    await openHoleMap();

    expect(screen.queryByRole('button', { name: 'Show the aerial image' })).toBeNull();
  });

  test('returns to the drawn hole when the player picks it', async () => {
    await openHoleMap();
    await loadImagery();

    await pressButton('Show the drawn hole');

    expect(queryDrawing()).not.toBeNull();
  });
});
