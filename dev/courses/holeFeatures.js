import { createRange, sumBy } from '@pipit/domain/common';
import { calculatePathLengthM, offsetPoint } from '@pipit/domain/geometry';
import { locateAlongLine, sampleLine } from '@pipit/server/course-import/geometry.js';
import { buildAreaFeature, buildLineFeature, buildShapeFeature } from './geojson.js';
import { bendIntoKidney, buildBlob, buildRoundedBox, createWave, smoothPath } from './shapes.js';

const SIDE_SIGNS = { L: -1, R: 1 };
const FAIRWAY_HALF_WIDTH_M = 19;
const FAIRWAY_STEP_COUNT = 70;
const DEGREES_PER_CLOCK_HOUR = 30;

function locateBeside(line, distanceM, offsetM) {
  const { point, bearingDeg } = locateAlongLine(line, distanceM);
  return { point: offsetPoint(point, bearingDeg + 90, offsetM), bearingDeg };
}

/** Parses "L230 R255 G4": fairway bunkers by side and meters, greenside ones by clock hour. */
function parseBunkers(text) {
  const codes = text
    .split(' ')
    .map((code) => ({ side: SIDE_SIGNS[code[0]], value: Number(code.slice(1)) }));
  return {
    fairwayBunkers: codes
      .filter(({ side }) => side)
      .map(({ side, value }) => ({ side, distanceM: value })),
    clockHours: codes.filter(({ side }) => !side).map(({ value }) => value),
  };
}

function buildTees({ chance, teeSets }, { line, par }) {
  const spacingM = par === 3 ? 15 : 21;
  return teeSets.map(({ name }, index) => {
    const offsetM = index === 0 ? 0 : chance.floating({ min: -5, max: 5 });
    return buildShapeFeature(
      { golf: 'tee', tee: name.toLowerCase() },
      locateBeside(line, index * spacingM, offsetM),
      buildRoundedBox(8, spacingM * 0.65),
    );
  });
}

/** The fairway meanders, narrows beside each bunker and toward the green, and has round ends. */
function buildFairway({ chance }, { curve, fairwayBunkers }, [startM, endM]) {
  const curveLengthM = calculatePathLengthM(curve);
  const getDrift = createWave(chance, [1, 1.7]);

  const [leftEdge, rightEdge] = Object.values(SIDE_SIGNS).map((side) => {
    const getVariation = createWave(chance, [1.6, 2.9]);
    const bunkers = fairwayBunkers.filter((bunker) => bunker.side === side);

    return createRange(1, FAIRWAY_STEP_COUNT - 1).map((step) => {
      const distanceM =
        startM + ((endM - startM) * (1 - Math.cos((Math.PI * step) / FAIRWAY_STEP_COUNT))) / 2;
      const taper = Math.min(1, 0.45 + (curveLengthM - distanceM) / 170);
      const endFraction = Math.min(1, (distanceM - startM) / 24, (endM - distanceM) / 14);
      const pinchM = sumBy(
        bunkers,
        (bunker) => 7 * Math.exp(-(((distanceM - bunker.distanceM) / 22) ** 2)),
      );
      const halfWidthM =
        (FAIRWAY_HALF_WIDTH_M + 4 * getVariation(distanceM / 55) - Math.min(pinchM, 8)) *
        Math.sqrt(1 - (1 - endFraction) ** 2);
      return locateBeside(
        curve,
        distanceM,
        taper * (4 * getDrift(distanceM / 55) + side * halfWidthM),
      ).point;
    });
  });
  return buildAreaFeature({ golf: 'fairway' }, [...rightEdge, ...leftEdge.reverse()]);
}

function buildBunkers({ chance, hasPotBunkers }, { curve, green, fairwayBunkers, clockHours }) {
  function buildBunker(location, widthM, typicalLengthM, side) {
    const lengthM = hasPotBunkers
      ? widthM
      : typicalLengthM * chance.floating({ min: 0.8, max: 1.15 });
    const vertices = buildBlob(chance, { widthM, lengthM, roughness: 0.15 });
    return buildShapeFeature(
      { golf: 'bunker' },
      location,
      hasPotBunkers ? vertices : bendIntoKidney(vertices, lengthM, side),
    );
  }

  return [
    ...fairwayBunkers.map(({ side, distanceM }) =>
      buildBunker(locateBeside(curve, distanceM, side * 21), 10, 25, side),
    ),
    ...clockHours.map((hour) => {
      const bearingDeg = green.bearingDeg + hour * DEGREES_PER_CLOCK_HOUR;
      const distanceM = 21 + 4 * Math.abs(Math.cos((Math.PI * hour) / 6));
      return buildBunker(
        { point: offsetPoint(green.point, bearingDeg, distanceM), bearingDeg: bearingDeg + 90 },
        8,
        19,
        SIDE_SIGNS.R,
      );
    }),
  ];
}

/**
 * Returns the GeoJSON features of one hole of `course`. `fairwayGap` is the range of meters from
 * the back tee in which a creek interrupts the fairway.
 */
export function buildHoleFeatures(course, { number, par, strokeIndex, line, bunkers, fairwayGap }) {
  const curve = smoothPath(sampleLine(line, 90), 4);
  const green = locateAlongLine(line, calculatePathLengthM(line));
  const hole = { par, line, curve, green, ...parseBunkers(bunkers) };

  const endM = calculatePathLengthM(curve) - 6;
  const startM = par === 3 ? endM - 46 : course.chance.integer({ min: 110, max: 135 });
  const fairwayRanges = fairwayGap
    ? [
        [startM, fairwayGap[0]],
        [fairwayGap[1], endM],
      ]
    : [[startM, endM]];
  const greenBearingDeg = green.bearingDeg + course.chance.integer({ min: -30, max: 30 });

  return [
    buildLineFeature({ golf: 'hole', ref: number, par, handicap: strokeIndex }, line),
    buildShapeFeature(
      { golf: 'green' },
      { point: green.point, bearingDeg: greenBearingDeg },
      buildBlob(course.chance, { widthM: 24, lengthM: 32, roughness: 0.16 }),
    ),
    ...buildTees(course, hole),
    ...fairwayRanges.map((range) => buildFairway(course, hole, range)),
    ...buildBunkers(course, hole),
  ];
}
