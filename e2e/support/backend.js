import { SEASON_LOGIN } from '@pipit/dev/testLogins.js';
import { createUser } from '@pipit/server/tests/support/factories.js';
import supertest from 'supertest';

/** Returns `{ url, databaseUrl, samples }` of the running backend. `samples` has the seeded IDs. */
export function getBackend() {
  return JSON.parse(process.env.E2E_BACKEND);
}

/** Registers a user. The result has `api`, so the server's test factories accept it. */
export function registerUser(fields) {
  return createUser(getBackend(), fields);
}

/** Signs in as the seeded user with a season of data. Tests share that user, so they only read. */
export async function signInSeasonUser() {
  const { url } = getBackend();
  const { body } = await supertest(url).post('/auth/email').send(SEASON_LOGIN).expect(200);
  return {
    ...body.user,
    token: body.token,
    api: supertest.agent(url).auth(body.token, { type: 'bearer' }),
  };
}

/** Returns a sample course by its key in `samples`, such as 'heronLakesId'. */
export async function fetchSampleCourse(user, sampleKey = 'heronLakesId') {
  return (await user.api.get(`/courses/${getBackend().samples[sampleKey]}`).expect(200)).body;
}
