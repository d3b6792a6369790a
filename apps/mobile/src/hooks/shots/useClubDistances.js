import { useMemo } from 'react';
import { useClubsById } from './useClubs.js';

/** Returns the active clubs that have an `averageDistanceM`, from the bag stored on the phone. */
export function useClubDistances() {
  const clubsById = useClubsById();
  return useMemo(
    () => Object.values(clubsById).filter((club) => club.active && club.averageDistanceM !== null),
    [clubsById],
  );
}
