import { offsetPoint } from '@pipit/domain/geometry';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createShotDevice, TEE } from '../support/fakeShotRoutes.js';
import { COURSE, ROUND_SETUP } from '../support/fixtures.js';
import { chooseOption, pressButton, renderApp, restartApp } from '../support/renderApp.js';
import { storeRound } from '../support/testSession.js';

/** The ground rises 1 m for every 10 m to the north. */
const SLOPED_COURSE = {
  ...COURSE,
  terrain: {
    south: 51.999,
    west: -1.01,
    latStep: 0.009,
    lngStep: 0.1,
    rowCount: 2,
    columnCount: 2,
    elevationsDm: [0, 0, 1000, 1000],
  },
};

let device;

beforeEach(() => {
  device = createShotDevice({ course: SLOPED_COURSE });
});

function moveFromTee(distanceM, fields) {
  return act(() => device.moveTo({ ...offsetPoint(TEE, 0, distanceM), ...fields }));
}

async function openShotMeasure() {
  await renderApp(device);
  await pressButton(/^Measure a shot/);
}

async function walkFromStart(distanceM) {
  await openShotMeasure();
  await moveFromTee(0);
  await pressButton('Mark start');
  await moveFromTee(distanceM);
}

async function saveWithClub(label) {
  await pressButton('Mark landing');
  await chooseOption(label);
  await pressButton('Save shot');
}

function waitForServerShots(expected) {
  return waitFor(() => expect([...device.serverShots.values()]).toMatchObject(expected));
}

describe('measuring', () => {
  test('shows the distance walked from the start', async () => {
    await walkFromStart(87);

    expect(screen.getByLabelText('Shot distance 87 m')).toBeOnTheScreen();
  });

  test('holds the distance once the landing is marked', async () => {
    await walkFromStart(140);
    await pressButton('Mark landing');

    await moveFromTee(160);

    expect(screen.getByLabelText('Shot distance 140 m')).toBeOnTheScreen();
  });

  test('keeps the marked start across a restart', async () => {
    await walkFromStart(20);

    await restartApp(device);
    await pressButton(/^Measure a shot/);
    await moveFromTee(120);

    expect(screen.getByLabelText('Shot distance 120 m')).toBeOnTheScreen();
  });

  test('measures the next shot from the landing', async () => {
    await walkFromStart(200);
    await saveWithClub('7i');

    await pressButton('Next shot from here');
    await moveFromTee(330);

    expect(screen.getByLabelText('Shot distance 130 m')).toBeOnTheScreen();
  });

  test('discards the start on Start over', async () => {
    await walkFromStart(60);

    await pressButton('Start over');
    await pressButton('Discard this shot');

    expect(await screen.findByRole('button', { name: 'Mark start' })).toBeEnabled();
  });

  test.each([
    [4, /^Too short to save/],
    [451, /^Too long to save/],
  ])('refuses a landing at %d m', async (distanceM, expectedMessage) => {
    await walkFromStart(distanceM);

    await pressButton('Mark landing');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('saves offline with a club from a bag that was never opened', async () => {
    await walkFromStart(140);
    await act(() => device.setOnline(false));
    await saveWithClub('7i');

    await act(() => device.setOnline(true));

    await waitForServerShots([{ clubId: '7i', roundId: null, distanceM: expect.closeTo(140) }]);
  });

  test('keeps the shot on the screen when storage is full', async () => {
    await walkFromStart(140);
    await pressButton('Mark landing');
    await chooseOption('7i');
    device.storage.isFull = true;

    await pressButton('Save shot');

    await screen.findByText(/^Not saved/);
    expect(screen.getByRole('button', { name: 'Save shot' })).toBeEnabled();
  });

  test('saves the round being played and the elevation difference from its terrain', async () => {
    await storeRound(device);
    await walkFromStart(100);

    await saveWithClub('8i');

    await waitForServerShots([{ roundId: ROUND_SETUP.id, elevDiffM: expect.closeTo(10, 1) }]);
  });

  test('outside a round, takes the elevation difference from a stored course', async () => {
    await storeRound(device, { status: 'abandoned' });
    await walkFromStart(100);

    await saveWithClub('8i');

    await waitForServerShots([{ roundId: null, elevDiffM: expect.closeTo(10, 1) }]);
  });
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with isCompetitionMode %s shows %d elevation figures',
  async (isCompetitionMode, expectedCount) => {
    await storeRound(device, { isCompetitionMode });

    await walkFromStart(100);

    expect(screen.queryAllByLabelText('10 m uphill')).toHaveLength(expectedCount);
  },
);

describe('GPS problems', () => {
  test('cannot mark before the first position', async () => {
    await openShotMeasure();

    expect(screen.getByRole('button', { name: 'Mark start' })).toBeDisabled();
  });

  test.each([
    ['Mark anyway', 'Mark landing'],
    ['Cancel', 'Mark start'],
  ])('answering weak GPS with %s leads to %s', async (answer, expectedButton) => {
    await openShotMeasure();
    await moveFromTee(0, { accuracyM: 16 });
    await pressButton('Mark start');

    await pressButton(answer);

    expect(await screen.findByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });

  test('offers Settings when location is denied', async () => {
    device.locationPermission = 'denied';
    await openShotMeasure();

    await pressButton('Open Settings');

    expect(device.platformAdapters.systemSettings.openAppSettings).toHaveBeenCalled();
  });
});
