import { describe, expect, test } from 'vitest';
import { buildRoundHoles, findCourseHole, listHoleNumbers } from '../../rounds/index.js';
import { buildHoles } from './builders.js';

describe('listHoleNumbers', () => {
  test('wraps from 18 to 1 when eighteen holes start at 10', () => {
    expect(listHoleNumbers(10, 18).slice(7, 11)).toEqual([17, 18, 1, 2]);
  });
});

describe('findCourseHole', () => {
  test('maps round hole 12 to hole 3 of a nine-hole course', () => {
    expect(findCourseHole(buildHoles(9), 12).number).toBe(3);
  });
});

describe('buildRoundHoles', () => {
  test('takes the back nine when nine holes start at 10', () => {
    expect(buildRoundHoles(buildHoles(), { startHole: 10, holeCount: 9 })).toEqual(
      buildHoles().slice(9),
    );
  });

  test('gives a nine played twice odd stroke indexes first and even ones second', () => {
    const holes = buildRoundHoles(buildHoles(9), { startHole: 1, holeCount: 18 });

    expect(holes.map((hole) => hole.strokeIndex)).toEqual([
      1, 3, 5, 7, 9, 11, 13, 15, 17, 2, 4, 6, 8, 10, 12, 14, 16, 18,
    ]);
  });

  test('returns null when the course has no pars', () => {
    expect(buildRoundHoles([], { startHole: 1, holeCount: 9 })).toBeNull();
  });
});
