import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../../context/AuthContext.js';
import { useEventList } from './useEventQueries.js';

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

/** Returns the open events in which the user is a player and has no round yet, offline too. */
export function usePlayableEvents() {
  const events = useEventList().data ?? [];
  return useStore(
    useSession().roundStore.store,
    useShallow((state) => events.filter((event) => selectIsPlayable(state, event))),
  );
}
