import { newMessageSchema } from '@pipit/domain/events';
import { nanoid } from 'nanoid';
import { STAGES } from '../outbox/index.js';
import { getEventQueryKey, refetchEventQueries } from './queryKeys.js';

const EMPTY_HISTORY = { items: [], nextCursor: null };

/** Returns the outbox group of the messages to an event. */
export function getChatGroupId(eventId) {
  return `chat:${eventId}`;
}

/** Returns the messages of both lists once each, newest first. A tombstone replaces its message. */
function mergeMessages(messages, otherMessages) {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  for (const message of otherMessages) {
    if (message.text === null || !messagesById.has(message.id)) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort((a, b) => b.sequenceNumber - a.sequenceNumber);
}

/** Keeps each event's `{ items, nextCursor }` in the query cache, and sends through the outbox. */
export function createChat({ api, outbox, queryClient }) {
  const getQueryKey = (eventId) => getEventQueryKey(eventId, '/messages');
  const getHistory = (eventId) => queryClient.getQueryData(getQueryKey(eventId)) ?? EMPTY_HISTORY;
  const refetchHistory = ({ eventId }) => refetchEventQueries(queryClient, eventId, ['/messages']);
  const fetchPage = (eventId, cursor) =>
    api.get(`/events/${eventId}/messages`, { params: { cursor } });

  function updateMessages(eventId, update) {
    const history = getHistory(eventId);
    queryClient.setQueryData(getQueryKey(eventId), { ...history, items: update(history.items) });
  }

  /** The newest page replaces the whole history, because any cached message may have been deleted. */
  async function fetchHistory(eventId) {
    const previousTextsById = new Map(getHistory(eventId).items.map(({ id, text }) => [id, text]));
    const page = await fetchPage(eventId);
    const changesDuringRequest = getHistory(eventId).items.filter(
      ({ id, text }) => previousTextsById.get(id) !== text,
    );
    return { ...page, items: mergeMessages(page.items, changesDuringRequest) };
  }

  async function loadOlderMessages(eventId) {
    const cursor = getHistory(eventId).nextCursor;
    const page = await fetchPage(eventId, cursor);
    const { items, nextCursor } = getHistory(eventId);
    if (nextCursor === cursor) {
      queryClient.setQueryData(getQueryKey(eventId), {
        ...page,
        items: mergeMessages(items, page.items),
      });
    }
  }

  function applyMessage(message) {
    const lastSequenceNumber = getHistory(message.eventId).items[0]?.sequenceNumber ?? 0;
    updateMessages(message.eventId, (messages) => mergeMessages(messages, [message]));
    if (message.sequenceNumber > lastSequenceNumber + 1) {
      refetchHistory(message);
    }
  }

  function applyDeletion({ id, eventId }) {
    updateMessages(eventId, (messages) =>
      messages.map((message) => (message.id === id ? { ...message, text: null } : message)),
    );
  }

  /** Resolves when the message is stored on the phone. The outbox then delivers it once. */
  function sendMessage(event, text) {
    const data = newMessageSchema.parse({ id: nanoid(), text });
    const entry = {
      key: `sendMessage:${data.id}`,
      operation: 'sendMessage',
      groupId: getChatGroupId(event.id),
      stage: STAGES.content,
      request: { method: 'post', url: `/events/${event.id}/messages`, data },
      label: `Your message in ${event.name}`,
      queuedAt: new Date().toISOString(),
    };
    return outbox.enqueue({ entries: [entry] });
  }

  async function deleteMessage(message) {
    await api.delete(`/events/${message.eventId}/messages/${message.id}`);
    applyDeletion(message);
    await refetchEventQueries(queryClient, message.eventId, ['/reports']);
  }

  async function dismissReports({ id, eventId }) {
    await api.delete(`/events/${eventId}/reports/${id}`);
    await refetchEventQueries(queryClient, eventId, ['/reports']);
  }

  async function blockAuthor({ eventId, userId }) {
    await api.put(`/blocks/${userId}`);
    updateMessages(eventId, (messages) => messages.filter((message) => message.userId !== userId));
  }

  outbox.registerOperation('sendMessage', {
    onAcknowledged: (entry, message) => applyMessage(message),
  });

  return {
    buildHistoryQuery: (eventId) => ({
      queryKey: getQueryKey(eventId),
      queryFn: () => fetchHistory(eventId),
    }),
    refetchHistory,
    loadOlderMessages,
    applyMessage,
    applyDeletion,
    sendMessage,
    deleteMessage,
    reportMessage: ({ id, eventId }) => api.put(`/events/${eventId}/reports/${id}`),
    dismissReports,
    blockAuthor,
  };
}
