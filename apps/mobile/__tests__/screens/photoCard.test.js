import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { throwApiError } from '../support/fakeApi.js';
import { openEditor } from '../support/photoCardScreens.js';
import { chooseOption, pressButton } from '../support/renderApp.js';

const HIDDEN = { includeHiddenElements: true };

let device;
let adapters;

beforeEach(async () => {
  device = await openEditor();
  adapters = device.platformAdapters;
});

async function shareCard() {
  adapters.share.shareFile.mockClear();
  await pressButton('Share');
  await waitFor(() => expect(adapters.share.shareFile).toHaveBeenCalled());
}

async function choosePhoto() {
  await pressButton('Choose a photo');
  await pressButton('Photo 1');
  await screen.findByRole('button', { name: 'Remove photo' });
}

describe('Photo scorecard', () => {
  test('announces the total of the card', () => {
    expect(screen.getByLabelText('Mascot scorecard: 45, +9, at Heron Lakes')).toBeOnTheScreen();
  });

  test('remembers the frame for the next card', async () => {
    await chooseOption('Minimal');

    await pressButton('Back');
    await pressButton('Photo scorecard');

    expect(await screen.findByRole('radio', { name: 'Minimal' })).toBeChecked();
  });

  test('makes one card when a design is saved and then shared', async () => {
    await pressButton('Save');
    await screen.findByText('Saved to your photos');

    await shareCard();

    expect(adapters.files.storeFile).toHaveBeenCalledTimes(1);
  });

  test('makes another card after the frame changes', async () => {
    await shareCard();

    await chooseOption('Classic');
    await shareCard();

    await waitFor(() => expect(device.serverCards.size).toBe(2));
  });

  test('releases the temporary capture', async () => {
    await shareCard();

    expect(releaseCapture).toHaveBeenCalledWith('file:///capture.jpg');
  });

  test.each([
    ['capturing', () => captureRef],
    ['storing', () => adapters.files.storeFile],
    ['exporting', () => adapters.photoLibrary.exportImage],
    ['adding', () => adapters.photoLibrary.saveImage],
  ])('says that nothing was saved when %s the image fails', async (step, getMock) => {
    getMock().mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Save');

    expect(await screen.findByText(/^Not saved.*out of space/)).toBeOnTheScreen();
  });

  test('links to Settings when saving is not permitted', async () => {
    adapters.photoLibrary.permission = 'denied';

    await pressButton('Save');
    await pressButton('Open Settings');

    expect(adapters.systemSettings.openAppSettings).toHaveBeenCalled();
  });
});

describe('Photo scorecard with a photo', () => {
  beforeEach(choosePhoto);

  test('lays the captured card out 1080 physical pixels wide', async () => {
    await pressButton('Share');

    expect(await screen.findByTestId('captured-card', HIDDEN)).toHaveStyle({
      width: 1080 / PixelRatio.get(),
    });
  });

  test('captures the card once its photo has loaded', async () => {
    await pressButton('Share');

    await fireEvent(await screen.findByTestId('captured-photo', HIDDEN), 'load');

    await waitFor(() => expect(adapters.share.shareFile).toHaveBeenCalled());
  });

  test('explains a photo that can no longer be read', async () => {
    await pressButton('Share');

    await fireEvent(await screen.findByTestId('captured-photo', HIDDEN), 'error');

    expect(await screen.findByText(/photo can't be opened/)).toBeOnTheScreen();
  });

  test('asks before Back discards it', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('removes the photo', async () => {
    await pressButton('Remove photo');

    expect(screen.queryByTestId('card-photo', HIDDEN)).toBeNull();
  });
});

describe("A round's photo scorecards", () => {
  async function openStoredCard() {
    await shareCard();
    await pressButton('Back');
    await pressButton(/^Mascot scorecard/);
  }

  test('are absent until there is one', async () => {
    await pressButton('Back');

    expect(screen.queryByText('Photo scorecards')).toBeNull();
  });

  test('include a card that was made offline', async () => {
    await act(() => device.setOnline(false));

    await shareCard();
    await pressButton('Back');

    expect(await screen.findByLabelText('Mascot scorecard, On this phone')).toBeOnTheScreen();
  });

  test('share a stored card without rendering it again', async () => {
    await openStoredCard();

    await shareCard();

    expect(captureRef).toHaveBeenCalledTimes(1);
  });

  test('delete a card after a confirmation', async () => {
    await openStoredCard();

    await pressButton('Delete');
    await pressButton('Delete photo scorecard');

    await waitFor(() => expect(device.api.listRequests('DELETE /photo-cards/:id')).toHaveLength(1));
  });

  test('retry an upload that the server refused', async () => {
    device.api.addRoute('PUT /photo-cards/:id', () => throwApiError(409, 'TOO_MANY_PHOTO_CARDS'));
    await openStoredCard();

    await pressButton('Retry');

    await waitFor(() => expect(device.api.listRequests('PUT /photo-cards/:id')).toHaveLength(2));
  });
});
