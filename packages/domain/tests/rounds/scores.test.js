import { describe, expect, test } from 'vitest';
import {
  calculatePickedUpStrokes,
  EMPTY_SCORE,
  expandScoreChanges,
  formatToPar,
  getNextUpdatedAt,
  handicapSchema,
  scoreSchema,
} from '../../rounds/index.js';

const NOW = '2027-06-12T09:00:00.000Z';

describe('getNextUpdatedAt', () => {
  test('returns now for a hole that was edited earlier', () => {
    expect(getNextUpdatedAt('2027-06-12T08:00:00.000Z', Date.parse(NOW))).toBe(NOW);
  });

  test('returns 1 ms after the known value when the clock moved back', () => {
    expect(getNextUpdatedAt('2027-06-12T10:00:00.000Z', Date.parse(NOW))).toBe(
      '2027-06-12T10:00:00.001Z',
    );
  });
});

describe('expandScoreChanges', () => {
  test('raises an OB count of 0 to 1 for the tee result OB', () => {
    expect(expandScoreChanges(EMPTY_SCORE, { teeResult: 'ob' })).toEqual({
      teeResult: 'ob',
      obCount: 1,
    });
  });

  test('keeps an OB count that is already entered', () => {
    expect(expandScoreChanges({ ...EMPTY_SCORE, obCount: 2 }, { teeResult: 'ob' })).toEqual({
      teeResult: 'ob',
    });
  });
});

describe('calculatePickedUpStrokes', () => {
  test('records net double bogey', () => {
    expect(calculatePickedUpStrokes({ ...EMPTY_SCORE, par: 4, strokesReceived: 1 })).toBe(7);
  });

  test('keeps entered strokes that are higher', () => {
    expect(
      calculatePickedUpStrokes({ ...EMPTY_SCORE, par: 4, strokesReceived: 1, strokes: 9 }),
    ).toBe(9);
  });
});

describe('formatToPar', () => {
  test.each([
    [0, 'E'],
    [3, '+3'],
    [-1, '−1'],
  ])('formats %i as %s', (toPar, expected) => {
    expect(formatToPar(toPar)).toBe(expected);
  });
});

describe('scoreSchema', () => {
  test.each([
    ['putts', { strokes: 3, putts: 4 }],
    ['strokes', { strokes: 0 }],
    ['strokes', { strokes: 16 }],
    ['obCount', { obCount: 6 }],
    ['updatedAt', { updatedAt: '2027-02-30T09:00:00Z' }],
  ])('reports %s for %j', (field, score) => {
    const { error } = scoreSchema.safeParse({ updatedAt: NOW, ...score });

    expect(error.issues.map((issue) => issue.path)).toEqual([[field]]);
  });
});

describe('handicapSchema', () => {
  test('accepts every tenth from +10 to 54', () => {
    const handicaps = Array.from({ length: 641 }, (_, index) => (index - 100) / 10);

    expect(handicaps.filter((handicap) => !handicapSchema.safeParse(handicap).success)).toEqual([]);
  });
});
