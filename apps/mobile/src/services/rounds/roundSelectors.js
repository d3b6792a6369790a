import { buildCard, listUnscoredHoleNumbers } from '@pipit/domain/rounds';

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
