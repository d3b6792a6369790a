import { compareClubs, MAX_CLUB_COUNT, MIN_AVERAGE_SHOT_COUNT } from '@pipit/domain/shots';
import { nanoid } from 'nanoid';
import { ConflictError, NotFoundError } from '../lib/errors.js';
import { lockRecordId } from './tombstones.service.js';

const CLUB_COLUMNS = 'id, label, type, active, updated_at AS "updatedAt"';

const DEFAULT_BAG = Object.entries({
  driver: ['Dr'],
  wood: ['3w', '5w'],
  hybrid: ['4h'],
  iron: ['5i', '6i', '7i', '8i', '9i'],
  wedge: ['PW', 'GW', 'SW'],
  putter: ['Pt'],
}).flatMap(([type, labels]) => labels.map((label) => ({ label, type })));

export async function createDefaultBag(transaction, userId) {
  await transaction.queryRows(
    `INSERT INTO clubs (id, user_id, label, type)
     SELECT id, $1, label, type FROM json_to_recordset($2) AS club (id text, label text, type text)`,
    [userId, JSON.stringify(DEFAULT_BAG.map((club) => ({ ...club, id: nanoid() })))],
  );
}

/** Returns a club of `userId`, retired or not. */
export async function getClub({ database }, userId, clubId) {
  const club = await database.queryRow(
    `SELECT ${CLUB_COLUMNS} FROM clubs WHERE id = $1 AND user_id = $2`,
    [clubId, userId],
  );
  if (!club) {
    throw new NotFoundError('CLUB_NOT_FOUND', `clubId ${clubId} was not found`).attachField(
      'clubId',
    );
  }
  return club;
}

/**
 * Returns every club of `userId` in bag order, with the distances of its shots from `startsAt` to
 * `endsAt` in rounds at `courseId`. Each filter is optional. Shots of abandoned rounds never count.
 */
export async function listClubs(
  { database },
  userId,
  { startsAt = '-infinity', endsAt = 'infinity', courseId = null } = {},
) {
  const clubs = await database.queryRows(
    `SELECT ${CLUB_COLUMNS}, coalesce(shot_count, 0) AS "shotCount",
            CASE WHEN shot_count >= ${MIN_AVERAGE_SHOT_COUNT} THEN average_m END
              AS "averageDistanceM",
            max_m AS "maxDistanceM"
     FROM clubs
     LEFT JOIN (
       SELECT club_id, count(*) AS shot_count, avg(distance_m) AS average_m,
              max(distance_m) AS max_m
       FROM shots
       WHERE user_id = $1 AND created_at BETWEEN $2 AND $3
         AND (round_id IS NULL OR round_id NOT IN
               (SELECT id FROM rounds WHERE user_id = $1 AND status = 'abandoned'))
         AND ($4::text IS NULL OR round_id IN
               (SELECT id FROM rounds WHERE user_id = $1 AND course_id = $4))
       GROUP BY club_id
     ) AS distances ON club_id = id
     WHERE user_id = $1`,
    [userId, startsAt, endsAt, courseId],
  );
  return clubs.sort(compareClubs);
}

/** Adds or replaces a club unless the stored one has a later `updatedAt`, and returns the winner. */
export function saveClub({ database }, userId, clubId, club) {
  return database.runTransaction(async (transaction) => {
    await lockRecordId(transaction, `clubs:${userId}`);
    const { otherClubCount } = await transaction.queryRow(
      'SELECT count(*) AS "otherClubCount" FROM clubs WHERE user_id = $1 AND id <> $2',
      [userId, clubId],
    );
    if (otherClubCount >= MAX_CLUB_COUNT) {
      throw new ConflictError('TOO_MANY_CLUBS', `A user can have at most ${MAX_CLUB_COUNT} clubs`);
    }

    await transaction.queryRows(
      `INSERT INTO clubs (id, user_id, label, type, active, updated_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (id) DO UPDATE
       SET label = excluded.label, type = excluded.type, active = excluded.active,
           updated_at = excluded.updated_at
       WHERE clubs.user_id = excluded.user_id AND clubs.updated_at <= excluded.updated_at`,
      [clubId, userId, club.label, club.type, club.active, club.updatedAt],
    );
    return getClub({ database: transaction }, userId, clubId);
  });
}
