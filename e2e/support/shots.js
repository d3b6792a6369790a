import { offsetPoint } from '@pipit/domain/geometry';

export const RANGE_POSITION = { lat: 52, lng: -1 };

/** Moves the phone `distanceM` from where it is, by default to the north. */
export async function movePhone(phone, distanceM, bearingDeg = 0) {
  const { position } = await phone.getDeviceState();
  await phone.setDeviceState({ position: offsetPoint(position, bearingDeg, distanceM) });
}

/** With a start marked, walks `distanceM` and saves the shot with the club that has `clubLabel`. */
export async function completeShot(phone, distanceM, clubLabel) {
  await phone.getByRole('button', 'Mark landing').waitFor();
  await movePhone(phone, distanceM);
  await phone.pressButton('Mark landing');
  await phone.chooseOption(clubLabel);
  await phone.pressButton('Save shot');
}
