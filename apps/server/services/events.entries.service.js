import { buildRoundHoles, listHoleNumbers } from '@pipit/domain/rounds';
import { ConflictError, ForbiddenError, NotFoundError } from '../lib/errors.js';

function matchesEvent(event, { courseId, startHole, holeCount }) {
  return (
    courseId === event.courseId &&
    holeCount === event.holes.length &&
    listHoleNumbers(startHole, holeCount).every((number) =>
      event.holes.some((hole) => hole.number === number),
    )
  );
}

/**
 * Makes `roundId` the user's counting round in `round.eventId`, and returns the round fields that
 * the event fixes. Each refusal is attributed to `eventId`, so the app can resend the round without it.
 */
export async function enterRoundInEvent(transaction, userId, roundId, round) {
  const { eventId } = round;
  const event = await transaction.queryRow(
    `SELECT role, course_id AS "courseId", holes, scoring_format AS "scoringFormat",
            allowance_percent AS "allowancePercent",
            requires_competition_mode AS "requiresCompetitionMode"
     FROM events JOIN event_members ON event_id = events.id
     WHERE events.id = $1 AND user_id = $2
     FOR SHARE OF event_members`,
    [eventId, userId],
  );
  if (!event) {
    throw new NotFoundError('EVENT_NOT_FOUND', `eventId ${eventId} was not found`).attachField(
      'eventId',
    );
  }
  if (event.role !== 'player') {
    throw new ForbiddenError(
      'PLAYER_ROLE_REQUIRED',
      `role ${event.role} cannot play in event ${eventId}`,
    ).attachField('eventId');
  }
  if (!matchesEvent(event, round)) {
    throw new ConflictError(
      'EVENT_MISMATCH',
      `courseId, startHole and holeCount must match event ${eventId}`,
    ).attachField('eventId');
  }

  const entry = await transaction.queryRow(
    `INSERT INTO event_entries (event_id, user_id, round_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING 1`,
    [eventId, userId, roundId],
  );
  if (!entry) {
    throw new ConflictError(
      'EVENT_ROUND_EXISTS',
      `The user already has a counting round in event ${eventId}`,
    ).attachField('eventId');
  }

  return {
    holes: buildRoundHoles(event.holes, round),
    scoringFormat: event.scoringFormat,
    allowancePercent: event.allowancePercent,
    isCompetitionMode: round.isCompetitionMode || event.requiresCompetitionMode,
  };
}

export async function incrementEntryRevision(transaction, roundId) {
  await transaction.queryRows(
    'UPDATE event_entries SET revision = revision + 1 WHERE round_id = $1',
    [roundId],
  );
}

/** Prepares the deletion of `round`. A player who has scored is withdrawn; any other may start again. */
export async function removeRoundFromEvent(transaction, round) {
  if (round.scores.length > 0) {
    await incrementEntryRevision(transaction, round.id);
  } else {
    await transaction.queryRows('DELETE FROM event_entries WHERE round_id = $1', [round.id]);
  }
}
