import { summarizeRound } from '@pipit/domain/rounds';
import { NotFoundError } from '../lib/errors.js';
import { buildPage } from '../lib/pagination.js';
import { assertNotDeleted } from './tombstones.service.js';

const PAGE_SIZE = 20;

/** The value of `hole_scores.guest_id` for the round's owner. */
export const OWNER_GUEST_ID = '';

export const SCORE_COLUMNS = `
  hole_number AS "holeNumber", strokes, putts, tee_result AS "teeResult", ob_count AS "obCount",
  is_picked_up AS "isPickedUp", updated_at AS "updatedAt"`;

const ROUND_SUMMARY_COLUMNS = `
  id, course_id AS "courseId",
  (SELECT name FROM courses WHERE courses.id = rounds.course_id) AS "courseName",
  event_id AS "eventId", hole_count AS "holeCount", status, started_at AS "startedAt"`;

const ROUND_COLUMNS = `
  ${ROUND_SUMMARY_COLUMNS}, user_id AS "userId", booking_id AS "bookingId", tee_set AS "teeSet",
  start_hole AS "startHole", holes, tee_rating AS "teeRating", handicap,
  scoring_format AS "scoringFormat", allowance_percent AS "allowancePercent",
  is_competition_mode AS "isCompetitionMode", guests, finished_at AS "finishedAt"`;

/** Returns the rounds with `roundIds`, oldest first, each with its own and its guests' scores. */
export async function loadRounds(database, roundIds) {
  const rounds = await database.queryRows(
    `SELECT ${ROUND_COLUMNS} FROM rounds WHERE id = ANY ($1) ORDER BY started_at, id`,
    [roundIds],
  );
  const scoreRows = await database.queryRows(
    `SELECT round_id || ':' || guest_id AS "cardKey", ${SCORE_COLUMNS}
     FROM hole_scores WHERE round_id = ANY ($1) ORDER BY hole_number`,
    [roundIds],
  );

  const rowsByCard = Map.groupBy(scoreRows, (row) => row.cardKey);
  const getScores = (round, guestId) =>
    (rowsByCard.get(`${round.id}:${guestId}`) ?? []).map(({ cardKey, ...score }) => score);

  return rounds.map((round) => ({
    ...round,
    scores: getScores(round, OWNER_GUEST_ID),
    guests: round.guests.map((guest) => ({ ...guest, scores: getScores(round, guest.id) })),
  }));
}

/** Returns a round of `userId`. Throws 410 if they deleted it, and 404 if it is not theirs. */
export async function getRound({ database }, userId, roundId) {
  const [round] = await loadRounds(database, [roundId]);
  if (round?.userId === userId) {
    return round;
  }

  await assertNotDeleted(database, { userId, recordType: 'round', recordId: roundId });
  throw new NotFoundError('ROUND_NOT_FOUND', `roundId ${roundId} was not found`);
}

/** Returns a round as `getRound` does, and blocks other writes to it until `transaction` ends. */
export async function lockRound(transaction, userId, roundId) {
  await transaction.queryRows('SELECT 1 FROM rounds WHERE id = $1 AND user_id = $2 FOR UPDATE', [
    roundId,
    userId,
  ]);
  return getRound({ database: transaction }, userId, roundId);
}

/** Returns a page of round summaries, newest first. `cursor` is `[startedAt, id]`. */
export async function listRounds({ database }, userId, cursor = ['infinity', '']) {
  const rows = await database.queryRows(
    `SELECT ${ROUND_SUMMARY_COLUMNS},
            (totals ->> 'playedHoleCount')::int AS "playedHoleCount",
            (totals ->> 'strokes')::int AS strokes,
            (totals ->> 'toPar')::int AS "toPar",
            (totals ->> 'putts')::int AS putts,
            score_checksum AS "scoreChecksum"
     FROM rounds
     WHERE user_id = $1 AND (started_at, id) < ($2, $3)
     ORDER BY started_at DESC, id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [userId, ...cursor],
  );

  // An active round has no stored totals.
  const activeIds = rows.filter((row) => row.status === 'active').map((row) => row.id);
  const activeRounds = activeIds.length > 0 ? await loadRounds(database, activeIds) : [];
  const activeSummaries = new Map(activeRounds.map((round) => [round.id, summarizeRound(round)]));

  const summaries = rows.map((row) => activeSummaries.get(row.id) ?? row);
  return buildPage(summaries, PAGE_SIZE, (round) => [round.startedAt, round.id]);
}
