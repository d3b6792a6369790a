import { createRange } from '@pipit/domain/common';
import { describe, expect, test } from 'vitest';
import { parseCourseText } from '../../../course-import/formats/courseFile.js';
import {
  buildBoundary,
  buildHoleRow,
  buildLine,
  buildRectangle,
  convertToMeters,
  formatGeoJson,
  listNames,
  previewFacility,
  previewTexts,
} from './builders.js';

function buildNeighbor(center, widthM, heightM) {
  return buildRectangle({ leisure: 'golf_course', name: 'Otter Creek' }, center, widthM, heightM);
}

describe('hole tags', () => {
  test.each([
    ['a ref with a word', (number) => ({ ref: `Hole ${number}` })],
    ['a ref with a leading zero', (number) => ({ ref: `0${number}` })],
    ['a name in another language', (number) => ({ ref: undefined, name: `Hål ${number}` })],
  ])('give the number from %s', (description, getTags) => {
    const { courses } = previewFacility(buildHoleRow(9, { getTags }));

    expect(courses).toMatchObject([{ name: 'Fox Hollow Golf Club', holeCount: 9 }]);
  });

  test('make two holes of a line with two refs', () => {
    const getTags = (number) => ({ ref: `${number};${number + 9}`, par: '4;5' });

    expect(previewFacility(buildHoleRow(9, { getTags })).courses).toMatchObject([
      { holeCount: 18, par: 81 },
    ]);
  });

  test.each([undefined, '7', '4;5', 'four'])('report a hole whose par is %s', (par) => {
    const getTags = (number) => (number === 3 ? { par } : {});

    expect(previewFacility(buildHoleRow(9, { getTags }))).toMatchObject({
      courses: [],
      skippedCourses: [{ reason: expect.stringContaining('no par for hole 3') }],
    });
  });

  test('drop a stroke index that two holes claim', () => {
    const getTags = (number) => ({ handicap: Math.max(2, number) });

    const [{ holes }] = previewFacility(buildHoleRow(9, { getTags })).courses;

    expect(holes.map((hole) => hole.strokeIndex)).toEqual([null, null, ...createRange(3, 9)]);
  });
});

