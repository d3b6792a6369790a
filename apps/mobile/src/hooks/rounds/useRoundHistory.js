import { summarizeRound } from '@pipit/domain/rounds';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../../context/AuthContext.js';
import { compareByLatestStart } from '../../services/rounds/roundSelectors.js';
import { useApiList } from '../useApiQuery.js';

function selectEndedRounds({ roundsById }) {
  return Object.values(roundsById).filter((round) => round.status !== 'active');
}

/**
 * Returns the list query of finished and abandoned rounds, with the phone's copies in place of the
 * server's. `data` is undefined, never empty, while it is unknown whether the user has any.
 */
export function useRoundHistory() {
  const { roundStore, roundSync } = useSession();
  const localRounds = useStore(roundStore.store, useShallow(selectEndedRounds));
  const deletedRoundIds = useStore(roundStore.store, (state) => state.deletedRoundIds);
  const query = useApiList('/rounds', { onFirstPage: roundSync.reconcileRounds });

  const summaries = useMemo(() => {
    const summariesById = new Map(
      [...(query.data ?? []), ...localRounds.map(summarizeRound)].map((summary) => [
        summary.id,
        summary,
      ]),
    );
    return [...summariesById.values()]
      .filter((summary) => summary.status !== 'active' && !deletedRoundIds.includes(summary.id))
      .sort(compareByLatestStart);
  }, [query.data, localRounds, deletedRoundIds]);

  return { ...query, data: query.data || summaries.length > 0 ? summaries : undefined };
}
