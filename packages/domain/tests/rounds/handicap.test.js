import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumBy } from '../../common/index.js';
import {
  allocateStrokes,
  calculatePlayingHandicap,
  calculateStablefordPoints,
  calculateTeeRating,
} from '../../rounds/index.js';
import { buildHoles } from './builders.js';

describe('calculatePlayingHandicap', () => {
  test('converts an index with the rating and slope of the tee', () => {
    const input = { handicapIndex: 30, slopeRating: 125, courseRating: 70, par: 72, holeCount: 18 };

    expect(calculatePlayingHandicap(input)).toBe(31);
  });

  test('gives a 20-handicap player 10 strokes over nine holes', () => {
    expect(calculatePlayingHandicap({ handicapIndex: 20, par: 36, holeCount: 9 })).toBe(10);
  });

  test('applies the allowance before rounding', () => {
    const input = {
      handicapIndex: 8.6,
      slopeRating: 125,
      courseRating: 71,
      par: 71,
      holeCount: 18,
    };

    expect(calculatePlayingHandicap({ ...input, allowancePercent: 85 })).toBe(8);
  });

  test.each([
    { handicapIndex: 45, allowancePercent: 70, expected: 32 },
    { handicapIndex: -5, allowancePercent: 50, expected: -2 },
  ])(
    'rounds the exact half of $allowancePercent% of $handicapIndex up',
    ({ expected, ...input }) => {
      expect(calculatePlayingHandicap({ ...input, par: 72, holeCount: 18 })).toBe(expected);
    },
  );
});

describe('calculateTeeRating', () => {
  const course = {
    holes: buildHoles(),
    teeSets: [
      { name: 'White', courseRating: 70.5, slopeRating: 128 },
      { name: 'Red', courseRating: null, slopeRating: null },
    ],
  };

  test('halves the difference from par over nine holes', () => {
    expect(calculateTeeRating(course, 'White', buildHoles(9))).toEqual({
      courseRating: 35.25,
      slopeRating: 128,
    });
  });

  test('returns null for an unrated tee', () => {
    expect(calculateTeeRating(course, 'Red', buildHoles())).toBeNull();
  });
});

describe('allocateStrokes', () => {
  test('gives the 19th stroke to stroke index 1', () => {
    expect(allocateStrokes(19, buildHoles())).toEqual([2, ...Array(17).fill(1)]);
  });

  test('takes the strokes of a plus handicap back from stroke index 18', () => {
    expect(allocateStrokes(-2, buildHoles())).toEqual([...Array(16).fill(0), -1, -1]);
  });

  test('ranks the stroke indexes of a nine that has only even ones', () => {
    const holes = buildHoles(9).map((hole) => ({ ...hole, strokeIndex: 20 - 2 * hole.number }));

    expect(allocateStrokes(3, holes)).toEqual([0, 0, 0, 0, 0, 0, 1, 1, 1]);
  });

  test('always sums to the playing handicap', async () => {
    const holesArbitrary = fc
      .constantFrom(9, 18)
      .chain((length) =>
        fc.shuffledSubarray(buildHoles(), { minLength: length, maxLength: length }),
      );

    await fc.assert(
      fc.property(fc.integer({ min: -20, max: 80 }), holesArbitrary, (playingHandicap, holes) => {
        expect(sumBy(allocateStrokes(playingHandicap, holes), Number)).toBe(playingHandicap);
      }),
      { seed: 18 },
    );
  });
});

describe('calculateStablefordPoints', () => {
  test.each([
    [7, 0],
    [6, 0],
    [5, 1],
    [4, 2],
    [2, 4],
    [null, 0],
  ])('gives net %s on a par 4 %i points', (netStrokes, expected) => {
    expect(calculateStablefordPoints({ par: 4, netStrokes })).toBe(expected);
  });
});
