import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  calculateBearingDeg,
  calculateDistanceM,
  convertDistance,
  offsetPoint,
} from '../../geometry/index.js';

describe('calculateDistanceM', () => {
  test('measures one degree of latitude on a sphere of radius 6,371,008.8 m', () => {
    expect(calculateDistanceM({ lat: 10, lng: 20 }, { lat: 11, lng: 20 })).toBeCloseTo(
      111_195.08,
      2,
    );
  });

  test('measures across the antimeridian', () => {
    expect(calculateDistanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(
      222.39,
      2,
    );
  });
});

describe('offsetPoint', () => {
  test('agrees with the haversine distance within 5 cm over a hole', async () => {
    const pointArbitrary = fc.record({
      lat: fc.integer({ min: -65, max: 65 }),
      lng: fc.integer({ min: -179, max: 179 }),
    });

    await fc.assert(
      fc.property(pointArbitrary, fc.nat(359), fc.nat(600), (point, bearingDeg, distanceM) => {
        expect(calculateDistanceM(point, offsetPoint(point, bearingDeg, distanceM))).toBeCloseTo(
          distanceM,
          1,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('calculateBearingDeg', () => {
  test('returns 270 for a point due west', () => {
    expect(calculateBearingDeg({ lat: 50, lng: 1 }, { lat: 50, lng: 0.999 })).toBeCloseTo(270);
  });
});

describe('convertDistance', () => {
  test.each([
    ['m', 150],
    ['yd', 164],
  ])('shows 150.2 m in whole %s', (units, expected) => {
    expect(convertDistance(150.2, units)).toBe(expected);
  });
});
