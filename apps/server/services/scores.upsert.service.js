import DataLoader from 'dataloader';
import { OWNER_GUEST_ID, SCORE_COLUMNS } from './rounds.read.service.js';

const MAX_BATCH_SIZE = 100;

// Scores and then event entries are locked in key order, so that two batches cannot deadlock.
const UPSERT_SCORES_SQL = `
  WITH writes AS (
    SELECT * FROM json_to_recordset($1) AS write (
      write_index int, user_id text, round_id text, guest_id text, hole_number smallint,
      strokes smallint, putts smallint, tee_result text, ob_count smallint, is_picked_up boolean,
      updated_at timestamptz
    )
  ), valid_writes AS (
    SELECT writes.*, event_id
    FROM writes, LATERAL (
      SELECT event_id FROM rounds
      WHERE id = round_id AND rounds.user_id = writes.user_id AND status = $2
        AND holes @> jsonb_build_array(jsonb_build_object('number', hole_number))
        AND (guest_id = '' OR guests @> jsonb_build_array(jsonb_build_object('id', guest_id)))
      FOR SHARE
    ) AS round
  ), stored_scores AS (
    INSERT INTO hole_scores
      (round_id, guest_id, hole_number, strokes, putts, tee_result, ob_count, is_picked_up,
       updated_at)
    SELECT DISTINCT ON (round_id, guest_id, hole_number)
      round_id, guest_id, hole_number, strokes, putts, tee_result, ob_count, is_picked_up,
      updated_at
    FROM valid_writes
    ORDER BY round_id, guest_id, hole_number, updated_at DESC, write_index
    ON CONFLICT (round_id, guest_id, hole_number) DO UPDATE
    SET strokes = excluded.strokes, putts = excluded.putts, tee_result = excluded.tee_result,
        ob_count = excluded.ob_count, is_picked_up = excluded.is_picked_up,
        updated_at = excluded.updated_at
    WHERE hole_scores.updated_at < excluded.updated_at
    RETURNING *
  ), changed_entries AS (
    UPDATE event_entries SET revision = revision + 1
    WHERE round_id IN (
      SELECT round_id FROM event_entries
      WHERE round_id = ANY (ARRAY(SELECT round_id FROM stored_scores))
      ORDER BY round_id FOR NO KEY UPDATE
    )
  )
  SELECT write_index AS "writeIndex", event_id AS "eventId", ${SCORE_COLUMNS}
  FROM stored_scores
  JOIN (SELECT write_index, event_id, round_id, guest_id, hole_number FROM valid_writes) AS write
    USING (round_id, guest_id, hole_number)`;

function convertToRecord({ userId, roundId, guestId, holeNumber, score }, writeIndex) {
  return {
    write_index: writeIndex,
    user_id: userId,
    round_id: roundId,
    guest_id: guestId ?? OWNER_GUEST_ID,
    hole_number: holeNumber,
    strokes: score.strokes,
    putts: score.putts,
    tee_result: score.teeResult,
    ob_count: score.obCount,
    is_picked_up: score.isPickedUp,
    updated_at: score.updatedAt,
  };
}

/**
 * Stores `writes` in one statement. Returns for each the hole's new score with the round's
 * `eventId`, or null if the round lacks `roundStatus`, the hole or the player, or has a later score.
 */
export async function upsertScores(database, writes, roundStatus) {
  const rows = await database.queryRows(UPSERT_SCORES_SQL, [
    JSON.stringify(writes.map(convertToRecord)),
    roundStatus,
  ]);
  const scoresByIndex = new Map(rows.map(({ writeIndex, ...score }) => [writeIndex, score]));
  return writes.map((write, writeIndex) => scoresByIndex.get(writeIndex) ?? null);
}

/** Returns a loader that commits all writes to active rounds from one event-loop turn together. */
export function createScoreBatcher(database) {
  return new DataLoader((writes) => upsertScores(database, writes, 'active'), {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: MAX_BATCH_SIZE,
  });
}
