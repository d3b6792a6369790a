import { calculateBearingDeg, offsetPoint } from '@pipit/domain/geometry';
import { expect } from './phone.js';

/** Returns the point `distanceM` short of the green center of `hole`, on its last leg. */
export function getApproachPosition(hole, distanceM) {
  return offsetPoint(
    hole.greenCenter,
    calculateBearingDeg(hole.greenCenter, hole.line.at(-2)),
    distanceM,
  );
}

/** From Home, opens Round Setup for `courseName`. */
export async function openRoundSetup(phone, courseName = 'Heron Lakes') {
  await phone.pressButton('Start round');
  await phone.fillField('Course or town', courseName);
  await phone.pressButton(new RegExp(`^${courseName}`));
  await expect(phone.getByText('Players')).toBeVisible();
}

/** From Home, starts a round on `courseName` with the default setup. */
export async function startRound(phone, courseName) {
  await openRoundSetup(phone, courseName);
  await phone.pressButton('Start round');
}

/** From a hole's map, enters `strokes` and opens the next hole's map: three taps. */
export async function scoreHoleFromMap(phone, strokes) {
  await phone.pressButton('Score');
  await phone.pressButton(`${strokes} strokes`);
  await phone.pressButton('Next hole');
}
