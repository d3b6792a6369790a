import { createRange } from '@pipit/domain/common';
import { DEFAULT_TEE_SET } from '@pipit/domain/courses';
import Chance from 'chance';
import { nanoid } from 'nanoid';
import supertest from 'supertest';

const chance = new Chance();

export const STARTED_AT = '2027-06-12T08:00:00.000Z';
export const UPDATED_AT = '2027-06-12T09:00:00.000Z';

/** Registers a user. The result also has `password`, `token` and `api`, a signed-in Supertest client. */
export async function createUser(server, fields = {}) {
  const registration = {
    email: `${chance.guid()}@example.com`,
    password: chance.hash({ length: 16 }),
    displayName: chance.name(),
    ...fields,
  };
  const { body } = await supertest(server.url)
    .post('/auth/register')
    .send(registration)
    .expect(201);
  const api = supertest.agent(server.url).auth(body.token, { type: 'bearer' });

  return { ...body.user, password: registration.password, token: body.token, api };
}

/** Returns `holeCount` par 4 holes whose stroke index equals their number. */
export function buildHoles(holeCount = 18) {
  return createRange(1, holeCount).map((number) => ({ number, par: 4, strokeIndex: number }));
}

/** Adds a scorecard-only course as `user`. */
export async function createCourse(user, fields = {}) {
  const { body } = await user.api
    .post('/courses')
    .send({ name: `${chance.last()} Park`, holes: buildHoles(), ...fields })
    .expect(201);
  return body;
}

/** Inserts a public course with no holes, as a catalog import does. */
export function createCatalogCourse(server, { name, town = null, lat = null, lng = null }) {
  return server.database.queryRow(
    `INSERT INTO courses (id, name, town, lat, lng, tee_sets) VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id, name`,
    [nanoid(), name, town, lat, lng, JSON.stringify([DEFAULT_TEE_SET])],
  );
}

export function putRound(user, roundId, fields) {
  return user.api.put(`/rounds/${roundId}`).send({
    teeSet: DEFAULT_TEE_SET.name,
    startHole: 1,
    holeCount: 18,
    startedAt: STARTED_AT,
    ...fields,
  });
}

/** Starts a round as `user`, on a new course unless `fields` has `courseId`. */
export async function createRound(user, fields = {}) {
  const courseId = fields.courseId ?? (await createCourse(user)).id;
  const { body } = await putRound(user, nanoid(), { ...fields, courseId }).expect(200);
  return body;
}

export function putScore(user, roundId, holeNumber, score) {
  return user.api
    .put(`/rounds/${roundId}/scores/${holeNumber}`)
    .send({ updatedAt: UPDATED_AT, ...score });
}

/** Plays a whole round with `score` on every hole and finishes it. */
export async function createFinishedRound(
  user,
  { score = { strokes: 5, putts: 2 }, ...fields } = {},
) {
  const round = await createRound(user, fields);
  await Promise.all(
    round.holes.map((hole) => putScore(user, round.id, hole.number, score).expect(200)),
  );
  const { body } = await user.api
    .patch(`/rounds/${round.id}`)
    .send({ status: 'finished' })
    .expect(200);
  return body;
}
