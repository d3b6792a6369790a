import { compareClubs } from '@pipit/domain/shots';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';

export function useClubsById() {
  return useStore(useSession().shots.clubStore.store, (state) => state.itemsById);
}

/** Returns `{ data, error, refetch }` for every club in bag order, retired ones included. */
export function useClubs() {
  const { clubStore } = useSession().shots;
  const clubs = Object.values(useClubsById()).sort(compareClubs);
  const { error, refetch } = useQuery({
    queryKey: ['clubDownload'],
    queryFn: () => clubStore.downloadClubs().then(() => null),
    staleTime: 60_000,
    meta: { isPersisted: false },
  });

  // Every account has clubs, so an empty bag has not been downloaded yet.
  return { data: clubs.length > 0 ? clubs : undefined, error, refetch };
}
