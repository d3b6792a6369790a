import { listBlocks } from './chat.blocks.service.js';
import { deleteMembership } from './events.members.service.js';

const ANONYMOUS_GUEST_NAME = 'Deleted guest';

async function anonymizeResults(transaction, userId) {
  const results = await transaction.queryRows(
    'SELECT event_id AS "eventId", participants FROM event_results WHERE user_id = $1',
    [userId],
  );

  for (const { eventId, participants } of results) {
    const anonymousParticipants = participants.map((participant) => ({
      ...participant,
      guestName: participant.guestName && ANONYMOUS_GUEST_NAME,
    }));
    await transaction.queryRows(
      `UPDATE event_results SET user_id = NULL, participants = $3
       WHERE event_id = $1 AND user_id = $2`,
      [eventId, userId, JSON.stringify(anonymousParticipants)],
    );
  }
}

/** Locks the events with a membership or entry of `userId`, in ID order, and returns their IDs. */
export async function lockUserEvents(transaction, userId) {
  const events = await transaction.queryRows(
    `SELECT id FROM events
     WHERE id IN (
       SELECT event_id FROM event_members WHERE user_id = $1
       UNION ALL
       SELECT event_id FROM event_entries WHERE user_id = $1
     )
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  return events.map((event) => event.id);
}

/**
 * Prepares the deletion of an account: ends its memberships, anonymizes its rows in closed results
 * and turns its messages into tombstones. Returns the IDs of the events that this changes.
 * Pass each to `realtime.publishEventChange` after the commit.
 */
export async function removeUserFromEvents(transaction, userId) {
  const eventIds = await lockUserEvents(transaction, userId);
  for (const eventId of eventIds) {
    await deleteMembership(transaction, userId, eventId);
  }

  await anonymizeResults(transaction, userId);
  await transaction.queryRows(
    'UPDATE chat_messages SET user_id = NULL, text = NULL WHERE user_id = $1',
    [userId],
  );
  return eventIds;
}

/** Returns the user's `{ memberships, messages, blocks }` for the export of their data. */
export async function exportUserEvents(database, userId) {
  const memberships = await database.queryRows(
    `SELECT event_id AS "eventId", events.name, date, course_id AS "courseId",
            courses.name AS "courseName", status, role,
            organizer_id IS NOT DISTINCT FROM user_id AS "isOrganizer", joined_at AS "joinedAt"
     FROM event_members JOIN events ON events.id = event_id JOIN courses ON courses.id = course_id
     WHERE user_id = $1 ORDER BY joined_at`,
    [userId],
  );
  const messages = await database.queryRows(
    `SELECT id, event_id AS "eventId", text, sent_at AS "sentAt"
     FROM chat_messages WHERE user_id = $1 AND text IS NOT NULL ORDER BY sent_at`,
    [userId],
  );
  const { items: blocks } = await listBlocks({ database }, userId);

  return { memberships, messages, blocks };
}
