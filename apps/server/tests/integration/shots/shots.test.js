import { createRange } from '@pipit/domain/common';
import { nanoid } from 'nanoid';
import { beforeEach, describe, expect, test } from 'vitest';
import { exportUserShots } from '../../../services/shots.export.service.js';
import { createRound, createUser, UPDATED_AT } from '../../support/factories.js';
import { createClubShots, findClub, putShot } from '../../support/shotFactories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let user;
let shotId;

beforeEach(async () => {
  user = await createUser(server);
  shotId = nanoid();
});

async function listShots(query) {
  return (await user.api.get('/shots').query(query).expect(200)).body;
}

describe('PUT /shots/:id', () => {
  test.each([5, 150, 450])('computes the distance of a %d m shot', async (distanceM) => {
    const response = await putShot(user, shotId, { distanceM }).expect(200);

    expect(response.body.distanceM).toBeCloseTo(distanceM, 5);
  });

  test.each([
    [4.9, 'SHOT_TOO_SHORT'],
    [450.1, 'SHOT_TOO_LONG'],
  ])('refuses a %d m shot with %s', async (distanceM, expectedCode) => {
    const response = await putShot(user, shotId, { distanceM }).expect(400);

    expect(response.body.error.code).toBe(expectedCode);
  });

  test('stores one shot from two concurrent requests', async () => {
    await Promise.all([1, 2].map(() => putShot(user, shotId).expect(200)));

    expect((await listShots()).items).toHaveLength(1);
  });

  test('retags a shot that is sent again with another clubId', async () => {
    const club = await findClub(user, '7i');
    await putShot(user, shotId);

    const response = await putShot(user, shotId, { clubId: club.id });

    expect(response.body.clubId).toBe(club.id);
  });

  test('keeps a retag when the first write is delivered again', async () => {
    const club = await findClub(user, '7i');
    await putShot(user, shotId);
    await putShot(user, shotId, { clubId: club.id, updatedAt: UPDATED_AT });

    const response = await putShot(user, shotId).expect(200);

    expect(response.body.clubId).toBe(club.id);
  });

  test("attributes the refusal of another user's club to clubId", async () => {
    const club = await findClub(await createUser(server), '7i');

    const response = await putShot(user, shotId, { clubId: club.id }).expect(404);

    expect(response.body.error.fieldErrors).toHaveProperty('clubId');
  });

  test("refuses another user's round", async () => {
    const round = await createRound(await createUser(server));

    const response = await putShot(user, shotId, { roundId: round.id });

    expect(response.body.error.code).toBe('ROUND_NOT_FOUND');
  });

  test("does not replace another user's shot", async () => {
    const { body: shot } = await putShot(user, shotId);

    await putShot(await createUser(server), shotId, { updatedAt: UPDATED_AT }).expect(404);

    expect((await listShots()).items).toEqual([shot]);
  });

  test('answers 410 for a deleted round', async () => {
    const round = await createRound(user);
    await user.api.delete(`/rounds/${round.id}`);

    const response = await putShot(user, shotId, { roundId: round.id });

    expect(response.status).toBe(410);
  });

  test.each([
    ['startLat', 91],
    ['endLng', '0'],
    ['elevDiffM', 1e300],
    ['createdAt', '2027-02-30T08:00:00Z'],
    ['clubId', 'a\0b'],
  ])('refuses %s %j', async (field, value) => {
    const response = await putShot(user, shotId, { [field]: value }).expect(400);

    expect(response.body.error.fieldErrors).toHaveProperty(field);
  });
});

describe('GET /shots', () => {
  test('lists the newest shot first', async () => {
    await putShot(user, shotId, { createdAt: UPDATED_AT });
    await putShot(user, nanoid());

    expect((await listShots()).items[0].id).toBe(shotId);
  });

  test('pages through shots that share a createdAt', async () => {
    await createClubShots(user, '7i', createRange(100, 204));

    const firstPage = await listShots();
    const lastPage = await listShots({ cursor: firstPage.nextCursor });

    const shotIds = [...firstPage.items, ...lastPage.items].map((shot) => shot.id);
    expect([shotIds.length, new Set(shotIds).size, lastPage.nextCursor]).toEqual([105, 105, null]);
  });

  test('lists only the shots of roundId', async () => {
    const round = await createRound(user);
    await putShot(user, shotId, { roundId: round.id });
    await putShot(user, nanoid());

    expect((await listShots({ roundId: round.id })).items).toMatchObject([{ id: shotId }]);
  });

  test('refuses a malformed cursor', async () => {
    const response = await user.api.get('/shots').query({ cursor: 'bm9wZQ' });

    expect(response.status).toBe(400);
  });
});

describe('deleting shots', () => {
  test('answers a late write to a deleted shot with 410', async () => {
    await putShot(user, shotId);
    await user.api.delete(`/shots/${shotId}`).expect(204);

    expect((await putShot(user, shotId)).status).toBe(410);
  });

  test('answers 410 when the deletion arrives before the shot', async () => {
    await user.api.delete(`/shots/${shotId}`).expect(204);

    expect((await putShot(user, shotId)).status).toBe(410);
  });

  test("accepts a shot after all of its round's shots were deleted", async () => {
    const { id: roundId } = await createRound(user);
    await putShot(user, shotId, { roundId });
    await user.api.delete(`/shots/${shotId}`);

    const { body: nextShot } = await putShot(user, nanoid(), { roundId });

    expect((await listShots({ roundId })).items).toEqual([nextShot]);
  });

  test("does not delete another user's shot", async () => {
    await putShot(user, shotId);

    await (await createUser(server)).api.delete(`/shots/${shotId}`).expect(404);

    expect((await listShots()).items).toHaveLength(1);
  });

  test('deletes shots with their round', async () => {
    const round = await createRound(user);
    await putShot(user, shotId, { roundId: round.id }).expect(200);

    await user.api.delete(`/rounds/${round.id}`);

    expect((await listShots()).items).toEqual([]);
  });

  test('deletes clubs and shots with their user', async () => {
    await createClubShots(user, '7i', [150], { roundId: (await createRound(user)).id });

    await server.database.queryRows('DELETE FROM users WHERE id = $1', [user.id]);

    expect(await exportUserShots(server.database, user.id)).toEqual({ clubs: [], shots: [] });
  });
});

test("exportUserShots returns only that user's shots", async () => {
  const { body: shot } = await putShot(user, shotId);
  await putShot(await createUser(server), nanoid());

  expect((await exportUserShots(server.database, user.id)).shots).toEqual([shot]);
});
