import { calculateLiveScore } from '@pipit/domain/events';
import { formatToPar, usesHandicap } from '@pipit/domain/rounds';
import { joinDetails, SCORING_FORMAT_LABELS } from '../../utils/format.js';

/** The heading of the leaderboard's score column in each scoring format. */
export const SCORE_LABELS = { stroke: 'To par', net: 'Net', stableford: 'Points' };

const MAX_TITLE_LENGTH = 18;

/** Returns the `Text` variant in which an event's name fits a hero. */
export function getNameVariant({ name }) {
  return name.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
}

export function describeHoles({ holes }) {
  if (holes.length === 18) {
    return '18 holes';
  }
  return `Holes ${holes[0].number} to ${holes.at(-1).number}`;
}

/** Returns "Stroke play" or "Stableford · 95% of handicap". */
export function describeFormat({ scoringFormat, allowancePercent }) {
  return joinDetails(
    SCORING_FORMAT_LABELS[scoringFormat],
    usesHandicap(scoringFormat) && `${allowancePercent}% of handicap`,
  );
}

export function describeAttendance({ playerCount, galleryCount }) {
  return joinDetails(`${playerCount} playing`, galleryCount > 0 && `${galleryCount} watching`);
}

/** Returns "last 6 holes" or "last hole", or null for a row that countback did not place. */
export function describeCountback({ countbackHoleCount }) {
  if (!countbackHoleCount) {
    return null;
  }
  return countbackHoleCount === 1 ? 'last hole' : `last ${countbackHoleCount} holes`;
}

/** Returns the notes below a name on the leaderboard: "Guest · Countback, last 9 holes". */
export function describeRowNotes(row) {
  return joinDetails(
    row.isGuest && 'Guest',
    row.countbackHoleCount && `Countback, ${describeCountback(row)}`,
  );
}

/** Returns the figure in a row's score column: to par, net to par or points. */
export function formatRowScore(row, scoringFormat) {
  if (row.rank === null) {
    return '–';
  }
  return scoringFormat === 'stableford'
    ? String(row.stablefordPoints)
    : formatToPar(calculateLiveScore(row, scoringFormat));
}
