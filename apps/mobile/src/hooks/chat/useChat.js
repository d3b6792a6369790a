import { useEffect } from 'react';
import { useSession } from '../../context/AuthContext.js';
import { getChatGroupId } from '../../services/events/chat.js';
import { useOutbox } from '../useOutbox.js';
import { useStoredValue } from '../useStoredValue.js';

/**
 * Returns the messages to show, newest first: the user's queued ones, which have `outboxEntry`,
 * then those of `history` that are not deleted.
 */
export function useChatMessages(eventId, history) {
  const { userId } = useSession();
  const entries = useOutbox((state) =>
    state.entries.filter((entry) => entry.groupId === getChatGroupId(eventId)),
  );
  const storedMessages = history?.items ?? [];
  const queuedMessages = entries
    .map((entry) => ({ ...entry.request.data, userId, sentAt: entry.queuedAt, outboxEntry: entry }))
    .filter((queued) => storedMessages.every((stored) => stored.id !== queued.id))
    .reverse();

  return [...queuedMessages, ...storedMessages.filter((message) => message.text !== null)];
}

/** Returns how many messages of `history` from other members arrived since the user `isReading`. */
export function useUnreadCount(eventId, history, isReading) {
  const { userId } = useSession();
  const [readSequenceNumber, setReadSequenceNumber] = useStoredValue(`chatRead:${eventId}`, 0);
  const messages = history?.items ?? [];
  const lastSequenceNumber = messages[0]?.sequenceNumber ?? 0;

  useEffect(() => {
    if (isReading && lastSequenceNumber > readSequenceNumber) {
      setReadSequenceNumber(lastSequenceNumber);
    }
  }, [isReading, lastSequenceNumber, readSequenceNumber, setReadSequenceNumber]);

  const unreadMessages = messages.filter(
    (message) =>
      message.sequenceNumber > readSequenceNumber &&
      message.text !== null &&
      message.userId !== userId,
  );
  return isReading ? 0 : unreadMessages.length;
}
