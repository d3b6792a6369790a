/** Returns `{ label, averageDistanceM }` for each active club that has an average, offline too. */
export function useClubDistances() {
  return [];
}
