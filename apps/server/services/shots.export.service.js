import { listClubs } from './clubs.service.js';
import { SHOT_COLUMNS } from './shots.read.service.js';

/** Returns every club of `userId` in bag order, and every shot, oldest first. */
export async function exportUserShots(database, userId) {
  return {
    clubs: await listClubs({ database }, userId),
    shots: await database.queryRows(
      `SELECT ${SHOT_COLUMNS} FROM shots WHERE user_id = $1 ORDER BY created_at, id`,
      [userId],
    ),
  };
}
