import { sumBy } from '../common/index.js';
import { rankHolesByStrokeIndex } from './holes.js';

const STANDARD_SLOPE_RATING = 113;

/** Divides two integers and rounds halves up. Floating point would put 45 × 0.7 below 31.5. */
function divideAndRound(dividend, divisor) {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/**
 * Returns the strokes that a player receives over a round:
 * (index × slope ÷ 113 + rating − par) × allowance, rounded once. Nine holes use half the index.
 * `courseRating` and `par` are those of the holes played. The defaults describe an unrated tee.
 */
export function calculatePlayingHandicap({
  handicapIndex,
  holeCount,
  par,
  courseRating = par,
  slopeRating = STANDARD_SLOPE_RATING,
  allowancePercent = 100,
}) {
  const indexTenths = divideAndRound(Math.round(handicapIndex * 10) * holeCount, 18);
  const ratingOverParHundredths = Math.round((courseRating - par) * 100);
  const scaledCourseHandicap =
    indexTenths * 10 * slopeRating + ratingOverParHundredths * STANDARD_SLOPE_RATING;

  return divideAndRound(scaledCourseHandicap * allowancePercent, STANDARD_SLOPE_RATING * 100 * 100);
}

/** Returns the playing handicap in `round` of a player whose typed-in index is `handicap`. */
export function calculateRoundHandicap(round, handicap) {
  if (handicap === null) {
    return null;
  }

  return calculatePlayingHandicap({
    ...round.teeRating,
    handicapIndex: handicap,
    holeCount: round.holes.length,
    par: sumBy(round.holes, (hole) => hole.par),
    allowancePercent: round.allowancePercent,
  });
}

/**
 * Returns the rating and slope of `teeSetName` over `roundHoles`, or null for an unrated tee.
 * A tee is rated over the whole course, so its difference from par is scaled to the holes played.
 */
export function calculateTeeRating(course, teeSetName, roundHoles) {
  const teeSet = course.teeSets.find(({ name }) => name === teeSetName);
  if (!teeSet?.courseRating || !teeSet.slopeRating || course.holes.length === 0) {
    return null;
  }

  const ratingOverPar = teeSet.courseRating - sumBy(course.holes, (hole) => hole.par);
  const courseRating =
    sumBy(roundHoles, (hole) => hole.par) +
    (ratingOverPar * roundHoles.length) / course.holes.length;
  return { courseRating: Math.round(courseRating * 100) / 100, slopeRating: teeSet.slopeRating };
}

/**
 * Returns the strokes received on each of `holes`, hardest holes first. A negative
 * `playingHandicap` gives strokes back, easiest holes first.
 */
export function allocateStrokes(playingHandicap, holes) {
  const ranks = rankHolesByStrokeIndex(holes);
  const strokesPerHole = Math.floor(playingHandicap / holes.length);
  const extraStrokeCount = playingHandicap - strokesPerHole * holes.length;

  return holes.map((hole) => strokesPerHole + (ranks.get(hole.number) <= extraStrokeCount ? 1 : 0));
}

/** Returns 2 points for a net par, one more for each stroke better, and never fewer than 0. */
export function calculateStablefordPoints({ par, netStrokes }) {
  return netStrokes === null ? 0 : Math.max(0, 2 + par - netStrokes);
}
