import { sumBy } from '../common/index.js';

export const COUNTBACK_HOLE_COUNTS = [9, 6, 3, 1];

/**
 * Returns the score of `card` over the course's last `holeCount` holes; lower is better. Net play
 * deducts that share of the playing handicap, unrounded, so the score is scaled to an integer.
 */
export function calculateCountbackScore(card, scoringFormat, holeCount) {
  const holes = card.holes.slice(-holeCount);
  if (scoringFormat === 'stableford') {
    return -sumBy(holes, (hole) => hole.stablefordPoints ?? 0);
  }

  const handicap = scoringFormat === 'net' ? (card.playingHandicap ?? 0) : 0;
  return sumBy(holes, (hole) => hole.strokes) * card.holes.length - handicap * holeCount;
}
