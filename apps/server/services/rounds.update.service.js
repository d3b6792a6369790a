import {
  buildCard,
  calculateScoreChecksum,
  listUnscoredHoleNumbers,
  resolveRoundStatus,
} from '@pipit/domain/rounds';
import { ConflictError } from '../lib/errors.js';
import { enqueueMediaDeletion, getUserMediaPath } from '../lib/mediaStore.js';
import { incrementEntryRevision, removeRoundFromEvent } from './events.entries.service.js';
import { lockRound } from './rounds.read.service.js';
import { createTombstone, lockRecordId } from './tombstones.service.js';

/** Returns the media path of the directory that is deleted with a round. */
export function getRoundMediaPath(userId, roundId) {
  return `${getUserMediaPath(userId)}/rounds/${roundId}`;
}

/** Finishes or abandons a round and returns it. A finished round stays finished. */
export async function endRound({ database, realtime }, userId, roundId, { status, finishedAt }) {
  const endedRound = await database.runTransaction(async (transaction) => {
    const round = await lockRound(transaction, userId, roundId);
    if (resolveRoundStatus(round.status, status) === round.status) {
      return round;
    }

    const card = buildCard(round);
    const unscoredHoleNumbers = listUnscoredHoleNumbers(card);
    if (status === 'finished' && unscoredHoleNumbers.length > 0) {
      throw new ConflictError(
        'ROUND_INCOMPLETE',
        `Round ${roundId} has no strokes on holes ${unscoredHoleNumbers.join(', ')}`,
      );
    }

    const changes = await transaction.queryRow(
      `UPDATE rounds
       SET status = $2, finished_at = coalesce($3, now()), totals = $4, score_checksum = $5
       WHERE id = $1
       RETURNING status, finished_at AS "finishedAt"`,
      [roundId, status, finishedAt, card.totals, calculateScoreChecksum(round)],
    );
    await incrementEntryRevision(transaction, roundId);
    return { ...round, ...changes };
  });

  if (endedRound.eventId) {
    realtime.publishEventChange(endedRound.eventId);
  }
  return endedRound;
}

/**
 * Deletes a round with its scores, shots and photo cards. An ID that the server has not seen also
 * gets a tombstone, because the request that creates the round may still be in transit.
 */
export async function deleteRound({ database, jobQueue, realtime }, userId, roundId) {
  const eventId = await database.runTransaction(async (transaction) => {
    await lockRecordId(transaction, roundId);
    const isStored = await transaction.queryRow('SELECT 1 FROM rounds WHERE id = $1', [roundId]);
    const round = isStored ? await lockRound(transaction, userId, roundId) : null;
    await createTombstone(transaction, { userId, recordType: 'round', recordId: roundId });
    if (!round) {
      return null;
    }

    await removeRoundFromEvent(transaction, round);
    await transaction.queryRows('DELETE FROM rounds WHERE id = $1', [roundId]);
    await enqueueMediaDeletion(jobQueue, transaction, [getRoundMediaPath(userId, roundId)]);
    return round.eventId;
  });

  if (eventId) {
    realtime.publishEventChange(eventId);
  }
}
