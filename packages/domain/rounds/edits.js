import { findPlayer, resolveRoundStatus } from './round.js';
import { EMPTY_SCORE, expandScoreChanges, getNextUpdatedAt } from './scores.js';

/** Returns when `field` of `score` was last set, or the empty string if it never was. */
function getFieldUpdatedAt(score, field) {
  return (
    score.fieldUpdatedAt?.[field] ?? (score[field] === EMPTY_SCORE[field] ? '' : score.updatedAt)
  );
}

/** Returns a player's score on a hole. A hole without one gets an empty score with no `updatedAt`. */
export function getHoleScore(round, guestId, holeNumber) {
  return (
    findPlayer(round, guestId).scores.find((score) => score.holeNumber === holeNumber) ?? {
      ...EMPTY_SCORE,
      holeNumber,
    }
  );
}

/**
 * Returns `score` with `changes` applied and a later `updatedAt`. `editedAt` is the time of an edit
 * that arrives late from another device: it changes only the fields that were last set before it.
 * Returns `score` itself when no field qualifies.
 */
export function applyScoreEdit(score, changes, { nowMs, editedAt }) {
  const newerChanges = Object.entries(changes).filter(
    ([field]) => !editedAt || getFieldUpdatedAt(score, field) < editedAt,
  );
  if (newerChanges.length === 0) {
    return score;
  }

  const appliedChanges = expandScoreChanges(score, Object.fromEntries(newerChanges));
  const updatedAt = getNextUpdatedAt(score.updatedAt, nowMs);
  const fieldTimes = Object.keys(EMPTY_SCORE).map((field) => [
    field,
    field in appliedChanges ? (editedAt ?? updatedAt) : getFieldUpdatedAt(score, field),
  ]);

  return { ...score, ...appliedChanges, updatedAt, fieldUpdatedAt: Object.fromEntries(fieldTimes) };
}

function mergeScores(scores, incomingScores) {
  const scoresByHole = new Map(scores.map((score) => [score.holeNumber, score]));
  for (const incoming of incomingScores) {
    const current = scoresByHole.get(incoming.holeNumber);
    if (!current || current.updatedAt < incoming.updatedAt) {
      scoresByHole.set(incoming.holeNumber, incoming);
    } else if (current.updatedAt === incoming.updatedAt) {
      scoresByHole.set(incoming.holeNumber, { ...current, ...incoming });
    }
  }
  return [...scoresByHole.values()].sort((a, b) => a.holeNumber - b.holeNumber);
}

/** Returns `round` with `score` on a player's card, unless the card has a later one for that hole. */
export function mergeScore(round, guestId, score) {
  const addScore = (player) => ({ ...player, scores: mergeScores(player.scores, [score]) });
  return guestId === null
    ? addScore(round)
    : {
        ...round,
        guests: round.guests.map((guest) => (guest.id === guestId ? addScore(guest) : guest)),
      };
}

/** Returns `serverRound` with the later scores and the later status of `localRound` preserved. */
export function mergeRounds(localRound, serverRound) {
  const status = resolveRoundStatus(serverRound.status, localRound.status);
  return {
    ...serverRound,
    status,
    finishedAt: status === serverRound.status ? serverRound.finishedAt : localRound.finishedAt,
    scores: mergeScores(localRound.scores, serverRound.scores),
    guests: serverRound.guests.map((guest) => ({
      ...guest,
      scores: mergeScores(findPlayer(localRound, guest.id).scores, guest.scores),
    })),
  };
}
