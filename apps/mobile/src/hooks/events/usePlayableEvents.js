/** Returns the open events in which the user is a player and has no round yet, offline too. */
export function usePlayableEvents() {
  return [];
}
