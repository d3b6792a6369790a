import { buildCard } from '@pipit/domain/rounds';
import { formatCsv } from '../lib/csv.js';
import { exportUserBookings } from './bookings.export.service.js';
import { exportUserEvents } from './events.account.service.js';
import { listIdentities } from './identities.service.js';
import { loadRounds } from './rounds.read.service.js';
import { exportUserShots } from './shots.export.service.js';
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

async function exportUserCourses(database, userId) {
  const courses = await database.queryRows(
    `SELECT id, name, lat, lng,
            (SELECT json_agg(
               json_build_object('number', number, 'par', par, 'strokeIndex', stroke_index)
               ORDER BY number
             ) FROM course_holes WHERE course_id = courses.id) AS holes
     FROM courses WHERE author_id = $1 ORDER BY name, id`,
    [userId],
  );
  const scorecards = await database.queryRows(
    `SELECT course_id AS "courseId", holes
     FROM player_scorecards WHERE user_id = $1 ORDER BY course_id`,
    [userId],
  );
  return { courses, scorecards };
}

async function exportUserMedia(database, userId) {
  const swings = await database.queryRows(
    `SELECT id, status, created_at AS "createdAt", camera_view AS "cameraView", handedness, tempo,
            phases, CASE WHEN video IS NOT NULL THEN format('/swings/%s/video', id) END AS "videoPath"
     FROM swings WHERE user_id = $1 ORDER BY created_at, id`,
    [userId],
  );
  const photoCards = await database.queryRows(
    `SELECT id, round_id AS "roundId", frame_id AS "frameId", created_at AS "createdAt",
            format('/photo-cards/%s/image', id) AS "imagePath"
     FROM photo_cards WHERE round_id IN (SELECT id FROM rounds WHERE user_id = $1)
     ORDER BY created_at, id`,
    [userId],
  );
  return { swings, photoCards };
}

/** Returns everything that is stored about `userId`, except secrets and the bytes of media files. */
export async function exportUserData({ database, rateLimiter }, userId) {
  await rateLimiter.consumeAttempt(EXPORTS_BY_USER, userId);

  return {
    exportedAt: new Date().toISOString(),
    user: await getUser({ database }, userId),
    identities: await listIdentities({ database }, userId),
    rounds: await loadUserRounds(database, userId),
    ...(await exportUserCourses(database, userId)),
    ...(await exportUserShots(database, userId)),
    ...(await exportUserEvents(database, userId)),
    ...(await exportUserBookings(database, userId)),
    ...(await exportUserMedia(database, userId)),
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
