import { sumBy } from '../common/index.js';
import { buildCard } from './card.js';
import { calculateTeeRating } from './handicap.js';
import { buildRoundHoles } from './holes.js';
import { newRoundSchema } from './schemas.js';

/**
 * Returns a round at its start, with its own copy of the pars, stroke indexes and tee rating.
 * `setup` has `id` and the fields of `newRoundSchema`; its `holes` default to those of `course`.
 */
export function buildNewRound(course, setup) {
  const holes = buildRoundHoles(setup.holes ?? course.holes, setup);
  const teeRating = calculateTeeRating(course, setup.teeSet, holes);
  const fields = newRoundSchema.parse({
    handicap: null,
    ...setup,
    courseId: course.id,
    holes,
    teeRating,
  });

  return {
    ...fields,
    id: setup.id,
    courseName: course.name,
    status: 'active',
    finishedAt: null,
    scores: [],
    guests: fields.guests.map((guest) => ({ ...guest, scores: [] })),
  };
}

/** Returns the guest of `round` with `guestId`, or the round itself for its owner (null). */
export function findPlayer(round, guestId) {
  return guestId === null ? round : round.guests.find((guest) => guest.id === guestId);
}

/** Returns whether the scores of `scoringFormat` depend on handicaps and stroke indexes. */
export function usesHandicap(scoringFormat) {
  return scoringFormat !== 'stroke';
}

/** Returns whether a hole may be picked up. Stroke-play and net events require holing out. */
export function allowsPickUp(round) {
  return round.eventId === null || round.scoringFormat === 'stableford';
}

/** Returns the status after `requestedStatus` is applied. 'finished' is final. */
export function resolveRoundStatus(currentStatus, requestedStatus) {
  return currentStatus === 'finished' || requestedStatus === 'active'
    ? currentStatus
    : requestedStatus;
}

/** Returns the scores of the round's owner and of its guests. */
export function listAllScores(round) {
  return [round, ...round.guests].flatMap((player) => player.scores);
}

/** Returns a number that changes with every edit to any card of `round`. */
export function calculateScoreChecksum(round) {
  return sumBy(listAllScores(round), (score) => Date.parse(score.updatedAt));
}

/** Returns `round` as an item of a list of rounds. */
export function summarizeRound(round) {
  const { id, courseId, courseName, eventId, holeCount, status, startedAt } = round;
  const { playedHoleCount, strokes, toPar, putts } = buildCard(round).totals;
  return {
    id,
    courseId,
    courseName,
    eventId,
    holeCount,
    status,
    startedAt,
    playedHoleCount,
    strokes,
    toPar,
    putts,
    scoreChecksum: calculateScoreChecksum(round),
  };
}
