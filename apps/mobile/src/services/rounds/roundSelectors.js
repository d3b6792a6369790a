import { buildCard, listAllScores, listUnscoredHoleNumbers } from '@pipit/domain/rounds';

/** An older round that looks empty may have been played on a device that is out of reach. */
const MAX_DISCARDABLE_AGE_MS = 60 * 60 * 1000;

/** Orders rounds or round summaries from the latest start to the earliest. */
export function compareByLatestStart(a, b) {
  return Date.parse(b.startedAt) - Date.parse(a.startedAt);
}

/** Returns the active round that started last, or null. */
export function selectActiveRound({ roundsById }) {
  const activeRounds = Object.values(roundsById).filter((round) => round.status === 'active');
  return activeRounds.sort(compareByLatestStart)[0] ?? null;
}

/** Returns the hole that the player last moved to in `round`, or else its first unscored hole. */
export function selectCurrentHoleNumber({ holeNumbersByRoundId }, round) {
  return (
    holeNumbersByRoundId[round.id] ??
    listUnscoredHoleNumbers(buildCard(round))[0] ??
    round.holes.at(-1).number
  );
}

/** Returns whether `round` is new and has no scores or shots, so that deleting it loses nothing. */
export function isDiscardableRound({ shots }, round) {
  return (
    Date.now() - Date.parse(round.startedAt) < MAX_DISCARDABLE_AGE_MS &&
    listAllScores(round).length === 0 &&
    Object.values(shots.shotStore.store.getState().itemsById).every(
      (shot) => shot.roundId !== round.id,
    )
  );
}
