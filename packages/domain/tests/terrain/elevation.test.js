import { describe, expect, test } from 'vitest';
import { getElevationM } from '../../terrain/index.js';

const terrain = {
  south: 50,
  west: 4,
  latStep: 0.001,
  lngStep: 0.002,
  rowCount: 2,
  columnCount: 3,
  elevationsDm: [0, 200, -35, 400, 600, null],
};

describe('getElevationM', () => {
  test('interpolates between the four surrounding nodes', () => {
    expect(getElevationM(terrain, { lat: 50.00025, lng: 4.001 })).toBeCloseTo(20);
  });

  test('returns 0 at sea level', () => {
    expect(getElevationM(terrain, { lat: 50, lng: 4 })).toBe(0);
  });

  test('returns the value of an edge node beside a void', () => {
    expect(getElevationM(terrain, { lat: 50, lng: 4.004 })).toBeCloseTo(-3.5);
  });

  test('returns null in a cell with a void', () => {
    expect(getElevationM(terrain, { lat: 50.0005, lng: 4.003 })).toBeNull();
  });

  test.each([
    ['south', 49.9999, 4.001],
    ['north', 50.0011, 4.001],
    ['west', 50.0005, 3.9999],
    ['east', 50, 4.0041],
  ])('returns null %s of the grid', (side, lat, lng) => {
    expect(getElevationM(terrain, { lat, lng })).toBeNull();
  });

  test('returns null for a course without terrain', () => {
    expect(getElevationM(null, { lat: 50, lng: 4 })).toBeNull();
  });
});
