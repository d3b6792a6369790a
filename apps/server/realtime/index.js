import { Server } from 'socket.io';
import { createEventChannel } from './eventChannel.js';
import { attachPostgresAdapter } from './postgresAdapter.js';
import { getSessionRoom, getUserRoom, listLocalSockets } from './rooms.js';
import { createAuthenticator, registerSocketHandlers } from './socketHandlers.js';

const RECONCILE_INTERVAL_MS = 5000;
const MAX_PACKET_SIZE_BYTES = 64 * 1024;

/**
 * Returns the Socket.IO channel. Services call its `publish` and `disconnect` methods after their
 * transaction commits. Those apply to every API process, return nothing and never throw.
 */
export function createRealtime(dependencies) {
  const { logger, sessionLoader } = dependencies;
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_SIZE_BYTES,
  });
  const channelsByEventId = new Map();
  const logError = (error) => logger.warn({ error }, 'Realtime update failed');
  let reconcileTimer;

  const notificationHandlers = {
    score: (update) => channelsByEventId.get(update.eventId)?.deliverScore(update),
    eventChange: (eventId) => channelsByEventId.get(eventId)?.requestStandings(),
    chat: (chat) => channelsByEventId.get(chat.payload.eventId)?.deliverChat(chat),
    revocation: (room) => listLocalSockets(io, room).forEach((socket) => socket.disconnect(true)),
  };

  function publishNotification(type, content) {
    try {
      notificationHandlers[type](content);
      io.serverSideEmit(type, content);
    } catch (error) {
      logError(error);
    }
  }

  function openChannel(initialState) {
    const eventId = initialState.standings.event.id;
    if (!channelsByEventId.has(eventId)) {
      channelsByEventId.set(eventId, createEventChannel(io, dependencies, initialState));
    }
    return channelsByEventId.get(eventId);
  }

  async function disconnectEndedSessions() {
    const sockets = [...io.sockets.sockets.values()];
    const sessions = await Promise.all(
      sockets.map((socket) => sessionLoader.load(socket.data.tokenHash)),
    );
    sockets
      .filter((socket, index) => !sessions[index])
      .forEach((socket) => socket.disconnect(true));
  }

  /** Compares this process with the database, which repairs the effect of a lost notification. */
  async function reconcileProcess() {
    await disconnectEndedSessions();
    for (const [eventId, channel] of channelsByEventId) {
      if (channel.isEmpty()) {
        channelsByEventId.delete(eventId);
      } else {
        await channel.reconcileState();
      }
    }
  }

  io.use(createAuthenticator(dependencies));
  io.on('connection', (socket) => registerSocketHandlers(socket, dependencies, openChannel));
  Object.entries(notificationHandlers).forEach(([type, handler]) => io.on(type, handler));

  return {
    async attachServer(httpServer) {
      await attachPostgresAdapter(io, dependencies);
      io.attach(httpServer);
      reconcileTimer = setInterval(() => reconcileProcess().catch(logError), RECONCILE_INTERVAL_MS);
    },

    publishScore: (update) => publishNotification('score', update),
    publishEventChange: (eventId) => publishNotification('eventChange', eventId),
    /** `audience` has the event's `revision` at the time of the write, and `excludedUserIds`. */
    publishChat: (name, payload, audience) =>
      publishNotification('chat', { name, payload, audience }),
    disconnectSession: (tokenHash) => publishNotification('revocation', getSessionRoom(tokenHash)),
    disconnectUser: (userId) => publishNotification('revocation', getUserRoom(userId)),

    async close() {
      clearInterval(reconcileTimer);
      channelsByEventId.clear();
      await io.close().catch(logError);
    },
  };
}
