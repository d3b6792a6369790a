import { createRange } from '../../common/index.js';
import { EMPTY_SCORE } from '../../rounds/index.js';

/** Returns `holeCount` par 4 holes whose stroke index equals their number. */
export function buildHoles(holeCount = 18) {
  return createRange(1, holeCount).map((number) => ({ number, par: 4, strokeIndex: number }));
}

/** Returns a round in which `scores[0]` is the score of hole 1, and so on. */
export function buildRound({ scores = [], ...fields } = {}) {
  return {
    holes: buildHoles(),
    handicap: null,
    teeRating: null,
    allowancePercent: 100,
    guests: [],
    scores: scores.map((score, index) => ({ ...EMPTY_SCORE, holeNumber: index + 1, ...score })),
    ...fields,
  };
}
