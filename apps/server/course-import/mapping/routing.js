import { createRange, hasUniqueValues } from '@pipit/domain/common';
import { calculateDistanceM, calculatePathLengthM } from '@pipit/domain/geometry';
import { buildNameKey } from '../names.js';

/** Two routings whose walks differ by less than this cannot be told apart. */
const MIN_WALK_DIFFERENCE_M = 30;
const MAX_WALK_M = 800;

/** Evidence other than distance, as the length of walk that it outweighs. */
const LAYOUT_NAME_WEIGHT_M = 5000;
const NUMBER_GAP_WEIGHT_M = 500;
const CHARACTER_WEIGHT_M = 200;

const MIN_AFFIX_HOLE_COUNT = 5;
const MAX_SHORT_HOLE_LENGTH_M = 230;
const MAX_ALTERNATE_TEE_GAP_M = 120;
const MAX_ALTERNATE_GREEN_GAP_M = 45;

/** Returns 1 when both holes name one layout, -1 when they name different ones, and otherwise 0. */
function compareLayoutNames(first, second) {
  if (!first.layoutName || !second.layoutName) {
    return 0;
  }
  return buildNameKey(first.layoutName) === buildNameKey(second.layoutName) ? 1 : -1;
}

/** Keeps the longest line of a hole that is drawn once for each of its tees or greens. */
function removeAlternateLines(holes) {
  const isAlternate = (first, second) =>
    first.number === second.number &&
    compareLayoutNames(first, second) >= 0 &&
    calculateDistanceM(first.line[0], second.line[0]) < MAX_ALTERNATE_TEE_GAP_M &&
    calculateDistanceM(first.line.at(-1), second.line.at(-1)) < MAX_ALTERNATE_GREEN_GAP_M;

  return holes
    .toSorted(
      (a, b) => a.number - b.number || calculatePathLengthM(b.line) - calculatePathLengthM(a.line),
    )
    .filter(
      (hole, index, sortedHoles) =>
        !sortedHoles.slice(0, index).some((other) => isAlternate(hole, other)),
    );
}

function measureWalkM(previousHole, hole) {
  return calculateDistanceM(previousHole.line.at(-1), hole.line[0]);
}

/** Returns whether every one of `holes` has the length of a par 3. */
export function isShortCourse(holes) {
  return holes.every((hole) => calculatePathLengthM(hole.line) <= MAX_SHORT_HOLE_LENGTH_M);
}

/** Returns the cost of playing `hole` next on `route`. Leaving either unpaired costs nothing. */
function calculateCostM({ holes }, hole) {
  const previousHole = holes.at(-1);
  if (!previousHole || !hole) {
    return 0;
  }

  // Every ninth green is near the clubhouse, so the walk alone does not show which nine continues.
  const isStrokeIndexRepeated =
    hole.strokeIndex !== null && holes.some((other) => other.strokeIndex === hole.strokeIndex);
  const isOtherCharacter =
    hole.number === 10 &&
    (isStrokeIndexRepeated || (isShortCourse(holes) && !isShortCourse([hole])));
  return (
    measureWalkM(previousHole, hole) -
    compareLayoutNames(previousHole, hole) * LAYOUT_NAME_WEIGHT_M +
    (hole.number > previousHole.number + 1 ? NUMBER_GAP_WEIGHT_M : 0) +
    (isOtherCharacter ? CHARACTER_WEIGHT_M : 0)
  );
}

/** Returns `routes` extended by `holes`, which share one number, at the least total cost. */
function extendRoutes(previousRoutes, holes) {
  const indexes = createRange(0, Math.max(previousRoutes.length, holes.length) - 1);
  const routes = indexes.map(
    (index) => previousRoutes[index] ?? { holes: [], ambiguousNumber: null },
  );
  const nextHoles = indexes.map((index) => holes[index]);
  const indexPairs = indexes.flatMap((first) =>
    indexes.slice(first + 1).map((second) => [first, second]),
  );
  const calculateSwapCostM = ([first, second]) =>
    calculateCostM(routes[first], nextHoles[second]) +
    calculateCostM(routes[second], nextHoles[first]) -
    (calculateCostM(routes[first], nextHoles[first]) +
      calculateCostM(routes[second], nextHoles[second]));
  const findImprovingSwap = () => indexPairs.find((pair) => calculateSwapCostM(pair) < 0);

  for (let swap = findImprovingSwap(); swap; swap = findImprovingSwap()) {
    const [first, second] = swap;
    [nextHoles[first], nextHoles[second]] = [nextHoles[second], nextHoles[first]];
  }

  const ambiguousIndexes = indexPairs
    .filter((pair) => pair.some((index) => nextHoles[index]))
    .filter((pair) => pair.some((index) => previousRoutes[index]))
    .filter((pair) => calculateSwapCostM(pair) < MIN_WALK_DIFFERENCE_M)
    .flat();
  return routes.map((route, index) => {
    const hole = nextHoles[index];
    const isAmbiguous =
      ambiguousIndexes.includes(index) || calculateCostM(route, hole) > MAX_WALK_M;
    return {
      holes: hole ? [...route.holes, hole] : route.holes,
      ambiguousNumber: route.ambiguousNumber ?? (isAmbiguous ? holes[0].number : null),
    };
  });
}

/** Affixes name layouts only when several recur: "North 3" and "South 3", but not "Hål 3" alone. */
function inferLayoutNames(holes) {
  const affixes = [...Map.groupBy(holes, (hole) => hole.numberAffix)]
    .filter(([affix, group]) => affix && group.length >= MIN_AFFIX_HOLE_COUNT)
    .map(([affix]) => affix);
  return holes.map((hole) =>
    affixes.length > 1 && affixes.includes(hole.numberAffix)
      ? { ...hole, layoutName: hole.layoutName ?? hole.numberAffix }
      : hole,
  );
}

/**
 * Separates one facility's holes into routes, `{ holes, ambiguousNumber }`. Holes that share a
 * number are told apart by layout name, then by the walk from each green to the next tee.
 * `ambiguousNumber` is the first number at which that fails, or null.
 */
export function findRoutes(facilityHoles) {
  const holes = removeAlternateLines(inferLayoutNames(facilityHoles));
  if (hasUniqueValues(holes, (hole) => hole.number)) {
    return [{ holes, ambiguousNumber: null }];
  }
  return [...Map.groupBy(holes, (hole) => hole.number).values()].reduce(extendRoutes, []);
}
