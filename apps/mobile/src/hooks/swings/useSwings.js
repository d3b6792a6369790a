import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import { listLocalSwings } from '../../services/swings/swingEntries.js';
import { useApiList, useApiQuery } from '../useApiQuery.js';

const POLL_INTERVAL_MS = 1500;

function getPollInterval(swings = []) {
  return swings.some((swing) => swing?.status === 'analyzing') && POLL_INTERVAL_MS;
}

/** Returns the swings that await their upload, and the IDs of those and of queued deletions. */
function useQueuedSwings() {
  const { outbox } = useSession().swings;
  const entries = useStore(outbox.store, (state) => state.entries);
  const attemptsById = useStore(outbox.attemptStore);

  return {
    localSwings: listLocalSwings(entries, attemptsById),
    queuedIds: entries.map((entry) => entry.key),
  };
}

/** Returns the paged `query`, and `swings`: its summaries with the queued writes applied. */
export function useSwingList() {
  const { localSwings, queuedIds } = useQueuedSwings();
  const query = useApiList('/swings', {
    refetchInterval: ({ state }) =>
      getPollInterval(state.data?.pages.flatMap((page) => page.items)),
  });
  const serverSwings = (query.data ?? []).filter(({ id }) => !queuedIds.includes(id));

  return { query, swings: [...localSwings, ...serverSwings] };
}

/** Returns `{ query, swing }`, and follows the swing from its upload to the end of its analysis. */
export function useSwing(swingId) {
  const localSwing = useQueuedSwings().localSwings.find(({ id }) => id === swingId);
  const query = useApiQuery(`/swings/${swingId}`, {
    enabled: !localSwing,
    refetchInterval: ({ state }) => getPollInterval([state.data]),
  });

  return { query, swing: localSwing ?? query.data };
}

/** Returns the query for the skeleton of an analyzed swing. */
export function useSwingSkeleton(swingId) {
  return useApiQuery(`/swings/${swingId}/skeleton`, {
    staleTime: Infinity,
    // Every stored response is read at start-up, and a skeleton is large.
    meta: { isPersisted: false },
  });
}
