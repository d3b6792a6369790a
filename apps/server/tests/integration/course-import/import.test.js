import { createRange } from '@pipit/domain/common';
import { getElevationM } from '@pipit/domain/terrain';
import { describe, expect, test } from 'vitest';
import { importTerrain } from '../../../services/courses.importTerrain.service.js';
import { createCourse, createFinishedRound, createUser } from '../../support/factories.js';
import {
  buildBoundary,
  buildHoleRow,
  formatFacility,
  formatGeoJson,
  formatParCsv,
  projectPoint,
  unprojectPoint,
} from '../../unit/course-import/builders.js';
import { setUpImporter } from './importer.js';

const { server, importTexts, importCourse, listStoredCourses } = setUpImporter();

const CENTER = unprojectPoint({ x: 900, y: 150 });
const mapText = formatFacility(buildHoleRow(18));
const parlessMapText = formatFacility(buildHoleRow(9, { getTags: () => ({ par: undefined }) }));

function formatCatalog(...names) {
  return [
    'name,town,lat,lng',
    ...names.map((name) => `${name},Millbrook,${CENTER.lat},${CENTER.lng}`),
  ].join('\n');
}

function importGround(getGroundM) {
  return importTerrain(server.dependencies, {
    bounds: { minX: 8, minY: 50, maxX: 9, maxY: 51 },
    readElevationsM: async (points) => points.map(projectPoint).map(getGroundM),
  });
}

describe('importing a map again', () => {
  test('keeps the IDs of every pair of nines', async () => {
    const text = formatFacility(buildHoleRow(27));
    const firstResult = await importTexts(text);

    expect(await importTexts(text)).toEqual(firstResult);
  });

  test('updates a renamed course in place', async () => {
    const { id } = await importCourse(mapText);

    await importCourse(formatGeoJson([buildBoundary({ name: 'Badger Run' }), buildHoleRow(18)]));

    expect(await listStoredCourses()).toMatchObject([{ id, name: 'Badger Run' }]);
  });

  test('keeps terrain and check-in', async () => {
    await importCourse(mapText);
    await importGround(() => 12);
    await server.database.queryRows('UPDATE courses SET has_checkin = true');

    const course = await importCourse(mapText);

    expect([getElevationM(course.terrain, CENTER), course.hasCheckin]).toEqual([
      expect.closeTo(12),
      true,
    ]);
  });

  test('keeps the corrections of earlier scorecards', async () => {
    await importCourse(mapText, formatParCsv('Fox Hollow', [5]));
    await importCourse('course,tee,rating,slope\nFox Hollow,White,71.2,128');

    expect(await importCourse(mapText)).toMatchObject({
      par: 73,
      teeSets: [{ name: 'White', slopeRating: 128 }],
    });
  });

  test('leaves a past round as it was', async () => {
    const user = await createUser(server);
    const round = await createFinishedRound(user, { courseId: (await importCourse(mapText)).id });

    await importCourse(formatFacility(buildHoleRow(18, { getTags: () => ({ par: 5 }) })));

    expect((await user.api.get(`/rounds/${round.id}`)).body).toEqual(round);
  });

  test('does not replace 18 holes with an export of nine', async () => {
    await importCourse(mapText);

    const { skippedCourses } = await importTexts(formatFacility(buildHoleRow(9)));

    expect(skippedCourses[0].reason).toContain('fewer holes');
    expect(await listStoredCourses()).toMatchObject([{ par: 72 }]);
  });

  test('at the same time adds one course', async () => {
    await Promise.all([importCourse(mapText), importCourse(mapText)]);

    expect(await listStoredCourses()).toHaveLength(1);
  });
});

