import { createRange } from '@pipit/domain/common';
import { describe, expect, test } from 'vitest';
import { convertToPoint } from '../../../course-import/geometry.js';
import {
  buildFeature,
  buildHoleRow,
  buildLine,
  buildRectangle,
  buildRing,
  convertToMeters,
  HOLE_SPACING_M,
  listNames,
  previewFacility,
} from './builders.js';

const [firstLine, firstGreen, ...otherHoles] = buildHoleRow(9);

function importCourse(...features) {
  return previewFacility(...features).courses[0];
}

function importOutlines(type, feature) {
  return importCourse(buildHoleRow(9), feature).outlines.filter((outline) => outline.type === type);
}

function buildTees(tee, advanceM, holeCount = 9) {
  return createRange(1, holeCount).map((number) =>
    buildRectangle(
      { golf: 'tee', tee },
      [number * HOLE_SPACING_M, number % 2 === 1 ? advanceM : 300 - advanceM],
      8,
    ),
  );
}

describe('greens', () => {
  test('have a front and a back on the approach through the center of the outline', () => {
    const [{ greenFront, greenCenter, greenBack }] = importCourse(buildHoleRow(9)).holes;

    expect([greenFront, greenCenter, greenBack].map(convertToMeters)).toEqual([
      [100, 285],
      [100, 300],
      [100, 315],
    ]);
  });

  test('reverse a line that is drawn from green to tee', () => {
    const reversedLine = buildLine(firstLine.properties, [
      [105, 300],
      [100, 0],
    ]);

    const [hole] = importCourse(reversedLine, firstGreen, otherHoles).holes;

    expect(hole.line.map(convertToMeters)).toEqual([
      [100, 0],
      [105, 300],
    ]);
  });

  test('are centered on the end of the line when two holes share them', () => {
    const features = buildHoleRow(9)
      .toSpliced(5, 1)
      .with(1, buildRectangle({ golf: 'green' }, [200, 310], 240, 30));

    const { holes } = importCourse(features, buildTees(undefined, 0));

    expect(convertToMeters(holes[0].greenCenter)).toEqual([105, 300]);
  });

  test('are chosen by the end of the line when a hole has two', () => {
    const secondGreen = buildRectangle({ golf: 'green' }, [125, 300], 20);

    const [hole] = importCourse(secondGreen, buildHoleRow(9)).holes;

    expect(convertToMeters(hole.greenCenter)).toEqual([100, 300]);
  });

  test('can be one part of a multipolygon', () => {
    const green = buildFeature({ golf: 'green' }, 'MultiPolygon', [
      [buildRing([40, 300], 20)],
      [buildRing([102, 300], 20)],
    ]);

    const [hole] = importCourse(firstLine, green, otherHoles).holes;

    expect(convertToMeters(hole.greenCenter)).toEqual([102, 300]);
  });

  test('are at the end of the line on the one hole that has no outline', () => {
    const [hole] = importCourse(firstLine, otherHoles).holes;

    expect([hole.greenFront, hole.greenCenter, hole.greenBack]).toEqual(
      Array(3).fill(hole.line[1]),
    );
  });

  test('are needed for a map', () => {
    const course = importCourse(
      buildHoleRow(9).filter(({ properties }) => properties.golf === 'hole'),
    );

    expect(course).toMatchObject({ hasMap: false, par: 36, outlines: [] });
    expect(course.holes[0].greenCenter).toBeNull();
  });
});

describe('tee sets', () => {
  test('default to one at the start of the line', () => {
    const [hole] = importCourse(buildHoleRow(9)).holes;

    expect(hole.teePoints).toEqual([{ teeSet: 'Standard', ...hole.line[0] }]);
  });

  test('come from tee tags, longest first', () => {
    const course = importCourse(buildHoleRow(9), buildTees('red;gold', 40), buildTees('white', 5));

    expect(listNames(course.teeSets)).toEqual(['White', 'Gold', 'Red']);
  });

  test('have a point on a hole whose tee is not mapped', () => {
    const hole = importCourse(buildHoleRow(9), buildTees('red', 40, 8)).holes[8];

    expect(hole.teePoints).toEqual([{ teeSet: 'Red', ...hole.line[0] }]);
  });

  test('leave out a name that few holes have', () => {
    expect(listNames(importCourse(buildHoleRow(9), buildTees('red', 40, 2)).teeSets)).toEqual([
      'Standard',
    ]);
  });
});

describe('outlines', () => {
  test('give a bunker to the nearest hole', () => {
    const [bunker] = importOutlines('bunker', buildRectangle({ golf: 'bunker' }, [235, 150], 10));

    expect(bunker.holeNumbers).toEqual([2]);
  });

  test('give a stream to every hole that it crosses', () => {
    const [stream] = importOutlines(
      'water',
      buildLine({ waterway: 'stream' }, [
        [50, 150],
        [320, 150],
      ]),
    );

    expect(stream.holeNumbers).toEqual([1, 2, 3]);
  });

  test('leave out a stream in a culvert', () => {
    const culvert = buildLine({ waterway: 'stream', tunnel: 'culvert' }, [
      [50, 150],
      [320, 150],
    ]);

    expect(importOutlines('water', culvert)).toEqual([]);
  });

  test('keep a practice green as scenery', () => {
    const [green] = importOutlines('green', buildRectangle({ golf: 'green' }, [30, 100], 20));

    expect(green.holeNumbers).toEqual([]);
  });

  test('keep an island as an inner ring', () => {
    const lake = buildFeature({ natural: 'water' }, 'Polygon', [
      buildRing([150, 150], 60),
      buildRing([150, 150], 10),
    ]);

    expect(importOutlines('water', lake)[0].rings).toHaveLength(2);
  });

  test('clip a large lake to the surroundings of the course', () => {
    const [lake] = importOutlines(
      'water',
      buildRectangle({ natural: 'water' }, [500, 5340], 10_000),
    );

    const northings = lake.rings[0].map((position) => convertToMeters(convertToPoint(position))[1]);
    expect(Math.max(...northings)).toBe(600);
  });
});
