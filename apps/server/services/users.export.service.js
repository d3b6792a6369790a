import { buildCard } from '@pipit/domain/rounds';
import { formatCsv } from '../lib/csv.js';
import { listIdentities } from './identities.service.js';
import { loadRounds } from './rounds.read.service.js';
import { getUser } from './users.service.js';

const EXPORTS_BY_USER = { name: 'exports-by-user', attemptCount: 30, windowSeconds: 3600 };

/** The header and the value of each column of the rounds CSV. */
const CSV_COLUMNS = {
  'Round ID': ({ round }) => round.id,
  'Started at (UTC)': ({ round }) => round.startedAt,
  Course: ({ round }) => round.courseName,
  Tees: ({ round }) => round.teeSet,
  Format: ({ round }) => round.scoringFormat,
  Status: ({ round }) => round.status,
  Handicap: ({ round }) => round.handicap,
  Hole: ({ hole }) => hole.number,
  Par: ({ hole }) => hole.par,
  'Stroke index': ({ hole }) => hole.strokeIndex,
  Strokes: ({ hole }) => hole.strokes,
  Putts: ({ hole }) => hole.putts,
  'Tee result': ({ hole }) => hole.teeResult,
  OB: ({ hole }) => hole.obCount,
  'Picked up': ({ hole }) => (hole.isPickedUp ? 'yes' : null),
  'Net strokes': ({ hole }) => hole.netStrokes,
  'Stableford points': ({ hole }) => hole.stablefordPoints,
};

async function loadUserRounds(database, userId) {
  const rows = await database.queryRows('SELECT id FROM rounds WHERE user_id = $1', [userId]);
  return loadRounds(
    database,
    rows.map((row) => row.id),
  );
}

/** Returns everything that is stored about `userId`, except secrets and the bytes of media files. */
export async function exportUserData({ database, rateLimiter }, userId) {
  await rateLimiter.consumeAttempt(EXPORTS_BY_USER, userId);

  return {
    exportedAt: new Date().toISOString(),
    user: await getUser({ database }, userId),
    identities: await listIdentities({ database }, userId),
    rounds: await loadUserRounds(database, userId),
  };
}

/** Returns the user's own cards as CSV, one row a hole, oldest round first. */
export async function exportRoundsCsv({ database, rateLimiter }, userId) {
  await rateLimiter.consumeAttempt(EXPORTS_BY_USER, userId);

  const valueGetters = Object.values(CSV_COLUMNS);
  const rows = (await loadUserRounds(database, userId)).flatMap((round) =>
    buildCard(round).holes.map((hole) => valueGetters.map((getValue) => getValue({ round, hole }))),
  );
  return formatCsv([Object.keys(CSV_COLUMNS), ...rows]);
}
