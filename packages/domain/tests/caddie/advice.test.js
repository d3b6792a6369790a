import { describe, expect, test } from 'vitest';
import {
  findLandingPoint,
  isOnNextTee,
  isWeakPosition,
  measureShot,
  suggestClub,
} from '../../caddie/index.js';
import { calculateDistanceM, offsetPoint } from '../../geometry/index.js';

const TEE = { lat: 52, lng: -1 };
const CLUBS = [
  { label: 'Dr', averageDistanceM: 230 },
  { label: '6i', averageDistanceM: 152 },
  { label: '7i', averageDistanceM: 140 },
];

const getPointAt = (distanceM) => offsetPoint(TEE, 0, distanceM);

describe('measureShot', () => {
  test('has no adjusted distance without terrain', () => {
    expect(measureShot(null, TEE, getPointAt(140))).toMatchObject({
      elevDiffM: null,
      adjustedDistanceM: null,
    });
  });
});

describe('suggestClub', () => {
  test('takes one more club uphill', () => {
    expect(suggestClub(CLUBS, { distanceM: 140, adjustedDistanceM: 150 }).label).toBe('6i');
  });

  test('uses the flat distance without terrain', () => {
    expect(suggestClub(CLUBS, { distanceM: 140, adjustedDistanceM: null }).label).toBe('7i');
  });

  test('suggests nothing for a green that is out of reach', () => {
    expect(suggestClub(CLUBS, { distanceM: 400, adjustedDistanceM: null })).toBeNull();
  });
});

describe('findLandingPoint', () => {
  test("lies at the player's own driving distance", () => {
    const landingPoint = findLandingPoint([TEE, getPointAt(400)], CLUBS);

    expect(Math.floor(calculateDistanceM(TEE, landingPoint))).toBe(230);
  });

  test('is null on a hole that the player can drive', () => {
    expect(findLandingPoint([TEE, getPointAt(240)], CLUBS)).toBeNull();
  });
});

describe('isOnNextTee', () => {
  const hole = { greenCenter: getPointAt(400) };
  const nextHole = { teePoints: [], line: [getPointAt(430)] };

  test.each([
    [428, true],
    [412, false],
    [470, false],
  ])('at %i m with the green at 400 m and the tee at 430 m is %s', (distanceM, expected) => {
    expect(isOnNextTee(getPointAt(distanceM), hole, nextHole)).toBe(expected);
  });
});

describe('isWeakPosition', () => {
  test.each([
    [15, 15_000, false],
    [15.1, 0, true],
    [4, 15_001, true],
  ])('with an accuracy of %d m and an age of %i ms is %s', (accuracyM, ageMs, expected) => {
    expect(isWeakPosition({ accuracyM, timestampMs: 0 }, ageMs)).toBe(expected);
  });
});
