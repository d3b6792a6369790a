import { ForbiddenError, NotFoundError } from '../lib/errors.js';
import {
  assertEventOpen,
  assertOrganizer,
  findMemberEvent,
  getEvent,
  getMembership,
  lockEvent,
  lockMembership,
} from './events.read.service.js';
import { applyEventStatus } from './events.write.service.js';

/** Adds `requester` to an open event and returns the event. An existing member keeps their role. */
export async function joinEvent(dependencies, requester, eventId, role) {
  const { userId } = requester;
  // Applies the limit on unknown IDs.
  await getEvent(dependencies, requester, eventId);

  const event = await dependencies.database.runTransaction(async (transaction) => {
    const { status } = await lockEvent(transaction, eventId);
    assertEventOpen({ eventId, status });
    const removal = await transaction.queryRow(
      'SELECT 1 FROM event_removals WHERE event_id = $1 AND user_id = $2',
      [eventId, userId],
    );
    if (removal) {
      throw new ForbiddenError('MEMBER_REMOVED', `The user was removed from event ${eventId}`);
    }

    await transaction.queryRows(
      `INSERT INTO event_members (event_id, user_id, role) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [eventId, userId, role],
    );
    return findMemberEvent(transaction, userId, eventId);
  });

  dependencies.realtime.publishEventChange(eventId);
  return event;
}

/** Returns an event's members in join order. */
export async function listMembers({ database }, userId, eventId) {
  await getMembership(database, userId, eventId);
  const items = await database.queryRows(
    `SELECT user_id AS "userId", display_name AS "displayName", role, joined_at AS "joinedAt"
     FROM event_members JOIN users ON users.id = user_id
     WHERE event_id = $1 ORDER BY joined_at, user_id`,
    [eventId],
  );
  return { items, nextCursor: null };
}

/** Returns the set of an event's member IDs, without checking any user's permission. */
export async function getMemberIds({ database }, eventId) {
  const members = await database.queryRows(
    'SELECT user_id AS "userId" FROM event_members WHERE event_id = $1',
    [eventId],
  );
  return new Set(members.map((member) => member.userId));
}

/**
 * Deletes a membership of a locked event. An organizer is succeeded by the longest-standing player.
 * Without one the event closes, and without any member it is deleted. The entry stays, so a player
 * cannot discard a card by leaving and joining again.
 */
export async function deleteMembership(transaction, userId, eventId) {
  await transaction.queryRows('DELETE FROM event_members WHERE event_id = $1 AND user_id = $2', [
    eventId,
    userId,
  ]);
  await transaction.queryRows(
    `DELETE FROM events
     WHERE id = $1 AND NOT EXISTS (SELECT 1 FROM event_members WHERE event_id = $1)`,
    [eventId],
  );

  const handover = await transaction.queryRow(
    `UPDATE events
     SET organizer_id = (
       SELECT user_id FROM event_members WHERE event_id = $1 AND role = 'player'
       ORDER BY joined_at, user_id LIMIT 1
     )
     WHERE id = $1 AND organizer_id = $2
     RETURNING organizer_id IS NULL AND status = 'open' AS "mustClose"`,
    [eventId, userId],
  );
  if (handover?.mustClose) {
    await applyEventStatus(transaction, eventId, 'closed');
  }
}

async function recordRemoval(transaction, memberId, eventId) {
  const removal = await transaction.queryRow(
    `INSERT INTO event_removals (event_id, user_id)
     SELECT event_id, user_id FROM event_members WHERE event_id = $1 AND user_id = $2
     RETURNING 1`,
    [eventId, memberId],
  );
  if (!removal) {
    throw new NotFoundError('MEMBER_NOT_FOUND', `userId ${memberId} is not in event ${eventId}`);
  }
}

/** Leaves an open event if `memberId` is `userId`, or else removes that member as the organizer. */
export async function removeMember({ database, realtime }, userId, eventId, memberId) {
  await database.runTransaction(async (transaction) => {
    const membership = await lockMembership(transaction, userId, eventId);
    assertEventOpen(membership);
    if (memberId !== userId) {
      assertOrganizer(membership);
      await recordRemoval(transaction, memberId, eventId);
    }
    await deleteMembership(transaction, memberId, eventId);
  });

  realtime.publishEventChange(eventId);
}

/** Returns to the organizer the users who were removed from the event. */
export async function listRemovals({ database }, userId, eventId) {
  assertOrganizer(await getMembership(database, userId, eventId));
  const items = await database.queryRows(
    `SELECT user_id AS "userId", display_name AS "displayName"
     FROM event_removals JOIN users ON users.id = user_id
     WHERE event_id = $1 ORDER BY display_name, user_id`,
    [eventId],
  );
  return { items, nextCursor: null };
}

/** As the organizer, lets a removed user join again. */
export async function deleteRemoval({ database }, userId, eventId, removedUserId) {
  assertOrganizer(await getMembership(database, userId, eventId));
  await database.queryRows('DELETE FROM event_removals WHERE event_id = $1 AND user_id = $2', [
    eventId,
    removedUserId,
  ]);
}
