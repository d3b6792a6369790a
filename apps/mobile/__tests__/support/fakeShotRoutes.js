import { offsetPoint } from '@pipit/domain/geometry';
import { calculateShotDistanceM, shotSchema } from '@pipit/domain/shots';
import { throwApiError } from './fakeApi.js';
import { COURSE } from './fixtures.js';
import { createTestDevice } from './testDevice.js';

export const TEE = COURSE.holes[0].line[0];

export function buildClub(label, fields) {
  return {
    id: label,
    label,
    type: 'iron',
    active: true,
    updatedAt: '1970-01-01T00:00:00.000Z',
    shotCount: 0,
    averageDistanceM: null,
    maxDistanceM: null,
    ...fields,
  };
}

/** Returns a 150 m shot as the server sends it. */
export function buildShot(id, fields) {
  const end = offsetPoint(TEE, 0, 150);
  const shot = shotSchema.parse({
    startLat: TEE.lat,
    startLng: TEE.lng,
    endLat: end.lat,
    endLng: end.lng,
    createdAt: '2020-06-12T08:00:00.000Z',
    ...fields,
  });
  return { ...shot, id, distanceM: calculateShotDistanceM(shot) };
}

/** Returns a test device whose server also has the club and shot endpoints, with a 7i and an 8i. */
export function createShotDevice(options) {
  const device = createTestDevice(options);
  const { api } = device;
  const serverClubs = new Map(['7i', '8i'].map((label) => [label, buildClub(label)]));
  const serverShots = new Map();

  api.addRoute('GET /clubs', () => ({ items: [...serverClubs.values()], nextCursor: null }));
  api.addRoute('PUT /clubs/:id', ({ params: { id }, body }) =>
    serverClubs.set(id, buildClub(body.label, { ...body, id })).get(id),
  );

  api.addRoute('GET /shots', ({ query: { roundId } }) => ({
    items: [...serverShots.values()].filter((shot) => !roundId || shot.roundId === roundId),
    nextCursor: null,
  }));
  api.addRoute('PUT /shots/:id', ({ params: { id }, body }) => {
    if (body.roundId && !device.serverRounds.has(body.roundId)) {
      throwApiError(404, 'ROUND_NOT_FOUND');
    }
    if (body.clubId && !serverClubs.has(body.clubId)) {
      throwApiError(404, 'CLUB_NOT_FOUND', { clubId: ['was not found'] });
    }
    return serverShots.set(id, buildShot(id, body)).get(id);
  });
  api.addRoute('DELETE /shots/:id', ({ params: { id } }) => {
    serverShots.delete(id);
  });

  return Object.assign(device, { serverClubs, serverShots });
}
