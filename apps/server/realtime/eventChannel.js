import { getChatCounts } from '../services/chat.service.js';
import { getStandings } from '../services/events.leaderboard.service.js';
import { getMemberIds } from '../services/events.members.service.js';
import { createChatTracker } from './chatTracker.js';
import { getEventRoom, getUserRoom, listLocalSockets } from './rooms.js';
import { throttleTask } from './throttle.js';

const LEADERBOARD_INTERVAL_MS = 1000;

/**
 * Returns the sender of one event's updates to the sockets of this process. `standings` and
 * `chatCounts` are the state at which its first socket joined.
 */
export function createEventChannel(io, dependencies, { standings: initialStandings, chatCounts }) {
  const eventId = initialStandings.event.id;
  const room = getEventRoom(eventId);
  const roomSockets = io.local.to(room);
  const isEmpty = () => !io.sockets.adapter.rooms.has(room);
  const pendingScoreUpdates = [];
  const chatTracker = createChatTracker(chatCounts);
  let emittedVersion = initialStandings.version;
  let checkedRevision = initialStandings.event.revision;

  /** Announces a change of the event, and unsubscribes the users who are no longer members. */
  async function applyRevision(revision) {
    if (revision === checkedRevision) {
      return;
    }

    const sockets = listLocalSockets(io, room);
    const memberIds = await getMemberIds(dependencies, eventId);
    roomSockets.emit('event:change', { eventId });
    sockets
      .filter((socket) => !memberIds.has(socket.data.userId))
      .forEach((socket) => socket.leave(room));
    checkedRevision = revision;
  }

  async function emitStandings() {
    const scoreUpdates = pendingScoreUpdates.splice(0);
    if (isEmpty()) {
      return;
    }

    const { version, event, players, rows } = await getStandings(dependencies, eventId);
    await applyRevision(event.revision);

    if (version !== emittedVersion) {
      emittedVersion = version;
      roomSockets.emit('leaderboard', { eventId, rows });
    }
    // The rounds of former members, and all rounds of a closed event, are private again.
    const countingRoundIds = new Set(players.map((player) => player.roundId));
    scoreUpdates
      .filter((update) => countingRoundIds.has(update.roundId))
      .forEach((update) => roomSockets.emit('score:update', update));
  }

  function handleError(error) {
    if (error.code === 'EVENT_NOT_FOUND') {
      roomSockets.emit('event:change', { eventId });
      roomSockets.socketsLeave(room);
    } else {
      dependencies.logger.warn({ error, eventId }, 'Event update failed');
    }
  }

  const requestStandings = throttleTask(
    () => emitStandings().catch(handleError),
    LEADERBOARD_INTERVAL_MS,
  );

  async function emitChat({ name, payload, audience: { revision, excludedUserIds } }) {
    await applyRevision(revision);
    if (name === 'chat:message') {
      chatTracker.recordMessage(payload);
    }
    roomSockets.except(excludedUserIds.map(getUserRoom)).emit(name, payload);
  }

  /** Catches up with changes whose notification never arrived. */
  async function emitMissedChanges() {
    const { version, event } = await getStandings(dependencies, eventId);
    await applyRevision(event.revision);
    if (version !== emittedVersion) {
      requestStandings();
    }

    if (chatTracker.detectMissedChange(await getChatCounts(dependencies, eventId))) {
      roomSockets.emit('chat:refetch', { eventId });
    }
  }

  return {
    requestStandings,
    deliverChat: (notification) => emitChat(notification).catch(handleError),
    reconcileState: () => emitMissedChanges().catch(handleError),
    isEmpty,

    /** Subscribes the `socket` of a member, and sends it the `standings` read for that member. */
    addSocket(socket, { version, rows }) {
      socket.join(room);
      socket.emit('leaderboard', { eventId, rows });
      // The socket missed an update that was emitted during that read.
      if (version < emittedVersion) {
        emittedVersion = version;
        requestStandings();
      }
    },

    deliverScore(update) {
      pendingScoreUpdates.push(update);
      requestStandings();
    },
  };
}
