/** Returns the user's live `{ rankLabel, playerCount }` in the event, or null without a rank. */
export function useEventRank() {
  return null;
}
