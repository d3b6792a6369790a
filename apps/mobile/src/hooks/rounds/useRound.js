import { buildCard } from '@pipit/domain/rounds';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import {
  selectActiveRound,
  selectCurrentHoleNumber,
} from '../../services/rounds/roundSelectors.js';

/** Returns `{ data, error, refetch }` for a round: the phone's copy, merged with the server's. */
export function useRound(roundId) {
  const { roundStore, roundSync } = useSession();
  const round = useStore(roundStore.store, (state) => state.roundsById[roundId]);
  const isDeleted = useStore(roundStore.store, (state) => state.deletedRoundIds.includes(roundId));
  const { error, refetch } = useQuery({
    queryKey: ['roundDownload', roundId],
    queryFn: () => roundSync.downloadRound(roundId).then(() => null),
    staleTime: 60_000,
    meta: { isPersisted: false },
  });

  if (isDeleted) {
    return { data: undefined, error: { code: 'ROUND_DELETED' }, refetch };
  }
  return { data: round, error: round ? null : error, refetch };
}

export function useActiveRound() {
  return useStore(useSession().roundStore.store, selectActiveRound);
}

/**
 * Returns the hole on show in `round` with its neighbors in playing order. Map, scorecard and
 * watch share it, and only `goToHole` changes it.
 */
export function useCurrentHole(round) {
  const { roundStore } = useSession();
  const holeNumber = useStore(roundStore.store, (state) => selectCurrentHoleNumber(state, round));
  const holeIndex = round.holes.findIndex((hole) => hole.number === holeNumber);

  return {
    holeIndex,
    hole: round.holes[holeIndex],
    previousHole: round.holes[holeIndex - 1],
    nextHole: round.holes[holeIndex + 1],
    goToHole: (number) => roundStore.setCurrentHole(round.id, number),
  };
}

/** Returns `{ guestId, name, card }` for the user, whose `guestId` is null, and for each guest. */
export function usePlayers(round) {
  return useMemo(
    () => [
      { guestId: null, name: 'You', card: buildCard(round) },
      ...round.guests.map((guest) => ({
        guestId: guest.id,
        name: guest.displayName,
        card: buildCard(round, guest),
      })),
    ],
    [round],
  );
}
