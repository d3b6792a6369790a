import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ROUND_SETUP } from '../support/fixtures.js';
import { chooseOption, pressButton, renderApp } from '../support/renderApp.js';
import { createTestDevice } from '../support/testDevice.js';
import { storeRound } from '../support/testSession.js';

const GUESTS = ['Ana', 'Ben', 'Cy'].map((name) => ({ id: name, displayName: name }));

async function openScorecard(round) {
  const device = createTestDevice();
  await storeRound(device, round);
  await renderApp(device);
  await pressButton('Resume round');
  await pressButton('Score');
  return device;
}

function waitForServerRound(device, expected) {
  return waitFor(() => expect(device.serverRounds.get(ROUND_SETUP.id)).toMatchObject(expected));
}

describe('Scorecard', () => {
  test('does not prefill strokes', async () => {
    await openScorecard();

    expect(screen.queryByRole('button', { name: /stroke/, selected: true })).toBeNull();
  });

  test('saves strokes with one tap', async () => {
    const device = await openScorecard();

    await pressButton('5 strokes');

    await waitForServerRound(device, { scores: [{ holeNumber: 1, strokes: 5, putts: null }] });
  });

  test('stays on the hole after strokes are entered', async () => {
    await openScorecard();

    await pressButton('5 strokes');

    expect(screen.getByRole('heading', { name: 'Hole 1' })).toBeOnTheScreen();
  });

  test('totals three birdies and a bogey as −2', async () => {
    await openScorecard({ strokesByHole: [3, 3, 3, 5] });

    expect(screen.getByLabelText('To par −2')).toBeOnTheScreen();
  });

  test('edits the hole whose cell is tapped', async () => {
    const device = await openScorecard({ strokesByHole: [4, 4] });

    await pressButton('Hole 1, par 4, 4 strokes');
    await pressButton('6 strokes');

    await waitForServerRound(device, { scores: [{ strokes: 6 }, { strokes: 4 }] });
  });

  test('says "Saved on this phone" until the connection returns', async () => {
    const device = await openScorecard();
    await act(() => device.setOnline(false));

    await pressButton('5 strokes');
    await screen.findByText('Saved on this phone');
    await act(() => device.setOnline(true));

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  test('reports full storage and does not show the score as entered', async () => {
    const device = await openScorecard();
    device.storage.isFull = true;

    await pressButton('5 strokes');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '5 strokes' })).not.toBeSelected();
  });

  test('announces a score that was not saved to a screen reader', async () => {
    const device = await openScorecard();
    device.storage.isFull = true;
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('5 strokes');

    await screen.findByText(/^Not saved/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Not saved/),
    );
  });

  test('offers to abandon a round that has unscored holes', async () => {
    const device = await openScorecard({ strokesByHole: [4] });

    await pressButton('End round early');
    await pressButton('Abandon round');

    await waitForServerRound(device, { status: 'abandoned' });
  });

  test('offers to discard a round that has no scores', async () => {
    const device = await openScorecard();

    await pressButton('End round early');
    await pressButton('Discard round');

    expect(await screen.findByText('No rounds yet')).toBeOnTheScreen();
    await waitFor(() => expect(device.serverRounds.size).toBe(0));
  });

  test('does not offer to discard a round in which only a guest has scored', async () => {
    await openScorecard({ guests: GUESTS });
    await chooseOption(/^Ana/);
    await pressButton('5 strokes');

    await pressButton('End round early');

    await screen.findByRole('button', { name: 'Abandon round' });
    expect(screen.queryByRole('button', { name: 'Discard round' })).toBeNull();
  });

  test('does not offer to discard an old round, which another device may have scored', async () => {
    const device = createTestDevice();
    jest.useFakeTimers({ now: Date.now() - 2 * 60 * 60 * 1000 });
    await storeRound(device);
    jest.useRealTimers();
    await renderApp(device);
    await pressButton('Resume round');
    await pressButton('Score');

    await pressButton('End round early');

    await screen.findByRole('button', { name: 'Abandon round' });
    expect(screen.queryByRole('button', { name: 'Discard round' })).toBeNull();
  });

  test('does not repeat an error on returning to its hole', async () => {
    await openScorecard({ strokesByHole: [3] });
    await pressButton(/^Hole 1,/);
    await pressButton('4 putts');
    await screen.findByText("Putts can't be more than strokes.");

    await pressButton(/^Hole 2,/);
    await pressButton(/^Hole 1,/);

    expect(screen.queryByText("Putts can't be more than strokes.")).toBeNull();
  });

  test('finishes once when Finish is double-tapped', async () => {
    const device = await openScorecard({ holeCount: 9, strokesByHole: Array(9).fill(4) });
    const finishButton = screen.getByRole('button', { name: 'Finish round' });

    await act(() => Promise.all([1, 2].map(() => finishButton.props.onClick())));

    await waitForServerRound(device, { status: 'finished' });
    expect(device.api.listRequests('PATCH /rounds/:id')).toHaveLength(1);
  });
});

