import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';

function buildRefusal(code) {
  return { ok: false, error: { code, message: code } };
}

/**
 * Starts a Socket.IO server on loopback that speaks Pipit's protocol without a database, for the
 * app's tests. `eventsById` maps the ID of each event that the user is in to
 * `{ status, rows, messages }`. Set `handshakeErrorCode` to refuse connections.
 */
export async function startFakeRealtimeServer() {
  const httpServer = createServer();
  const io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const eventsById = new Map();
  const server = {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    eventsById,
    handshakeErrorCode: null,
    countSockets: () => io.sockets.sockets.size,
    emitToEvent: (name, payload) => io.to(payload.eventId).emit(name, payload),
    /** Closes the connections as a network fault does, without a Socket.IO disconnect packet. */
    dropConnections: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
    close: () => io.close(),

    publishRows(eventId, rows) {
      eventsById.get(eventId).rows = rows;
      server.emitToEvent('leaderboard', { eventId, rows });
    },

    /** Adds a message to the history without emitting it. A repeated `id` returns the stored one. */
    storeMessage(eventId, fields) {
      const { messages } = eventsById.get(eventId);
      const sequenceNumber = messages.length + 1;
      const { id = `message-${sequenceNumber}` } = fields;
      if (!messages.some((message) => message.id === id)) {
        const sentAt = new Date().toISOString();
        messages.unshift({ role: 'player', sentAt, ...fields, id, eventId, sequenceNumber });
      }
      return messages.find((message) => message.id === id);
    },

    publishMessage(eventId, fields) {
      const message = server.storeMessage(eventId, fields);
      server.emitToEvent('chat:message', message);
      return message;
    },
  };

  io.use((socket, next) => {
    const code = server.handshakeErrorCode;
    next(code ? Object.assign(new Error(code), { data: buildRefusal(code).error }) : undefined);
  });

  io.on('connection', (socket) => {
    let joinedEventId;

    socket.on('join', ({ eventId }, acknowledge) => {
      if (!eventsById.has(eventId)) {
        acknowledge(buildRefusal('EVENT_NOT_FOUND'));
        return;
      }
      socket.leave(joinedEventId);
      socket.join(eventId);
      joinedEventId = eventId;
      socket.emit('leaderboard', { eventId, rows: eventsById.get(eventId).rows });
      acknowledge({ ok: true, eventId });
    });

    socket.on('chat:send', ({ eventId = joinedEventId, ...fields }, acknowledge) => {
      const status = eventsById.get(eventId)?.status;
      if (status === 'open') {
        acknowledge({ ok: true, message: server.publishMessage(eventId, fields) });
      } else {
        acknowledge(buildRefusal(status ? 'EVENT_CLOSED' : 'EVENT_NOT_FOUND'));
      }
    });
  });

  return server;
}
