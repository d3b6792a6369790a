import { AppError } from '../errors.js';
import { selectEventRound } from './eventRounds.js';
import { getEventQueryKey, refetchEventQueries } from './queryKeys.js';

const LIST_QUERY_KEY = ['/events', {}];

/** Keeps the user's events in the query cache. Every change here needs a connection. */
export function createEventStore({ api, courseStore, outbox, queryClient, roundStore, userId }) {
  const refetchEvent = (eventId) =>
    refetchEventQueries(queryClient, eventId, ['', '/members', '/removals']);

  async function fetchEvents(cursor) {
    const { items, nextCursor } = await api.get('/events', { params: { cursor } });
    return nextCursor ? [...items, ...(await fetchEvents(nextCursor))] : items;
  }

  function replaceInList(eventId, replacements) {
    queryClient.setQueryData(LIST_QUERY_KEY, (events = []) => [
      ...replacements,
      ...events.filter(({ id }) => id !== eventId),
    ]);
  }

  /** Drops everything that only members may read. */
  function removeMemberData(eventId) {
    replaceInList(eventId, []);
    queryClient.removeQueries({
      predicate: ({ queryKey }) => String(queryKey[0]).startsWith(`/events/${eventId}/`),
    });
  }

  /** Caches `event`, which has no `role` when it is the preview that a non-member gets. */
  function cacheEvent(event) {
    queryClient.setQueryData(getEventQueryKey(event.id), event);
    if (event.role) {
      replaceInList(event.id, [event]);
    } else {
      removeMemberData(event.id);
    }
    return event;
  }

  async function createEvent(input) {
    // A course or scorecard that was added for this event must reach the server first.
    await outbox.flushEntries();
    if (outbox.hasGroupEntries(input.courseId)) {
      throw new AppError('NETWORK_ERROR', `Course ${input.courseId} is not synced`);
    }
    return cacheEvent(await api.post('/events', input));
  }

  async function addMembership(eventId, role) {
    const event = await api.post(`/events/${eventId}/members`, { role });
    if (event.role === 'player') {
      // The event's screen repeats a download that fails here.
      courseStore.downloadCourse(event.courseId).catch(() => {});
    }
    cacheEvent(event);
  }

  /** Uploads the user's round in `event`, and throws if any of it is still only on this phone. */
  async function syncOwnRound(event) {
    await outbox.flushEntries();
    const round = selectEventRound(roundStore.store.getState(), event);
    if (round && outbox.hasGroupEntries(round.id)) {
      throw new AppError('ROUND_NOT_SYNCED', `Round ${round.id} has queued writes`);
    }
  }

  async function changeEventStatus(eventId, status) {
    cacheEvent(await api.patch(`/events/${eventId}`, { status }));
    await refetchEventQueries(queryClient, eventId, ['/leaderboard']);
  }

  async function leaveEvent(eventId) {
    await api.delete(`/events/${eventId}/members/${userId}`);
    removeMemberData(eventId);
  }

  async function removeMember(eventId, memberId) {
    await api.delete(`/events/${eventId}/members/${memberId}`);
    await refetchEvent(eventId);
  }

  async function deleteRemoval(eventId, removedUserId) {
    await api.delete(`/events/${eventId}/removals/${removedUserId}`);
    await refetchEvent(eventId);
  }

  return {
    eventListQuery: { queryKey: LIST_QUERY_KEY, queryFn: () => fetchEvents() },
    buildEventQuery: (eventId) => ({
      queryKey: getEventQueryKey(eventId),
      queryFn: async () => cacheEvent(await api.get(`/events/${eventId}`)),
      initialData: () => queryClient.getQueryData(LIST_QUERY_KEY)?.find(({ id }) => id === eventId),
    }),
    refetchEvent,
    createEvent,
    addMembership,
    syncOwnRound,
    changeEventStatus,
    leaveEvent,
    removeMember,
    deleteRemoval,
  };
}