describe('Scorecard in group and handicap play', () => {
  test('takes four scores in four taps', async () => {
    const device = await openScorecard({ guests: GUESTS });

    for (const strokes of [4, 5, 6, 7]) {
      await pressButton(`${strokes} strokes`);
    }

    await waitForServerRound(device, {
      scores: [{ strokes: 4 }],
      guests: [5, 6, 7].map((strokes) => ({ scores: [{ strokes }] })),
    });
  });

  test("edits a guest's score after a tap on a cell of their card", async () => {
    const device = await openScorecard({ guests: [GUESTS[0]], strokesByHole: [4] });
    await chooseOption(/^Ana/);

    await pressButton('Hole 1, par 4, no score');
    await pressButton('6 strokes');

    await waitForServerRound(device, {
      scores: [{ strokes: 4 }],
      guests: [{ scores: [{ holeNumber: 1, strokes: 6 }] }],
    });
  });

  test('stays on a player whose strokes are corrected', async () => {
    await openScorecard({ guests: GUESTS });
    await pressButton('4 strokes');
    await pressButton('5 strokes');

    await chooseOption(/^Ana/);
    await pressButton('6 strokes');

    expect(await screen.findByRole('radio', { name: 'Ana, 6 strokes' })).toBeChecked();
  });

  test('starts the next hole with the user', async () => {
    await openScorecard({ guests: GUESTS });
    await pressButton('4 strokes');

    await pressButton('Next hole');
    await pressButton('Score');

    expect(screen.getByRole('radio', { name: /^You/ })).toBeChecked();
  });

  test("fills in a guest's card after the round without changing the user's", async () => {
    const device = await openScorecard({
      guests: [GUESTS[0]],
      holeCount: 9,
      strokesByHole: Array(9).fill(4),
    });
    await pressButton('Finish round');

    await pressButton('Hole 1, par 4, no score');
    await pressButton('5 strokes');
    await pressButton('Next hole');
    await pressButton('6 strokes');

    await waitForServerRound(device, {
      scores: Array(9).fill({ strokes: 4 }),
      guests: [{ scores: [{ strokes: 5 }, { strokes: 6 }] }],
    });
  });

  test('finishes while a guest card is empty', async () => {
    const device = await openScorecard({
      guests: GUESTS,
      holeCount: 9,
      strokesByHole: Array(9).fill(4),
    });

    await pressButton('Finish round');

    await waitForServerRound(device, { status: 'finished' });
  });

  test('shows the strokes received on a hole', async () => {
    await openScorecard({ scoringFormat: 'net', handicap: 19 });

    expect(screen.getByText('Gets 2 strokes')).toBeOnTheScreen();
  });

  test('records net double bogey for a picked-up hole', async () => {
    const device = await openScorecard({ scoringFormat: 'stableford', handicap: 18 });

    await pressButton('Picked up');

    await waitForServerRound(device, { scores: [{ strokes: 7, isPickedUp: true }] });
  });

  test.each(['stroke', 'net'])('does not offer Picked up in a %s event', async (scoringFormat) => {
    await openScorecard({ eventId: 'K7QM4XTD', scoringFormat });

    expect(screen.queryByRole('button', { name: 'Picked up' })).toBeNull();
  });
});
