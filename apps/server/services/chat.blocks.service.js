import { NotFoundError, ValidationError } from '../lib/errors.js';

export async function listBlocks({ database }, userId) {
  const items = await database.queryRows(
    `SELECT users.id, display_name AS "displayName"
     FROM user_blocks JOIN users ON users.id = blocked_user_id
     WHERE user_id = $1 ORDER BY display_name, users.id`,
    [userId],
  );
  return { items, nextCursor: null };
}

/** Hides the messages of `blockedUserId` from `userId` in every event. The blocked user is not told. */
export async function blockUser({ database }, userId, blockedUserId) {
  if (blockedUserId === userId) {
    throw new ValidationError({ userId: ['must not be the ID of the requesting user'] });
  }

  const blockedUser = await database.queryRow(
    `WITH blocked_user AS (
       SELECT id FROM users WHERE id = $2 FOR KEY SHARE
     ), block AS (
       INSERT INTO user_blocks (user_id, blocked_user_id) SELECT $1, id FROM blocked_user
       ON CONFLICT DO NOTHING
     )
     SELECT id FROM blocked_user`,
    [userId, blockedUserId],
  );
  if (!blockedUser) {
    throw new NotFoundError('USER_NOT_FOUND', `userId ${blockedUserId} was not found`);
  }
}

export async function unblockUser({ database }, userId, blockedUserId) {
  await database.queryRows('DELETE FROM user_blocks WHERE user_id = $1 AND blocked_user_id = $2', [
    userId,
    blockedUserId,
  ]);
}

/** Returns the IDs of the members of an event who have blocked `authorId`. */
export async function listBlockerIds(database, authorId, eventId) {
  const blockers = await database.queryRows(
    `SELECT user_id AS "userId" FROM user_blocks JOIN event_members USING (user_id)
     WHERE blocked_user_id = $1 AND event_id = $2`,
    [authorId, eventId],
  );
  return blockers.map((blocker) => blocker.userId);
}
