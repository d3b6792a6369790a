import { createRange } from '../common/index.js';
import { getTeePoint } from '../courses/index.js';
import { createLocalProjection } from '../geometry/index.js';
import { findCourseHole } from '../rounds/index.js';
import { DECIMETERS_PER_METER, getElevationM } from '../terrain/index.js';

const MARGIN_M = 40;

/** Eighteen grids of this size keep a snapshot well below WatchConnectivity's 64 kB a message. */
const CELL_COUNT = 120;

/** Returns the first node, the node spacing and the node count of one axis, in meters. */
function planAxis({ startM, lengthM }, spacingM) {
  const nodeCount = Math.ceil(lengthM / spacingM) + 1;
  return { startM, stepM: lengthM / (nodeCount - 1), nodeCount };
}

function measureExtent(valuesM) {
  const startM = Math.min(...valuesM) - MARGIN_M;
  return { startM, lengthM: Math.max(...valuesM) + MARGIN_M - startM };
}

/** Returns a coarse copy of the part of `terrain` around `points`, in the same format. */
function cropTerrain(terrain, points) {
  const { projectPoint, unprojectPoint } = createLocalProjection(points[0]);
  const xExtent = measureExtent(points.map((point) => projectPoint(point).x));
  const yExtent = measureExtent(points.map((point) => projectPoint(point).y));
  const spacingM = Math.sqrt((xExtent.lengthM * yExtent.lengthM) / CELL_COUNT);
  const columns = planAxis(xExtent, spacingM);
  const rows = planAxis(yExtent, spacingM);
  const getNode = (row, column) =>
    unprojectPoint({
      x: columns.startM + column * columns.stepM,
      y: rows.startM + row * rows.stepM,
    });

  const elevationsDm = createRange(0, rows.nodeCount - 1).flatMap((row) =>
    createRange(0, columns.nodeCount - 1).map((column) => {
      const elevationM = getElevationM(terrain, getNode(row, column));
      return elevationM === null ? null : Math.round(elevationM * DECIMETERS_PER_METER);
    }),
  );
  const { lat: south, lng: west } = getNode(0, 0);

  return {
    south,
    west,
    latStep: getNode(1, 0).lat - south,
    lngStep: getNode(0, 1).lng - west,
    rowCount: rows.nodeCount,
    columnCount: columns.nodeCount,
    elevationsDm,
  };
}

function buildHoleMap(hole, teeSet, terrain) {
  const { greenFront, greenCenter, greenBack } = hole;
  const tee = getTeePoint(hole, teeSet);
  const greenElevationM = getElevationM(terrain, greenCenter);

  return {
    tee,
    greenFront,
    greenCenter,
    greenBack,
    greenElevationM,
    terrain: greenElevationM === null ? null : cropTerrain(terrain, [tee, ...hole.line]),
  };
}

/**
 * Returns what a watch needs to measure each hole of `round`, in playing order, or nulls for a
 * missing or unmapped `course`. In competition mode no elevation leaves the phone.
 */
export function buildHoleMaps(round, course) {
  const terrain = round.isCompetitionMode ? null : course?.terrain;
  return round.holes.map(({ number }) => {
    const hole = course?.hasMap && findCourseHole(course.holes, number);
    return hole ? buildHoleMap(hole, round.teeSet, terrain) : null;
  });
}
