import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import { useIsOnline } from '../useIsOnline.js';

/** Receives an event's updates while the screen is focused. Returns 'live', 'connecting' or 'offline'. */
export function useEventConnection(eventId) {
  const { socketManager } = useSession().events;
  const isOnline = useIsOnline();
  useFocusEffect(
    useCallback(
      () => (eventId ? socketManager.watchEvent(eventId) : undefined),
      [socketManager, eventId],
    ),
  );

  return useStore(socketManager.store, ({ liveEventId, hasFailed }) => {
    if (!isOnline || hasFailed) {
      return 'offline';
    }
    return liveEventId === eventId ? 'live' : 'connecting';
  });
}
