import { calculateDistanceM } from '@pipit/domain/geometry';
import {
  calculateBounds,
  createSpatialIndex,
  findClusters,
  getBoundsCenter,
  isInsideBounds,
} from '../bounds.js';
import { findNearest, isInsideRings } from '../geometry.js';
import { containsName, normalizeName } from '../names.js';

/** Holes, boundaries and name points that are farther apart belong to different facilities. */
const MAX_GAP_M = 300;

const UNNAMED_FACILITY = {
  name: null,
  town: null,
  osmId: null,
  declaredHoleCount: null,
  polygons: [],
};

export function isInsideFacility(point, facility) {
  return facility.polygons.some((rings) => isInsideRings(point, rings.slice(0, 1)));
}

function listCorners({ bounds }) {
  return [
    { lat: bounds.minY, lng: bounds.minX },
    { lat: bounds.maxY, lng: bounds.maxX },
  ];
}

/** A facility can be mapped as several boundaries with one name, or as a boundary and a point. */
function isSameFacility(first, second) {
  const isNamePoint = (point, boundary) =>
    point.polygons.length === 0 &&
    isInsideFacility(getBoundsCenter(point.bounds), boundary) &&
    containsName(boundary.name, point.name);

  return (
    normalizeName(first.name) === normalizeName(second.name) ||
    isNamePoint(first, second) ||
    isNamePoint(second, first)
  );
}

function mergeFacilities(parts) {
  return {
    ...(parts.find((part) => part.polygons.length > 0) ?? parts[0]),
    town: parts.find((part) => part.town)?.town ?? null,
    polygons: parts.flatMap((part) => part.polygons),
    bounds: calculateBounds(parts.flatMap(listCorners)),
  };
}

/** Returns the innermost facility whose boundary holds most of `hole`, or null. */
function findEnclosingFacility(hole, facilityIndex) {
  const candidates = facilityIndex
    .searchBounds(hole.bounds)
    .map((facility) => ({
      facility,
      sampleCount: hole.samples.filter((point) => isInsideFacility(point, facility)).length,
    }))
    .filter(({ sampleCount }) => sampleCount >= hole.samples.length / 2)
    .sort((a, b) => b.sampleCount - a.sampleCount)
    .map(({ facility }) => facility);
  const isInnermost = (facility) =>
    candidates.every(
      (other) =>
        other === facility ||
        !listCorners(other).every((corner) => isInsideBounds(corner, facility.bounds)),
    );

  return candidates.find(isInnermost) ?? candidates[0] ?? null;
}

/**
 * Returns the facility of `hole`. A boundary drawn too wide can enclose a neighbor's hole, which
 * then repeats a number there and fills a gap in the neighbor's routing.
 */
function findRoutedFacility(hole, holeIndex, enclosingFacilities, enclosedHoles) {
  const facility = enclosingFacilities.get(hole);
  const countSameNumber = (other) =>
    enclosedHoles.get(other).filter(({ number }) => number === hole.number).length;
  // A first or tenth tee is near the last green of every course that shares its clubhouse.
  if (!facility || countSameNumber(facility) === 1 || hole.number % 9 === 1) {
    return facility;
  }

  const [tee] = hole.line;
  const previousHoles = holeIndex
    .searchPoint(tee, MAX_GAP_M)
    .filter(({ number }) => number === hole.number - 1);
  const previousHole = findNearest(
    previousHoles,
    ({ line }) => calculateDistanceM(line.at(-1), tee),
    MAX_GAP_M,
  );
  const neighbor = enclosingFacilities.get(previousHole);
  return neighbor && countSameNumber(neighbor) === 0 ? neighbor : facility;
}

/**
 * Returns the facility of adjacent `holes` that no boundary encloses: a neighbor that lacks their
 * numbers, or else a new unnamed facility.
 */
function findAdjacentFacility(holes, facilityIndex, holesByFacility) {
  const bounds = calculateBounds(holes.flatMap((hole) => hole.line));
  const numbers = new Set(holes.map((hole) => hole.number));
  const neighbors = facilityIndex.searchBounds(bounds, MAX_GAP_M);
  const findNeighbor = (isCandidate) =>
    findNearest(
      neighbors.filter(isCandidate),
      (facility) => calculateDistanceM(getBoundsCenter(facility.bounds), getBoundsCenter(bounds)),
      Infinity,
    );

  return (
    findNeighbor((facility) =>
      holesByFacility.get(facility)?.every((hole) => !numbers.has(hole.number)),
    ) ??
    findNeighbor(
      (facility) =>
        !holesByFacility.has(facility) &&
        (facility.polygons.length === 0 ||
          isInsideBounds(getBoundsCenter(facility.bounds), bounds)),
    ) ?? { ...UNNAMED_FACILITY, bounds }
  );
}

/** Returns each named facility with its `holes`, and an unnamed one for each other group of holes. */
export function groupHolesByFacility(holes, holeIndex, mappedFacilities) {
  const namedFacilities = mappedFacilities.filter((facility) => facility.name);
  const facilities = findClusters(namedFacilities, MAX_GAP_M, isSameFacility).map(mergeFacilities);
  const facilityIndex = createSpatialIndex(facilities);

  const enclosingFacilities = new Map(
    holes.map((hole) => [hole, findEnclosingFacility(hole, facilityIndex)]),
  );
  const enclosedHoles = Map.groupBy(holes, (hole) => enclosingFacilities.get(hole));
  const holesByFacility = Map.groupBy(holes, (hole) =>
    findRoutedFacility(hole, holeIndex, enclosingFacilities, enclosedHoles),
  );

  const unenclosedHoles = holesByFacility.get(null) ?? [];
  holesByFacility.delete(null);
  for (const cluster of findClusters(unenclosedHoles, MAX_GAP_M)) {
    const facility = findAdjacentFacility(cluster, facilityIndex, holesByFacility);
    holesByFacility.set(facility, [...(holesByFacility.get(facility) ?? []), ...cluster]);
  }

  return [...new Set([...facilities, ...holesByFacility.keys()])].map((facility) => ({
    ...facility,
    holes: holesByFacility.get(facility) ?? [],
  }));
}
