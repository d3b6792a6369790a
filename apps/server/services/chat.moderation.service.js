import { NotFoundError } from '../lib/errors.js';
import { MESSAGE_COLUMNS } from './chat.service.js';
import { assertOrganizer, getMembership } from './events.read.service.js';

// Moderation also works in a closed event, because its chat stays readable.

function throwMessageNotFound(eventId, messageId) {
  throw new NotFoundError('MESSAGE_NOT_FOUND', `messageId ${messageId} is not in event ${eventId}`);
}

/** Reports a message to the organizer. Each member counts once. */
export async function reportMessage({ database }, userId, eventId, messageId) {
  await getMembership(database, userId, eventId);
  const message = await database.queryRow(
    `WITH message AS (
       SELECT event_id, id FROM chat_messages WHERE event_id = $1 AND id = $2 FOR KEY SHARE
     ), report AS (
       INSERT INTO chat_reports (event_id, message_id, reporter_id)
       SELECT event_id, id, $3 FROM message
       ON CONFLICT DO NOTHING
     )
     SELECT id FROM message`,
    [eventId, messageId, userId],
  );
  if (!message) {
    throwMessageNotFound(eventId, messageId);
  }
}

/** Returns to the organizer the reported messages that are not deleted, each with `reportCount`. */
export async function listReports({ database }, userId, eventId) {
  assertOrganizer(await getMembership(database, userId, eventId));
  const items = await database.queryRows(
    `SELECT ${MESSAGE_COLUMNS}, count(*) AS "reportCount"
     FROM chat_messages
     JOIN chat_reports ON chat_reports.event_id = $1 AND message_id = chat_messages.id
     WHERE chat_messages.event_id = $1 AND text IS NOT NULL
     GROUP BY chat_messages.event_id, chat_messages.id
     ORDER BY sequence_number DESC`,
    [eventId],
  );
  return { items, nextCursor: null };
}

/** As the organizer, keeps a message and drops its reports. */
export async function dismissReports({ database }, userId, eventId, messageId) {
  assertOrganizer(await getMembership(database, userId, eventId));
  await database.queryRows('DELETE FROM chat_reports WHERE event_id = $1 AND message_id = $2', [
    eventId,
    messageId,
  ]);
}

/** As the organizer, replaces a message with a tombstone. */
export async function deleteMessage({ database, realtime }, userId, eventId, messageId) {
  const membership = await getMembership(database, userId, eventId);
  assertOrganizer(membership);
  const deletion =
    (await database.queryRow(
      `UPDATE chat_messages SET text = NULL WHERE event_id = $1 AND id = $2
       RETURNING id, event_id AS "eventId"`,
      [eventId, messageId],
    )) ?? throwMessageNotFound(eventId, messageId);

  realtime.publishChat('chat:delete', deletion, {
    revision: membership.revision,
    excludedUserIds: [],
  });
}
