import { describe, expect, test } from 'vitest';
import {
  buildHoles,
  createCatalogCourse,
  createCourse,
  createUser,
} from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

describe('POST /courses', () => {
  test('creates a scorecard-only course with one tee set', async () => {
    const course = await createCourse(await createUser(server), { holes: buildHoles(9) });

    expect(course).toMatchObject({
      hasMap: false,
      holeCount: 9,
      par: 36,
      teeSets: [{ name: 'Standard' }],
    });
  });

  test('adds one course when a request with an id is repeated', async () => {
    const user = await createUser(server);

    await createCourse(user, { id: 'repeated', name: 'Repeated' });
    await createCourse(user, { id: 'repeated', name: 'Repeated' });

    expect((await user.api.get('/courses?q=repeated')).body.items).toHaveLength(1);
  });

  test('refuses the id of a course that another user added', async () => {
    const course = await createCourse(await createUser(server));
    const otherUser = await createUser(server);

    const response = await otherUser.api
      .post('/courses')
      .send({ id: course.id, name: 'Copy', holes: buildHoles() });

    expect(response.status).toBe(409);
  });

  test('hides the course from other users', async () => {
    const course = await createCourse(await createUser(server), { name: 'Private Meadow' });
    const otherUser = await createUser(server);

    expect((await otherUser.api.get(`/courses/${course.id}`)).status).toBe(404);
    expect((await otherUser.api.get('/courses?q=private meadow')).body.items).toEqual([]);
  });

  test('names the hole whose par is invalid', async () => {
    const user = await createUser(server);
    const holes = buildHoles().with(2, { number: 3, par: 7 });

    const { body } = await user.api.post('/courses').send({ name: 'Long', holes }).expect(400);

    expect(Object.keys(body.error.fieldErrors)).toEqual(['holes.2.par']);
  });
});

describe('PUT /courses/:id/scorecard', () => {
  test('gives a catalog course pars for their author only', async () => {
    const course = await createCatalogCourse(server, { name: 'Catalog Entry' });
    const [author, otherUser] = [await createUser(server), await createUser(server)];

    await author.api
      .put(`/courses/${course.id}/scorecard`)
      .send({ holes: buildHoles() })
      .expect(200);

    expect((await author.api.get(`/courses/${course.id}`)).body.par).toBe(72);
    expect((await otherUser.api.get(`/courses/${course.id}`)).body.holes).toEqual([]);
  });

  test('corrects the pars of a course that the player added', async () => {
    const user = await createUser(server);
    const course = await createCourse(user);

    const { body } = await user.api
      .put(`/courses/${course.id}/scorecard`)
      .send({ holes: buildHoles().with(0, { number: 1, par: 5 }) });

    expect(body.par).toBe(73);
  });

  test("passes an organizer's pars on to the members of their event", async () => {
    const course = await createCatalogCourse(server, { name: 'Society Venue' });
    const [organizer, member] = [await createUser(server), await createUser(server)];
    await organizer.api.put(`/courses/${course.id}/scorecard`).send({ holes: buildHoles() });
    const { body: event } = await organizer.api
      .post('/events')
      .send({ name: 'Society Day', date: '2027-06-12', courseId: course.id });

    await member.api.post(`/events/${event.id}/members`).send({ role: 'player' });

    expect((await member.api.get(`/courses/${course.id}`)).body.par).toBe(72);
  });

  test('fills missing stroke indexes and keeps imported pars', async () => {
    const user = await createUser(server);
    const course = await createCourse(user, {
      holes: buildHoles().map(({ number }) => ({ number, par: 3 })),
    });
    await server.database.queryRows('UPDATE courses SET is_user_added = false WHERE id = $1', [
      course.id,
    ]);

    const { body } = await user.api
      .put(`/courses/${course.id}/scorecard`)
      .send({ holes: buildHoles() });

    expect(body.holes[4]).toMatchObject({ par: 3, strokeIndex: 5 });
  });
});
