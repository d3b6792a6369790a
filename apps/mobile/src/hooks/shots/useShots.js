import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import { useApiList } from '../useApiQuery.js';

/**
 * Returns the list query of the shots of `roundId`, or of all shots, newest first. `data` is the
 * phone's copy; it is undefined, never empty, while it is unknown whether there are any.
 */
export function useShots(roundId) {
  const { shotStore } = useSession().shots;
  const shotsById = useStore(shotStore.store, (state) => state.itemsById);
  const query = useApiList('/shots', {
    params: { roundId },
    queryFn: ({ pageParam }) => shotStore.downloadShots({ roundId, previousPage: pageParam }),
    getNextPageParam: (page) => (page.nextCursor ? page : null),
    meta: { isPersisted: false },
  });

  const shots = useMemo(
    () =>
      Object.values(shotsById)
        .filter((shot) => !roundId || shot.roundId === roundId)
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [shotsById, roundId],
  );

  return { ...query, data: query.data || shots.length > 0 ? shots : undefined };
}
