import { clampNumber } from '@pipit/domain/common';
import { calculateBearingDeg, createLocalProjection } from '@pipit/domain/geometry';
import {
  calculateBounds,
  expandBounds,
  isInsideBounds,
} from '@pipit/server/course-import/bounds.js';
import Chance from 'chance';
import { parsePath } from './courseFiles.js';
import { createWave } from './shapes.js';

const COVERAGE_RADIUS_M = 1600;

/** The plane of a ramp extends past its stated length, so that interpolation on it is exact. */
const RAMP_MARGIN_M = 30;
const RAMP_BLEND_M = 160;

function createHills({ name, clubhouse, terrain }) {
  const chance = new Chance(name);
  const [getFirstWave, getSecondWave] = [
    createWave(chance, [1, 2.3]),
    createWave(chance, [1.3, 2.9]),
  ];
  const { projectPoint } = createLocalProjection(clubhouse, 25);

  return (point) => {
    const { x, y } = projectPoint(point);
    const height = getFirstWave(x / terrain.hillWidthM) + getSecondWave(y / terrain.hillWidthM);
    return terrain.baseM + (terrain.reliefM * height) / 2;
  };
}

/** Blends into `getGroundM` a constant `gradient` over the last `lengthM` of one hole. */
function addRamp(design, getGroundM) {
  const { holeNumber, lengthM, gradient } = design.terrain.ramp;
  const [, , path] = design.holes[holeNumber - 1];
  const [approach, green] = parsePath(design, path).slice(-2);
  const { projectPoint, unprojectPoint } = createLocalProjection(
    green,
    calculateBearingDeg(approach, green),
  );
  const middleM = getGroundM(unprojectPoint({ x: 0, y: -lengthM / 2 }));

  return (point) => {
    const { x, y } = projectPoint(point);
    const distanceM = Math.hypot(x, y - clampNumber(y, -lengthM, 0));
    const groundWeight = clampNumber((distanceM - RAMP_MARGIN_M) / RAMP_BLEND_M, 0, 1);
    const rampM =
      middleM + gradient * (clampNumber(y, -lengthM - RAMP_MARGIN_M, RAMP_MARGIN_M) + lengthM / 2);
    return rampM + groundWeight * (getGroundM(point) - rampM);
  };
}

/** Returns the rolling ground of a course `design` as a source for `importTerrain`. */
export function createTerrainSource(design) {
  const bounds = expandBounds(calculateBounds([design.clubhouse]), COVERAGE_RADIUS_M);
  const getHillsM = createHills(design);
  const getGroundM = design.terrain.ramp ? addRamp(design, getHillsM) : getHillsM;

  return {
    bounds,
    readElevationsM: async (points) =>
      points.map((point) => (isInsideBounds(point, bounds) ? getGroundM(point) : null)),
  };
}
