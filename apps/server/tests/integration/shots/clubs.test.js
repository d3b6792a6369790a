import { createRange } from '@pipit/domain/common';
import { nanoid } from 'nanoid';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUser, STARTED_AT } from '../../support/factories.js';
import { createClubShots, findClub, putClub } from '../../support/shotFactories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
});

function buildClub(fields) {
  return { id: nanoid(), label: '60°', type: 'wedge', ...fields };
}

async function listLabels() {
  const { body } = await user.api.get('/clubs').expect(200);
  return body.items.map((club) => club.label);
}

describe('GET /clubs', () => {
  test('lists the default bag from driver to putter', async () => {
    expect((await listLabels()).join(' ')).toBe('Dr 3w 5w 4h 5i 6i 7i 8i 9i PW GW SW Pt');
  });

  test('gives each club its all-time average', async () => {
    await createClubShots(user, 'Dr', [200, 210, 220]);

    expect((await findClub(user, 'Dr')).averageDistanceM).toBeCloseTo(210);
  });
});

describe('PUT /clubs/:id', () => {
  test('adds a club at its position in the bag', async () => {
    await putClub(user, buildClub()).expect(200);

    expect((await listLabels()).slice(-3)).toEqual(['SW', '60°', 'Pt']);
  });

  test('keeps the shots of a renamed club', async () => {
    await createClubShots(user, '7i', [140]);

    await putClub(user, await findClub(user, '7i'), { label: '7 iron' }).expect(200);

    expect((await findClub(user, '7 iron')).shotCount).toBe(1);
  });

  test('keeps a club retired when an older write arrives late', async () => {
    const club = await findClub(user, '5w');
    await putClub(user, club, { active: false });

    const response = await putClub(user, club, { active: true, updatedAt: STARTED_AT });

    expect(response.body.active).toBe(false);
  });

  test("does not change another user's club", async () => {
    const club = await findClub(user, '7i');

    await putClub(await createUser(server), club, { active: false }).expect(404);

    expect(await findClub(user, '7i')).toEqual(club);
  });

  test('holds the limit of 100 clubs under concurrent requests', async () => {
    await Promise.all(createRange(1, 95).map(() => putClub(user, buildClub())));

    expect(await listLabels()).toHaveLength(100);
  });

  test.each([
    ['label', ' '],
    ['label', 'a'.repeat(21)],
    ['label', '7\0i'],
    ['type', 'spoon'],
    ['active', 'yes'],
  ])('refuses %s %j', async (field, value) => {
    const response = await putClub(user, buildClub({ [field]: value })).expect(400);

    expect(response.body.error.fieldErrors).toHaveProperty(field);
  });
});
