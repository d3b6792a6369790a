import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App.js';

/** Renders the whole app on `device`, and waits for its first screen. */
export async function renderApp(device) {
  await render(<App platformAdapters={device.platformAdapters} />);
  await screen.findAllByRole('button');
}

export async function restartApp(device) {
  await screen.unmount();
  await renderApp(device);
}

/** Presses the topmost button named `name`, once there is one. Tabs are buttons too. */
export async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function chooseOption(name) {
  await userEvent.press((await screen.findAllByRole('radio', { name })).at(-1));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
