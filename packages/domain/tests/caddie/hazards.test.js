import { describe, expect, test } from 'vitest';
import { findHazards, measureHazardsAhead } from '../../caddie/index.js';
import { createLocalProjection } from '../../geometry/index.js';

const { unprojectPoint } = createLocalProjection({ lat: 52, lng: -1 });
const LINE_OF_PLAY = [0, 400].map((y) => unprojectPoint({ x: 0, y }));

/** Returns an outline from `corners`, in meters right of and ahead of the tee. */
function buildPolygon(type, corners) {
  const points = corners.map(([x, y]) => unprojectPoint({ x, y }));
  return { type, rings: [points.map(({ lat, lng }) => [lng, lat])] };
}

function buildOutline(type, [minX, maxX], [minY, maxY]) {
  return buildPolygon(type, [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ]);
}

function measureFrom(alongM, outlines) {
  const hazards = measureHazardsAhead(
    findHazards(outlines, LINE_OF_PLAY),
    LINE_OF_PLAY,
    unprojectPoint({ x: 0, y: alongM }),
  );
  return hazards.map(({ type, side, reachM, carryM }) => [
    type,
    side,
    Math.round(reachM),
    Math.round(carryM),
  ]);
}

describe('hazard distances', () => {
  test('gives the side, reach and carry of a bunker', () => {
    expect(measureFrom(0, [buildOutline('bunker', [-12, -8], [200, 220])])).toEqual([
      ['bunker', 'left', 200, 220],
    ]);
  });

  test('treats a lake across the whole hole as one hazard', () => {
    expect(measureFrom(0, [buildOutline('water', [-200, 200], [240, 320])])).toEqual([
      ['water', 'ahead', 240, 320],
    ]);
  });

  test('gives the carry on the line apart from the water that continues alongside', () => {
    const lake = buildPolygon('water', [
      [-60, 200],
      [20, 200],
      [20, 230],
      [-15, 230],
      [-15, 330],
      [-60, 330],
    ]);

    expect(measureFrom(0, [lake])).toEqual([
      ['water', 'ahead', 200, 230],
      ['water', 'left', expect.any(Number), 332],
    ]);
  });

  test('joins bunkers with no room to land between them', () => {
    const outlines = [
      buildOutline('bunker', [8, 12], [200, 210]),
      buildOutline('bunker', [8, 12], [218, 230]),
    ];

    expect(measureFrom(0, outlines)).toEqual([['bunker', 'right', 200, 230]]);
  });

  test('leaves out a hazard behind the player', () => {
    expect(measureFrom(350, [buildOutline('bunker', [8, 12], [200, 220])])).toEqual([]);
  });

  test('leaves out a hazard far to the side', () => {
    expect(measureFrom(0, [buildOutline('water', [60, 90], [200, 220])])).toEqual([]);
  });

  test('calls a bunker behind the green long', () => {
    expect(measureFrom(300, [buildOutline('bunker', [-5, 5], [418, 424])])).toEqual([
      ['bunker', 'long', 118, 124],
    ]);
  });
});
