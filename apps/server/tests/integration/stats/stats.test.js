import { nanoid } from 'nanoid';
import { beforeEach, describe, expect, test } from 'vitest';
import { createFinishedRound, createRound, createUser, putScore } from '../../support/factories.js';
import { createClubShots, findClub, putClub, putShot } from '../../support/shotFactories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
});

async function getStats(query) {
  return (await user.api.get('/stats').query(query).expect(200)).body;
}

function abandonRound(round) {
  return user.api.patch(`/rounds/${round.id}`).send({ status: 'abandoned' }).expect(200);
}

describe('rounds in GET /stats', () => {
  test('has no averages without rounds', async () => {
    expect(await getStats()).toMatchObject({ roundCount: 0, averageScore: null, clubs: [] });
  });

  test('leaves out active and abandoned rounds', async () => {
    await createRound(user);
    await abandonRound(await createRound(user));

    expect((await getStats()).roundCount).toBe(0);
  });

  test("leaves out another user's rounds", async () => {
    await createFinishedRound(await createUser(server));

    expect((await getStats()).roundCount).toBe(0);
  });

  test.each([
    [undefined, 90],
    [9, 45],
  ])('with holeCount %s averages %d', async (holeCount, expectedScore) => {
    await createFinishedRound(user);
    await createFinishedRound(user, { holeCount: 9 });

    expect((await getStats({ holeCount })).averageScore).toBe(expectedScore);
  });

  test('follows a correction to a finished round', async () => {
    const round = await createFinishedRound(user);

    await putScore(user, round.id, 1, { strokes: 3, updatedAt: '2027-06-13T09:00:00Z' });

    expect((await getStats()).averageScore).toBe(88);
  });

  test('orders the trend from the oldest round', async () => {
    const laterRound = await createFinishedRound(user, { startedAt: '2027-06-02T08:00:00Z' });
    const earlierRound = await createFinishedRound(user, { startedAt: '2027-06-01T08:00:00Z' });

    const { trend } = await getStats();

    expect(trend.map((point) => point.roundId)).toEqual([earlierRound.id, laterRound.id]);
  });
});

describe('filters of GET /stats', () => {
  test('uses only the rounds of courseId', async () => {
    const { courseId } = await createFinishedRound(user, { score: { strokes: 4 } });
    await createFinishedRound(user, { score: { strokes: 6 } });

    expect(await getStats({ courseId })).toMatchObject({ roundCount: 1, averageScore: 72 });
  });

  // Daylight saving time starts in Los Angeles on March 14, so that day has 23 hours.
  test.each([
    ['America/Los_Angeles', '2027-03-13T07:59:59.999Z', 0],
    ['America/Los_Angeles', '2027-03-13T08:00:00.000Z', 1],
    ['America/Los_Angeles', '2027-03-15T06:59:59.999Z', 1],
    ['America/Los_Angeles', '2027-03-15T07:00:00.000Z', 0],
    ['Asia/Calcutta', '2027-03-12T18:30:00.000Z', 1],
    ['+05:30', '2027-03-12T18:30:00.000Z', 1],
  ])(
    'March 13 to 14 in %s counts a round at %s as %d',
    async (timeZone, startedAt, expectedCount) => {
      await createFinishedRound(user, { startedAt, holeCount: 9 });

      const stats = await getStats({ startDate: '2027-03-13', endDate: '2027-03-14', timeZone });

      expect(stats.roundCount).toBe(expectedCount);
    },
  );

  test('applies the period to shots', async () => {
    await createClubShots(user, '7i', [140], { createdAt: '2027-05-31T12:00:00Z' });
    await createClubShots(user, '8i', [130], { createdAt: '2027-06-01T12:00:00Z' });

    expect((await getStats({ startDate: '2027-06-01' })).clubs).toMatchObject([{ label: '8i' }]);
  });

  test('applies the course to shots', async () => {
    const round = await createRound(user);
    await createClubShots(user, '7i', [140], { roundId: round.id });
    await createClubShots(user, '8i', [130], { roundId: (await createRound(user)).id });
    await createClubShots(user, '9i', [120]);

    expect((await getStats({ courseId: round.courseId })).clubs).toMatchObject([{ label: '7i' }]);
  });

  test.each([
    ['startDate', { startDate: '2027-02-30' }],
    ['endDate', { startDate: '2027-06-02', endDate: '2027-06-01' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['courseId', { courseId: 'a\0b' }],
    ['holeCount', { holeCount: 12 }],
  ])('refuses an invalid %s', async (field, query) => {
    const response = await user.api.get('/stats').query(query).expect(400);

    expect(response.body.error.fieldErrors).toHaveProperty(field);
  });
});

describe('clubs in GET /stats', () => {
  test('gives the average, maximum and count of three shots', async () => {
    await createClubShots(user, '7i', [140, 150, 160]);

    expect((await getStats()).clubs).toMatchObject([
      {
        label: '7i',
        shotCount: 3,
        averageDistanceM: expect.closeTo(150),
        maxDistanceM: expect.closeTo(160),
      },
    ]);
  });

  test('has no average for a club with two shots', async () => {
    await createClubShots(user, '7i', [140, 150]);

    expect((await getStats()).clubs).toMatchObject([{ shotCount: 2, averageDistanceM: null }]);
  });

  test('leaves out a shot without a club', async () => {
    await putShot(user, nanoid()).expect(200);

    expect((await getStats()).clubs).toEqual([]);
  });

  test('leaves out only the shots of an abandoned round', async () => {
    const round = await createRound(user);
    await createClubShots(user, '7i', [140], { roundId: round.id });
    await createClubShots(user, '8i', [130]);

    await abandonRound(round);

    expect((await getStats()).clubs).toMatchObject([{ label: '8i' }]);
  });

  test('keeps the history of a retired club', async () => {
    await createClubShots(user, '7i', [140]);

    await putClub(user, await findClub(user, '7i'), { active: false });

    expect((await getStats()).clubs).toMatchObject([{ label: '7i', active: false, shotCount: 1 }]);
  });
});
