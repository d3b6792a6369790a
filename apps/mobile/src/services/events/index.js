import { createChat } from './chat.js';
import { createEventStore } from './eventStore.js';
import { createLeaderboardCache } from './leaderboardCache.js';
import { createSocketManager } from './socketManager.js';

/** Returns the user's events, leaderboards and chat, kept current by one socket. */
export async function openEventServices(core) {
  const eventStore = createEventStore(core);
  const { applyLeaderboard, buildLeaderboardQuery } = createLeaderboardCache(core);
  const chat = createChat(core);
  const socketManager = createSocketManager(core, {
    listeners: {
      leaderboard: applyLeaderboard,
      'event:change': ({ eventId }) => eventStore.refetchEvent(eventId),
      'chat:message': chat.applyMessage,
      'chat:delete': chat.applyDeletion,
      'chat:refetch': chat.refetchHistory,
    },
    // A join brings the leaderboard. Whatever else changed without the socket comes over HTTP.
    onJoinSettled(eventId) {
      eventStore.refetchEvent(eventId);
      chat.refetchHistory({ eventId });
    },
  });

  async function joinEvent(eventId, role) {
    await eventStore.addMembership(eventId, role);
    socketManager.renewSubscription();
  }

  // Round Setup offers the stored events when the course has no signal.
  const prefetchEvents = () => core.queryClient.prefetchQuery(eventStore.eventListQuery);
  core.deviceState.subscribeToResume(prefetchEvents);
  prefetchEvents();

  return {
    ...eventStore,
    joinEvent,
    buildLeaderboardQuery,
    chat,
    socketManager,
    close: socketManager.close,
  };
}
