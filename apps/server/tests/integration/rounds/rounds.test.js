import { createRange } from '@pipit/domain/common';
import { summarizeRound } from '@pipit/domain/rounds';
import { nanoid } from 'nanoid';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildHoles,
  createCourse,
  createFinishedRound,
  createRound,
  createUser,
  putRound,
  putScore,
  UPDATED_AT,
} from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
});

async function listRounds(query) {
  return (await user.api.get('/rounds').query(query).expect(200)).body;
}

describe('PUT /rounds/:id', () => {
  test('creates one round from two concurrent requests', async () => {
    const [roundId, course] = [nanoid(), await createCourse(user)];

    await Promise.all(
      [1, 2].map(() => putRound(user, roundId, { courseId: course.id }).expect(200)),
    );

    expect((await listRounds()).items).toHaveLength(1);
  });

  test('leaves a finished round unchanged when its creation is delivered again', async () => {
    const round = await createFinishedRound(user);

    const response = await putRound(user, round.id, { courseId: round.courseId });

    expect(response.body).toEqual(round);
  });

  test('stores the pars that the app had at the start', async () => {
    const round = await createRound(user, {
      holes: buildHoles().map((hole) => ({ ...hole, par: 5 })),
    });

    expect(round.holes[0].par).toBe(5);
  });

  test('keeps its pars when the course changes', async () => {
    const round = await createRound(user);

    await server.database.queryRows('UPDATE course_holes SET par = 3 WHERE course_id = $1', [
      round.courseId,
    ]);

    expect((await user.api.get(`/rounds/${round.id}`)).body.holes[0].par).toBe(4);
  });

  test('freezes the handicap of the profile', async () => {
    await user.api.patch('/me').send({ handicap: 14.2 });
    const round = await createRound(user);

    await user.api.patch('/me').send({ handicap: 9 });

    expect((await user.api.get(`/rounds/${round.id}`)).body.handicap).toBe(14.2);
  });

  test('refuses a net round on a course without stroke indexes', async () => {
    const course = await createCourse(user, {
      holes: buildHoles().map(({ number, par }) => ({ number, par })),
    });

    const response = await putRound(user, nanoid(), { courseId: course.id, scoringFormat: 'net' });

    expect(response.body.error.code).toBe('STROKE_INDEXES_REQUIRED');
  });

  test.each([
    ['startHole', 5],
    ['holeCount', 12],
    ['teeSet', 'Purple'],
    ['startedAt', 'yesterday'],
    ['handicap', 54.1],
    ['eventId', 'UNKNOWN2'],
    ['bookingId', 'unknown'],
  ])('names %s and stores nothing when it is %s', async (field, value) => {
    const course = await createCourse(user);

    const response = await putRound(user, nanoid(), { courseId: course.id, [field]: value });

    expect(Object.keys(response.body.error.fieldErrors)).toEqual([field]);
    expect((await listRounds()).items).toEqual([]);
  });

  test("does not reveal or change another user's round with the same ID", async () => {
    const round = await createRound(user);
    const otherUser = await createUser(server);
    const otherCourse = await createCourse(otherUser);

    await putRound(otherUser, round.id, { courseId: otherCourse.id }).expect(404);

    expect((await user.api.get(`/rounds/${round.id}`)).body).toEqual(round);
  });
});

describe('PATCH /rounds/:id', () => {
  test('refuses to finish while a hole has no strokes', async () => {
    const round = await createRound(user);

    const response = await user.api.patch(`/rounds/${round.id}`).send({ status: 'finished' });

    expect([response.status, response.body.error.code]).toEqual([409, 'ROUND_INCOMPLETE']);
  });

  test('abandons an incomplete round', async () => {
    const round = await createRound(user);

    const response = await user.api.patch(`/rounds/${round.id}`).send({ status: 'abandoned' });

    expect(response.body.status).toBe('abandoned');
  });

  test('finishes although a guest card is empty', async () => {
    const round = await createFinishedRound(user, {
      guests: [{ id: 'guest', displayName: 'Sam' }],
    });

    expect(round.status).toBe('finished');
  });

  test.each(['finished', 'abandoned'])(
    'leaves a finished round unchanged by a late %s',
    async (status) => {
      const round = await createFinishedRound(user);

      const response = await user.api
        .patch(`/rounds/${round.id}`)
        .send({ status, finishedAt: '2030-01-01T00:00:00Z' });

      expect(response.body).toEqual(round);
    },
  );
});

describe('DELETE /rounds/:id', () => {
  test('answers a late score with 410', async () => {
    const round = await createRound(user);

    await user.api.delete(`/rounds/${round.id}`).expect(204);

    expect((await putScore(user, round.id, 1, { strokes: 4 })).status).toBe(410);
  });

  test('answers a creation that arrives after the deletion with 410', async () => {
    const [roundId, course] = [nanoid(), await createCourse(user)];

    await user.api.delete(`/rounds/${roundId}`).expect(204);

    expect((await putRound(user, roundId, { courseId: course.id })).status).toBe(410);
  });

  test("keeps another user's round", async () => {
    const round = await createRound(user);

    await (await createUser(server)).api.delete(`/rounds/${round.id}`).expect(404);

    expect((await listRounds()).items).toHaveLength(1);
  });
});

describe('GET /rounds', () => {
  test('totals three birdies and a bogey of an active round as 2 under par', async () => {
    const round = await createRound(user);
    await Promise.all(
      [3, 3, 3, 5].map((strokes, index) => putScore(user, round.id, index + 1, { strokes })),
    );

    expect((await listRounds()).items).toMatchObject([{ playedHoleCount: 4, toPar: -2 }]);
  });

  test('reports the totals of a finished round', async () => {
    await createFinishedRound(user, { score: { strokes: 5, putts: 2 } });

    expect((await listRounds()).items).toMatchObject([{ strokes: 90, toPar: 18, putts: 36 }]);
  });

  test("changes the scoreChecksum of a finished round with a guest's score", async () => {
    const round = await createFinishedRound(user, { guests: [{ id: 'ana', displayName: 'Ana' }] });
    const [earlierSummary] = (await listRounds()).items;

    await user.api
      .put(`/rounds/${round.id}/guests/ana/scores/1`)
      .send({ strokes: 6, updatedAt: UPDATED_AT });

    expect((await listRounds()).items[0].scoreChecksum).not.toBe(earlierSummary.scoreChecksum);
  });

  test('lists a finished round exactly as a phone summarizes it', async () => {
    const round = await createFinishedRound(user);

    expect((await listRounds()).items).toEqual([summarizeRound(round)]);
  });

  test('pages through rounds that started at the same instant', async () => {
    const course = await createCourse(user);
    await Promise.all(createRange(1, 23).map(() => createRound(user, { courseId: course.id })));

    const firstPage = await listRounds();
    const secondPage = await listRounds({ cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondPage.items].map((round) => round.id)).size).toBe(
      23,
    );
    expect(secondPage.nextCursor).toBeNull();
  });
});
