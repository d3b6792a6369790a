import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { COURSE } from '../support/fixtures.js';
import { chooseOption, fillField, pressButton, renderApp } from '../support/renderApp.js';
import { createTestDevice } from '../support/testDevice.js';
import { storeRound } from '../support/testSession.js';

async function openRoundSetup(device = createTestDevice()) {
  await renderApp(device);
  await pressButton('Start round');
  await pressButton(/^Heron Lakes/);
  return device;
}

function waitForLatestRound(device, expected) {
  return waitFor(() => expect([...device.serverRounds.values()].at(-1)).toMatchObject(expected));
}

describe('Round Setup', () => {
  test('creates one round when Start is double-tapped', async () => {
    const device = await openRoundSetup();
    const startButton = await screen.findByRole('button', { name: 'Start round' });

    await act(() => [1, 2].forEach(() => startButton.props.onClick()));

    await waitForLatestRound(device, { status: 'active' });
    expect(device.api.listRequests('PUT /rounds/:id')).toHaveLength(1);
  });

  test('opens the map on the chosen starting hole', async () => {
    await openRoundSetup();

    await chooseOption('Hole 10');
    await pressButton('Start round');

    expect(await screen.findByRole('heading', { name: 'Hole 10' })).toBeOnTheScreen();
  });

  test('abandons the active round on request before it starts another', async () => {
    const device = createTestDevice();
    await storeRound(device, { strokesByHole: [4] });
    await openRoundSetup(device);

    await pressButton('Start round');
    await pressButton('Abandon it and start');

    await waitFor(() =>
      expect([...device.serverRounds.values()]).toMatchObject([
        { status: 'abandoned' },
        { status: 'active' },
      ]),
    );
  });

  test('discards an active round without scores on request before it starts another', async () => {
    const device = createTestDevice();
    await storeRound(device, { holeCount: 9 });
    await openRoundSetup(device);

    await pressButton('Start round');
    await pressButton('Discard it and start');

    await waitFor(() =>
      expect([...device.serverRounds.values()]).toMatchObject([{ holeCount: 18 }]),
    );
  });

  test('says that abandoning the active event round withdraws the player', async () => {
    const device = createTestDevice();
    await storeRound(device, { eventId: 'K7QM4XTD', strokesByHole: [4] });
    await openRoundSetup(device);

    await pressButton('Start round');

    expect(await screen.findByText(/shows as withdrawn/)).toBeOnTheScreen();
  });

  test('turns on competition mode with a tap on its label', async () => {
    const device = await openRoundSetup();

    await userEvent.press(await screen.findByText('Competition mode'));
    await pressButton('Start round');

    await waitForLatestRound(device, { isCompetitionMode: true });
  });

  test('stores a guest typed as +2,5 with a handicap of −2.5', async () => {
    const device = await openRoundSetup();

    await pressButton('Add a guest');
    await fillField('Name', 'Ana');
    await fillField('Handicap (optional)', '+2,5');
    await pressButton('Add guest');
    await screen.findByText('Ana');
    await pressButton('Start round');

    await waitForLatestRound(device, { guests: [{ displayName: 'Ana', handicap: -2.5 }] });
  });

  test('refuses a handicap above 54', async () => {
    await openRoundSetup();

    await pressButton(/No handicap/);
    await fillField('Handicap (optional)', '55');
    await pressButton('Save');

    expect(await screen.findByText(/^Enter a handicap from \+10 to 54/)).toBeOnTheScreen();
  });

  test('adds a recent guest with one tap', async () => {
    const device = createTestDevice();
    await storeRound(device, {
      guests: [{ id: 'ana', displayName: 'Ana', handicap: 20 }],
      status: 'abandoned',
    });
    await openRoundSetup(device);
    await chooseOption('9 holes');

    await pressButton('Add a guest');
    await chooseOption('Ana · 20');

    expect(screen.getByText('Handicap 20 · plays off 10')).toBeOnTheScreen();
  });

  test('asks for missing stroke indexes before a net round', async () => {
    const holes = COURSE.holes.map((hole) =>
      hole.number === 18 ? { ...hole, strokeIndex: null } : hole,
    );
    const device = await openRoundSetup(
      createTestDevice({ course: { ...COURSE, holes, hasImportedStrokeIndexes: false } }),
    );

    await chooseOption('Net');
    await pressButton('Add stroke indexes');
    await fillField('Stroke index of hole 18', '18');
    await pressButton('Save');
    await pressButton('Start round');

    await waitForLatestRound(device, { scoringFormat: 'net' });
  });

  test('corrects stroke indexes that the player supplied', async () => {
    const device = await openRoundSetup(
      createTestDevice({ course: { ...COURSE, hasImportedStrokeIndexes: false } }),
    );

    await pressButton('Edit the stroke indexes');
    await fillField('Stroke index of hole 1', '2');
    await fillField('Stroke index of hole 2', '1');
    await pressButton('Save');
    await pressButton('Start round');

    await waitForLatestRound(device, {
      holes: expect.arrayContaining([{ number: 1, par: 4, strokeIndex: 2 }]),
    });
  });

  test('asks for the pars of a catalog course', async () => {
    const course = {
      ...COURSE,
      hasImportedPars: false,
      hasImportedStrokeIndexes: false,
      hasMap: false,
      holeCount: null,
      par: null,
      holes: [],
    };
    const device = await openRoundSetup(createTestDevice({ course }));

    await pressButton('Add the pars');
    await chooseOption('9 holes');
    await pressButton('Save');
    await pressButton('Start round');

    await waitForLatestRound(device, { holeCount: 9 });
  });

  test('starts a round offline on a course that was just added', async () => {
    const device = createTestDevice();
    device.setOnline(false);
    await renderApp(device);
    await pressButton('Start round');

    await pressButton('Add a course');
    await fillField('Course name', 'Meadow Park');
    await pressButton('Save course');
    await pressButton('Start round');

    expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
  });
});
