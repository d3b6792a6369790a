import { calculateShotDistanceM } from '@pipit/domain/shots';
import { NotFoundError } from '../lib/errors.js';
import { getClub } from './clubs.service.js';
import { lockRound } from './rounds.read.service.js';
import { SHOT_COLUMNS } from './shots.read.service.js';
import { assertNotDeleted, createTombstone, lockRecordId } from './tombstones.service.js';

/** Blocks other writes to `shotId` and returns its shot, or null. Throws 404 for another user's. */
async function lockShot(transaction, userId, shotId) {
  await lockRecordId(transaction, shotId);
  const shot = await transaction.queryRow(`SELECT ${SHOT_COLUMNS} FROM shots WHERE id = $1`, [
    shotId,
  ]);
  if (shot && shot.userId !== userId) {
    throw new NotFoundError('SHOT_NOT_FOUND', `shotId ${shotId} was not found`);
  }
  return shot;
}

function upsertShot(transaction, userId, shotId, shot) {
  return transaction.queryRow(
    `INSERT INTO shots
       (id, user_id, round_id, club_id, start_lat, start_lng, end_lat, end_lng, distance_m,
        elev_diff_m, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO UPDATE
     SET round_id = $3, club_id = $4, start_lat = $5, start_lng = $6, end_lat = $7, end_lng = $8,
         distance_m = $9, elev_diff_m = $10, created_at = $11, updated_at = $12
     RETURNING ${SHOT_COLUMNS}`,
    [
      shotId,
      userId,
      shot.roundId,
      shot.clubId,
      shot.startLat,
      shot.startLng,
      shot.endLat,
      shot.endLng,
      calculateShotDistanceM(shot),
      shot.elevDiffM,
      shot.createdAt,
      shot.updatedAt,
    ],
  );
}

/** Adds or replaces a shot unless the stored one has a later `updatedAt`, and returns the winner. */
export function saveShot({ database }, userId, shotId, shot) {
  return database.runTransaction(async (transaction) => {
    const storedShot = await lockShot(transaction, userId, shotId);
    await assertNotDeleted(transaction, { userId, recordType: 'shot', recordId: shotId });
    if (storedShot && storedShot.updatedAt > shot.updatedAt) {
      return storedShot;
    }

    if (shot.roundId) {
      await lockRound(transaction, userId, shot.roundId);
    }
    if (shot.clubId) {
      await getClub({ database: transaction }, userId, shot.clubId);
    }
    return upsertShot(transaction, userId, shotId, shot);
  });
}

/** Deletes a shot. An unknown ID also gets a tombstone, because its creation may be in transit. */
export function deleteShot({ database }, userId, shotId) {
  return database.runTransaction(async (transaction) => {
    await lockShot(transaction, userId, shotId);
    await createTombstone(transaction, { userId, recordType: 'shot', recordId: shotId });
    await transaction.queryRows('DELETE FROM shots WHERE id = $1', [shotId]);
  });
}
