import {
  buildCard,
  calculateFairwayPercent,
  calculateGreenPercent,
  formatToPar,
  splitIntoNines,
} from '@pipit/domain/rounds';
import { formatDate } from '../../utils/dates.js';
import { formatPercent, joinDetails } from '../../utils/format.js';
import { describeFormatResult } from '../../utils/scoreText.js';

const MAX_HIGHLIGHT_COUNT = 4;
const MIN_HIGHLIGHT_PERCENT = 30;

function describeCount(count, singular) {
  return { isShown: count > 0, value: `${count}`, label: count === 1 ? singular : `${singular}s` };
}

function describePercent(percent, label) {
  return { isShown: percent >= MIN_HIGHLIGHT_PERCENT, value: formatPercent(percent), label };
}

/** Returns the round's best figures as `{ value, label }`, leaving out low and incomplete ones. */
function listHighlights({ holes, totals }) {
  const holedOutHoles = holes.filter((hole) => hole.strokes !== null && !hole.isPickedUp);
  const countScores = (toPar) =>
    holedOutHoles.filter(({ strokes, par }) => strokes > 1 && strokes - par === toPar).length;

  return [
    describeCount(holedOutHoles.filter((hole) => hole.strokes === 1).length, 'Ace'),
    describeCount(countScores(-3), 'Double eagle'),
    describeCount(countScores(-2), 'Eagle'),
    describeCount(countScores(-1), 'Birdie'),
    describeCount(countScores(0), 'Par'),
    describeCount(totals.puttedHoleCount === holes.length ? totals.putts : 0, 'Putt'),
    describePercent(calculateFairwayPercent(totals), 'Fairways'),
    describePercent(calculateGreenPercent(totals), 'Greens'),
  ]
    .filter(({ isShown }) => isShown)
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .map(({ value, label }) => ({ value, label }));
}

/** Returns everything that a frame can print about a finished `round`. */
export function buildCardContent(round, playerName) {
  const card = buildCard(round);

  return {
    playerName,
    courseName: round.courseName,
    strokes: card.totals.strokes,
    toPar: formatToPar(card.totals.toPar),
    details: joinDetails(
      describeFormatResult(card.totals, round.scoringFormat),
      round.holeCount === 9 && '9 holes',
      formatDate(round.startedAt, 'MMM d, yyyy'),
    ),
    nines: splitIntoNines(card.holes),
    highlights: listHighlights(card),
  };
}
