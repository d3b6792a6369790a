import { interpolatePose, MODEL_PICTURE } from '@pipit/domain/swings';
import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import {
  buildAnalyzedSwing,
  createSwingDevice,
  MODEL_SWING,
  openSwingTab,
  SWAY_CHECK,
} from '../support/fakeSwings.js';
import { chooseOption, pressButton } from '../support/renderApp.js';

const mockSeek = jest.fn();

jest.mock('@react-native-community/slider', () => 'Slider');
jest.mock('react-native-video', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return function Video({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ seek: (...args) => mockSeek(props.testID, ...args) }));
    return createElement('Video', props);
  };
});

const OWN_VIDEO = '/swings/swing1/video';
const PAST_VIDEO = '/swings/swing2/video';

async function openResult(fields) {
  const pastSwing = buildAnalyzedSwing({ id: 'swing2', timeScale: 2, issues: [] });
  await openSwingTab(createSwingDevice([buildAnalyzedSwing(fields), pastSwing]));
  await pressButton(/1 thing to work on/);
  for (const panel of await screen.findAllByTestId(/-panel$/)) {
    await fireEvent(panel, 'layout', { nativeEvent: { layout: { width: 180, height: 300 } } });
  }
}

async function emitVideoEvent(videoPath, eventName) {
  await fireEvent(await screen.findByTestId(videoPath), eventName);
}

/** Loads a video and completes its first seek. */
async function loadVideo(videoPath) {
  await emitVideoEvent(videoPath, 'load');
  await emitVideoEvent(videoPath, 'seek');
  mockSeek.mockClear();
}

function scrubTo(timeMs) {
  return fireEvent(screen.getByLabelText('Swing position'), 'valueChange', timeMs);
}

function buildExactSeek(videoPath, timeMs) {
  return [videoPath, expect.closeTo(timeMs / 1000), 0];
}

function getDrawnX(panelId, joint) {
  const panel = within(screen.getByTestId(panelId));
  return panel.getByTestId(joint, { includeHiddenElements: true }).props.cx;
}

function getLeftWristX(timeMs) {
  return interpolatePose(MODEL_SWING.skeleton, timeMs).leftWrist.x;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('phases', () => {
  test('opens at the first phase with an improvement point', async () => {
    await openResult();

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Top');
  });

  test.each([
    ['measurement', 'You −31%'],
    ['range', 'Typical range −16% to 9%'],
    ['reason', SWAY_CHECK.why],
    ['drill', `Try this: ${SWAY_CHECK.drill}`],
  ])('shows the %s of an improvement point', async (partName, expectedText) => {
    await openResult();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the tempo', async () => {
    await openResult();

    expect(screen.getByText('2.9 to 1')).toBeOnTheScreen();
  });

  test('says what was good in a phase without a fault', async () => {
    await openResult();

    await userEvent.press(screen.getByRole('tab', { name: 'Impact' }));

    expect(screen.getByText('Good tilt at impact')).toBeOnTheScreen();
  });

  test('moves the slider to the phase that is swiped to', async () => {
    await openResult();

    await fireEvent(screen.getByTestId('pager'), 'swipe', 3);

    expect(screen.getByLabelText('Swing position')).toHaveProp(
      'value',
      MODEL_SWING.phases[3].frameMs,
    );
  });

  test('opens the phase nearest to the slider', async () => {
    await openResult();

    await scrubTo(2000);

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Finish');
  });
});

describe('scrubbing', () => {
  test('skips the positions that pass while a seek runs', async () => {
    await openResult();
    await loadVideo(OWN_VIDEO);

    await scrubTo(900);
    await scrubTo(950);
    await scrubTo(1000);
    await emitVideoEvent(OWN_VIDEO, 'seek');

    expect(mockSeek.mock.calls).toEqual([
      buildExactSeek(OWN_VIDEO, 900),
      buildExactSeek(OWN_VIDEO, 1000),
    ]);
  });

  test('draws the skeleton of the frame on screen, not of the slider', async () => {
    await openResult();
    await loadVideo(OWN_VIDEO);

    await scrubTo(900);
    await scrubTo(1000);
    await emitVideoEvent(OWN_VIDEO, 'seek');

    expect(getDrawnX('own-panel', 'leftWrist')).toBe(getLeftWristX(900));
  });

  test('shows the still of a phase without waiting for the seek', async () => {
    await openResult();
    await loadVideo(OWN_VIDEO);

    await userEvent.press(screen.getByRole('tab', { name: 'Impact' }));

    expect(screen.getByTestId('/swings/swing1/stills/impact')).toBeVisible();
  });

  test('loads a failed video again on Retry', async () => {
    await openResult();
    await emitVideoEvent(OWN_VIDEO, 'error');

    await pressButton('Retry');

    expect(screen.getByTestId(OWN_VIDEO)).toBeOnTheScreen();
  });
});

describe('comparison', () => {
  test('aligns a past swing phase to phase', async () => {
    await openResult();
    await pressButton('Compare with: Model swing');
    await chooseOption(/Face-on/);
    await loadVideo(PAST_VIDEO);

    await scrubTo(1000);

    expect(mockSeek.mock.calls).toEqual([buildExactSeek(PAST_VIDEO, 2000)]);
  });

  test('mirrors the model swing for a left-hander', async () => {
    await openResult({ handedness: 'left' });

    await scrubTo(1000);

    expect(getDrawnX('compared-panel', 'rightWrist')).toBeCloseTo(
      MODEL_PICTURE.width - getLeftWristX(1000),
    );
  });
});
