import { beforeEach, describe, expect, test } from 'vitest';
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
      isOwn: true,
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

  test('changes the hole count of a course that the player added', async () => {
    const user = await createUser(server);
    const course = await createCourse(user, { name: 'Shortened' });

    await user.api
      .put(`/courses/${course.id}/scorecard`)
      .send({ holes: buildHoles(9) })
      .expect(200);

    expect((await user.api.get('/courses?q=shortened')).body.items).toMatchObject([
      { holeCount: 9, par: 36 },
    ]);
  });
});

describe('PUT /courses/:id/scorecard on an imported course', () => {
  const UNINDEXED_HOLES = buildHoles().map(({ number }) => ({ number, par: 3 }));
  const REVERSED_HOLES = buildHoles().map((hole) => ({ ...hole, strokeIndex: 19 - hole.number }));
  let user;

  beforeEach(async () => {
    user = await createUser(server);
  });

  async function createImportedCourse(holes) {
    const course = await createCourse(user, { holes });
    await server.database.queryRows(
      'UPDATE courses SET is_user_added = false, author_id = NULL WHERE id = $1',
      [course.id],
    );
    return course;
  }

  function putScorecard(course, holes) {
    return user.api.put(`/courses/${course.id}/scorecard`).send({ holes });
  }

  test('fills missing stroke indexes and keeps the pars', async () => {
    const course = await createImportedCourse(UNINDEXED_HOLES);

    const { body } = await putScorecard(course, buildHoles());

    expect(body.holes[4]).toMatchObject({ par: 3, strokeIndex: 5 });
  });

  test('does not report supplied stroke indexes as imported', async () => {
    const course = await createImportedCourse(UNINDEXED_HOLES);

    const { body } = await putScorecard(course, buildHoles());

    expect(body.hasImportedStrokeIndexes).toBe(false);
  });

  test('keeps a complete set of imported stroke indexes', async () => {
    const course = await createImportedCourse(buildHoles());

    const { body } = await putScorecard(course, REVERSED_HOLES);

    expect(body.holes[0].strokeIndex).toBe(1);
  });

  test('refuses another hole count', async () => {
    const course = await createImportedCourse(UNINDEXED_HOLES);

    const response = await putScorecard(course, buildHoles(9));

    expect(response.status).toBe(400);
  });
});
