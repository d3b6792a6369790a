import { hasStrokeIndexes } from '../courses/index.js';
import { allocateStrokes, calculateRoundHandicap, calculateStablefordPoints } from './handicap.js';
import { EMPTY_SCORE } from './scores.js';
import { calculateTotals } from './totals.js';

function buildCardHole({ number, par, strokeIndex }, score, strokesReceived) {
  const { strokes, putts, teeResult, obCount, isPickedUp } = score;
  const netStrokes = strokes === null ? null : strokes - strokesReceived;
  const points = isPickedUp ? 0 : calculateStablefordPoints({ par, netStrokes });

  return {
    number,
    par,
    strokeIndex,
    strokesReceived,
    strokes,
    putts,
    teeResult,
    obCount,
    isPickedUp,
    netStrokes,
    stablefordPoints: strokes === null ? null : points,
  };
}

/**
 * Returns one player's card: `{ playingHandicap, holes, totals }`, with holes in playing order.
 * `player` has `handicap` and `scores`: it is a guest, or by default the round's owner.
 * Every screen, statistic and leaderboard derives its figures from this function.
 */
export function buildCard(round, player = round) {
  const playingHandicap = hasStrokeIndexes(round.holes)
    ? calculateRoundHandicap(round, player.handicap)
    : null;
  const allocation = allocateStrokes(playingHandicap ?? 0, round.holes);
  const scoresByHole = new Map(player.scores.map((score) => [score.holeNumber, score]));
  const holes = round.holes.map((hole, index) =>
    buildCardHole(hole, scoresByHole.get(hole.number) ?? EMPTY_SCORE, allocation[index]),
  );

  return { playingHandicap, holes, totals: calculateTotals(holes) };
}

/** Returns the numbers of the holes of `card` that have no strokes, in playing order. */
export function listUnscoredHoleNumbers(card) {
  return card.holes.filter((hole) => hole.strokes === null).map((hole) => hole.number);
}
