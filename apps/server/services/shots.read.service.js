import { buildPage } from '../lib/pagination.js';

const PAGE_SIZE = 100;

export const SHOT_COLUMNS = `
  id, user_id AS "userId", round_id AS "roundId", club_id AS "clubId", start_lat AS "startLat",
  start_lng AS "startLng", end_lat AS "endLat", end_lng AS "endLng", distance_m AS "distanceM",
  elev_diff_m AS "elevDiffM", created_at AS "createdAt", updated_at AS "updatedAt"`;

/** Returns a page of shots, newest first, of one round or all. `cursor` is `[createdAt, id]`. */
export async function listShots(
  { database },
  userId,
  { roundId = null, cursor = ['infinity', ''] },
) {
  const shots = await database.queryRows(
    `SELECT ${SHOT_COLUMNS}
     FROM shots
     WHERE user_id = $1 AND ($2::text IS NULL OR round_id = $2) AND (created_at, id) < ($3, $4)
     ORDER BY created_at DESC, id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [userId, roundId, ...cursor],
  );
  return buildPage(shots, PAGE_SIZE, (shot) => [shot.createdAt, shot.id]);
}
