import { createCourse, createRound, putScore } from '@pipit/server/tests/support/factories.js';
import { registerUser } from './backend.js';
import { expect } from './phone.js';

const PARS = [5, 4, 5, 3, 4, 3, 4, 4, 4, 4, 4, 5, 3, 4, 4, 3, 4, 5];
const STROKES_FOR_82 = [5, 5, 4, 3, 5, 4, 4, 6, 5, 4, 5, 6, 2, 5, 4, 4, 6, 5];

/** Registers a user with one finished round of `strokesByHole`. The result also has `round`. */
export async function registerPlayer({
  courseName = 'Sandpiper Links',
  strokesByHole = STROKES_FOR_82,
  ...roundFields
} = {}) {
  const user = await registerUser({ displayName: 'Mina Okafor' });
  const course = await createCourse(user, {
    name: courseName,
    holes: PARS.map((par, index) => ({ number: index + 1, par, strokeIndex: index + 1 })),
  });
  const round = await createRound(user, {
    courseId: course.id,
    holeCount: strokesByHole.length,
    ...roundFields,
  });
  await Promise.all(
    strokesByHole.map((strokes, index) => {
      const { number, par } = round.holes[index];
      const score = { strokes, putts: strokes < par ? 1 : 2 };
      const teeResult = strokes > par && index % 2 ? 'right' : 'fairway';
      return putScore(user, round.id, number, par > 3 ? { ...score, teeResult } : score).expect(
        200,
      );
    }),
  );
  await user.api.patch(`/rounds/${round.id}`).send({ status: 'finished' }).expect(200);
  return { ...user, round };
}

export async function listServerCards(user) {
  return (await user.api.get(`/rounds/${user.round.id}/photo-cards`).expect(200)).body.items;
}

/** From Home, opens the summary of the round of `user`. */
export function openSummary(phone, user) {
  return phone.pressButton(new RegExp(user.round.courseName));
}

/** Starts the app as `user`, and opens the photo scorecard editor of their round. */
export async function openEditor(openPhone, user, device) {
  const phone = await openPhone({ user, device });
  await openSummary(phone, user);
  await phone.pressButton('Photo scorecard');
  await expect(phone.getByRole('img', /scorecard:/)).toBeVisible();
  return phone;
}

/** From the editor, photographs `photoScene`. */
export async function takePhoto(phone, photoScene) {
  await phone.setDeviceState({ photoScene });
  await phone.pressButton('Take a photo');
  await phone.pressButton('Shutter');
  await expect(phone.getByRole('button', 'Remove photo')).toBeVisible();
}

/** Presses Share, and returns the bytes of the image that reaches the share sheet. */
export async function shareCard(phone) {
  await phone.setDeviceState({ sharedItem: null });
  await phone.pressButton('Share');
  await expect.poll(async () => (await phone.getDeviceState()).sharedItem).not.toBeNull();

  const base64 = await phone.page.evaluate(async () => {
    const response = await fetch(globalThis.deviceStore.getState().sharedItem.uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  });
  return Buffer.from(base64, 'base64');
}
