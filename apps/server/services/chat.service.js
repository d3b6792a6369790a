import { nanoid } from 'nanoid';
import { ConflictError } from '../lib/errors.js';
import { buildPage } from '../lib/pagination.js';
import { listBlockerIds } from './chat.blocks.service.js';
import { assertEventOpen, getMembership, lockMembership } from './events.read.service.js';

const PAGE_SIZE = 100;

// The long window lets a phone deliver its whole offline backlog in one burst.
const MESSAGES_BY_USER = { name: 'chat-messages-by-user', attemptCount: 200, windowSeconds: 600 };

export const MESSAGE_COLUMNS = `
  chat_messages.id, chat_messages.event_id AS "eventId", sequence_number AS "sequenceNumber",
  user_id AS "userId", (SELECT display_name FROM users WHERE users.id = user_id) AS "displayName",
  role, text, sent_at AS "sentAt"`;

/** Returns the message that an earlier attempt stored under `messageId`, or null. */
async function findSentMessage(transaction, userId, eventId, messageId) {
  const message = await transaction.queryRow(
    `SELECT ${MESSAGE_COLUMNS} FROM chat_messages WHERE event_id = $1 AND id = $2`,
    [eventId, messageId],
  );
  if (message && message.userId !== userId) {
    throw new ConflictError('MESSAGE_ID_TAKEN', `id ${messageId} belongs to another message`);
  }
  return message;
}

/** Stores and broadcasts a message, and returns it. A retry returns it again, also after closing. */
export async function sendMessage(
  { database, rateLimiter, realtime },
  userId,
  eventId,
  { id = nanoid(), text },
) {
  await rateLimiter.consumeAttempt(MESSAGES_BY_USER, userId);

  const { message, audience } = await database.runTransaction(async (transaction) => {
    // The event's lock makes sequence numbers follow commit order.
    const membership = await lockMembership(transaction, userId, eventId);
    const sentMessage = await findSentMessage(transaction, userId, eventId, id);
    if (sentMessage) {
      return { message: sentMessage };
    }

    assertEventOpen(membership);
    const newMessage = await transaction.queryRow(
      `INSERT INTO chat_messages (event_id, id, user_id, role, text, sequence_number)
       SELECT $1, $2, $3, $4, $5, coalesce(max(sequence_number), 0) + 1
       FROM chat_messages WHERE event_id = $1
       RETURNING ${MESSAGE_COLUMNS}`,
      [eventId, id, userId, membership.role, text],
    );
    const excludedUserIds = await listBlockerIds(transaction, userId, eventId);
    return { message: newMessage, audience: { revision: membership.revision, excludedUserIds } };
  });

  if (audience) {
    realtime.publishChat('chat:message', message, audience);
  }
  return message;
}

/** Returns a page of messages and tombstones, newest first, without those of blocked users. */
export async function listMessages(
  { database },
  userId,
  eventId,
  cursor = [Number.MAX_SAFE_INTEGER],
) {
  await getMembership(database, userId, eventId);
  const messages = await database.queryRows(
    `SELECT ${MESSAGE_COLUMNS} FROM chat_messages
     WHERE event_id = $2 AND sequence_number < $3::bigint
       AND NOT EXISTS (
         SELECT 1 FROM user_blocks
         WHERE user_blocks.user_id = $1 AND blocked_user_id = chat_messages.user_id
       )
     ORDER BY sequence_number DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [userId, eventId, ...cursor],
  );
  return buildPage(messages, PAGE_SIZE, (message) => [message.sequenceNumber]);
}

/** Returns how many messages were sent in an event and how many of those are deleted. */
export function getChatCounts({ database }, eventId) {
  return database.queryRow(
    `SELECT (SELECT coalesce(max(sequence_number), 0) FROM chat_messages WHERE event_id = $1)
              AS "messageCount",
            (SELECT count(*) FROM chat_messages WHERE event_id = $1 AND text IS NULL)
              AS "deletedCount"`,
    [eventId],
  );
}
