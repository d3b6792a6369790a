import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';

const POLLING_INTERVAL_MS = 20_000;

// Like `useApiQuery`, these show the stored data at once and refetch when their screen gains focus.

function useFocusedQuery(options) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

/** The socket updates these queries. They poll while it is down, as on Wi-Fi that blocks WebSockets. */
function useLiveQuery(options) {
  const hasFailed = useStore(useSession().events.socketManager.store, (state) => state.hasFailed);
  return useFocusedQuery({ ...options, refetchInterval: hasFailed && POLLING_INTERVAL_MS });
}

export function useEventList() {
  return useFocusedQuery(useSession().events.eventListQuery);
}

/** `data` has no `role` when the user is not a member. A null `eventId` disables the query. */
export function useEvent(eventId) {
  const { events } = useSession();
  return useLiveQuery({ ...events.buildEventQuery(eventId), enabled: Boolean(eventId) });
}

export function useLeaderboard(eventId) {
  const { events } = useSession();
  return useLiveQuery({ ...events.buildLeaderboardQuery(eventId), enabled: Boolean(eventId) });
}

export function useChatHistory(eventId) {
  return useLiveQuery(useSession().events.chat.buildHistoryQuery(eventId));
}
