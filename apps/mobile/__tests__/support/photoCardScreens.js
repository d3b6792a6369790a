import { fireEvent, screen } from '@testing-library/react-native';
import { createPhotoCardDevice } from './photoCardDevice.js';
import { pressButton, renderApp } from './renderApp.js';
import { storeRound } from './testSession.js';

/** Opens the photo scorecard editor of a finished nine-hole round of 45, and returns the device. */
export async function openEditor() {
  const device = createPhotoCardDevice();
  await storeRound(device, { holeCount: 9, strokesByHole: Array(9).fill(5), status: 'finished' });
  await renderApp(device);
  await pressButton(/Heron Lakes/);
  await pressButton('Photo scorecard');
  await fireEvent(await screen.findByTestId('card-area'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 450 } },
  });
  return device;
}
