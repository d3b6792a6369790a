import { ConflictError, ForbiddenError, NotFoundError } from '../lib/errors.js';
import { buildPage } from '../lib/pagination.js';

const PAGE_SIZE = 100;

const UNKNOWN_IDS_BY_USER = {
  name: 'unknown-event-ids-by-user',
  attemptCount: 15,
  windowSeconds: 900,
};
// This limit leaves room for a field of 150 mistyping on one clubhouse network.
const UNKNOWN_IDS_BY_IP = {
  name: 'unknown-event-ids-by-ip',
  attemptCount: 450,
  windowSeconds: 900,
};

/** Selects the events of the user whose ID is `$1`, each with that user's role and entry. */
const MEMBER_EVENTS_SQL = `
  SELECT events.id, events.name, date, course_id AS "courseId", courses.name AS "courseName",
         organizer_id AS "organizerId", status, events.hole_count AS "holeCount", holes,
         scoring_format AS "scoringFormat", allowance_percent AS "allowancePercent",
         requires_competition_mode AS "requiresCompetitionMode", uses_countback AS "usesCountback",
         counts.*, role, event_entries.revision IS NOT NULL AS "hasEntry", round_id AS "roundId"
  FROM event_members
  LEFT JOIN event_entries USING (event_id, user_id)
  JOIN events ON events.id = event_id
  JOIN courses ON courses.id = course_id
  CROSS JOIN LATERAL (
    SELECT count(*) FILTER (WHERE members.role = 'player') AS "playerCount",
           count(*) FILTER (WHERE members.role = 'gallery') AS "galleryCount"
    FROM event_members AS members WHERE members.event_id = events.id
  ) AS counts
  WHERE user_id = $1`;

export function throwEventNotFound(eventId) {
  throw new NotFoundError('EVENT_NOT_FOUND', `eventId ${eventId} was not found`);
}

/** Returns `{ eventId, role, isOrganizer, status, revision }`. Throws 404 for a non-member. */
export async function getMembership(database, userId, eventId) {
  const membership = await database.queryRow(
    `SELECT event_id AS "eventId", role, organizer_id IS NOT DISTINCT FROM user_id AS "isOrganizer",
            status, revision
     FROM event_members JOIN events ON events.id = event_id
     WHERE user_id = $1 AND event_id = $2`,
    [userId, eventId],
  );
  return membership ?? throwEventNotFound(eventId);
}

/**
 * Blocks other changes to an event's status, members and chat until `transaction` ends. Score and
 * round writes do not wait for this lock. Returns `{ status }`.
 */
export async function lockEvent(transaction, eventId) {
  const event = await transaction.queryRow(
    'SELECT status FROM events WHERE id = $1 FOR NO KEY UPDATE',
    [eventId],
  );
  return event ?? throwEventNotFound(eventId);
}

/** Locks the event and then returns the user's membership. */
export async function lockMembership(transaction, userId, eventId) {
  await lockEvent(transaction, eventId);
  return getMembership(transaction, userId, eventId);
}

export function assertOrganizer({ eventId, isOrganizer }) {
  if (!isOrganizer) {
    throw new ForbiddenError(
      'ORGANIZER_REQUIRED',
      `The user is not the organizer of event ${eventId}`,
    );
  }
}

export function assertEventOpen({ eventId, status }) {
  if (status !== 'open') {
    throw new ConflictError('EVENT_CLOSED', `Event ${eventId} is closed`);
  }
}

export function findMemberEvent(database, userId, eventId) {
  return database.queryRow(`${MEMBER_EVENTS_SQL} AND event_id = $2`, [userId, eventId]);
}

/** Returns what a non-member may see of an event, and limits the guessing of IDs. */
async function getEventPreview({ database, rateLimiter }, { userId, ipAddress }, eventId) {
  await rateLimiter.consumeAttempt(UNKNOWN_IDS_BY_USER, userId);
  await rateLimiter.consumeAttempt(UNKNOWN_IDS_BY_IP, ipAddress);

  const preview =
    (await database.queryRow(
      `SELECT events.id, events.name, date, course_id AS "courseId", courses.name AS "courseName",
              status
       FROM events JOIN courses ON courses.id = course_id WHERE events.id = $1`,
      [eventId],
    )) ?? throwEventNotFound(eventId);

  await rateLimiter.refundAttempt(UNKNOWN_IDS_BY_USER, userId);
  await rateLimiter.refundAttempt(UNKNOWN_IDS_BY_IP, ipAddress);
  return preview;
}

/** Returns the event to a member, and its preview to any other `requester`: `{ userId, ipAddress }`. */
export async function getEvent(dependencies, requester, eventId) {
  const event = await findMemberEvent(dependencies.database, requester.userId, eventId);
  return event ?? getEventPreview(dependencies, requester, eventId);
}

/** Returns a page of the user's events, latest date first. `cursor` is `[date, id]`. */
export async function listEvents({ database }, userId, cursor = ['infinity', '']) {
  const events = await database.queryRows(
    `${MEMBER_EVENTS_SQL} AND (date, events.id) < ($2, $3)
     ORDER BY date DESC, events.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [userId, ...cursor],
  );
  return buildPage(events, PAGE_SIZE, (event) => [event.date, event.id]);
}
