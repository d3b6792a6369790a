import {
  allowsPickUp,
  buildCard,
  calculatePickedUpStrokes,
  findPlayer,
} from '@pipit/domain/rounds';
import { ConflictError, NotFoundError, ValidationError } from '../lib/errors.js';
import { getRound, lockRound, OWNER_GUEST_ID, SCORE_COLUMNS } from './rounds.read.service.js';

/**
 * Stores `score` in one statement if the round has `roundStatus`, the hole and the player, and no
 * later score. Returns the stored score with the round's `eventId`, or null if it stored nothing.
 */
function upsertScore(database, { userId, roundId, guestId, holeNumber, score }, roundStatus) {
  return database.queryRow(
    `WITH round AS (
       SELECT id, event_id FROM rounds
       WHERE id = $1 AND user_id = $2 AND status = $3
         AND holes @> jsonb_build_array(jsonb_build_object('number', $5::smallint))
         AND ($4 = '' OR guests @> jsonb_build_array(jsonb_build_object('id', $4::text)))
       FOR SHARE
     ), score AS (
       INSERT INTO hole_scores
         (round_id, guest_id, hole_number, strokes, putts, tee_result, ob_count, is_picked_up,
          updated_at)
       SELECT id, $4, $5, $6, $7, $8, $9, $10, $11 FROM round
       ON CONFLICT (round_id, guest_id, hole_number) DO UPDATE
       SET strokes = excluded.strokes, putts = excluded.putts, tee_result = excluded.tee_result,
           ob_count = excluded.ob_count, is_picked_up = excluded.is_picked_up,
           updated_at = excluded.updated_at
       WHERE hole_scores.updated_at < excluded.updated_at
       RETURNING *
     ), entry AS (
       UPDATE event_entries SET revision = revision + 1
       WHERE round_id = (SELECT round_id FROM score)
     )
     SELECT event_id AS "eventId", ${SCORE_COLUMNS} FROM round, score`,
    [
      roundId,
      userId,
      roundStatus,
      guestId ?? OWNER_GUEST_ID,
      holeNumber,
      score.strokes,
      score.putts,
      score.teeResult,
      score.obCount,
      score.isPickedUp,
      score.updatedAt,
    ],
  );
}

function assertScoreAllowed(round, { guestId, holeNumber, score }) {
  if (!round.holes.some((hole) => hole.number === holeNumber)) {
    throw new ValidationError({ holeNumber: [`${holeNumber} is not in round ${round.id}`] });
  }
  if (round.status === 'finished' && guestId === null && score.strokes === null) {
    throw new ConflictError(
      'ROUND_FINISHED',
      `strokes must not be null in finished round ${round.id}`,
    ).attachField('strokes');
  }
  if (score.isPickedUp && !allowsPickUp(round)) {
    throw new ValidationError(
      { isPickedUp: [`must be false in a ${round.scoringFormat} event`] },
      'PICK_UP_NOT_ALLOWED',
    );
  }
}

/** Saves a score under the round's lock, checking every rule and refreshing stored totals. */
async function saveScoreWithLock(transaction, write) {
  const { userId, roundId, guestId, holeNumber, score } = write;
  const round = await lockRound(transaction, userId, roundId);
  const player = findPlayer(round, guestId);
  if (!player) {
    throw new NotFoundError('GUEST_NOT_FOUND', `guestId ${guestId} is not in round ${roundId}`);
  }

  const storedScore = player.scores.find((candidate) => candidate.holeNumber === holeNumber);
  if (storedScore && storedScore.updatedAt >= score.updatedAt) {
    return storedScore;
  }

  assertScoreAllowed(round, write);
  const hole = buildCard(round, player).holes.find(({ number }) => number === holeNumber);
  const strokes = score.isPickedUp
    ? calculatePickedUpStrokes({ ...hole, ...score })
    : score.strokes;
  const savedScore = await upsertScore(
    transaction,
    { ...write, score: { ...score, strokes } },
    round.status,
  );
  if (round.status !== 'active') {
    const { totals } = buildCard(await getRound({ database: transaction }, userId, roundId));
    await transaction.queryRows('UPDATE rounds SET totals = $2 WHERE id = $1', [roundId, totals]);
  }
  return savedScore;
}

/**
 * Saves `write.score` unless the stored one has an equal or later `updatedAt`, and returns the
 * winner. `write` is `{ userId, roundId, guestId, holeNumber, score }`; the owner's `guestId` is null.
 */
export async function saveScore({ database, realtime }, write) {
  // A holed-out score on an active round, which is nearly every write, needs one statement.
  const fastPathResult = write.score.isPickedUp
    ? null
    : await upsertScore(database, write, 'active');
  const { eventId, ...score } =
    fastPathResult ??
    (await database.runTransaction((transaction) => saveScoreWithLock(transaction, write)));

  if (eventId) {
    const { roundId, guestId, holeNumber } = write;
    realtime.publishScore({ eventId, roundId, guestId, holeNumber, strokes: score.strokes });
  }
  return score;
}
