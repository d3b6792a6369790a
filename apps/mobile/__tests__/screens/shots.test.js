import { offsetPoint } from '@pipit/domain/geometry';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildClub, buildShot, createShotDevice, TEE } from '../support/fakeShotRoutes.js';
import { ROUND_SETUP } from '../support/fixtures.js';
import { chooseOption, fillField, pressButton, renderApp } from '../support/renderApp.js';
import { storeRound } from '../support/testSession.js';

let device;

beforeEach(() => {
  device = createShotDevice();
  device.serverShots.set('shot-1', buildShot('shot-1', { clubId: '7i' }));
});

async function openFromStats(name) {
  await renderApp(device);
  await pressButton('Stats');
  await pressButton(name);
}

describe('the list of shots', () => {
  test('retags a shot offline', async () => {
    await openFromStats('Your shots');
    await pressButton(/^7i/);
    await act(() => device.setOnline(false));

    await chooseOption('8i');

    expect(
      await screen.findByRole('button', { name: /^8i.*Saved on this phone/ }),
    ).toBeOnTheScreen();
  });

  test('deletes a shot after confirmation', async () => {
    await openFromStats('Your shots');
    await pressButton(/^7i/);

    await pressButton('Delete shot');
    await screen.findByText('Delete this shot?');
    await pressButton('Delete shot');

    await waitFor(() => expect(device.serverShots.size).toBe(0));
  });

  test('confirms a deletion in the open modal, because iOS cannot swap one for another', async () => {
    const listModals = () => screen.container.queryAll((element) => element.type === 'Modal');
    await openFromStats('Your shots');
    await pressButton(/^7i/);
    const [modal] = listModals();

    await pressButton('Delete shot');

    expect(listModals().map((element) => element === modal)).toEqual([true]);
  });

  test("shows only a round's own shots on its summary", async () => {
    await storeRound(device, { status: 'abandoned' });
    device.serverShots.set('shot-2', buildShot('shot-2', { roundId: ROUND_SETUP.id }));
    await renderApp(device);

    await pressButton(/Heron Lakes.*Abandoned/);

    expect(await screen.findByRole('button', { name: /150 m/ })).toHaveTextContent(/^No club/);
  });
});

describe('the club bag', () => {
  test('adds a club', async () => {
    await openFromStats('Club bag');
    await pressButton('Add a club');
    await fillField('Name', ' 60° ');
    await chooseOption('Wedge');

    await pressButton('Add club');

    await waitFor(() =>
      expect([...device.serverClubs.values()].at(-1)).toMatchObject({
        label: '60°',
        type: 'wedge',
      }),
    );
  });

  test('renames a club', async () => {
    await openFromStats('Club bag');
    await pressButton(/^7i/);
    await fillField('Name', '7 iron');

    await pressButton('Save');

    await waitFor(() => expect(device.serverClubs.get('7i').label).toBe('7 iron'));
  });

  test('refuses the name of another club in the bag', async () => {
    await openFromStats('Club bag');
    await pressButton(/^7i/);
    await fillField('Name', '8I');

    await pressButton('Save');

    expect(await screen.findByText('A club in your bag already has that name.')).toBeOnTheScreen();
  });

  test('retires a club', async () => {
    await openFromStats('Club bag');
    await pressButton(/^7i/);

    await pressButton('Retire club');

    await waitFor(() => expect(device.serverClubs.get('7i').active).toBe(false));
  });

  test('does not offer a retired club for a shot', async () => {
    device.serverClubs.set('8i', buildClub('8i', { active: false }));
    await openFromStats('Your shots');

    await pressButton(/^7i/);

    expect(screen.getAllByRole('radio', { name: /^\di$/ })).toHaveLength(1);
  });
});

test('the Hole Map suggests an active club from the stored averages offline', async () => {
  device.serverClubs.set('7i', buildClub('7i', { averageDistanceM: 150, active: false }));
  device.serverClubs.set('8i', buildClub('8i', { averageDistanceM: 140 }));
  await storeRound(device);
  device.setOnline(false);
  await renderApp(device);
  await pressButton('Resume round');
  await fireEvent(await screen.findByTestId('map-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });

  await act(() => device.moveTo(offsetPoint(TEE, 0, 200)));

  expect(await screen.findByLabelText('Suggested club 8i')).toBeOnTheScreen();
});
