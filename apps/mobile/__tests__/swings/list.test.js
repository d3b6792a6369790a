import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildAnalyzedSwing,
  buildUnanalyzedSwing,
  createSwingDevice,
  openSwingTab,
} from '../support/fakeSwings.js';
import { pressButton, restartApp } from '../support/renderApp.js';

async function deleteSwing() {
  await pressButton(/^Delete the swing of/);
  await pressButton('Delete');
}

async function openFailedSwing(failureCode) {
  await openSwingTab(createSwingDevice([buildUnanalyzedSwing({ status: 'failed', failureCode })]));
  await pressButton(/Not analyzed/);
}

describe('Swing tab', () => {
  test('explains how to film when there are no swings', async () => {
    await openSwingTab();

    expect(await screen.findByText('Prop up your phone')).toBeOnTheScreen();
  });

  test('follows a swing from analyzing to done', async () => {
    const device = await openSwingTab(createSwingDevice([buildUnanalyzedSwing()]));
    await screen.findByText('Analyzing');

    device.serverSwings.set('swing1', buildAnalyzedSwing());

    expect(await screen.findByText('1 thing to work on')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    const device = createSwingDevice();
    device.api.addRoute('GET /swings', ({ query }) =>
      query.cursor
        ? { items: [buildAnalyzedSwing({ id: 'swing2', issues: [] })], nextCursor: null }
        : { items: [buildAnalyzedSwing()], nextCursor: 'page2' },
    );
    await openSwingTab(device);

    await fireEvent(await screen.findByText('1 thing to work on'), 'endReached');

    expect(await screen.findByText('No faults found')).toBeOnTheScreen();
  });

  test('shows the stored list after an offline restart', async () => {
    const device = await openSwingTab(createSwingDevice([buildAnalyzedSwing()]));
    await screen.findByText('1 thing to work on');

    await act(() => device.setOnline(false));
    await restartApp(device);
    await pressButton('Swing');

    expect(await screen.findByText('1 thing to work on')).toBeOnTheScreen();
  });

  test('deletes a swing from the server', async () => {
    const device = await openSwingTab(createSwingDevice([buildAnalyzedSwing()]));

    await deleteSwing();

    await waitFor(() => expect(device.serverSwings.size).toBe(0));
  });

  test('hides a swing that is deleted offline', async () => {
    const device = await openSwingTab(createSwingDevice([buildAnalyzedSwing()]));
    await screen.findByText('1 thing to work on');
    await act(() => device.setOnline(false));

    await deleteSwing();

    expect(await screen.findByText('No swings yet')).toBeOnTheScreen();
  });
});

describe('a failed analysis', () => {
  test.each([
    ['NO_PERSON', /Point the phone at your spot/],
    ['BODY_NOT_IN_FRAME', /Move the phone back/],
    ['NO_COMPLETE_SWING', /hold your finish/],
    ['UNREADABLE_VIDEO', /The file may be damaged/],
    ['ANALYSIS_ERROR', /went wrong on our side/],
  ])('has its own advice for %s', async (failureCode, expectedAdvice) => {
    await openFailedSwing(failureCode);

    expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
  });

  test('restarts on Retry', async () => {
    await openFailedSwing('ANALYSIS_ERROR');

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'Analyzing' })).toBeOnTheScreen();
  });
});
