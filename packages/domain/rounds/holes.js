import { createRange } from '../common/index.js';
import { hasStrokeIndexes } from '../courses/index.js';

/** Returns the hole numbers of a round in playing order, wrapping from 18 to 1. */
export function listHoleNumbers(startHole, holeCount) {
  return createRange(0, holeCount - 1).map((offset) => ((startHole - 1 + offset) % 18) + 1);
}

/** Returns a map from hole number to difficulty rank among `holes`, where 1 is the hardest. */
export function rankHolesByStrokeIndex(holes) {
  const sortedHoles = [...holes].sort(
    (a, b) => a.strokeIndex - b.strokeIndex || a.number - b.number,
  );
  return new Map(sortedHoles.map((hole, index) => [hole.number, index + 1]));
}

/** Returns the course hole played as `holeNumber`. Holes 10 to 18 repeat a nine-hole course. */
export function findCourseHole(courseHoles, holeNumber) {
  const findHole = (number) => courseHoles.find((hole) => hole.number === number);
  return findHole(holeNumber) ?? (courseHoles.length === 9 ? findHole(holeNumber - 9) : undefined);
}

/**
 * Returns a round's own copy of pars and stroke indexes in playing order, or null when
 * `courseHoles` lacks a hole of the round. A nine played twice gets stroke indexes 1 to 18: odd on
 * the first loop and even on the second.
 */
export function buildRoundHoles(courseHoles, { startHole, holeCount }) {
  const holeNumbers = listHoleNumbers(startHole, holeCount);
  if (!holeNumbers.every((number) => findCourseHole(courseHoles, number))) {
    return null;
  }

  const holes = holeNumbers.map((number) => {
    const { par, strokeIndex } = findCourseHole(courseHoles, number);
    return { number, par, strokeIndex };
  });
  if (holeCount <= courseHoles.length || !hasStrokeIndexes(holes)) {
    return holes;
  }

  const ranks = rankHolesByStrokeIndex(holes);
  return holes.map((hole) => ({ ...hole, strokeIndex: ranks.get(hole.number) }));
}

/** Returns `holes`, which are in playing order, as one or two groups of nine. */
export function splitIntoNines(holes) {
  return [holes.slice(0, 9), holes.slice(9)].filter((nine) => nine.length > 0);
}
