import { buildLeaderboardRows, formatRank, listRoundParticipants } from '../../events/index.js';
import { buildRound } from '../rounds/builders.js';

/** Returns 18 pars, except for the strokes that `strokesByHoleNumber` gives. */
export function buildFullCard(strokesByHoleNumber = {}) {
  return Array.from({ length: 18 }, (_, index) => strokesByHoleNumber[index + 1] ?? 4);
}

export function buildParticipant(displayName, strokesByHole, roundFields = {}) {
  const scores = strokesByHole.map((strokes) => ({ strokes }));
  const [participant] = listRoundParticipants(buildRound({ scores, guests: [], ...roundFields }));
  return { ...participant, participantId: displayName, userId: displayName, displayName };
}

export function buildRows(participants, eventFields = {}) {
  return buildLeaderboardRows(
    { status: 'open', scoringFormat: 'stroke', ...eventFields },
    participants,
  );
}

/** Returns the leaderboard as lines such as "T1 Ana". */
export function listPositions(participants, eventFields) {
  return buildRows(participants, eventFields).map((row) => `${formatRank(row)} ${row.displayName}`);
}
