import { createLocalProjection } from '@pipit/domain/geometry';
import { bboxClip } from '@turf/bbox-clip';
import simplify from 'simplify-js';
import { calculateBounds, expandBounds, isInsideBounds } from '../bounds.js';
import {
  convertToPoint,
  convertToPosition,
  findNearest,
  isInsideRings,
  measureDistanceToRingsM,
  roundPoint,
} from '../geometry.js';
import { findTeeLine } from './tees.js';

/** Outlines are listed from the bottom layer of a drawing to the top. */
const LAYER_ORDER = ['fairway', 'water', 'tee', 'green', 'bunker'];

const SCENERY_MARGIN_M = 120;
const CLIP_MARGIN_M = 300;
const SIMPLIFY_TOLERANCE_M = 0.15;

/** An area belongs to the nearest hole within `nearestM`, and to every hole within `inPlayM`. */
const REACH_BY_TYPE = {
  bunker: { nearestM: 60, inPlayM: 25 },
  water: { nearestM: 60, inPlayM: 45 },
};
const MAX_FAIRWAY_GAP_M = 25;
const MIN_FAIRWAY_SAMPLE_COUNT = 3;
const MAX_SECOND_GREEN_GAP_M = 35;

function measureDistanceToHoleM(area, hole, maxDistanceM) {
  const bounds = expandBounds(area.bounds, maxDistanceM);
  const samples = hole.samples.filter((point) => isInsideBounds(point, bounds));
  return Math.min(...samples.map((point) => measureDistanceToRingsM(point, area.rings)));
}

function findNearestLine(area, holeIndex, maxDistanceM) {
  const holes = holeIndex.searchBounds(area.bounds, maxDistanceM);
  return findNearest(
    holes,
    (hole) => measureDistanceToHoleM(area, hole, maxDistanceM),
    maxDistanceM,
  )?.line;
}

/** A green at which no line ends is the second green of a hole that ends beside it. */
function findGreenLines(green, holeIndex) {
  const holes = holeIndex.searchBounds(green.bounds, MAX_SECOND_GREEN_GAP_M);
  const lines = holes.filter((hole) => hole.green === green).map((hole) => hole.line);
  const measureGapM = (hole) => measureDistanceToRingsM(hole.line.at(-1), green.rings);
  return lines.length > 0 ? lines : [findNearest(holes, measureGapM, MAX_SECOND_GREEN_GAP_M)?.line];
}

function findFairwayLines(fairway, holeIndex) {
  const lines = holeIndex
    .searchBounds(fairway.bounds)
    .filter(
      (hole) =>
        hole.samples.filter((point) => isInsideRings(point, fairway.rings)).length >=
        MIN_FAIRWAY_SAMPLE_COUNT,
    )
    .map((hole) => hole.line);
  return lines.length > 0 ? lines : [findNearestLine(fairway, holeIndex, MAX_FAIRWAY_GAP_M)];
}

function findHazardLines(hazard, holeIndex) {
  const { nearestM, inPlayM } = REACH_BY_TYPE[hazard.type];
  return holeIndex
    .searchBounds(hazard.bounds, nearestM)
    .map((hole) => ({ line: hole.line, distanceM: measureDistanceToHoleM(hazard, hole, nearestM) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .filter(({ distanceM }, index) => distanceM <= (index === 0 ? nearestM : inPlayM))
    .map(({ line }) => line);
}

/** Each finder returns the lines of the holes, on any course, that an area belongs to. */
const LINE_FINDERS = {
  green: findGreenLines,
  fairway: findFairwayLines,
  tee: (tee, holeIndex) => [findTeeLine(tee, holeIndex)],
  bunker: findHazardLines,
  water: findHazardLines,
};

function clipArea(area, { minX, minY, maxX, maxY }) {
  const { geometry } = bboxClip({ type: 'Polygon', coordinates: area.rings }, [
    minX,
    minY,
    maxX,
    maxY,
  ]);
  const rings = geometry.coordinates;
  return { ...area, rings, bounds: calculateBounds(rings.flat().map(convertToPoint)) };
}

function simplifyRing(ring) {
  const { projectPoint, unprojectPoint } = createLocalProjection(convertToPoint(ring[0]));
  const vertices = ring.map((position) => projectPoint(convertToPoint(position)));
  const keptVertices = simplify(vertices, SIMPLIFY_TOLERANCE_M, true);
  return (keptVertices.length >= 4 ? keptVertices : vertices).map((vertex) =>
    convertToPosition(roundPoint(unprojectPoint(vertex))),
  );
}

/** Returns the outlines on and around the course with `holes`. Scenery has no `holeNumbers`. */
export function buildOutlines(holes, { areaIndex, holeIndex }) {
  const clipBounds = expandBounds(
    calculateBounds(holes.flatMap((hole) => hole.line)),
    CLIP_MARGIN_M,
  );
  const areas = new Set(
    holes.flatMap((hole) => areaIndex.searchBounds(hole.bounds, SCENERY_MARGIN_M)),
  );

  return [...areas]
    .map((area) => (area.type === 'water' ? clipArea(area, clipBounds) : area))
    .filter((area) => area.rings.length > 0)
    .sort(
      (a, b) =>
        LAYER_ORDER.indexOf(a.type) - LAYER_ORDER.indexOf(b.type) || a.bounds.minX - b.bounds.minX,
    )
    .map((area) => {
      const lines = LINE_FINDERS[area.type](area, holeIndex);
      return {
        type: area.type,
        holeNumbers: holes.filter((hole) => lines.includes(hole.line)).map((hole) => hole.number),
        rings: area.rings.map(simplifyRing),
      };
    });
}
