import { formatToPar } from '@pipit/domain/rounds';
import { formatCount } from './format.js';

const SCORE_NAMES = {
  '-2': 'Eagle',
  '-1': 'Birdie',
  0: 'Par',
  1: 'Bogey',
  2: 'Double',
  3: 'Triple',
};

/** The card hole fields that each scoring format adds to a scorecard grid. */
export const FORMAT_FIELDS = { stroke: [], net: ['netStrokes'], stableford: ['stablefordPoints'] };

export function getScoreName(strokes, par) {
  return strokes === 1 ? 'Ace' : (SCORE_NAMES[strokes - par] ?? formatToPar(strokes - par));
}

/** Returns "Gets 1 stroke", "Gives 1 stroke", or null for none. */
export function describeStrokesReceived(strokesReceived) {
  if (strokesReceived === 0) {
    return null;
  }
  return `${strokesReceived > 0 ? 'Gets' : 'Gives'} ${formatCount(Math.abs(strokesReceived), 'stroke')}`;
}

/** Returns "Net −1" or "36 pts", or null in stroke play and before the first score. */
export function describeFormatResult(totals, scoringFormat) {
  if (scoringFormat === 'stroke' || totals.playedHoleCount === 0) {
    return null;
  }
  return scoringFormat === 'net'
    ? `Net ${formatToPar(totals.netToPar)}`
    : formatCount(totals.stablefordPoints, 'pt');
}

export function describeAbandonment(round) {
  return `An abandoned round stays in your history but is left out of your stats${round.eventId ? ', and shows as withdrawn on the leaderboard' : ''}.`;
}
