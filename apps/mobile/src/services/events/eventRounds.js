/** Returns the round in `event` that is stored on this phone, synced or not. */
export function selectEventRound({ roundsById }, event) {
  return Object.values(roundsById).find((round) => round.eventId === event.id);
}

export function selectIsPlayable(roundState, event) {
  // The stored `event` can predate the deletion of a mistaken start, which frees its entry.
  const hasEntry = event.hasEntry && !roundState.deletedRoundIds.includes(event.roundId);
  return (
    event.status === 'open' &&
    event.role === 'player' &&
    !hasEntry &&
    !selectEventRound(roundState, event)
  );
}
