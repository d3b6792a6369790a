import { expect, test } from 'vitest';
import { measureShot } from '../../caddie/index.js';
import { createRange } from '../../common/index.js';
import { offsetPoint } from '../../geometry/index.js';
import { buildHoleMaps, buildSnapshot, buildWatchRound, measureHole } from '../../watch/index.js';

const NODE_COUNT = 170;

/** Hills 20 m high and about 400 m apart, 1,500 m above sea level. */
const TERRAIN = {
  south: 51.993,
  west: -1.012,
  latStep: 0.00009,
  lngStep: 0.00015,
  rowCount: NODE_COUNT,
  columnCount: NODE_COUNT,
  elevationsDm: createRange(0, NODE_COUNT ** 2 - 1).map((index) =>
    Math.round(
      15_000 +
        100 * Math.sin(Math.floor(index / NODE_COUNT) / 6) * Math.cos((index % NODE_COUNT) / 6),
    ),
  ),
};

/** Returns a 550 m hole. The holes fan out from one point, so their grids take every shape. */
function buildHole(number) {
  const [tee, greenFront, greenCenter, greenBack] = [20, 558, 570, 582].map((distanceM) =>
    offsetPoint({ lat: 52, lng: -1 }, number * 20, distanceM),
  );
  return {
    number,
    par: 5,
    teePoints: [{ teeSet: 'White', ...tee }],
    line: [tee, greenCenter],
    greenFront,
    greenCenter,
    greenBack,
  };
}

const COURSE = { hasMap: true, holes: createRange(1, 18).map(buildHole), terrain: TERRAIN };
const ROUND = {
  id: 'round-1',
  teeSet: 'White',
  isCompetitionMode: false,
  holes: COURSE.holes,
  scores: [],
};

test("the watch's adjusted distance is within 2 m of the phone's along every hole", () => {
  const differencesM = buildHoleMaps(ROUND, COURSE).flatMap((map, index) =>
    createRange(0, 21).map((stepCount) => {
      const point = offsetPoint(map.tee, (index + 1) * 20, stepCount * 25);
      const position = { ...point, accuracyM: 4, timestampMs: 0 };
      const { adjusted } = measureHole(map, { position, isDenied: false, units: 'm', nowMs: 0 });
      return Math.abs(adjusted - measureShot(TERRAIN, point, map.greenCenter).adjustedDistanceM);
    }),
  );

  expect(Math.max(...differencesM)).toBeLessThan(2);
});

test('a snapshot of 18 long holes fits in one WatchConnectivity message', () => {
  const round = buildWatchRound(ROUND, {
    holeMaps: buildHoleMaps(ROUND, COURSE),
    holeNumber: 1,
    holeSelectedAtMs: 0,
  });
  const acknowledgedEntryIds = createRange(1, 100).map(() => crypto.randomUUID());

  expect(JSON.stringify(buildSnapshot({ round, acknowledgedEntryIds })).length).toBeLessThan(
    64_000,
  );
});

test('competition mode sends no elevation', () => {
  const [map] = buildHoleMaps({ ...ROUND, isCompetitionMode: true }, COURSE);

  expect(map).toMatchObject({ greenElevationM: null, terrain: null });
});

test('holes 10 to 18 repeat the maps of a nine-hole course', () => {
  const maps = buildHoleMaps(ROUND, { ...COURSE, holes: COURSE.holes.slice(0, 9) });

  expect(maps[9].greenCenter).toEqual(COURSE.holes[0].greenCenter);
});

test.each([
  ['is not stored', undefined],
  ['has no map', { ...COURSE, hasMap: false }],
])('no hole has a map when the course %s', (description, course) => {
  expect(buildHoleMaps(ROUND, course)).toEqual(Array(18).fill(null));
});
