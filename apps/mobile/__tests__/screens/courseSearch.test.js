import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/renderApp.js';
import { createTestDevice } from '../support/testDevice.js';
import { storeRound } from '../support/testSession.js';

describe('Course Search offline', () => {
  beforeEach(async () => {
    const device = createTestDevice();
    await storeRound(device, { status: 'abandoned' });
    device.setOnline(false);
    await renderApp(device);
    await pressButton('Start round');
  });

  test('finds a stored course, ignoring case and accents', async () => {
    await fillField('Course or town', 'HÉRON alder');

    expect(screen.getByRole('button', { name: /^Heron Lakes/ })).toBeOnTheScreen();
  });

  test('explains how to store a course that is not on the phone', async () => {
    await fillField('Course or town', 'Larch Hill');

    expect(screen.getByText(/^Open a course while you have signal/)).toBeOnTheScreen();
  });
});
