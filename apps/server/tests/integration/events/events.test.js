import { describe, expect, test } from 'vitest';
import {
  createEvent,
  createMember,
  createOrganizedEvent,
  playEventRound,
} from '../../support/eventFactories.js';
import {
  buildHoles,
  createCatalogCourse,
  createCourse,
  createUser,
  putRound,
  putScore,
} from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

function postEvent(user, fields) {
  return user.api.post('/events').send({ name: 'Cup', date: '2027-06-12', ...fields });
}

describe('POST /events', () => {
  test('gives the event an ID of eight unambiguous characters', async () => {
    const { event } = await createOrganizedEvent(server);

    expect(event.id).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  test('joins the organizer as a player', async () => {
    const { organizer, event } = await createOrganizedEvent(server);

    expect(event).toMatchObject({ organizerId: organizer.id, role: 'player', playerCount: 1 });
  });

  test('fixes holes 10 to 18 for the back nine', async () => {
    const { event } = await createOrganizedEvent(server, { holeCount: 9, startHole: 10 });

    expect(event.holes).toEqual(buildHoles().slice(9));
  });

  test('asks for the pars of a catalog course', async () => {
    const course = await createCatalogCourse(server, { name: 'Unmapped Links' });

    const response = await postEvent(await createUser(server), { courseId: course.id });

    expect(response.body.error.code).toBe('PARS_REQUIRED');
  });

  test.each(['net', 'stableford'])(
    'asks for stroke indexes in a %s event',
    async (scoringFormat) => {
      const user = await createUser(server);
      const course = await createCourse(user, {
        holes: buildHoles().map(({ number, par }) => ({ number, par })),
      });

      const response = await postEvent(user, { courseId: course.id, scoringFormat });

      expect(response.body.error.code).toBe('STROKE_INDEXES_REQUIRED');
    },
  );

  test("refuses another user's private course", async () => {
    const course = await createCourse(await createUser(server));

    const response = await postEvent(await createUser(server), { courseId: course.id });

    expect(response.body.error.code).toBe('COURSE_NOT_FOUND');
  });

  test.each([
    ['name', ' '],
    ['name', 'Cup\0'],
    ['date', '2027-02-30'],
    ['holeCount', 12],
    ['allowancePercent', 1e30],
  ])('refuses %s %j', async (field, value) => {
    const response = await postEvent(await createUser(server), { courseId: 'any', [field]: value });

    expect(Object.keys(response.body.error.fieldErrors)).toEqual([field]);
  });
});

describe('GET /events/:id', () => {
  test('shows a non-member only the name, date, course and status', async () => {
    const { event } = await createOrganizedEvent(server);

    const { body } = await (await createUser(server)).api.get(`/events/${event.id}`);

    expect(Object.keys(body)).toEqual(['id', 'name', 'date', 'courseId', 'courseName', 'status']);
  });

  test('ignores case, spaces and hyphens in the ID', async () => {
    const { organizer, event } = await createOrganizedEvent(server);

    const { body } = await organizer.api.get(
      `/events/${event.id.toLowerCase().replace(/^..../, '$&- ')}`,
    );

    expect(body.id).toBe(event.id);
  });

  test('refuses an ID with a NUL character', async () => {
    const response = await (await createUser(server)).api.get('/events/AB%00');

    expect(response.status).toBe(400);
  });

  test('limits a user after 15 unknown IDs', async () => {
    const user = await createUser(server);
    await Promise.all(
      Array.from({ length: 15 }, () => user.api.get('/events/ZZZZ9999').expect(404)),
    );

    const response = await user.api.get('/events/ZZZZ9999');

    expect(response.status).toBe(429);
  });

  test('does not count previews of a known ID toward that limit', async () => {
    const { event } = await createOrganizedEvent(server);
    const user = await createUser(server);
    for (let count = 0; count < 15; count += 1) {
      await user.api.get(`/events/${event.id}`);
    }

    expect((await user.api.get(`/events/${event.id}`)).status).toBe(200);
  });
});

describe('GET /events', () => {
  test("lists only the user's events, latest first", async () => {
    await createOrganizedEvent(server);
    const { organizer, event } = await createOrganizedEvent(server, { date: '2027-05-01' });
    const laterEvent = await createEvent(organizer, { date: '2027-07-01' });

    const { body } = await organizer.api.get('/events');

    expect(body.items.map(({ id }) => id)).toEqual([laterEvent.id, event.id]);
  });

  test('continues from the cursor after 100 events', async () => {
    const { organizer, event } = await createOrganizedEvent(server, { date: '2027-01-01' });
    await Promise.all(
      Array.from({ length: 100 }, () => createEvent(organizer, { courseId: event.courseId })),
    );
    const { nextCursor } = (await organizer.api.get('/events')).body;

    const { body } = await organizer.api.get('/events').query({ cursor: nextCursor });

    expect(body).toMatchObject({ items: [{ id: event.id }], nextCursor: null });
  });
});

describe('a round in an event', () => {
  test("takes the event's pars, format, allowance and competition mode", async () => {
    const rules = { scoringFormat: 'net', allowancePercent: 85 };
    const { organizer, event } = await createOrganizedEvent(server, {
      ...rules,
      requiresCompetitionMode: true,
    });
    const holes = buildHoles().map((hole) => ({ ...hole, par: 6 }));

    const round = await playEventRound(organizer, event, [], { holes });

    expect(round).toMatchObject({ ...rules, holes: event.holes, isCompetitionMode: true });
  });

  test("must have the event's hole count", async () => {
    const { organizer, event } = await createOrganizedEvent(server);

    const response = await putRound(organizer, 'nine', {
      eventId: event.id,
      courseId: event.courseId,
      holeCount: 9,
    });

    expect(response.body.error.code).toBe('EVENT_MISMATCH');
  });

  test('is refused when the player already has one', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    await playEventRound(organizer, event);

    const response = await putRound(organizer, 'second', {
      eventId: event.id,
      courseId: event.courseId,
    });

    expect(response.body.error.code).toBe('EVENT_ROUND_EXISTS');
  });

  test.each([
    ['stroke', 400],
    ['net', 400],
    ['stableford', 200],
  ])('of format %s answers a picked-up hole with %i', async (scoringFormat, expectedStatus) => {
    const { organizer, event } = await createOrganizedEvent(server, { scoringFormat });
    const round = await playEventRound(organizer, event);

    const response = await putScore(organizer, round.id, 1, { strokes: 6, isPickedUp: true });

    expect(response.status).toBe(expectedStatus);
  });

  test('is refused for a gallery member', async () => {
    const { event } = await createOrganizedEvent(server);
    const spectator = await createMember(server, event, { role: 'gallery' });

    const response = await putRound(spectator, 'gallery', {
      eventId: event.id,
      courseId: event.courseId,
    });

    expect(response.body.error.code).toBe('PLAYER_ROLE_REQUIRED');
  });
});