describe('a facility', () => {
  const buildNamedNines = (getTags) =>
    ['East', 'North', 'West'].flatMap((name, index) =>
      buildHoleRow(9, { y: index * 400, getTags: (number) => getTags(name, number) }),
    );

  test('with holes 1 to 27 has a course for each pair of nines', () => {
    const { courses } = previewFacility(buildHoleRow(27));

    const startEastings = courses.map(({ holes }) =>
      [holes[0], holes[9]].map((hole) => convertToMeters(hole.line[0])[0]),
    );
    expect(startEastings).toEqual([
      [100, 1000],
      [100, 1900],
      [1000, 1900],
    ]);
  });

  test.each([
    ['a tag', (name) => ({ 'golf:course:name': name })],
    ['the hole name', (name, number) => ({ name: `${name} #${number}` })],
    ['the ref', (name, number) => ({ ref: `${number} (${name})` })],
  ])('pairs the nines that %s names', (description, getTags) => {
    expect(listNames(previewFacility(buildNamedNines(getTags)).courses)).toEqual([
      'Fox Hollow Golf Club – East / North',
      'Fox Hollow Golf Club – East / West',
      'Fox Hollow Golf Club – North / West',
    ]);
  });

  test('gives odd stroke indexes to the first nine of a pair and even ones to the second', () => {
    const nines = buildNamedNines((name, number) => ({ 'course:name': name, handicap: number }));

    const [{ holes }] = previewFacility(nines).courses;

    expect([0, 1, 9, 17].map((index) => holes[index].strokeIndex)).toEqual([1, 3, 2, 18]);
  });

  test('separates an 18 and a nine with the same refs by their routing', () => {
    const { courses } = previewFacility(buildHoleRow(9, { y: 500 }), buildHoleRow(18));

    const teeNorthings = courses.map(({ name, holes }) => [
      name,
      new Set(holes.map((hole) => convertToMeters(hole.line[0])[1])),
    ]);
    expect(Object.fromEntries(teeNorthings)).toEqual({
      'Fox Hollow Golf Club': new Set([0, 300]),
      'Fox Hollow Golf Club – 9-hole course': new Set([500, 800]),
    });
  });

  test('is reported when the routing does not separate its courses', () => {
    const sharedTeeLine = buildLine({ golf: 'hole', ref: '2', par: '4' }, [
      [200, 305],
      [205, 500],
    ]);

    const result = previewFacility(
      buildHoleRow(18),
      buildHoleRow(9, { y: 500 }).with(2, sharedTeeLine),
    );

    expect(result.courses).toEqual([]);
    expect(result.skippedCourses[0].reason).toContain('several holes are numbered 2');
  });

  test('has one course when a hole is drawn from two tees', () => {
    const forwardLine = buildLine({ golf: 'hole', ref: '1', par: '4' }, [
      [110, 60],
      [105, 300],
    ]);

    expect(previewFacility(forwardLine, buildHoleRow(9))).toMatchObject({
      courses: [{ holeCount: 9 }],
      skippedCourses: [],
    });
  });

  test('ignores a spare hole 19', () => {
    expect(previewFacility(buildHoleRow(19)).courses).toMatchObject([{ holeCount: 18 }]);
  });

  test('is reported with the holes that the export lacks', () => {
    expect(previewFacility(buildHoleRow(16)).skippedCourses).toEqual([
      { name: 'Fox Hollow Golf Club', reason: 'incomplete: the file has no line for holes 17, 18' },
    ]);
  });

  test('that declares 18 holes is not imported as a nine', () => {
    const text = formatGeoJson([buildBoundary({ 'golf:course': '18_hole' }), buildHoleRow(9)]);

    expect(previewTexts(text).courses).toEqual([]);
  });

  test('without hole lines is a catalog entry', () => {
    expect(previewFacility().courses).toMatchObject([
      { holeCount: null, holes: [], hasMap: false },
    ]);
  });

  test('is reported when its hole lines have no numbers', () => {
    const { skippedCourses } = previewFacility(
      buildHoleRow(9, { getTags: () => ({ ref: undefined }) }),
    );

    expect(skippedCourses[0].reason).toContain('hole number');
  });

  test('without a name is reported', () => {
    expect(previewTexts(formatGeoJson(buildHoleRow(9))).skippedCourses[0].reason).toContain(
      '--name',
    );
  });

  test('without a name takes the given one', () => {
    const { drafts } = parseCourseText(formatGeoJson(buildHoleRow(9)), { name: 'Badger Run' });

    expect(listNames(drafts)).toEqual(['Badger Run']);
  });
});

describe('an export of several facilities', () => {
  test('gives each its own holes', () => {
    const { courses } = previewFacility(
      buildHoleRow(18),
      buildNeighbor([500, 9150], 1000, 400),
      buildHoleRow(9, { y: 9000 }),
    );

    expect(courses).toMatchObject([
      { name: 'Fox Hollow Golf Club', holeCount: 18 },
      { name: 'Otter Creek', holeCount: 9 },
    ]);
  });

  test('gives holes to the inner of two nested boundaries', () => {
    const { courses } = previewFacility(
      buildHoleRow(18),
      buildNeighbor([500, 750], 900, 400),
      buildHoleRow(9, { y: 600 }),
    );

    expect(courses[1]).toMatchObject({ name: 'Otter Creek', holeCount: 9 });
  });

  test('returns a hole inside the wrong boundary to the course that lacks it', () => {
    const result = previewFacility(
      buildHoleRow(18),
      buildNeighbor([450, 750], 800, 400),
      buildHoleRow(9, { y: 600 }),
    );

    expect(result).toMatchObject({
      courses: [{ holeCount: 18 }, { holeCount: 9 }],
      skippedCourses: [],
    });
  });

  test('lists a distant unmapped facility in the catalog', () => {
    const { courses } = previewFacility(buildHoleRow(9), buildNeighbor([500, 9000], 800));

    expect(listNames(courses)).toContain('Otter Creek');
  });

  test('reports the empty boundary beside its only mapped facility', () => {
    const { skippedCourses } = previewFacility(buildHoleRow(9), buildNeighbor([500, -700], 800));

    expect(listNames(skippedCourses)).toEqual(['Otter Creek']);
  });
});
