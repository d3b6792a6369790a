import { screen, waitFor } from '@testing-library/react-native';
import { throwApiError } from '../support/fakeApi.js';
import { pressButton, renderApp, restartApp } from '../support/renderApp.js';
import { createTestDevice } from '../support/testDevice.js';
import { storeRound } from '../support/testSession.js';

const TWO_UNDER_NINE = {
  holeCount: 9,
  strokesByHole: [3, 3, 3, 5, 4, 4, 4, 4, 4],
  status: 'finished',
};

let device;

beforeEach(() => {
  device = createTestDevice();
});

describe('Home', () => {
  test('lists stored rounds on a cold start offline', async () => {
    await storeRound(device, TWO_UNDER_NINE);
    device.setOnline(false);

    await renderApp(device);

    expect(screen.getByText('Heron Lakes')).toBeOnTheScreen();
    expect(screen.queryByText('No rounds yet')).toBeNull();
  });

  test('does not say "No rounds yet" before the server has ever answered', async () => {
    device.setOnline(false);

    await renderApp(device);

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('No rounds yet')).toBeNull();
  });

  test('shows the active round while every request hangs', async () => {
    await storeRound(device);
    device.api.transport = () => new Promise(() => {});

    await renderApp(device);

    expect(screen.getByText('Round in progress')).toBeOnTheScreen();
  });

  test('totals three birdies and a bogey of the active round as −2', async () => {
    await storeRound(device, { strokesByHole: [3, 3, 3, 5] });

    await renderApp(device);

    expect(screen.getByText('−2')).toBeOnTheScreen();
  });

  test('resumes on the same hole after a restart', async () => {
    await storeRound(device);
    await renderApp(device);
    await pressButton('Resume round');
    await pressButton('Next hole');

    await restartApp(device);
    await pressButton('Resume round');

    expect(screen.getByRole('heading', { name: 'Hole 2' })).toBeOnTheScreen();
  });

  test('shows a score that the server refused', async () => {
    device.api.addRoute('PUT /rounds/:id/scores/1', () => throwApiError(400, 'INVALID_INPUT'));
    await storeRound(device, { strokesByHole: [4] });
    await renderApp(device);

    await pressButton('Review');

    expect(screen.getByText('Hole 1 at Heron Lakes')).toBeOnTheScreen();
  });
});

describe('round history and summary', () => {
  beforeEach(async () => {
    await storeRound(device, TWO_UNDER_NINE);
    await renderApp(device);
  });

  test('history totals three birdies and a bogey as −2', async () => {
    await pressButton('See all');

    expect(screen.getByText('−2')).toBeOnTheScreen();
  });

  test('the summary totals three birdies and a bogey as −2', async () => {
    await pressButton(/Heron Lakes/);

    expect(screen.getByLabelText('Total 34, −2')).toBeOnTheScreen();
  });

  test('the summary shows a correction made from one of its cells', async () => {
    await pressButton(/Heron Lakes/);

    await pressButton('Hole 4, par 4, 5 strokes');
    await pressButton('7 strokes');
    await pressButton('Done');

    expect(await screen.findByLabelText('Total 36, E')).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the round from the phone and the server', async () => {
    await pressButton(/Heron Lakes/);

    await pressButton('Delete round');
    await screen.findByText('Delete this round?');
    await pressButton('Delete round');

    expect(await screen.findByText('No rounds yet')).toBeOnTheScreen();
    await waitFor(() => expect(device.serverRounds.size).toBe(0));
  });
});
