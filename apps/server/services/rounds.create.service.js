import { hasStrokeIndexes } from '@pipit/domain/courses';
import { buildRoundHoles, calculateTeeRating, usesHandicap } from '@pipit/domain/rounds';
import { ValidationError } from '../lib/errors.js';
import { assertBookingUsable } from './bookings.rounds.service.js';
import { getPlayableCourseCard } from './courses.read.service.js';
import { enterRoundInEvent } from './events.entries.service.js';
import { getRound } from './rounds.read.service.js';
import { assertNotDeleted, lockRecordId } from './tombstones.service.js';
import { getUser } from './users.service.js';

/** Returns `input` with its omitted fields defaulted, and with the rules of its event applied. */
async function resolveRound(transaction, userId, roundId, input) {
  const course = await getPlayableCourseCard({ database: transaction }, userId, input.courseId);
  // A round that brings its own holes was started on a stored copy, whose tee may since be renamed.
  if (!input.holes && !course.teeSets.some(({ name }) => name === input.teeSet)) {
    throw new ValidationError({
      teeSet: [`${input.teeSet} is not a tee set of course ${course.id}`],
    });
  }
  if (input.bookingId) {
    await assertBookingUsable(transaction, userId, input);
  }

  const eventRules = input.eventId
    ? await enterRoundInEvent(transaction, userId, roundId, input)
    : {};
  const round = {
    ...input,
    holes: buildRoundHoles(input.holes ?? course.holes, input),
    ...eventRules,
  };
  if (!round.holes) {
    throw new ValidationError({
      holes: [`must give the par of ${input.holeCount} holes from hole ${input.startHole}`],
    });
  }
  if (usesHandicap(round.scoringFormat) && !hasStrokeIndexes(round.holes)) {
    throw new ValidationError(
      { holes: [`scoringFormat ${round.scoringFormat} needs a strokeIndex on every hole`] },
      'STROKE_INDEXES_REQUIRED',
    );
  }

  const user = await getUser({ database: transaction }, userId);
  return {
    handicap: user.handicap,
    teeRating: calculateTeeRating(course, input.teeSet, round.holes),
    ...round,
  };
}

async function insertRound(transaction, userId, roundId, round) {
  await transaction.queryRows(
    `INSERT INTO rounds
       (id, user_id, course_id, event_id, booking_id, tee_set, start_hole, hole_count, holes,
        tee_rating, handicap, scoring_format, allowance_percent, is_competition_mode, guests,
        started_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)`,
    [
      roundId,
      userId,
      round.courseId,
      round.eventId,
      round.bookingId,
      round.teeSet,
      round.startHole,
      round.holeCount,
      JSON.stringify(round.holes),
      round.teeRating,
      round.handicap,
      round.scoringFormat,
      round.allowancePercent,
      round.isCompetitionMode,
      JSON.stringify(round.guests),
      round.startedAt,
    ],
  );
}

/** Creates the round with `roundId` and returns it. A repeated request changes nothing. */
export async function createRound({ database, realtime }, userId, roundId, input) {
  const round = await database.runTransaction(async (transaction) => {
    await lockRecordId(transaction, roundId);
    await assertNotDeleted(transaction, { userId, recordType: 'round', recordId: roundId });

    if (!(await transaction.queryRow('SELECT 1 FROM rounds WHERE id = $1', [roundId]))) {
      await insertRound(
        transaction,
        userId,
        roundId,
        await resolveRound(transaction, userId, roundId, input),
      );
    }
    return getRound({ database: transaction }, userId, roundId);
  });

  if (round.eventId) {
    realtime.publishEventChange(round.eventId);
  }
  return round;
}
