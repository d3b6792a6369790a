import { calculateHoleLengthM } from '@pipit/domain/courses';
import { describe, expect, test } from 'vitest';
import { parseCourseText } from '../../../course-import/formats/courseFile.js';
import { buildHoleRow, formatFacility, formatParCsv, previewTexts } from './builders.js';

describe('a CSV catalog', () => {
  test.each([
    ['commas', 'name,town,latitude,longitude\nOtter Creek,Millbrook,50.5,-8.25\n'],
    [
      'semicolons and decimal commas',
      'name;town;latitude;longitude\nOtter Creek;Millbrook;50,5;-8,25',
    ],
    ['tabs', 'name\tnotes\ttown\tlat\tlng\nOtter Creek\t\tMillbrook\t50.5\t-8.25'],
    ['other headings', 'LON, Lat ,"Course Name",CITY\r\n-8.25, 50.5 ,"Otter Creek",Millbrook\r\n'],
    ['a total row', 'name,town,lat,lng\nOtter Creek,Millbrook,50.5,-8.25\nTotal,,50.5,-8.25'],
    ['full-width digits', 'name,town,lat,lng\nOtter Creek,Millbrook,５０．５,－８．２５'],
    ['empty rows', '\nname,town,lat,lng\n\n,,,\nOtter Creek,Millbrook,50.5,-8.25\n,,,\n'],
    ['a title row', 'Courses, by name\n\nname;town;lat;lng\nOtter Creek;Millbrook;50.5;-8.25'],
    [
      'a repeated row',
      'name,town,lat,lng\nOtter Creek,Millbrook,50.5,-8.25\nOtter Creek,Millbrook,50.5,-8.25',
    ],
  ])('can have %s', (description, text) => {
    expect(previewTexts(text)).toMatchObject({
      courses: [{ name: 'Otter Creek', town: 'Millbrook', lat: 50.5, lng: -8.25 }],
      skippedCourses: [],
    });
  });

  test.each(['', '95', 'north'])('reports a row whose latitude is "%s"', (lat) => {
    const { skippedCourses } = previewTexts(`name,lat,lng\nBadger Run,1,1\nOtter Creek,${lat},8\n`);

    expect(skippedCourses).toEqual([
      { name: 'Otter Creek', reason: expect.stringContaining(`line 3: latitude "${lat}"`) },
    ]);
  });

  test('credits OpenStreetMap for a row with an osm_id', () => {
    const { drafts } = parseCourseText(
      'name,lat,lng,osm_id\nBadger Run,1,1,42\nOtter Creek,2,2,\n',
    );

    expect(drafts.map((draft) => draft.attribution)).toEqual([
      '© OpenStreetMap contributors',
      null,
    ]);
  });

  test.each([
    ['no coordinates', 'name,town\nOtter Creek,Millbrook', '"latitude" and "longitude"'],
    ['no valid row', 'name,lat,lng\nOtter Creek,465000,5590000', 'has no valid row'],
    ['a cut last row', 'name,lat,lng\nBadger Run,1,1\nOtter Creek,5', 'is truncated'],
    ['unquoted decimal commas', 'name,lat,lng\nOtter Creek,50,5,8,25', 'line 2 has 5 cells'],
  ])('is refused with %s', (description, text, message) => {
    expect(() => parseCourseText(text)).toThrow(message);
  });
});

describe('a CSV scorecard', () => {
  const mapText = formatFacility(buildHoleRow(9, { getTags: (number) => ({ handicap: number }) }));
  const correctCourse = (text) => previewTexts(text, mapText).courses[0];

  test('corrects a par and leaves the other values', () => {
    const course = correctCourse('course,hole,par,stroke index\nfox hollow,2,5,');

    expect(course.holes.slice(0, 2)).toMatchObject([
      { par: 4, strokeIndex: 1 },
      { par: 5, strokeIndex: 2 },
    ]);
  });

  test('takes a stroke index from the hole that had it', () => {
    const course = correctCourse('course,hole,SI\nFox Hollow,2,1');

    expect(course.holes.slice(0, 2)).toMatchObject([{ strokeIndex: null }, { strokeIndex: 1 }]);
  });

  test('replaces the default tee set with rated ones', () => {
    const course = correctCourse(
      'course;tee;rating;slope\nFox Hollow;Red;33,1;110\nFox Hollow;White;35,2;121',
    );

    expect(course.teeSets).toEqual([
      { name: 'White', courseRating: 35.2, slopeRating: 121 },
      { name: 'Red', courseRating: 33.1, slopeRating: 110 },
    ]);
  });

  test('places a tee at its length from the green', () => {
    const course = correctCourse('course,hole,tee,yards\nFox Hollow,1,Red,250');

    expect(calculateHoleLengthM(course.holes[0], 'Red')).toBeCloseTo(228.6, 0);
  });

  test('can name its course once and have subtotal rows', () => {
    expect(correctCourse('course,hole,par\nFox Hollow,1,5\n,2,5\n,Out,38').par).toBe(38);
  });

  test('can name only the layout of a facility', () => {
    const nine = buildHoleRow(9, {
      y: 500,
      getTags: () => ({ par: undefined, 'course:name': 'Meadow' }),
    });

    const { courses } = previewTexts(
      formatFacility(buildHoleRow(18), nine),
      formatParCsv('Meadow Course', Array(9).fill(3)),
    );

    expect(courses.map((course) => course.par).sort()).toEqual([27, 72]);
  });

  test.each([
    ['an unknown course', mapText, 'Badger Run,1,4', 'no course has this name'],
    ['a hole that the course lacks', mapText, 'Fox Hollow,10,4', 'has 9 holes'],
    ['several courses', formatFacility(buildHoleRow(27)), 'Fox Hollow,1,4', 'fits 3 courses'],
  ])('is reported when it names %s', (description, text, row, reason) => {
    expect(previewTexts(text, `course,hole,par\n${row}`).skippedCourses[0].reason).toContain(
      reason,
    );
  });

  test.each([
    [9, 70.2],
    [18, 35.1],
  ])('is reported when it gives %d holes a rating of %d', (holeCount, rating) => {
    const { skippedCourses } = previewTexts(
      formatFacility(buildHoleRow(holeCount)),
      `course,tee,rating,slope\nFox Hollow,White,${rating},121`,
    );

    expect(skippedCourses[0].reason).toContain(`rating ${rating} of tee White`);
  });

  test.each([
    ['course,hole,par\nFox Hollow,1,9', 'line 2: par "9"'],
    ['course,hole,par\nFox Hollow,1,4\nFox Hollow,1,5', 'line 3: par 5 contradicts 4 on line 2'],
    ['course,hole,si\nFox Hollow,1,7\nFox Hollow,2,7', 'holes 1 and 2 both have stroke index 7'],
    ['course,tee,rating,slope\nFox Hollow,Red,70.1,', 'needs a value for slope'],
  ])('refuses %j', (text, message) => {
    expect(() => parseCourseText(text)).toThrow(message);
  });
});