describe('a catalog entry', () => {
  const mergedCourse = { name: 'Fox Hollow Golf Club', town: 'Millbrook', hasMap: true };

  test.each(['Fox Hollow Golf Club', 'Foxhollow G.C.', 'Fox Hollow Municipal'])(
    'named %s is upgraded by the map',
    async (name) => {
      const { id } = await importCourse(formatCatalog(name));

      await importCourse(mapText);

      expect(await listStoredCourses()).toMatchObject([{ id, ...mergedCourse }]);
    },
  );

  test('imported after the map only adds its town', async () => {
    await importCourse(mapText);

    await importCourse(formatCatalog('Fox Hollow'));

    expect(await listStoredCourses()).toMatchObject([mergedCourse]);
  });

  test('imported with the map is merged into it', async () => {
    await importCourse(mapText, formatCatalog('Fox Hollow'));

    expect(await listStoredCourses()).toMatchObject([mergedCourse]);
  });

  test('for each pair of nines is upgraded', async () => {
    await importCourse(
      formatCatalog('Red Blue at Fox Hollow', 'Red Gold at Fox Hollow', 'Blue Gold at Fox Hollow'),
    );

    await importCourse(formatFacility(buildHoleRow(27)));

    expect(await listStoredCourses()).toMatchObject(Array(3).fill({ hasMap: true }));
  });

  test('of a neighbor stays separate', async () => {
    await importCourse(formatCatalog('Fox Run'));

    await importCourse(mapText);

    expect(await listStoredCourses()).toHaveLength(2);
  });

  test('keeps its ID when a large catalog is imported again', async () => {
    const text = formatCatalog(...createRange(1, 120).map((number) => `Dunes ${number}`));
    const firstResult = await importTexts(text);

    expect(await importTexts(text)).toEqual(firstResult);
  });

  test('never replaces a course that a player added', async () => {
    await createCourse(await createUser(server), { name: 'Fox Hollow', ...CENTER });

    await importCourse(formatCatalog('Fox Hollow'));

    expect(await listStoredCourses()).toHaveLength(2);
  });
});

describe('a scorecard', () => {
  test('is needed before a course without pars is listed', async () => {
    await importTexts(parlessMapText);

    expect(await listStoredCourses()).toEqual([]);
  });

  test('completes a map from an earlier import, with its catalog entry', async () => {
    const { id } = await importCourse(formatCatalog('Fox Hollow'));
    await importTexts(parlessMapText);

    await importCourse(formatParCsv('Fox Hollow', Array(9).fill(3)));

    expect(await listStoredCourses()).toMatchObject([{ id, par: 27, hasMap: true }]);
  });

  test('can supply the pars in two files', async () => {
    await importTexts(parlessMapText, formatParCsv('Fox Hollow', Array(8).fill(3)));

    expect(await importCourse('course,hole,par\nFox Hollow,9,5')).toMatchObject({ par: 29 });
  });

  test('makes a catalog entry playable', async () => {
    const { id } = await importCourse(formatCatalog('Otter Creek'));

    expect(await importCourse(formatParCsv(id, Array(18).fill(4)))).toMatchObject({
      id,
      par: 72,
      hasMap: false,
    });
  });

  test('imported with a catalog corrects the stored map', async () => {
    await importCourse(mapText);

    await importCourse(formatCatalog('Fox Hollow'), formatParCsv('Fox Hollow', [5]));

    expect(await listStoredCourses()).toMatchObject([{ par: 73, hasMap: true }]);
  });

  test('changes nothing when two courses have its name', async () => {
    await importTexts(parlessMapText, 'name,lat,lng\nFox Hollow Country Club,35,-97');

    const result = await importTexts(formatParCsv('Fox Hollow', Array(9).fill(3)));

    expect(result).toMatchObject({
      courses: [],
      skippedCourses: [{ reason: expect.stringContaining('fits 2 courses') }],
    });
  });
});

describe('terrain', () => {
  test('reports the holes that a file covers', async () => {
    await importCourse(mapText);

    expect(await importGround(({ x }) => (x < 550 ? 10 : null))).toMatchObject([
      { coveredHoleCount: 5, holeCount: 18 },
    ]);
  });

  test('combines adjoining tiles without a seam', async () => {
    await importCourse(mapText);

    await importGround(({ x }) => (x < 550 ? 10 : null));
    await importGround(({ x }) => (x < 550 ? null : 20));

    const { terrain } = await server.database.queryRow('SELECT terrain FROM courses');
    expect(new Set(terrain.elevationsDm)).toEqual(new Set([100, 200]));
  });

  test('skips a course that lies in a void', async () => {
    await importCourse(mapText);

    expect(await importGround(() => null)).toEqual([]);
  });
});
