import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { CAMERA_PHOTO } from '../support/fakeMedia.js';
import { openEditor } from '../support/photoCardScreens.js';
import { pressButton } from '../support/renderApp.js';

const SECOND_PHOTO = { id: 'photo2', uri: 'ph://photo2', durationMs: null, sizeBytes: null };

let camera;
let photoLibrary;

beforeEach(async () => {
  ({ camera, photoLibrary } = (await openEditor()).platformAdapters);
});

function setAppState(appState) {
  return act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
}

async function returnFromSettings() {
  await setAppState('background');
  await setAppState('active');
}

describe('Take a photo', () => {
  test('puts the photo on the card', async () => {
    await pressButton('Take a photo');

    await pressButton('Shutter');

    const photoLayer = await screen.findByTestId('card-photo', { includeHiddenElements: true });
    expect(photoLayer.children[0]).toHaveProp('source', { uri: CAMERA_PHOTO.uri });
  });

  test('switches to the front camera', async () => {
    await pressButton('Take a photo');

    await pressButton('Use the front camera');

    expect(screen.getByTestId('camera')).toHaveProp('position', 'front');
  });

  test('stops the camera in the background', async () => {
    await pressButton('Take a photo');

    await setAppState('background');

    expect(await screen.findByTestId('camera')).toHaveProp('isActive', false);
  });

  test('starts after permission is given in Settings', async () => {
    camera.permission = 'denied';
    await pressButton('Take a photo');
    await pressButton('Open Settings');

    camera.permission = 'granted';
    await returnFromSettings();

    expect(await screen.findByRole('button', { name: 'Shutter' })).toBeEnabled();
  });

  test('explains that the phone has no camera', async () => {
    camera.positions = [];

    await pressButton('Take a photo');

    expect(await screen.findByText('No camera found')).toBeOnTheScreen();
  });

  test('offers the library when the camera is unavailable', async () => {
    camera.permission = 'denied';
    await pressButton('Take a photo');

    await pressButton('Choose from library');
    await pressButton('Photo 1');

    expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });

  test('restarts a camera that failed', async () => {
    await pressButton('Take a photo');
    await fireEvent(await screen.findByTestId('camera'), 'error');

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Shutter' })).toBeEnabled();
  });

  test('explains a failed capture', async () => {
    camera.takePhoto.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Take a photo');

    await pressButton('Shutter');

    expect(await screen.findByText(/Couldn't take the photo/)).toBeOnTheScreen();
  });
});

describe('Choose a photo', () => {
  test('lists the photos after permission is given in Settings', async () => {
    photoLibrary.permission = 'denied';
    await pressButton('Choose a photo');
    await pressButton('Open Settings');

    photoLibrary.permission = 'granted';
    await returnFromSettings();

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('does not prompt again when access is limited', async () => {
    photoLibrary.permission = 'limited';

    await pressButton('Choose a photo');
    await screen.findByLabelText('Photo 1');

    expect(photoLibrary.requestPermission).not.toHaveBeenCalled();
  });

  test('lists a photo that is added to a limited selection', async () => {
    photoLibrary.permission = 'limited';
    photoLibrary.changeSelection.mockImplementationOnce(() => {
      photoLibrary.assets.photo = [...photoLibrary.assets.photo, SECOND_PHOTO];
    });
    await pressButton('Choose a photo');

    await pressButton('Allow more');

    expect(await screen.findByLabelText('Photo 2')).toBeOnTheScreen();
  });

  test('lists a photo once when it is on two pages', async () => {
    const { photo: firstPage } = photoLibrary.assets;
    photoLibrary.listAssets
      .mockResolvedValueOnce({ items: firstPage, nextCursor: '1' })
      .mockResolvedValueOnce({ items: [...firstPage, SECOND_PHOTO], nextCursor: null });
    await pressButton('Choose a photo');

    await fireEvent(await screen.findByLabelText('Photo 1'), 'endReached');
    await screen.findByLabelText('Photo 2');

    expect(screen.getAllByLabelText(/^Photo \d/)).toHaveLength(2);
  });

  test('offers the camera when the library is empty', async () => {
    photoLibrary.assets.photo = [];
    await pressButton('Choose a photo');
    await screen.findByText('No photos here');

    await pressButton('Take a photo');

    expect(await screen.findByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
  });

  test('retries a library that could not be read', async () => {
    photoLibrary.listAssets.mockRejectedValueOnce(new Error('Could not get media'));
    await pressButton('Choose a photo');

    await pressButton('Retry');

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('explains a photo that cannot be loaded', async () => {
    photoLibrary.loadPhoto.mockRejectedValueOnce(new Error('Not downloaded'));
    await pressButton('Choose a photo');

    await pressButton('Photo 1');

    expect(await screen.findByText(/Couldn't open that photo/)).toBeOnTheScreen();
  });

  test('ignores a photo that loads after Back', async () => {
    const download = Promise.withResolvers();
    photoLibrary.loadPhoto.mockReturnValueOnce(download.promise);
    await pressButton('Choose a photo');
    await pressButton('Photo 1');
    await pressButton('Back');

    await act(() => download.resolve(CAMERA_PHOTO));

    expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
  });
});
