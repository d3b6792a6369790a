import { offsetPoint } from '@pipit/domain/geometry';
import { nanoid } from 'nanoid';
import { STARTED_AT, UPDATED_AT } from './factories.js';

const START = { lat: 52, lng: -1 };

export async function findClub(user, label) {
  const { body } = await user.api.get('/clubs').expect(200);
  return body.items.find((club) => club.label === label);
}

export function putClub(user, club, changes = {}) {
  return user.api.put(`/clubs/${club.id}`).send({ ...club, updatedAt: UPDATED_AT, ...changes });
}

/** Sends a shot that lands `distanceM` north of its start. */
export function putShot(user, shotId, { distanceM = 150, ...fields } = {}) {
  const end = offsetPoint(START, 0, distanceM);
  return user.api.put(`/shots/${shotId}`).send({
    startLat: START.lat,
    startLng: START.lng,
    endLat: end.lat,
    endLng: end.lng,
    createdAt: STARTED_AT,
    ...fields,
  });
}

/** Saves one shot for each of `distancesM`, with the club that has `clubLabel`. */
export async function createClubShots(user, clubLabel, distancesM, fields = {}) {
  const club = await findClub(user, clubLabel);
  await Promise.all(
    distancesM.map((distanceM) =>
      putShot(user, nanoid(), { clubId: club.id, distanceM, ...fields }).expect(200),
    ),
  );
}
