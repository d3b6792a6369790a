import { formatRank } from '@pipit/domain/events';
import { formatCsv } from '../lib/csv.js';
import { ConflictError } from '../lib/errors.js';
import { getMemberStandings } from './events.leaderboard.service.js';

const HANDICAP_COLUMN = ['Playing handicap', (row, card) => card.playingHandicap];

/** The `[header, getValue]` columns that each scoring format adds. */
const FORMAT_COLUMNS = {
  stroke: [],
  net: [
    HANDICAP_COLUMN,
    ['Net', (row, card) => card.totals.netStrokes],
    ['Net to par', (row) => row.netToPar],
  ],
  stableford: [HANDICAP_COLUMN, ['Points', (row) => row.stablefordPoints]],
};

function listColumns({ scoringFormat, holes }) {
  return [
    ['Position', formatRank],
    ['Player', (row) => row.displayName],
    ['Guest', (row) => (row.isGuest ? 'Yes' : 'No')],
    ['Holes played', (row) => row.playedHoleCount],
    ['Gross', (row, card) => card.totals.strokes],
    ['To par', (row) => row.toPar],
    ...FORMAT_COLUMNS[scoringFormat],
    ['Countback', (row) => row.countbackHoleCount && `Last ${row.countbackHoleCount}`],
    ...holes.map(({ number }, index) => [
      `Hole ${number}`,
      (row, card) => card.holes[index].strokes,
    ]),
  ];
}

/** Returns the final result of a closed event as a CSV file, one line for each card. */
export async function exportEventResult(dependencies, userId, eventId) {
  const { event, participants, rows } = await getMemberStandings(dependencies, userId, eventId);
  if (event.status !== 'closed') {
    throw new ConflictError('EVENT_OPEN', `Event ${eventId} has no result until it is closed`);
  }

  const columns = listColumns(event);
  const cardsById = new Map(participants.map(({ participantId, card }) => [participantId, card]));
  return formatCsv([
    columns.map(([header]) => header),
    ...rows.map((row) =>
      columns.map(([, getValue]) => getValue(row, cardsById.get(row.participantId))),
    ),
  ]);
}
