import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../../context/AuthContext.js';
import { selectIsPlayable } from '../../services/events/eventRounds.js';
import { useEventList } from './useEventQueries.js';

/** Returns the open events in which the user is a player and has no round yet, offline too. */
export function usePlayableEvents() {
  const events = useEventList().data ?? [];
  return useStore(
    useSession().roundStore.store,
    useShallow((state) => events.filter((event) => selectIsPlayable(state, event))),
  );
}
