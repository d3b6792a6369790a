import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import {
  createCourse,
  createFinishedRound,
  createRound,
  createUser,
} from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { createUserWithData } from './factories.js';

const server = setUpTestServer();

async function fetchCsvRows(user) {
  const { text } = await user.api.get('/me/export/rounds.csv').expect('Content-Type', /text\/csv/);
  return parse(text, { bom: true, columns: true });
}

describe('GET /me/export', () => {
  test('has the records of every feature', async () => {
    const { user, privateText, event, member } = await createUserWithData(server);

    const { body } = await user.api.get('/me/export');

    expect(body).toMatchObject({
      user: { email: user.email },
      rounds: [{ scores: [{ holeNumber: 1, strokes: 3 }], guests: [{ displayName: privateText }] }],
      courses: [{ id: event.courseId, holes: event.holes }],
      shots: [{ distanceM: expect.closeTo(140) }],
      memberships: [{ eventId: event.id }],
      messages: [{ text: privateText }],
      blocks: [{ id: member.id }],
      bookings: [{ courseId: event.courseId }],
      swings: [{ status: 'analyzing' }],
      photoCards: [{ frameId: 'mascot' }],
    });
  });

  test("has none of another user's records", async () => {
    await createUserWithData(server);
    const newUser = await createUser(server);

    const { body } = await newUser.api.get('/me/export');

    expect(
      Object.keys(body).filter((key) => Array.isArray(body[key]) && body[key].length > 0),
    ).toEqual(['clubs']);
  });

  test('has no password hash', async () => {
    const user = await createUser(server);

    const { text } = await user.api.get('/me/export').expect(200);

    expect(text).not.toContain('$2b$');
  });
});

describe('GET /me/export/rounds.csv', () => {
  test('has a row for each hole, in playing order', async () => {
    const user = await createUser(server);
    await createFinishedRound(user, { startHole: 10 });

    const rows = await fetchCsvRows(user);

    expect(rows.map((row) => row.Hole).join()).toBe('10,11,12,13,14,15,16,17,18,1,2,3,4,5,6,7,8,9');
  });

  test('leaves a value that was not entered empty', async () => {
    const user = await createUser(server);
    await createFinishedRound(user, { score: { strokes: 5, teeResult: 'left' } });

    const [row] = await fetchCsvRows(user);

    expect(row).toMatchObject({ Par: '4', Strokes: '5', Putts: '', 'Tee result': 'left' });
  });

  test('keeps a course named =1+1 as text', async () => {
    const user = await createUser(server);
    const course = await createCourse(user, { name: '=1+1' });
    await createRound(user, { courseId: course.id });

    expect((await fetchCsvRows(user))[0].Course).toBe("'=1+1");
  });

  test('keeps a plus handicap a number', async () => {
    const user = await createUser(server);
    await createRound(user, { handicap: -1.5 });

    expect((await fetchCsvRows(user))[0].Handicap).toBe('-1.5');
  });
});
