import { hasStrokeIndexes } from '@pipit/domain/courses';
import { EVENT_ID_ALPHABET, EVENT_ID_LENGTH } from '@pipit/domain/events';
import { buildRoundHoles, usesHandicap } from '@pipit/domain/rounds';
import { customAlphabet } from 'nanoid';
import { ValidationError } from '../lib/errors.js';
import { getCourseCard } from './courses.read.service.js';
import { assertOrganizer, findMemberEvent, lockMembership } from './events.read.service.js';
import { loadStandings } from './events.standings.service.js';

const generateEventId = customAlphabet(EVENT_ID_ALPHABET, EVENT_ID_LENGTH);

function buildEventHoles(course, { holeCount, startHole, scoringFormat }) {
  const hasChoiceOfNines = holeCount < course.holes.length;
  const holes = buildRoundHoles(course.holes, {
    holeCount,
    startHole: hasChoiceOfNines ? startHole : 1,
  });
  if (!holes) {
    throw new ValidationError({ courseId: [`course ${course.id} has no pars`] }, 'PARS_REQUIRED');
  }
  if (usesHandicap(scoringFormat) && !hasStrokeIndexes(holes)) {
    throw new ValidationError(
      { courseId: [`scoringFormat ${scoringFormat} needs a strokeIndex on every hole`] },
      'STROKE_INDEXES_REQUIRED',
    );
  }
  return holes;
}

/** Inserts `event` under a random unused ID, and returns that ID. */
async function insertEvent(transaction, organizerId, event) {
  const row = await transaction.queryRow(
    `INSERT INTO events
       (id, organizer_id, name, date, course_id, hole_count, holes, scoring_format,
        allowance_percent, requires_competition_mode, uses_countback)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [
      generateEventId(),
      organizerId,
      event.name,
      event.date,
      event.courseId,
      event.holeCount,
      JSON.stringify(event.holes),
      event.scoringFormat,
      event.allowancePercent,
      event.requiresCompetitionMode,
      event.usesCountback,
    ],
  );
  return row?.id ?? insertEvent(transaction, organizerId, event);
}

/** Creates an event with its own copy of the course's pars. The organizer joins as a player. */
export function createEvent({ database }, userId, input) {
  return database.runTransaction(async (transaction) => {
    const course = await getCourseCard({ database: transaction }, userId, input.courseId);
    const holes = buildEventHoles(course, input);
    const eventId = await insertEvent(transaction, userId, { ...input, holes });
    await transaction.queryRows(
      `INSERT INTO event_members (event_id, user_id, role) VALUES ($1, $2, 'player')`,
      [eventId, userId],
    );
    return findMemberEvent(transaction, userId, eventId);
  });
}

async function freezeCards(transaction, eventId) {
  const { players } = await loadStandings(transaction, eventId);
  await transaction.queryRows(
    `INSERT INTO event_results (event_id, user_id, participants, join_order)
     SELECT $1, * FROM unnest($2::text[], $3::json[]) WITH ORDINALITY`,
    [
      eventId,
      players.map((player) => player.userId),
      players.map((player) => JSON.stringify(player.participants)),
    ],
  );
}

/** Moves a locked event to the other `status`. Closing copies the cards; reopening drops the copy. */
export async function applyEventStatus(transaction, eventId, status) {
  if (status === 'closed') {
    await freezeCards(transaction, eventId);
  } else {
    await transaction.queryRows('DELETE FROM event_results WHERE event_id = $1', [eventId]);
  }
  await transaction.queryRows(
    'UPDATE events SET status = $2, revision = revision + 1 WHERE id = $1',
    [eventId, status],
  );
}

/** Closes or reopens an event as its organizer, and returns it. A repeated request changes nothing. */
export async function updateEventStatus({ database, realtime }, userId, eventId, status) {
  const event = await database.runTransaction(async (transaction) => {
    const membership = await lockMembership(transaction, userId, eventId);
    assertOrganizer(membership);
    if (membership.status !== status) {
      await applyEventStatus(transaction, eventId, status);
    }
    return findMemberEvent(transaction, userId, eventId);
  });

  realtime.publishEventChange(eventId);
  return event;
}
