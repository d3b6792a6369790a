import { createRange } from '@pipit/domain/common';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCatalogCourse, createRound, createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let user;

beforeAll(async () => {
  user = await createUser(server);
  await createCatalogCourse(server, {
    name: 'Heron Lakes Golf Club',
    town: 'Ashby',
    lat: 52,
    lng: -1,
  });
  await createCatalogCourse(server, {
    name: 'Golf de Château Vert',
    town: 'Besançon',
    lat: 47,
    lng: 6,
  });
  await createCatalogCourse(server, { name: "St. Mary's Links", town: 'Tromsø', lat: 69, lng: 19 });
  await Promise.all(
    createRange(1, 25).map((number) =>
      createCatalogCourse(server, { name: `Dune ${number}`, lat: -number, lng: 100 }),
    ),
  );
});

async function searchNames(query) {
  const { body } = await user.api.get('/courses').query(query).expect(200);
  return body.items.map((course) => course.name);
}

describe('GET /courses', () => {
  test.each([
    ['a prefix', 'her', 'Heron Lakes Golf Club'],
    ['other letter case', 'HERON lakes', 'Heron Lakes Golf Club'],
    ['the town', 'ashby', 'Heron Lakes Golf Club'],
    ['generic words that the name lacks', 'the heron lakes golf course', 'Heron Lakes Golf Club'],
    ['a generic word still being typed', 'heron lakes cou', 'Heron Lakes Golf Club'],
    ['generic words alone', 'golf club', 'Heron Lakes Golf Club'],
    ['its first letter', 'h', 'Heron Lakes Golf Club'],
    ['a doubled letter', 'herron lakes', 'Heron Lakes Golf Club'],
    ['transposed letters', 'hreon', 'Heron Lakes Golf Club'],
    ['a typo followed by a prefix', 'haron la', 'Heron Lakes Golf Club'],
    ['missing accents', 'chateau besancon', 'Golf de Château Vert'],
    ['a plain letter for a stroked one', 'tromso', "St. Mary's Links"],
    ['missing punctuation', 'st marys', "St. Mary's Links"],
    ['a typographic apostrophe', 'Mary’s', "St. Mary's Links"],
  ])('finds a course by %s', async (_, q, expected) => {
    expect(await searchNames({ q })).toEqual([expected]);
  });

  test.each(['%', "'; DROP TABLE courses; --", 'zzzzzz'])('finds nothing for %s', async (q) => {
    expect(await searchNames({ q })).toEqual([]);
  });

  test('lists a match in the name before a nearer match in the town', async () => {
    await createCatalogCourse(server, { name: 'Cliff Top', town: 'Sandwich', lat: 0, lng: 170 });
    await createCatalogCourse(server, { name: 'Sandwich Bay', lat: 1, lng: 170 });

    expect(await searchNames({ q: 'sandwich', lat: 0, lng: 170 })).toEqual([
      'Sandwich Bay',
      'Cliff Top',
    ]);
  });

  test('orders courses by distance from the position', async () => {
    const names = await searchNames({ lat: 47.1, lng: 6 });

    expect(names.slice(0, 3)).toEqual([
      'Golf de Château Vert',
      'Heron Lakes Golf Club',
      "St. Mary's Links",
    ]);
  });

  test('reports the haversine distance', async () => {
    const { body } = await user.api.get('/courses').query({ q: 'heron', lat: 52.01, lng: -1 });

    expect(body.items[0].distanceM).toBeCloseTo(1111.95, 1);
  });

  test('continues a search from its cursor', async () => {
    const { body } = await user.api.get('/courses').query({ q: 'dune' });

    const names = [
      ...body.items.map((course) => course.name),
      ...(await searchNames({ q: 'dune', cursor: body.nextCursor })),
    ];

    expect(new Set(names).size).toBe(25);
  });

  test('lists only courses with a round of the user for isPlayed', async () => {
    const round = await createRound(user);

    expect(await searchNames({ isPlayed: true })).toEqual([round.courseName]);
  });

  test('refuses lat without lng', async () => {
    const { body } = await user.api.get('/courses').query({ lat: 52 }).expect(400);

    expect(body.error.fieldErrors).toHaveProperty('lng');
  });
});
