import {
  allowsPickUp,
  buildCard,
  calculatePickedUpStrokes,
  calculateScoreChecksum,
  findPlayer,
} from '@pipit/domain/rounds';
import { ConflictError, NotFoundError, ValidationError } from '../lib/errors.js';
import { getRound, lockRound } from './rounds.read.service.js';
import { upsertScores } from './scores.upsert.service.js';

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
  const [savedScore] = await upsertScores(
    transaction,
    [{ ...write, score: { ...score, strokes } }],
    round.status,
  );
  if (round.status !== 'active') {
    const editedRound = await getRound({ database: transaction }, userId, roundId);
    await transaction.queryRows(
      'UPDATE rounds SET totals = $2, score_checksum = $3 WHERE id = $1',
      [roundId, buildCard(editedRound).totals, calculateScoreChecksum(editedRound)],
    );
  }
  return savedScore;
}

/**
 * Saves `write.score` unless the stored one has an equal or later `updatedAt`, and returns the
 * winner. `write` is `{ userId, roundId, guestId, holeNumber, score }`; the owner's `guestId` is null.
 */
export async function saveScore({ database, realtime, scoreBatcher }, write) {
  // A holed-out score on an active round, which is nearly every write, needs no transaction.
  const fastPathResult = write.score.isPickedUp ? null : await scoreBatcher.load(write);
  const { eventId, ...score } =
    fastPathResult ??
    (await database.runTransaction((transaction) => saveScoreWithLock(transaction, write)));

  if (eventId) {
    const { roundId, guestId, holeNumber } = write;
    realtime.publishScore({ eventId, roundId, guestId, holeNumber, strokes: score.strokes });
  }
  return score;
}
