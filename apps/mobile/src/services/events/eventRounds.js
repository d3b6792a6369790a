/** Returns the round in `event` that is stored on this phone, synced or not. */
export function selectEventRound({ roundsById }, event) {
  return Object.values(roundsById).find((round) => round.eventId === event.id);
}

export function selectIsPlayable(roundState, event) {
  return (
    event.status === 'open' &&
    event.role === 'player' &&
    !event.hasEntry &&
    !selectEventRound(roundState, event)
  );
}
