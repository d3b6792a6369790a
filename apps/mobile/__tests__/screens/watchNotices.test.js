import { act, screen } from '@testing-library/react-native';
import { ROUND_SETUP, USER } from '../support/fixtures.js';
import { pressButton, renderApp, restartApp } from '../support/renderApp.js';
import { createTestDevice } from '../support/testDevice.js';
import { storeRound } from '../support/testSession.js';

const PUTTS_NOTICE =
  "Not saved from your watch: 4 putts on hole 1. Putts can't be more than strokes.";

function buildEntry(changes, index) {
  return {
    id: `entry-${index}`,
    accountId: USER.id,
    roundId: ROUND_SETUP.id,
    holeNumber: index + 1,
    updatedAtMs: Date.now(),
    ...changes,
  };
}

async function renderAfterReport({ entries = [{ field: 'putts', value: 4 }], ...changes } = {}) {
  const device = createTestDevice();
  const { watch } = device.platformAdapters;
  await storeRound(device, { strokesByHole: [3] });
  await renderApp(device);
  await act(() =>
    watch.deliverReport(watch.buildReport({ ...changes, entries: entries.map(buildEntry) })),
  );
  return device;
}

test('a rejected entry shows on Home with its reason, also after a restart', async () => {
  const device = await renderAfterReport();

  await restartApp(device);

  expect(await screen.findByText(PUTTS_NOTICE)).toBeOnTheScreen();
});

test('OK dismisses the notice for good', async () => {
  const device = await renderAfterReport();

  await pressButton('OK');
  await restartApp(device);

  expect(screen.queryByText(PUTTS_NOTICE)).toBeNull();
});

test('entries rejected for one reason share a notice', async () => {
  await renderAfterReport({
    entries: Array(6).fill({ roundId: 'missing', field: 'strokes', value: 5 }),
  });

  expect(
    await screen.findByText(/5 strokes on hole 4 and 2 more\. That round no longer exists\.$/),
  ).toBeOnTheScreen();
});

test('a watch on another protocol version prompts for an update', async () => {
  await renderAfterReport({ version: 2 });

  expect(await screen.findByText(/^Update Pipit on your phone and watch/)).toBeOnTheScreen();
});
