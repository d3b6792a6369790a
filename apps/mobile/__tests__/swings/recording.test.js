import { API_VERSION_HEADER } from '@pipit/domain/common';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { throwApiError } from '../support/fakeApi.js';
import { createSwingDevice, openSwingTab } from '../support/fakeSwings.js';
import { pressButton } from '../support/renderApp.js';

// Unlike a network error, a refusal is not retried automatically.
const REFUSAL = {
  status: 400,
  headers: { [API_VERSION_HEADER]: '1' },
  data: { error: { code: 'INVALID_INPUT' } },
};

async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

async function startCountdown() {
  const device = await openSwingTab();
  await pressButton('Record swing');
  await pressButton('Start countdown');
  return device;
}

async function startRecording() {
  const device = await startCountdown();
  await advanceSeconds(10);
  return device;
}

/** Loads each mounted sound, and returns the file names of those that then play. */
async function listPlayingSounds() {
  const sounds = screen.queryAllByTestId('sound', { includeHiddenElements: true });
  await act(() => sounds.forEach(({ props }) => props.onLoad()));
  return sounds
    .filter(({ props }) => !props.paused)
    .map(({ props }) => props.source.uri.testUri.split('/').at(-1));
}

async function chooseVideo(fields) {
  const device = createSwingDevice();
  Object.assign(device.photoLibrary.assets.video[0], fields);
  await openSwingTab(device);
  await pressButton('Choose from library');
  await pressButton(/^Video 1/);
  return device;
}

describe('recording a swing', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('counts down from 10 seconds', async () => {
    await startCountdown();

    await advanceSeconds(3);

    expect(screen.getByRole('timer')).toHaveTextContent('7');
  });

  test('records for at most 5 seconds after the countdown', async () => {
    const { camera } = await startRecording();

    expect(camera.startRecording.mock.calls).toEqual([[{ maxDurationMs: 5000 }]]);
  });

  test.each([
    [6, []],
    [7, ['countdown.mp4']],
    [10, ['start.mp4']],
  ])('after %d seconds plays %j', async (secondCount, expectedSounds) => {
    await startCountdown();

    await advanceSeconds(secondCount);

    expect(await listPlayingSounds()).toEqual(expectedSounds);
  });

  test('gives no signal to swing before the camera is recording', async () => {
    const { camera } = await startCountdown();
    camera.startRecording.mockReturnValue(new Promise(() => {}));

    await advanceSeconds(10);

    expect(screen.queryByText('SWING')).not.toBeOnTheScreen();
  });

  test('sounds the end of the recording', async () => {
    await startRecording();

    await pressButton('Stop recording');

    await screen.findByText('Review');
    expect(await listPlayingSounds()).toEqual(['end.mp4']);
  });

  test('does not record after a cancelled countdown', async () => {
    const { camera } = await startCountdown();

    await pressButton('Cancel countdown');
    await advanceSeconds(10);

    expect(camera.startRecording).not.toHaveBeenCalled();
  });

  test('cancels the recording when the camera is interrupted', async () => {
    const { camera } = await startRecording();

    await fireEvent(screen.getByTestId('camera'), 'stopped');

    await expect(camera.recording.result).resolves.toBeNull();
  });

  test('explains a failed recording', async () => {
    const { camera } = await startRecording();

    await act(() => camera.recording.fail(new Error('No space left on device')));

    expect(await screen.findByText(/^Couldn't record/)).toBeOnTheScreen();
  });

  test('returns to the camera on Retake', async () => {
    await startRecording();
    await pressButton('Stop recording');

    await pressButton('Retake');

    expect(await screen.findByRole('button', { name: 'Start countdown' })).toBeOnTheScreen();
  });

  test('asks before Back discards a recording', async () => {
    await startRecording();
    await pressButton('Stop recording');
    await screen.findByText('Review');

    await pressButton('Back');

    expect(await screen.findByText("This recording won't be kept.")).toBeOnTheScreen();
  });

  test('analyzes the reviewed recording', async () => {
    await startRecording();
    await pressButton('Stop recording');

    await pressButton('Analyze swing');

    expect(await screen.findByRole('heading', { name: 'Analyzing' })).toBeOnTheScreen();
  });

  test('links to Settings when camera access is denied', async () => {
    const device = createSwingDevice();
    device.camera.permission = 'denied';
    await openSwingTab(device);
    await pressButton('Record swing');

    await pressButton('Open Settings');

    expect(device.platformAdapters.systemSettings.openAppSettings).toHaveBeenCalled();
  });
});

describe('a video from the library', () => {
  test.each([
    [{ durationMs: 61_000 }, /longer than 60 seconds/],
    [{ sizeBytes: 210_000_000 }, /larger than 200 MB/],
  ])('is refused without being loaded when it has %j', async (fields, expectedMessage) => {
    const { photoLibrary } = await chooseVideo(fields);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(photoLibrary.loadVideo).not.toHaveBeenCalled();
  });

  test('cannot be analyzed when the player finds it sharper than 4K', async () => {
    await chooseVideo();

    await fireEvent(await screen.findByTestId('reviewed-clip'), 'load', {
      duration: 4,
      naturalSize: { width: 7680, height: 4320 },
    });

    expect(screen.getByText(/sharper than 4K/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Analyze swing' })).toBeDisabled();
  });

  test('has no Retry once the server has found it over a limit', async () => {
    const device = await chooseVideo();
    device.api.addRoute('POST /swings', () => throwApiError(413, 'VIDEO_TOO_LONG'));

    await pressButton('Analyze swing');

    await screen.findByText('This video is too big');
    expect(screen.queryByRole('button', { name: /^Retry/ })).not.toBeOnTheScreen();
  });

  test('is reported as not saved when the phone is full', async () => {
    const device = await chooseVideo();
    device.platformAdapters.files.storeFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Analyze swing');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('is uploaded on Retry after a failed upload', async () => {
    const device = await chooseVideo();
    device.api.transport = () => Promise.resolve(REFUSAL);
    await pressButton('Analyze swing');
    await screen.findByRole('heading', { name: 'Upload failed' });
    device.api.transport = (deliverRequest) => deliverRequest();

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'Analyzing' })).toBeOnTheScreen();
  });
});
